// Moves the destination when the vehicle skips it or has passed it, and derives the warnings.

import { getDistanceM, type Coordinates } from '@shoreline/shared';
import { isRiding } from './position/motion';
import {
  hasSurfaced,
  hasVehicleLeftCall,
  LINE_TOLERANCE_M,
  STATION_EXIT_RADIUS_M,
} from './position/observations';
import { getStopRadiusM, getStopZone } from './position/stopZones';
import type { Motion, RideCall } from './position/types';
import {
  findNearestCall,
  getDestinationCall,
  isSameStop,
  listAlightingCalls,
} from './selectors';
import { isLineKnown, listCountedCalls } from './stages';
import type { OnboardRide, RideBase, RideWarning } from './types';

/** A station's exit can be nearer to another station than to its own platform. */
export function isNearDestination(
  ride: RideBase,
  motion: Motion,
  point: Coordinates
): boolean {
  const { trip, plan } = ride;
  const destination = getDestinationCall(ride);
  if (!hasSurfaced(motion))
    return getDistanceM(point, destination) <= getStopRadiusM(trip);
  const isAtWalkOrigin =
    plan.walkOrigin !== null &&
    isSameStop(destination, plan.stop) &&
    getDistanceM(point, plan.walkOrigin) <= LINE_TOLERANCE_M;
  const nearestCall = findNearestCall(trip.calls, point) ?? destination;
  return (
    isAtWalkOrigin ||
    (isSameStop(nearestCall, destination) &&
      getDistanceM(point, destination) <= STATION_EXIT_RADIUS_M)
  );
}

/** Returns true when the latest fix did not match the line. */
export function isOffLine({ observation }: RideBase, motion: Motion): boolean {
  return (observation?.atMs ?? 0) < motion.fix.timestampMs;
}

export function setDestination(ride: OnboardRide, call: RideCall): OnboardRide {
  const movedRide = {
    ...ride,
    destinationIndex: ride.trip.calls.indexOf(call),
  };
  return {
    ...movedRide,
    stage: listCountedCalls(movedRide).length,
    log: { ...ride.log, progress: undefined, hasNearEstimate: false },
  };
}

function divertRide(
  ride: OnboardRide,
  type: RideWarning['type'],
  alternative: RideCall | null = null
): OnboardRide {
  return {
    ...(alternative ? setDestination(ride, alternative) : ride),
    diversion: { type, stop: getDestinationCall(ride), alternative },
  };
}

/** Returns false when the user is off the line, or no stop ahead is the destination. */
export function isCounting({ diversion, warning }: OnboardRide): boolean {
  return (
    diversion?.alternative !== null &&
    (!warning || warning.type === 'cancelled')
  );
}

function applySkippedStop(ride: OnboardRide): OnboardRide {
  const { trip, position, plan, diversion } = ride;
  const destination = getDestinationCall(ride);
  if (!destination.isSkipped && diversion?.type !== 'skipped') return ride;
  const nearestCall = findNearestCall(
    listAlightingCalls(trip, position.offsetM),
    plan.stop
  );
  if (destination.isSkipped) return divertRide(ride, 'skipped', nearestCall);
  return nearestCall && isSameStop(nearestCall, plan.stop)
    ? divertRide(ride, 'reinstated', nearestCall)
    : ride;
}

/** Only the user's own position shows that they are past the destination: the vehicle can have left without them. */
function applyPassedStop(
  ride: OnboardRide,
  motion: Motion | null
): OnboardRide {
  const { trip, position, destinationIndex } = ride;
  const { endM } = getStopZone(trip, destinationIndex);
  const isCertain = position.minOffsetM > endM;
  // Travel soon makes it certain. For a stationary user, the likely offset is all the evidence.
  const isPast =
    (position.source === 'gps' || position.source === 'user') &&
    (motion && hasSurfaced(motion) ? position.offsetM > endM : isCertain);
  const mayHaveAlighted =
    motion?.mode === 'slow' &&
    isNearDestination(ride, motion, motion.modeStart);
  if (!isPast || mayHaveAlighted || ride.diversion?.alternative === null)
    return ride;
  const isMoving = isRiding(motion);
  const [alternative] = listAlightingCalls(
    trip,
    isMoving
      ? position.maxOffsetM
      : Math.max(endM, position.minOffsetM - getStopRadiusM(trip))
  );
  if (!isCertain || (ride.diversion?.alternative && !isLineKnown(ride)))
    return divertRide(ride, 'mayHavePassed', alternative);
  if (isMoving || position.source === 'user')
    return divertRide(ride, 'passed', alternative);
  const isWithinWalk =
    !motion ||
    getDistanceM(motion.fix, getDestinationCall(ride)) <=
      STATION_EXIT_RADIUS_M + motion.errorM;
  return divertRide(
    ride,
    isWithinWalk ? 'mayHavePassed' : 'passedUnobserved',
    alternative
  );
}

export function updateDestination(
  ride: OnboardRide,
  motion: Motion | null
): OnboardRide {
  return applyPassedStop(applySkippedStop(ride), motion);
}

export function findWarning(
  ride: OnboardRide,
  motion: Motion | null
): RideWarning | null {
  const { trip, destinationIndex, warning } = ride;
  const stop = getDestinationCall(ride);
  if (trip.isCancelled) return { type: 'cancelled', stop, alternative: null };
  if (motion && isOffLine(ride, motion)) {
    const isOnVehicle = isRiding(motion) || warning?.type === 'offLine';
    return isOnVehicle ? { type: 'offLine', stop, alternative: null } : null;
  }
  return !motion && hasVehicleLeftCall(trip, destinationIndex)
    ? { type: 'vehicleLeft', stop, alternative: null }
    : null;
}
