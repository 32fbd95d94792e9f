import {
  getDistanceM,
  toCoordinates,
  WALKING_SPEED_MPS,
  type ApiErrorCode,
  type Coordinates,
  type WalkingRoute,
} from '@shoreline/shared';
import { cross, least, sort } from 'd3-array';
import { ApiError } from '../../../ApiError';
import { findNearestPoint } from '../../regions/spatialIndex';
import type { RouteDoor, WalkingRouteQuery } from '../../routing/types';
import type { Door, Stop } from '../network/types';
import { getStation } from '../network/stops';
import {
  hasPathways,
  listDoors,
  toStopDestination,
  type DoorDirection,
} from '../stationAccess';
import { findDoorPath, getPathCostSec } from '../stationTimes';
import {
  createIndoorWalk,
  isSamePosition,
  NEGLIGIBLE_DISTANCE_M,
  toUnguidedWalk,
} from './estimateWalk';
import type { EndCoverage, LiveQuery, WalkingRouter, WalkPath } from './types';

/** A door up to this far from the walker's point of a way needs no route. */
const MAX_SETBACK_M = 50;
/** About the cost of a meter of a street route, with its turns and crossings. */
const INDOOR_COST_PER_M = 2;
const UNPROCESSABLE_STATUS = 422;

export interface WalkContext {
  query: LiveQuery;
  routing: WalkingRouter;
  coverage: EndCoverage;
}

/**
 * Returns the doors in order of the cost of their path to the platform.
 * Pathways show which doors avoid stairs. Without them, `wheelchair_boarding` does.
 */
function listUsableDoors(
  stop: Stop | null,
  direction: DoorDirection,
  query: LiveQuery
): (Door & RouteDoor)[] {
  if (!stop) return [];
  const { preferences } = query;
  const costMPerSec =
    WALKING_SPEED_MPS[preferences.walkingPace] * INDOOR_COST_PER_M;
  const doors = listDoors(stop, direction)
    .map(door => {
      const { id, name, lat, lon, isStepFree } = door;
      const costM =
        getPathCostSec(findDoorPath(stop, direction, door, query)) *
        costMPerSec;
      return { id, name, lat, lon, isStepFree, costM };
    })
    .filter(({ costM }) => costM < Infinity);
  const needsStepFreeDoor =
    preferences.avoidStairs &&
    !hasPathways(stop) &&
    doors.some(door => door.isStepFree);
  return sort(
    doors.filter(door => door.isStepFree || !needsStepFreeDoor),
    door => door.costM
  );
}

async function findStreetRoute(
  routing: WalkingRouter,
  query: WalkingRouteQuery
): Promise<{ route?: WalkingRoute; errorCode?: ApiErrorCode }> {
  try {
    const [route] = await routing.findWalkingRoutes(query);
    return { route };
  } catch (error) {
    if (error instanceof ApiError && error.status === UNPROCESSABLE_STATUS) {
      return { errorCode: error.code };
    }
    throw error;
  }
}

/** Returns the distance between the ends of a walk and the ways on which `route` starts and ends. */
function getConnectorDistanceM({ origin, steps, arrival }: WalkingRoute) {
  return getDistanceM(origin, steps[0]) + arrival.distanceM;
}

function findNearestPair(starts: Coordinates[], ends: Coordinates[]) {
  const pairs = cross(starts, ends);
  return least(pairs, pair => getDistanceM(...pair)) ?? pairs[0];
}

/** Routes `estimate` on streets. The street search chooses among the doors of a station. Returns null when there is no route. */
export async function routeWalk(
  estimate: WalkPath,
  { query, routing, coverage }: WalkContext,
  startSec: number
): Promise<WalkPath | null> {
  const { fromStop, toStop } = estimate;
  const { preferences, profile } = query;
  const exits = listUsableDoors(fromStop, 'exitIds', query);
  const entrances = listUsableDoors(toStop, 'entranceIds', query);
  const destination = toStop
    ? toStopDestination(toStop, entrances)
    : query.destination;
  const [start, end] = findNearestPair(
    exits.length > 0 ? exits : [fromStop ?? query.origin],
    [...destination.entrances, destination]
  );
  const { route, errorCode } = await findStreetRoute(routing, {
    origin: toCoordinates(start),
    originDoors: exits,
    destination,
    preferences,
    profile,
    departAtMs: startSec * 1000,
    omitsText: true,
  });
  const exit = findNearestPoint(exits, route?.origin ?? start);
  const entrance = findNearestPoint(entrances, route?.arrival ?? start);
  const ends = { fromStop, toStop, exit, entrance };
  const walk = createIndoorWalk(ends, query);

  const straightM = getDistanceM(start, end);
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];
  if (!route) {
    if (isSamePosition(ends, straightM)) return walk;
    const sharesWayPoint = errorCode === 'already_at_destination';
    if (sharesWayPoint && fromStop && toStop) {
      // The two can be on opposite sides of the way, so only a station's own stops are offered, with a warning.
      const isSameStation = getStation(fromStop) === getStation(toStop);
      return isSameStation ? toUnguidedWalk({ ...estimate, ...ends }) : null;
    }
    if (sharesWayPoint && (exit || straightM <= MAX_SETBACK_M)) {
      return { ...walk, durationSec: walk.durationSec + straightM / speedMps };
    }
    const hasStreets =
      (!fromStop || (await routing.hasStreetsAt(start))) &&
      (toStop ? await routing.hasStreetsAt(toStop) : coverage.hasStreetsAtEnd);
    return hasStreets ? null : toUnguidedWalk(estimate);
  }
  const connectorM = getConnectorDistanceM(route);
  const isNegligible =
    Math.max(getDistanceM(route.origin, route.arrival), route.distanceM) <=
      NEGLIGIBLE_DISTANCE_M && route.crossingCount === 0;
  // The end of a walk to a place says where its door is, or that none is mapped.
  const isPlace = destination.site && destination.site.type !== 'coordinates';
  if (isNegligible && !isPlace) return walk;
  return {
    ...walk,
    route,
    distanceM: route.distanceM,
    durationSec: walk.durationSec + route.durationSec + connectorM / speedMps,
  };
}
