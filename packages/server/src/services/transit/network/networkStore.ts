import type { Coordinates } from '@shoreline/shared';
import { sum } from 'd3-array';
import type { Database } from '../../../db/database';
import { readSnapshot } from '../../../db/readSnapshot';
import { getBoundsAround } from '../../regions/boundingBox';
import type { RegionService } from '../../regions/regionService';
import type { Region } from '../../regions/types';
import { loadNetwork } from './loadNetwork';
import type { Feed, TransitNetwork } from './types';

/** A point outside every region is still covered this close to a stop. */
const STOP_COVERAGE_RADIUS_M = 2000;

/** The average heap use on real feeds. */
const BYTES_PER_TRIP = 200;
const BYTES_PER_STOP = 1800;

function estimateNetworkBytes({ callTable, stops }: TransitNetwork): number {
  const tripCount = sum(callTable.patterns, ({ trips }) => trips.length);
  return tripCount * BYTES_PER_TRIP + stops.length * BYTES_PER_STOP;
}

/** Loads each region's network on first use, and finds networks, feeds and stops. */
export function createNetworkStore(db: Database, regions: RegionService) {
  const { getValue: getNetwork, getCurrentValue: getCurrentNetwork } =
    regions.cachePart({
      name: 'timetables',
      getVersion: region => region.importVersion,
      async loadValue(region) {
        const value = await readSnapshot(db, snapshot =>
          loadNetwork(snapshot, region)
        );
        return { value, sizeBytes: estimateNetworkBytes(value) };
      },
    });

  async function findRegionByStops(point: Coordinates, candidates: Region[]) {
    const bounds = getBoundsAround([point], STOP_COVERAGE_RADIUS_M);
    const rows = await db
      .selectFrom('transit_stops')
      .innerJoin('transit_feeds', 'transit_feeds.id', 'feed_id')
      .select('region_id')
      .distinct()
      .where(({ between }) => between('lat', bounds.minLat, bounds.maxLat))
      .where(({ between }) => between('lon', bounds.minLon, bounds.maxLon))
      .execute();
    return candidates.find(({ id }) => rows.some(row => row.region_id === id));
  }

  /** A feed usually reaches beyond its region's streets, so stops count as coverage too. */
  async function findNetwork(
    point: Coordinates
  ): Promise<TransitNetwork | undefined> {
    const allRegions = await regions.listRegions();
    const feedRegions = allRegions.filter(({ hasFeeds }) => hasFeeds);
    const region =
      (await regions.selectRegion(feedRegions, [point])) ??
      (await findRegionByStops(point, feedRegions));
    return region && getNetwork(region);
  }

  /** Like findNetwork, but returns an empty network in a region without feeds and throws `outside_coverage` elsewhere. */
  async function requireNetwork(point: Coordinates): Promise<TransitNetwork> {
    return (
      (await findNetwork(point)) ??
      getNetwork(await regions.requireRegion(point))
    );
  }

  /** `qualifiedId` is a stop or trip id, which starts with `FEED:`. */
  async function findFeed(qualifiedId: string): Promise<Feed | undefined> {
    for (const region of await regions.listRegions()) {
      const prefixes = [`${region.name}:`, `${region.name}.`];
      if (!prefixes.some(prefix => qualifiedId.startsWith(prefix))) continue;
      const { feeds } = await getNetwork(region);
      const feed = feeds.find(({ name }) => qualifiedId.startsWith(`${name}:`));
      if (feed) return feed;
    }
    return undefined;
  }

  return { getCurrentNetwork, findNetwork, requireNetwork, findFeed };
}
