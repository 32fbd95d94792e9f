// The entry of a worker thread that holds regions. services/regions/regionThreads.ts calls its tasks.

import { once } from 'node:events';
import {
  MessageChannel,
  parentPort,
  type MessagePort,
} from 'node:worker_threads';
import { move, workerData } from 'piscina';
import { createLogger, STACK_FRAME_LIMIT } from './config/logger';
import { connectDatabase, DATABASE_TIMEOUT_MS } from './db/database';
import type { RegionEndpoint } from './http/regionEndpoint';
import { createRegionEndpoints } from './routes/regionEndpoints';
import { createRegionServices } from './services/createRegionServices';
import type { RegionLoad } from './services/regions/regionCache';
import type { RegionCall } from './services/regions/regionQueries';
import { unwrapResult, wrapResult } from './services/regions/taskResult';

export interface ThreadOptions {
  databaseUrl: string;
  logLevel: string;
}

export type ThreadEvent =
  | { type: 'log'; line: string }
  | { type: 'loadEnd'; load: RegionLoad }
  | { type: 'call'; call: RegionCall; replyPort: MessagePort };

/** A request that the main thread has authenticated and validated. */
export interface RegionRequest {
  /** An index into `createRegionEndpoints`. */
  endpointIndex: number;
  input: Parameters<RegionEndpoint['handleInput']>[0];
}

function sendEvent(event: ThreadEvent, transferList?: MessagePort[]): void {
  parentPort?.postMessage(event, transferList);
}

/** The main thread passes `call` to the thread that holds its region. */
async function sendCall(call: RegionCall): Promise<unknown> {
  const { port1: resultPort, port2: replyPort } = new MessageChannel();
  sendEvent({ type: 'call', call, replyPort }, [replyPort]);
  const [result] = await once(resultPort, 'message');
  resultPort.close();
  return unwrapResult(result);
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
/** The regions whose calls the main thread has passed to this thread. */
const ownRegionIds = new Set<number>();
const services = createRegionServices({
  db,
  logger,
  clock: { getNowMs: () => Date.now() + clockOffsetMs },
  onLoadEnd: load => sendEvent({ type: 'loadEnd', load }),
  forwardCall: call =>
    ownRegionIds.has(call.region.id) ? undefined : sendCall(call),
});
const endpoints = createRegionEndpoints(services);
const importTimer = services.regions.watchImports();

async function answerRequest(
  { endpointIndex, input }: RegionRequest,
  mainClockOffsetMs: number
) {
  clockOffsetMs = mainClockOffsetMs;
  const { schemas, handleInput } = endpoints[endpointIndex];
  const result = await wrapResult(handleInput(input), logger, schemas.path);
  if ('error' in result) return result;
  const json = JSON.stringify(result.value);
  return move(new TextEncoder().encode(json)) as Uint8Array;
}

function runCall(call: RegionCall, mainClockOffsetMs: number) {
  clockOffsetMs = mainClockOffsetMs;
  ownRegionIds.add(call.region.id);
  return wrapResult(services.regions.runCall(call), logger);
}

export const tasks = {
  answerRequest,
  runCall,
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
