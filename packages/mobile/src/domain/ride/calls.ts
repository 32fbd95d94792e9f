import type { RideLeg } from '@shoreline/shared';
import { listRiddenCalls } from '../routes/rideTiming';
import type { RideCall, RideState } from './types';

export function isOnBoard({ status }: RideState): boolean {
  return status === 'onboard' || status === 'approaching';
}

/** Returns true when the vehicle is past the destination, and no other stop has replaced it. */
export function isDestinationBehind({ notices }: RideState): boolean {
  return notices.includes('passed') || notices.includes('vehicleLeft');
}

export function hasEndedAtDestination(state: RideState): boolean {
  return state.remainingStops === 0 && !isDestinationBehind(state);
}

export function getBoardingCall({ trip, boardingIndex }: RideState): RideCall {
  return trip.calls[boardingIndex];
}

export function getDestinationCall({
  trip,
  destinationIndex,
}: RideState): RideCall {
  return trip.calls[destinationIndex];
}

/** Returns the served calls that the vehicle has not reached, up to and including the destination. */
export function listRemainingCalls({
  trip,
  progress,
  destinationIndex,
}: Pick<RideState, 'trip' | 'progress' | 'destinationIndex'>): RideCall[] {
  return trip.calls.filter(
    (call, index) =>
      index > progress &&
      (index === destinationIndex ||
        (index < destinationIndex && !call.isSkipped))
  );
}

export function getLegDepartureMs(leg: RideLeg): number {
  return Date.parse(listRiddenCalls(leg)[0].expectedDepartureAt);
}
