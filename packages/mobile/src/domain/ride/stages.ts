// The stage of a ride: the number of remaining stops, then the approach, then the arrival.

import { isRiding, MIN_ERROR_M } from './position/motion';
import { isBraking, isHalted, projectOffsetM } from './position/observations';
import {
  findReachedCallIndex,
  getStopZone,
  hasLeftCall,
  PLATFORM_RADIUS_M,
} from './position/stopZones';
import { DWELL_MS } from './position/timeline';
import type { Motion, RideCall } from './position/types';
import { getDestinationCall, getRideOffsetM } from './selectors';
import type { OnboardRide, RideBase, RideState } from './types';

export const APPROACH_STAGE = 0;
export const ARRIVAL_STAGE = -1;
/** The first stage that vibrates and notifies. */
export const FIRST_ALERT_STAGE = 2;
export const APPROACH_DISTANCE_M = 300;

/** Returns the served calls after the boarding call. The last is the destination. */
export function listCountedCalls(ride: RideBase): RideCall[] {
  const destination = getDestinationCall(ride);
  return ride.trip.calls
    .slice(ride.boardingIndex + 1, ride.destinationIndex + 1)
    .filter(call => !call.isSkipped || call === destination);
}

/** Returns the calls that the vehicle has not reached. It always includes the destination. */
export function listRemainingCalls(ride: OnboardRide): RideCall[] {
  return listCountedCalls(ride).slice(-Math.max(1, ride.stage));
}

/** Returns the last served call before the remaining ones at `stage`. */
export function getPreviousCallIndex(ride: RideBase, stage: number): number {
  const call = listCountedCalls(ride).reverse()[Math.max(1, stage)];
  return call ? ride.trip.calls.indexOf(call) : ride.boardingIndex;
}

/** Returns the call that the user is at or has last left. */
export function getReachedCall(ride: RideState): RideCall {
  return ride.trip.calls[findReachedCallIndex(ride.trip, getRideOffsetM(ride))];
}

/** Returns the offsets between which the statement of the ride's stage is true. */
function getStageInterval(ride: OnboardRide): [fromM: number, toM: number] {
  const { trip, stage } = ride;
  const index =
    stage === ARRIVAL_STAGE
      ? ride.destinationIndex
      : getPreviousCallIndex(ride, stage);
  const { startM, innerEndM, endM } = getStopZone(trip, index);
  if (stage === APPROACH_STAGE)
    return [innerEndM, getStopZone(trip, ride.destinationIndex).innerEndM];
  const { offsetM } = trip.calls[index];
  return [
    Math.max(startM, offsetM - PLATFORM_RADIUS_M),
    stage === ARRIVAL_STAGE
      ? Math.min(endM, offsetM + PLATFORM_RADIUS_M)
      : listRemainingCalls(ride)[0].offsetM,
  ];
}

/** Returns true when a measurement shows it, and not only a projection. */
export function hasLeftPreviousCall(ride: OnboardRide): boolean {
  const { anchor } = ride.position;
  const index = getPreviousCallIndex(ride, 1);
  const isLeaving =
    !isHalted(anchor) &&
    !isBraking(anchor) &&
    anchor.offsetM > ride.trip.calls[index].offsetM + MIN_ERROR_M;
  return isLeaving || hasLeftCall(ride.trip, anchor, index);
}

/** Returns the fewest halts before the destination. A bus can pass one stop, unless it is braking for it. */
function countHaltsAhead(ride: OnboardRide, stopCount: number): number {
  const { anchor } = ride.position;
  const isBus = ride.trip.mode === 'bus';
  if (stopCount > 1) return stopCount - (isBus ? 2 : 1);
  return isHalted(anchor) || (isBus && !isBraking(anchor)) ? 0 : 1;
}

/**
 * A measurement can be older than the run between two stops. The alert waits for the next one, but
 * only until a vehicle that makes the fewest halts would have to brake for the destination.
 */
function isApproachDue(ride: OnboardRide, stopCount: number, nowMs: number) {
  const { trip, position } = ride;
  const previousIndex = getPreviousCallIndex(ride, 1);
  const destinationM = getDestinationCall(ride).offsetM;
  const approachM = Math.max(
    getStopZone(trip, previousIndex).endM,
    destinationM - APPROACH_DISTANCE_M
  );
  const { anchor, source, offsetM, maxOffsetM } = position;
  if (source === 'schedule' || maxOffsetM < destinationM)
    return offsetM >= approachM;
  if (Math.max(offsetM, trip.vehicle?.offsetM ?? 0) >= approachM) return true;
  if (hasLeftPreviousCall(ride))
    return projectOffsetM(anchor, nowMs) >= approachM;
  const dwellMs = DWELL_MS * countHaltsAhead(ride, stopCount);
  return projectOffsetM(anchor, nowMs - dwellMs) >= destinationM;
}

/** Returns the stage at the likely position. While GPS shows travel, the arrival waits for a halt. */
export function getLikelyStage(
  ride: OnboardRide,
  motion: Motion | null,
  nowMs: number
): number {
  const { stage, position, log } = ride;
  const reachedM = getReachedCall(ride).offsetM;
  const { length } = listCountedCalls(ride).filter(
    call => call.offsetM > reachedM
  );
  if (length > 0)
    return isApproachDue(ride, length, nowMs) ? APPROACH_STAGE : length;
  if (isRiding(motion))
    return position.offsetM >= getDestinationCall(ride).offsetM
      ? stage
      : APPROACH_STAGE;
  // A vehicle that is still moving can need the signal that the approach alert asks for.
  const needsAlert =
    stage > APPROACH_STAGE ||
    (stage === APPROACH_STAGE &&
      !log.progress?.isConfirmed &&
      hasLeftPreviousCall(ride));
  return needsAlert && !isHalted(position.anchor)
    ? APPROACH_STAGE
    : ARRIVAL_STAGE;
}

/** Returns true when a measurement since the start of the stage is short of it. */
export function isStageRefuted(ride: OnboardRide): boolean {
  const { anchor } = ride.position;
  // A user who has heard the approach must not take a halt at the previous stop for their own.
  const isApproachHalted = ride.stage === APPROACH_STAGE && isHalted(anchor);
  const offsetM = isApproachHalted ? anchor.offsetM : anchor.maxOffsetM;
  return anchor.atMs > ride.stageSinceMs && offsetM < getStageInterval(ride)[0];
}

/** The lookup compares only the stops up to the destination. Another line can branch after it. */
export function isLineKnown(ride: OnboardRide): boolean {
  if (ride.question?.type === 'vehicle' || ride.lookupReason) return false;
  return (
    ride.tripMatch === 'confirmed' ||
    (!!ride.isLineIdentified && !ride.diversion)
  );
}

/** Returns true when the statement of the stage holds at every offset within the position's bounds. */
export function isStageCertain(ride: OnboardRide): boolean {
  const { anchor, minOffsetM, maxOffsetM, isReliable } = ride.position;
  const [fromM, toM] = getStageInterval(ride);
  if (!isReliable || !isLineKnown(ride) || ride.question) return false;
  if (minOffsetM < fromM || maxOffsetM > toM) return false;
  return ride.stage === ARRIVAL_STAGE
    ? isHalted(anchor)
    : !listRemainingCalls(ride).some(call => call.followsOmittedCall);
}
