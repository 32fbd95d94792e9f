import type { Database } from '../../db/database';
import { createRegionCache } from '../regions/regionCache';
import type { RegionService } from '../regions/regionService';
import type { Region } from '../regions/types';
import { findRoutes } from './findRoutes';
import type { StreetGraph } from './graph/streetGraph';
import { loadStreetGraph } from './graph/streetStore';
import { describeStreetLocation } from './streetLocation';
import type { RoutingService } from './types';
import { createWalkingNetwork, type WalkingNetwork } from './walkingNetwork';

export function createRoutingService({
  db,
  regions,
}: {
  db: Database;
  regions: RegionService;
}): RoutingService {
  const getGraph = createRegionCache(db, loadStreetGraph);
  // A street lookup needs only the graph, so the network is built for the first route and evicted with its graph.
  const networkByGraph = new WeakMap<StreetGraph, Promise<WalkingNetwork>>();

  async function getNetwork(region: Region): Promise<WalkingNetwork> {
    const graph = await getGraph(region);
    const network = networkByGraph.get(graph) ?? createWalkingNetwork(graph);
    networkByGraph.set(graph, network);
    return network;
  }

  return {
    loadRegion: getNetwork,
    async findWalkingRoutes(query) {
      const region = await regions.requireRegion(
        query.origin,
        query.destination
      );
      return findRoutes(await getNetwork(region), query);
    },
    async findStreetLocation(coordinates) {
      const region = await regions.requireRegion(coordinates);
      return describeStreetLocation(await getGraph(region), coordinates);
    },
  };
}
