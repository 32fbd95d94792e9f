// The places around the user, computed on the phone from a prefetched area.

import {
  getBearingDeg,
  getDistanceM,
  GROUP_BY_CATEGORY,
  MAX_NEARBY_PLACE_COUNT,
  type CategoryGroup,
  type Coordinates,
  type Place,
  type PlaceResult,
} from '@shoreline/shared';

export const NEARBY_RADIUS_M = 100;
export const AREA_RADIUS_M = 400;
/** The next area is requested this far before the current one stops covering NEARBY_RADIUS_M. */
const PREFETCH_MARGIN_M = 75;
const MAX_AREA_AGE_MS = 60 * 60_000;

/** The response for AREA_RADIUS_M around `query`, nearest first. */
export interface PlaceArea {
  query: Coordinates;
  data: PlaceResult[];
  fetchedAtMs: number;
}

export interface NearbyPlace extends Place {
  distanceM: number;
  bearingDeg: number;
}

function getDistanceToEdgeM(
  { query, data }: PlaceArea,
  origin: Coordinates
): number {
  const isTruncated = data.length >= MAX_NEARBY_PLACE_COUNT;
  const radiusM = isTruncated ? data[data.length - 1].distanceM : AREA_RADIUS_M;
  return radiusM - getDistanceM(query, origin);
}

/** Returns true when `area` has every place within NEARBY_RADIUS_M of `origin`. */
export function isCoveredByArea(area: PlaceArea, origin: Coordinates): boolean {
  return getDistanceToEdgeM(area, origin) >= NEARBY_RADIUS_M;
}

export function needsNewArea(
  area: PlaceArea | null,
  origin: Coordinates,
  nowMs: number
): boolean {
  return (
    !area ||
    nowMs - area.fetchedAtMs > MAX_AREA_AGE_MS ||
    getDistanceToEdgeM(area, origin) < NEARBY_RADIUS_M + PREFETCH_MARGIN_M
  );
}

export function locatePlace(place: Place, origin: Coordinates): NearbyPlace {
  return {
    ...place,
    distanceM: getDistanceM(origin, place),
    bearingDeg: getBearingDeg(origin, place),
  };
}

/** Returns the `places` within `radiusM` of `origin`, nearest first. */
export function listNearbyPlaces(
  places: Place[],
  origin: Coordinates,
  radiusM = NEARBY_RADIUS_M
): NearbyPlace[] {
  return places
    .filter(place => getDistanceM(origin, place) <= radiusM)
    .map(place => locatePlace(place, origin))
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function filterPlacesByGroups<Item extends Place>(
  places: Item[],
  groups: CategoryGroup[]
): Item[] {
  return places.filter(({ category }) =>
    groups.some(group => group === GROUP_BY_CATEGORY[category])
  );
}
