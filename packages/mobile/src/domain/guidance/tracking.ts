// Applies fixes and ticks to the state.

import type { LocationFix } from '../location/types';
import { hasArrived } from './arrival';
import { checkDeviation } from './deviation';
import { estimatePosition, updateTrack } from './position/estimate';
import {
  checkFixTimeout,
  createGpsHealth,
  hasGpsSignal,
  isUsableFix,
  recordFixAccuracy,
} from './position/gpsHealth';
import { completeWalk, speakFinalApproach } from './prompts/arrivalPrompts';
import { speakContextPrompts } from './prompts/contextPrompts';
import { announceGpsLoss, speakDueStatement } from './prompts/speakStatements';
import { emitText, GPS_NOTICE_OPTIONS } from './prompts/speechEffects';
import { speakWaypointPrompts } from './prompts/waypointPrompts';
import { beginRoute, joinRoute } from './routeEntry';
import type { Update } from './types';
import { findWayToRoute } from './wayToRoute';

/** Some phones deliver several fixes a second. The filter's bins cannot resolve the movement between those. */
const MIN_FIX_INTERVAL_MS = 800;

function announceProgress(update: Update): void {
  const { state } = update;
  const { status, needsOrientation, warning } = state;
  if (needsOrientation || warning === 'wrongWay') return;

  const isNearRoute = state.deviationStartedAtMs === null;
  const isOffConnector = status === 'joining' && !findWayToRoute(state);
  if (status === 'guiding' && isNearRoute && !warning) {
    if (state.track && !state.arrivalSource && hasArrived(state)) {
      return completeWalk(update, 'estimate');
    }
    speakWaypointPrompts(update, true);
    speakContextPrompts(update);
    speakFinalApproach(update);
  } else if (
    status === 'guiding' ||
    (isNearRoute && (state.rerouteFailure || isOffConnector))
  ) {
    // The distance from the route may be GPS error, so the hazards are still announced.
    speakWaypointPrompts(update, false);
  }
}

function applyFix(update: Update, fix: LocationFix): void {
  const { state, nowMs } = update;
  const track = updateTrack(state, fix);
  Object.assign(state, estimatePosition(state, track, nowMs));
  state.lastFix = fix;
  state.track = track;

  if (state.needsOrientation && !state.hasReachedRoute && !state.trail) {
    state.needsOrientation = false;
    beginRoute(update, null);
    return;
  }
  checkDeviation(update, fix, track);
  if (state.needsOrientation && state.deviationStartedAtMs === null) {
    joinRoute(update, fix, null);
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
  // A prompt that became due during a gap is more urgent than the notice.
  announceProgress(update);

  const { quality } = state.gps;
  if (quality !== previousQuality && state.status !== 'arrived') {
    const notice = format.t(`guidance.speech.gps.${quality}`);
    emitText(update, notice, GPS_NOTICE_OPTIONS);
  }
}

export function handleTick(update: Update): void {
  const { state, nowMs } = update;
  const previousQuality = state.gps.quality;
  state.gps = update.hasLocationPermission
    ? checkFixTimeout(state.gps, nowMs)
    : createGpsHealth(nowMs, 'denied');

  if (hasGpsSignal(state.gps)) {
    if (state.track) {
      Object.assign(state, estimatePosition(state, state.track, nowMs));
    }
    announceProgress(update);
  } else if (state.gps.quality !== previousQuality) {
    announceGpsLoss(update);
  }
  speakDueStatement(update);
}
