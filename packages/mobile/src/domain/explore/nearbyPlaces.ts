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
  type StreetMap,
} from '@shoreline/shared';

export const NEARBY_RADIUS_M = 100;
export const AREA_RADIUS_M = 400;
/** The next area is requested this far before the current one stops covering NEARBY_RADIUS_M. */
const PREFETCH_MARGIN_M = 40;
const MAX_AREA_AGE_MS = 60 * 60_000;
/** A degree of latitude is longer everywhere. */
const MIN_METERS_PER_LAT_DEG = 110_000;

export interface AreaContents {
  /** Nearest first. */
  places: PlaceResult[];
  /** Absent from an area that was stored by version 1 of its slice. */
  streets?: StreetMap;
}

/** The response for AREA_RADIUS_M around `query`. */
export interface PlaceArea {
  query: Coordinates;
  data: AreaContents;
  fetchedAtMs: number;
}

export interface NearbyPlace extends Place {
  distanceM: number;
  bearingDeg: number;
}

function getDistanceToEdgeM(
  { query, data: { places } }: PlaceArea,
  origin: Coordinates
): number {
  const isTruncated = places.length >= MAX_NEARBY_PLACE_COUNT;
  const radiusM = isTruncated
    ? places[places.length - 1].distanceM
    : AREA_RADIUS_M;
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
    !area?.data.streets ||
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

export function listWithinRadius<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  radiusM: number
): Item[] {
  // This runs on every fix, and the latitude rejects most items without trigonometry.
  const maxLatDeltaDeg = radiusM / MIN_METERS_PER_LAT_DEG;
  return items.filter(
    item =>
      Math.abs(item.lat - origin.lat) <= maxLatDeltaDeg &&
      getDistanceM(origin, item) <= radiusM
  );
}

/** Returns the `places` within `radiusM` of `origin`, nearest first. */
export function listNearbyPlaces(
  places: Place[],
  origin: Coordinates,
  radiusM = NEARBY_RADIUS_M
): NearbyPlace[] {
  return listWithinRadius(places, origin, radiusM)
    .map(place => locatePlace(place, origin))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Replaces each of `places` that is saved with its labeled copy, and adds the other `savedPlaces`. */
export function mergeSavedPlaces(
  places: Place[],
  savedPlaces: Place[]
): Place[] {
  const placeById = new Map(places.map(place => [place.id, place]));
  for (const savedPlace of savedPlaces) {
    const place = placeById.get(savedPlace.id) ?? savedPlace;
    placeById.set(place.id, { ...place, name: savedPlace.name });
  }
  return [...placeById.values()];
}

/** Keeps a place whose category has no group, which is an address or a position that the user saved. */
export function filterPlacesByGroups<Item extends Place>(
  places: Item[],
  groups: CategoryGroup[]
): Item[] {
  return places.filter(({ category }) => {
    const group = GROUP_BY_CATEGORY[category];
    return group === null || groups.includes(group);
  });
}
