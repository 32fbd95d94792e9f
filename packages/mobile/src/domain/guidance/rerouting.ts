// Handles re-route responses and the user's correction of the side of the street.

import type { WalkingRoute } from '@shoreline/shared';
import { joinSentences } from '../speech/speechText';
import { getWalkTotals } from './arrival';
import { requestReroute } from './offRoute';
import { speakStatement, speakWayToRoute } from './prompts/speakStatements';
import { emitText } from './prompts/speechEffects';
import { beginRoute, createRouteState } from './routeEntry';
import { getAssumedSide, getOppositeSide } from './streetSide';
import type { GuidanceState, RerouteFailure, Update } from './types';

/** Returns false for a request that was superseded, or abandoned by a pause or a return to the route. */
export function isAwaitingReroute(
  { status, lastReroute }: GuidanceState,
  requestedAtMs: number
): boolean {
  return status === 'rerouting' && lastReroute?.requestedAtMs === requestedAtMs;
}

export function applyNewRoute(update: Update, route: WalkingRoute): void {
  const { state, nowMs, format } = update;
  state.previousTotals = getWalkTotals(state);
  Object.assign(state, createRouteState(route, nowMs, state.track.error));
  beginRoute(update, state.lastFix, format.t('guidance.speech.newRoute'));
}

export function handleRerouteFailure(
  update: Update,
  failure: RerouteFailure
): void {
  const { state, format } = update;
  const notice = format.t(`guidance.speech.rerouteFailure.${failure}`);
  if (state.lastReroute?.reason === 'otherSide') {
    state.status = 'guiding';
    emitText(
      update,
      joinSentences([notice, format.t('guidance.speech.otherSideUnchanged')])
    );
    return;
  }
  const isFirstFailure = state.rerouteFailure === null;
  state.status = 'offRoute';
  state.rerouteFailure = failure;
  if (isFirstFailure) speakWayToRoute(update, notice);
}

export function handleOtherSideReport(update: Update): void {
  const { state, effects, format } = update;
  const assumedSide = getAssumedSide(state);
  if (state.status !== 'guiding' || state.needsOrientation) {
    speakStatement(update);
  } else if (!assumedSide) {
    emitText(update, format.t('guidance.speech.noSideAssumed'));
  } else if (!state.lastFix) {
    emitText(update, format.t('guidance.speech.waitingForLocation'));
  } else {
    state.reportedSide = getOppositeSide(assumedSide);
    effects.push({ type: 'cancelSpeech' });
    emitText(
      update,
      format.t('guidance.speech.otherSide', { name: assumedSide.streetName })
    );
    requestReroute(update, 'otherSide', state.lastFix);
  }
}
