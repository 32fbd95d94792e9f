// Times the prompts of each waypoint: the description of its group, a reminder and, for a turn, a cue.

import { getErrorRadiusM, MAX_PROGRESS_ERROR_M } from '../position/estimate';
import type { Prompt, PromptState, RoutePosition, Update } from '../types';
import {
  findCurrentWaypointIndex,
  getCurbClearanceM,
  toMinPosition,
} from '../upcoming';
import {
  getFeatureEndOffsetM,
  getWaypoints,
  isAtFarCurb,
  isDestination,
  isHazard,
  isTurn,
  listGroupWaypoints,
  needsTwoWarnings,
  type Waypoint,
} from '../waypoints';
import { lowercaseFirstLetter } from '../wording/formatCues';
import type { WalkFormat } from '../wording/formatStep';
import {
  fitDescription,
  getSpeechDistanceM,
  listSpokenWaypoints,
} from './descriptions';
import {
  getShortPromptDistanceM,
  isCueDue,
  REMINDER_DISTANCE_M,
  speakCue,
  speakDueReminder,
} from './shortPrompts';
import { emitInstructions, wouldWaitInQueue } from './speechEffects';

/** It exceeds the nominal 30 m by about the 1 s between fixes. */
const PREVIEW_DISTANCE_M = 32;

/** Returns the state in which every waypoint that may be ahead is still to be announced. */
export function createPromptState(position: RoutePosition): PromptState {
  const waypointIndex = findCurrentWaypointIndex(position);
  return {
    waypointIndex,
    describedCount: waypointIndex,
    remindedCount: waypointIndex,
    contextIndex: 0,
    lastPromptOffsetM: position.progressM,
    lastApproach: null,
    hasOfferedArrival: false,
  };
}

/** A description ends this far before its waypoint, since GPS error can put the estimate behind the walker. */
function getWarningMarginM(update: Update): number {
  const { lastFix } = update.state;
  const errorM = lastFix ? getErrorRadiusM(lastFix) : 0;
  return Math.min(errorM, PREVIEW_DISTANCE_M) + getShortPromptDistanceM(update);
}

function hasPreview(waypoint: Waypoint, { verbosity }: WalkFormat): boolean {
  return verbosity !== 'brief' && needsTwoWarnings(waypoint);
}

/** Returns the distance before `waypoint` at which the description of its group is due. */
function getPreviewDistanceM(update: Update, waypoint: Waypoint): number {
  const { state, format } = update;
  // The description of a waypoint takes about 1.5 times as long as a short prompt.
  const speechM =
    1.5 *
    getShortPromptDistanceM(update) *
    listGroupWaypoints(state.route, waypoint.index).length;
  // A count of park paths is valid only when it is heard before the first of them.
  const branchOffsetM = waypoint.step?.passedBranchOffsetsM?.find(
    offsetM => waypoint.offsetM - offsetM < 2 * PREVIEW_DISTANCE_M
  );
  return Math.max(
    hasPreview(waypoint, format) ? PREVIEW_DISTANCE_M : 0,
    waypoint.offsetM -
      (branchOffsetM ?? waypoint.offsetM) +
      getWarningMarginM(update) +
      speechM
  );
}

/** Records that `prompts` describe the group of `waypoint`. They can also replace its reminder. */
export function recordDescription(
  update: Update,
  waypoint: Waypoint,
  prompts: Prompt[]
): void {
  const { state, format } = update;
  const { index, offsetM } = waypoint;
  const endOffsetM = state.progressM + getSpeechDistanceM(update, prompts);
  // An orientation can describe any waypoint from too far away for a last warning.
  const isLastWarning =
    offsetM - endOffsetM <
    (hasPreview(waypoint, format) ? REMINDER_DISTANCE_M : PREVIEW_DISTANCE_M);
  const lastPrompt =
    isLastWarning && prompts.at(format.verbosity === 'brief' ? -1 : 0);
  if (state.status === 'guiding') state.restateAtMs = null;
  state.prompts.describedCount =
    index + listGroupWaypoints(state.route, index).length;
  state.prompts.remindedCount = lastPrompt
    ? lastPrompt.waypointIndexes[0] + 1
    : index;
}

/** A turn can rely on its reminder and cue, except after a crossing, where those can be withheld. */
function needsDescription(
  waypoints: Waypoint[],
  index: number,
  { verbosity }: WalkFormat
): boolean {
  const { step, feature } = waypoints[index];
  if (isDestination(waypoints[index])) return isAtFarCurb(waypoints[index]);
  const followsCrossing = waypoints
    .slice(0, index)
    .some(waypoint => waypoint.feature?.type === 'crossing');
  if (feature || followsCrossing) return true;
  return (
    verbosity === 'detailed' ||
    (verbosity === 'normal' && index <= 1 && step?.landmark !== 'bend')
  );
}

