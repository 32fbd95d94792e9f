// Applies fixes and ticks to the state.

import { getTurnAngleDeg, type WalkingRoute } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { completeWalk, hasArrived } from './arrival';
import { speakContextPrompts } from './contextPrompts';
import { isBeyondLimit, updateDeviation } from './deviation';
import { INITIAL_ERROR_ESTIMATE } from './errorEstimate';
import { checkFixTimeout, recordFixAccuracy } from './gpsHealth';
import { checkOffRoute, getDeviationLimitM } from './offRoute';
import {
  createTrack,
  estimateProgressM,
  matchFix,
  type MatchResult,
} from './progress';
import { createPromptState, speakDuePrompt } from './prompts';
import { getBearingAtOffsetDeg, getRouteGeometry } from './routeGeometry';
import { emitText, GPS_NOTICE_OPTIONS } from './speechEffects';
import {
  announceGpsLoss,
  speakOrientation,
  speakStatement,
} from './statements';
import { advanceStepIndex, getWalkedStep } from './stepAdvance';

import {
  createTravelDirection,
  updateTravelDirection,
} from './travelDirection';
import type { GuidanceState, RouteState, Update } from './types';

/** From farther away, guidance first leads to the start of the route. */
const MAX_START_DISTANCE_M = 15;
const JOIN_DISTANCE_M = 8;
/** Walking this far beside the route also joins it, since GPS error can exceed JOIN_DISTANCE_M. */
const JOIN_ADVANCE_M = 8;
/** A less accurate fix comes from a cell tower or Wi-Fi, and cannot place a walker on a street. */
const MAX_USABLE_ACCURACY_M = 60;
const MAX_FIX_AGE_MS = 20_000;
/** When one fix moves the estimate back by this distance, the prompts after it are spoken again. */
const MIN_REWIND_DISTANCE_M = 12;

export function createRouteState(
  route: WalkingRoute,
  nowMs: number,
  error = INITIAL_ERROR_ESTIMATE
): RouteState {
  const track = createTrack(nowMs, error);
  return {
    route,
    status: 'guiding',
    stepIndex: 0,
    track,
    progressM: 0,
    nearestOffsetM: 0,
    direction: createTravelDirection(track),
    prompts: createPromptState({ route, progressM: 0 }),
    deviation: null,
    rerouteFailure: null,
    reportedSide: null,
    needsOrientation: false,
    orientedAtOffsetM: 0,
    restateAtMs: null,
  };
}

function isOnRoute({ outcome }: MatchResult): boolean {
  return outcome === 'matched' || outcome === 'relocated';
}

function updatePosition(
  { state, nowMs }: Update,
  fix: LocationFix
): MatchResult {
  const geometry = getRouteGeometry(state.route);
  const match = matchFix(state.track, geometry, fix);
  const previousProgressM = state.progressM;
  state.lastFix = fix;
  state.track = match.track;
  state.nearestOffsetM = match.projection.offsetM;
  if (!isOnRoute(match)) return match;

  state.progressM = estimateProgressM(match.track, geometry, nowMs);
  if (match.outcome === 'relocated') {
    state.direction = createTravelDirection(match.track);
  }
  if (previousProgressM - state.progressM >= MIN_REWIND_DISTANCE_M) {
    state.stepIndex = getWalkedStep(state).index;
    state.prompts = createPromptState(state);
  }
  state.stepIndex = advanceStepIndex(state, state.stepIndex, fix);
  return match;
}

/** Speaks the first instruction of `state.route`, or the way to its start. */
export function beginRoute(
  update: Update,
  fix: LocationFix | null,
  introduction: string | null
): void {
  const { state } = update;
  const match =
    fix && fix.accuracyM <= MAX_USABLE_ACCURACY_M
      ? updatePosition(update, fix)
      : null;
  if (match && match.projection.distanceM > MAX_START_DISTANCE_M) {
    state.status = 'joining';
    speakStatement(update, introduction);
  } else {
    speakOrientation(update, introduction);
  }
}

function isAwayFromRoute({ status, lastReroute }: GuidanceState): boolean {
  return (
    status === 'joining' ||
    status === 'offRoute' ||
    (status === 'rerouting' && lastReroute?.reason === 'offRoute')
  );
}

