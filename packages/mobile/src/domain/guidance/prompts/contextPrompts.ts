// The prompts between waypoints: sections such as a shared path, intersections and reassurance. Brief verbosity omits them.

import {
  formatFeatureSentence,
  isFeatureSpoken,
  type Feature,
} from '@shoreline/shared';
import { getWalkedStep } from '../position/stepAdvance';
import { memoizeByRoute } from '../routeGeometry';
import type { GuidanceState, Update } from '../types';
import { getCurbClearanceM } from '../upcoming';
import { getRouteFeatures, getWaypoints, isContextFeature } from '../waypoints';
import {
  DISTANCE_INCREMENT_M,
  formatPromptDistance,
  roundPromptDistanceM,
} from '../wording/formatStep';
import {
  CONTEXT_OPTIONS,
  emitInstructions,
  emitText,
  GUIDANCE_KEY_PREFIX,
  isSilent,
  toPrompts,
} from './speechEffects';

/** A context feature is announced this far ahead, and an intersection only when it is this far from every waypoint. */
const CONTEXT_DISTANCE_M = 21;
const REASSURANCE_INTERVAL_M = 150;

/** Omits an intersection that another prompt covers, and the name of the street that is walked. */
const getContextFeatures = memoizeByRoute(route => {
  const features = getRouteFeatures(route).filter(isContextFeature);
  return features.flatMap((feature, index): Feature[] => {
    if (feature.type !== 'intersection') return [feature];
    const earlierIntersections = features
      .slice(0, index)
      .filter(({ type }) => type === feature.type);
    const isCovered = [...getWaypoints(route), ...earlierIntersections].some(
      ({ offsetM }) => Math.abs(offsetM - feature.offsetM) <= CONTEXT_DISTANCE_M
    );
    const progressM = feature.offsetM - CONTEXT_DISTANCE_M;
    const walkedName = getWalkedStep({ route, progressM }).name;
    const streetNames = feature.streetNames.filter(name => name !== walkedName);
    return isCovered ? [] : [{ ...feature, streetNames }];
  });
});

function getEndOffsetM(feature: Feature): number {
  return feature.offsetM + ('lengthM' in feature ? feature.lengthM : 0);
}

export function getFeatureKeyPrefix({ type, offsetM }: Feature): string {
  return `${GUIDANCE_KEY_PREFIX}${type}:${offsetM}:`;
}

/** A feature waits for the turns and crossings before it, unless it would be over by then and so follows their description. */
function isFeatureDue(feature: Feature, state: GuidanceState): boolean {
  const { route, progressM, prompts } = state;
  const waypoints = getWaypoints(route);
  const describedM = waypoints[prompts.describedCount - 1]?.endOffsetM ?? 0;
  return (
    (feature.type !== 'intersection' &&
      getEndOffsetM(feature) < describedM + CONTEXT_DISTANCE_M) ||
    (feature.offsetM < progressM + CONTEXT_DISTANCE_M &&
      waypoints.every(
        ({ offsetM, endOffsetM }) =>
          offsetM > feature.offsetM || endOffsetM <= progressM
      ))
  );
}

/** Only an intersection may be skipped or cut off. */
function speakDueFeature(update: Update): void {
  const { state, format } = update;
  const { route, prompts, progressM, minProgressM } = state;
  const features = getContextFeatures(route);
  const pendingFeatures = features
    .slice(prompts.contextIndex)
    .filter(next => getEndOffsetM(next) > minProgressM)
    .filter(next => isFeatureSpoken(next, format.verbosity));
  if (!pendingFeatures.some(next => isFeatureDue(next, state))) return;

  const feature = { ...pendingFeatures[0] };
  const aheadM = feature.offsetM - progressM;
  const distance = aheadM >= DISTANCE_INCREMENT_M ? 'ahead' : null;
  if ('lengthM' in feature && aheadM < 0) {
    feature.lengthM = roundPromptDistanceM(feature.lengthM + aheadM);
  }
  const text = formatFeatureSentence(feature, distance, format);
  if (feature.type !== 'intersection') {
    emitInstructions(update, toPrompts([text]), getFeatureKeyPrefix(feature));
  } else if (distance) {
    if (!isSilent(update)) return;
    emitText(update, text, CONTEXT_OPTIONS);
  }
  prompts.contextIndex = features.indexOf(pendingFeatures[0]) + 1;
}

export function speakContextPrompts(update: Update): void {
  const { state, format } = update;
  if (format.verbosity === 'brief' || getCurbClearanceM(state) <= 0) return;
  speakDueFeature(update);

  const { route, progressM, prompts } = state;
  const distanceM =
    getWaypoints(route)[prompts.waypointIndex].offsetM - progressM;
  if (
    isSilent(update) &&
    progressM - prompts.lastPromptOffsetM >= REASSURANCE_INTERVAL_M &&
    distanceM >= REASSURANCE_INTERVAL_M / 2
  ) {
    const distance = formatPromptDistance(distanceM, format);
    const text = format.t('guidance.speech.continue', { distance });
    emitText(update, text, CONTEXT_OPTIONS);
  }
}
