// Starts a route, and returns the walker to it.

import { isFallHazard, type Step, type WalkingRoute } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { joinSentences } from '../speech/speechText';
import {
  createExactEstimate,
  estimatePosition,
  getDistanceToRouteM,
  getErrorRadiusM,
  startTrack,
  type Track,
} from './position/estimate';
import { speakOrientation, speakStatement } from './prompts/speakStatements';
import { emitText } from './prompts/speechEffects';
import { createPromptState } from './prompts/waypointPrompts';
import { getAssumedSide } from './streetSide';
import type { RouteState, Update } from './types';
import { getCurbClearanceM } from './upcoming';
import { findWayToRoute } from './wayToRoute';

/** From farther away, guidance first leads to the start of the route. */
export const MAX_START_DISTANCE_M = 15;

export function createRouteState(
  route: WalkingRoute,
  progressM = 0
): RouteState {
  const position = {
    route,
    orientedAtOffsetM: progressM,
    ...createExactEstimate(progressM),
  };
  return {
    ...position,
    status: 'guiding',
    track: null,
    trail: null,
    prompts: createPromptState(position),
    referenceProgressM: progressM,
    warning: null,
    deviationStartedAtMs: null,
    hasReachedRoute: progressM > 0,
    rerouteFailure: null,
    reportedSide: null,
    needsOrientation: false,
    restateAtMs: null,
  };
}

export function clearDeviation(state: RouteState): void {
  state.status = 'guiding';
  state.referenceProgressM = state.progressM;
  state.warning = null;
  state.rerouteFailure = null;
  state.restateAtMs = null;
}

/** The estimate can pass a turn that is missed, so the side is the one before it, unless a road may have been crossed. */
export function restartTrail(state: RouteState, { point }: Track): void {
  const progressM =
    getCurbClearanceM(state) > 0 ? state.minProgressM : state.progressM;
  state.trail = {
    offsetM: state.progressM,
    side: getAssumedSide({ ...state, progressM }),
    points: [point],
    warningOffsetM: null,
  };
}

/** `step` is where the walker is known to be. */
export function joinRoute(
  update: Update,
  fix: LocationFix,
  introduction: string | null,
  step?: Step
): void {
  const { state, nowMs } = update;
  state.track = startTrack(state, fix, step);
  Object.assign(state, estimatePosition(state, state.track, nowMs));
  clearDeviation(state);
  restartTrail(state, state.track);
  speakOrientation(update, introduction, step?.offsetM);
}

/** True when GPS error explains the distance of `fix` from the route. */
export function mayBeOnRoute(state: RouteState, fix: LocationFix): boolean {
  const maxDistanceM = Math.max(MAX_START_DISTANCE_M, getErrorRadiusM(fix));
  return getDistanceToRouteM(state, fix) <= maxDistanceM;
}

/** GPS error often puts a fix behind a wall or a fence, so only an obstacle with a risk of a fall is named. */
function addStartHazard(
  { state, format: { t } }: Update,
  introduction: string | null
): string | null {
  const { startObstacle } = state.route;
  if (!startObstacle || !isFallHazard(startObstacle)) return introduction;
  const obstacle = t(`instructions.obstacle.${startObstacle}`);
  return joinSentences([
    introduction,
    t('guidance.speech.startHazard', { obstacle }),
  ]);
}

/** Speaks the first instruction of `state.route`, or the way to its start. */
export function beginRoute(update: Update, introduction: string | null): void {
  const { state, format } = update;
  const fix = state.lastFix;
  if (!fix) {
    speakOrientation(update, introduction);
  } else if (mayBeOnRoute(state, fix)) {
    // A direction to the route could lead a walker who is on it into the road.
    joinRoute(update, fix, addStartHazard(update, introduction));
  } else {
    state.status = 'joining';
    speakStatement(update, introduction);
    if (findWayToRoute(state)) {
      emitText(update, format.t('guidance.speech.unmappedWay'));
    }
  }
}
