// Updates the walker's position on the route from one fix. It has no effects.

import type { LocationFix } from '../location/types';
import { isAwayFromRoute } from './offRoute';
import {
  estimateProgressM,
  matchFix,
  type MatchResult,
} from './position/progress';
import { advanceStepIndex, getWalkedStep } from './position/stepAdvance';
import { createTravelDirection } from './position/travelDirection';
import { rewindPrompts } from './prompts/waypointPrompts';
import type { Update } from './types';

/** When one fix moves the estimate back by this distance, the prompts after it are spoken again. */
const MIN_REWIND_DISTANCE_M = 12;

export function isOnRoute({ outcome }: MatchResult): boolean {
  return outcome === 'matched' || outcome === 'relocated';
}

export function updatePosition(
  { state, nowMs }: Update,
  fix: LocationFix
): MatchResult {
  const match = matchFix(state.track, state.route, fix);
  const previousProgressM = state.progressM;
  state.lastFix = fix;
  // Away from the route, the distance from it does not measure GPS error.
  state.track = isAwayFromRoute(state)
    ? { ...match.track, error: state.track.error }
    : match.track;
  state.nearestOffsetM = match.projection.offsetM;
  if (!isOnRoute(match)) return match;

  state.progressM = estimateProgressM(match.track, state.route, nowMs);
  if (match.outcome === 'relocated') {
    state.direction = createTravelDirection(match.track);
  }
  if (previousProgressM - state.progressM >= MIN_REWIND_DISTANCE_M) {
    state.stepIndex = getWalkedStep(state).index;
    rewindPrompts(state);
  }
  state.stepIndex = advanceStepIndex(state, state.stepIndex, fix);
  return match;
}
