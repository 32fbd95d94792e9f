import type { Logger } from 'pino';
import type { Clock } from '../../../clock';
import type { Feed } from '../network/types';
import { createAlertSnapshot, type FeedAlert } from './alerts';
import { fetchFeedMessage } from './fetchFeedMessage';
import type { GtfsRealtime } from './messages';
import { createSnapshotCache } from './snapshotCache';
import {
  createTripUpdateSnapshot,
  type TripUpdateSnapshot,
} from './tripUpdates';
import { createVehicleSnapshot, type VehicleSnapshot } from './vehicles';

/** A feed's realtime data at `nowSec`. A part is null or empty when it is not available. */
export interface RealtimeState {
  nowSec: number;
  tripUpdates: TripUpdateSnapshot | null;
  vehicles: VehicleSnapshot | null;
  alerts: FeedAlert[];
}

export type GetRealtimeState = (feed: Feed) => Promise<RealtimeState>;

function createFeedCache(feed: Feed, clock: Clock, logger: Logger) {
  function createGetter<Snapshot>(
    urlName: 'tripUpdatesUrl' | 'vehiclePositionsUrl' | 'alertsUrl',
    createSnapshot: (
      feed: Feed,
      entities: GtfsRealtime.IFeedEntity[],
      timestampSec: number
    ) => Snapshot | Promise<Snapshot>
  ): () => Promise<Snapshot | null> {
    const { [urlName]: url, authHeader } = feed.realtimeConfig;
    if (!url) return async () => null;
    return createSnapshotCache({
      clock,
      // The URL itself is not logged, since it can contain an API key.
      logger: logger.child({ feedName: feed.name, urlName }),
      fetchMessage: () => fetchFeedMessage(url, authHeader),
      createSnapshot: (entities, timestampSec) =>
        createSnapshot(feed, entities, timestampSec),
    });
  }

  const getTripUpdates = createGetter(
    'tripUpdatesUrl',
    createTripUpdateSnapshot
  );
  const getVehicles = createGetter(
    'vehiclePositionsUrl',
    createVehicleSnapshot
  );
  const getAlerts = createGetter('alertsUrl', createAlertSnapshot);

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
export function createRealtimeCache(
  clock: Clock,
  logger: Logger
): GetRealtimeState {
  const cacheByFeed = new WeakMap<Feed, () => Promise<RealtimeState>>();
  return feed => {
    const getState =
      cacheByFeed.get(feed) ?? createFeedCache(feed, clock, logger);
    cacheByFeed.set(feed, getState);
    return getState();
  };
}
