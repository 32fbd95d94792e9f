// Low-priority prompts between waypoints: intersections and reassurance. Brief verbosity omits them.

import { formatFeatureSentence } from '@shoreline/shared';
import { getWalkedStep } from '../position/stepAdvance';
import type { Update } from '../types';
import { getRouteFeatures, getWaypoints } from '../waypoints';
import {
  formatPromptDistance,
  roundPromptDistanceM,
} from '../wording/formatWaypoints';
import { getErrorMarginM, isOnCrossing } from './promptTiming';
import {
  emitText,
  GUIDANCE_KEY_PREFIX,
  type SpeechOptions,
} from './speechEffects';

const INTERSECTION_DISTANCE_M = 21;
/** An intersection this near a waypoint is not announced. */
const INTERSECTION_RADIUS_M = 20;
const REASSURANCE_INTERVAL_M = 100;
const MIN_REASSURANCE_CLEARANCE_M = 50;

const CONTEXT_OPTIONS: SpeechOptions = {
  priority: 'status',
  key: `${GUIDANCE_KEY_PREFIX}context`,
  ttlMs: 5000,
};

function announceIntersection(update: Update): void {
  const { state, format } = update;
  const { route, progressM, prompts } = state;
  const minOffsetM = Math.max(progressM, prompts.lastIntersectionOffsetM);
  const intersection = getRouteFeatures(route)
    .filter(feature => feature.type === 'intersection')
    .find(({ offsetM }) => offsetM > minOffsetM);
  if (
    !intersection ||
    intersection.offsetM - progressM > INTERSECTION_DISTANCE_M
  ) {
    return;
  }

  state.prompts = {
    ...prompts,
    lastIntersectionOffsetM: intersection.offsetM + INTERSECTION_RADIUS_M,
    lastPromptOffsetM: progressM,
  };
  const isAtWaypoint = getWaypoints(route).some(
    waypoint =>
      Math.abs(waypoint.offsetM - intersection.offsetM) <= INTERSECTION_RADIUS_M
  );
  if (isAtWaypoint) return;
  const distanceM = roundPromptDistanceM(intersection.offsetM - progressM);
  const walkedName = getWalkedStep(state).name;
  const streetNames = intersection.streetNames.filter(
    name => name !== walkedName
  );
  emitText(
    update,
    formatFeatureSentence({ ...intersection, streetNames }, distanceM, format),
    CONTEXT_OPTIONS
  );
}

function announceReassurance(update: Update): void {
  const { state, format } = update;
  const { route, progressM, prompts } = state;
  const distanceM =
    getWaypoints(route)[prompts.waypointIndex].offsetM - progressM;
  if (
    progressM - prompts.lastPromptOffsetM < REASSURANCE_INTERVAL_M ||
    distanceM < MIN_REASSURANCE_CLEARANCE_M
  ) {
    return;
  }

  state.prompts = { ...prompts, lastPromptOffsetM: progressM };
  const { name, nameRelation } = getWalkedStep(state);
  const distance = formatPromptDistance(distanceM, format);
  const text =
    name !== null && nameRelation === 'along'
      ? format.t('guidance.speech.continueAlong', { name, distance })
      : format.t('guidance.speech.continue', { distance });
  emitText(update, text, CONTEXT_OPTIONS);
}

export function speakContextPrompts(update: Update): void {
  const { state, format, isSpeechBusy } = update;
  if (format.verbosity === 'brief' || isSpeechBusy) return;
  if (isOnCrossing(state, getErrorMarginM(state))) return;
  announceIntersection(update);
  announceReassurance(update);
}
