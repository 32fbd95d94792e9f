// Times the three prompts of each waypoint by progress: preview, approach and cue.

import type { Maneuver } from '@shoreline/shared';
import type { VibrationPattern } from '../cane/types';
import {
  CLOSE_GAP_M,
  formatApproach,
  formatCue,
  formatPreview,
  formatPreviewAtCurb,
} from './formatWaypoints';
import {
  createChainedPrompt,
  getGapBeforeM,
  isRightAfterTurn,
} from './promptChain';
import { emitPrompt, INSTRUCTION_KEY_PREFIX } from './speechEffects';
import type { PromptStage, PromptState, RouteState, Update } from './types';
import {
  findWaypointIndex,
  getWaypoints,
  hasCrossing,
  isDestination,
  type Waypoint,
} from './waypoints';

// Each trigger precedes its nominal distance by about the 1 s between fixes.
const PREVIEW_DISTANCE_M = 32;
const APPROACH_DISTANCE_M = 11;
const CUE_DISTANCE_M = 2.5;
/** A preview nearer than this would run into the 10 m prompt, so it replaces that prompt. */
export const MIN_PREVIEW_DISTANCE_M = 16;
/** A cue for a turn that is certainly behind the walker could be taken for the next corner. */
const MIN_STALE_DISTANCE_M = 10;
const STALE_SIGMA_COUNT = 2;
const PROMPT_TTL_MS = 8000;
/** A late "in 10 meters" overstates the distance, so it is dropped sooner when it says nothing new. */
const REMINDER_TTL_MS = 3000;

const VIBRATION_BY_MANEUVER: Partial<Record<Maneuver, VibrationPattern>> = {
  left: 'left',
  slight_left: 'left',
  right: 'right',
  slight_right: 'right',
  u_turn: 'warning',
};

type RoutePosition = Pick<RouteState, 'route' | 'progressM'>;

/** Returns the state in which every waypoint ahead of `progressM` is still to be announced. */
export function createPromptState({
  route,
  progressM,
}: RoutePosition): PromptState {
  const waypointIndex = findWaypointIndex(route, progressM);
  return {
    waypointIndex,
    hasSpokenApproach: false,
    describedCount: waypointIndex,
    lastIntersectionOffsetM: progressM,
    lastPromptOffsetM: progressM,
  };
}

/** Records that the waypoints in `waypointIndexes` were spoken, unless the first is still beyond preview range. */
export function recordPrompt(
  state: RouteState,
  waypointIndexes: number[]
): void {
  const { prompts, progressM } = state;
  const distanceM =
    getWaypoints(state.route)[prompts.waypointIndex].offsetM - progressM;
  state.restateAtMs = null;
  if (distanceM > PREVIEW_DISTANCE_M + APPROACH_DISTANCE_M) return;
  state.prompts = {
    ...prompts,
    hasSpokenApproach: distanceM < MIN_PREVIEW_DISTANCE_M,
    describedCount: Math.max(
      prompts.describedCount,
      ...waypointIndexes.map(index => index + 1)
    ),
    lastPromptOffsetM: progressM,
  };
}

/** Returns true while `progressM` is short of the far curb of a crossing that precedes the waypoint at `index`. */
function isCrossingBefore(
  waypoints: Waypoint[],
  index: number,
  progressM: number
): boolean {
  const previous = waypoints[index - 1];
  return hasCrossing(previous) && progressM < previous.endOffsetM;
}

function needsApproach(waypoints: Waypoint[], index: number): boolean {
  const { step, feature, offsetM } = waypoints[index];
  if (isDestination(waypoints[index]) || isRightAfterTurn(waypoints, index)) {
    return false;
  }
  if (step) return true;
  // At one curb, "Crossing in 10 meters" about the next would suggest that the road is still 10 m away.
  const previous = waypoints[index - 1];
  if (
    hasCrossing(previous) &&
    offsetM - previous.endOffsetM < APPROACH_DISTANCE_M
  ) {
    return false;
  }
  return feature.type !== 'entrance';
}

