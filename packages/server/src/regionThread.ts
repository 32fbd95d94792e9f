// The entry of a worker thread that holds regions. services/regions/regionThreads.ts calls its tasks.

import { parentPort } from 'node:worker_threads';
import { move, workerData } from 'piscina';
import { createLogger, STACK_FRAME_LIMIT } from './config/logger';
import { connectDatabase, DATABASE_TIMEOUT_MS } from './db/database';
import type { RegionEndpoint } from './http/regionEndpoint';
import { reportRequestError } from './middleware/handleErrors';
import { createRegionEndpoints } from './routes/regionEndpoints';
import { createRegionServices } from './services/createRegionServices';
import type { RegionLoad } from './services/regions/regionCache';

export interface ThreadOptions {
  databaseUrl: string;
  logLevel: string;
}

export type ThreadEvent =
  { type: 'log'; line: string } | { type: 'loadEnd'; load: RegionLoad };

/** A request that the main thread has authenticated and validated. */
export interface RegionRequest {
  /** An index into `createRegionEndpoints`. */
  endpointIndex: number;
  input: Parameters<RegionEndpoint['handleInput']>[0];
}

function sendEvent(event: ThreadEvent): void {
  parentPort?.postMessage(event);
}

Error.stackTraceLimit = STACK_FRAME_LIMIT;
const { databaseUrl, logLevel }: ThreadOptions = workerData;
const logger = createLogger(logLevel, {
  write: line => sendEvent({ type: 'log', line }),
});
const { db } = connectDatabase(databaseUrl, {
  queryTimeoutMs: DATABASE_TIMEOUT_MS,
});
/** The main thread's clock minus the system clock, as of the latest request. */
let clockOffsetMs = 0;
const services = createRegionServices({
  db,
  logger,
  clock: { getNowMs: () => Date.now() + clockOffsetMs },
  onLoadEnd: load => sendEvent({ type: 'loadEnd', load }),
});
const endpoints = createRegionEndpoints(services);
const importTimer = services.regions.watchImports();

async function answerRequest(
  { endpointIndex, input }: RegionRequest,
  mainClockOffsetMs: number
) {
  clockOffsetMs = mainClockOffsetMs;
  const { schemas, handleInput } = endpoints[endpointIndex];
  try {
    const json = JSON.stringify(await handleInput(input));
    return move(new TextEncoder().encode(json)) as Uint8Array;
  } catch (error) {
    // A structured clone would drop the class and the code of the error.
    const { code, message } = reportRequestError(logger, error, schemas.path);
    return { code, message };
  }
}

export const tasks = {
  answerRequest,
  loadRegion: services.loadRegion,
  listLoadedRegions: services.regions.listLoadedRegions,
  releaseRegion: services.regions.releaseRegion,
  listRealtimeStatuses: services.transit.listRealtimeStatuses,
  closeDatabase() {
    clearInterval(importTimer);
    return db.destroy();
  },
};

export type ThreadTasks = typeof tasks;
