// Ends the ride on evidence that the user has alighted. A timetable estimate is never evidence.

import { clearArrivalNotices, emitSpeech } from './effects';
import { hasVehicleLeftUser } from './measurements';
import { getSlowDurationMs } from './motion';
import { isMeasurementCurrent } from './progress';
import { formatCompletion } from './statements';
import type { Motion, RideState, Update } from './types';
import {
  isNearDestination,
  isRidingAwayFromDestination,
  listAlightingCalls,
  warnOnce,
} from './warnings';

/** How long the user must be below vehicle speed near the destination, by the other evidence. */
const REQUIRED_SLOW_DURATION_MS = {
  vehicleLeft: 5000,
  surfaced: 10_000,
  /** Longer than an ordinary dwell time. */
  gpsOnly: 45_000,
  vehiclePresent: 120_000,
};
const RESUMABLE_DURATION_MS = 5 * 60_000;

export function completeRide(update: Update): void {
  const { state, effects, format } = update;
  state.status = 'arrived';
  state.disruption = null;
  state.nextLeg = null;
  emitSpeech(update, 'position', formatCompletion(state, format));
  effects.push(
    { type: 'vibrate', pattern: 'arrival' },
    { type: 'reportCompletion' }
  );
}

function hasVehicleFinishedTrip({
  trip,
  vehicleMeasurement,
}: RideState): boolean {
  return vehicleMeasurement?.progress === trip.calls.length - 1;
}

function getRequiredSlowDurationMs(
  { state, nowMs }: Update,
  motion: Motion
): number {
  const { destinationIndex, userMeasurement, vehicleMeasurement, trip } = state;
  if (hasVehicleLeftUser(state, motion.fix, destinationIndex))
    return REQUIRED_SLOW_DURATION_MS.vehicleLeft;

  const hasReachedDestination =
    Math.max(
      userMeasurement?.progress ?? 0,
      vehicleMeasurement?.progress ?? 0
    ) >= destinationIndex;
  if (
    motion.followsOutage &&
    (trip.mode === 'subway' || (trip.mode !== 'bus' && hasReachedDestination))
  )
    return REQUIRED_SLOW_DURATION_MS.surfaced;
  if (!hasReachedDestination) return Infinity;

  const isVehiclePresent =
    isMeasurementCurrent(vehicleMeasurement, nowMs) &&
    vehicleMeasurement.progress <= destinationIndex &&
    !hasVehicleFinishedTrip(state);
  return isVehiclePresent
    ? REQUIRED_SLOW_DURATION_MS.vehiclePresent
    : REQUIRED_SLOW_DURATION_MS.gpsOnly;
}

/** Without GPS the user may still be on board, so a following walk waits for a fix or for "I got off". */
function checkVehicleDeparture(update: Update): void {
  const { state } = update;
  const vehicleProgress = state.vehicleMeasurement?.progress ?? 0;
  const hasVehicleLeft = vehicleProgress > state.destinationIndex;
  if (hasVehicleLeft)
    warnOnce(
      update,
      'vehicleLeft',
      listAlightingCalls(state, vehicleProgress)[0]
    );
  if (!state.walkOrigin && (hasVehicleLeft || hasVehicleFinishedTrip(state)))
    completeRide(update);
}

export function checkAlighting(update: Update, motion: Motion | null): void {
  const { state, nowMs } = update;
  if (!motion) {
    checkVehicleDeparture(update);
  } else if (
    isNearDestination(state, motion) &&
    getSlowDurationMs(motion) >= getRequiredSlowDurationMs(update, motion)
  ) {
    state.resumableUntilMs = nowMs + RESUMABLE_DURATION_MS;
    state.warning = null;
    completeRide(update);
  }
}

/** Undoes an inferred arrival when the user turns out to be still on the vehicle. */
export function checkResumption(update: Update, motion: Motion): void {
  const { state, effects } = update;
  if (!isRidingAwayFromDestination(state, motion)) return;
  state.status = 'onboard';
  state.resumableUntilMs = 0;
  clearArrivalNotices(update);
  effects.push({ type: 'reportResumption' });
}
