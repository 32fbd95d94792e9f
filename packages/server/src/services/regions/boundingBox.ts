import { clampValue, getDistanceM, type Coordinates } from '@shoreline/shared';
import CheapRuler from 'cheap-ruler';
import type { BoundingBox } from './types';

export function containsCoordinates(
  bounds: BoundingBox,
  { lat, lon }: Coordinates
): boolean {
  return (
    lat >= bounds.minLat &&
    lat <= bounds.maxLat &&
    lon >= bounds.minLon &&
    lon <= bounds.maxLon
  );
}

export function getDistanceToBoundsM(
  bounds: BoundingBox,
  point: Coordinates
): number {
  return getDistanceM(point, {
    lat: clampValue(point.lat, bounds.minLat, bounds.maxLat),
    lon: clampValue(point.lon, bounds.minLon, bounds.maxLon),
  });
}

export function getAreaDeg2(bounds: BoundingBox): number {
  return (bounds.maxLat - bounds.minLat) * (bounds.maxLon - bounds.minLon);
}

/** Returns the smallest box that contains `points`, widened by `marginM` on every side. */
export function getBoundsAround(
  points: Iterable<Coordinates>,
  marginM: number
): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  if (marginM === 0)
    return { minLat: south, minLon: west, maxLat: north, maxLon: east };
  const [minLon, minLat, maxLon, maxLat] = new CheapRuler(
    south,
    'meters'
  ).bufferBBox([west, south, east, north], marginM);
  return { minLat, minLon, maxLat, maxLon };
}
