// Builds a region's walking network and street map in a worker thread, because each takes seconds for a large region.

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
import {
  buildStreetMap,
  type RegionStreetMap,
} from './streetMap/buildStreetMap';
import { createWalkingNetwork, type WalkingNetwork } from './walkingNetwork';

/** A smaller graph is built in a few milliseconds, which is less than a worker takes to start. */
const MIN_WORKER_INPUT_BYTES = 50_000;
/** The average ratio of the heap use of ways, areas and junctions to their serialized size. */
const HEAP_BYTES_PER_SERIALIZED_BYTE = 2;

const workerPool = new Piscina({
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
    ...network
  } = createWalkingNetwork(parseStreetGraph(storedStreets));
  return {
    graph: createSlicedClone(graph),
    network: createSlicedClone(network),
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

const BUILDER_BY_PART = {
  network: createNetworkMessage,
  streetMap: (storedStreets: StoredStreets) =>
    createSlicedClone(buildStreetMap(parseStreetGraph(storedStreets))),
};

type Builders = typeof BUILDER_BY_PART;

/** The task of networkWorkerEntry.js. */
export function runWorkerTask([part, storedStreets]: [
  keyof Builders,
  StoredStreets,
]) {
  const message = BUILDER_BY_PART[part](storedStreets);
  return move({
    [valueSymbol]: message,
    [transferableSymbol]: listBuffers(message),
  });
}

async function buildPart<Part extends keyof Builders>(
  part: Part,
  storedStreets: StoredStreets
): Promise<ReturnType<Builders[Part]>> {
  const { buffer } = storedStreets.bytes;
  return buffer.byteLength < MIN_WORKER_INPUT_BYTES
    ? (BUILDER_BY_PART[part](storedStreets) as ReturnType<Builders[Part]>)
    : workerPool.run([part, storedStreets], { transferList: [buffer] });
}

export async function buildStreetMapInWorker(
  storedStreets: StoredStreets
): Promise<SizedValue<RegionStreetMap>> {
  const clone = await buildPart('streetMap', storedStreets);
  return {
    value: await restoreSlicedClone(clone),
    sizeBytes: sumBufferBytes(clone) * HEAP_BYTES_PER_SERIALIZED_BYTE,
  };
}

export async function buildNetworkInWorker(
  storedStreets: StoredStreets
): Promise<SizedValue<WalkingNetwork>> {
  const message = await buildPart('network', storedStreets);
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