function joinRoute(update: Update): void {
  const { state, format } = update;
  const introduction = format.t(
    `guidance.speech.${state.status === 'joining' ? 'nearRoute' : 'backOnRoute'}`
  );
  state.status = 'guiding';
  state.rerouteFailure = null;
  state.direction = createTravelDirection(state.track);
  state.stepIndex = getWalkedStep(state).index;
  speakOrientation(update, state.needsOrientation ? null : introduction);
}

function checkTravelDirection(
  update: Update,
  { courseDeg }: LocationFix
): void {
  const { state, effects } = update;
  const wasWrongWay = state.direction.isWrongWay;
  const bearingDeg = getBearingAtOffsetDeg(
    getRouteGeometry(state.route),
    state.track.offsetM
  );
  const courseAngleDeg =
    courseDeg === null ? null : getTurnAngleDeg(bearingDeg, courseDeg);
  state.direction = updateTravelDirection(
    state.direction,
    state.track,
    courseAngleDeg
  );
  if (state.direction.isWrongWay === wasWrongWay) return;
  if (wasWrongWay) {
    joinRoute(update);
    return;
  }
  effects.push({ type: 'vibrate', pattern: 'warning' });
  speakStatement(update);
}

function isFollowingRoute(state: GuidanceState): boolean {
  return (
    state.status === 'guiding' &&
    !isBeyondLimit(state.deviation) &&
    !state.direction.isWrongWay &&
    !state.needsOrientation
  );
}

function announceProgress(update: Update): void {
  if (!isFollowingRoute(update.state)) return;
  if (hasArrived(update.state)) {
    completeWalk(update);
    return;
  }
  speakDuePrompt(update);
  speakContextPrompts(update);
}

function applyFix(update: Update, fix: LocationFix): void {
  const { state } = update;
  const wasDeviating = isBeyondLimit(state.deviation);
  const match = updatePosition(update, fix);
  const excessM = match.projection.distanceM - getDeviationLimitM(state);
  state.deviation = updateDeviation(
    state.deviation,
    excessM,
    state.track.error.sigmaM,
    update.nowMs
  );
  checkOffRoute(update);
  if (!isOnRoute(match) || isBeyondLimit(state.deviation)) return;
  if (isAwayFromRoute(state)) {
    if (wasDeviating) state.direction = createTravelDirection(state.track);
    const advanceM = state.track.offsetM - state.direction.farthestOffsetM;
    if (
      match.projection.distanceM <= JOIN_DISTANCE_M ||
      advanceM >= JOIN_ADVANCE_M
    )
      joinRoute(update);
  } else if (state.needsOrientation) {
    joinRoute(update);
  } else if (state.status === 'guiding') {
    checkTravelDirection(update, fix);
  }
}

export function handleFix(update: Update, fix: LocationFix): void {
  const { state, nowMs, format } = update;
  const isOutOfOrder =
    state.lastFix !== null && fix.timestampMs <= state.lastFix.timestampMs;
  if (isOutOfOrder || nowMs - fix.timestampMs > MAX_FIX_AGE_MS) return;

  const previousQuality = state.gps.quality;

  state.gps = recordFixAccuracy(state.gps, fix.accuracyM, nowMs);
  if (fix.accuracyM <= MAX_USABLE_ACCURACY_M) applyFix(update, fix);

  const { quality } = state.gps;
  if (quality !== previousQuality) {
    const notice = format.t(`guidance.speech.gps.${quality}`);
    emitText(update, notice, GPS_NOTICE_OPTIONS);
  }
  announceProgress(update);
}

export function handleTick(update: Update): void {
  const { state, nowMs } = update;
  const wasLost = state.gps.quality === 'lost';
  state.gps = checkFixTimeout(state.gps, nowMs);
  if (!wasLost && isFollowingRoute(state)) {
    state.progressM = estimateProgressM(
      state.track,
      getRouteGeometry(state.route),
      nowMs
    );
  }

  if (state.gps.quality !== 'lost') {
    checkOffRoute(update);
    announceProgress(update);
  } else if (!wasLost) {
    announceGpsLoss(update);
  }
  if (
    state.status !== 'arrived' &&
    state.restateAtMs !== null &&
    nowMs >= state.restateAtMs
  )
    speakStatement(update);
}
