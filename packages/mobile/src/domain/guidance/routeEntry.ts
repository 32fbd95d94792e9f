// Starts a route, and returns the walker to it.

import type { WalkingRoute } from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { INITIAL_ERROR_ESTIMATE } from './errorEstimate';
import { isUsableFix } from './gpsHealth';
import { updatePosition } from './position';
import { createTrack } from './progress';
import { createPromptState } from './prompts';
import { speakOrientation, speakStatement } from './speakStatements';
import { getWalkedStep } from './stepAdvance';
import { createTravelDirection } from './travelDirection';
import type { RouteState, Update } from './types';

/** From farther away, guidance first leads to the start of the route. */
const MAX_START_DISTANCE_M = 15;
const JOIN_DISTANCE_M = 8;
/** Walking this far beside the route also joins it, since GPS error can exceed JOIN_DISTANCE_M. */
const JOIN_ADVANCE_M = 8;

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

/** Speaks the first instruction of `state.route`, or the way to its start. */
export function beginRoute(
  update: Update,
  fix: LocationFix | null,
  introduction: string | null
): void {
  const match =
    fix && isUsableFix(fix, update.nowMs) ? updatePosition(update, fix) : null;
  if (match && match.projection.distanceM > MAX_START_DISTANCE_M) {
    update.state.status = 'joining';
    speakStatement(update, introduction);
  } else {
    speakOrientation(update, introduction);
  }
}

export function hasReachedRoute(
  { track, direction }: RouteState,
  distanceM: number
): boolean {
  const advanceM = track.offsetM - direction.farthestOffsetM;
  return distanceM <= JOIN_DISTANCE_M || advanceM >= JOIN_ADVANCE_M;
}

export function joinRoute(update: Update): void {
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
