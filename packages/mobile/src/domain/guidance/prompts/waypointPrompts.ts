// Speaks the prompts of each waypoint, and records which have been spoken.

import type { Maneuver } from '@shoreline/shared';
import type { VibrationPattern } from '../../cane/types';
import type { PromptStage, PromptState, RouteState, Update } from '../types';
import {
  findWaypointIndex,
  getWaypoints,
  hasCrossing,
  isDestination,
} from '../waypoints';
import {
  formatApproach,
  formatCue,
  formatFeatureAhead,
  formatPreview,
  formatPreviewAtCurb,
} from '../wording/formatWaypoints';
import { createChainedPrompt } from './promptChain';
import {
  APPROACH_DISTANCE_M,
  getCueDistanceM,
  getDueStage,
  isOnCrossing,
  isPositionInexact,
  MIN_PREVIEW_DISTANCE_M,
  PREVIEW_DISTANCE_M,
} from './promptTiming';
import { emitPrompt, INSTRUCTION_KEY_PREFIX } from './speechEffects';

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
    skippedIndexes: [],
    lastIntersectionOffsetM: progressM,
    lastPromptOffsetM: progressM,
  };
}

/** A turn within 10 m is not cued twice: the walker may have made it, and a second one could lead into the road. */
export function rewindPrompts(state: RouteState): void {
  const { route, progressM } = state;
  const { waypointIndex, skippedIndexes } = state.prompts;
  const skippedWaypoint = getWaypoints(route).find(
    ({ offsetM }, index) =>
      skippedIndexes.includes(index) &&
      offsetM >= progressM &&
      offsetM <= progressM + APPROACH_DISTANCE_M
  );
  const prompts = createPromptState({
    route,
    progressM: skippedWaypoint?.offsetM ?? progressM + APPROACH_DISTANCE_M,
  });
  if (prompts.waypointIndex <= waypointIndex) state.prompts = prompts;
}

/** Records that the waypoints in `waypointIndexes` were spoken. */
export function recordPrompt(
  state: RouteState,
  waypointIndexes: number[]
): void {
  const { prompts, progressM } = state;
  const distanceM =
    getWaypoints(state.route)[prompts.waypointIndex].offsetM - progressM;
  state.restateAtMs = null;
  // A distant waypoint still gets its own preview, unless that is the one spoken at a curb.
  const isDistant = distanceM > PREVIEW_DISTANCE_M + APPROACH_DISTANCE_M;
  if (isDistant && getDueStage(state) !== 'preview') return;
  state.prompts = {
    ...prompts,
    hasSpokenApproach: distanceM <= MIN_PREVIEW_DISTANCE_M,
    describedCount: Math.max(
      prompts.describedCount,
      ...waypointIndexes.map(index => index + 1)
    ),
    lastPromptOffsetM: progressM,
  };
}

function wouldWaitInQueue({ isSpeechBusy, effects }: Update): boolean {
  return isSpeechBusy || effects.some(effect => effect.type === 'speak');
}

function formatStage(update: Update, stage: PromptStage): string {
  const { state, format } = update;
  const { waypointIndex, describedCount } = state.prompts;
  const waypoints = getWaypoints(state.route);
  const waypoint = waypoints[waypointIndex];
  const distanceM = waypoint.offsetM - state.progressM;
  const isDescribed = waypointIndex < describedCount;

  if (stage === 'cue') return formatCue(waypoint, isDescribed, format);
  if (!isDescribed || stage === 'preview') {
    return isOnCrossing(state, 0)
      ? formatPreviewAtCurb(waypoint, waypoints[waypointIndex - 1], format)
      : formatPreview(waypoint, distanceM, format);
  }
  // A walker who trusts "in 10 meters" could step off a curb that is already underfoot.
  return !waypoint.step &&
    (isPositionInexact(state) || wouldWaitInQueue(update))
    ? formatFeatureAhead(waypoint.feature, format)
    : formatApproach(waypoint, distanceM, format);
}

export function emitTurnVibration({ state, effects }: Update): void {
  const { step } = getWaypoints(state.route)[state.prompts.waypointIndex];
  const pattern =
    step && (step.crossingSide ?? VIBRATION_BY_MANEUVER[step.maneuver]);
  if (pattern) effects.push({ type: 'vibrate', pattern });
}

function speakStage(update: Update, stage: PromptStage): void {
  const { state, format } = update;
  const { waypointIndex, describedCount } = state.prompts;
  const waypoints = getWaypoints(state.route);
  const text = formatStage(update, stage);
  // Speech at a curb is kept short, so it never looks past a second crossing.
  const isSecondCrossing =
    stage === 'preview' &&
    isOnCrossing(state, 0) &&
    hasCrossing(waypoints[waypointIndex]);
  const prompt = isSecondCrossing
    ? { text, waypointIndexes: [waypointIndex] }
    : createChainedPrompt(
        text,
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
  if (stage === 'cue') emitTurnVibration(update);
}

function isWaypointBefore(
  { route, prompts }: RouteState,
  offsetM: number
): boolean {
  const waypoint = getWaypoints(route)[prompts.waypointIndex];
  return !isDestination(waypoint) && waypoint.offsetM <= offsetM;
}

export function advanceWaypoint(state: RouteState): void {
  const waypointIndex = state.prompts.waypointIndex + 1;
  state.prompts = { ...state.prompts, waypointIndex, hasSpokenApproach: false };
}

function skipStaleWaypoints(state: RouteState): void {
  const staleDistanceM = Math.max(
    MIN_STALE_DISTANCE_M,
    STALE_SIGMA_COUNT * state.track.error.sigmaM
  );
  while (isWaypointBefore(state, state.progressM - staleDistanceM)) {
    const { skippedIndexes, waypointIndex } = state.prompts;
    state.prompts = {
      ...state.prompts,
      skippedIndexes: [...skippedIndexes, waypointIndex],
    };
    advanceWaypoint(state);
  }
}

/** A distance would be out of date after a wait in the speech queue. A cue and "Crossing ahead." have none. */
function canWaitInQueue(
  { route, prompts }: RouteState,
  stage: PromptStage
): boolean {
  const { waypointIndex, describedCount } = prompts;
  const isFeatureReminder =
    waypointIndex < describedCount && !getWaypoints(route)[waypointIndex].step;
  return stage === 'cue' || isFeatureReminder;
}

/** Speaks at most one prompt. */
export function speakDuePrompt(update: Update): void {
  const { state } = update;
  skipStaleWaypoints(state);
  const stage = getDueStage(state);
  if (stage && (!wouldWaitInQueue(update) || canWaitInQueue(state, stage))) {
    speakStage(update, stage);
  }
  if (isWaypointBefore(state, state.progressM + getCueDistanceM(state))) {
    advanceWaypoint(state);
  }
}
