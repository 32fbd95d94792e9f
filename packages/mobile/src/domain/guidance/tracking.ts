// Applies fixes and ticks to the state.

import type { WalkingRoute } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { completeWalk, hasArrived } from './arrival';
import { speakContextPrompts } from './contextPrompts';
import { checkDeviation } from './deviation';
import { checkFixTimeout, recordFixAccuracy } from './gpsHealth';
import {
  createTrack,
  estimateProgressM,
  matchFix,
  type MatchResult,
} from './progress';
import { createPromptState, speakDuePrompt } from './prompts';
import { getRouteGeometry } from './routeGeometry';
import { emitText, GPS_NOTICE_OPTIONS } from './speechEffects';
import { restartPrompts, speakOrientation, speakStatement } from './statements';
import { advanceStepIndex, getWalkedStep } from './stepAdvance';
import { formatAssumedSide } from './streetSide';
import {
  createTravelDirection,
  updateTravelDirection,
} from './travelDirection';
import type { GuidanceState, RouteState, Update } from './types';

/** Below the off-route distance, so that the status does not oscillate at the boundary. */
const JOIN_DISTANCE_M = 15;
/** A less accurate fix comes from a cell tower or Wi-Fi, and cannot place a walker on a street. */
const MAX_USABLE_ACCURACY_M = 60;
const MAX_FIX_AGE_MS = 20_000;

export function createRouteState(
  route: WalkingRoute,
  nowMs: number,
  errorSigmaM?: number
): RouteState {
  const track = createTrack(nowMs, errorSigmaM);
  return {
    route,
    status: 'guiding',
    stepIndex: 0,
    track,
    progressM: 0,
    nearestOffsetM: 0,
    direction: createTravelDirection(track),
    prompts: createPromptState({ route, progressM: 0 }),
    deviationStartedAtMs: null,
    rerouteFailure: null,
    reportedSide: null,
    needsOrientation: false,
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
  const hasMovedBack = match.track.offsetM < state.track.offsetM;
  state.lastFix = fix;
  state.track = match.track;
  state.nearestOffsetM = match.projection.offsetM;
  if (!isOnRoute(match)) return match;

  state.progressM = estimateProgressM(match.track, geometry, nowMs);
  if (match.outcome === 'relocated') {
    state.direction = createTravelDirection(match.track);
    state.stepIndex = 0;
    if (hasMovedBack) state.prompts = createPromptState(state);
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
  const { state, format } = update;
  const match =
    fix && fix.accuracyM <= MAX_USABLE_ACCURACY_M
      ? updatePosition(update, fix)
      : null;
  if (match && match.projection.distanceM > JOIN_DISTANCE_M) {
    state.status = 'joining';
    speakStatement(update, introduction);
  } else {
    speakOrientation(update, introduction, formatAssumedSide(state, format));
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
  const previousStatus = state.status;
  state.status = 'guiding';
  state.rerouteFailure = null;
  state.direction = createTravelDirection(state.track);
  state.stepIndex = getWalkedStep(state).index;
  if (previousStatus === 'joining') {
    speakOrientation(
      update,
      format.t('guidance.speech.nearRoute'),
      formatAssumedSide(state, format)
    );
  } else {
    speakOrientation(
      update,
      state.needsOrientation ? null : format.t('guidance.speech.backOnRoute')
    );
  }
}

function checkTravelDirection(update: Update): void {
  const { state, effects } = update;
  const wasWrongWay = state.direction.isWrongWay;
  state.direction = updateTravelDirection(state.direction, state.track);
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
    state.deviationStartedAtMs === null &&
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
  const match = updatePosition(update, fix);
  checkDeviation(update, fix, match.projection.distanceM);
  if (!isOnRoute(match)) return;
  if (isAwayFromRoute(state)) {
    if (match.projection.distanceM <= JOIN_DISTANCE_M) joinRoute(update);
  } else if (state.needsOrientation) {
    joinRoute(update);
  } else if (state.status === 'guiding') {
    checkTravelDirection(update);
  }
}

export function handleFix(update: Update, fix: LocationFix): void {
  const { state, nowMs, format } = update;
  const isOutOfOrder =
    state.lastFix !== null && fix.timestampMs <= state.lastFix.timestampMs;
  if (isOutOfOrder || nowMs - fix.timestampMs > MAX_FIX_AGE_MS) return;

  const previousQuality = state.gps.quality;
  const wasFollowingRoute = isFollowingRoute(state);
  state.gps = recordFixAccuracy(state.gps, fix.accuracyM, nowMs);
  if (fix.accuracyM <= MAX_USABLE_ACCURACY_M) applyFix(update, fix);

  const { quality } = state.gps;
  if (quality !== previousQuality) {
    const notice = format.t(`guidance.speech.gps.${quality}`);
    if (quality === 'good' && wasFollowingRoute && isFollowingRoute(state))
      restartPrompts(update, [notice]);
    else emitText(update, notice, GPS_NOTICE_OPTIONS);
  }
  announceProgress(update);
}

export function handleTick(update: Update): void {
  const { state, effects, nowMs } = update;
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
    announceProgress(update);
  } else if (!wasLost) {
    effects.push({ type: 'vibrate', pattern: 'warning' });
    speakStatement(update);
  }
  if (
    state.status !== 'arrived' &&
    state.restateAtMs !== null &&
    nowMs >= state.restateAtMs
  )
    speakStatement(update);
}
