// Lines on the ground that are not ways: walls of buildings, fences, shores and curbs.

import type { GuideEdge, Obstacle, PlanePoint } from '@shoreline/shared';
import Flatbush from 'flatbush';

export const DECIMETERS_PER_METER = 10;

export type BoundaryType = Obstacle | GuideEdge['type'];

/** A city has millions of points, so each is stored as its difference from the one before it. */
export interface Boundaries<Type extends BoundaryType> {
  types: Type[];
  /** Indexes into `types`. */
  typeByLine: Uint8Array;
  /** The east and north coordinates of each line's first point. */
  startsDm: Int32Array;
  /** Indexes into `deltasDm`. Has one more element than there are lines. */
  firstDeltaByLine: Int32Array;
  /** The east and north differences of each later point. */
  deltasDm: Int16Array;
}

export interface IndexedBoundaries<
  Type extends BoundaryType,
> extends Boundaries<Type> {
  /** The data of a Flatbush, which cannot be empty and cannot pass between threads. */
  indexData: ArrayBufferLike | null;
}

export interface Boundary<Type extends BoundaryType> {
  type: Type;
  /** A building's first and last points are equal. */
  points: PlanePoint[];
}

const indexByData = new WeakMap<ArrayBufferLike, Flatbush>();

function listLinePoints(
  { startsDm, firstDeltaByLine, deltasDm }: Boundaries<BoundaryType>,
  line: number
): PlanePoint[] {
  let eastDm = startsDm[2 * line];
  let northDm = startsDm[2 * line + 1];
  const points: PlanePoint[] = [];
  for (let index = firstDeltaByLine[line]; ; index += 2) {
    points.push({
      eastM: eastDm / DECIMETERS_PER_METER,
      northM: northDm / DECIMETERS_PER_METER,
    });
    if (index === firstDeltaByLine[line + 1]) return points;
    eastDm += deltasDm[index];
    northDm += deltasDm[index + 1];
  }
}

function getBoundingBox(points: PlanePoint[]) {
  let [minEastM, minNorthM] = [Infinity, Infinity];
  let [maxEastM, maxNorthM] = [-Infinity, -Infinity];
  for (const { eastM, northM } of points) {
    minEastM = Math.min(minEastM, eastM);
    minNorthM = Math.min(minNorthM, northM);
    maxEastM = Math.max(maxEastM, eastM);
    maxNorthM = Math.max(maxNorthM, northM);
  }
  return [minEastM, minNorthM, maxEastM, maxNorthM] as const;
}

export function indexBoundaries<Type extends BoundaryType>(
  boundaries: Boundaries<Type>
): IndexedBoundaries<Type> {
  const lineCount = boundaries.typeByLine.length;
  if (lineCount === 0) return { ...boundaries, indexData: null };
  const index = new Flatbush(lineCount, undefined, Float32Array);
  for (let line = 0; line < lineCount; line += 1) {
    index.add(...getBoundingBox(listLinePoints(boundaries, line)));
  }
  index.finish();
  return { ...boundaries, indexData: index.data };
}

/** Returns the lines whose bounding boxes overlap that of `points`. */
export function findBoundaryLines(
  { indexData }: IndexedBoundaries<BoundaryType>,
  points: PlanePoint[]
): number[] {
  if (!indexData) return [];
  const index = indexByData.get(indexData) ?? Flatbush.from(indexData);
  indexByData.set(indexData, index);
  return index.search(...getBoundingBox(points));
}

export function getBoundary<Type extends BoundaryType>(
  boundaries: Boundaries<Type>,
  line: number
): Boundary<Type> {
  return {
    type: boundaries.types[boundaries.typeByLine[line]],
    points: listLinePoints(boundaries, line),
  };
}
