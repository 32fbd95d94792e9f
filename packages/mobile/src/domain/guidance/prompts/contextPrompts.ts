// Low-priority prompts between waypoints: context features and reassurance. Brief verbosity omits them.

import {
  formatFeatureSentence,
  isFeatureSpoken,
  type Feature,
} from '@shoreline/shared';
import { getWalkedStep } from '../position/stepAdvance';
import type { GuidanceState, Update } from '../types';
import { getCurbClearanceM } from '../upcoming';
import { getRouteFeatures, getWaypoints, isContextFeature } from '../waypoints';
import {
  formatPromptDistance,
  roundPromptDistanceM,
} from '../wording/formatStep';
import { CONTEXT_OPTIONS, emitText, wouldWaitInQueue } from './speechEffects';

/** A context feature is announced this far ahead, and an intersection only when it is this far from every waypoint. */
const CONTEXT_DISTANCE_M = 21;
const REASSURANCE_INTERVAL_M = 150;
const MIN_REASSURANCE_CLEARANCE_M = 50;
const CONTEXT_TTL_MS = 5000;

/** Returns null for an intersection that the prompts of a waypoint cover. */
function getSpokenFeature(
  feature: Feature,
  state: GuidanceState
): Feature | null {
  if (feature.type !== 'intersection') return feature;
  const isAtWaypoint = getWaypoints(state.route).some(
    ({ offsetM }) => Math.abs(offsetM - feature.offsetM) <= CONTEXT_DISTANCE_M
  );
  const walkedName = getWalkedStep(state).name;
  const streetNames = feature.streetNames.filter(name => name !== walkedName);
  return isAtWaypoint ? null : { ...feature, streetNames };
}

function takeFeatureText({ state, format }: Update): string | null {
  const { route, progressM, prompts } = state;
  const minOffsetM = Math.max(progressM, prompts.lastContextOffsetM);
  const feature = getRouteFeatures(route).find(
    candidate =>
      candidate.offsetM > minOffsetM &&
      isContextFeature(candidate) &&
      isFeatureSpoken(candidate, format.verbosity)
  );
  if (!feature || feature.offsetM - progressM > CONTEXT_DISTANCE_M) return null;

  const lastContextOffsetM = feature.offsetM + CONTEXT_DISTANCE_M;
  state.prompts = { ...prompts, lastContextOffsetM };
  const spokenFeature = getSpokenFeature(feature, state);
  const distanceM = roundPromptDistanceM(feature.offsetM - progressM);
  return (
    spokenFeature && formatFeatureSentence(spokenFeature, distanceM, format)
  );
}

function formatReassurance({ state, format }: Update): string | null {
  const { route, progressM, prompts } = state;
  const distanceM =
    getWaypoints(route)[prompts.waypointIndex].offsetM - progressM;
  if (
    progressM - prompts.lastPromptOffsetM < REASSURANCE_INTERVAL_M ||
    distanceM < MIN_REASSURANCE_CLEARANCE_M
  ) {
    return null;
  }
  const { name, nameRelation } = getWalkedStep(state);
  const distance = formatPromptDistance(distanceM, format);
  return name !== null && nameRelation === 'along'
    ? format.t('guidance.speech.continueAlong', { name, distance })
    : format.t('guidance.speech.continue', { distance });
}

export function speakContextPrompts(update: Update): void {
  const { state, format, speech } = update;
  if (format.verbosity === 'brief' || speech.isQuiet) return;
  if (wouldWaitInQueue(update) || getCurbClearanceM(state) <= 0) return;
  const text = takeFeatureText(update) ?? formatReassurance(update);
  if (!text) return;
  state.prompts = { ...state.prompts, lastPromptOffsetM: state.progressM };
  emitText(update, text, { ...CONTEXT_OPTIONS, ttlMs: CONTEXT_TTL_MS });
}
