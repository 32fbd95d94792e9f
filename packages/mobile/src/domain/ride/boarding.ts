// The transitions between `waiting` and `onboard`.

import { toCoordinates } from '@shoreline/shared';
import {
  formatLineName,
  formatServiceName,
  formatTimeOfDay,
} from '../transit/formatDepartures';
import { getBoardingCall, isOnBoard } from './calls';
import { clearArrivalNotices, emitSpeech } from './effects';
import {
  hasVehicleLeftUser,
  matchFix,
  recordUserPosition,
} from './measurements';
import { isRiding } from './motion';
import { getDelayMs, getExpectedDepartureMs } from './progress';
import { getDelayAtMs } from './timeline';
import type { Motion, RideState, Update } from './types';

/** A user who leaves this much before or after the trip is on another vehicle. */
const MAX_BOARDING_OFFSET_MS = 120_000;

/** Keeps the trip's stops and running times, and discards what is specific to its vehicle. */
export function detachFromTrip({ state }: Update): void {
  const calls = state.trip.calls.map(call => ({ ...call, isSkipped: false }));
  state.trip = { ...state.trip, calls, isCancelled: false };
  state.isTripIdentified = false;
  state.vehicleMeasurement = null;
  state.predictedAtMs = null;
}

/** Makes timetable estimates count from a departure at `atMs`. */
function setBoardingTime({ state }: Update, atMs: number): void {
  state.progress = state.boardingIndex;
  state.userMeasurement = {
    ...toCoordinates(getBoardingCall(state)),
    progress: state.boardingIndex,
    atMs,
    source: 'schedule',
  };
}

function enterOnboard(
  update: Update,
  text: string,
  isBoardingConfirmed = true
): void {
  Object.assign(update.state, {
    status: 'onboard',
    isBoardingConfirmed,
    disruption: null,
    nextLeg: null,
    warning: null,
    announcedStopCount: null,
  } satisfies Partial<RideState>);
  emitSpeech(update, 'transition', text);
}

/** Boards when GPS shows the user traveling from the stop. Returns true when it did. */
export function detectBoarding(update: Update, motion: Motion): boolean {
  const { state, format } = update;
  const { boardingIndex, hasReachedStop, trip } = state;
  const isWithVehicle =
    hasReachedStop &&
    (state.vehicleMeasurement?.progress ?? 0) > boardingIndex &&
    !hasVehicleLeftUser(state, motion.fix, boardingIndex);
  if (!isRiding(motion) && (!isWithVehicle || state.disruption)) return false;
  const match = matchFix(state, motion.fix);
  if (match.progress <= boardingIndex || !(match.isOnLine || hasReachedStop))
    return false;

  const offsetMs =
    getDelayAtMs(trip.calls, {
      progress: match.progress,
      atMs: motion.fix.timestampMs,
    }) - getDelayMs(state);
  const isOtherVehicle =
    trip.isCancelled ||
    state.disruption === 'missed' ||
    Math.abs(offsetMs) > MAX_BOARDING_OFFSET_MS;
  if (isOtherVehicle) detachFromTrip(update);
  recordUserPosition(update, motion, match);
  enterOnboard(
    update,
    format.t(
      isOtherVehicle
        ? 'ride.speech.startedOnOtherVehicle'
        : 'ride.speech.started',
      { service: formatServiceName(trip, format) }
    )
  );
  return true;
}

/** Without GPS, a user who could have caught the departure is taken to be on board, and is told so. */
export function assumeBoarding(
  update: Update,
  hasVehicleDeparted: boolean
): void {
  const { state, format } = update;
  const lastFixAtMs = state.motion?.fix.timestampMs ?? 0;
  if (!hasVehicleDeparted && lastFixAtMs > getExpectedDepartureMs(state))
    setBoardingTime(update, lastFixAtMs);
  const departure = format.t(
    hasVehicleDeparted
      ? 'ride.speech.departed'
      : 'ride.speech.estimatedDeparture',
    { lineName: formatLineName(state.trip, format) }
  );
  enterOnboard(
    update,
    format.t('ride.speech.assumedBoarding', { departure }),
    false
  );
  if (state.notices.includes('oneStopEstimate')) state.announcedStopCount = 1;
}

/** Handles "I'm on board". During a ride it only confirms, because a restarted count would alert too late. */
export function confirmBoarding(update: Update): void {
  const { state, format, nowMs } = update;
  const text = format.t('ride.speech.onBoard');
  if (isOnBoard(state)) {
    state.isBoardingConfirmed = true;
    emitSpeech(update, 'transition', text);
    return;
  }
  const offsetMs = nowMs - getExpectedDepartureMs(state);
  const isWaitingAtFirstStop = state.boardingIndex === 0 && offsetMs < 0;
  if (
    state.trip.isCancelled ||
    (Math.abs(offsetMs) > MAX_BOARDING_OFFSET_MS && !isWaitingAtFirstStop)
  )
    detachFromTrip(update);
  setBoardingTime(update, nowMs);
  enterOnboard(update, text);
}

/** Handles "I took a later one" when `state.trip` is the later trip. */
export function boardLaterTrip(update: Update): void {
  const { state, format } = update;
  enterOnboard(
    update,
    format.t('ride.speech.laterTrip', {
      service: formatServiceName(state.trip, format),
      time: formatTimeOfDay(getBoardingCall(state).departureMs, format),
    })
  );
}

/** Handles "I took a later one" when the later trip is unknown. */
export function boardUnknownTrip(update: Update): void {
  const { state, format, nowMs } = update;
  const isMeasuredByGps =
    state.userMeasurement?.source === 'gps' &&
    state.userMeasurement.progress > state.boardingIndex;
  detachFromTrip(update);
  clearArrivalNotices(update);
  if (!isMeasuredByGps) setBoardingTime(update, nowMs);
  enterOnboard(
    update,
    isMeasuredByGps
      ? format.t('ride.speech.onBoard')
      : format.t('ride.speech.countingFromNow', {
          name: getBoardingCall(state).name,
        })
  );
}

export function returnToWaiting(update: Update): void {
  Object.assign(update.state, {
    status: 'waiting',
    isBoardingConfirmed: false,
    progress: update.state.boardingIndex,
    userMeasurement: null,
    announcedStopCount: null,
    warning: null,
  } satisfies Partial<RideState>);
  clearArrivalNotices(update);
}
