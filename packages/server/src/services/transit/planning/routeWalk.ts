import {
  getDistanceM,
  toCoordinates,
  WALKING_SPEED_MPS,
  type WalkingRoute,
} from '@shoreline/shared';
import { ApiError } from '../../../ApiError';
import { findNearestPoint } from '../../regions/spatialIndex';
import type { WalkingRouteQuery } from '../../routing/types';
import type { Door, Stop } from '../network/types';
import {
  listDoors,
  toStopDestination,
  type DoorDirection,
} from '../stationAccess';
import type { JourneyQuery, Walk, WalkingRouter } from './types';

/** A walk up to this long needs no guidance, unless it crosses a street. */
export const NEGLIGIBLE_DISTANCE_M = 15;
/** Two stops farther apart than this can be on opposite sides of a street. */
const SAME_POSITION_DISTANCE_M = 5;
const UNPROCESSABLE_STATUS = 422;

function listUsableDoors(
  stop: Stop | null,
  direction: DoorDirection,
  avoidStairs: boolean
): Door[] {
  const doors = stop ? listDoors(stop, direction) : [];
  const stepFreeDoors = doors.filter(door => door.isStepFree);
  return avoidStairs && stepFreeDoors.length > 0 ? stepFreeDoors : doors;
}

function getIndoorDistanceM(stop: Stop | null, door: Door | undefined): number {
  return stop && door ? getDistanceM(stop, door) : 0;
}

async function findStreetRoute(
  routing: WalkingRouter,
  query: WalkingRouteQuery
): Promise<WalkingRoute | undefined> {
  try {
    const [route] = await routing.findWalkingRoutes(query);
    return route;
  } catch (error) {
    if (error instanceof ApiError && error.status === UNPROCESSABLE_STATUS) {
      return undefined;
    }
    throw error;
  }
}

function isNegligible(
  route: WalkingRoute | undefined,
  straightM: number,
  isTransfer: boolean
): boolean {
  if (!route) {
    return (
      straightM <=
      (isTransfer ? SAME_POSITION_DISTANCE_M : NEGLIGIBLE_DISTANCE_M)
    );
  }
  return (
    Math.max(straightM, route.distanceM) <= NEGLIGIBLE_DISTANCE_M &&
    route.crossingCount === 0
  );
}

/** Routes `estimate` on streets, between station doors where there are any. Returns null when there is no route. */
export async function routeWalk(
  { fromStop, toStop }: Walk,
  query: JourneyQuery,
  routing: WalkingRouter,
  startSec: number
): Promise<Walk | null> {
  const { preferences, profile } = query;
  const exits = listUsableDoors(fromStop, 'exitIds', preferences.avoidStairs);
  const entrances = listUsableDoors(
    toStop,
    'entranceIds',
    preferences.avoidStairs
  );
  const destination = toStop
    ? toStopDestination(toStop, entrances)
    : query.destination;
  const exit = findNearestPoint(exits, destination);
  const origin = toCoordinates(exit ?? fromStop ?? query.origin);
  const route = await findStreetRoute(routing, {
    origin,
    destination,
    preferences,
    profile,
    departAtMs: startSec * 1000,
  });
  const entrance = findNearestPoint(entrances, route?.arrival ?? origin);

  const indoorM =
    getIndoorDistanceM(fromStop, exit) + getIndoorDistanceM(toStop, entrance);
  const indoorSec = Math.round(
    indoorM / WALKING_SPEED_MPS[preferences.walkingPace]
  );
  const walk = { fromStop, toStop, isEstimate: false, exit, entrance };
  const straightM = getDistanceM(origin, entrance ?? destination);
  if (isNegligible(route, straightM, fromStop !== null && toStop !== null)) {
    return { ...walk, distanceM: indoorM, durationSec: indoorSec };
  }
  if (!route) return null;
  return {
    ...walk,
    route,
    distanceM: indoorM + route.distanceM,
    durationSec: indoorSec + route.durationSec,
  };
}