function getDueStage({
  route,
  prompts,
  progressM,
}: RouteState): PromptStage | null {
  const { waypointIndex, describedCount, hasSpokenApproach } = prompts;
  const waypoints = getWaypoints(route);
  const waypoint = waypoints[waypointIndex];
  const distanceM = waypoint.offsetM - progressM;
  const isDescribed = waypointIndex < describedCount;

  if (distanceM <= CUE_DISTANCE_M) {
    return isDestination(waypoint) || (isDescribed && !waypoint.step)
      ? null
      : 'cue';
  }
  if (distanceM <= APPROACH_DISTANCE_M) {
    const isDue =
      !isDescribed ||
      (!hasSpokenApproach && needsApproach(waypoints, waypointIndex));
    return isDue ? 'approach' : null;
  }
  // A walker listens to traffic while crossing, so a preview waits for the far curb unless a turn follows there.
  const isDeferred =
    isCrossingBefore(waypoints, waypointIndex, progressM) &&
    !(
      waypoint.step &&
      getGapBeforeM(waypoints, waypointIndex) < MIN_PREVIEW_DISTANCE_M
    );
  return distanceM <= PREVIEW_DISTANCE_M && !isDescribed && !isDeferred
    ? 'preview'
    : null;
}

function formatStage({ state, format }: Update, stage: PromptStage): string {
  const { waypointIndex, describedCount } = state.prompts;
  const waypoints = getWaypoints(state.route);
  const waypoint = waypoints[waypointIndex];
  const distanceM = waypoint.offsetM - state.progressM;
  const isDescribed = waypointIndex < describedCount;

  if (stage === 'cue') return formatCue(waypoint, isDescribed, format);
  const isAfterCrossing = isCrossingBefore(
    waypoints,
    waypointIndex,
    state.progressM
  );
  if (isDescribed)
    return formatApproach(waypoint, distanceM, isAfterCrossing, format);
  return isAfterCrossing &&
    getGapBeforeM(waypoints, waypointIndex) <= CLOSE_GAP_M
    ? formatPreviewAtCurb(waypoint, format)
    : formatPreview(waypoint, distanceM, format);
}

function speakStage(update: Update, stage: PromptStage): void {
  const { state, effects, format } = update;
  const { waypointIndex, describedCount } = state.prompts;
  const waypoints = getWaypoints(state.route);
  const prompt = createChainedPrompt(
    formatStage(update, stage),
    { waypoints, waypointIndex, stage, describedCount },
    format
  );
  const isReminder =
    stage === 'approach' &&
    prompt.waypointIndexes.every(index => index < describedCount);
  emitPrompt(
    update,
    { ...prompt, stage },
    {
      priority: 'alert',
      key: `${INSTRUCTION_KEY_PREFIX}${waypointIndex}`,
      ttlMs: isReminder ? REMINDER_TTL_MS : PROMPT_TTL_MS,
    }
  );
  recordPrompt(state, prompt.waypointIndexes);

  const { step } = waypoints[waypointIndex];
  const pattern =
    step && (step.crossingSide ?? VIBRATION_BY_MANEUVER[step.maneuver]);
  if (stage === 'cue' && pattern) effects.push({ type: 'vibrate', pattern });
}

function isWaypointBefore(
  { route, prompts }: RouteState,
  offsetM: number
): boolean {
  const waypoint = getWaypoints(route)[prompts.waypointIndex];
  return !isDestination(waypoint) && waypoint.offsetM <= offsetM;
}

function advanceWaypoint(state: RouteState): void {
  const waypointIndex = state.prompts.waypointIndex + 1;
  state.prompts = { ...state.prompts, waypointIndex, hasSpokenApproach: false };
}

function skipStaleWaypoints(state: RouteState): void {
  const staleDistanceM = Math.max(
    MIN_STALE_DISTANCE_M,
    STALE_SIGMA_COUNT * state.track.error.sigmaM
  );
  while (isWaypointBefore(state, state.progressM - staleDistanceM)) {
    advanceWaypoint(state);
  }
}

/** Speaks at most one prompt. */
export function speakDuePrompt(update: Update): void {
  const { state } = update;
  skipStaleWaypoints(state);
  const stage = getDueStage(state);
  if (stage) speakStage(update, stage);
  if (isWaypointBefore(state, state.progressM + CUE_DISTANCE_M)) {
    advanceWaypoint(state);
  }
}
