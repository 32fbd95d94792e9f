import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import { getNumberField, type GtfsRealtime } from './messages';

/** Older realtime data is ignored, so that the timetable applies. */
export const MAX_REALTIME_AGE_SEC = 90;

const REFRESH_INTERVAL_MS = 10_000;
/** Until this long after a fetch, a request takes its result and does not wait for the next. */
const BACKGROUND_REFRESH_WINDOW_MS = 30_000;
/** Requests wait for a fetch until this long after its start. */
const WAIT_TIMEOUT_MS = 800;

interface SnapshotCacheOptions<Snapshot> {
  clock: Clock;
  logger: Logger;
  fetchMessage(): Promise<GtfsRealtime.FeedMessage>;
  createSnapshot(
    entities: GtfsRealtime.IFeedEntity[],
    timestampSec: number
  ): Snapshot | Promise<Snapshot>;
}

/**
 * Returns a getter for the contents of one realtime URL. It fetches on demand, one
 * request at a time, and gives null while the feed is stale, failing or slow.
 */
export function createSnapshotCache<Snapshot>({
  clock,
  logger,
  fetchMessage,
  createSnapshot,
}: SnapshotCacheOptions<Snapshot>): () => Promise<Snapshot | null> {
  let entry: { snapshot: Snapshot; timestampSec: number } | null = null;
  let fetchedAtMs = -Infinity;
  let pendingWait: Promise<void> | null = null;

  async function fetchEntry() {
    const { header, entity: entities } = await fetchMessage();
    const nowSec = Math.floor(clock.getNowMs() / 1000);
    const headerSec = getNumberField(header, 'timestamp') || nowSec;
    const timestampSec = Math.min(headerSec, nowSec);
    if (nowSec - timestampSec > MAX_REALTIME_AGE_SEC) {
      throw new Error(`The header timestamp is ${nowSec - timestampSec} s old`);
    }
    const currentEntities = entities.filter(entity => !entity.isDeleted);
    return {
      snapshot: await createSnapshot(currentEntities, timestampSec),
      timestampSec,
    };
  }

  async function refreshEntry(): Promise<void> {
    entry = await fetchEntry().catch((error: Error) => {
      logger.warn(
        { reason: error.message },
        'The GTFS-realtime feed is unusable'
      );
      return null;
    });
    fetchedAtMs = clock.getNowMs();
    pendingWait = null;
  }

  return async () => {
    // The absolute value also expires the entry after the clock is set back.
    const elapsedMs = Math.abs(clock.getNowMs() - fetchedAtMs);
    if (elapsedMs >= REFRESH_INTERVAL_MS) {
      pendingWait ??= Promise.race([
        refreshEntry(),
        sleep(WAIT_TIMEOUT_MS, undefined, { ref: false }),
      ]);
    }
    if (elapsedMs >= BACKGROUND_REFRESH_WINDOW_MS) await pendingWait;

    const minTimestampSec = clock.getNowMs() / 1000 - MAX_REALTIME_AGE_SEC;
    return entry && entry.timestampSec >= minTimestampSec
      ? entry.snapshot
      : null;
  };
}
