// Converts between coordinates and offsets along a trip's shape.

import {
  clampValue,
  createPlaneProjection,
  decodePolyline,
  findSegmentIndex,
  getDistanceM,
  getNearestPoint,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getPointAtOffset,
  getTurnAngleDeg,
  projectCoordinates,
  unprojectPoint,
  type Coordinates,
  type MeasuredPath,
  type PlaneProjection,
  type TripShape,
} from '@shoreline/shared';

/** A road can be this share of a segment's length from an approximate shape. */
const APPROXIMATE_TOLERANCE_SHARE = 0.5;
/** The two costs select between the passes of a line that uses a street twice. */
const OPPOSITE_DIRECTION_COST_M = 50;
const COST_PER_METER_FROM_EXPECTED = 0.02;
/** GPS error can reverse the order of two matches whose costs are this close. */
const AMBIGUOUS_COST_M = 15;

interface ShapeGeometry {
  projection: PlaneProjection;
  path: MeasuredPath;
}

interface MatchOptions {
  toleranceM: number;
  expectedOffsetM: number;
  minOffsetM?: number;
  maxOffsetM?: number;
  /** The direction of travel, when known. */
  bearingDeg?: number;
}

const geometryByShape = new WeakMap<TripShape, ShapeGeometry>();

/** Offsets are geodesic, like those of the shape's calls. */
function createGeometry({ polyline }: TripShape): ShapeGeometry {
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
 * Returns null when no part of `shape` within the offset limits is within `toleranceM` of
 * `coordinates`. `errorM` covers the distance from the line and every ambiguous match.
 */
export function matchToShape(
  shape: TripShape,
  coordinates: Coordinates,
  options: MatchOptions
): { offsetM: number; errorM: number } | null {
  const { minOffsetM = 0, maxOffsetM = Infinity, bearingDeg } = options;
  const { projection, path } = getGeometry(shape);
  const point = projectCoordinates(projection, coordinates);
  const matches = [];
  for (
    let index = findSegmentIndex(path, minOffsetM);
    index < path.points.length - 1 && path.points[index].offsetM <= maxOffsetM;
    index++
  ) {
    const start = path.points[index];
    const end = path.points[index + 1];
    const nearestPoint = getNearestPoint(start, end, point);
    const distanceM = getPlaneDistanceM(point, nearestPoint);
    const shapeErrorM = shape.isApproximate
      ? APPROXIMATE_TOLERANCE_SHARE * (end.offsetM - start.offsetM)
      : 0;
    if (distanceM > options.toleranceM + shapeErrorM) continue;

    const offsetM = start.offsetM + getPlaneDistanceM(start, nearestPoint);
    const isOpposite =
      bearingDeg !== undefined &&
      Math.abs(getTurnAngleDeg(bearingDeg, getPlaneBearingDeg(start, end))) >
        90;
    const costM =
      distanceM +
      (isOpposite ? OPPOSITE_DIRECTION_COST_M : 0) +
      COST_PER_METER_FROM_EXPECTED *
        Math.abs(offsetM - options.expectedOffsetM);
    matches.push({ offsetM, distanceM, costM, isOpposite });
  }
  if (matches.length === 0) return null;
  const best = matches.reduce((first, second) =>
    second.costM < first.costM ? second : first
  );
  // Travel against the line means that another pass of it can be the true one.
  if (best.isOpposite) return { offsetM: best.offsetM, errorM: path.lengthM };
  const differencesM = matches
    .filter(({ costM }) => costM <= best.costM + AMBIGUOUS_COST_M)
    .map(({ offsetM }) => Math.abs(offsetM - best.offsetM));
  return {
    offsetM: best.offsetM,
    errorM: Math.max(best.distanceM, ...differencesM),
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
