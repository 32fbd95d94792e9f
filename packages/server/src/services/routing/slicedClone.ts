// Passes a large object between threads without blocking the receiver. A single
// structured clone of a city's arrays and maps would take it seconds to read.

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';

const ITEMS_PER_SLICE = 500;

interface SlicedCollection {
  key: string;
  isMap: boolean;
  slices: Uint8Array[];
}

export interface SlicedClone<Value> {
  /** The fields that are neither arrays nor maps. */
  otherFields: Partial<Value>;
  collections: SlicedCollection[];
}

function serializeSlices(items: unknown[]): Uint8Array[] {
  const slices = [];
  for (let index = 0; index < items.length; index += ITEMS_PER_SLICE) {
    // A copy, because the memory of a Buffer from `serialize` is not transferable.
    slices.push(
      new Uint8Array(serialize(items.slice(index, index + ITEMS_PER_SLICE)))
    );
  }
  return slices;
}

/** An object that items of different slices share is duplicated. */
export function createSlicedClone<Value extends object>(
  value: Value
): SlicedClone<Value> {
  const clone: SlicedClone<Value> = { otherFields: {}, collections: [] };
  for (const [key, field] of Object.entries(value)) {
    const isMap = field instanceof Map;
    if (isMap || Array.isArray(field)) {
      clone.collections.push({
        key,
        isMap,
        slices: serializeSlices([...field]),
      });
    } else {
      clone.otherFields[key as keyof Value] = field;
    }
  }
  return clone;
}

async function restoreCollection({ isMap, slices }: SlicedCollection) {
  const map = new Map();
  const array = [];
  for (const slice of slices) {
    for (const item of deserialize(slice)) {
      if (isMap) map.set(item[0], item[1]);
      else array.push(item);
    }
    await yieldToEventLoop();
  }
  return isMap ? map : array;
}

export async function restoreSlicedClone<Value>({
  otherFields,
  collections,
}: SlicedClone<Value>): Promise<Value> {
  const entries = Object.entries(otherFields);
  for (const collection of collections) {
    entries.push([collection.key, await restoreCollection(collection)]);
  }
  return Object.fromEntries(entries) as Value;
}

/** Returns the distinct buffers in `value`, which must have no cycle. They can be transferred without a copy. */
export function listBuffers(value: unknown): ArrayBuffer[] {
  if (value instanceof ArrayBuffer) return [value];
  if (ArrayBuffer.isView(value)) return listBuffers(value.buffer);
  if (typeof value !== 'object' || value === null) return [];
  return [...new Set(Object.values(value).flatMap(listBuffers))];
}
