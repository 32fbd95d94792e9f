// Converts between coordinates and offsets along a trip's shape.

import {
  clampValue,
  createPlaneProjection,
  decodePolyline,
  findSegmentIndex,
  getDistanceM,
  getNearestPoint,
  getPlaneDistanceM,
  getPointAtOffset,
  projectCoordinates,
  unprojectPoint,
  type Coordinates,
  type TripShape,
} from '@shoreline/shared';
import type { OffsetRange } from './types';

/** A road can be this share of a segment's length from an approximate shape. */
const APPROXIMATE_TOLERANCE_SHARE = 0.5;
/** It selects the likely pass of a line that uses a street twice. */
const COST_PER_METER_FROM_EXPECTED = 0.02;

type ShapeGeometry = ReturnType<typeof createGeometry>;

const geometryByShape = new WeakMap<TripShape, ShapeGeometry>();

/** Offsets are geodesic, like those of the shape's calls. */
function createGeometry({ polyline }: TripShape) {
  const vertices = decodePolyline(polyline);
  const projection = createPlaneProjection(vertices[0]);
  let lengthM = 0;
  const points = vertices.flatMap((vertex, index) => {
    const stepM = getDistanceM(vertices[index - 1] ?? vertex, vertex);
    lengthM += stepM;
    return index === 0 || stepM > 0
      ? [{ ...projectCoordinates(projection, vertex), offsetM: lengthM }]
      : [];
  });
  return { projection, path: { points, lengthM } };
}

function getGeometry(shape: TripShape): ShapeGeometry {
  const geometry = geometryByShape.get(shape) ?? createGeometry(shape);
  geometryByShape.set(shape, geometry);
  return geometry;
}

/**
 * Matches `coordinates` to the part of `shape` within `expected`, or returns null when that part
 * is further than `toleranceM`. The bounds cover every pass of the line that `errorM` allows.
 */
export function matchToShape(
  shape: TripShape,
  coordinates: Coordinates,
  expected: OffsetRange,
  { errorM, toleranceM }: { errorM: number; toleranceM: number }
): OffsetRange | null {
  const { projection, path } = getGeometry(shape);
  const point = projectCoordinates(projection, coordinates);
  const matches = [];
  let best = { costM: Infinity, offsetM: 0, distanceM: 0 };
  const lastIndex = findSegmentIndex(path, expected.maxOffsetM);
  let index = findSegmentIndex(path, expected.minOffsetM);
  for (; index <= lastIndex; index++) {
    const start = path.points[index];
    const end = path.points[index + 1] ?? start;
    const endM = end.offsetM;
    const lengthM = endM - start.offsetM;
    const maxDistanceM =
      toleranceM +
      (shape.isApproximate ? APPROXIMATE_TOLERANCE_SHARE * lengthM : 0);
    if (getPlaneDistanceM(point, start) - lengthM > 2 * maxDistanceM + errorM)
      continue;
    // Far from its origin the plane distorts lengths, so only a fraction converts to an offset.
    const fraction =
      getPlaneDistanceM(start, getNearestPoint(start, end, point)) /
      (getPlaneDistanceM(start, end) || 1);
    const startM = Math.max(start.offsetM, expected.minOffsetM);
    const offsetM = clampValue(
      start.offsetM + fraction * lengthM,
      startM,
      Math.min(endM, expected.maxOffsetM)
    );
    const distanceM = getPlaneDistanceM(point, getPointAtOffset(path, offsetM));
    matches.push({ startM, endM, offsetM, distanceM });
    const costM =
      distanceM +
      COST_PER_METER_FROM_EXPECTED * Math.abs(offsetM - expected.offsetM);
    if (distanceM <= maxDistanceM && costM < best.costM)
      best = { costM, offsetM, distanceM };
  }
  if (best.costM === Infinity) return null;

  // The error along the line is at least the error across it.
  const radiusM = Math.hypot(best.distanceM, Math.max(errorM, best.distanceM));
  const offsetsM = matches.flatMap(({ startM, endM, offsetM, distanceM }) => {
    if (distanceM > radiusM) return [];
    const halfChordM = Math.sqrt(radiusM ** 2 - distanceM ** 2);
    return [
      Math.max(offsetM - halfChordM, startM),
      Math.min(offsetM + halfChordM, endM),
    ];
  });
  return {
    offsetM: best.offsetM,
    minOffsetM: Math.min(...offsetsM),
    maxOffsetM: Math.max(...offsetsM),
  };
}

export function getShapePoint(shape: TripShape, offsetM: number): Coordinates {
  const { projection, path } = getGeometry(shape);
  return unprojectPoint(
    projection,
    getPointAtOffset(path, clampValue(offsetM, 0, path.lengthM))
  );
}

export function listShapePoints(
  shape: TripShape,
  fromOffsetM: number,
  toOffsetM: number
): Coordinates[] {
  const { projection, path } = getGeometry(shape);
  return [
    getShapePoint(shape, fromOffsetM),
    ...path.points
      .filter(({ offsetM }) => offsetM > fromOffsetM && offsetM < toOffsetM)
      .map(point => unprojectPoint(projection, point)),
    getShapePoint(shape, toOffsetM),
  ];
}
