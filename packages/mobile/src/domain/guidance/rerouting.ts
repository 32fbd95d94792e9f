// Requests re-routes, and handles their responses.

import {
  toCoordinates,
  type StreetSide,
  type WalkingRoute,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { joinSentences } from '../speech/speechText';
import { listUnconfirmedHazards } from './arrival';
import { getErrorRadiusM } from './position/estimate';
import { completeWalk } from './prompts/arrivalPrompts';
import { speakStatement } from './prompts/speakStatements';
import { emitText } from './prompts/speechEffects';
import {
  beginRoute,
  createRouteState,
  joinRoute,
  mayBeOnRoute,
} from './routeEntry';
import { getRouteGeometry } from './routeGeometry';
import {
  createReportedSide,
  getAssumedSide,
  getOppositeSide,
  getShiftTowardRoadM,
} from './streetSide';
import { getUnchangedSide } from './trail';
import type { GuidanceState, RerouteReason, Update } from './types';
import { getWalkTotals } from './upcoming';

export const OFF_ROUTE_DISTANCE_M = 25;
const MIN_REROUTE_INTERVAL_MS = 15_000;

function requestReroute(
  { state, effects, nowMs }: Update,
  reason: RerouteReason,
  fix: LocationFix,
  originSide: StreetSide | null
): void {
  const origin = toCoordinates(fix);
  const request = { requestedAtMs: nowMs, origin, originSide };
  state.status = 'rerouting';
  state.lastReroute = { ...request, reason };
  effects.push({ type: 'requestReroute', ...request });
}

export function handleOffRoute(update: Update, fix: LocationFix): void {
  const { state, effects, nowMs, format } = update;
  const { route, trail, lastReroute } = state;
  if (state.status === 'guiding' || state.status === 'joining') {
    state.status = 'offRoute';
    state.warning = null;
    state.restateAtMs = null;
    effects.push({ type: 'vibrate', pattern: 'warning' });
    // A walker who may still be on the route needs the rest of a warning.
    const isCertain = getErrorRadiusM(fix) < OFF_ROUTE_DISTANCE_M;
    if (isCertain) effects.push({ type: 'cancelSpeech' });
    const key = isCertain ? 'offRoute' : 'maybeOffRoute';
    emitText(update, format.t(`guidance.speech.${key}`));
  }
  state.referenceProgressM = state.progressM;
  const isThrottled =
    lastReroute !== null &&
    nowMs - lastReroute.requestedAtMs < MIN_REROUTE_INTERVAL_MS;
  if (state.status !== 'offRoute' || isThrottled) return;
  const point = getRouteGeometry(route).toPlanePoint(fix);
  const side = trail && getUnchangedSide(trail, point);
  requestReroute(update, 'offRoute', fix, side);
}

/** Returns false for a request that was superseded, or abandoned by a pause or a return to the route. */
export function isAwaitingReroute(
  { status, lastReroute }: GuidanceState,
  requestedAtMs: number
): boolean {
  return status === 'rerouting' && lastReroute?.requestedAtMs === requestedAtMs;
}

export function applyNewRoute(update: Update, route: WalkingRoute): void {
  const { state, format } = update;
  const { lastFix, lastReroute } = state;
  const side = lastReroute?.originSide;
  const isSideReported = lastReroute?.reason === 'otherSide';
  const introduction = format.t('guidance.speech.newRoute');
  state.previousTotals = getWalkTotals(state);
  Object.assign(state, createRouteState(route));
  if (side && isSideReported) {
    state.reportedSide = createReportedSide(state, side);
  }

  // A fix across the road from the known side is GPS error, and the walker is already at the start.
  const { points, toPlanePoint } = getRouteGeometry(route);
  const isFixAcrossRoad =
    side &&
    getShiftTowardRoadM(side, points[0], toPlanePoint(route.origin)) > 0;
  if (lastFix && (isSideReported || isFixAcrossRoad)) {
    joinRoute(update, lastFix, introduction, route.steps[0]);
  } else {
    beginRoute(update, introduction);
  }
}

export function handleRerouteFailure(update: Update, errorCode: string): void {
  const { state, format } = update;
  const mayHaveHazardAhead =
    state.lastFix !== null &&
    mayBeOnRoute(state, state.lastFix) &&
    listUnconfirmedHazards(state).length > 0;
  if (
    errorCode === 'already_at_destination' &&
    state.arrivalSource === null &&
    !mayHaveHazardAhead
  ) {
    completeWalk(update, 'router');
    return;
  }
  const failure = errorCode === 'offline' ? errorCode : 'unavailable';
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
  if (isFirstFailure) speakStatement(update, notice);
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
    const side = getOppositeSide(assumedSide);
    state.reportedSide = createReportedSide(state, side);
    state.trail &&= { ...state.trail, side };
    effects.push({ type: 'cancelSpeech' });
    emitText(
      update,
      format.t('guidance.speech.otherSide', { name: side.streetName })
    );
    requestReroute(update, 'otherSide', state.lastFix, side);
  }
}
