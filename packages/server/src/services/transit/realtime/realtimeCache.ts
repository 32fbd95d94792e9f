import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import { getVersionAt } from '../network/feedVersions';
import type { Feed } from '../network/types';
import { createAlertSnapshot, type FeedAlert } from './alerts';
import { createFeedFetcher } from './feedFetcher';
import type { GtfsRealtime } from './messages';
import {
  createRealtimeMonitor,
  type RealtimeKind,
  type RealtimeMonitor,
} from './realtimeMonitor';
import {
  createSnapshotCache,
  MAX_REALTIME_AGE_SEC,
  type MatchCounts,
} from './snapshotCache';
import {
  createTripUpdateSnapshot,
  toStaleSnapshot,
  type TripUpdateSnapshot,
} from './tripUpdates';
import { createVehicleSnapshot, type VehicleSnapshot } from './vehicles';

/** The limit that the GTFS-realtime best practices give for alerts. */
const MAX_ALERT_AGE_SEC = 600;

/** A feed's realtime data at `nowSec`. A part is null or empty when it is not available. */
export interface RealtimeState {
  nowSec: number;
  tripUpdates: TripUpdateSnapshot | null;
  vehicles: VehicleSnapshot | null;
  alerts: FeedAlert[];
}

export type GetRealtimeState = (feed: Feed) => Promise<RealtimeState>;

interface SnapshotType<Snapshot> {
  maxAgeSec: number;
  createSnapshot(
    feed: Feed,
    entities: GtfsRealtime.IFeedEntity[],
    timestampSec: number,
    previous: Snapshot | null
  ): Snapshot | Promise<Snapshot>;
  getMatchCounts?(snapshot: Snapshot): MatchCounts;
  toStaleSnapshot?(snapshot: Snapshot): Snapshot;
}

function createFeedCache(
  feed: Feed,
  clock: Clock,
  logger: Logger,
  monitor: RealtimeMonitor
) {
  // The latest import has the operator's current options.
  const { realtimeConfig } = feed.versions[feed.versions.length - 1];
  const { authHeader, refreshIntervalSec } = realtimeConfig;

  function createGetter<Snapshot>(
    kind: RealtimeKind,
    { createSnapshot, getMatchCounts, ...options }: SnapshotType<Snapshot>
  ): () => Promise<Snapshot | null> {
    const url = realtimeConfig[`${kind}Url`];
    if (!url) return async () => null;
    const recordSnapshot = monitor.registerSource(feed.name, kind);
    return createSnapshotCache<Snapshot>({
      ...options,
      clock,
      // The URL itself is not logged, since it can contain an API key.
      logger: logger.child({ feedName: feed.name, kind }),
      refreshIntervalSec,
      fetchMessage: createFeedFetcher(url, authHeader),
      async createSnapshot(entities, timestampSec, previous) {
        const snapshot = await createSnapshot(
          feed,
          entities,
          timestampSec,
          previous
        );
        recordSnapshot(timestampSec, getMatchCounts?.(snapshot));
        return snapshot;
      },
    });
  }

  const getTripUpdates = createGetter<TripUpdateSnapshot>('tripUpdates', {
    maxAgeSec: MAX_REALTIME_AGE_SEC,
    createSnapshot: createTripUpdateSnapshot,
    getMatchCounts: snapshot => snapshot.matchCounts,
    toStaleSnapshot,
  });
  const getVehicles = createGetter<VehicleSnapshot>('vehiclePositions', {
    maxAgeSec: MAX_REALTIME_AGE_SEC,
    createSnapshot: createVehicleSnapshot,
    getMatchCounts: snapshot => snapshot.matchCounts,
  });
  const getAlerts = createGetter('alerts', {
    maxAgeSec: MAX_ALERT_AGE_SEC,
    createSnapshot: createAlertSnapshot,
  });

  return async (): Promise<RealtimeState> => {
    const [tripUpdates, vehicles, alerts] = await Promise.all([
      getTripUpdates(),
      getVehicles(),
      getAlerts(),
    ]);
    const nowSec = Math.floor(clock.getNowMs() / 1000);
    return { nowSec, tripUpdates, vehicles, alerts: alerts ?? [] };
  };
}

/** Snapshots refer to the objects of one loaded feed, so they are collected with it. */
export function createRealtimeCache(clock: Clock, logger: Logger) {
  const cacheByFeed = new WeakMap<Feed, () => Promise<RealtimeState>>();
  const monitor = createRealtimeMonitor(clock, logger);

  /** Realtime messages refer to the current version of a feed. */
  const getRealtimeState: GetRealtimeState = anyVersion => {
    const feed = getVersionAt(anyVersion, clock.getNowMs() / 1000);
    const getState =
      cacheByFeed.get(feed) ?? createFeedCache(feed, clock, logger, monitor);
    cacheByFeed.set(feed, getState);
    return getState();
  };

  return { getRealtimeState, listRealtimeStatuses: monitor.listStatuses };
}
