// The cached trip, and conversion between its expected times and progress.

import type { StopCall, Trip } from '@shoreline/shared';
import type { RideCall, RideTrip, TimedProgress } from './types';

function toRideCalls(calls: StopCall[]): RideCall[] {
  let departureMs = 0;
  return calls.map(call => {
    const arrivalMs = Math.max(departureMs, Date.parse(call.expectedArrivalAt));
    departureMs = Math.max(arrivalMs, Date.parse(call.expectedDepartureAt));
    return { ...call, arrivalMs, departureMs };
  });
}

export function toRideTrip({ vehicle, calls, ...trip }: Trip): RideTrip {
  return { ...trip, calls: toRideCalls(calls) };
}

export function hasRealtimeData({ calls, isCancelled }: Trip): boolean {
  return isCancelled || calls.some(call => call.realtime || call.isSkipped);
}

/**
 * Updates the calls of `cachedTrip` without changing their indices. A response with no realtime
 * data, as when the agency's feed fails, leaves the last known delays and skipped stops.
 */
export function mergeTrip(cachedTrip: RideTrip, polledTrip: Trip): RideTrip {
  const { alerts, isCancelled } = polledTrip;
  if (!hasRealtimeData(polledTrip)) return { ...cachedTrip, alerts };
  const calls = cachedTrip.calls.map(
    call =>
      polledTrip.calls.find(
        ({ stopSequence, stopId }) =>
          stopSequence === call.stopSequence && stopId === call.stopId
      ) ?? call
  );
  return { ...cachedTrip, alerts, isCancelled, calls: toRideCalls(calls) };
}

/** Returns how much later `atMs` is than the expected time at `progress`. */
export function getDelayAtMs(
  calls: RideCall[],
  { progress, atMs }: TimedProgress
): number {
  const index = Math.floor(progress);
  const { arrivalMs, departureMs } = calls[index];
  const expectedAtMs =
    progress === index
      ? Math.min(Math.max(atMs, arrivalMs), departureMs)
      : departureMs +
        (progress - index) * (calls[index + 1].arrivalMs - departureMs);
  return atMs - expectedAtMs;
}

export function getExpectedProgress(calls: RideCall[], timeMs: number): number {
  const nextIndex = calls.findIndex(call => call.arrivalMs > timeMs);
  if (nextIndex < 0) return calls.length - 1;
  if (nextIndex === 0) return 0;
  const { departureMs } = calls[nextIndex - 1];
  if (timeMs <= departureMs) return nextIndex - 1;
  return (
    nextIndex -
    1 +
    (timeMs - departureMs) / (calls[nextIndex].arrivalMs - departureMs)
  );
}
