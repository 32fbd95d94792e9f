// Builds a region's walking network in a worker thread, because it takes seconds for a large region.

import { sum } from 'd3-array';
import Flatbush from 'flatbush';
import { move, Piscina, transferableSymbol, valueSymbol } from 'piscina';
import type { SizedValue } from '../regions/regionCache';
import { parseStreetGraph, type StoredStreets } from './graph/streetStore';
import { createPathFinder } from './search/PathFinder';
import {
  createSlicedClone,
  listBuffers,
  restoreSlicedClone,
} from './slicedClone';
import { createWalkingNetwork, type WalkingNetwork } from './walkingNetwork';

/** A smaller graph is built in a few milliseconds, which is less than a worker takes to start. */
const MIN_WORKER_INPUT_BYTES = 50_000;
/** The average ratio of the heap use of ways, areas and junctions to their serialized size. */
const HEAP_BYTES_PER_SERIALIZED_BYTE = 2;

const workerPool = new Piscina<StoredStreets, NetworkMessage>({
  filename: new URL('networkWorkerEntry.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // The exit of a worker releases its heap.
  idleTimeout: 10_000,
});

/** Omits the class instances, which cannot be cloned. */
function createNetworkMessage(storedStreets: StoredStreets) {
  const {
    graph: { spatialIndex, ...graph },
    pathFinder,
    streetMap,
    ...network
  } = createWalkingNetwork(parseStreetGraph(storedStreets));
  return {
    graph: createSlicedClone(graph),
    network: createSlicedClone(network),
    streetMap: createSlicedClone(streetMap),
    spatialIndexData: spatialIndex.data,
  };
}

type NetworkMessage = ReturnType<typeof createNetworkMessage>;

async function restoreNetwork(
  message: NetworkMessage
): Promise<WalkingNetwork> {
  const graph = await restoreSlicedClone(message.graph);
  const network = await restoreSlicedClone(message.network);
  const { arcs, transitions, blockByArc } = network;
  return {
    ...network,
    graph: { ...graph, spatialIndex: Flatbush.from(message.spatialIndexData) },
    streetMap: await restoreSlicedClone(message.streetMap),
    pathFinder: createPathFinder(
      arcs,
      transitions,
      blockByArc,
      graph.edgeCount
    ),
  };
}

function sumBufferBytes(...values: unknown[]): number {
  return sum(listBuffers(values), buffer => buffer.byteLength);
}

/** The task of networkWorkerEntry.js. */
export async function runWorkerTask(storedStreets: StoredStreets) {
  const message = await createNetworkMessage(storedStreets);
  return move({
    [valueSymbol]: message,
    [transferableSymbol]: listBuffers(message),
  });
}

export async function buildNetworkInWorker(
  storedStreets: StoredStreets
): Promise<SizedValue<WalkingNetwork>> {
  const { buffer } = storedStreets.bytes;
  const message = await (buffer.byteLength < MIN_WORKER_INPUT_BYTES
    ? createNetworkMessage(storedStreets)
    : workerPool.run(storedStreets, { transferList: [buffer] }));
  const value = await restoreNetwork(message);
  const { spatialIndexData, ...cloneByName } = message;
  const clones = Object.values(cloneByName);
  const sizeBytes =
    sumBufferBytes(
      clones.map(clone => clone.otherFields),
      spatialIndexData,
      value.pathFinder
    ) +
    sumBufferBytes(clones.map(clone => clone.collections)) *
      HEAP_BYTES_PER_SERIALIZED_BYTE;
  return { value, sizeBytes };
}
