// The ride state machine. docs/rides.md lists its rules.

import type { Transition } from '../transition';
import { checkResumption, completeRide } from './alighting';
import { confirmBoarding } from './boarding';
import { isOnBoard } from './calls';
import { emitSpeech } from './effects';
import { getCurrentMotion, isUsableFix, updateMotion } from './motion';
import {
  acceptDueOffer,
  boardLaterVehicle,
  followDeparture,
  offerDeparture,
} from './nextDeparture';
import { updateOnboard } from './onboard';
import { expireVehicleMeasurement } from './progress';
import { applyTrip, INTRODUCTION_TIMEOUT_MS } from './rideState';
import { formatRideStatement } from './statements';
import type { RideEffect, RideEvent, RideState, Update } from './types';
import { updateWaiting } from './waiting';

/** The screen lists the others. */
const MAX_SPOKEN_SERVICE_ALERT_COUNT = 2;

function acceptsEvent(state: RideState, { type, nowMs }: RideEvent): boolean {
  if (state.status !== 'arrived' || type === 'repeatRequested') return true;
  return type === 'fixReceived' && nowMs <= state.resumableUntilMs;
}

function applyEvent(update: Update, event: RideEvent): void {
  const { state, nowMs } = update;
  switch (event.type) {
    case 'restored':
      state.introductionDueAtMs = nowMs + INTRODUCTION_TIMEOUT_MS;
      return;
    case 'fixReceived':
      if (isUsableFix(event.fix, nowMs))
        state.motion = updateMotion(state.motion, event.fix);
      return;
    case 'tripPolled':
      if (event.trip) applyTrip(update, event.trip);
      else expireVehicleMeasurement(update);
      if (state.introductionDueAtMs !== null && getCurrentMotion(state, nowMs))
        state.introductionDueAtMs = nowMs;
      return;
    case 'repeatRequested':
      return emitSpeech(
        update,
        'position',
        formatRideStatement(state, update),
        { interruptsSameKey: true }
      );
    case 'boardingReported':
      return confirmBoarding(update);
    case 'laterVehicleReported':
      return boardLaterVehicle(update, event.result);
    case 'alightingReported':
      state.warning = null;
      return completeRide(update);
    case 'nextDepartureFound':
      return offerDeparture(update, event.result);
    case 'nextDepartureChosen':
      return followDeparture(update, event.result);
  }
}

function announceServiceAlerts(update: Update): void {
  const { state, format } = update;
  const newAlerts = state.trip.alerts.filter(
    ({ id }) => !state.spokenServiceAlertIds.includes(id)
  );
  if (newAlerts.length === 0) return;
  state.spokenServiceAlertIds = [
    ...state.spokenServiceAlertIds,
    ...newAlerts.map(({ id }) => id),
  ];
  const text = newAlerts
    .slice(0, MAX_SPOKEN_SERVICE_ALERT_COUNT)
    .map(({ header }) =>
      format.t('ride.speech.serviceAlert', {
        header: header.replace(/\.$/, ''),
      })
    )
    .join(' ');
  emitSpeech(update, 'serviceAlert', text, { priority: 'status' });
}

/** Runs the rules of each status in turn, so that one event can pass through several. */
function applyRules(update: Update): void {
  const { state, nowMs } = update;
  acceptDueOffer(update);
  if (nowMs < (state.introductionDueAtMs ?? 0)) return;
  const needsIntroduction = state.introductionDueAtMs !== null;
  state.introductionDueAtMs = null;

  if (state.status === 'arrived') {
    const motion = getCurrentMotion(state, nowMs);
    if (motion && nowMs <= state.resumableUntilMs)
      checkResumption(update, motion);
  } else if (!isOnBoard(state)) {
    updateWaiting(update, needsIntroduction);
  }
  if (isOnBoard(state)) updateOnboard(update, needsIntroduction);
  if (state.status !== 'arrived') announceServiceAlerts(update);
}

export function reduceRide(
  state: RideState,
  event: RideEvent
): Transition<RideState, RideEffect> {
  if (!acceptsEvent(state, event)) return { state, effects: [] };
  const update: Update = {
    state: { ...state },
    effects: [],
    nowMs: event.nowMs,
    format: event.format,
  };
  applyEvent(update, event);

  applyRules(update);
  return { state: update.state, effects: update.effects };
}
