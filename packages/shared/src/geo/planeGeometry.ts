// Geometry on a local plane, in meters east and north of its center.

import type { Coordinates, Side } from '../schemas/primitives';
import { getDistanceM, getTurnAngleDeg } from './geodesy';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Coordinates are rounded to the precision of a route polyline. */
const COORDINATE_SCALE = 1e6;

export interface PlanePoint {
  eastM: number;
  northM: number;
}

type Line = [start: PlanePoint, end: PlanePoint];

export interface PlaneProjection {
  center: Coordinates;
  metersPerLonDeg: number;
  metersPerLatDeg: number;
}

export function createPlaneProjection(center: Coordinates): PlaneProjection {
  const { lat, lon } = center;
  return {
    center,
    metersPerLonDeg: getDistanceM(center, { lat, lon: lon + 1 }),
    metersPerLatDeg: getDistanceM(
      { lat: lat - 0.5, lon },
      { lat: lat + 0.5, lon }
    ),
  };
}

export function projectCoordinates(
  { center, metersPerLonDeg, metersPerLatDeg }: PlaneProjection,
  { lat, lon }: Coordinates
): PlanePoint {
  return {
    eastM: (lon - center.lon) * metersPerLonDeg,
    northM: (lat - center.lat) * metersPerLatDeg,
  };
}

function roundDegrees(valueDeg: number): number {
  return Math.round(valueDeg * COORDINATE_SCALE) / COORDINATE_SCALE;
}

export function unprojectPoint(
  { center, metersPerLonDeg, metersPerLatDeg }: PlaneProjection,
  { eastM, northM }: PlanePoint
): Coordinates {
  return {
    lat: roundDegrees(center.lat + northM / metersPerLatDeg),
    lon: roundDegrees(center.lon + eastM / metersPerLonDeg),
  };
}

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  const deltaEastM = to.eastM - from.eastM;
  const deltaNorthM = to.northM - from.northM;
  return Math.sqrt(deltaEastM * deltaEastM + deltaNorthM * deltaNorthM);
}

export function getPlaneBearingDeg(from: PlanePoint, to: PlanePoint): number {
  const angleDeg =
    Math.atan2(to.eastM - from.eastM, to.northM - from.northM) /
    RADIANS_PER_DEGREE;
  return angleDeg < 0 ? angleDeg + 360 : angleDeg;
}

/** Returns the angle between two undirected lines, from 0 (parallel) to 90. */
export function getAxisAngleDeg(
  firstBearingDeg: number,
  secondBearingDeg: number
): number {
  const angleDeg = Math.abs(getTurnAngleDeg(firstBearingDeg, secondBearingDeg));
  return Math.min(angleDeg, 180 - angleDeg);
}

export function offsetPoint(
  { eastM, northM }: PlanePoint,
  distanceM: number,
  bearingDeg: number
): PlanePoint {
  return {
    eastM: eastM + distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE),
    northM: northM + distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE),
  };
}

export function interpolatePoint(
  start: PlanePoint,
  end: PlanePoint,
  fraction: number
): PlanePoint {
  return {
    eastM: start.eastM + (end.eastM - start.eastM) * fraction,
    northM: start.northM + (end.northM - start.northM) * fraction,
  };
}

/** Returns the point between `start` and `end` that is nearest to `point`. */
export function getNearestPoint(
  start: PlanePoint,
  end: PlanePoint,
  point: PlanePoint
): PlanePoint {
  const deltaEastM = end.eastM - start.eastM;
  const deltaNorthM = end.northM - start.northM;
  const dotProduct =
    (point.eastM - start.eastM) * deltaEastM +
    (point.northM - start.northM) * deltaNorthM;
  const fraction =
    dotProduct / (deltaEastM * deltaEastM + deltaNorthM * deltaNorthM || 1);
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

/** Positive when `point` is to the left of the line from `start` to `end`. */
function getCrossProduct(
  start: PlanePoint,
  end: PlanePoint,
  point: PlanePoint
): number {
  return (
    (end.eastM - start.eastM) * (point.northM - start.northM) -
    (end.northM - start.northM) * (point.eastM - start.eastM)
  );
}

export function getSideOfLine(
  start: PlanePoint,
  end: PlanePoint,
  point: PlanePoint
): Side {
  return getCrossProduct(start, end, point) > 0 ? 'left' : 'right';
}

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

export function getTurnSide(turnAngleDeg: number): Side {
  return turnAngleDeg < 0 ? 'left' : 'right';
}

/** Returns the fraction of `line` at which `otherLine` intersects it, or null. */
export function findIntersectionFraction(
  line: Line,
  otherLine: Line
): number | null {
  const startOffset = getCrossProduct(otherLine[0], otherLine[1], line[0]);
  const endOffset = getCrossProduct(otherLine[0], otherLine[1], line[1]);
  const isIntersecting =
    startOffset !== endOffset &&
    startOffset * endOffset <= 0 &&
    getCrossProduct(line[0], line[1], otherLine[0]) *
      getCrossProduct(line[0], line[1], otherLine[1]) <=
      0;
  return isIntersecting ? startOffset / (startOffset - endOffset) : null;
}
