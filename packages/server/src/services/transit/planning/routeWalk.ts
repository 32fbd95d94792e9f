import {
  getDistanceM,
  toCoordinates,
  WALKING_SPEED_MPS,
  type RoutePreferences,
  type ApiErrorCode,
  type WalkingRoute,
} from '@shoreline/shared';
import { ApiError } from '../../../ApiError';
import { findNearestPoint } from '../../regions/spatialIndex';
import type { WalkingRouteQuery } from '../../routing/types';
import type { Door, Stop } from '../network/types';
import {
  hasPathways,
  listDoors,
  toStopDestination,
  type DoorDirection,
} from '../stationAccess';
import { findDoorPath } from '../stationTimes';
import {
  getStationSec,
  isSamePosition,
  NEGLIGIBLE_DISTANCE_M,
  toUnguidedWalk,
} from './estimateWalk';
import type { JourneyQuery, WalkingRouter, WalkPath } from './types';

/** A door up to this far from the walker's point of a way needs no route. */
const MAX_SETBACK_M = 50;
const UNPROCESSABLE_STATUS = 422;

/** Pathways show which doors avoid stairs. Without them, `wheelchair_boarding` does. */
function listUsableDoors(
  stop: Stop | null,
  direction: DoorDirection,
  preferences: RoutePreferences
): Door[] {
  if (!stop) return [];
  const doors = listDoors(stop, direction);
  if (hasPathways(stop)) {
    return doors.filter(
      door => findDoorPath(stop, direction, door, preferences)?.label
    );
  }
  const stepFreeDoors = doors.filter(door => door.isStepFree);
  return preferences.avoidStairs && stepFreeDoors.length > 0
    ? stepFreeDoors
    : doors;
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

/** Routes `estimate` on streets, between station doors where there are any. Returns null when there is no route. */
export async function routeWalk(
  estimate: WalkPath,
  query: JourneyQuery,
  routing: WalkingRouter,
  startSec: number
): Promise<WalkPath | null> {
  const { fromStop, toStop } = estimate;
  const { preferences, profile } = query;
  const exits = listUsableDoors(fromStop, 'exitIds', preferences);
  const entrances = listUsableDoors(toStop, 'entranceIds', preferences);
  const destination = toStop
    ? toStopDestination(toStop, entrances)
    : query.destination;
  const exit = findNearestPoint(exits, destination);
  const origin = toCoordinates(exit ?? fromStop ?? query.origin);
  const { route, errorCode } = await findStreetRoute(routing, {
    origin,
    destination,
    preferences,
    profile,
    departAtMs: startSec * 1000,
    omitsText: true,
  });
  const entrance = findNearestPoint(entrances, route?.arrival ?? origin);
  const ends = { fromStop, toStop, exit, entrance };
  const walk: WalkPath = {
    status: 'routed',
    distanceM: 0,
    durationSec: getStationSec(ends, query),
    ...ends,
  };

  const straightM = Math.min(
    getDistanceM(origin, entrance ?? destination),
    getDistanceM(origin, destination)
  );
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];
  if (!route) {
    // Two stops that share their nearest point of a way can be on opposite sides of it.
    const isAtEnd =
      errorCode === 'already_at_destination' &&
      !(fromStop && toStop) &&
      straightM <= MAX_SETBACK_M;
    if (isSamePosition(ends, straightM)) return walk;
    if (isAtEnd)
      return { ...walk, durationSec: walk.durationSec + straightM / speedMps };
    const hasStreets =
      (await routing.hasStreetsAt(origin)) &&
      (await routing.hasStreetsAt(destination));
    return hasStreets ? null : toUnguidedWalk(estimate);
  }
  const isNegligible =
    Math.max(straightM, route.distanceM) <= NEGLIGIBLE_DISTANCE_M &&
    route.crossingCount === 0;
  if (isNegligible) return walk;
  const connectorSec = getConnectorDistanceM(route) / speedMps;
  return {
    ...walk,
    route,
    distanceM: route.distanceM,
    durationSec: walk.durationSec + route.durationSec + connectorSec,
  };
}
