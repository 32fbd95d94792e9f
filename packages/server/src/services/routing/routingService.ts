import type { Database } from '../../db/database';
import { createRegionCache } from '../regions/regionCache';
import type { RegionService } from '../regions/regionService';
import { findRoutes } from './findRoutes';
import { loadStreetGraph } from './graph/streetStore';
import { describeStreetLocation } from './streetLocation';
import type { RoutingService } from './types';
import { createWalkingNetwork } from './walkingNetwork';

export function createRoutingService({
  db,
  regions,
}: {
  db: Database;
  regions: RegionService;
}): RoutingService {
  const getNetwork = createRegionCache(db, async (snapshot, region) =>
    createWalkingNetwork(await loadStreetGraph(snapshot, region))
  );

  return {
    async findWalkingRoutes(query) {
      const region = await regions.requireRegion(
        query.origin,
        query.destination
      );
      return findRoutes(await getNetwork(region), query);
    },
    async findStreetLocation(coordinates) {
      const region = await regions.requireRegion(coordinates);
      const { graph } = await getNetwork(region);
      return describeStreetLocation(graph, coordinates);
    },
  };
}
