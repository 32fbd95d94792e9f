// Finds the intersection ahead of a walker who has no route.

import {
  findIntersectionFraction,
  getAxisAngleDeg,
  getBearingDeg,
  getDistanceM,
  getPlaneBearingDeg,
  getTurnAngleDeg,
  offsetCoordinates,
  offsetPoint,
  projectOntoPath,
  type Coordinates,
  type Intersection,
  type IntersectionArm,
  type StreetMap,
} from '@shoreline/shared';
import { getBearingAtOffsetDeg } from '../guidance/routeGeometry';
import { listWithinRadius } from './nearbyPlaces';
import { findNearbyBlocks } from './streetGeometry';

/** The width of a sidewalk plus the GPS error in a city. */
const MAX_CURB_DISTANCE_M = 22;
const MAX_STREET_ANGLE_DEG = 50;
/** Converts the angle between the course and a street to a distance from it. */
const ANGLE_COST_M_PER_DEG = 0.4;
/** A path can bend, so a street across the course counts only within this distance. */
const MAX_STREET_AHEAD_M = 18;
/** The crosswalks and corners of an intersection lie within this distance of its curbs. */
const CORNER_MARGIN_M = 8;
/** The `radiusM` of a large roundabout. */
const MAX_RADIUS_M = 60;

export interface Approach {
  intersection: Intersection;
  /** The arm that the walker is on. Null on a path. */
  entryArm: IntersectionArm | null;
  /** To the near curb. */
  distanceM: number;
  /** The error of `distanceM`, where it is known. */
  accuracyM?: number;
  /** True when a turn at the previous street would not show in the fixes yet. */
  mayHaveTurned?: boolean;
}

/** Returns true for a point on one street: a mapped crossing, or where a path meets it. */
export function isMidBlock({ arms }: Intersection): boolean {
  return arms.length === 1;
}

export function getCurbDistanceM(
  intersection: Intersection,
  position: Coordinates
): number {
  return Math.max(
    0,
    getDistanceM(position, intersection) - intersection.radiusM
  );
}

export function isAtIntersection(
  intersection: Intersection,
  position: Coordinates,
  errorM = 0
): boolean {
  return getCurbDistanceM(intersection, position) <= CORNER_MARGIN_M + errorM;
}

export function isAhead(
  point: Coordinates,
  position: Coordinates,
  courseDeg: number
): boolean {
  const angleDeg = getTurnAngleDeg(courseDeg, getBearingDeg(position, point));
  return Math.abs(angleDeg) <= MAX_STREET_ANGLE_DEG;
}

function listByCurbDistance(
  points: Intersection[],
  position: Coordinates,
  maxDistanceM: number
): Intersection[] {
  const getKeyM = (point: Intersection) => getCurbDistanceM(point, position);
  return listWithinRadius(points, position, maxDistanceM + MAX_RADIUS_M)
    .filter(point => getKeyM(point) <= maxDistanceM)
    .sort((first, second) => getKeyM(first) - getKeyM(second));
}

/** Returns the intersections, mapped crossings and `otherPoints` with a curb within `maxDistanceM`, nearest first. */
export function listCrossingPoints(
  { intersections, crossings = [] }: StreetMap,
  position: Coordinates,
  maxDistanceM: number,
  otherPoints: Intersection[] = []
): Intersection[] {
  const points = intersections.concat(crossings, otherPoints);
  return listByCurbDistance(points, position, maxDistanceM);
}

export function findNearestIntersection(
  { intersections }: StreetMap,
  position: Coordinates,
  maxDistanceM: number
): Intersection | null {
  return listByCurbDistance(intersections, position, maxDistanceM)[0] ?? null;
}

export function findCurrentIntersection(
  map: StreetMap,
  position: Coordinates,
  errorM = 0
): Intersection | null {
  return findNearestIntersection(map, position, CORNER_MARGIN_M + errorM);
}

