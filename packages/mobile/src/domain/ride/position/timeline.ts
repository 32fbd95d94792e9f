// A model of when the vehicle is at each offset, from the trip's expected times.

import { clampValue, type StopCall } from '@shoreline/shared';
import type { RideCall } from './types';

const DWELL_MS = 25_000;
const MAX_DWELL_SHARE = 0.4;

type MeasuredCall = StopCall & { offsetM: number };

/** A timetable in whole minutes gives consecutive calls one time. These are spread by distance up to the next time. */
function spreadEqualTimes(calls: RideCall[]): RideCall[] {
  return calls.map(call => {
    const first = calls.find(other => other.departureMs === call.arrivalMs);
    const next = calls.find(other => other.arrivalMs > call.arrivalMs);
    if (!first || !next || call.departureMs > call.arrivalMs) return call;
    const fraction =
      (call.offsetM - first.offsetM) / (next.offsetM - first.offsetM || 1);
    const timeMs =
      call.arrivalMs + fraction * (next.arrivalMs - call.arrivalMs);
    return { ...call, arrivalMs: timeMs, departureMs: timeMs };
  });
}

/** A feed drops the predictions of the calls behind its vehicle. They take the delay of the first predicted call, so that running times stay true. */
function listExpectedTimes(calls: MeasuredCall[]): RideCall[] {
  const predictedCall =
    calls.find(call => call.realtime) ??
    calls.find(call => call.isLastKnown) ??
    calls[0];
  const delayMs =
    Date.parse(predictedCall.expectedArrivalAt) -
    Date.parse(predictedCall.scheduledArrivalAt);
  return calls.map(call => {
    const timeMs = Date.parse(call.scheduledArrivalAt) + delayMs;
    const isBehind = call.offsetM < predictedCall.offsetM;
    return {
      ...call,
      arrivalMs: isBehind ? timeMs : Date.parse(call.expectedArrivalAt),
      departureMs: isBehind ? timeMs : Date.parse(call.expectedDepartureAt),
    };
  });
}

/** Returns `calls` with times that never decrease, and with a dwell at each call that the timetable gives none. */
export function createTimeline(calls: MeasuredCall[]): RideCall[] {
  let departureMs = 0;
  const orderedCalls = listExpectedTimes(calls).map(call => {
    const arrivalMs = Math.max(departureMs, call.arrivalMs);
    departureMs = Math.max(arrivalMs, call.departureMs);
    return { ...call, arrivalMs, departureMs };
  });
  return spreadEqualTimes(orderedCalls).map((call, index, spreadCalls) => {
    const next = spreadCalls[index + 1];
    if (!next || call.departureMs > call.arrivalMs) return call;
    const dwellMs = Math.min(
      DWELL_MS,
      MAX_DWELL_SHARE * (next.arrivalMs - call.arrivalMs)
    );
    return { ...call, departureMs: call.arrivalMs + dwellMs };
  });
}

/** A vehicle at a call has its dwell still to come, and does not leave the first call early. */
export function getDelayAtCallMs(call: RideCall, wallTimeMs: number): number {
  if (wallTimeMs < call.arrivalMs && call.offsetM > 0)
    return wallTimeMs - call.arrivalMs;
  const dwellMs = Math.min(DWELL_MS, call.departureMs - call.arrivalMs);
  return Math.max(0, wallTimeMs + dwellMs - call.departureMs);
}

export function getExpectedTimeMs(calls: RideCall[], offsetM: number): number {
  const nextIndex = calls.findIndex(call => call.offsetM > offsetM);
  if (nextIndex < 0) return calls[calls.length - 1].arrivalMs;
  if (nextIndex === 0) return calls[0].departureMs;
  const [previous, next] = [calls[nextIndex - 1], calls[nextIndex]];
  const fraction =
    (offsetM - previous.offsetM) / (next.offsetM - previous.offsetM);
  return (
    previous.departureMs + fraction * (next.arrivalMs - previous.departureMs)
  );
}

export function getExpectedOffsetM(
  calls: RideCall[],
  wallTimeMs: number
): number {
  const nextIndex = calls.findIndex(call => call.arrivalMs > wallTimeMs);
  if (nextIndex < 0) return calls[calls.length - 1].offsetM;
  if (nextIndex === 0) return calls[0].offsetM;
  const [previous, next] = [calls[nextIndex - 1], calls[nextIndex]];
  const fraction = clampValue(
    (wallTimeMs - previous.departureMs) /
      (next.arrivalMs - previous.departureMs),
    0,
    1
  );
  return previous.offsetM + fraction * (next.offsetM - previous.offsetM);
}
