// The cached trip, and its updates from the API.

import { getTripShape, type StopCall, type Trip } from '@shoreline/shared';
import type { EventTime } from '../transition';
import { observeVehicle } from './position/observations';
import { createTimeline, getObservedDelayMs } from './position/timeline';
import type { RideCall, RideTrip } from './position/types';

/** A vehicle that seems earlier than this is still on its previous trip. */
const MAX_EARLINESS_MS = 5 * 60_000;

/** `trip` can be of any age, so its vehicle is omitted and its predictions are not live. */
export function toRideTrip(trip: Trip): RideTrip {
  const shape = getTripShape(trip);
  const calls = trip.calls.map((call, index) => ({
    ...call,
    offsetM: shape.calls[index].offsetM,
  }));
  return {
    ...trip,
    shape,
    calls: createTimeline(calls),
    vehicle: null,
    hasStopStatus: false,
    predictedAtMs: null,
  };
}

/** `facts` and `booking` are static, so only their presence is compared. */
function hasChanged(call: RideCall, polledCall: StopCall): boolean {
  return (Object.keys(polledCall) as (keyof StopCall)[]).some(
    key => call[key] !== polledCall[key] && !(call[key] instanceof Object)
  );
}

/** A call that has lost its prediction keeps the last one. `stopId` is not compared, because a platform change replaces it. */
function mergeCall(call: RideCall, polledCalls: StopCall[]): RideCall {
  const polledCall = polledCalls.find(
    ({ stopSequence, name }) =>
      stopSequence === call.stopSequence && name === call.name
  );
  if (!polledCall || !hasChanged(call, polledCall)) return call;
  const isLastKnown =
    !polledCall.realtime && (call.realtime || call.isLastKnown === true);
  return isLastKnown
    ? { ...call, isSkipped: polledCall.isSkipped, realtime: false, isLastKnown }
    : { ...call, isLastKnown, ...polledCall };
}

/** Applies `polledTrip`, which the API has just returned, without changing the call indexes. */
export function mergeTrip(
  trip: RideTrip,
  polledTrip: Trip,
  time: EventTime
): RideTrip {
  const { alerts, isCancelled, calls, vehicle } = polledTrip;
  const mergedCalls = trip.calls.map(call => mergeCall(call, calls));
  const mergedTrip = {
    ...trip,
    alerts,
    isCancelled,
    calls: mergedCalls.every((call, index) => call === trip.calls[index])
      ? trip.calls
      : createTimeline(mergedCalls),
    hasStopStatus: trip.hasStopStatus || vehicle?.isAtStop === true,
    predictedAtMs: calls.some(call => call.realtime)
      ? time.nowMs
      : trip.predictedAtMs,
  };
  const observation = vehicle && observeVehicle(mergedTrip, vehicle, time);
  const isOnTrip =
    observation &&
    (trip.vehicle ||
      getObservedDelayMs(mergedTrip, observation, time) >= -MAX_EARLINESS_MS);
  return isOnTrip ? { ...mergedTrip, vehicle: observation } : mergedTrip;
}

export function toLiveTrip(trip: Trip, time: EventTime): RideTrip {
  return mergeTrip(toRideTrip(trip), trip, time);
}

/** Keeps the stops and running times of `trip`, and discards what is specific to its vehicle. */
export function detachTrip(trip: RideTrip): RideTrip {
  return {
    ...trip,
    calls: trip.calls.map(call => ({ ...call, isSkipped: false })),
    isCancelled: false,
    vehicle: null,
    predictedAtMs: null,
  };
}
