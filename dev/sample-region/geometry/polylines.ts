import { getAngleRad, getSeparationM, movePoint, type Point } from './points';
import { listSegments, projectOntoSegment } from './segments';

const RIGHT_ANGLE_RAD = Math.PI / 2;

interface PolylinePosition {
  point: Point;
  alongM: number;
  distanceM: number;
}

function getVertexDistancesM(points: Point[]): number[] {
  const distancesM = [0];
  listSegments(points).forEach((segment, index) => {
    distancesM.push(distancesM[index] + getSeparationM(...segment));
  });
  return distancesM;
}

export function getLengthM(points: Point[]): number {
  return getVertexDistancesM(points)[points.length - 1];
}

/** Returns the point `alongM` from the start and `rightM` to the right. It extrapolates past either end. */
export function getPointAlong(
  points: Point[],
  alongM: number,
  rightM = 0
): Point {
  const startDistancesM = getVertexDistancesM(points).slice(0, -1);
  const index = Math.max(
    0,
    startDistancesM.findLastIndex(distanceM => distanceM <= alongM)
  );
  const angleRad = getAngleRad(points[index], points[index + 1]);
  const center = movePoint(
    points[index],
    alongM - startDistancesM[index],
    angleRad
  );
  return movePoint(center, rightM, angleRad - RIGHT_ANGLE_RAD);
}

export function projectOntoPolyline(
  target: Point,
  points: Point[]
): PolylinePosition {
  const vertexDistancesM = getVertexDistancesM(points);
  return listSegments(points)
    .map((segment, index) => {
      const point = projectOntoSegment(target, segment);
      return {
        point,
        alongM: vertexDistancesM[index] + getSeparationM(segment[0], point),
        distanceM: getSeparationM(target, point),
      };
    })
    .reduce((nearest, candidate) =>
      candidate.distanceM < nearest.distanceM ? candidate : nearest
    );
}

/** The result runs backward when `fromM` is greater than `toM`. */
export function slicePolyline(
  points: Point[],
  fromM: number,
  toM: number
): Point[] {
  if (fromM > toM) {
    return slicePolyline(points, toM, fromM).reverse();
  }
  const distancesM = getVertexDistancesM(points);
  // The 1 m margin prevents a degenerate segment at either end.
  const interiorPoints = points.filter(
    (_point, index) =>
      distancesM[index] > fromM + 1 && distancesM[index] < toM - 1
  );
  return [
    getPointAlong(points, fromM),
    ...interiorPoints,
    getPointAlong(points, toM),
  ];
}

export function offsetPolyline(points: Point[], rightM: number): Point[] {
  return points.map((point, index) => {
    const angleRad = getAngleRad(
      points[index - 1] ?? point,
      points[index + 1] ?? point
    );
    return movePoint(point, rightM, angleRad - RIGHT_ANGLE_RAD);
  });
}
