// Announces the departure and the approach of its vehicle.

import { getDistanceM } from '@shoreline/shared';
import { formatServiceName } from '../transit/formatDepartures';
import { getBoardingCall, getDestinationCall } from './calls';
import { emitAlert, emitSpeech, recordNotice } from './effects';
import { isGpsLost } from './motion';
import {
  APPROACH_DISTANCE_M,
  getExpectedDepartureMs,
  isMeasurementCurrent,
  isProgressEstimated,
} from './progress';
import { formatDepartureTime, formatRideStatement } from './statements';
import type { RideState, Update } from './types';

export const VEHICLE_SOON_LEAD_MS = 120_000;
const VEHICLE_DUE_LEAD_MS = 45_000;
/** The introduction replaces an announcement of the wait that would follow within this time. */
const MIN_REMINDER_INTERVAL_MS = 45_000;
const MIN_ANNOUNCED_CHANGE_MS = 120_000;

function isVehicleArriving(state: RideState, nowMs: number): boolean {
  const { vehicleMeasurement, boardingIndex } = state;
  return (
    isMeasurementCurrent(vehicleMeasurement, nowMs) &&
    vehicleMeasurement.progress > boardingIndex - 1 &&
    vehicleMeasurement.progress <= boardingIndex &&
    getDistanceM(vehicleMeasurement, getBoardingCall(state)) <=
      APPROACH_DISTANCE_M
  );
}

function announceVehicleApproach(update: Update): void {
  const { state, nowMs, format } = update;
  const waitMs = getExpectedDepartureMs(state) - nowMs;
  if (
    waitMs > VEHICLE_SOON_LEAD_MS ||
    state.notices.includes('vehicleArriving')
  )
    return;
  if (isVehicleArriving(state, nowMs)) {
    recordNotice(update, 'vehicleArriving');
    emitAlert(
      update,
      'position',
      format.t('ride.speech.vehicleArriving', {
        service: formatServiceName(state.trip, format),
      })
    );
  } else if (waitMs <= VEHICLE_DUE_LEAD_MS) {
    if (recordNotice(update, 'vehicleDue'))
      emitAlert(update, 'position', formatDepartureTime(state, update));
  } else if (recordNotice(update, 'vehicleSoon')) {
    emitSpeech(update, 'position', formatDepartureTime(state, update));
  }
}

/** A ride of one stop can end before any source shows that it has begun, so its count precedes boarding. */
function announceOneStopRide(update: Update): void {
  const { state, nowMs, format } = update;
  if (
    state.remainingStops > 1 ||
    getExpectedDepartureMs(state) - nowMs > VEHICLE_SOON_LEAD_MS
  )
    return;
  if (recordNotice(update, 'oneStopRide'))
    emitAlert(
      update,
      'rideLength',
      format.t('ride.speech.oneStopRide', {
        name: getDestinationCall(state).name,
      })
    );
}

/** Without GPS, a gap in the vehicle's positions can hide the whole of a one-stop ride. */
function announceOneStopEstimate(update: Update): void {
  const { state, nowMs, format } = update;
  const isDepartureUnobserved =
    state.vehicleMeasurement?.progress === state.boardingIndex &&
    nowMs >= getExpectedDepartureMs(state) &&
    isProgressEstimated(state, nowMs) &&
    isGpsLost(state.motion, nowMs);
  if (
    state.remainingStops === 1 &&
    isDepartureUnobserved &&
    recordNotice(update, 'oneStopEstimate')
  )
    emitAlert(
      update,
      'position',
      format.t('ride.speech.oneStopEstimate', {
        name: getDestinationCall(state).name,
      })
    );
}

function announceTimeChange(update: Update): void {
  const { state, format } = update;
  const departureMs = getExpectedDepartureMs(state);
  if (
    Math.abs(departureMs - state.announcedDepartureMs) < MIN_ANNOUNCED_CHANGE_MS
  )
    return;
  state.announcedDepartureMs = departureMs;
  emitSpeech(
    update,
    'position',
    format.t('ride.speech.timeChange', {
      statement: formatDepartureTime(state, update),
    })
  );
}

export function introduceRide(update: Update): void {
  const { state, nowMs } = update;
  state.announcedDepartureMs = getExpectedDepartureMs(state);
  const waitMs = state.announcedDepartureMs - nowMs - MIN_REMINDER_INTERVAL_MS;
  if (waitMs <= VEHICLE_SOON_LEAD_MS) recordNotice(update, 'vehicleSoon');
  if (waitMs <= 0) recordNotice(update, 'vehicleDue');
  emitSpeech(update, 'transition', formatRideStatement(state, update));
}

export function announceWait(update: Update): void {
  announceTimeChange(update);
  announceVehicleApproach(update);
  announceOneStopRide(update);
  announceOneStopEstimate(update);
}
