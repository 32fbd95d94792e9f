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
  DISTANCE_INCREMENT_M,
  formatPromptDistance,
} from '../wording/formatStep';
import {
  CONTEXT_OPTIONS,
  emitText,
  SHORT_PROMPT_TTL_MS,
  wouldWaitInQueue,
} from './speechEffects';

/** A context feature is announced this far ahead, and an intersection only when it is this far from every waypoint. */
const CONTEXT_DISTANCE_M = 21;
const REASSURANCE_INTERVAL_M = 150;

function getLengthM(feature: Feature): number {
  return 'lengthM' in feature ? feature.lengthM : 0;
}

/** Returns the part of `feature` that is news at the current progress, or null. */
function getSpokenFeature(
  feature: Feature,
  state: GuidanceState
): Feature | null {
  const { route, progressM } = state;
  if ('lengthM' in feature) {
    const walkedM = Math.max(0, progressM - feature.offsetM);
    return { ...feature, lengthM: feature.lengthM - walkedM };
  }
  if (feature.type !== 'intersection') return feature;
  const earlierIntersections = getRouteFeatures(route).filter(
    ({ type, offsetM }) => type === feature.type && offsetM < feature.offsetM
  );
  const isCovered = [...getWaypoints(route), ...earlierIntersections].some(
    ({ offsetM }) => Math.abs(offsetM - feature.offsetM) <= CONTEXT_DISTANCE_M
  );
  const walkedName = getWalkedStep(state).name;
  const streetNames = feature.streetNames.filter(name => name !== walkedName);
  return isCovered ? null : { ...feature, streetNames };
}

/** A feature waits for the turns and crossings before it, so a section such as a square can have begun by then. */
function takeFeatureText({ state, format }: Update): string | null {
  const { route, progressM, prompts } = state;
  const features = getRouteFeatures(route);
  const index = features.findIndex(
    (feature, featureIndex) =>
      featureIndex >= prompts.contextIndex &&
      feature.offsetM + getLengthM(feature) >
        progressM + DISTANCE_INCREMENT_M &&
      isContextFeature(feature) &&
      isFeatureSpoken(feature, format.verbosity)
  );
  const maxOffsetM = Math.min(
    progressM + CONTEXT_DISTANCE_M,
    getWaypoints(route)[prompts.waypointIndex].offsetM
  );
  if (index < 0 || features[index].offsetM >= maxOffsetM) return null;

  state.prompts.contextIndex = index + 1;
  const feature = getSpokenFeature(features[index], state);
  if (!feature) return null;
  const isAhead = feature.offsetM - progressM >= DISTANCE_INCREMENT_M;
  return formatFeatureSentence(feature, isAhead ? 'ahead' : null, format);
}

function formatReassurance({ state, format }: Update): string | null {
  const { route, progressM, prompts } = state;
  const distanceM =
    getWaypoints(route)[prompts.waypointIndex].offsetM - progressM;
  if (
    progressM - prompts.lastPromptOffsetM < REASSURANCE_INTERVAL_M ||
    distanceM < REASSURANCE_INTERVAL_M / 2
  ) {
    return null;
  }
  const distance = formatPromptDistance(distanceM, format);
  return format.t('guidance.speech.continue', { distance });
}

export function speakContextPrompts(update: Update): void {
  const { state, format } = update;
  if (format.verbosity === 'brief') return;
  if (wouldWaitInQueue(update) || getCurbClearanceM(state) <= 0) return;
  const previous = getWaypoints(state.route)[state.prompts.waypointIndex - 1];
  if (previous && state.progressM < previous.endOffsetM) return;
  const text = takeFeatureText(update) ?? formatReassurance(update);
  if (!text) return;
  state.prompts.lastPromptOffsetM = state.progressM;
  emitText(update, text, {
    ...CONTEXT_OPTIONS,
    key: `${CONTEXT_OPTIONS.key}:${state.prompts.contextIndex}`,
    ttlMs: SHORT_PROMPT_TTL_MS,
  });
}
