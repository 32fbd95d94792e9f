// Applies fixes and ticks to the state.

import { getTurnAngleDeg } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { completeWalk, hasArrived } from './arrival';
import { speakContextPrompts } from './contextPrompts';
import { isBeyondLimit, updateDeviation } from './deviation';
import { checkFixTimeout, isUsableFix, recordFixAccuracy } from './gpsHealth';
import { checkOffRoute, getDeviationLimitM, isAwayFromRoute } from './offRoute';
import { isOnRoute, updatePosition } from './position';
import { estimateProgressM } from './progress';
import { speakDuePrompt } from './prompts';
import { hasReachedRoute, joinRoute } from './routeEntry';
import { getBearingAtOffsetDeg, getRouteGeometry } from './routeGeometry';
import { announceGpsLoss, speakStatement } from './speakStatements';
import { emitText, GPS_NOTICE_OPTIONS } from './speechEffects';
import {
  createTravelDirection,
  updateTravelDirection,
} from './travelDirection';
import type { GuidanceState, Update } from './types';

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
    if (hasReachedRoute(state, match.projection.distanceM)) joinRoute(update);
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
  if (isOutOfOrder || !isUsableFix(fix, nowMs)) return;

  const previousQuality = state.gps.quality;
  state.gps = recordFixAccuracy(state.gps, fix.accuracyM, nowMs);
  applyFix(update, fix);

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
  ) {
    speakStatement(update);
  }
}
