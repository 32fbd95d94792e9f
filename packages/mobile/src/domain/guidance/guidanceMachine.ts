// The walking guidance state machine. docs/guidance.md lists its rules.

import type { Transition } from '../transition';
import { reviewArrival, revokeArrival } from './arrivalReview';
import { createGpsHealth, isUsableFix } from './position/gpsHealth';
import { handleArrivalReport, speakArrival } from './prompts/arrivalPrompts';
import { speakStatement } from './prompts/speakStatements';
import { emitText } from './prompts/speechEffects';
import { resetInterruptedDescription } from './prompts/waypointPrompts';
import {
  applyNewRoute,
  handleOtherSideReport,
  handleRerouteFailure,
  isAwaitingReroute,
} from './rerouting';
import { beginRoute, createRouteState } from './routeEntry';
import { handleFix, handleTick } from './tracking';
import type {
  GuidanceEffect,
  GuidanceEvent,
  GuidancePlan,
  GuidanceState,
  Update,
} from './types';
import { getWalkFormat } from './wording/formatStep';

/** An engine that failed, as during a phone call, is retried less often. */
const RESTATE_DELAY_MS = { interrupted: 3000, failed: 15_000 };

const EVENTS_WHILE_PAUSED: GuidanceEvent['type'][] = [
  'resumed',
  'repeatRequested',
  'otherSideReported',
  'arrivalReported',
];

export function createGuidanceState(
  plan: GuidancePlan,
  nowMs: number
): GuidanceState {
  return {
    previousTotals: { walkedDistanceM: 0, crossingCount: 0 },
    ...plan,
    ...createRouteState(plan.route, plan.progressM),
    lastFix: null,
    gps: createGpsHealth(nowMs),
    lastReroute: null,
    hasOfferedOtherSide: false,
    arrivalSource: null,
    arrivalReview: null,
  };
}

function handlePause(update: Update): void {
  update.state.status = 'paused';
  update.state.rerouteFailure = null;
  update.effects.push({ type: 'cancelSpeech' });
  emitText(update, update.format.t('guidance.speech.paused'));
}

/** The walker may have moved, so the next instruction waits for a new fix. */
function handleResume(update: Update): void {
  const { state, nowMs, format } = update;
  state.status = 'guiding';
  state.needsOrientation = true;
  state.lastFix = null;
  state.track = null;
  state.gps = createGpsHealth(nowMs);
  state.warning = null;
  state.deviationStartedAtMs = null;
  state.rerouteFailure = null;
  state.restateAtMs = nowMs + RESTATE_DELAY_MS.interrupted;
  emitText(update, format.t('guidance.speech.resumed'));
}

function acceptsEvent(
  { status, arrivalReview }: GuidanceState,
  { type }: GuidanceEvent
): boolean {
  if (status === 'paused') return EVENTS_WHILE_PAUSED.includes(type);
  return (
    status !== 'arrived' || arrivalReview !== null || type === 'arrivalRejected'
  );
}

function applyEventAfterArrival(update: Update, event: GuidanceEvent): void {
  switch (event.type) {
    case 'fixReceived':
      return reviewArrival(update, event.fix);
    case 'tick':
      return reviewArrival(update, null);
    case 'repeatRequested':
      return speakArrival(update);
    case 'arrivalRejected':
      revokeArrival(update);
      return handleResume(update);
  }
}

function applyEvent(update: Update, event: GuidanceEvent): void {
  const { state, effects, nowMs } = update;
  switch (event.type) {
    case 'started':
      if (event.fix && isUsableFix(event.fix, nowMs)) state.lastFix = event.fix;
      return beginRoute(update, null);
    case 'fixReceived':
      return handleFix(update, event.fix);
    case 'tick':
      return handleTick(update);
    case 'paused':
      return handlePause(update);
    case 'resumed':
      return handleResume(update);
    case 'repeatRequested':
      effects.push({ type: 'cancelSpeech' });
      return speakStatement(update);
    case 'quietStarted':
      return resetInterruptedDescription(update);
    case 'otherSideReported':
      return handleOtherSideReport(update);
    case 'arrivalReported':
      return handleArrivalReport(update);
    case 'rerouteSucceeded':
      if (isAwaitingReroute(state, event.requestedAtMs)) {
        applyNewRoute(update, event.route);
      }
      return;
    case 'rerouteFailed':
      if (isAwaitingReroute(state, event.requestedAtMs)) {
        handleRerouteFailure(update, event.errorCode);
      }
      return;
    case 'speechLost':
      if (state.status !== 'guiding') state.prompts.lastApproach = null;
      state.restateAtMs = nowMs + RESTATE_DELAY_MS[event.outcome];
  }
}

export function reduceGuidance(
  state: GuidanceState,
  event: GuidanceEvent
): Transition<GuidanceState, GuidanceEffect> {
  if (!acceptsEvent(state, event)) return { state, effects: [] };
  const { nowMs, headingDeg, hasLocationPermission, speech } = event;
  const verbosity = speech.isQuiet ? 'brief' : event.format.verbosity;
  const update: Update = {
    state: { ...state, prompts: { ...state.prompts } },
    effects: [],
    nowMs,
    headingDeg,
    hasLocationPermission,
    speech,
    format: getWalkFormat(state, { ...event.format, verbosity }),
  };

  if (state.status === 'arrived') applyEventAfterArrival(update, event);
  else applyEvent(update, event);
  return { state: update.state, effects: update.effects };
}
