import { offsetCoordinates, type Coordinates } from '@shoreline/shared';
import { getAngleRad, type Point } from './points';

/** Open water in the North Atlantic, so that no real region overlaps the town. */
const PLAN_ORIGIN: Coordinates = { lat: 41, lon: -45 };
const OSM_DECIMAL_PLACES = 7;

export const X_AXIS_BEARING_DEG = 80;

export function convertToCoordinates(point: Point): Coordinates {
  const { lat, lon } = offsetCoordinates(
    PLAN_ORIGIN,
    Math.hypot(...point),
    X_AXIS_BEARING_DEG - (getAngleRad([0, 0], point) * 180) / Math.PI
  );
  return {
    lat: Number(lat.toFixed(OSM_DECIMAL_PLACES)),
    lon: Number(lon.toFixed(OSM_DECIMAL_PLACES)),
  };
}
