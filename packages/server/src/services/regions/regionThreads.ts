// Runs each region's requests in one of several worker threads. A region is then loaded
// once, and a search or a garbage collection delays only the regions of its own thread.

import type { Level } from 'pino';
import { Piscina } from 'piscina';
import type { AppDependencies } from '../../dependencies';
import type {
  RegionRequest,
  ThreadEvent,
  ThreadOptions,
  ThreadTasks,
} from '../../regionThread';
import { getDefaultThreadCount } from './defaultLimits';
import type { RegionLoad } from './regionCache';
import type { RegionCall } from './regionQueries';
import { unwrapResult, wrapResult } from './taskResult';
import type { Region } from './types';

const ENTRY_URL = new URL('../../regionThreadEntry.js', import.meta.url).href;

interface ThreadListeners {
  onLoadEnd(load: RegionLoad): void;
  /** Runs a thread's call in the thread that holds its region. */
  onCall(call: RegionCall): Promise<unknown>;
}

function startRegionThread(
  { clock, databaseUrl, logger }: AppDependencies,
  { onLoadEnd, onCall }: ThreadListeners
) {
  // A pool of one thread, which Piscina replaces after a crash.
  const pool = new Piscina({
    filename: ENTRY_URL,
    workerData: { databaseUrl, logLevel: logger.level } satisfies ThreadOptions,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: Infinity,
    // By default, a thread without tasks blocks its event loop, which would stall reloads.
    atomics: 'disabled',
    recordTiming: false,
  });
  // The thread has already serialized its errors.
  const lineLogger = logger.child({}, { serializers: { err: value => value } });
  pool.on('message', async (event: ThreadEvent) => {
    if (event.type === 'loadEnd') return onLoadEnd(event.load);
    if (event.type === 'call') {
      const result = await wrapResult(onCall(event.call), logger);
      return event.replyPort.postMessage(result);
    }
    const { level, time, pid, hostname, ...fields } = JSON.parse(event.line);
    lineLogger[logger.levels.labels[level] as Level](fields);
  });
  pool.on('error', error =>
    logger.error({ err: error }, 'Region thread failed')
  );

  function runTask<Name extends keyof ThreadTasks>(
    name: Name,
    ...parameters: Parameters<ThreadTasks[Name]>
  ): Promise<Awaited<ReturnType<ThreadTasks[Name]>>> {
    return pool.run({ name, parameters });
  }

  const getClockOffsetMs = () => clock.getNowMs() - Date.now();

  /** Returns the response body as JSON in UTF-8. */
  async function forwardRequest(request: RegionRequest): Promise<Uint8Array> {
    const result = await runTask('answerRequest', request, getClockOffsetMs());
    return result instanceof Uint8Array ? result : unwrapResult(result);
  }

  return {
    forwardRequest,
    runCall: async (call: RegionCall): Promise<unknown> =>
      unwrapResult(await runTask('runCall', call, getClockOffsetMs())),
    loadRegion: (region: Region) => runTask('loadRegion', region),
    releaseRegion: (regionId: number) => runTask('releaseRegion', regionId),
    listLoadedRegions: () => runTask('listLoadedRegions'),
    listRealtimeStatuses: () => runTask('listRealtimeStatuses'),
    stopThread: () => runTask('closeDatabase').finally(() => pool.destroy()),
  };
}

type RegionThread = ReturnType<typeof startRegionThread>;

export function createRegionThreads(
  dependencies: AppDependencies,
  listeners: ThreadListeners
) {
  const { regionThreadCount = getDefaultThreadCount() } = dependencies;
  const threads: RegionThread[] = [];
  /** Null stands for the main thread. */
  const threadByRegionId = new Map<number, RegionThread | null>();
  let nextIndex = 0;

  /** Returns the threads in rotation, and starts each on its first turn. */
  function selectNextThread(): RegionThread | null {
    if (regionThreadCount === 0) return null;
    const index = nextIndex++ % regionThreadCount;
    return (threads[index] ??= startRegionThread(dependencies, listeners));
  }

  function getThread(region: Region): RegionThread | null {
    if (!threadByRegionId.has(region.id))
      threadByRegionId.set(region.id, selectNextThread());
    return threadByRegionId.get(region.id) ?? null;
  }

  /** By default a single region stays in the main thread: it has no other to delay, and saves two messages a request. */
  function startThreads(regions: Region[]): void {
    if (regions.length === 1 && dependencies.regionThreadCount === undefined)
      threadByRegionId.set(regions[0].id, null);
    regions.forEach(getThread);
  }

  async function stopThreads(): Promise<void> {
    await Promise.all(threads.map(thread => thread.stopThread()));
  }

  return { threads, getThread, startThreads, stopThreads };
}
