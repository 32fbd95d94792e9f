// Passes a large object between threads in slices, of which the receiver reads one in each turn of
// its event loop. A single message would block it: objects take time to read, and V8 runs a step
// of garbage collection for each buffer that arrives.

import assert from 'node:assert';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { serialize } from 'node:v8';
import {
  MessageChannel,
  receiveMessageOnPort,
  type MessagePort,
} from 'node:worker_threads';

const ITEMS_PER_SLICE = 200;
/** The average ratio of the heap use of ways, areas and junctions to their serialized size. */
const HEAP_BYTES_PER_SERIALIZED_BYTE = 2;

type Layout =
  | { type: 'object'; fields: [string, Layout][] }
  | { type: 'array' | 'map' | 'item'; itemCount: number };

export interface SlicedClone {
  layout: Layout;
  /** Holds the slices, in the order of `layout`. */
  port: MessagePort;
  /** An estimate of the memory of the restored value. */
  sizeBytes: number;
}

function isBinary(value: unknown): value is ArrayBuffer | Uint8Array {
  return value instanceof ArrayBuffer || ArrayBuffer.isView(value);
}

/** Detaches the buffers of `root`. An object that items of different slices share is duplicated. */
export function createSlicedClone(root: object): SlicedClone {
  const { port1: senderPort, port2: port } = new MessageChannel();
  let sizeBytes = 0;

  function sendBinary(item: ArrayBuffer | Uint8Array): void {
    const buffer = item instanceof ArrayBuffer ? item : item.buffer;
    // The arrays of a stored graph are views of one buffer.
    if (item.byteLength < buffer.byteLength) return sendBinary(item.slice());
    sizeBytes += item.byteLength;
    senderPort.postMessage([item], [buffer as ArrayBuffer]);
  }

  function sendItems(items: unknown[]): void {
    if (items.every(isBinary)) return items.forEach(sendBinary);
    for (let index = 0; index < items.length; index += ITEMS_PER_SLICE) {
      const slice = items.slice(index, index + ITEMS_PER_SLICE);
      sizeBytes += serialize(slice).length * HEAP_BYTES_PER_SERIALIZED_BYTE;
      senderPort.postMessage(slice);
    }
  }

  function sendValue(value: unknown): Layout {
    if (value instanceof Map) {
      sendItems([...value]);
      return { type: 'map', itemCount: value.size };
    }
    if (Array.isArray(value)) {
      sendItems(value);
      return { type: 'array', itemCount: value.length };
    }
    if (typeof value !== 'object' || value === null || isBinary(value)) {
      sendItems([value]);
      return { type: 'item', itemCount: 1 };
    }
    const fields = Object.entries(value);
    return {
      type: 'object',
      fields: fields.map(([key, field]) => [key, sendValue(field)]),
    };
  }

  const layout = sendValue(root);
  senderPort.close();
  return { layout, port, sizeBytes };
}

async function receiveValue(
  port: MessagePort,
  layout: Layout
): Promise<unknown> {
  if (layout.type === 'object') {
    const entries = [];
    for (const [key, fieldLayout] of layout.fields)
      entries.push([key, await receiveValue(port, fieldLayout)]);
    return Object.fromEntries(entries);
  }
  const map = new Map();
  const array = [];
  while (map.size + array.length < layout.itemCount) {
    const slice = receiveMessageOnPort(port);
    assert(slice, `port has fewer than ${layout.itemCount} items`);
    for (const item of slice.message) {
      if (layout.type === 'map') map.set(item[0], item[1]);
      else array.push(item);
    }
    await yieldToEventLoop();
  }
  return { map, array, item: array[0] }[layout.type];
}

export function restoreSlicedClone({ layout, port }: SlicedClone) {
  return receiveValue(port, layout).finally(() => port.close());
}
