// Announces a departure from the route and requests re-routes.

import { clampValue, toCoordinates } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { isOffRoute } from './position/deviation';
import { emitText } from './prompts/speechEffects';
import { getAssumedSide } from './streetSide';
import type { GuidanceState, RerouteReason, Update } from './types';

const MIN_REROUTE_INTERVAL_MS = 15_000;
/** While the walker is away from the route, its distance and direction are restated at this interval. */
export const DIRECTION_INTERVAL_MS = 20_000;

export function isAwayFromRoute({
  status,
  lastReroute,
}: GuidanceState): boolean {
  if (status === 'rerouting') return lastReroute?.reason === 'offRoute';
  return status === 'joining' || status === 'offRoute';
}

export function requestReroute(
  { state, effects, nowMs }: Update,
  reason: RerouteReason,
  fix: LocationFix
): void {
  state.status = 'rerouting';
  state.lastReroute = { requestedAtMs: nowMs, reason };
  effects.push({
    type: 'requestReroute',
    requestedAtMs: nowMs,
    origin: toCoordinates(fix),
    originSide: state.reportedSide ?? getAssumedSide(state),
  });
}

function announceOffRoute(update: Update): void {
  const { state, effects, format } = update;
  state.status = 'offRoute';
  // Dead reckoning since the last matched fix assumed that the walker was on the route.
  state.progressM = clampValue(state.track.offsetM, 0, state.progressM);
  state.restateAtMs = update.nowMs + DIRECTION_INTERVAL_MS;
  effects.push(
    { type: 'cancelSpeech' },
    { type: 'vibrate', pattern: 'warning' }
  );
  emitText(update, format.t('guidance.speech.offRoute'));
}

export function checkOffRoute(update: Update): void {
  const { state, nowMs } = update;
  const fix = state.lastFix;
  if (!fix || !isOffRoute(state.deviation, nowMs)) return;

  if (state.status === 'guiding' || state.status === 'joining') {
    announceOffRoute(update);
  }
  const isThrottled =
    state.lastReroute !== null &&
    nowMs - state.lastReroute.requestedAtMs < MIN_REROUTE_INTERVAL_MS;
  if (state.status === 'offRoute' && !isThrottled) {
    requestReroute(update, 'offRoute', fix);
  }
}
