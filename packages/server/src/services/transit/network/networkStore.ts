import type { Coordinates } from '@shoreline/shared';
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

  async function findNetwork(
    point: Coordinates
  ): Promise<TransitNetwork | undefined> {
    const region = await regions.findTransitRegion(point);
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
    const region = await regions.findFeedRegion(qualifiedId);
    const network = region && (await getNetwork(region));
    return network?.feeds.find(({ name }) =>
      qualifiedId.startsWith(`${name}:`)
    );
  }

  return { getCurrentNetwork, findNetwork, requireNetwork, findFeed };
}
