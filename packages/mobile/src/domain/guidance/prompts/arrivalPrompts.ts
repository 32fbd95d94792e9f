// The prompts of the final approach, and the end of the walk.

import { getTurnAngleDeg } from '@shoreline/shared';
import {
  canReportArrival,
  getVectorToEntrance,
  isNearRouteEnd,
  isOnFinalApproach,
} from '../arrival';
import type { ArrivalSource, Update } from '../types';
import { findUpcomingCrossing, getRemainingWalk } from '../upcoming';
import { getWaypoints, isDestination } from '../waypoints';
import {
  formatArrivalOffer,
  formatEntrancePosition,
  formatEntranceUpdate,
  listArrivalSentences,
} from '../wording/formatArrival';
import { formatPromptDistance } from '../wording/formatStep';
import {
  emitInstructions,
  emitText,
  toPrompts,
  wouldWaitInQueue,
} from './speechEffects';

/** It differs from GUIDANCE_KEY_PREFIX, so the start of the next leg does not cancel the announcement. */
export const ARRIVAL_KEY_PREFIX = 'arrival:';

/** The position of the entrance is spoken again after either change. */
const MIN_APPROACH_CHANGE = { distanceM: 10, angleDeg: 60 };

export function completeWalk(update: Update, source: ArrivalSource): void {
  const { state, effects, format } = update;
  state.status = 'arrived';
  state.arrivalSource = source;
  state.restateAtMs = null;
  if (source !== 'estimate') effects.push({ type: 'cancelSpeech' });
  emitInstructions(
    update,
    toPrompts(listArrivalSentences(state, format)),
    ARRIVAL_KEY_PREFIX
  );
  effects.push(
    { type: 'vibrate', pattern: 'arrival' },
    { type: 'reportArrival' }
  );
}

export function handleArrivalReport(update: Update): void {
  const { state, format } = update;
  if (canReportArrival(state)) {
    completeWalk(update, 'user');
    return;
  }
  const text = format.t('guidance.speech.notNearDestination', {
    name: state.destinationName,
    distance: formatPromptDistance(getRemainingWalk(state).distanceM, format),
  });
  emitText(update, text);
}

function speakEntrancePosition(update: Update): void {
  const { state } = update;
  const { lastApproach } = state.prompts;
  const vector = getVectorToEntrance(state);
  const hasChanged =
    !lastApproach ||
    Math.abs(vector.distanceM - lastApproach.distanceM) >=
      MIN_APPROACH_CHANGE.distanceM ||
    (state.speedMps !== 0 &&
      Math.abs(getTurnAngleDeg(lastApproach.bearingDeg, vector.bearingDeg)) >=
        MIN_APPROACH_CHANGE.angleDeg);
  if (!hasChanged || (lastApproach && update.format.verbosity === 'brief'))
    return;
  state.prompts = { ...state.prompts, lastApproach: vector };
  const formatText = lastApproach
    ? formatEntranceUpdate
    : formatEntrancePosition;
  emitText(update, formatText(state, update));
}

/** Offers "I'm here" once, to a walker who has stopped near the end and more likely than not is past the last near curb. */
function offerArrivalReport(update: Update): void {
  const { state, format } = update;
  const crossing = findUpcomingCrossing(state);
  const isAtCurb =
    crossing && state.progressM < crossing.offsetM + crossing.lengthM / 2;
  if (state.speedMps !== 0 || state.prompts.hasOfferedArrival || isAtCurb) {
    return;
  }
  state.prompts = { ...state.prompts, hasOfferedArrival: true };
  emitInstructions(update, toPrompts(formatArrivalOffer(state, format)));
}

export function speakFinalApproach(update: Update): void {
  const { state, speech } = update;
  if (!isNearRouteEnd(state) || speech.isQuiet) return;
  // Until a last turn is cued, its own prompts give the distance and the direction.
  const isLastLeg = isDestination(
    getWaypoints(state.route)[state.prompts.waypointIndex]
  );
  if (!wouldWaitInQueue(update) && isLastLeg && isOnFinalApproach(state)) {
    speakEntrancePosition(update);
  }
  if (!wouldWaitInQueue(update)) offerArrivalReport(update);
}