function isDescriptionDue(update: Update, waypoint: Waypoint): boolean {
  const { route, prompts, progressM, minProgressM, maxProgressM } =
    update.state;
  const { index, offsetM, feature, previousCrossing } = waypoint;
  const distanceM = offsetM - (feature ? maxProgressM : progressM);
  const farCurbOffsetM = previousCrossing
    ? getFeatureEndOffsetM(previousCrossing)
    : -Infinity;
  const isNext = index === prompts.waypointIndex;
  // A late warning is worse than speech at a curb, so it waits neither for a confirmed crossing nor for the cue after it.
  if (
    distanceM <=
    getWarningMarginM(update) + getShortPromptDistanceM(update)
  ) {
    return (
      progressM >= farCurbOffsetM &&
      (isNext || progressM >= getWaypoints(route)[index - 1].offsetM)
    );
  }
  return (
    isNext &&
    minProgressM >= farCurbOffsetM &&
    !wouldWaitInQueue(update) &&
    distanceM <= getPreviewDistanceM(update, waypoint)
  );
}

function speakDueDescription(update: Update, isOnRoute: boolean): void {
  const { state, format } = update;
  const { waypointIndex, describedCount } = state.prompts;
  const waypoint = getWaypoints(state.route).at(
    Math.max(waypointIndex, describedCount)
  );
  if (!waypoint || isDestination(waypoint)) return;
  if (!isDescriptionDue(update, waypoint)) return;

  const waypoints = listSpokenWaypoints(state, waypoint.index);
  if (!isOnRoute && !waypoints.some(({ feature }) => feature)) return;
  const spokenCount =
    waypoints
      .map((_, index) => needsDescription(waypoints, index, format))
      .lastIndexOf(true) + 1;
  const prompts = fitDescription(update, waypoints.slice(0, spokenCount), {
    ...format,
    omitsStreetName: format.verbosity === 'normal',
  });
  if (prompts.length > 0 && !isOnRoute) {
    const sentence = lowercaseFirstLetter(prompts[0].text);
    prompts[0].text = format.t('guidance.speech.ifOnRoute', { sentence });
  }
  emitInstructions(update, prompts);
  recordDescription(update, waypoint, prompts);
}

/** Restarts the prompts when the estimate has jumped far ahead of the next waypoint or behind the previous one. */
function alignPrompts({ state }: Update, isOnRoute: boolean): void {
  const { route, prompts } = state;
  const waypointIndex = findCurrentWaypointIndex(toMinPosition(state));
  const previousOffsetM =
    getWaypoints(route)[prompts.waypointIndex - 1]?.offsetM ?? -Infinity;
  if (
    isOnRoute &&
    previousOffsetM - state.maxProgressM > MAX_PROGRESS_ERROR_M
  ) {
    state.prompts = createPromptState(state);
  } else if (waypointIndex > prompts.waypointIndex) {
    state.prompts.waypointIndex = waypointIndex;
  }
}

function speakDueShortPrompt(update: Update, isOnRoute: boolean): void {
  const { state, speech } = update;
  const { waypointIndex, describedCount, remindedCount } = state.prompts;
  const waypoint = getWaypoints(state.route)[waypointIndex];
  if (isDestination(waypoint) || waypointIndex >= describedCount) return;

  const overrunM = state.progressM - waypoint.offsetM;
  if (isTurn(waypoint) && isCueDue(update, waypoint)) {
    if (isOnRoute) speakCue(update, waypoint);
    if (isOnRoute || overrunM > 0) state.prompts.waypointIndex += 1;
  } else if (!waypoint.step && overrunM >= 0) {
    state.prompts.waypointIndex += 1;
  } else if (
    waypointIndex >= remindedCount &&
    (isHazard(waypoint.feature) ||
      (waypoint.step && isOnRoute && !speech.isQuiet))
  ) {
    speakDueReminder(update, waypoint);
  }
}

/** Without `isOnRoute` the walker can face any way, so only features are announced. */
export function speakWaypointPrompts(update: Update, isOnRoute: boolean): void {
  alignPrompts(update, isOnRoute);
  speakDueShortPrompt(update, isOnRoute);
  speakDueDescription(update, isOnRoute);
}

/** Quiet may have cut off the description of a hazard. It becomes due again, unless the walker is already at it. */
export function resetInterruptedDescription({ state, speech }: Update): void {
  const { waypointIndex } = state.prompts;
  if (!speech.isBusy || getCurbClearanceM(state) <= 0) return;
  state.prompts.describedCount = waypointIndex;
}
