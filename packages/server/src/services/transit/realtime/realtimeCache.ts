import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import type { Database } from '../../../db/database';
import { getVersionAt } from '../network/feedVersions';
import type { Feed } from '../network/types';
import { createAlertSnapshot, type FeedAlert } from './alerts';
import { listDisruptions } from './disruptions';
import { fetchFeed } from './feedFetcher';
import {
  createRealtimeMonitor,
  type RealtimeKind,
  type RealtimeMonitor,
} from './realtimeMonitor';
import {
  createSnapshotCache,
  MAX_REALTIME_AGE_SEC,
  type MatchCounts,
  type SnapshotType,
} from './snapshotCache';
import { createSourceStore } from './sourceStore';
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

interface RealtimeDependencies {
  db: Database;
  clock: Clock;
  logger: Logger;
}

function createFeedCache(
  feed: Feed,
  { db, clock, logger }: RealtimeDependencies,
  monitor: RealtimeMonitor
) {
  // The latest import has the operator's current options.
  const { realtimeConfig } = feed.versions[feed.versions.length - 1];
  const { authHeader, refreshIntervalSec } = realtimeConfig;

  function createGetter<Snapshot>(
    kind: RealtimeKind,
    type: SnapshotType<Snapshot>,
    getMatchCounts?: (snapshot: Snapshot) => MatchCounts
  ): () => Promise<Snapshot | null> {
    const url = realtimeConfig[`${kind}Url`];
    if (!url) return async () => null;
    const recordSnapshot = monitor.registerSource(feed.name, kind);
    // The URL itself is not logged, since it can contain an API key.
    const sourceLogger = logger.child({ feedName: feed.name, kind });
    return createSnapshotCache<Snapshot>({
      ...type,
      clock,
      logger: sourceLogger,
      refreshIntervalSec,
      store: createSourceStore(db, sourceLogger, feed.name, kind),
      url,
      fetchResponse: cached => fetchFeed(url, authHeader, cached),
      async createSnapshot(entities, timestampSec, disruptions) {
        const snapshot = await type.createSnapshot(
          entities,
          timestampSec,
          disruptions
        );
        recordSnapshot(timestampSec, getMatchCounts?.(snapshot));
        return snapshot;
      },
    });
  }

  const getTripUpdates = createGetter<TripUpdateSnapshot>(
    'tripUpdates',
    {
      maxAgeSec: MAX_REALTIME_AGE_SEC,
      createSnapshot: (...message) =>
        createTripUpdateSnapshot(feed, ...message),
      listDisruptions,
      toStaleSnapshot,
    },
    snapshot => snapshot.matchCounts
  );
  const getVehicles = createGetter<VehicleSnapshot>(
    'vehiclePositions',
    {
      maxAgeSec: MAX_REALTIME_AGE_SEC,
      createSnapshot: (entities, timestampSec) =>
        createVehicleSnapshot(feed, entities, timestampSec),
    },
    snapshot => snapshot.matchCounts
  );
  const getAlerts = createGetter('alerts', {
    maxAgeSec: MAX_ALERT_AGE_SEC,
    createSnapshot: (entities, timestampSec) =>
      createAlertSnapshot(feed, entities, timestampSec),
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
export function createRealtimeCache(dependencies: RealtimeDependencies) {
  const { clock, logger } = dependencies;
  const cacheByFeed = new WeakMap<Feed, () => Promise<RealtimeState>>();
  const monitor = createRealtimeMonitor(clock, logger);

  /** Realtime messages refer to the current version of a feed. */
  const getRealtimeState: GetRealtimeState = anyVersion => {
    const feed = getVersionAt(anyVersion, clock.getNowMs() / 1000);
    const getState =
      cacheByFeed.get(feed) ?? createFeedCache(feed, dependencies, monitor);
    cacheByFeed.set(feed, getState);
    return getState();
  };

  return { getRealtimeState, listRealtimeStatuses: monitor.listStatuses };
}
