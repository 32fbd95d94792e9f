// The reminder before a waypoint, and the cue at a turn.

import { hasSignal } from '@shoreline/shared';
import type { RoutePosition, Update } from '../types';
import {
  getCurbClearanceM,
  hasLeftCurb,
  isAcross,
  isTurnPassed,
  toMinPosition,
} from '../upcoming';
import {
  getMiddleOffsetM,
  getTurnDirection,
  getWaypoints,
  isAtFarCurb,
  type Turn,
  type Waypoint,
} from '../waypoints';
import {
  formatConditionalCue,
  formatCue,
  formatLateCue,
  formatShortCue,
} from '../wording/formatCues';
import { formatReminder } from '../wording/formatWaypoints';
import { getPlanningSpeedMps, getSpeechDistanceM } from './descriptions';
import {
  emitPrompt,
  INSTRUCTION_KEY_PREFIX,
  SHORT_PROMPT_TTL_MS,
  toPrompts,
  wouldWaitInQueue,
} from './speechEffects';

/** It exceeds the nominal 10 m by about the 1 s between fixes. */
export const REMINDER_DISTANCE_M = 12;
/** The duration of a typical reminder or cue at speech rate 1. */
const SHORT_PROMPT_SEC = 2.5;
/** Exceeds a usual stop to listen for traffic. */
const LONG_STOP_SEC = 12;

export function getShortPromptDistanceM({ state, speech }: Update): number {
  return (getPlanningSpeedMps(state) * SHORT_PROMPT_SEC) / speech.rate;
}

function emitShortPrompt(
  update: Update,
  type: 'reminder' | 'cue' | 'conditionalCue',
  { index }: Waypoint,
  text: string
): void {
  const { state } = update;
  if (state.status === 'guiding') state.restateAtMs = null;
  state.prompts.remindedCount = Math.max(
    state.prompts.remindedCount,
    index + 1
  );
  state.prompts.lastPromptOffsetM = state.progressM;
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

export function speakDueReminder(update: Update, waypoint: Waypoint): void {
  const { state, format } = update;
  const distanceM = waypoint.offsetM - state.progressM;
  const speechM = getShortPromptDistanceM(update);
  const isNear =
    distanceM <= REMINDER_DISTANCE_M ||
    waypoint.offsetM - state.maxProgressM <= 2 * speechM;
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

/** True when the walker seems to stand at the far curb that `turn` directly follows. No later fix can confirm that. */
function isWaitingForCue(position: RoutePosition, turn: Turn): boolean {
  const { route, minProgressM, progressM, maxProgressM, standingSec } =
    position;
  const crossing = turn.previousCrossing;
  if (!crossing || !isAtFarCurb(turn) || standingSec === 0) return false;
  const previous = getWaypoints(route)[turn.index - 1];
  if (previous.step && previous.feature !== crossing) return false;

  const middleOffsetM = getMiddleOffsetM(crossing);
  const isLongStop = standingSec > LONG_STOP_SEC;
  // At lights, a long stop is typical of the near curb, and the fixes drift during it. Elsewhere it suggests the far curb.
  return hasSignal(crossing) || crossing.isAtSignalJunction
    ? !isLongStop && minProgressM >= middleOffsetM
    : (isLongStop ? maxProgressM : progressM) >= middleOffsetM;
}

export function isCueDue(update: Update, waypoint: Turn): boolean {
  const { state } = update;
  if (isWaitingForCue(state, waypoint)) return true;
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

/** Returns the fullest cue that ends before the next curb, or else lasts at most SHORT_PROMPT_SEC. */
function fitCue(update: Update, turn: Turn): string {
  const { state, format } = update;
  const availableM = Math.max(
    getCurbClearanceM(state),
    getPlanningSpeedMps(state) * SHORT_PROMPT_SEC
  );
  const hasFullCue =
    format.verbosity === 'detailed' ||
    (format.verbosity === 'normal' && turn.step.cornerStreetName !== null);
  const texts = hasFullCue ? [formatCue(turn, format)] : [];
  return (
    [...texts, formatShortCue(turn, format)].find(
      text => getSpeechDistanceM(update, toPrompts([text])) <= availableM
    ) ?? formatShortCue(turn, { ...format, verbosity: 'brief' })
  );
}

export function speakCue(update: Update, waypoint: Turn): void {
  const { state, format } = update;
  if (waypoint.previousCrossing && !hasLeftCurb(state, waypoint)) {
    // A vibration cannot state the condition, so there is none.
    const text = formatConditionalCue(
      waypoint,
      waypoint.previousCrossing,
      format
    );
    emitShortPrompt(update, 'conditionalCue', waypoint, text);
    state.prompts.lastCueOffsetM = waypoint.offsetM;
    return;
  }
  // An instruction for a turn that is already made could be taken for the next corner or, on a crossing, lead along the road.
  if (
    isTurnPassed(waypoint.step, waypoint.feature ? state : toMinPosition(state))
  ) {
    if (getCurbClearanceM(state) > 0) {
      emitShortPrompt(update, 'cue', waypoint, formatLateCue(waypoint, format));
    }
    return;
  }
  emitShortPrompt(update, 'cue', waypoint, fitCue(update, waypoint));
  state.prompts.lastCueOffsetM = waypoint.offsetM;
  const direction = getTurnDirection(waypoint.step);
  const pattern = direction === 'back' ? 'warning' : direction;
  update.effects.push({ type: 'vibrate', pattern });
}
