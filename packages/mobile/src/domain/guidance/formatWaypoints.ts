// The wording of each prompt stage.

import {
  formatFeatureDetail,
  formatFeatureSentence,
  formatFeatureTitle,
  formatManeuver,
  formatManeuverInDistance,
  formatRoadSide,
  formatSpokenDistance,
  formatStepInstruction,
  formatStepPreview,
  formatTurnCue,
  type FormatContext,
} from '@shoreline/shared';
import { isDestination, type Waypoint } from './waypoints';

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

export function joinSentences(sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Describes the feature that begins at a turn, without repeating the street that the turn names. */
function formatTurnFeature(
  { step, feature }: Waypoint,
  format: FormatContext
): string | null {
  if (!feature) return null;
  const isNamedByStep =
    feature.type === 'crossing' &&
    feature.crossedWayType === 'road' &&
    step?.nameRelation === 'across' &&
    feature.streetNames.every(name => name === step.name);
  if (!isNamedByStep) return formatFeatureSentence(feature, null, format);
  const unnamedCrossing = { ...feature, streetNames: [] };
  return formatFeatureDetail(unnamedCrossing, format)
    ? formatFeatureSentence(unnamedCrossing, null, format)
    : null;
}

/** Example: "In 30 meters, turn right to cross Mill Lane. Crossing: audible signal." */
export function formatPreview(
  waypoint: Waypoint,
  distanceM: number,
  format: FormatContext
): string {
  const roundedM = roundPromptDistanceM(distanceM);
  if (!waypoint.step)
    return formatFeatureSentence(waypoint.feature, roundedM, format);
  return joinSentences([
    formatStepPreview(waypoint.step, roundedM, format),
    formatTurnFeature(waypoint, format),
  ]);
}

/** Examples: "Turn left in 10 meters.", "Stairs in 10 meters." */
export function formatApproach(
  waypoint: Waypoint,
  distanceM: number,
  isAfterCrossing: boolean,
  format: FormatContext
): string {
  const distance = formatPromptDistance(distanceM, format);
  if (!waypoint.step) {
    return format.t('guidance.speech.featureAhead', {
      title: formatFeatureTitle(waypoint.feature, format),
      distance,
    });
  }
  return isAfterCrossing
    ? format.t('guidance.speech.turnAfterCrossing', {
        maneuver: formatManeuver(waypoint.step, format),
        distance,
      })
    : formatManeuverInDistance(
        waypoint.step,
        roundPromptDistanceM(distanceM),
        format
      );
}

/** Example: "At the corner of Mill Lane, turn left." `isDescribed` omits a feature that the turn implies. */
export function formatCue(
  waypoint: Waypoint,
  isDescribed: boolean,
  format: FormatContext
): string {
  const { step } = waypoint;
  if (!step) return formatFeatureSentence(waypoint.feature, null, format);
  const isFeatureImplied = step.wayType === waypoint.feature?.type;
  return joinSentences([
    formatTurnCue(step, format),
    isDescribed && isFeatureImplied
      ? null
      : formatTurnFeature(waypoint, format),
    format.verbosity === 'detailed' ? formatRoadSide(step, format) : null,
  ]);
}

function formatChainedSentence(
  waypoint: Waypoint,
  isDescribed: boolean,
  format: FormatContext
): string {
  const { t } = format;
  if (isDestination(waypoint)) return t('guidance.speech.destination');
  if (!waypoint.step) {
    return isDescribed
      ? t('instructions.sentence', {
          clause: formatFeatureTitle(waypoint.feature, format),
        })
      : formatFeatureSentence(waypoint.feature, null, format);
  }
  const formatStep =
    waypoint.step.wayType === 'crossing'
      ? formatStepInstruction
      : formatManeuver;
  return joinSentences([
    t('instructions.sentence', { clause: formatStep(waypoint.step, format) }),
    isDescribed ? null : formatTurnFeature(waypoint, format),
  ]);
}

/** Examples: "Then turn right.", "Then, after 20 meters, stairs: going up." */
export function formatChained(
  waypoint: Waypoint,
  gapM: number,
  isDescribed: boolean,
  format: FormatContext
): string {
  const text = formatChainedSentence(waypoint, isDescribed, format);
  const sentence = text.charAt(0).toLowerCase() + text.slice(1);
  return gapM <= CLOSE_GAP_M
    ? format.t('guidance.speech.then', { sentence })
    : format.t('guidance.speech.thenAfter', {
        sentence,
        distance: formatPromptDistance(gapM, format),
      });
}
