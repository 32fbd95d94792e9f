// Applies fixes and ticks to the state.

import { getTurnAngleDeg } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { completeWalk, hasArrived, hasArrivedBeforeGpsLoss } from './arrival';
import { checkOffRoute, isAwayFromRoute } from './offRoute';
import {
  isBeyondLimit,
  isLeavingRoute,
  updateDeviation,
} from './position/deviation';
import {
  checkFixTimeout,
  isUsableFix,
  recordFixAccuracy,
} from './position/gpsHealth';
import { estimateProgressM } from './position/progress';
import {
  createTravelDirection,
  updateTravelDirection,
} from './position/travelDirection';
import { speakContextPrompts } from './prompts/contextPrompts';
import { getDueStage } from './prompts/promptTiming';
import { announceGpsLoss, speakStatement } from './prompts/speakStatements';
import { emitText, GPS_NOTICE_OPTIONS } from './prompts/speechEffects';
import { speakDuePrompt } from './prompts/waypointPrompts';
import {
  hasReachedRoute,
  joinRoute,
  updateDeviationLimitM,
} from './routeEntry';
import { getBearingAtOffsetDeg, getRouteGeometry } from './routeGeometry';
import type { GuidanceState, Update } from './types';
import { isOnRoute, updatePosition } from './updatePosition';

/** Some phones deliver several fixes a second. The filter's 1 m bins cannot resolve the movement between those. */
const MIN_FIX_INTERVAL_MS = 800;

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
    !isLeavingRoute(state.deviation) &&
    !state.direction.isWrongWay &&
    !state.needsOrientation
  );
}

function announceProgress(update: Update): void {
  if (!isFollowingRoute(update.state)) return;
  // A jump away from the route may be a real departure, so it permits warnings, but no cue and no arrival.
  if (isBeyondLimit(update.state.deviation)) {
    if (getDueStage(update.state) !== 'cue') speakDuePrompt(update);
    return;
  }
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
  const { distanceM } = match.projection;
  state.deviationLimitM = updateDeviationLimitM(
    state.deviationLimitM,
    distanceM
  );
  state.deviation = updateDeviation(
    state.deviation,
    match,
    state.deviationLimitM,
    update.nowMs
  );
  checkOffRoute(update);
  if (!isOnRoute(match) || isBeyondLimit(state.deviation)) return;
  if (isAwayFromRoute(state)) {
    if (wasDeviating) state.direction = createTravelDirection(state.track);
    if (hasReachedRoute(state, distanceM)) joinRoute(update);
  } else if (state.needsOrientation) {
    joinRoute(update);
  } else if (state.status === 'guiding') {
    checkTravelDirection(update, fix);
  }
}

export function handleFix(update: Update, fix: LocationFix): void {
  const { state, nowMs, format } = update;
  const isThrottled =
    state.lastFix !== null &&
    fix.timestampMs - state.lastFix.timestampMs < MIN_FIX_INTERVAL_MS;
  if (isThrottled || !isUsableFix(fix, nowMs)) return;

  const previousQuality = state.gps.quality;
  state.gps = recordFixAccuracy(state.gps, fix.accuracyM, nowMs);
  applyFix(update, fix);
  // A prompt that fell due during a gap is more urgent than the notice.
  announceProgress(update);

  const { quality } = state.gps;
  if (quality !== previousQuality && state.status !== 'arrived') {
    const notice = format.t(`guidance.speech.gps.${quality}`);
    emitText(update, notice, GPS_NOTICE_OPTIONS);
  }
}

function handleGpsLoss(update: Update): void {
  const { state } = update;
  if (isFollowingRoute(state) && hasArrivedBeforeGpsLoss(state)) {
    completeWalk(update);
  } else {
    announceGpsLoss(update);
  }
}

export function handleTick(update: Update): void {
  const { state, nowMs } = update;
  const wasLost = state.gps.quality === 'lost';
  state.gps = checkFixTimeout(state.gps, nowMs);
  if (!wasLost && isFollowingRoute(state)) {
    state.progressM = estimateProgressM(state.track, state.route, nowMs);
  }

  if (state.gps.quality !== 'lost') {
    checkOffRoute(update);
    announceProgress(update);
  } else if (!wasLost) {
    handleGpsLoss(update);
  }
  if (
    state.status !== 'arrived' &&
    state.restateAtMs !== null &&
    nowMs >= state.restateAtMs
  ) {
    speakStatement(update);
  }
}
