import Flatbush from 'flatbush';
import { getSeparationM, type Point } from './points';
import {
  findIntersection,
  listSegments,
  projectOntoSegment,
  type Segment,
} from './segments';

export interface SegmentIndex {
  /** Returns the intersections in order from the start of `segment`. */
  findIntersections(segment: Segment): Point[];
  findNearestPoint(target: Point, radiusM: number): Point | undefined;
}

function getBounds([start, end]: Segment, marginM: number) {
  return [
    Math.min(start[0], end[0]) - marginM,
    Math.min(start[1], end[1]) - marginM,
    Math.max(start[0], end[0]) + marginM,
    Math.max(start[1], end[1]) + marginM,
  ] as const;
}

function sortByDistance(points: Point[], origin: Point): Point[] {
  return points.toSorted(
    (first, second) =>
      getSeparationM(origin, first) - getSeparationM(origin, second)
  );
}

export function createSegmentIndex(
  polylines: { points: Point[] }[]
): SegmentIndex {
  const segments = polylines.flatMap(({ points }) => listSegments(points));
  const tree = new Flatbush(segments.length);
  segments.forEach(segment => tree.add(...getBounds(segment, 0)));
  tree.finish();

  function searchSegments(segment: Segment, marginM: number): Segment[] {
    return tree
      .search(...getBounds(segment, marginM))
      .map(index => segments[index]);
  }

  return {
    findIntersections(segment) {
      const points = searchSegments(segment, 1)
        .map(other => findIntersection(segment, other))
        .filter(point => point !== undefined);
      return sortByDistance(points, segment[0]);
    },
    findNearestPoint(target, radiusM) {
      const points = searchSegments([target, target], radiusM)
        .map(segment => projectOntoSegment(target, segment))
        .filter(point => getSeparationM(target, point) <= radiusM);
      return sortByDistance(points, target)[0];
    },
  };
}
