import findTimeZone from '@photostructure/tz-lookup';
import {
  GROUP_BY_CATEGORY,
  hasOpenNow,
  MAX_NEARBY_PLACE_COUNT,
  MAX_SEARCH_QUERY_LENGTH,
  parseLocationId,
  parseSearchInput,
  removeOpenNow,
  type Coordinates,
  type LocationDescription,
  type PlaceDetails,
  type PlaceResult,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { readSnapshot } from '../../db/readSnapshot';
import { mapInSlices } from '../../timeSlices';
import type { RegionService } from '../regions/regionService';
import type { RouteDestination, RoutingService } from '../routing/types';
import type { TransitService } from '../transit/transitService';
import { findEntry } from './findEntry';
import { findNearestAddress } from './findNearestAddress';
import { loadPlaceIndex } from './loadPlaceIndex';
import { getScheduleSummary, type LocalTime } from './openingSchedule';
import { selectEntrance, toPlaceDetails } from './placeDetails';
import {
  createEntry,
  createLocationEntry,
  getPosition,
  toPlaceResult,
} from './placeEntries';
import { searchIndex } from './search/searchIndex';
import type { PlaceIndex } from './types';

const STOP_ID_PREFIX = 'stop:';
const NO_REGION_ID = 0;
/** Away from every street and address, a location is described by a place within this distance. */
const MAX_LANDMARK_DISTANCE_M = 150;
/** The average heap use on real cities. */
const BYTES_PER_INDEX_ENTRY = 2300;

interface PlaceServiceDependencies {
  db: Database;
  clock: Clock;
  regions: RegionService;
  routing: Pick<RoutingService, 'findStreetLocation'>;
  transit: Pick<
    TransitService,
    'listStopPlaces' | 'findStopPlace' | 'findStopDestination' | 'findTimeZone'
  >;
}

function listNearbyEntries(
  index: PlaceIndex,
  origin: Coordinates,
  radiusM: number
) {
  return index
    .findWithinRadius(origin, radiusM)
    .filter(({ isNamed, category }) => isNamed && GROUP_BY_CATEGORY[category])
    .slice(0, MAX_NEARBY_PLACE_COUNT);
}

export function createPlaceService({
  db,
  clock,
  regions,
  routing,
  transit,
}: PlaceServiceDependencies) {
  const { getValue: loadRegion, defineQuery } = regions.cachePart({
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

  async function getLocalTime(position: Coordinates): Promise<LocalTime> {
    const zone = findTimeZone(position.lat, position.lon);
    // The lookup gives a nautical zone wherever its coarse map has no land.
    const agencyZone = zone.startsWith('Etc/')
      ? await transit.findTimeZone(position)
      : undefined;
    return { epochMs: clock.getNowMs(), zoneName: agencyZone?.name ?? zone };
  }

  const queryIndex = defineQuery(
    async (index, query: string, origin: Coordinates) =>
      searchIndex(
        {
          db,
          index,
          origin,
          now: await getLocalTime(origin),
          omitsClosed: hasOpenNow(query),
        },
        removeOpenNow(query).slice(0, MAX_SEARCH_QUERY_LENGTH)
      )
  );

  async function searchPlaces(
    queryText: string,
    origin: Coordinates
  ): Promise<PlaceSearchResponse> {
    const { location, query } = parseSearchInput(queryText);
    if (location && !query) {
      const entry = createLocationEntry(location, location.name);
      return {
        places: [toPlaceResult(entry, origin)],
        unmatchedHouseNumber: null,
      };
    }
    return queryIndex(await regions.requireRegion(origin), query, origin);
  }

  const queryNearbyPlaces = defineQuery(
    async (index, origin: Coordinates, radiusM: number) => {
      const now = await getLocalTime(origin);
      // The day's first request in a city center evaluates hundreds of opening_hours values.
      return mapInSlices(listNearbyEntries(index, origin, radiusM), entry => {
        const place = toPlaceResult(entry, origin);
        place.schedule = getScheduleSummary(entry, now);
        return place;
      });
    }
  );

  async function listNearbyPlaces(
    origin: Coordinates,
    radiusM: number
  ): Promise<PlaceResult[]> {
    const region = await regions.requireRegion(origin);
    return queryNearbyPlaces(region, origin, radiusM);
  }

  const findLandmarkName = defineQuery(
    (index, position: Coordinates) =>
      listNearbyEntries(index, position, MAX_LANDMARK_DISTANCE_M).at(0)?.name
  );

  async function describeLocation(
    position: Coordinates
  ): Promise<LocationDescription> {
    const region = await regions.requireRegion(position);
    const { streetName, crossStreets } = region.hasStreets
      ? await routing.findStreetLocation(position)
      : { streetName: null, crossStreets: [] };
    const address =
      (await findNearestAddress(db, region.id, position, {
        streetName,
        crossStreets,
      })) ??
      streetName ??
      (await findLandmarkName(region, position));
    if (!address) {
      throw new ApiError(
        'outside_coverage',
        'No address, street or place is mapped near the requested lat and lon'
      );
    }
    return { address, streetName, crossStreets };
  }

  const addMappedEntrances = defineQuery(
    (index, destination: RouteDestination, placeId: string) => {
      const entry = index
        .findWithinRadius(destination, 1)
        .find(({ id }) => id === placeId);
      return {
        ...destination,
        entrances: entry?.entrances ?? [],
        site: entry?.site,
      };
    }
  );

  /** Uses the OSM entrances of a station whose feed lists none. */
  async function findStopDestination(
    placeId: string
  ): Promise<RouteDestination | null> {
    const destination = await transit.findStopDestination(
      placeId.slice(STOP_ID_PREFIX.length)
    );
    if (!destination || destination.entrances.length > 0) return destination;
    const region = await regions.findRegion(destination);
    return region
      ? addMappedEntrances(region, destination, placeId)
      : destination;
  }

  /** For a street, the destination is its point nearest to `origin`. */
  async function findDestination(
    placeId: string,
    origin: Coordinates
  ): Promise<RouteDestination | null> {
    if (placeId.startsWith(STOP_ID_PREFIX)) return findStopDestination(placeId);
    // A journey can start at a stop outside every region.
    const region = await regions.findRegion(origin);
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

  async function findStopEntry(placeId: string) {
    const place = await transit.findStopPlace(
      placeId.slice(STOP_ID_PREFIX.length)
    );
    const destination = await findStopDestination(placeId);
    return (
      place && {
        ...createEntry(place),
        entrances: destination?.entrances ?? [],
      }
    );
  }

  async function findEntryOfAnyKind(placeId: string) {
    if (placeId.startsWith(STOP_ID_PREFIX)) return findStopEntry(placeId);
    const point = parseLocationId(placeId);
    return point
      ? createLocationEntry(point)
      : findEntry(db, placeId, NO_REGION_ID);
  }

  /** Loads no region. */
  async function findPlaceRegion(placeId: string) {
    if (placeId.startsWith(STOP_ID_PREFIX))
      return regions.findFeedRegion(placeId.slice(STOP_ID_PREFIX.length));
    const entry = await findEntryOfAnyKind(placeId);
    return entry ? regions.findRegion(entry) : undefined;
  }

  async function getPlaceDetails(placeId: string): Promise<PlaceDetails> {
    const entry = await findEntryOfAnyKind(placeId);
    if (!entry)
      throw new ApiError('not_found', `No place has the id "${placeId}"`);
    const position = selectEntrance(entry) ?? entry;
    const region = await regions.findRegion(position);
    const location = region?.hasStreets
      ? await routing.findStreetLocation(position)
      : null;
    return toPlaceDetails(entry, location, await getLocalTime(position));
  }

  return {
    loadRegion,
    searchPlaces,
    listNearbyPlaces,
    describeLocation,
    findDestination,
    findPlaceRegion,
    getPlaceDetails,
  };
}
