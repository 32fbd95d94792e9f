import { getSeparationM, interpolatePoint, type Point } from './points';

export type Segment = readonly [start: Point, end: Point];

const CONTACT_TOLERANCE_M = 0.01;

export function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index], end]);
}

export function projectOntoSegment(point: Point, [start, end]: Segment): Point {
  const dotProduct =
    (point[0] - start[0]) * (end[0] - start[0]) +
    (point[1] - start[1]) * (end[1] - start[1]);
  const fraction = dotProduct / getSeparationM(start, end) ** 2;
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

function isOnSegment(point: Point, segment: Segment): boolean {
  return (
    getSeparationM(point, projectOntoSegment(point, segment)) <
    CONTACT_TOLERANCE_M
  );
}

/** The result is positive when `point` is to the left of the segment. */
function getCrossProduct(point: Point, [start, end]: Segment): number {
  return (
    (end[0] - start[0]) * (point[1] - start[1]) -
    (end[1] - start[1]) * (point[0] - start[0])
  );
}

/** Returns the point where two segments cross, or the endpoint at which one touches the other. */
export function findIntersection(
  first: Segment,
  second: Segment
): Point | undefined {
  const endpoint =
    first.find(point => isOnSegment(point, second)) ??
    second.find(point => isOnSegment(point, first));
  if (endpoint) {
    return endpoint;
  }
  const [firstStart, firstEnd] = first.map(point =>
    getCrossProduct(point, second)
  );
  const [secondStart, secondEnd] = second.map(point =>
    getCrossProduct(point, first)
  );
  return firstStart * firstEnd < 0 && secondStart * secondEnd < 0
    ? interpolatePoint(...first, firstStart / (firstStart - firstEnd))
    : undefined;
}
