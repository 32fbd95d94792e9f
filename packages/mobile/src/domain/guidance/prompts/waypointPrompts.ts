// Times the prompts of each waypoint: the description of its group, a reminder and, for a turn, a cue.

import type { Maneuver, Step } from '@shoreline/shared';
import type { VibrationPattern } from '../../cane/types';
import type { Prompt, PromptState, RoutePosition, Update } from '../types';
import {
  findCurrentWaypointIndex,
  getCurbClearanceM,
  isPastMiddle,
  isTurnPassed,
} from '../upcoming';
import {
  getFeatureEndOffsetM,
  getWaypoints,
  isDestination,
  isHazard,
  isTurn,
  listGroupWaypoints,
  type Waypoint,
} from '../waypoints';
import type { WalkFormat } from '../wording/formatStep';
import {
  formatCue,
  formatReminder,
  formatShortCue,
} from '../wording/formatWaypoints';
import {
  describeWaypoints,
  fitDescription,
  getPlanningSpeedMps,
  getSpeechDistanceM,
  getSpeechDurationSec,
  listSpokenWaypoints,
} from './descriptions';
import {
  emitInstructions,
  emitPrompt,
  INSTRUCTION_KEY_PREFIX,
  toPrompts,
  wouldWaitInQueue,
} from './speechEffects';

// Both exceed their nominal distance by about the 1 s between fixes.
const PREVIEW_DISTANCE_M = 32;
const REMINDER_DISTANCE_M = 12;
/** The duration of a typical reminder or cue at speech rate 1. */
const SHORT_PROMPT_SEC = 2.5;
const SHORT_PROMPT_TTL_MS = 8000;

/** When the estimate falls this far behind a waypoint that was reached, the prompts start again. */
const MIN_REWIND_DISTANCE_M = 15;

const VIBRATION_BY_MANEUVER: Partial<Record<Maneuver, VibrationPattern>> = {
  left: 'left',
  slight_left: 'left',
  right: 'right',
  slight_right: 'right',
  u_turn: 'warning',
};

/** Returns the state in which every waypoint that may be ahead is still to be announced. */
export function createPromptState(position: RoutePosition): PromptState {
  const waypointIndex = findCurrentWaypointIndex(position);
  return {
    waypointIndex,
    describedCount: waypointIndex,
    remindedCount: waypointIndex,
    descriptionSec: null,
    lastContextOffsetM: position.progressM,
    lastPromptOffsetM: position.progressM,
    lastApproach: null,
    hasOfferedArrival: false,
  };
}

/** A quiet period has the wording of brief verbosity. */
function getPromptFormat({ format, speech }: Update): WalkFormat {
  return speech.isQuiet ? { ...format, verbosity: 'brief' } : format;
}

function getShortPromptDistanceM({ state, speech }: Update): number {
  return (getPlanningSpeedMps(state) * SHORT_PROMPT_SEC) / speech.rate;
}

/** False while the walker may be waiting at the near curb of the crossing before `waypoint`. */
function hasLeftCurb(
  position: RoutePosition,
  { previousCrossing }: Waypoint
): boolean {
  return !previousCrossing || isPastMiddle(position, previousCrossing);
}

function isAcross(position: RoutePosition, waypoint: Waypoint): boolean {
  const { previousCrossing } = waypoint;
  return (
    !previousCrossing ||
    (position.minProgressM >= getFeatureEndOffsetM(previousCrossing) &&
      hasLeftCurb(position, waypoint))
  );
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
    format.verbosity === 'brief' ? 0 : PREVIEW_DISTANCE_M,
    waypoint.offsetM -
      (branchOffsetM ?? waypoint.offsetM) +
      REMINDER_DISTANCE_M +
      getShortPromptDistanceM(update) +
      getPlanningSpeedMps(state) * descriptionSec
  );
}

