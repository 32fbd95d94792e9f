import {
  findIntersectionFraction,
  getNearestPoint,
  getPlaneDistanceM,
  type PlanePoint,
} from '@shoreline/shared';
import { getPoint } from './edges';
import type { StreetGraph } from './streetGraph';

export interface SegmentMatch {
  segment: number;
  distanceM: number;
}

/** A point on a segment, `distanceM` from the queried point. */
export interface SegmentPosition extends SegmentMatch {
  point: PlanePoint;
}

/** Returns the segments whose bounding boxes overlap the box with the given opposite corners. */
export function findSegmentsInBox(
  graph: StreetGraph,
  corner: PlanePoint,
  oppositeCorner: PlanePoint
): number[] {
  return graph.spatialIndex
    .search(
      Math.min(corner.eastM, oppositeCorner.eastM),
      Math.min(corner.northM, oppositeCorner.northM),
      Math.max(corner.eastM, oppositeCorner.eastM),
      Math.max(corner.northM, oppositeCorner.northM)
    )
    .map(item => graph.segmentBySpatialItem[item]);
}

/** Returns the nearest position on each segment within `radiusM` of `center`, unsorted. */
export function findNearbyPositions(
  graph: StreetGraph,
  center: PlanePoint,
  radiusM: number
): SegmentPosition[] {
  const segments = findSegmentsInBox(
    graph,
    { eastM: center.eastM - radiusM, northM: center.northM - radiusM },
    { eastM: center.eastM + radiusM, northM: center.northM + radiusM }
  );
  const positions: SegmentPosition[] = [];
  for (const segment of segments) {
    const point = getNearestPoint(
      getPoint(graph, segment),
      getPoint(graph, segment + 1),
      center
    );
    const distanceM = getPlaneDistanceM(center, point);
    if (distanceM <= radiusM) positions.push({ segment, point, distanceM });
  }
  return positions;
}

/** Returns the segments that intersect the line from `start` to `end`, nearest first. */
export function castRay(
  graph: StreetGraph,
  start: PlanePoint,
  end: PlanePoint
): SegmentMatch[] {
  const lengthM = getPlaneDistanceM(start, end);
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
    getPlaneDistanceM(getPoint(graph, segment), point)
  );
}
