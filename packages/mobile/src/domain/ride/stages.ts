// The stage of a ride: the number of remaining stops, then the approach, then the arrival.

import type { EventTime } from '../transition';
import { isRiding } from './position/motion';
import { extrapolateOffsetM, isHalted } from './position/observations';
import {
  findCurrentCallIndex,
  findReachedCallIndex,
  getStopZone,
  hasLeftCall,
  STREET_STOP_RADIUS_M,
} from './position/stopZones';
import { DWELL_MS, getExpectedOffsetM } from './position/timeline';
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
  const previous = getStopZone(trip, getPreviousCallIndex(ride, stage));
  const destination = getStopZone(trip, ride.destinationIndex);
  if (stage === ARRIVAL_STAGE) return [destination.startM, destination.endM];
  return stage === APPROACH_STAGE
    ? [previous.innerEndM, destination.innerEndM]
    : [previous.startM, listRemainingCalls(ride)[0].offsetM];
}

/** Once a position is so old that the vehicle can have arrived, the approach follows its projection. */
function isApproachDue(
  ride: OnboardRide,
  hasGps: boolean,
  time: EventTime
): boolean {
  const { trip, position } = ride;
  const previousIndex = getPreviousCallIndex(ride, 1);
  const { startM, endM } = getStopZone(trip, previousIndex);
  const destinationM = getDestinationCall(ride).offsetM;
  const approachM = Math.max(endM, destinationM - APPROACH_DISTANCE_M);
  if (position.maxOffsetM < destinationM) return position.offsetM >= approachM;
  const { anchor, source, delayMs } = position;
  const isInZone = anchor.minOffsetM >= startM;
  const isPastPrevious = anchor.offsetM > trip.calls[previousIndex].offsetM;
  // Between close stops, a timetable allows no time for the dwell that is still ahead.
  const isDwellAhead =
    source !== 'schedule' && !isPastPrevious && !(isInZone && isHalted(anchor));
  const timeMs = time.wallTimeMs - delayMs - (isDwellAhead ? DWELL_MS : 0);
  // The timetable's error exceeds a short gap in GPS.
  const projectedM = Math.max(
    isPastPrevious ? extrapolateOffsetM(anchor, time.nowMs) : 0,
    hasGps ? 0 : getExpectedOffsetM(trip, timeMs),
    trip.vehicle?.offsetM ?? 0
  );
  return projectedM >= (isInZone ? endM : approachM);
}

/** Returns the stage at the likely position. While GPS shows travel, the arrival waits for a halt. */
export function getLikelyStage(
  ride: OnboardRide,
  motion: Motion | null,
  time: EventTime
): number {
  const reachedM = getReachedCall(ride).offsetM;
  const calls = listCountedCalls(ride).filter(call => call.offsetM > reachedM);
  if (calls.length > 0)
    return isApproachDue(ride, !!motion, time) ? APPROACH_STAGE : calls.length;
  if (!isRiding(motion)) return ARRIVAL_STAGE;
  const isPast = ride.position.minOffsetM >= getDestinationCall(ride).offsetM;
  return isPast ? ride.stage : APPROACH_STAGE;
}

/** Returns true when a measurement since the start of the stage is short of it. */
export function isStageRefuted(ride: OnboardRide): boolean {
  const { atMs, maxOffsetM } = ride.position.anchor;
  return atMs > ride.stageSinceMs && maxOffsetM < getStageInterval(ride)[0];
}

/** Returns true when a measurement shows it, and not only a projection. */
export function hasLeftPreviousCall(ride: OnboardRide): boolean {
  const { trip, position } = ride;
  return hasLeftCall(trip, position.anchor, getPreviousCallIndex(ride, 1));
}

/** The lookup compares only the stops up to the destination. Another line can branch after it. */
export function isLineKnown(ride: OnboardRide): boolean {
  if (ride.question || ride.lookupReason) return false;
  return (
    ride.tripMatch === 'confirmed' ||
    (!!ride.isLineIdentified && !ride.diversion)
  );
}

/** Returns true when the statement of the stage holds at every offset within the position's bounds. */
export function isStageCertain(ride: OnboardRide): boolean {
  const { anchor, minOffsetM, maxOffsetM, isReliable } = ride.position;
  const [fromM, toM] = getStageInterval(ride);
  if (!isReliable || !isLineKnown(ride)) return false;
  if (minOffsetM < fromM || maxOffsetM > toM) return false;
  if (ride.stage !== ARRIVAL_STAGE)
    return !listRemainingCalls(ride).some(call => call.followsOmittedCall);
  // Within the zone of a station, a train can be in the tunnel, or can have closed its doors.
  return (
    isHalted(anchor) &&
    findCurrentCallIndex(ride.trip, anchor.offsetM) !== null &&
    maxOffsetM - minOffsetM <= 2 * STREET_STOP_RADIUS_M
  );
}