/** Records that `prompts` describe the group of `waypoint`. At brief verbosity, or when they end near it, they also replace its reminder. */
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
  const isNear = offsetM - endOffsetM < REMINDER_DISTANCE_M;
  const remindedIndexes = prompts
    .flatMap(prompt => prompt.waypointIndexes)
    .filter(spokenIndex => isBrief || (isNear && spokenIndex === index));
  const remindedCount = Math.max(index - 1, ...remindedIndexes) + 1;
  state.restateAtMs = null;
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
  { step, feature }: Waypoint,
  previous: Waypoint | undefined,
  { verbosity }: WalkFormat
): boolean {
  if (feature || previous?.feature?.type === 'crossing') return true;
  return (
    verbosity === 'detailed' ||
    (verbosity === 'normal' && step?.landmark !== 'bend')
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
  const isUrgent = distanceM <= REMINDER_DISTANCE_M;
  const isDue = isUrgent
    ? hasLeftCurb(state, waypoint)
    : isAcross(state, waypoint) &&
      !wouldWaitInQueue(update) &&
      distanceM <= getPreviewDistanceM(update, waypoint);
  if (!isDue) return;

  const format = getPromptFormat(update);
  const waypoints = listSpokenWaypoints(state, waypoint.index, format);
  if (!isNearRoute && !waypoints.some(({ feature }) => feature)) return;
  const spokenCount =
    waypoints
      .map((member, index) =>
        needsDescription(member, waypoints[index - 1], format)
      )
      .lastIndexOf(true) + 1;
  const prompts = fitDescription(
    update,
    waypoints.slice(0, spokenCount),
    format
  );
  emitInstructions(update, prompts);
  recordDescription(update, waypoint, prompts);
}

function emitShortPrompt(
  update: Update,
  type: 'reminder' | 'cue',
  { index }: Waypoint,
  text: string
): void {
  const { state } = update;
  state.restateAtMs = null;
  state.prompts = {
    ...state.prompts,
    remindedCount: Math.max(state.prompts.remindedCount, index + 1),
    lastPromptOffsetM: state.progressM,
  };
  emitPrompt(
    update,
    { text, waypointIndexes: [index] },
    {
      priority: 'alert',
      key: `${INSTRUCTION_KEY_PREFIX}${type}:${index}`,
      ttlMs: SHORT_PROMPT_TTL_MS / Math.min(1, update.speech.rate),
    }
  );
}

function speakDueReminder(update: Update, waypoint: Waypoint): void {
  const { state, format } = update;
  const distanceM = waypoint.offsetM - state.progressM;
  const speechM = getShortPromptDistanceM(update);
  const isNear =
    distanceM <= REMINDER_DISTANCE_M ||
    waypoint.offsetM - state.maxProgressM <= speechM;
  // Stairs can follow a long wait at a curb, so their reminder is neither postponed to the far curb nor skipped.
  const hasTime =
    waypoint.step || waypoint.feature.type !== 'stairs'
      ? isAcross(state, waypoint) && distanceM >= 2 * speechM
      : hasLeftCurb(state, waypoint);
  const previous = getWaypoints(state.route)[waypoint.index - 1];
  const isNext = !previous || state.progressM >= previous.offsetM;
  if (!isNear || !isNext || !hasTime || wouldWaitInQueue(update)) return;
  const text = formatReminder(waypoint, distanceM, format);
  emitShortPrompt(update, 'reminder', waypoint, text);
}

function isCueDue(update: Update, waypoint: Waypoint): boolean {
  const { state } = update;
  // On a crossing, an early turn would lead along the road.
  const leadM = isAcross(state, waypoint) ? getShortPromptDistanceM(update) : 1;
  // A cue to cross must not come when the walker has already turned into the road.
  const mayBeAtHazard =
    waypoint.feature !== null &&
    isAcross(state, waypoint) &&
    state.maxProgressM >= waypoint.offsetM;
  return (
    (waypoint.offsetM - state.progressM <= leadM || mayBeAtHazard) &&
    hasLeftCurb(state, waypoint)
  );
}

function emitTurnVibration({ effects }: Update, step: Step): void {
  const pattern = step.crossingSide ?? VIBRATION_BY_MANEUVER[step.maneuver];
  if (pattern) effects.push({ type: 'vibrate', pattern });
}

function speakCue(update: Update, waypoint: Waypoint & { step: Step }): void {
  const format = getPromptFormat(update);
  const fullText = formatCue(waypoint, format);
  const isShort =
    format.verbosity === 'brief' ||
    (format.verbosity === 'normal' && !waypoint.step.cornerStreetName) ||
    getCurbClearanceM(update.state) <
      getSpeechDistanceM(update, toPrompts([fullText]));
  const text = isShort ? formatShortCue(waypoint, format) : fullText;
  emitShortPrompt(update, 'cue', waypoint, text);
  emitTurnVibration(update, waypoint.step);
}

function advanceWaypoint({ state }: Update): void {
  const waypointIndex = state.prompts.waypointIndex + 1;
  state.prompts = { ...state.prompts, waypointIndex };
}

function toMinPosition(position: RoutePosition): RoutePosition {
  return { ...position, progressM: position.minProgressM };
}

/** Restarts the prompts when the estimate has jumped far ahead of the next waypoint or behind the previous one. */
function alignPrompts({ state }: Update): void {
  const { route, prompts, progressM } = state;
  const waypointIndex = findCurrentWaypointIndex(toMinPosition(state));
  const previousOffsetM =
    getWaypoints(route)[prompts.waypointIndex - 1]?.offsetM ?? -Infinity;
  if (previousOffsetM - progressM > MIN_REWIND_DISTANCE_M) {
    state.prompts = createPromptState(state);
  } else if (waypointIndex > prompts.waypointIndex) {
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
    // A cue for a turn that is already made could be taken for the next corner or, on a crossing, lead along the road.
    const position = waypoint.feature ? state : toMinPosition(state);
    if (isNearRoute && !isTurnPassed(waypoint.step, position)) {
      speakCue(update, waypoint);
    }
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
