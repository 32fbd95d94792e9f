import { getPointKey, type Point } from './points';
import { createSegmentIndex } from './segmentIndex';
import { listSegments } from './segments';

export function removeRepeatedPoints(points: Point[]): Point[] {
  const keys = points.map(getPointKey);
  return points.filter((_point, index) => keys[index] !== keys[index - 1]);
}

/** Inserts a shared vertex at each intersection of `polylines`. */
export function insertSharedVertices<Polyline extends { points: Point[] }>(
  polylines: Polyline[]
): Polyline[] {
  const index = createSegmentIndex(polylines);
  return polylines.map(polyline => ({
    ...polyline,
    points: removeRepeatedPoints(
      listSegments(polyline.points).flatMap(segment => [
        segment[0],
        ...index.findIntersections(segment),
        segment[1],
      ])
    ),
  }));
}
