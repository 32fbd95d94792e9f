// Before boarding: the approach of the vehicle, its departure, and disruptions.

import { getDistanceM } from '@shoreline/shared';
import { formatServiceName } from '../transit/formatDepartures';
import { assumeBoarding, detectBoarding } from './boarding';
import {
  getBoardingCall,
  getDestinationCall,
  listRemainingCalls,
} from './calls';
import { announceNearEstimate } from './countdown';
import { emitAlert, emitSpeech, recordNotice } from './effects';
import { hasVehicleLeftUser } from './measurements';
import { getCurrentMotion } from './motion';
import {
  APPROACH_DISTANCE_M,
  getExpectedDepartureMs,
  isMeasurementCurrent,
} from './progress';
import { formatDepartureTime, formatRideStatement } from './statements';
import { getStopRadii } from './tripMatching';
import type { Disruption, Motion, RideState, Update } from './types';

export const VEHICLE_SOON_LEAD_MS = 120_000;
const VEHICLE_DUE_LEAD_MS = 45_000;
/** The introduction replaces an announcement of the wait that would follow within this time. */
const MIN_REMINDER_INTERVAL_MS = 45_000;
const ASSUMED_DEPARTURE_DELAY_MS = 10_000;
const OVERDUE_DELAY_MS = 120_000;
const READY_TOLERANCE_MS = 30_000;
const MAX_WALKING_SPEED_MPS = 2;

function updateReadiness({ state }: Update, { fix }: Motion): void {
  if (state.hasReachedStop) return;
  const remainingM =
    getDistanceM(fix, getBoardingCall(state)) -
    getStopRadii(state.trip).departureM;
  if (remainingM <= 0) state.hasReachedStop = true;
  else
    state.readyAtMs =
      fix.timestampMs + (remainingM / MAX_WALKING_SPEED_MPS) * 1000;
}

function findServiceDisruption(state: RideState): Disruption | null {
  if (state.trip.isCancelled) return 'cancelled';
  if (getBoardingCall(state).isSkipped) return 'boardingSkipped';
  return getDestinationCall(state).isSkipped ? 'destinationSkipped' : null;
}

function reportDisruption(update: Update, disruption: Disruption): void {
  const { state } = update;
  state.disruption = disruption;
  state.status =
    disruption === 'missed' || disruption === 'overdue'
      ? 'waiting'
      : 'cancelled';
  emitAlert(update, 'warning', formatRideStatement(state, update));
}

function checkDeparture(update: Update, motion: Motion | null): void {
  const { state, nowMs } = update;
  const { boardingIndex, vehicleMeasurement } = state;
  const departureMs = getExpectedDepartureMs(state);
  const wasReady = state.readyAtMs <= departureMs + READY_TOLERANCE_MS;

  if (vehicleMeasurement && vehicleMeasurement.progress > boardingIndex) {
    if (!motion && wasReady) assumeBoarding(update, true);
    else if (!motion || hasVehicleLeftUser(state, motion.fix, boardingIndex))
      reportDisruption(update, 'missed');
  } else if (isMeasurementCurrent(vehicleMeasurement, nowMs)) {
    // A short ride can end before the vehicle's next position arrives.
    if (!motion && wasReady && nowMs >= departureMs)
      announceNearEstimate(update);
  } else if (nowMs >= departureMs + ASSUMED_DEPARTURE_DELAY_MS) {
    if (!motion && wasReady) assumeBoarding(update, false);
    else if (!wasReady || nowMs >= departureMs + OVERDUE_DELAY_MS)
      reportDisruption(update, 'overdue');
  }
}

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

function introduceRide(update: Update): void {
  const { state, nowMs } = update;
  const waitMs =
    getExpectedDepartureMs(state) - nowMs - MIN_REMINDER_INTERVAL_MS;
  if (waitMs <= VEHICLE_SOON_LEAD_MS) recordNotice(update, 'vehicleSoon');
  if (waitMs <= 0) recordNotice(update, 'vehicleDue');
  emitSpeech(update, 'boarding', formatRideStatement(state, update));
}

export function updateWaiting(
  update: Update,
  needsIntroduction: boolean
): void {
  const { state, nowMs } = update;
  const motion = getCurrentMotion(state, nowMs);
  if (motion) {
    updateReadiness(update, motion);
    if (detectBoarding(update, motion)) return;
  }
  if (state.disruption) {
    if (needsIntroduction) introduceRide(update);
    return;
  }
  state.remainingStops = listRemainingCalls(state).length;
  const disruption = findServiceDisruption(state);
  if (disruption) reportDisruption(update, disruption);
  else checkDeparture(update, motion);

  if (state.status !== 'waiting' || state.disruption) return;
  if (needsIntroduction) introduceRide(update);
  announceVehicleApproach(update);
}
