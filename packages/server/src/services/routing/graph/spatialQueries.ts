import { getPoint } from './edges';
import {
  findIntersectionFraction,
  getNearestPoint,
  getPlanarDistanceM,
  type Point,
} from './planarGeometry';
import type { StreetGraph } from './streetGraph';

export interface SegmentMatch {
  segment: number;
  distanceM: number;
}

/** A point on a segment, `distanceM` from the queried point. */
export interface SegmentPosition extends SegmentMatch {
  point: Point;
}

/** Returns the segments whose bounding boxes overlap the box with the given opposite corners. */
export function findSegmentsInBox(
  graph: StreetGraph,
  corner: Point,
  oppositeCorner: Point
): number[] {
  return graph.spatialIndex
    .search(
      Math.min(corner.x, oppositeCorner.x),
      Math.min(corner.y, oppositeCorner.y),
      Math.max(corner.x, oppositeCorner.x),
      Math.max(corner.y, oppositeCorner.y)
    )
    .map(item => graph.segmentBySpatialItem[item]);
}

/** Returns the nearest position on each segment within `radiusM` of `center`, unsorted. */
export function findNearbyPositions(
  graph: StreetGraph,
  center: Point,
  radiusM: number
): SegmentPosition[] {
  return findSegmentsInBox(
    graph,
    { x: center.x - radiusM, y: center.y - radiusM },
    { x: center.x + radiusM, y: center.y + radiusM }
  )
    .map(segment => {
      const point = getNearestPoint(
        getPoint(graph, segment),
        getPoint(graph, segment + 1),
        center
      );
      return { segment, point, distanceM: getPlanarDistanceM(center, point) };
    })
    .filter(({ distanceM }) => distanceM <= radiusM);
}

/** Returns the segments that intersect the line from `start` to `end`, nearest first. */
export function castRay(
  graph: StreetGraph,
  start: Point,
  end: Point
): SegmentMatch[] {
  const lengthM = getPlanarDistanceM(start, end);
  const hits: SegmentMatch[] = [];
  for (const segment of findSegmentsInBox(graph, start, end)) {
    const fraction = findIntersectionFraction(
      [start, end],
      [getPoint(graph, segment), getPoint(graph, segment + 1)]
    );
    if (fraction !== null) {
      hits.push({ segment, distanceM: fraction * lengthM });
    }
  }
  return hits.sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the distance from the start of the position's edge. */
export function getEdgeOffsetM(
  graph: StreetGraph,
  { segment, point }: SegmentPosition
): number {
  return (
    graph.edgeOffsetMByPoint[segment] +
    getPlanarDistanceM(getPoint(graph, segment), point)
  );
}
