// The reminder before a waypoint, and the cue at a turn.

import type { Update } from '../types';
import {
  getCurbClearanceM,
  hasLeftCurb,
  isAcross,
  isTurnPassed,
  toMinPosition,
} from '../upcoming';
import {
  getTurnDirection,
  getWaypoints,
  isAtFarCurb,
  isTurn,
  type Turn,
  type Waypoint,
} from '../waypoints';
import { formatCue, formatShortCue } from '../wording/formatCues';
import { formatReminder } from '../wording/formatWaypoints';
import { getPlanningSpeedMps, getSpeechDistanceM } from './descriptions';
import {
  emitPrompt,
  fitsOneUtterance,
  INSTRUCTION_KEY_PREFIX,
  SHORT_PROMPT_TTL_MS,
  toPrompts,
  wouldWaitInQueue,
} from './speechEffects';

/** It exceeds the nominal 10 m by about the 1 s between fixes. */
export const REMINDER_DISTANCE_M = 12;
/** The duration of a typical reminder or cue at speech rate 1. */
const SHORT_PROMPT_SEC = 2.5;

export function getShortPromptDistanceM({ state, speech }: Update): number {
  return (getPlanningSpeedMps(state) * SHORT_PROMPT_SEC) / speech.rate;
}

function emitShortPrompt(
  update: Update,
  type: 'reminder' | 'cue',
  waypoints: Waypoint[],
  text: string
): void {
  const { state } = update;
  const [{ index }] = waypoints;
  if (state.status === 'guiding') state.restateAtMs = null;
  state.prompts.remindedCount = Math.max(
    state.prompts.remindedCount,
    index + 1
  );
  emitPrompt(
    update,
    { text, waypointIndexes: waypoints.map(waypoint => waypoint.index) },
    {
      priority: 'alert',
      key: `${INSTRUCTION_KEY_PREFIX}${type}:${index}`,
      ttlMs: SHORT_PROMPT_TTL_MS / Math.min(1, update.speech.rate),
    }
  );
}

/** GPS often cannot confirm a far curb in time for a cue, so the reminder of a crossing includes as many turns there as fit one utterance. */
function listReminderWaypoints(
  { state, format }: Update,
  first: Waypoint
): Waypoint[] {
  const waypoints = getWaypoints(state.route);
  let included = [first];
  for (const waypoint of waypoints.slice(first.index + 1)) {
    const previous = waypoints[waypoint.index - 1];
    if (previous.feature?.type !== 'crossing' || !isAtFarCurb(waypoint)) break;
    const candidates = waypoints.slice(first.index, waypoint.index + 1);
    const text = formatReminder(candidates, REMINDER_DISTANCE_M, format);
    if (isTurn(waypoint) && fitsOneUtterance(text)) included = candidates;
  }
  return included;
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
      ? isAcross(state, waypoint.previousCrossing) && distanceM >= 2 * speechM
      : hasLeftCurb(state, waypoint.previousCrossing);
  if (!isNear || !hasTime || wouldWaitInQueue(update)) return;

  const waypoints = listReminderWaypoints(update, waypoint);
  const text = formatReminder(waypoints, distanceM, format);
  emitShortPrompt(update, 'reminder', waypoints, text);
}

export function isCueDue(update: Update, turn: Turn): boolean {
  const { state } = update;
  const { offsetM, feature, previousCrossing } = turn;
  // A cue to cross must not come when the walker has already turned into the road.
  const mayBeAtHazard =
    feature !== null &&
    isAcross(state, previousCrossing) &&
    state.maxProgressM >= offsetM;
  return (
    hasLeftCurb(state, previousCrossing) &&
    (mayBeAtHazard ||
      offsetM - state.progressM <= getShortPromptDistanceM(update))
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
  const { state } = update;
  // An instruction for a turn that is already made could be taken for the next corner or, on a crossing, lead along the road.
  const position = waypoint.feature ? state : toMinPosition(state);
  if (isTurnPassed(waypoint.step, position)) return;
  emitShortPrompt(update, 'cue', [waypoint], fitCue(update, waypoint));
  const direction = getTurnDirection(waypoint.step);
  const pattern = direction === 'back' ? 'warning' : direction;
  update.effects.push({ type: 'vibrate', pattern });
}
