import type { Coordinates } from '@shoreline/shared';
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

export function getAreaDeg2(bounds: BoundingBox): number {
  return (bounds.maxLat - bounds.minLat) * (bounds.maxLon - bounds.minLon);
}
