// The wording of each prompt stage.

import {
  formatFeatureDetail,
  formatFeatureSentence,
  formatFeatureTitle,
  formatManeuver,
  formatManeuverInDistance,
  formatRoadSide,
  formatSpokenDistance,
  formatTurnCue,
  type CrossingFeature,
  type Feature,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import {
  getCrossedStreetName,
  getGapM,
  hasCrossing,
  isAtFarCurb,
  isCrossingNamedByStep,
  isDestination,
  type Waypoint,
} from '../waypoints';
import {
  formatStepAhead,
  formatStepTitle,
  type WalkFormat,
} from './formatStep';

/** A finer spoken distance would claim more precision than GPS has. */
const DISTANCE_INCREMENT_M = 5;
/** "Then" without a distance means that the waypoint follows within this gap. */
export const CLOSE_GAP_M = 12;

export function roundPromptDistanceM(distanceM: number): number {
  return (
    Math.max(1, Math.round(distanceM / DISTANCE_INCREMENT_M)) *
    DISTANCE_INCREMENT_M
  );
}

export function formatPromptDistance(
  distanceM: number,
  format: FormatContext
): string {
  return formatSpokenDistance(roundPromptDistanceM(distanceM), format);
}

/** Describes the feature that begins at a turn, without repeating the street that the turn names. */
function formatTurnFeature(
  { step, feature }: Waypoint,
  format: FormatContext
): string | null {
  if (!feature) return null;
  if (!step || !isCrossingNamedByStep(feature, step)) {
    return formatFeatureSentence(feature, null, format);
  }
  const unnamedCrossing = { ...feature, streetNames: [] };
  return formatFeatureDetail(unnamedCrossing, format)
    ? formatFeatureSentence(unnamedCrossing, null, format)
    : null;
}

/** Example: "In 30 meters, turn right to cross Mill Lane. Crossing: audible signal." */
export function formatPreview(
  waypoint: Waypoint,
  distanceM: number,
  format: WalkFormat
): string {
  const roundedM = roundPromptDistanceM(distanceM);
  if (!waypoint.step) {
    return formatFeatureSentence(waypoint.feature, roundedM, format);
  }
  return joinSentences([
    formatStepAhead(waypoint.step, roundedM, format),
    formatTurnFeature(waypoint, format),
  ]);
}

/** Examples: "Turn left in 10 meters.", "Stairs in 10 meters." */
export function formatApproach(
  waypoint: Waypoint,
  distanceM: number,
  format: FormatContext
): string {
  const distance = formatPromptDistance(distanceM, format);
  if (!waypoint.step) {
    return format.t('guidance.speech.featureIn', {
      title: formatFeatureTitle(waypoint.feature, format),
      distance,
    });
  }
  if (hasCrossing(waypoint) && !waypoint.step.crossingSide) {
    const maneuver = formatManeuver(waypoint.step, format);
    return format.t('guidance.speech.turnToCross', { maneuver, distance });
  }
  return formatManeuverInDistance(
    waypoint.step,
    roundPromptDistanceM(distanceM),
    format
  );
}

/** Example: "Crossing ahead." */
export function formatFeatureAhead(
  feature: Feature,
  format: FormatContext
): string {
  const title = formatFeatureTitle(feature, format);
  return format.t('guidance.speech.featureAhead', { title });
}

/** Example: "At the corner of Mill Lane, turn left." `isDescribed` omits a feature that the turn implies. */
export function formatCue(
  waypoint: Waypoint,
  isDescribed: boolean,
  format: FormatContext
): string {
  const { step } = waypoint;
  if (!step) return formatFeatureSentence(waypoint.feature, null, format);
  const isFeatureImplied =
    step.wayType === waypoint.feature?.type ||
    (hasCrossing(waypoint) && getCrossedStreetName(step) !== null);
  return joinSentences([
    formatTurnCue(step, format),
    isDescribed && isFeatureImplied
      ? null
      : formatTurnFeature(waypoint, format),
    format.verbosity === 'detailed' ? formatRoadSide(step, format) : null,
  ]);
}

export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Returns true when `crossing` is the next stage of `previous`, and differs from it in no spoken detail. */
function isIdenticalStage(
  crossing: Feature,
  previous: Feature | null,
  format: FormatContext
): crossing is CrossingFeature {
  if (crossing.type !== 'crossing' || !previous) return false;
  const asPreviousStage = {
    ...crossing,
    stageNumber: crossing.stageNumber - 1,
  };
  return (
    crossing.stageNumber > 1 &&
    formatFeatureSentence(asPreviousStage, null, format) ===
      formatFeatureSentence(previous, null, format)
  );
}

function formatChainedSentence(
  waypoint: Waypoint,
  previous: Waypoint,
  isDescribed: boolean,
  format: WalkFormat
): string {
  const { t } = format;
  const { step, feature } = waypoint;
  if (!step && isIdenticalStage(feature, previous.feature, format)) {
    const { stageNumber, stageCount } = feature;
    return t('guidance.speech.chainedStage', { stageNumber, stageCount });
  }
  if (!step) {
    const sentence = lowercaseFirstLetter(
      formatFeatureSentence(feature, null, format)
    );
    return t(`guidance.speech.chainedFeature.${feature.type}`, { sentence });
  }

  const action = isDestination(waypoint)
    ? formatStepTitle(step, format)
    : formatManeuver(step, format);
  const name = step.crossingSide ? null : getCrossedStreetName(step);
  const clause =
    name === null ? action : t('instructions.step.across', { action, name });
  return joinSentences([
    t('instructions.sentence', { clause }),
    isDescribed ? null : formatTurnFeature(waypoint, format),
  ]);
}

/** Examples: "Once across, turn left.", "15 meters past the far curb, turn left." */
export function formatPreviewAtCurb(
  waypoint: Waypoint,
  previous: Waypoint,
  format: WalkFormat
): string {
  const sentence = lowercaseFirstLetter(
    formatChainedSentence(waypoint, previous, false, format)
  );
  if (!waypoint.step || isAtFarCurb(previous, waypoint)) {
    return format.t('guidance.speech.onceAcross', { sentence });
  }
  const distance = formatPromptDistance(getGapM(previous, waypoint), format);
  return format.t('guidance.speech.afterCrossing', { sentence, distance });
}

/** Examples: "Then turn right.", "Then, after 20 meters, stairs: going up." */
export function formatChained(
  waypoint: Waypoint,
  previous: Waypoint,
  isDescribed: boolean,
  format: WalkFormat
): string {
  const gapM = getGapM(previous, waypoint);
  const sentence = lowercaseFirstLetter(
    formatChainedSentence(waypoint, previous, isDescribed, format)
  );
  if (isAtFarCurb(previous, waypoint)) {
    return format.t('guidance.speech.thenOnceAcross', { sentence });
  }
  // After a crossing, a bare "then turn" or "after 15 meters" could be carried out in the road.
  if (gapM > CLOSE_GAP_M || (hasCrossing(previous) && waypoint.step)) {
    const key = hasCrossing(previous) ? 'thenAfterCrossing' : 'thenAfter';
    const distance = formatPromptDistance(gapM, format);
    return format.t(`guidance.speech.${key}`, { sentence, distance });
  }
  if (isDescribed && !waypoint.step && hasCrossing(waypoint)) {
    return format.t(
      `guidance.speech.${hasCrossing(previous) ? 'thenNextCrossing' : 'thenCrossing'}`
    );
  }
  return format.t('guidance.speech.then', { sentence });
}
