import {
  projectCoordinates,
  toCoordinates,
  type Coordinates,
} from '@shoreline/shared';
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
    });
  }
  const streets = cacheStreetsPart('streets', buildNetworkInWorker);
  const streetMap = cacheStreetsPart('street_map', buildStreetMapInWorker);
  const queryRoutes = streets.defineQuery(findRoutes);
  const canSnap = streets.defineQuery((network, coordinates: Coordinates) => {
    const point = projectCoordinates(network.graph.projection, coordinates);
    return snapPoint(network, point, {}).length > 0;
  });
  const queryLocation = streets.defineQuery(
    ({ graph }, coordinates: Coordinates) =>
      describeStreetLocation(graph, coordinates)
  );
  const queryStreetMap = streetMap.defineQuery(
    (map, center: Coordinates, radiusM: number) =>
      clipStreetMap(map, projectCoordinates(map.projection, center), radiusM)
  );

  return {
    loadRegion: streets.getValue,
    async findWalkingRoutes(query) {
      const region = await regions.requireRegion(
        query.origin,
        query.destination
      );
      return queryRoutes(region, {
        ...query,
        departAtMs: query.departAtMs ?? clock.getNowMs(),
      });
    },
    async hasStreetsAt(coordinates) {
      const region = await regions.findRegion(coordinates);
      // `coordinates` can be a Stop, which references its whole feed.
      return region?.hasStreets
        ? canSnap(region, toCoordinates(coordinates))
        : false;
    },
    async findStreetMap(center, radiusM) {
      const region = await regions.requireRegion(center);
      if (!region.hasStreets) return { intersections: [], blocks: [] };
      return queryStreetMap(region, center, radiusM);
    },
    async findStreetLocation(coordinates) {
      const region = await regions.requireRegion(coordinates);
      return queryLocation(region, coordinates);
    },
  };
}
