// A model of when the vehicle is at each offset, from the trip's expected times.

import { clampValue, type StopCall } from '@shoreline/shared';
import type { EventTime } from '../../transition';
import { findCurrentCallIndex } from './stopZones';
import type { Observation, RideCall, RideTrip } from './types';

export const DWELL_MS = 25_000;
const MAX_DWELL_SHARE = 0.4;

type MeasuredCall = StopCall & { offsetM: number };
type Interval = [start: number, end: number];

/** Maps `value` linearly from the first interval to the second, and clamps it. */
function mapInterval(value: number, [from, to]: Interval, target: Interval) {
  const fraction = clampValue((value - from) / (to - from || 1), 0, 1);
  return target[0] + fraction * (target[1] - target[0]);
}

/** A feed drops the predictions of the calls behind its vehicle. They take the delay of the first predicted call, so that running times stay true. */
function listExpectedTimes(calls: MeasuredCall[]) {
  const predictedCall =
    calls.find(call => call.realtime) ??
    calls.find(call => call.isLastKnown) ??
    calls[0];
  const delayMs =
    Date.parse(predictedCall.expectedArrivalAt) -
    Date.parse(predictedCall.scheduledArrivalAt);
  let departureMs = 0;
  return calls.map(call => {
    const isBehind = call.offsetM < predictedCall.offsetM;
    const timesMs = isBehind
      ? [Date.parse(call.scheduledArrivalAt) + delayMs]
      : [call.expectedArrivalAt, call.expectedDepartureAt].map(Date.parse);
    const arrivalMs = Math.max(departureMs, timesMs[0]);
    departureMs = Math.max(departureMs, ...timesMs);
    return { offsetM: call.offsetM, arrivalMs, departureMs };
  });
}

/** Returns `calls` with times that never decrease, and with a dwell at each call that the timetable gives none. */
export function createTimeline(calls: MeasuredCall[]): RideCall[] {
  const times = listExpectedTimes(calls);
  // A timetable in whole minutes gives consecutive calls one time. They are spread by distance.
  const arrivalsMs = times.map(({ offsetM, arrivalMs }) => {
    const first = times.find(other => other.departureMs === arrivalMs);
    const next = times.find(other => other.arrivalMs > arrivalMs);
    if (!first || !next) return arrivalMs;
    const offsetsM: Interval = [first.offsetM, next.offsetM];
    return mapInterval(offsetM, offsetsM, [arrivalMs, next.arrivalMs]);
  });
  return calls.map((call, index) => {
    let { arrivalMs, departureMs } = times[index];
    if (arrivalMs === departureMs) {
      arrivalMs = arrivalsMs[index];
      const intervalMs = (arrivalsMs[index + 1] ?? arrivalMs) - arrivalMs;
      departureMs =
        arrivalMs + Math.min(DWELL_MS, MAX_DWELL_SHARE * intervalMs);
    }
    return { ...call, arrivalMs, departureMs };
  });
}

/** Returns the first call that `isAhead` and the call before it, or the two calls at that end of the trip. */
function findCallPair(calls: RideCall[], isAhead: (call: RideCall) => boolean) {
  const index = calls.findIndex(isAhead);
  return index < 0 ? calls.slice(-2) : calls.slice(Math.max(0, index - 1));
}

export function getExpectedOffsetM({ calls }: RideTrip, wallTimeMs: number) {
  const [from, to] = findCallPair(calls, call => call.arrivalMs > wallTimeMs);
  const timesMs: Interval = [from.departureMs, to.arrivalMs];
  return mapInterval(wallTimeMs, timesMs, [from.offsetM, to.offsetM]);
}

/** Returns how much later `observation` is than the trip's expected times. */
export function getObservedDelayMs(
  trip: RideTrip,
  { offsetM, atMs }: Observation,
  { nowMs, wallTimeMs }: EventTime
): number {
  const timeMs = wallTimeMs - (nowMs - atMs);
  const callIndex = findCurrentCallIndex(trip, offsetM);
  if (callIndex === null) {
    const [from, to] = findCallPair(trip.calls, call => call.offsetM > offsetM);
    const timesMs: Interval = [from.departureMs, to.arrivalMs];
    return timeMs - mapInterval(offsetM, [from.offsetM, to.offsetM], timesMs);
  }
  // A vehicle at a call has its dwell still to come, and does not leave the first call early.
  const { arrivalMs, departureMs } = trip.calls[callIndex];
  if (timeMs < arrivalMs && callIndex > 0) return timeMs - arrivalMs;
  return Math.max(0, timeMs - Math.max(arrivalMs, departureMs - DWELL_MS));
}
