import {
  GROUP_BY_CATEGORY,
  MAX_NEARBY_PLACE_COUNT,
  type Coordinates,
  type LocationDescription,
  type PlaceResult,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import { readSnapshot } from '../../db/readSnapshot';
import type { RegionService } from '../regions/regionService';
import type { RouteDestination, RoutingService } from '../routing/types';
import type { TransitService } from '../transit/transitService';
import { findEntry } from './findEntry';
import { findNearestAddress } from './findNearestAddress';
import { loadPlaceIndex } from './loadPlaceIndex';
import { getPosition, toPlaceResult } from './placeEntries';
import { searchIndex } from './search/searchIndex';

const STOP_ID_PREFIX = 'stop:';
const NO_REGION_ID = 0;
/** Away from every street and address, a location is described by a place within this distance. */
const MAX_LANDMARK_DISTANCE_M = 150;
/** The average heap use on real cities. */
const BYTES_PER_INDEX_ENTRY = 3000;

interface PlaceServiceDependencies {
  db: Database;
  regions: RegionService;
  routing: Pick<RoutingService, 'findStreetLocation'>;
  transit: Pick<TransitService, 'listStopPlaces' | 'findStopDestination'>;
}

export function createPlaceService({
  db,
  regions,
  routing,
  transit,
}: PlaceServiceDependencies) {
  const { getValue: getRegionIndex } = regions.cachePart({
    name: 'places',
    getVersion: region => region.importVersion,
    async loadValue(region) {
      const stopPlaces = await transit.listStopPlaces(region);
      const value = await readSnapshot(db, snapshot =>
        loadPlaceIndex(snapshot, region, stopPlaces)
      );
      return { value, sizeBytes: value.entryCount * BYTES_PER_INDEX_ENTRY };
    },
  });
  const getIndexAt = async (position: Coordinates) =>
    getRegionIndex(await regions.requireRegion(position));
  const findRegion = async (position: Coordinates) =>
    regions.selectRegion(await regions.listRegions(), [position]);

  async function searchPlaces(
    queryText: string,
    origin: Coordinates
  ): Promise<PlaceSearchResponse> {
    return searchIndex(
      { db, index: await getIndexAt(origin), origin },
      queryText
    );
  }

  async function listNearbyPlaces(
    origin: Coordinates,
    radiusM: number
  ): Promise<PlaceResult[]> {
    const index = await getIndexAt(origin);
    return index
      .findWithinRadius(origin, radiusM)
      .filter(({ isNamed, category }) => isNamed && GROUP_BY_CATEGORY[category])
      .slice(0, MAX_NEARBY_PLACE_COUNT)
      .map(entry => toPlaceResult(entry, origin));
  }

  async function findLandmarkName(
    position: Coordinates
  ): Promise<string | undefined> {
    const places = await listNearbyPlaces(position, MAX_LANDMARK_DISTANCE_M);
    return places.at(0)?.name;
  }

  async function describeLocation(
    position: Coordinates
  ): Promise<LocationDescription> {
    const region = await regions.requireRegion(position);
    const { streetName, crossStreets } = region.hasStreets
      ? await routing.findStreetLocation(position)
      : { streetName: null, crossStreets: [] };
    const address =
      (await findNearestAddress(db, region.id, position, streetName)) ??
      streetName ??
      (await findLandmarkName(position));
    if (!address) {
      throw new ApiError(
        'outside_coverage',
        'No address, street or place is mapped near the requested lat and lon'
      );
    }
    return { address, streetName, crossStreets };
  }

  /** Uses the OSM entrances of a station whose feed lists none. */
  async function findStopDestination(
    placeId: string
  ): Promise<RouteDestination | null> {
    const destination = await transit.findStopDestination(
      placeId.slice(STOP_ID_PREFIX.length)
    );
    if (!destination || destination.entrances.length > 0) return destination;
    const region = await findRegion(destination);
    if (!region) return destination;
    const index = await getRegionIndex(region);
    const entry = index
      .findWithinRadius(destination, 1)
      .find(({ id }) => id === placeId);
    return {
      ...destination,
      entrances: entry?.entrances ?? [],
      site: entry?.site,
    };
  }

  /** For a street, the destination is its point nearest to `origin`. */
  async function findDestination(
    placeId: string,
    origin: Coordinates
  ): Promise<RouteDestination | null> {
    if (placeId.startsWith(STOP_ID_PREFIX)) return findStopDestination(placeId);
    // A journey can start at a stop outside every region.
    const region = await findRegion(origin);
    const entry = await findEntry(db, placeId, region?.id ?? NO_REGION_ID);
    if (!entry) return null;
    return {
      placeId,
      name: entry.name,
      entrances: entry.entrances,
      site: entry.site,
      ...getPosition(entry, origin),
    };
  }

  return {
    loadRegion: getRegionIndex,
    searchPlaces,
    listNearbyPlaces,
    describeLocation,
    findDestination,
  };
}
