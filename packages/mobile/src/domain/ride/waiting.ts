// Before boarding: detects the departure of the vehicle, and disruptions.

import { getDistanceM } from '@shoreline/shared';
import { assumeBoarding, detectBoarding } from './boarding';
import {
  getBoardingCall,
  getDestinationCall,
  listRemainingCalls,
} from './calls';
import { emitAlert } from './effects';
import { hasVehicleLeftUser } from './measurements';
import { getCurrentMotion, isGpsLost } from './motion';
import { getExpectedDepartureMs, isMeasurementCurrent } from './progress';
import { formatRideStatement } from './statements';
import { getStopRadii } from './tripMatching';
import type { Disruption, Motion, RideState, Update } from './types';
import { announceWait, introduceRide } from './waitingAnnouncements';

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

/** Returns true when the departure time has passed, and no vehicle position contradicts it. */
function isPastDepartureTime(state: RideState, nowMs: number): boolean {
  return (
    !isMeasurementCurrent(state.vehicleMeasurement, nowMs) &&
    nowMs >= getExpectedDepartureMs(state) + ASSUMED_DEPARTURE_DELAY_MS
  );
}

function checkDeparture(update: Update, motion: Motion | null): void {
  const { state, nowMs } = update;
  const hasVehicleDeparted =
    (state.vehicleMeasurement?.progress ?? 0) > state.boardingIndex;
  if (!hasVehicleDeparted && !isPastDepartureTime(state, nowMs)) return;
  const departureMs = getExpectedDepartureMs(state);
  const wasReady = state.readyAtMs <= departureMs + READY_TOLERANCE_MS;
  const isLeftBehind =
    motion !== null &&
    (hasVehicleDeparted
      ? hasVehicleLeftUser(state, motion.fix, state.boardingIndex)
      : nowMs >= departureMs + OVERDUE_DELAY_MS);

  if (wasReady && isGpsLost(state.motion, nowMs))
    assumeBoarding(update, hasVehicleDeparted);
  else if (isLeftBehind || (!wasReady && !motion?.isAtVehicleSpeed))
    reportDisruption(update, hasVehicleDeparted ? 'missed' : 'overdue');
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
  announceWait(update);
}
