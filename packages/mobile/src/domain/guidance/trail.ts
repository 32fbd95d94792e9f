// The track that was walked since leaving the route. It is the only way back that is known to be walkable.

import {
  findIntersectionFraction,
  getNearestPoint,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getPointAtOffset,
  offsetPoint,
  type PlanePoint,
  type StreetSide,
  type WalkingRoute,
} from '@shoreline/shared';
import { MAX_PROGRESS_ERROR_M } from './position/estimate';
import { getBearingAtOffsetDeg, getRouteGeometry } from './routeGeometry';
import { getRouteSide, getShiftTowardRoadM } from './streetSide';
import {
  getMiddleOffsetM,
  getRouteCrossings,
  getWaypoints,
  isTurn,
  type Turn,
} from './waypoints';

const POINT_SPACING_M = 10;
/** The track between two points that are farther apart was not observed. */
const MAX_SEGMENT_LENGTH_M = 25;
/** About half the width of a narrow street. A larger lateral shift may have crossed it. */
const MAX_LATERAL_SHIFT_M = 6;
/** A road that the route follows or crosses is assumed to continue straight for this distance. */
const ROAD_EXTENT_M = 40;

export interface Trail {
  /** The progress and the assumed side at the first point. */
  offsetM: number;
  side: StreetSide | null;
  /** Fixes, from the last one that was on the route. */
  points: PlanePoint[];
  /** The progress at the last warning. */
  warningOffsetM: number | null;
}

/** Returns the turn nearest to the warning of `trail`, if GPS error can explain the distance to it. */
export function findMissedTurn(
  route: WalkingRoute,
  trail: Trail | null
): Turn | undefined {
  const getGapM = ({ offsetM }: Turn) =>
    Math.abs(offsetM - (trail?.warningOffsetM ?? Infinity));
  return getWaypoints(route)
    .filter(isTurn)
    .filter(turn => getGapM(turn) <= MAX_PROGRESS_ERROR_M)
    .sort((first, second) => getGapM(first) - getGapM(second))[0];
}

/** Appends `point`, or removes the loop that it closes. */
export function extendTrail(trail: Trail, point: PlanePoint): Trail {
  const nearIndex = trail.points.findIndex(
    trailPoint => getPlaneDistanceM(trailPoint, point) < POINT_SPACING_M
  );
  const points =
    nearIndex < 0
      ? [...trail.points, point]
      : trail.points.slice(0, nearIndex + 1);
  return { ...trail, points };
}

/** Returns the side at the start of `trail` when the track to `point` is parallel to that street, else null. */
export function getUnchangedSide(
  { side, points }: Trail,
  point: PlanePoint
): StreetSide | null {
  const isParallel =
    side !== null &&
    [...points, point].every(
      trailPoint =>
        Math.abs(getShiftTowardRoadM(side, points[0], trailPoint)) <
        MAX_LATERAL_SHIFT_M
    );
  return isParallel ? side : null;
}

/** Estimates the centerlines of the roads that the route crosses, and of those beside it around `offsetM`. */
function listKnownRoads(route: WalkingRoute, offsetM: number) {
  const geometry = getRouteGeometry(route);
  const createRoad = (name: string, center: PlanePoint, normalDeg: number) => ({
    name,
    start: offsetPoint(center, ROAD_EXTENT_M, normalDeg - 90),
    end: offsetPoint(center, ROAD_EXTENT_M, normalDeg + 90),
  });
  const crossedRoads = getRouteCrossings(route).flatMap(crossing => {
    const center = getPointAtOffset(geometry, getMiddleOffsetM(crossing));
    const normalDeg = getBearingAtOffsetDeg(geometry, crossing.offsetM);
    return crossing.streetNames.map(name =>
      createRoad(name, center, normalDeg)
    );
  });
  const adjacentRoads = [-POINT_SPACING_M, POINT_SPACING_M].flatMap(shiftM => {
    const progressM = offsetM + shiftM;
    const side = getRouteSide({ route, progressM });
    if (!side) return [];
    const center = offsetPoint(
      getPointAtOffset(geometry, progressM),
      MAX_LATERAL_SHIFT_M,
      side.bearingToRoadDeg
    );
    return createRoad(side.streetName, center, side.bearingToRoadDeg);
  });
  return [...crossedRoads, ...adjacentRoads];
}

function isStraightLine(points: PlanePoint[]): boolean {
  const start = points[0];
  const end = points[points.length - 1];
  return points.every(
    point =>
      getPlaneDistanceM(point, getNearestPoint(start, end, point)) <
      MAX_LATERAL_SHIFT_M / 2
  );
}

/** Returns the first straight part of the way back from `point`, and the known roads on all of it. Null when the trail has a gap. */
export function findWayBack(
  route: WalkingRoute,
  trail: Trail,
  point: PlanePoint
) {
  const points = [...trail.points, point];
  const segments = trail.points.map(
    (start, index): [PlanePoint, PlanePoint] => [start, points[index + 1]]
  );
  const hasGap = segments.some(
    segment => getPlaneDistanceM(...segment) > MAX_SEGMENT_LENGTH_M
  );
  if (hasGap) return null;

  const targetIndex = points.findIndex((_, index) =>
    isStraightLine(points.slice(index))
  );
  const roads = listKnownRoads(route, trail.offsetM).filter(({ start, end }) =>
    segments.some(
      segment => findIntersectionFraction(segment, [start, end]) !== null
    )
  );
  return {
    distanceM: getPlaneDistanceM(point, points[targetIndex]),
    bearingDeg: getPlaneBearingDeg(point, points[targetIndex]),
    roadNames: [...new Set(roads.map(road => road.name))],
  };
}
