// What lies on a connector apart from traffic. A gate or a passage may be unmapped, and a location
// fix may be on the wrong side of a fence, so an obstacle is avoided or reported and excludes no way.

import {
  findIntersectionFraction,
  getNearestPoint,
  getPlaneDistanceM,
  obstacleSchema,
  type Obstacle,
  type PlanePoint,
} from '@shoreline/shared';
import isPointInPolygon from 'point-in-polygon-hao';
import {
  findBoundaryLines,
  getBoundary,
  type Boundary,
} from '../graph/boundaries';
import type { SegmentPosition } from '../graph/spatialQueries';
import { getSegmentWay, type StreetGraph } from '../graph/streetGraph';
import { estimateDeckWidthM } from '../graph/wayKinds';

/** A door is on its wall, and a path can be drawn on a wall or a fence. */
const CONTACT_DISTANCE_M = 0.5;

function toPosition({ eastM, northM }: PlanePoint): number[] {
  return [eastM, northM];
}

/** Returns false for a door, from which a line can lead through the building. */
function isInterior({ type, points }: Boundary<Obstacle>, point: PlanePoint) {
  return (
    type === 'building' &&
    getPlaneDistanceM(points[0], points[points.length - 1]) === 0 &&
    isPointInPolygon(toPosition(point), [points.map(toPosition)]) &&
    points.every(
      (end, index) =>
        index === 0 ||
        getPlaneDistanceM(
          point,
          getNearestPoint(points[index - 1], end, point)
        ) > CONTACT_DISTANCE_M
    )
  );
}

/** Returns true for every point of a region that was stored without buildings. */
export function mayBeIndoors(
  { obstacles }: StreetGraph,
  point: PlanePoint
): boolean {
  return (
    !obstacles ||
    findBoundaryLines(obstacles, [point]).some(line =>
      isInterior(getBoundary(obstacles, line), point)
    )
  );
}

function crossesBoundary(
  { points }: Boundary<Obstacle>,
  line: [PlanePoint, PlanePoint],
  maxDistanceM: number
): boolean {
  const lengthM = getPlaneDistanceM(...line);
  for (let index = 1; index < points.length; index += 1) {
    const fraction =
      findIntersectionFraction(line, [points[index - 1], points[index]]) ?? 0;
    const distanceM = fraction * lengthM;
    if (distanceM > CONTACT_DISTANCE_M && distanceM < maxDistanceM) return true;
  }
  return false;
}

/**
 * Returns the most dangerous obstacle between `point` and `position`. A building that `point` is in is
 * not one. Calls with the same `point` can share `ownLines`, to which such buildings are appended.
 */
export function findObstacle(
  graph: StreetGraph,
  point: PlanePoint,
  position: Pick<SegmentPosition, 'segment' | 'point'>,
  ownLines: number[] = []
): Obstacle | undefined {
  const { obstacles } = graph;
  const lengthM = getPlaneDistanceM(point, position.point);
  const way = getSegmentWay(graph, position.segment);
  if (way.level === 'bridge') {
    if (lengthM <= estimateDeckWidthM(way) / 2) return undefined;
    if (!mayBeIndoors(graph, point)) return 'bridge_edge';
  }
  if (!obstacles) return undefined;
  // A position on a centerline stands for the sidewalk, which is outside any railing at the curb.
  const maxDistanceM =
    lengthM - CONTACT_DISTANCE_M - (way.road?.widthM ?? 0) / 2;
  const connector: [PlanePoint, PlanePoint] = [point, position.point];
  const types: Obstacle[] = [];
  for (const line of findBoundaryLines(obstacles, connector)) {
    if (ownLines.includes(line)) continue;
    const boundary = getBoundary(obstacles, line);
    if (!crossesBoundary(boundary, connector, maxDistanceM)) continue;
    if (isInterior(boundary, point)) ownLines.push(line);
    else types.push(boundary.type);
  }
  return obstacleSchema.options.find(type => types.includes(type));
}
