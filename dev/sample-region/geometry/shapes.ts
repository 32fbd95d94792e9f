import { getSeparationM, type Point } from './points';
import { listSegments } from './segments';

const VERTEX_SPACING_M = 30;

function evaluateCatmullRom(
  [previous, start, end, next]: number[],
  fraction: number
): number {
  const linear = end - previous;
  const quadratic = 2 * previous - 5 * start + 4 * end - next;
  const cubic = 3 * (start - end) + next - previous;
  return (
    start +
    (linear * fraction + quadratic * fraction ** 2 + cubic * fraction ** 3) / 2
  );
}

/** Returns a smooth polyline that has each of `controlPoints` as a vertex. */
export function createCurve(...controlPoints: Point[]): Point[] {
  const points = listSegments(controlPoints).flatMap(([start, end], index) => {
    const span = [
      controlPoints[index - 1] ?? start,
      start,
      end,
      controlPoints[index + 2] ?? end,
    ];
    const vertexCount = Math.ceil(
      getSeparationM(start, end) / VERTEX_SPACING_M
    );
    return Array.from({ length: vertexCount }, (_value, vertexIndex): Point => [
      evaluateCatmullRom(
        span.map(([xM]) => xM),
        vertexIndex / vertexCount
      ),
      evaluateCatmullRom(
        span.map(([, yM]) => yM),
        vertexIndex / vertexCount
      ),
    ]);
  });
  return [...points, ...controlPoints.slice(-1)];
}

/** Returns a polyline of straight segments. */
export function createLine(...vertices: Point[]): Point[] {
  return vertices;
}

export function createRing(...vertices: Point[]): Point[] {
  return [...vertices, vertices[0]];
}
