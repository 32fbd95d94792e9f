import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import { FeedHttpError } from './feedFetcher';
import { getNumberField, type GtfsRealtime } from './messages';

/** An older prediction or vehicle position is not live. */
export const MAX_REALTIME_AGE_SEC = 90;

const DEFAULT_REFRESH_INTERVAL_SEC = 10;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;
/** A request waits for a refresh that is overdue by this much. Otherwise it takes the current snapshot. */
const MAX_OVERDUE_MS = 20_000;
/** Requests wait for a fetch until this long after its start. */
const WAIT_TIMEOUT_MS = 800;

/** How many of a message's trips were found in the timetable or added to it. */
export interface MatchCounts {
  matchedCount: number;
  totalCount: number;
}

interface SnapshotCacheOptions<Snapshot> {
  clock: Clock;
  logger: Logger;
  maxAgeSec: number;
  refreshIntervalSec?: number;
  fetchMessage(): Promise<GtfsRealtime.FeedMessage>;
  createSnapshot(
    entities: GtfsRealtime.IFeedEntity[],
    timestampSec: number,
    previous: Snapshot | null
  ): Snapshot | Promise<Snapshot>;
  /** Returns what remains of a snapshot after `maxAgeSec`. By default, nothing does. */
  toStaleSnapshot?(snapshot: Snapshot): Snapshot;
}

interface CacheEntry<Snapshot> {
  snapshot: Snapshot;
  staleSnapshot?: Snapshot;
  timestampSec: number;
}

/** Doubles `intervalMs` with each consecutive failure, and obeys a longer Retry-After. */
function getRetryDelayMs(
  error: unknown,
  failureCount: number,
  intervalMs: number
): number {
  const retryAfterMs = error instanceof FeedHttpError ? error.retryAfterMs : 0;
  return Math.max(
    intervalMs,
    Math.min(intervalMs * 2 ** (failureCount - 1), MAX_BACKOFF_MS),
    Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)
  );
}

/**
 * Returns a getter for the contents of one realtime URL. It fetches on demand, one
 * request at a time. A failed fetch leaves the last snapshot in use.
 */
export function createSnapshotCache<Snapshot>({
  clock,
  logger,
  maxAgeSec,
  refreshIntervalSec = DEFAULT_REFRESH_INTERVAL_SEC,
  fetchMessage,
  createSnapshot,
  toStaleSnapshot,
}: SnapshotCacheOptions<Snapshot>): () => Promise<Snapshot | null> {
  const intervalMs = refreshIntervalSec * 1000;
  let entry: CacheEntry<Snapshot> | null = null;
  let fetchedAtMs = -Infinity;
  let refreshDelayMs = intervalMs;
  let failureCount = 0;
  let pendingWait: Promise<void> | null = null;

  async function fetchEntry(): Promise<CacheEntry<Snapshot>> {
    const { header, entity: entities } = await fetchMessage();
    const nowSec = Math.floor(clock.getNowMs() / 1000);
    const headerSec = getNumberField(header, 'timestamp') || nowSec;
    const timestampSec = Math.min(headerSec, nowSec);
    if (nowSec - timestampSec > maxAgeSec) {
      throw new Error(`The header timestamp is ${nowSec - timestampSec} s old`);
    }
    const snapshot = await createSnapshot(
      entities.filter(entity => !entity.isDeleted),
      timestampSec,
      entry?.snapshot ?? null
    );
    return { snapshot, timestampSec };
  }

  async function refreshEntry(): Promise<void> {
    try {
      entry = await fetchEntry();
      failureCount = 0;
      refreshDelayMs = intervalMs;
    } catch (error) {
      refreshDelayMs = getRetryDelayMs(error, ++failureCount, intervalMs);
      logger.warn(
        { reason: (error as Error).message, retryDelayMs: refreshDelayMs },
        'The GTFS-realtime feed is unusable'
      );
    }
    fetchedAtMs = clock.getNowMs();
    pendingWait = null;
  }

  function isEntryFresh(): boolean {
    const minTimestampSec = clock.getNowMs() / 1000 - maxAgeSec;
    return entry !== null && entry.timestampSec >= minTimestampSec;
  }

  return async () => {
    // The absolute value also causes a refresh after the clock is set back.
    const overdueMs = Math.abs(clock.getNowMs() - fetchedAtMs) - refreshDelayMs;
    if (overdueMs >= 0) {
      pendingWait ??= Promise.race([
        refreshEntry(),
        sleep(WAIT_TIMEOUT_MS, undefined, { ref: false }),
      ]);
    }
    if (overdueMs >= MAX_OVERDUE_MS || !isEntryFresh()) await pendingWait;

    if (!entry) return null;
    if (isEntryFresh()) return entry.snapshot;
    entry.staleSnapshot ??= toStaleSnapshot?.(entry.snapshot);
    return entry.staleSnapshot ?? null;
  };
}
