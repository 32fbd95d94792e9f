// Converts coordinates to progress. A trip has no shape, so a segment is the line between two calls.

import {
  getDistanceM,
  type Coordinates,
  type TransitLine,
  type VehiclePosition,
} from '@shoreline/shared';
import { getDelayAtMs } from './timeline';
import type { RideTrip, TimedProgress } from './types';

/** `departureM` exceeds `arrivalM`, so that GPS jitter at a stop is not a departure. `exitM` includes a station's exits. */
const STREET_STOP_RADII = { arrivalM: 40, departureM: 70, exitM: 120 };
const STATION_RADII = { arrivalM: 120, departureM: 180, exitM: 350 };

/** The cost of each second between a candidate and the predicted progress. It separates the passes of a loop. */
const TIME_COST_M_PER_SEC = 1.5;
/** The cost of moving back a segment, or of omitting one between consecutive positions. */
const JUMP_COST_M = 200;
const MAX_CONSECUTIVE_INTERVAL_MS = 15_000;
const MIN_OFF_LINE_DEVIATION_M = 250;

interface Observation extends Coordinates {
  atMs: number;
  accuracyM: number;
}

export interface TripMatch {
  progress: number;
  isOnLine: boolean;
}

export function getStopRadii({ mode }: TransitLine) {
  return mode === 'subway' || mode === 'train' || mode === 'ferry'
    ? STATION_RADII
    : STREET_STOP_RADII;
}

function matchSegment(trip: RideTrip, index: number, observation: Observation) {
  const { arrivalM, departureM } = getStopRadii(trip);
  const lengthM = getDistanceM(trip.calls[index], trip.calls[index + 1]);
  const fromStartM = getDistanceM(trip.calls[index], observation);
  const toEndM = getDistanceM(observation, trip.calls[index + 1]);
  const deviationM = (fromStartM + toEndM - lengthM) / 2;

  let fraction = fromStartM / (fromStartM + toEndM);
  if (toEndM <= Math.min(arrivalM, fromStartM / 2)) fraction = 1;
  else if (fromStartM <= departureM + observation.accuracyM) fraction = 0;

  return {
    progress: index + fraction,
    deviationM,
    isOnLine: deviationM <= Math.max(MIN_OFF_LINE_DEVIATION_M, lengthM / 2),
  };
}

/** Returns the progress at or after `firstIndex` that best fits `observation` and the time since `previous`. */
export function matchObservation(
  trip: RideTrip,
  firstIndex: number,
  observation: Observation,
  previous: TimedProgress
): TripMatch {
  const { atMs } = observation;
  const previousIndex = Math.min(
    Math.floor(previous.progress),
    trip.calls.length - 2
  );
  const previousDelayMs = getDelayAtMs(trip.calls, previous);
  const isConsecutive =
    Math.abs(atMs - previous.atMs) <= MAX_CONSECUTIVE_INTERVAL_MS;

  let best = { progress: previous.progress, isOnLine: false, costM: Infinity };
  for (let index = firstIndex; index < trip.calls.length - 1; index += 1) {
    const { progress, deviationM, isOnLine } = matchSegment(
      trip,
      index,
      observation
    );
    const timeErrorSec =
      Math.abs(getDelayAtMs(trip.calls, { progress, atMs }) - previousDelayMs) /
      1000;
    const isJump =
      index < previousIndex || (isConsecutive && index > previousIndex + 1);
    const costM =
      deviationM +
      timeErrorSec * TIME_COST_M_PER_SEC +
      (isJump ? JUMP_COST_M : 0);
    if (costM >= best.costM) continue;
    best = {
      progress:
        index < previousIndex
          ? progress
          : Math.max(progress, previous.progress),
      isOnLine,
      costM,
    };
  }
  return best;
}

/** Returns the progress of `vehicle`, or null when it is not on the trip. */
export function matchVehicle(
  trip: RideTrip,
  vehicle: VehiclePosition,
  previous: TimedProgress | null
): number | null {
  const observation = {
    ...vehicle,
    atMs: Date.parse(vehicle.measuredAt),
    accuracyM: 0,
  };
  const index = trip.calls.findIndex(
    call => call.stopSequence === vehicle.stopSequence
  );
  if (index < 0) {
    const start = { progress: 0, atMs: trip.calls[0].departureMs };
    const match = matchObservation(trip, 0, observation, previous ?? start);
    return match.isOnLine ? match.progress : null;
  }
  const progress =
    vehicle.isAtStop || index === 0
      ? index
      : matchSegment(trip, index - 1, observation).progress;
  // A regression of less than one segment is jitter.
  return previous && previous.progress - progress < 1
    ? Math.max(progress, previous.progress)
    : progress;
}
