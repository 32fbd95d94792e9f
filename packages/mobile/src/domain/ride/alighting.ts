// Ends the ride on evidence that the user has alighted. A timetable estimate is never evidence.

import { clearArrivalNotices, emitSpeech } from './effects';
import { hasVehicleLeftUser } from './measurements';
import { getSlowDurationMs, isGpsLost } from './motion';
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
  /** The vehicle is still there, or stopped short of the stop. */
  doubtful: 120_000,
};
const FINAL_STOP_DELAY_MS = 30_000;
const RESUMABLE_DURATION_MS = 5 * 60_000;

export function completeRide(update: Update): void {
  const { state, effects, format } = update;
  state.status = 'arrived';
  state.disruption = null;
  state.nextLeg = null;
  emitSpeech(update, 'completion', formatCompletion(state, format));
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

  const isVehiclePresent =
    isMeasurementCurrent(vehicleMeasurement, nowMs) &&
    vehicleMeasurement.progress <= destinationIndex &&
    !hasVehicleFinishedTrip(state);
  return isVehiclePresent || !hasReachedDestination
    ? REQUIRED_SLOW_DURATION_MS.doubtful
    : REQUIRED_SLOW_DURATION_MS.gpsOnly;
}

/** Without GPS the user may still be on board, so a following walk waits for a fix or for "I got off". */
function checkVehicleDeparture(update: Update): void {
  const { state, nowMs } = update;
  const vehicleProgress = state.vehicleMeasurement?.progress ?? 0;
  const hasVehicleLeft = vehicleProgress > state.destinationIndex;
  if (hasVehicleLeft)
    warnOnce(
      update,
      'vehicleLeft',
      listAlightingCalls(state, vehicleProgress)[0]
    );
  const hasTripEnded =
    hasVehicleFinishedTrip(state) &&
    nowMs - state.lastAlertAtMs >= FINAL_STOP_DELAY_MS;
  if (!state.walkOrigin && (hasVehicleLeft || hasTripEnded))
    completeRide(update);
}

function hasAlighted(update: Update, motion: Motion): boolean {
  const { state, nowMs } = update;
  // Slow traffic before the arrival alert does not count.
  const slowDurationMs = Math.min(
    getSlowDurationMs(motion),
    nowMs - state.lastAlertAtMs
  );
  return (
    isNearDestination(state, motion) &&
    slowDurationMs >= getRequiredSlowDurationMs(update, motion)
  );
}

export function checkAlighting(update: Update, motion: Motion | null): void {
  const { state, nowMs } = update;
  if (isGpsLost(state.motion, nowMs)) {
    checkVehicleDeparture(update);
  } else if (motion && hasAlighted(update, motion)) {
    state.resumableUntilMs = nowMs + RESUMABLE_DURATION_MS;
    state.warning = null;
    clearArrivalNotices(update);
    completeRide(update);
  }
}

/** Undoes an inferred arrival when the user turns out to be still on the vehicle. */
export function checkResumption(update: Update, motion: Motion): void {
  const { state, effects } = update;
  if (!isRidingAwayFromDestination(state, motion)) return;
  state.status = 'onboard';
  state.resumableUntilMs = 0;
  effects.push({ type: 'reportResumption' });
}
