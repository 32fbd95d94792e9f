// Linear referencing on a route's polyline, in a local plane measured in meters.

import {
  decodePolyline,
  getDistanceM,
  normalizeBearingDeg,
  type Coordinates,
  type WalkingRoute,
} from '@shoreline/shared';
import { memoizeByRoute } from './memoizeByRoute';

/** A bearing is measured over this length, which smooths short polyline segments. */
export const BEARING_SPAN_M = 5;
const SCALE_SAMPLE_DEG = 0.001;

export interface PlanePoint {
  eastM: number;
  northM: number;
}

export interface RouteGeometry {
  points: PlanePoint[];
  /** The distance along the route to each of `points`. */
  offsetsM: number[];
  lengthM: number;
  toPlanePoint(coordinates: Coordinates): PlanePoint;
}

export interface Projection {
  offsetM: number;
  distanceM: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

export function getPlaneBearingDeg(from: PlanePoint, to: PlanePoint): number {
  const angleRad = Math.atan2(to.eastM - from.eastM, to.northM - from.northM);
  return normalizeBearingDeg((angleRad * 180) / Math.PI);
}

function createPlaneProjection(
  origin: Coordinates
): RouteGeometry['toPlanePoint'] {
  const metersPerLonDeg =
    getDistanceM(origin, { ...origin, lon: origin.lon + SCALE_SAMPLE_DEG }) /
    SCALE_SAMPLE_DEG;
  const metersPerLatDeg =
    getDistanceM(origin, { ...origin, lat: origin.lat + SCALE_SAMPLE_DEG }) /
    SCALE_SAMPLE_DEG;
  return ({ lat, lon }) => ({
    eastM: (lon - origin.lon) * metersPerLonDeg,
    northM: (lat - origin.lat) * metersPerLatDeg,
  });
}

function createRouteGeometry({ polyline }: WalkingRoute): RouteGeometry {
  const [origin, ...vertices] = decodePolyline(polyline);
  const toPlanePoint = createPlaneProjection(origin);
  const points = [toPlanePoint(origin)];
  const offsetsM = [0];
  let lengthM = 0;
  for (const point of vertices.map(toPlanePoint)) {
    const segmentLengthM = getPlaneDistanceM(points[points.length - 1], point);
    if (segmentLengthM === 0) continue;
    lengthM += segmentLengthM;
    points.push(point);
    offsetsM.push(lengthM);
  }
  return { points, offsetsM, lengthM, toPlanePoint };
}

export const getRouteGeometry = memoizeByRoute(createRouteGeometry);

/** Returns the index of the segment that contains `offsetM`, or of the nearer end segment. */
function findSegmentIndex(
  { offsetsM }: RouteGeometry,
  offsetM: number
): number {
  let lowIndex = 0;
  let highIndex = offsetsM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (offsetsM[middleIndex] <= offsetM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** An `offsetM` outside the route extrapolates the first or last segment. */
export function getPointAtOffset(
  geometry: RouteGeometry,
  offsetM: number
): PlanePoint {
  const { points, offsetsM } = geometry;
  if (points.length === 1) return points[0];
  const index = findSegmentIndex(geometry, offsetM);
  const start = points[index];
  const end = points[index + 1];
  const fraction =
    (offsetM - offsetsM[index]) / (offsetsM[index + 1] - offsetsM[index]);
  return {
    eastM: start.eastM + fraction * (end.eastM - start.eastM),
    northM: start.northM + fraction * (end.northM - start.northM),
  };
}

export function getBearingAtOffsetDeg(
  geometry: RouteGeometry,
  offsetM: number
): number {
  return getPlaneBearingDeg(
    getPointAtOffset(geometry, offsetM),
    getPointAtOffset(geometry, offsetM + BEARING_SPAN_M)
  );
}

/** Returns the route point nearest to `point` with an offset from `minOffsetM` to `maxOffsetM`. */
export function projectOntoRoute(
  geometry: RouteGeometry,
  point: PlanePoint,
  minOffsetM = 0,
  maxOffsetM = geometry.lengthM
): Projection {
  const { points, offsetsM, lengthM } = geometry;
  const fromM = clampValue(minOffsetM, 0, lengthM);
  const toM = clampValue(maxOffsetM, 0, lengthM);
  const measureAt = (offsetM: number): Projection => ({
    offsetM,
    distanceM: getPlaneDistanceM(point, getPointAtOffset(geometry, offsetM)),
  });

  let nearest = measureAt(fromM);
  for (
    let index = findSegmentIndex(geometry, fromM);
    offsetsM[index] < toM;
    index++
  ) {
    const start = points[index];
    const end = points[index + 1];
    const dotProductM2 =
      (point.eastM - start.eastM) * (end.eastM - start.eastM) +
      (point.northM - start.northM) * (end.northM - start.northM);
    const offsetM =
      offsetsM[index] + dotProductM2 / (offsetsM[index + 1] - offsetsM[index]);
    const candidate = measureAt(
      clampValue(
        offsetM,
        Math.max(fromM, offsetsM[index]),
        Math.min(toM, offsetsM[index + 1])
      )
    );
    if (candidate.distanceM < nearest.distanceM) nearest = candidate;
  }
  return nearest;
}
