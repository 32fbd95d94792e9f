// Moves the destination when the vehicle skips it or has passed it, and derives the warnings.

import { getDistanceM } from '@shoreline/shared';
import { hasSurfaced, isInterrupted, isRiding } from './position/motion';
import {
  LINE_TOLERANCE_M,
  observeFix,
  STATION_EXIT_RADIUS_M,
} from './position/observations';
import { getStopRadiusM, getStopZone, hasLeftCall } from './position/stopZones';
import type { Motion, RideCall } from './position/types';
import {
  findNearestCall,
  getDestinationCall,
  isSameStop,
  listAlightingCalls,
} from './selectors';
import { isLineKnown, listCountedCalls } from './stages';
import type { OnboardRide, RideBase, RideWarning } from './types';

/** Returns true when the user slowed at the destination, or has come out of it. A station's exit can be nearer to another station. */
export function hasHaltedAtDestination(
  ride: RideBase,
  motion: Motion | null
): boolean {
  if (motion?.mode !== 'slow') return false;
  const { trip, plan } = ride;
  const point = motion.modeStart;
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
export function isOffLine(ride: OnboardRide, motion: Motion | null): boolean {
  return motion !== null && ride.observation.atMs < motion.fix.timestampMs;
}

export function setDestination(ride: OnboardRide, call: RideCall): OnboardRide {
  const movedRide = {
    ...ride,
    destinationIndex: ride.trip.calls.indexOf(call),
  };
  return {
    ...movedRide,
    stage: listCountedCalls(movedRide).length,
    log: { ...ride.log, progress: undefined },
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

export function applySkippedStop(ride: OnboardRide): OnboardRide {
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
export function applyPassedStop(
  ride: OnboardRide,
  motion: Motion | null
): OnboardRide {
  const { trip, position, diversion } = ride;
  const { source, offsetM, minOffsetM, maxOffsetM } = position;
  const { endM } = getStopZone(trip, ride.destinationIndex);
  // Travel soon moves the bounds past the stop. For a stationary user, the likely offset is all the evidence.
  const isPast =
    (source === 'gps' || source === 'user') &&
    (hasSurfaced(motion) ? offsetM : minOffsetM) > endM &&
    !hasHaltedAtDestination(ride, motion);
  if (!isPast || ride.lookupReason || diversion?.alternative === null)
    return ride;

  const [alternative] = listAlightingCalls(
    trip,
    isRiding(motion)
      ? maxOffsetM
      : Math.max(endM, minOffsetM - getStopRadiusM(trip))
  );
  // A slow user can have alighted at the destination, and walked on without GPS.
  const isCertain =
    (isRiding(motion) || source === 'user') && isLineKnown(ride);
  return divertRide(ride, isCertain ? 'passed' : 'mayHavePassed', alternative);
}

/** An isolated fix can be an outlier, so it gives a warning and does not move the position. */
function observeIsolatedFix(ride: OnboardRide, nowMs: number) {
  const { trip, motion, observation, position } = ride;
  return motion?.mode === 'unknown' && isInterrupted(motion, nowMs)
    ? observeFix(trip, motion, observation, position.offsetM)
    : null;
}

export function findWarning(
  ride: OnboardRide,
  motion: Motion | null,
  nowMs: number
): RideWarning | null {
  const { trip, destinationIndex } = ride;
  const stops = { stop: getDestinationCall(ride), alternative: null };
  if (trip.isCancelled) return { type: 'cancelled', ...stops };
  const isOnVehicle = isRiding(motion) || ride.warning?.type === 'offLine';
  if (isOnVehicle && isOffLine(ride, motion))
    return { type: 'offLine', ...stops };
  const match = observeIsolatedFix(ride, nowMs);
  if (match && hasLeftCall(trip, match, destinationIndex)) {
    const [alternative = null] = listAlightingCalls(trip, match.minOffsetM);
    return { type: 'mayHavePassed', ...stops, alternative };
  }
  return !motion && hasLeftCall(trip, trip.vehicle, destinationIndex)
    ? { type: 'vehicleLeft', ...stops }
    : null;
}
