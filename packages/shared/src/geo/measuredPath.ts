// Linear referencing: a position on a polyline is addressed by its offset from the start.

import {
  getPlaneDistanceM,
  interpolatePoint,
  type PlanePoint,
} from './planeGeometry';

export interface MeasuredPoint extends PlanePoint {
  offsetM: number;
}

export interface MeasuredPath {
  /** Their offsets are strictly increasing. */
  points: MeasuredPoint[];
  lengthM: number;
}

/** The point of a path that is nearest to another point. */
export interface PathProjection {
  offsetM: number;
  distanceM: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function createMeasuredPoint(
  { eastM, northM }: PlanePoint,
  offsetM: number
): MeasuredPoint {
  return { eastM, northM, offsetM };
}

/** Omits each vertex that repeats the previous one. */
export function createMeasuredPath([
  start,
  ...vertices
]: PlanePoint[]): MeasuredPath {
  const points = [createMeasuredPoint(start, 0)];
  let lengthM = 0;
  for (const vertex of vertices) {
    const segmentLengthM = getPlaneDistanceM(points[points.length - 1], vertex);
    lengthM += segmentLengthM;
    if (segmentLengthM > 0) points.push(createMeasuredPoint(vertex, lengthM));
  }
  return { points, lengthM };
}

/** Returns the index of the first segment that contains `offsetM`, or of the nearer end segment. */
export function findSegmentIndex(
  { points }: MeasuredPath,
  offsetM: number
): number {
  let lowIndex = 0;
  let highIndex = points.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (points[middleIndex].offsetM < offsetM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** An `offsetM` outside `path` extrapolates the first or last segment. */
export function getPointAtOffset(
  path: MeasuredPath,
  offsetM: number
): PlanePoint {
  const index = findSegmentIndex(path, offsetM);
  const start = path.points[index];
  const end = path.points[index + 1];
  if (!end) return start;
  return interpolatePoint(
    start,
    end,
    (offsetM - start.offsetM) / (end.offsetM - start.offsetM)
  );
}

/** Returns the point of `path` nearest to `point` with an offset from `minOffsetM` to `maxOffsetM`. */
export function projectOntoPath(
  path: MeasuredPath,
  point: PlanePoint,
  minOffsetM = 0,
  maxOffsetM = path.lengthM
): PathProjection {
  const { points, lengthM } = path;
  const fromM = clampValue(minOffsetM, 0, lengthM);
  const toM = clampValue(maxOffsetM, 0, lengthM);
  const measureDistance = (offsetM: number): PathProjection => ({
    offsetM,
    distanceM: getPlaneDistanceM(point, getPointAtOffset(path, offsetM)),
  });

  let nearest = measureDistance(fromM);
  for (
    let index = findSegmentIndex(path, fromM);
    points[index].offsetM < toM;
    index++
  ) {
    const start = points[index];
    const end = points[index + 1];
    const dotProductM2 =
      (point.eastM - start.eastM) * (end.eastM - start.eastM) +
      (point.northM - start.northM) * (end.northM - start.northM);
    const candidate = measureDistance(
      clampValue(
        start.offsetM + dotProductM2 / (end.offsetM - start.offsetM),
        Math.max(fromM, start.offsetM),
        Math.min(toM, end.offsetM)
      )
    );
    if (candidate.distanceM < nearest.distanceM) nearest = candidate;
  }
  return nearest;
}
