// Builds a region's walking network and street map in a worker thread, because each takes seconds for a large region.

import Flatbush from 'flatbush';
import { move, Piscina, transferableSymbol, valueSymbol } from 'piscina';
import type { SizedValue } from '../regions/regionCache';
import type { StreetData } from './graph/streetData';
import { createStreetGraph } from './graph/streetGraph';
import { parseStreetData, type StoredStreets } from './graph/streetStore';
import { createPathFinder } from './search/pathFinder';
import {
  createSlicedClone,
  restoreSlicedClone,
  type SlicedClone,
} from './slicedClone';
import {
  buildStreetMap,
  type RegionStreetMap,
} from './streetMap/buildStreetMap';
import { createWalkingNetwork, type WalkingNetwork } from './walkingNetwork';

/** A smaller graph is built in a few milliseconds, which is less than a worker takes to start. */
const MIN_WORKER_INPUT_BYTES = 50_000;

const workerPool = new Piscina<BuildTask, SlicedClone>({
  filename: new URL('networkWorkerEntry.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // The exit of a worker releases its heap.
  idleTimeout: 10_000,
  // Requests come first. Only Linux applies a nice value to a single thread.
  niceIncrement: process.platform === 'linux' ? 10 : 0,
});

/** Omits the class instances and functions, which cannot be cloned. */
function buildPlainNetwork(data: StreetData) {
  const {
    graph: { spatialIndex, ...graph },
    pathFinder,
    ...network
  } = createWalkingNetwork(createStreetGraph(data));
  return {
    graph,
    network,
    searchBuffers: pathFinder.buffers,
    spatialIndexData: spatialIndex.data,
  };
}

const BUILDER_BY_PART = {
  network: buildPlainNetwork,
  // The street map reads no obstacles, so they are not indexed.
  streetMap: (data: StreetData) =>
    buildStreetMap(createStreetGraph({ ...data, obstacles: undefined })),
};

type PartName = keyof typeof BUILDER_BY_PART;

interface BuildTask extends StoredStreets {
  part: PartName;
}

function buildClone(task: BuildTask): SlicedClone {
  return createSlicedClone(BUILDER_BY_PART[task.part](parseStreetData(task)));
}

/** The task of networkWorkerEntry.js. */
export function runWorkerTask(task: BuildTask) {
  const clone = buildClone(task);
  return move({ [valueSymbol]: clone, [transferableSymbol]: [clone.port] });
}

async function buildPart<Part extends PartName>(
  part: Part,
  storedStreets: StoredStreets
) {
  const task = { part, ...storedStreets };
  const { buffer } = task.bytes;
  const clone =
    buffer.byteLength < MIN_WORKER_INPUT_BYTES
      ? buildClone(task)
      : await workerPool.run(task, { transferList: [buffer] });
  const value = await restoreSlicedClone(clone);
  return {
    value: value as ReturnType<(typeof BUILDER_BY_PART)[Part]>,
    sizeBytes: clone.sizeBytes,
  };
}

export function buildStreetMapInWorker(
  storedStreets: StoredStreets
): Promise<SizedValue<RegionStreetMap>> {
  return buildPart('streetMap', storedStreets);
}

export async function buildNetworkInWorker(
  storedStreets: StoredStreets
): Promise<SizedValue<WalkingNetwork>> {
  const { value, sizeBytes } = await buildPart('network', storedStreets);
  const { graph, network, searchBuffers, spatialIndexData } = value;
  const pathFinder = createPathFinder(
    network.arcs,
    network.transitions,
    network.blockByArc,
    searchBuffers
  );
  return {
    value: {
      ...network,
      graph: { ...graph, spatialIndex: Flatbush.from(spatialIndexData) },
      pathFinder,
    },
    sizeBytes,
  };
}