/** Returns the end of the block that the walker follows, or null when no block is near and parallel to `courseDeg`. */
function matchBlock(map: StreetMap, position: Coordinates, courseDeg: number) {
  const { point, blocks } = findNearbyBlocks(
    map,
    position,
    MAX_CURB_DISTANCE_M
  );
  const matches = blocks.flatMap(({ path, widthM, start, end }) => {
    const { offsetM, distanceM } = projectOntoPath(path, point);
    const bearingDeg = getBearingAtOffsetDeg(path, offsetM);
    const angleDeg = getAxisAngleDeg(bearingDeg, courseDeg);
    const isForward = Math.abs(getTurnAngleDeg(bearingDeg, courseDeg)) < 90;
    const remainingM = isForward ? path.lengthM - offsetM : offsetM;
    const curbDistanceM = distanceM - widthM / 2;
    if (
      curbDistanceM > MAX_CURB_DISTANCE_M ||
      angleDeg > MAX_STREET_ANGLE_DEG ||
      remainingM === 0
    )
      return [];
    const costM = curbDistanceM + ANGLE_COST_M_PER_DEG * angleDeg;
    return { end: isForward ? end : start, remainingM, costM };
  });
  const [best = null] = matches.sort(
    (first, second) => first.costM - second.costM
  );
  return best;
}

/** Returns the first street across the course of a walker who follows none, as in a park or a square. */
function findStreetAhead(
  map: StreetMap,
  position: Coordinates,
  courseDeg: number
): Intersection | null {
  const { point, blocks } = findNearbyBlocks(map, position, MAX_STREET_AHEAD_M);
  const rayEnd = offsetPoint(point, MAX_STREET_AHEAD_M, courseDeg);
  const [hit] = blocks
    .flatMap(({ name, widthM, path: { points } }) =>
      points.slice(1).flatMap((end, index) => {
        const start = points[index];
        const fraction = findIntersectionFraction(
          [point, rayEnd],
          [start, end]
        );
        if (fraction === null) return [];
        const bearingDeg = getPlaneBearingDeg(start, end);
        if (getAxisAngleDeg(bearingDeg, courseDeg) <= MAX_STREET_ANGLE_DEG)
          return [];
        return { fraction, widthM, arm: { name, bearingDeg } };
      })
    )
    .sort((first, second) => first.fraction - second.fraction);
  if (!hit) return null;
  const center = offsetCoordinates(
    position,
    hit.fraction * MAX_STREET_AHEAD_M,
    courseDeg
  );
  return (
    findCurrentIntersection(map, center) ?? {
      ...center,
      radiusM: hit.widthM / 2,
      arms: [hit.arm],
      isRoundabout: false,
      hasTrafficLights: false,
    }
  );
}

export function findApproach(
  map: StreetMap,
  position: Coordinates,
  courseDeg: number
): Approach | null {
  const match = matchBlock(map, position, courseDeg);
  if (match?.end) {
    const [intersectionIndex, armIndex] = match.end;
    const intersection = map.intersections[intersectionIndex];
    return {
      intersection,
      entryArm: intersection.arms[armIndex],
      // The distance along the block is the larger one on a curved street.
      distanceM: Math.max(
        getCurbDistanceM(intersection, position),
        match.remainingM - intersection.radiusM
      ),
    };
  }
  const intersection = findStreetAhead(map, position, courseDeg);
  return (
    intersection && {
      intersection,
      entryArm: null,
      distanceM: getCurbDistanceM(intersection, position),
    }
  );
}

/** Returns the arm of `intersection` that continues the street of `approach`. */
export function findEntryArm(
  intersection: Intersection,
  { entryArm, ...approach }: Approach
): IntersectionArm | null {
  if (!entryArm || intersection === approach.intersection) return entryArm;
  const arm = intersection.arms.find(
    ({ name, bearingDeg }) =>
      name === entryArm.name &&
      Math.abs(getTurnAngleDeg(entryArm.bearingDeg, bearingDeg)) <=
        MAX_STREET_ANGLE_DEG
  );
  return arm ?? null;
}

/** Returns true when a user who has turned from `courseDeg` to `headingDeg` faces no street, and so is not waiting to cross one. */
export function isFacingAwayFromStreets(
  map: StreetMap,
  position: Coordinates,
  courseDeg: number,
  headingDeg: number
): boolean {
  return (
    Math.abs(getTurnAngleDeg(courseDeg, headingDeg)) > MAX_STREET_ANGLE_DEG &&
    !findStreetAhead(map, position, headingDeg)
  );
}
