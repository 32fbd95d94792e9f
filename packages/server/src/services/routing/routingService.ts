import { projectCoordinates } from '@shoreline/shared';
import { systemClock, type Clock } from '../../clock';
import type { Database } from '../../db/database';
import { readSnapshot } from '../../db/readSnapshot';
import type { SizedValue } from '../regions/regionCache';
import type { RegionService } from '../regions/regionService';
import { findRoutes } from './findRoutes';
import { readStoredStreets, type StoredStreets } from './graph/streetStore';
import { buildNetworkInWorker, buildStreetMapInWorker } from './networkWorker';
import { snapPoint } from './search/snapping';
import { describeStreetLocation } from './streetLocation';
import { clipStreetMap } from './streetMap/clipStreetMap';
import type { RoutingService } from './types';

export function createRoutingService({
  db,
  regions,
  clock = systemClock,
}: {
  db: Database;
  regions: RegionService;
  clock?: Clock;
}): RoutingService {
  function cacheStreetsPart<Value>(
    name: string,
    buildValue: (storedStreets: StoredStreets) => Promise<SizedValue<Value>>
  ) {
    return regions.cachePart({
      name,
      getVersion: region => region.streetsVersion,
      loadValue: async region =>
        buildValue(
          await readSnapshot(db, snapshot =>
            readStoredStreets(snapshot, region)
          )
        ),
    }).getValue;
  }
  const getNetwork = cacheStreetsPart('streets', buildNetworkInWorker);
  const getStreetMap = cacheStreetsPart('street_map', buildStreetMapInWorker);

  return {
    loadRegion: getNetwork,
    async findWalkingRoutes(query) {
      const region = await regions.requireRegion(
        query.origin,
        query.destination
      );
      return findRoutes(await getNetwork(region), {
        ...query,
        departAtMs: query.departAtMs ?? clock.getNowMs(),
      });
    },
    async hasStreetsAt(coordinates) {
      const region = await regions.selectRegion(await regions.listRegions(), [
        coordinates,
      ]);
      if (!region?.hasStreets) return false;
      const network = await getNetwork(region);
      const point = projectCoordinates(network.graph.projection, coordinates);
      return snapPoint(network, point, {}).length > 0;
    },
    async findStreetMap(center, radiusM) {
      const region = await regions.requireRegion(center);
      if (!region.hasStreets) return { intersections: [], blocks: [] };
      const streetMap = await getStreetMap(region);
      const point = projectCoordinates(streetMap.projection, center);
      return clipStreetMap(streetMap, point, radiusM);
    },
    async findStreetLocation(coordinates) {
      const region = await regions.requireRegion(coordinates);
      const { graph } = await getNetwork(region);
      return describeStreetLocation(graph, coordinates);
    },
  };
}
