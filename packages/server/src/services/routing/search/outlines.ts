// Geometry of a destination's outline, on the plane of the street graph.

import {
  decodePolyline,
  findIntersectionFraction,
  getPlaneDistanceM,
  interpolatePoint,
  projectCoordinates,
  type PlanePoint,
  type PlaneProjection,
} from '@shoreline/shared';
import { min, pairs, range } from 'd3-array';
import isPointInPolygon from 'point-in-polygon-hao';

export interface Outline {
  edges: [PlanePoint, PlanePoint][];
  /** Closed rings of `[eastM, northM]`. */
  rings: number[][][];
}

export function decodeOutline(
  projection: PlaneProjection,
  polylines: string[]
): Outline {
  const rings = polylines.map(polyline =>
    decodePolyline(polyline).map(point => projectCoordinates(projection, point))
  );
  return {
    edges: rings.flatMap(ring => pairs(ring)),
    rings: rings.map(ring => ring.map(({ eastM, northM }) => [eastM, northM])),
  };
}

/** A point on the boundary is inside. */
export function isInsideOutline(
  { rings }: Outline,
  { eastM, northM }: PlanePoint
): boolean {
  return rings.some(
    ring => isPointInPolygon([eastM, northM], [ring]) !== false
  );
}

/** Returns the first point at which the line from `start` to `end` meets the boundary. */
export function findBoundaryPoint(
  { edges }: Outline,
  start: PlanePoint,
  end: PlanePoint
): PlanePoint | null {
  const fraction = min(edges, edge =>
    findIntersectionFraction([start, end], edge)
  );
  return fraction === undefined ? null : interpolatePoint(start, end, fraction);
}

/** Returns the point at which a walk from `start` toward `center` reaches the place. */
export function findFacadePoint(
  outline: Outline,
  start: PlanePoint,
  center: PlanePoint
): PlanePoint {
  if (isInsideOutline(outline, start)) return center;
  return findBoundaryPoint(outline, start, center) ?? center;
}

/** Returns the points of the boundary at intervals of `spacingM`. */
export function sampleBoundary(
  { edges }: Outline,
  spacingM: number
): PlanePoint[] {
  let nextOffsetM = 0;
  return edges.flatMap(([start, end]) => {
    const lengthM = getPlaneDistanceM(start, end);
    const offsetsM = range(nextOffsetM, lengthM, spacingM);
    nextOffsetM += offsetsM.length * spacingM - lengthM;
    return offsetsM.map(offsetM =>
      interpolatePoint(start, end, offsetM / lengthM)
    );
  });
}
