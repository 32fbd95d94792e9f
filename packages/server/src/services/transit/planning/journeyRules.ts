// Boarding and transfer buffers, and the criteria for offering a journey.

import type { WalkingRoute } from '@shoreline/shared';
import { getStation } from '../network/stops';
import type { Stop } from '../network/types';
import { HOUR_SEC } from '../serviceDays';
import { isInsideStation } from '../stationAccess';
import type { Walk } from './types';

/** Time to find the pole or the platform's boarding position. */
const BOARDING_MARGIN_SEC = 120;
/** The same after a ride, plus time to orient and to absorb a late arrival. */
const TRANSFER_MARGIN_SEC = 300;
/** Time between a station's door and its platform. */
const STATION_TRAVERSAL_SEC = 120;

const MIN_SAVED_DURATION_SEC = 120;
const MIN_SAVED_DISTANCE_PER_RIDE_M = 450;
const MAX_WALKED_FRACTION = 0.5;
const MAX_EXTRA_DURATION_SEC = 15 * 60;
const MAX_JOURNEY_DURATION_SEC = 4 * HOUR_SEC;

interface JourneyTotals {
  durationSec: number;
  walkedM: number;
  rideCount: number;
}

/** Returns true when a passenger changes between the two stops without going to the street. */
export function isIndoorTransfer(fromStop: Stop | null, toStop: Stop | null) {
  return (
    fromStop !== null &&
    toStop !== null &&
    getStation(fromStop) === getStation(toStop) &&
    isInsideStation(fromStop) &&
    isInsideStation(toStop)
  );
}

/** Returns the minimum from transfers.txt, which is infinite for a forbidden transfer. */
function getFeedTransferSec(fromStop: Stop, toStop: Stop): number {
  if (fromStop.feed !== toStop.feed) return 0;
  const findRule = ({ transferRules }: Stop) =>
    transferRules.find(
      ({ toStopId }) => toStopId === toStop.id || toStopId === toStop.parentId
    );
  const rule = findRule(fromStop) ?? findRule(getStation(fromStop));
  return rule ? (rule.minDurationSec ?? Infinity) : 0;
}

function getTraversalSec(stop: Stop | null): number {
  return stop && isInsideStation(stop) ? STATION_TRAVERSAL_SEC : 0;
}

/** Returns the time from the start of `walk` until the passenger is ready to board, or has arrived. */
export function getRequiredSec({
  fromStop,
  toStop,
  durationSec,
}: Walk): number {
  const movingSec = isIndoorTransfer(fromStop, toStop)
    ? durationSec
    : getTraversalSec(fromStop) + durationSec + getTraversalSec(toStop);
  if (!toStop) return movingSec;
  if (!fromStop) return movingSec + BOARDING_MARGIN_SEC;
  return Math.max(
    movingSec + TRANSFER_MARGIN_SEC,
    getFeedTransferSec(fromStop, toStop) + BOARDING_MARGIN_SEC
  );
}

export function getMaxDurationSec(walkingRoute: WalkingRoute | null): number {
  return walkingRoute
    ? walkingRoute.durationSec + MAX_EXTRA_DURATION_SEC
    : MAX_JOURNEY_DURATION_SEC;
}

/** Returns true when a journey saves time or much walking over `walkingRoute`. */
export function meetsOfferCriteria(
  { durationSec, walkedM, rideCount }: JourneyTotals,
  walkingRoute: WalkingRoute | null
): boolean {
  if (durationSec > getMaxDurationSec(walkingRoute)) return false;
  if (!walkingRoute) return true;
  const savedM = walkingRoute.distanceM - walkedM;
  const savesTime =
    walkingRoute.durationSec - durationSec >= MIN_SAVED_DURATION_SEC &&
    savedM > 0;
  const savesWalking =
    savedM >= MIN_SAVED_DISTANCE_PER_RIDE_M * rideCount &&
    walkedM <= walkingRoute.distanceM * MAX_WALKED_FRACTION;
  return savesTime || savesWalking;
}
