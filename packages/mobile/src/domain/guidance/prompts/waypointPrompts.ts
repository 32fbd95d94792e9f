// Times the prompts of each waypoint: the description of its group, a reminder and, for a turn, a cue.

import type { Prompt, PromptState, RoutePosition, Update } from '../types';
import {
  findCurrentWaypointIndex,
  getCurbClearanceM,
  toMinPosition,
} from '../upcoming';
import {
  getFeatureEndOffsetM,
  getWaypoints,
  isDestination,
  isHazard,
  isMinorFeature,
  isTurn,
  listGroupWaypoints,
  type Waypoint,
} from '../waypoints';
import type { WalkFormat } from '../wording/formatStep';
import {
  describeWaypoints,
  fitDescription,
  getPlanningSpeedMps,
  getSpeechDistanceM,
  getSpeechDurationSec,
  listSpokenWaypoints,
} from './descriptions';
import {
  getPromptFormat,
  getShortPromptDistanceM,
  isCueDue,
  REMINDER_DISTANCE_M,
  speakCue,
  speakDueReminder,
} from './shortPrompts';
import { emitInstructions, wouldWaitInQueue } from './speechEffects';

/** It exceeds the nominal 30 m by about the 1 s between fixes. */
const PREVIEW_DISTANCE_M = 32;
/** The estimate can be this far past the next waypoint, or before the previous one, until the prompts follow it. */
const MAX_MISALIGNMENT_M = 15;

/** Returns the state in which every waypoint that may be ahead is still to be announced. */
export function createPromptState(position: RoutePosition): PromptState {
  const waypointIndex = findCurrentWaypointIndex(position);
  return {
    waypointIndex,
    describedCount: waypointIndex,
    remindedCount: waypointIndex,
    descriptionSec: null,
    contextIndex: 0,
    lastPromptOffsetM: position.progressM,
    lastCueOffsetM: null,
    lastApproach: null,
    hasOfferedArrival: false,
  };
}

/** Returns the distance before `waypoint` at which the description of its group is due. */
export function getPreviewDistanceM(
  update: Update,
  waypoint: Waypoint
): number {
  const { state, speech } = update;
  const format = getPromptFormat(update);
  const descriptionSec =
    state.prompts.descriptionSec ??
    getSpeechDurationSec(
      describeWaypoints(
        listSpokenWaypoints(state, waypoint.index, format),
        state.progressM,
        format
      ),
      speech.rate
    );
  state.prompts = { ...state.prompts, descriptionSec };
  // A count of park paths is valid only when it is heard before the first of them.
  const branchOffsetM = waypoint.step?.passedBranchOffsetsM?.find(
    offsetM => waypoint.offsetM - offsetM < 2 * PREVIEW_DISTANCE_M
  );
  return Math.max(
    format.verbosity === 'brief' || isMinorFeature(waypoint)
      ? 0
      : PREVIEW_DISTANCE_M,
    waypoint.offsetM -
      (branchOffsetM ?? waypoint.offsetM) +
      REMINDER_DISTANCE_M +
      getShortPromptDistanceM(update) +
      getPlanningSpeedMps(state) * descriptionSec
  );
}

/** Records that `prompts` describe the group of `waypoint`. At brief verbosity, for a minor feature, or when they end near it, they also replace its reminder. */
export function recordDescription(
  update: Update,
  waypoint: Waypoint,
  prompts: Prompt[]
): void {
  const { state } = update;
  const { index, offsetM } = waypoint;
  const endOffsetM = state.progressM + getSpeechDistanceM(update, prompts);
  const describedCount =
    index + listGroupWaypoints(state.route, index, update.speech.rate).length;
  const isBrief = getPromptFormat(update).verbosity === 'brief';
  const isNear =
    isMinorFeature(waypoint) || offsetM - endOffsetM < REMINDER_DISTANCE_M;
  const remindedIndexes = prompts
    .flatMap(prompt => prompt.waypointIndexes)
    .filter(spokenIndex => isBrief || (isNear && spokenIndex === index));
  const remindedCount = Math.max(index - 1, ...remindedIndexes) + 1;
  if (state.status === 'guiding') state.restateAtMs = null;
  state.prompts = {
    ...state.prompts,
    describedCount,
    remindedCount,
    descriptionSec: null,
    lastPromptOffsetM: state.progressM,
  };
}

