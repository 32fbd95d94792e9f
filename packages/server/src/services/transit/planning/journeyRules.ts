// Boarding and transfer buffers, the cost that ranks journeys, and the criteria for offering one.

import {
  WALKING_SPEED_MPS,
  type RoutePreferences,
  type WalkingRoute,
} from '@shoreline/shared';
import { sum } from 'd3-array';
import { getHazardCostM } from '../../routing/search/costModel';
import { getStation } from '../network/stops';
import type { Stop } from '../network/types';
import { getBoardingSec, getExpectedArrivalSec } from '../runs';
import { DAY_SEC, HOUR_SEC } from '../serviceDays';
import type { Journey, JourneyQuery, Ride, Walk, WalkPath } from './types';

export const MAX_RIDE_COUNT = 4;

/** Time to find the pole or the platform's boarding position. */
const BOARDING_MARGIN_SEC = 120;
/** The same after a ride, plus time to orient and to absorb a late arrival. */
export const TRANSFER_MARGIN_SEC = 300;

const TRANSFER_PENALTY_SEC = 600;
/** A walk without guidance needs help from a passer-by, and can include any crossing. */
const UNGUIDED_PENALTY_SEC = 600;
/** What crossings and longer detours typically add to the cost of an estimated walk once it is routed. */
const ESTIMATE_PENALTY_SEC_PER_M = 0.45;
/** An alternative costs at most this much more than the best journey, or than walking. */
export const MAX_EXTRA_COST_SEC = 20 * 60;

const MIN_SAVED_DURATION_SEC = 120;
const MIN_SAVED_DISTANCE_PER_RIDE_M = 450;
const MAX_WALKED_FRACTION = 0.5;
const MAX_EXTRA_DURATION_SEC = 15 * 60;
const MAX_JOURNEY_DURATION_SEC = 4 * HOUR_SEC;

function findTransferRule({ transferRules }: Stop, toStop: Stop) {
  return transferRules.find(
    ({ toStopId }) => toStopId === toStop.id || toStopId === toStop.parentId
  );
}

/** Returns the minimum from transfers.txt, which is infinite for a forbidden transfer. */
function getFeedTransferSec(fromStop: Stop, toStop: Stop): number {
  if (fromStop.feed !== toStop.feed) return 0;
  const rule =
    findTransferRule(fromStop, toStop) ??
    findTransferRule(getStation(fromStop), toStop);
  return rule ? (rule.minDurationSec ?? Infinity) : 0;
}

function getRequiredSec({ fromStop, toStop, durationSec }: WalkPath): number {
  if (!toStop) return durationSec;
  if (!fromStop) return durationSec + BOARDING_MARGIN_SEC;
  return Math.max(
    durationSec + TRANSFER_MARGIN_SEC,
    getFeedTransferSec(fromStop, toStop) + BOARDING_MARGIN_SEC
  );
}

function getHazardPenaltySec(
  route: WalkingRoute,
  preferences: RoutePreferences
): number {
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];
  return getHazardCostM(route, preferences) / speedMps;
}

/** Time on foot counts twice in the cost, and crossings and stairs as much as in a walking route. */
export function createWalk(
  path: WalkPath,
  preferences: RoutePreferences
): Walk {
  const { fromStop, toStop, status, distanceM, durationSec, route } = path;
  const penaltySec =
    durationSec +
    path.outagePenaltySec +
    (route ? getHazardPenaltySec(route, preferences) : 0) +
    (status === 'estimate' ? distanceM * ESTIMATE_PENALTY_SEC_PER_M : 0) +
    (fromStop && toStop ? TRANSFER_PENALTY_SEC : 0) +
    (status === 'unguided' ? UNGUIDED_PENALTY_SEC : 0);
  return {
    fromStop,
    toStop,
    status,
    distanceM,
    durationSec,
    outagePenaltySec: path.outagePenaltySec,
    route,
    exit: path.exit,
    entrance: path.entrance,
    requiredSec: Math.round(getRequiredSec(path)),
    penaltySec: Math.round(penaltySec),
  };
}

/** Returns the least penalty of a transfer whose straight line takes `walkSec`. `isUnguided` is 0 or 1. */
export function getMinTransferPenaltySec(
  walkSec: number,
  isUnguided: number
): number {
  return walkSec + TRANSFER_PENALTY_SEC + isUnguided * UNGUIDED_PENALTY_SEC;
}

/** Returns the cost that every journey must be below. */
export function getMaxCostSec({
  walkingRoute,
  preferences,
}: JourneyQuery): number {
  if (!walkingRoute) return DAY_SEC;
  const walkingCostSec =
    2 * walkingRoute.durationSec +
    getHazardPenaltySec(walkingRoute, preferences);
  return Math.round(walkingCostSec) + MAX_EXTRA_COST_SEC;
}

export function getMaxElapsedSec({
  walkingRoute,
  time,
  minDepartureSec,
}: JourneyQuery): number {
  const maxSec = walkingRoute
    ? walkingRoute.durationSec + MAX_EXTRA_DURATION_SEC
    : MAX_JOURNEY_DURATION_SEC;
  return time.type === 'arriveBy'
    ? Math.min(maxSec, time.epochSec - minDepartureSec)
    : maxSec;
}

/** Returns the latest time at the origin that catches the first ride. */
export function getDepartureSec({ rides, walks }: Journey): number {
  const [{ runs, fromCall }] = rides;
  return getBoardingSec(runs[0], fromCall) - walks[0].requiredSec;
}

export function getAlightingSec({ runs, toCall }: Ride): number {
  return getExpectedArrivalSec(runs[runs.length - 1], toCall);
}

export function getArrivalSec({ rides, walks }: Journey): number {
  return (
    getAlightingSec(rides[rides.length - 1]) + walks[rides.length].requiredSec
  );
}

export function hasEstimate({ walks }: Journey): boolean {
  return walks.some(walk => walk.status === 'estimate');
}

export function getWalkedM({ walks }: Journey): number {
  return sum(walks, walk => walk.distanceM);
}

/** Returns true when `journey` saves time or much walking over `walkingRoute`. */
export function meetsOfferCriteria(
  journey: Journey,
  walkingRoute: WalkingRoute | null
): boolean {
  if (!walkingRoute) return true;
  const walkedM = getWalkedM(journey);
  const savedM = walkingRoute.distanceM - walkedM;
  const savesTime =
    walkingRoute.durationSec - journey.elapsedSec >= MIN_SAVED_DURATION_SEC &&
    savedM > 0;
  const savesWalking =
    savedM >= MIN_SAVED_DISTANCE_PER_RIDE_M * journey.rides.length &&
    walkedM <= walkingRoute.distanceM * MAX_WALKED_FRACTION;
  return savesTime || savesWalking;
}
