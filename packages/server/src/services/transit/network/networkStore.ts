import { sum } from 'd3-array';
import type { Database } from '../../../db/database';
import { readSnapshot } from '../../../db/readSnapshot';
import type { RegionService } from '../../regions/regionService';
import { loadNetwork } from './loadNetwork';
import type { Feed, TransitNetwork } from './types';

/** The average heap use on real feeds. */
const BYTES_PER_TRIP = 200;
const BYTES_PER_STOP = 1800;

function estimateNetworkBytes({ callTable, stops }: TransitNetwork): number {
  const tripCount = sum(callTable.patterns, ({ trips }) => trips.length);
  return tripCount * BYTES_PER_TRIP + stops.length * BYTES_PER_STOP;
}

/** Loads each region's network on first use, and defines queries on networks and feeds. */
export function createNetworkStore(db: Database, regions: RegionService) {
  const { defineQuery, getCurrentValue: getCurrentNetwork } = regions.cachePart(
    {
      name: 'timetables',
      getVersion: region => region.importVersion,
      async loadValue(region) {
        const value = await readSnapshot(db, snapshot =>
          loadNetwork(snapshot, region)
        );
        return { value, sizeBytes: estimateNetworkBytes(value) };
      },
    }
  );

  /** Returns a query by `qualifiedId`, a stop or trip id that starts with `FEED:`. `feed` is undefined when it is unknown. */
  function defineFeedQuery<Parameters extends unknown[], Result>(
    readFeed: (
      feed: Feed | undefined,
      qualifiedId: string,
      ...parameters: Parameters
    ) => Result | Promise<Result>
  ) {
    const runQuery = defineQuery(
      ({ feeds }, qualifiedId: string, parameters: Parameters) => {
        const feed = feeds.find(({ name }) =>
          qualifiedId.startsWith(`${name}:`)
        );
        return readFeed(feed, qualifiedId, ...parameters);
      }
    );
    return async (qualifiedId: string, ...parameters: Parameters) => {
      const region = await regions.findFeedRegion(qualifiedId);
      return region
        ? runQuery(region, qualifiedId, parameters)
        : readFeed(undefined, qualifiedId, ...parameters);
    };
  }

  return { getCurrentNetwork, defineQuery, defineFeedQuery };
}
