// The prompts of the final approach, and the end of the walk.

import {
  canReportArrival,
  getVectorToEntrance,
  hasArrived,
  isNearRouteEnd,
  isOnFinalApproach,
} from '../arrival';
import type { ArrivalSource, Update } from '../types';
import { findUpcomingCrossing, getRemainingWalk } from '../upcoming';
import { getMiddleOffsetM, getWaypoints, isDestination } from '../waypoints';
import { hasApproachChanged } from '../wayToRoute';
import {
  formatArrivalOffer,
  formatEntrancePosition,
  formatEntranceUpdate,
  listArrivalSentences,
} from '../wording/formatArrival';
import { formatRelativeDirection } from '../wording/formatOrientation';
import { formatPromptDistance } from '../wording/formatStep';
import {
  emitInstructions,
  emitText,
  isSilent,
  toPrompts,
} from './speechEffects';

/** It differs from GUIDANCE_KEY_PREFIX, so the start of the next leg does not cancel the announcement. */
export const ARRIVAL_KEY_PREFIX = 'arrival:';

const ARRIVAL_REVIEW_DURATION_MS = 3 * 60_000;

export function speakArrival(update: Update): void {
  const sentences = listArrivalSentences(update.state, update.format);
  emitInstructions(update, toPrompts(sentences), ARRIVAL_KEY_PREFIX);
}

export function completeWalk(update: Update, source: ArrivalSource): void {
  const { state, effects, nowMs } = update;
  state.status = 'arrived';
  state.arrivalSource = source;
  state.restateAtMs = null;
  if (state.track && state.isFinalLeg && source !== 'user') {
    const { point, timestampMs, outlierPoint } = state.track;
    const endAtMs = nowMs + ARRIVAL_REVIEW_DURATION_MS;
    state.arrivalReview = { point, timestampMs, outlierPoint, endAtMs };
  }
  if (source !== 'estimate') effects.push({ type: 'cancelSpeech' });
  speakArrival(update);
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
  const { state, format } = update;
  const { lastApproach } = state.prompts;
  const vector = getVectorToEntrance(state);
  if (lastApproach && format.verbosity === 'brief') return;
  if (!hasApproachChanged(state, vector)) return;
  const direction = formatRelativeDirection(vector.bearingDeg, update);
  state.prompts.lastApproach = { ...vector, direction };
  emitText(
    update,
    lastApproach
      ? formatEntranceUpdate(state, lastApproach, update)
      : formatEntrancePosition(state, update)
  );
}

/** Offers "I'm here" once, to a walker who has stopped near the end and more likely than not is past the last near curb. */
function offerArrivalReport(update: Update): void {
  const { state, format } = update;
  const crossing = findUpcomingCrossing(state);
  const isAtCurb = crossing && state.progressM < getMiddleOffsetM(crossing);
  if (state.speedMps !== 0 || state.prompts.hasOfferedArrival || isAtCurb) {
    return;
  }
  // The stop itself can end the walk within seconds.
  if (!state.arrivalSource && hasArrived({ ...state, standingSec: Infinity }))
    return;
  state.prompts.hasOfferedArrival = true;
  emitInstructions(update, toPrompts(formatArrivalOffer(state, format)));
}

export function speakFinalApproach(update: Update): void {
  const { state, speech } = update;
  if (!isNearRouteEnd(state) || speech.isQuiet) return;
  // Until a last turn is cued, its own prompts give the distance and the direction.
  const isLastLeg = isDestination(
    getWaypoints(state.route)[state.prompts.waypointIndex]
  );
  if (isSilent(update) && isLastLeg && isOnFinalApproach(state)) {
    speakEntrancePosition(update);
  }
  if (isSilent(update)) offerArrivalReport(update);
}
