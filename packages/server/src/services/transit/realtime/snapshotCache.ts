import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import type { Disruption } from '../../../db/tables/transit';
import { decodeMessage, FeedHttpError, type FeedResponse } from './feedFetcher';
import { getNumberField, type GtfsRealtime } from './messages';
import type { SourceState, SourceStore, StoredMessage } from './sourceStore';

/** An older prediction or vehicle position is not live. */
export const MAX_REALTIME_AGE_SEC = 90;

const DEFAULT_REFRESH_INTERVAL_SEC = 10;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;
/** A request waits for a refresh that is overdue by either limit. Otherwise it takes the current snapshot. */
const MAX_OVERDUE_MS = 20_000;
const MAX_OVERDUE_INTERVAL_COUNT = 2;
/** Requests wait for a fetch until this long after its start. */
const WAIT_TIMEOUT_MS = 800;
/** Applies while another process fetches. */
const POLL_INTERVAL_MS = 50;

/** How many of a message's trips were found in the timetable or added to it. */
export interface MatchCounts {
  matchedCount: number;
  totalCount: number;
}

export interface SnapshotType<Snapshot> {
  maxAgeSec: number;
  createSnapshot(
    entities: GtfsRealtime.IFeedEntity[],
    timestampSec: number,
    disruptions: Disruption[]
  ): Snapshot | Promise<Snapshot>;
  /** Returns the `disruptions` for the next message. */
  listDisruptions?(snapshot: Snapshot): Disruption[];
  /** Returns what remains of a snapshot after `maxAgeSec`. By default, nothing does. */
  toStaleSnapshot?(snapshot: Snapshot): Snapshot;
}

interface SnapshotCacheOptions<Snapshot> extends SnapshotType<Snapshot> {
  clock: Clock;
  logger: Logger;
  store: SourceStore;
  url: string;
  refreshIntervalSec?: number;
  fetchResponse(cached: FeedResponse | null): Promise<FeedResponse>;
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
 * Returns a getter for the contents of one realtime URL. When they are due and a request needs
 * them, one process fetches them and the others read its result from `store`. A failed fetch
 * leaves the last message in use.
 */
export function createSnapshotCache<Snapshot>(
  options: SnapshotCacheOptions<Snapshot>
): () => Promise<Snapshot | null> {
  const { clock, logger, store, maxAgeSec } = options;
  const urlHash = createHash('sha256').update(options.url).digest('hex');
  const intervalMs =
    (options.refreshIntervalSec ?? DEFAULT_REFRESH_INTERVAL_SEC) * 1000;
  const maxOverdueMs = Math.min(
    MAX_OVERDUE_MS,
    MAX_OVERDUE_INTERVAL_COUNT * intervalMs
  );
  let state: SourceState = {
    urlHash,
    fetchedAtMs: 0,
    refreshDelayMs: 0,
    failureCount: 0,
    message: null,
  };
  let entry: { snapshot: Snapshot; staleSnapshot?: Snapshot } | null = null;
  let pending: { read: Promise<void>; refresh: Promise<void> } | null = null;

  function getOverdueMs(): number {
    if (state.urlHash !== urlHash) return Infinity;
    // The absolute value also causes a refresh after the clock is set back.
    return (
      Math.abs(clock.getNowMs() - state.fetchedAtMs) - state.refreshDelayMs
    );
  }

  function isMessageFresh(): boolean {
    const minTimestampSec = clock.getNowMs() / 1000 - maxAgeSec;
    return (state.message?.timestampSec ?? -Infinity) >= minTimestampSec;
  }

  function createSnapshot(
    { entity }: GtfsRealtime.FeedMessage,
    timestampSec: number,
    disruptions: Disruption[] = []
  ) {
    const entities = entity.filter(({ isDeleted }) => !isDeleted);
    return options.createSnapshot(entities, timestampSec, disruptions);
  }

  function logFailure(error: unknown, retryDelayMs?: number): void {
    logger.warn(
      { reason: (error as Error).message, retryDelayMs },
      'The GTFS-realtime feed is unusable'
    );
  }

  async function loadMessage({
    bytes,
    timestampSec,
    disruptions,
  }: StoredMessage) {
    const message = decodeMessage(bytes);
    entry = {
      snapshot: await createSnapshot(message, timestampSec, disruptions),
    };
  }

  async function readState(): Promise<void> {
    const storedState = await store.readChangedState();
    if (!storedState) return;
    if (storedState.message)
      await loadMessage(storedState.message).catch(logFailure);
    state = storedState;
  }

  async function fetchMessage(): Promise<[StoredMessage, Snapshot]> {
    const response = await options.fetchResponse(
      state.urlHash === urlHash ? state.message : null
    );
    const message = decodeMessage(response.bytes);
    const nowSec = Math.floor(clock.getNowMs() / 1000);
    const headerSec = getNumberField(message.header, 'timestamp') || nowSec;
    const timestampSec = Math.min(headerSec, nowSec);
    if (nowSec - timestampSec > maxAgeSec) {
      throw new Error(`The header timestamp is ${nowSec - timestampSec} s old`);
    }
    const snapshot = await createSnapshot(
      message,
      timestampSec,
      state.message?.disruptions
    );
    const disruptions = options.listDisruptions?.(snapshot) ?? [];
    return [{ ...response, timestampSec, disruptions }, snapshot];
  }

  async function fetchState(): Promise<void> {
    let { message } = state;
    let failureCount = 0;
    let refreshDelayMs = intervalMs;
    try {
      const [fetchedMessage, snapshot] = await fetchMessage();
      message = fetchedMessage;
      entry = { snapshot };
    } catch (error) {
      failureCount = state.failureCount + 1;
      refreshDelayMs = getRetryDelayMs(error, failureCount, intervalMs);
      logFailure(error, refreshDelayMs);
    }
    const fetchedAtMs = clock.getNowMs();
    state = { urlHash, fetchedAtMs, refreshDelayMs, failureCount, message };
    await store.writeState(state);
  }

  async function refreshState(): Promise<void> {
    while (getOverdueMs() >= 0) {
      if (await store.claimFetch(urlHash, clock.getNowMs()))
        return fetchState();
      await sleep(POLL_INTERVAL_MS);
      await readState();
    }
  }

  /** Both promises resolve after WAIT_TIMEOUT_MS at the latest. */
  function startRefresh() {
    const read = readState();
    const refresh = read.then(refreshState).finally(() => (pending = null));
    const timeout = sleep(WAIT_TIMEOUT_MS, undefined, { ref: false });
    return {
      read: Promise.race([read, timeout]),
      refresh: Promise.race([refresh, timeout]),
    };
  }

  return async () => {
    if (getOverdueMs() >= 0) {
      const { read, refresh } = (pending ??= startRefresh());
      await read;
      if (getOverdueMs() >= maxOverdueMs || !isMessageFresh()) await refresh;
    }
    if (!entry) return null;
    if (isMessageFresh()) return entry.snapshot;
    entry.staleSnapshot ??= options.toStaleSnapshot?.(entry.snapshot);
    return entry.staleSnapshot ?? null;
  };
}
