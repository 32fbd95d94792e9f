// The stage of a ride: the number of remaining stops, then the approach, then the arrival.

import { isRiding, isWalking } from './position/motion';
import { hasSurfaced } from './position/observations';
import { findReachedCallIndex, getStopZone } from './position/stopZones';
import type { RideCall } from './position/types';
import { getDestinationCall, getRideOffsetM } from './selectors';
import type { OnboardRide, RideBase, RideState } from './types';

export const APPROACH_STAGE = 0;
export const ARRIVAL_STAGE = -1;
/** The first stage that vibrates and notifies. */
export const FIRST_ALERT_STAGE = 2;
export const APPROACH_DISTANCE_M = 300;
/** With wider bounds, the vehicle can have closed its doors and left. */
const MAX_ARRIVAL_BOUNDS_M = 110;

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

/** An old position starts the approach as soon as the vehicle can have reached the destination. */
function getStageAtOffset(ride: OnboardRide, offsetM: number): number {
  const { trip, position } = ride;
  const reachedCall = trip.calls[findReachedCallIndex(trip, offsetM)];
  const stopCount = listCountedCalls(ride).filter(
    call => call.offsetM > reachedCall.offsetM
  ).length;
  if (stopCount === 0) return ARRIVAL_STAGE;
  const isApproaching =
    stopCount === 1 &&
    offsetM >= getStopZone(trip, getPreviousCallIndex(ride, 1)).endM &&
    (ride.stage <= APPROACH_STAGE ||
      Math.max(offsetM + APPROACH_DISTANCE_M, position.reachableOffsetM) >=
        getDestinationCall(ride).offsetM);
  return isApproaching ? APPROACH_STAGE : stopCount;
}

function mayBeOnFoot({ observation, motion }: OnboardRide): boolean {
  return (
    observation?.source === 'gps' &&
    motion !== null &&
    (isWalking(motion) || hasSurfaced(motion))
  );
}

/** By GPS, an approach needs travel toward the stop, and an arrival needs a halt. */
function limitStage(ride: OnboardRide, stage: number): number {
  const { position, motion } = ride;
  if (position.source !== 'gps' || !motion) return stage;
  if (isRiding(motion))
    return position.minOffsetM < getDestinationCall(ride).offsetM
      ? Math.max(APPROACH_STAGE, stage)
      : ride.stage;
  return stage === APPROACH_STAGE && !isWalking(motion) ? 1 : stage;
}

/** The stage goes back only when a measurement contradicts it by more than its error. */
export function getNextStage(ride: OnboardRide): number {
  const { position, stage } = ride;
  const likelyStage = getStageAtOffset(ride, position.offsetM);
  if (likelyStage < stage)
    return Math.min(stage, limitStage(ride, likelyStage));
  const isContradicted =
    position.source !== 'schedule' &&
    getStageAtOffset(ride, position.offsetM + 2 * position.errorM) > stage;
  const mayHaveAlighted =
    position.source === 'gps' &&
    !isRiding(ride.motion) &&
    likelyStage <= APPROACH_STAGE;
  return isContradicted && !mayHaveAlighted ? likelyStage : stage;
}

/** The lookup compares the stops up to the destination. After it, a line can branch. */
export function isLineKnown(ride: OnboardRide): boolean {
  const { question, lookupReason, diversion, tripMatch } = ride;
  return (
    !question && !lookupReason && (!diversion || tripMatch === 'confirmed')
  );
}

/** Returns true when the statement of the stage holds at every offset within the position's bounds. */
export function isStageCertain(ride: OnboardRide): boolean {
  if (!isLineKnown(ride) || mayBeOnFoot(ride)) return false;
  const { trip, stage, position } = ride;
  const { minOffsetM, maxOffsetM } = position;
  const previous = getStopZone(trip, getPreviousCallIndex(ride, stage));
  const destination = getStopZone(trip, ride.destinationIndex);
  if (stage === ARRIVAL_STAGE)
    return (
      minOffsetM >= destination.startM &&
      maxOffsetM <= destination.endM &&
      maxOffsetM - minOffsetM <= MAX_ARRIVAL_BOUNDS_M
    );
  if (listRemainingCalls(ride).some(call => call.followsOmittedCall))
    return false;
  if (stage === APPROACH_STAGE)
    return (
      minOffsetM >= previous.innerEndM && maxOffsetM <= destination.innerEndM
    );
  return (
    minOffsetM >= previous.startM &&
    maxOffsetM < listRemainingCalls(ride)[0].offsetM
  );
}
