// Derives progress and the stop count from the measurements or, without them, from the timetable.

import { getDistanceM } from '@shoreline/shared';
import { MAX_LIVE_AGE_MS } from '../transit/departures';
import {
  getBoardingCall,
  getDestinationCall,
  isOnBoard,
  listRemainingCalls,
} from './calls';
import { MIN_OUTAGE_DURATION_MS } from './motion';
import { getDelayAtMs, getExpectedProgress } from './timeline';
import type { Measurement, RideState, Update } from './types';

export const APPROACH_DISTANCE_M = 300;
const MAX_MEASUREMENT_AGE_MS = {
  vehicle: MAX_LIVE_AGE_MS,
  gps: MIN_OUTAGE_DURATION_MS,
};
/** An older measurement is spoken as an estimate. Feeds update a few times a minute, and GPS every second. */
const MAX_EXACT_AGE_MS = { vehicle: 25_000, gps: 15_000 };

export function isMeasurementCurrent(
  measurement: Measurement | null,
  nowMs: number
): measurement is Measurement & { source: 'vehicle' | 'gps' } {
  return (
    measurement !== null &&
    measurement.source !== 'schedule' &&
    nowMs - measurement.atMs <= MAX_MEASUREMENT_AGE_MS[measurement.source]
  );
}

/** Returns the measurement at the later stop or segment, else the newer one. A vehicle feed lags behind GPS. */
function getLeadingMeasurement({
  vehicleMeasurement,
  userMeasurement,
}: RideState): Measurement | null {
  if (!vehicleMeasurement || !userMeasurement)
    return vehicleMeasurement ?? userMeasurement;
  const getRank = ({ progress }: Measurement) =>
    Math.floor(progress) + Math.ceil(progress);
  const difference =
    getRank(userMeasurement) - getRank(vehicleMeasurement) ||
    userMeasurement.atMs - vehicleMeasurement.atMs;
  return difference > 0 ? userMeasurement : vehicleMeasurement;
}

export function isProgressEstimated(state: RideState, nowMs: number): boolean {
  const measurement = getLeadingMeasurement(state);
  return (
    !isMeasurementCurrent(measurement, nowMs) ||
    nowMs - measurement.atMs > MAX_EXACT_AGE_MS[measurement.source]
  );
}

/** After a failed poll no newer position is coming, so the timetable takes over early. */
export function expireVehicleMeasurement({ state, nowMs }: Update): void {
  const measurement = state.vehicleMeasurement;
  if (measurement && nowMs - measurement.atMs > MAX_EXACT_AGE_MS.vehicle)
    state.vehicleMeasurement = { ...measurement, source: 'schedule' };
}

export function hasLiveData(
  { predictedAtMs, vehicleMeasurement }: RideState,
  nowMs: number
): boolean {
  return (
    isMeasurementCurrent(vehicleMeasurement, nowMs) ||
    (predictedAtMs !== null && nowMs - predictedAtMs <= MAX_LIVE_AGE_MS)
  );
}

/** Returns the last known delay that the trip's expected times do not include. */
export function getDelayMs(state: RideState): number {
  const { predictedAtMs, trip } = state;
  const measurement = getLeadingMeasurement(state);
  if (!measurement) return 0;
  const delayMs = getDelayAtMs(trip.calls, measurement);
  if (
    predictedAtMs !== null &&
    measurement.atMs - predictedAtMs <= MAX_EXACT_AGE_MS.vehicle
  ) {
    // A prediction is corrected only for a vehicle that stays at a call beyond it.
    const isAtPredictedCall =
      Number.isInteger(measurement.progress) &&
      trip.calls[measurement.progress].realtime;
    return isAtPredictedCall ? Math.max(0, delayMs) : 0;
  }
  // A vehicle that is early at its first stop waits there.
  return measurement.progress === 0 && state.isTripIdentified
    ? Math.max(0, delayMs)
    : delayMs;
}

export function getExpectedDepartureMs(state: RideState): number {
  return getBoardingCall(state).departureMs + getDelayMs(state);
}

export function getExpectedArrivalMs(state: RideState): number {
  return getDestinationCall(state).arrivalMs + getDelayMs(state);
}

function estimateProgress(state: RideState, nowMs: number): number {
  const progress = Math.max(
    getLeadingMeasurement(state)?.progress ?? 0,
    getExpectedProgress(state.trip.calls, nowMs - getDelayMs(state))
  );
  // Predictions fluctuate, so an estimate regresses only by a whole segment or more.
  return state.progress - progress < 1
    ? Math.max(progress, state.progress)
    : progress;
}

/** Returns the distance to the destination through the intermediate calls, which a loop makes longer than the direct distance. */
function getRemainingDistanceM(
  { trip: { calls }, progress, destinationIndex }: RideState,
  measurement: Measurement | null
): number {
  const nextIndex = Math.ceil(progress);
  let distanceM = measurement
    ? getDistanceM(measurement, calls[nextIndex])
    : (nextIndex - progress) *
      getDistanceM(calls[Math.floor(progress)], calls[nextIndex]);
  for (let index = nextIndex; index < destinationIndex; index += 1) {
    distanceM += getDistanceM(calls[index], calls[index + 1]);
  }
  return distanceM;
}

export function isAtServedStop({ trip, progress }: RideState): boolean {
  return Number.isInteger(progress) && !trip.calls[progress].isSkipped;
}

/** Projects an old position along the timetable, since the next one may come only at the stop. */
function isWithinApproachDistance(
  state: RideState,
  measurement: Measurement | null,
  nowMs: number
): boolean {
  if (getRemainingDistanceM(state, measurement) <= APPROACH_DISTANCE_M)
    return true;
  if (!isProgressEstimated(state, nowMs)) return false;
  const progress = Math.min(
    estimateProgress(state, nowMs),
    state.destinationIndex
  );
  return (
    getRemainingDistanceM({ ...state, progress }, null) <= APPROACH_DISTANCE_M
  );
}

function countRemainingStops(
  state: RideState,
  measurement: Measurement | null,
  nowMs: number
): number {
  const stopCount = listRemainingCalls(state).length;
  if (stopCount !== 1 || isAtServedStop(state)) return stopCount;
  const isApproaching =
    state.remainingStops === 0 ||
    isWithinApproachDistance(state, measurement, nowMs);
  return isApproaching ? 0 : 1;
}

export function updateProgress({ state, nowMs }: Update): void {
  if (!isOnBoard(state)) return;
  const leadingMeasurement = getLeadingMeasurement(state);
  const measurement = isMeasurementCurrent(leadingMeasurement, nowMs)
    ? leadingMeasurement
    : null;
  const progress = measurement?.progress ?? estimateProgress(state, nowMs);
  const measuredSource = isMeasurementCurrent(state.vehicleMeasurement, nowMs)
    ? 'vehicle'
    : 'gps';

  state.progress = Math.min(
    Math.max(progress, state.boardingIndex),
    state.destinationIndex
  );
  state.source = measurement ? measuredSource : 'schedule';
  state.remainingStops = countRemainingStops(state, measurement, nowMs);
  state.status = state.remainingStops === 0 ? 'approaching' : 'onboard';
}
