import type { PlanePoint } from '@shoreline/shared';
import simplify from 'simplify-js';

/** Returns the elements of `points` that the Douglas-Peucker algorithm keeps. */
export function simplifyPoints<Point extends PlanePoint>(
  points: Point[],
  toleranceM: number
): Point[] {
  if (points.length <= 2) return points;
  const vertices = points.map(point => ({
    x: point.eastM,
    y: point.northM,
    point,
  }));
  return (simplify(vertices, toleranceM, true) as typeof vertices).map(
    ({ point }) => point
  );
}