/** A turn can rely on its reminder and cue, except after a crossing, where those can be withheld. */
function needsDescription(
  waypoints: Waypoint[],
  index: number,
  { verbosity }: WalkFormat
): boolean {
  const { step, feature } = waypoints[index];
  if (feature || waypoints[index - 1]?.feature?.type === 'crossing')
    return true;
  return (
    verbosity === 'detailed' ||
    (verbosity === 'normal' && index <= 1 && step?.landmark !== 'bend')
  );
}

function speakDueDescription(
  update: Update,
  waypoint: Waypoint,
  isNearRoute: boolean
): void {
  const { state } = update;
  const distanceM =
    waypoint.offsetM -
    (waypoint.feature ? state.maxProgressM : state.progressM);
  const { previousCrossing } = waypoint;
  const farCurbOffsetM = previousCrossing
    ? getFeatureEndOffsetM(previousCrossing)
    : -Infinity;
  // A late warning is worse than speech at a curb, so a description does not wait until that crossing is confirmed.
  const isUrgent = distanceM <= REMINDER_DISTANCE_M;
  const isDue = isUrgent
    ? state.progressM >= farCurbOffsetM
    : state.minProgressM >= farCurbOffsetM &&
      !wouldWaitInQueue(update) &&
      distanceM <= getPreviewDistanceM(update, waypoint);
  if (!isDue) return;

  const format = getPromptFormat(update);
  const waypoints = listSpokenWaypoints(state, waypoint.index, format);
  if (!isNearRoute && !waypoints.some(({ feature }) => feature)) return;
  const spokenCount =
    waypoints
      .map((_, index) => needsDescription(waypoints, index, format))
      .lastIndexOf(true) + 1;
  const prompts = fitDescription(update, waypoints.slice(0, spokenCount), {
    ...format,
    isConditional: !isNearRoute || state.warning !== null,
  });
  emitInstructions(update, prompts);
  recordDescription(update, waypoint, prompts);
}

function advanceWaypoint({ state }: Update): void {
  const waypointIndex = state.prompts.waypointIndex + 1;
  state.prompts = { ...state.prompts, waypointIndex };
}

/** Restarts the prompts when the estimate has jumped far ahead of the next waypoint or behind the previous one. */
function alignPrompts({ state }: Update): void {
  const { route, prompts, progressM } = state;
  const waypointIndex = findCurrentWaypointIndex(toMinPosition(state));
  const waypoints = getWaypoints(route);
  const previousOffsetM =
    waypoints[prompts.waypointIndex - 1]?.offsetM ?? -Infinity;
  const isCuePending =
    prompts.waypointIndex < prompts.describedCount &&
    progressM - waypoints[prompts.waypointIndex].offsetM <= MAX_MISALIGNMENT_M;
  if (previousOffsetM - progressM > MAX_MISALIGNMENT_M) {
    state.prompts = createPromptState(state);
  } else if (waypointIndex > prompts.waypointIndex && !isCuePending) {
    state.prompts = { ...prompts, waypointIndex, descriptionSec: null };
  }
}

/** Without `isNearRoute`, only features are announced. */
export function speakWaypointPrompts(
  update: Update,
  isNearRoute: boolean
): void {
  const { state, speech } = update;
  alignPrompts(update);
  const { waypointIndex, describedCount, remindedCount } = state.prompts;
  const waypoint = getWaypoints(state.route)[waypointIndex];
  if (isDestination(waypoint)) return;

  const overrunM = state.progressM - waypoint.offsetM;
  if (waypointIndex >= describedCount) {
    speakDueDescription(update, waypoint, isNearRoute);
  } else if (isTurn(waypoint) && isCueDue(update, waypoint)) {
    if (isNearRoute) speakCue(update, waypoint);
    if (isNearRoute || overrunM > 0) advanceWaypoint(update);
  } else if (!waypoint.step && overrunM >= 0) {
    advanceWaypoint(update);
  } else if (
    waypointIndex >= remindedCount &&
    (isHazard(waypoint.feature) ||
      (waypoint.step && isNearRoute && !speech.isQuiet))
  ) {
    speakDueReminder(update, waypoint);
  }
}

/** Quiet may have cut off the description of a hazard. It becomes due again, unless the walker is already at it. */
export function resetInterruptedDescription({ state, speech }: Update): void {
  const { waypointIndex } = state.prompts;
  if (!speech.isBusy || getCurbClearanceM(state) <= 0) return;
  state.prompts = {
    ...state.prompts,
    describedCount: waypointIndex,
    descriptionSec: null,
  };
}
