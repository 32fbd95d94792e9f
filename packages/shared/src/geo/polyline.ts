import polyline from '@mapbox/polyline';
import type { Coordinates } from '../schemas/primitives';

const POLYLINE_PRECISION = 6;

export function encodePolyline(points: Coordinates[]): string {
  return polyline.encode(
    points.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION
  );
}

export function decodePolyline(encodedPolyline: string): Coordinates[] {
  return polyline
    .decode(encodedPolyline, POLYLINE_PRECISION)
    .map(([lat, lon]) => ({ lat, lon }));
}
