import {
  getDistanceM,
  toCoordinates,
  WALKING_SPEED_MPS,
  type Coordinates,
  type WalkingRoute,
} from '@shoreline/shared';
import { ApiError } from '../../../ApiError';
import type { RouteDestination, RoutingService } from '../../routing/types';
import { findMinBy } from '../findMinBy';
import { getStation, getStopPlaceId } from '../network/stops';
import type { Door, Stop } from '../network/types';
import { listDoors, toStopDestination } from '../stationAccess';
import { isIndoorTransfer } from './journeyRules';
import type { GetWalk, JourneyQuery, Walk } from './types';

/** Typical ratios of a routed walk to the straight line. Waiting at crossings adds to the duration. */
const DISTANCE_DETOUR_FACTOR = 1.3;
const DURATION_DETOUR_FACTOR = 1.5;
/** A walk up to this long needs no guidance, unless it crosses a street. */
const NEGLIGIBLE_DISTANCE_M = 15;
const UNPROCESSABLE_STATUS = 422;

function findNearestDoor(doors: Door[], point: Coordinates): Door | undefined {
  return findMinBy(doors, door => getDistanceM(door, point));
}

/** Holds the walks of one journey search. A walk is a straight-line estimate until `routeWalk` replaces it. */
export function createWalkTable(
  { origin, destination, preferences, profile }: JourneyQuery,
  routing: Pick<RoutingService, 'findWalkingRoutes'>
) {
  const routedWalks = new Map<Stop | null, Map<Stop | null, Walk | null>>();
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];

  function isDestination(stop: Stop | null): boolean {
    return (
      stop !== null && getStopPlaceId(getStation(stop)) === destination.placeId
    );
  }

  function estimateWalk(fromStop: Stop | null, toStop: Stop | null): Walk {
    const isEmpty = toStop ? fromStop === toStop : isDestination(fromStop);
    const straightM = isEmpty
      ? 0
      : getDistanceM(fromStop ?? origin, toStop ?? destination);
    return {
      fromStop,
      toStop,
      distanceM: straightM * DISTANCE_DETOUR_FACTOR,
      durationSec: Math.round((straightM * DURATION_DETOUR_FACTOR) / speedMps),
      isEstimate: !isEmpty && !isIndoorTransfer(fromStop, toStop),
    };
  }

  const getWalk: GetWalk = (fromStop, toStop) => {
    const routedWalk = routedWalks.get(fromStop)?.get(toStop);
    return routedWalk === undefined
      ? estimateWalk(fromStop, toStop)
      : routedWalk;
  };

  const getRoutedWalk: GetWalk = (fromStop, toStop) => {
    const walk = getWalk(fromStop, toStop);
    return walk?.isEstimate ? null : walk;
  };

  function preferStepFree(doors: Door[]): Door[] {
    const stepFreeDoors = doors.filter(door => door.isStepFree);
    return preferences.avoidStairs && stepFreeDoors.length > 0
      ? stepFreeDoors
      : doors;
  }

  async function findStreetRoute(
    start: Coordinates,
    end: RouteDestination
  ): Promise<WalkingRoute | null> {
    try {
      const [route] = await routing.findWalkingRoutes({
        origin: toCoordinates(start),
        destination: end,
        preferences,
        profile,
      });
      return route;
    } catch (error) {
      if (error instanceof ApiError && error.status === UNPROCESSABLE_STATUS) {
        return null;
      }
      throw error;
    }
  }

  async function findRoutedWalk(estimate: Walk): Promise<Walk | null> {
    const { fromStop, toStop } = estimate;
    const exits = fromStop
      ? preferStepFree(listDoors(fromStop, 'exitIds'))
      : [];
    const entrances = toStop
      ? preferStepFree(listDoors(toStop, 'entranceIds'))
      : [];
    const end = toStop ? toStopDestination(toStop, entrances) : destination;
    const exit = findNearestDoor(exits, end);
    const start = exit ?? fromStop ?? origin;
    const route = await findStreetRoute(start, end);
    const entrance = findNearestDoor(entrances, route?.arrival ?? start);

    const walk = { ...estimate, isEstimate: false, exit, entrance };
    const isNegligible =
      getDistanceM(start, entrance ?? end) <= NEGLIGIBLE_DISTANCE_M &&
      !route?.crossingCount;
    if (isNegligible) return { ...walk, distanceM: 0, durationSec: 0 };
    if (!route) return null;
    const { distanceM, durationSec } = route;
    return { ...walk, distanceM, durationSec, route };
  }

  async function routeWalk(estimate: Walk): Promise<void> {
    const walk = await findRoutedWalk(estimate);
    const walkByToStop = routedWalks.get(estimate.fromStop) ?? new Map();
    routedWalks.set(estimate.fromStop, walkByToStop.set(estimate.toStop, walk));
  }

  return { getWalk, getRoutedWalk, routeWalk };
}
