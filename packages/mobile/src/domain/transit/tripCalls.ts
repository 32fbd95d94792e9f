import type { RideLeg, StopCall, Trip } from '@shoreline/shared';

/** Returns the calls at which a passenger who boards at `fromStopSequence` can alight. */
export function listDestinationCalls(
  { calls, isCancelled }: Trip,
  fromStopSequence: number
): StopCall[] {
  const boardingIndex = calls.findIndex(
    call => call.stopSequence === fromStopSequence && !call.isSkipped
  );
  if (isCancelled || boardingIndex < 0) return [];
  return calls
    .slice(boardingIndex + 1)
    .filter(call => call.allowsDropOff && !call.isSkipped);
}

export function createRideLeg(
  trip: Trip,
  fromStopSequence: number,
  destination: StopCall
): RideLeg {
  return {
    type: 'ride',
    trip,
    fromStopSequence,
    toStopSequence: destination.stopSequence,
  };
}

/** Returns the ride on `trip` to the stop of `destination`, a call of another trip, or null when `trip` does not serve it. */
export function findRideLeg(
  trip: Trip,
  fromStopSequence: number,
  destination: StopCall
): RideLeg | null {
  const calls = listDestinationCalls(trip, fromStopSequence);
  // The trips can use different platforms of one station.
  const call =
    calls.find(({ stopId }) => stopId === destination.stopId) ??
    calls.find(({ name }) => name === destination.name);
  return call ? createRideLeg(trip, fromStopSequence, call) : null;
}
