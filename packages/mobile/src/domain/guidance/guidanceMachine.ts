// The walking guidance state machine. docs/guidance.md lists its rules.

import type { Transition } from '../transition';
import { createGpsHealth } from './position/gpsHealth';
import { speakStatement } from './prompts/speakStatements';
import { emitText, STATEMENT_OPTIONS } from './prompts/speechEffects';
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

export function createGuidanceState(
  plan: GuidancePlan,
  nowMs: number
): GuidanceState {
  return {
    ...plan,
    ...createRouteState(plan.route, nowMs),
    lastFix: null,
    gps: createGpsHealth(nowMs),
    lastReroute: null,
    previousTotals: { walkedDistanceM: 0, crossingCount: 0 },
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
  const hasJoinedRoute = state.track.point !== null;
  state.status = hasJoinedRoute ? 'guiding' : 'joining';
  state.needsOrientation = true;
  state.lastFix = null;
  state.gps = createGpsHealth(nowMs);
  state.deviation = null;
  state.rerouteFailure = null;
  state.restateAtMs = nowMs + RESTATE_DELAY_MS.interrupted;
  emitText(update, format.t('guidance.speech.resumed'));
}

function acceptsEvent(
  { status }: GuidanceState,
  { type }: GuidanceEvent
): boolean {
  if (status === 'paused') {
    return (
      type === 'resumed' ||
      type === 'repeatRequested' ||
      type === 'otherSideReported'
    );
  }
  return status !== 'arrived';
}

function applyEvent(update: Update, event: GuidanceEvent): void {
  const { state, nowMs } = update;
  switch (event.type) {
    case 'started':
      return beginRoute(update, event.fix, null);
    case 'fixReceived':
      return handleFix(update, event.fix);
    case 'tick':
      return handleTick(update);
    case 'paused':
      return handlePause(update);
    case 'resumed':
      return handleResume(update);
    case 'repeatRequested':
      return speakStatement(update, null, {
        ...STATEMENT_OPTIONS,
        interruptsSameKey: true,
      });
    case 'otherSideReported':
      return handleOtherSideReport(update);
    case 'rerouteSucceeded':
      if (isAwaitingReroute(state, event.requestedAtMs)) {
        applyNewRoute(update, event.route);
      }
      return;
    case 'rerouteFailed':
      if (isAwaitingReroute(state, event.requestedAtMs)) {
        handleRerouteFailure(update, event.failure);
      }
      return;
    case 'speechLost':
      state.restateAtMs = nowMs + RESTATE_DELAY_MS[event.outcome];
  }
}

export function reduceGuidance(
  state: GuidanceState,
  event: GuidanceEvent
): Transition<GuidanceState, GuidanceEffect> {
  if (!acceptsEvent(state, event)) return { state, effects: [] };
  const { nowMs, headingDeg, isSpeechBusy } = event;
  const format = getWalkFormat(state, event.format);
  const update: Update = {
    state: { ...state },
    effects: [],
    nowMs,
    headingDeg,
    isSpeechBusy,
    format,
  };

  applyEvent(update, event);
  return { state: update.state, effects: update.effects };
}
