// The wording at a turn. A fix can be 10 m out, so a cue names a landmark instead of a moment.

import {
  capitalizeText,
  formatList,
  formatManeuver,
  formatRoadSide,
  formatTurnClause,
  formatTurnCue,
  type CrossingFeature,
  type FormatContext,
  type Step,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import { type Turn } from '../waypoints';

export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Examples: "Mill Lane", "the tram tracks". */
export function formatCrossedWay(
  { streetNames, crossedWayType, isBusway, isSlipLane }: CrossingFeature,
  { t }: FormatContext
): string {
  if (isBusway) return t('guidance.crossedWay.busway');
  if (isSlipLane) return t('guidance.crossedWay.slip_lane');
  const isRoad = crossedWayType === 'road' || crossedWayType === 'service_road';
  return isRoad && streetNames.length > 0
    ? formatList(streetNames, t)
    : t(`guidance.crossedWay.${crossedWayType}`);
}

/** Returns the step with a landmark that agrees with the features around it. */
export function getCueStep({ step, feature, isBeforeCrossing }: Turn): Step {
  // A walker who already faces the next road would take "the far curb" for the one across it.
  if (step.landmark === 'far_curb' && isBeforeCrossing) {
    return { ...step, landmark: 'corner' };
  }
  return step.landmark === 'stairs_end' && feature?.type === 'stairs'
    ? { ...step, landmark: 'stairs' }
    : step;
}

/** Example: "At the corner of Mill Lane, turn left." */
export function formatCue(turn: Turn, format: FormatContext): string {
  return joinSentences([
    formatTurnCue(getCueStep(turn), format),
    format.verbosity === 'detailed' && formatRoadSide(turn.step, format),
  ]);
}

export function formatAtLandmark(
  { landmark = 'corner' }: Step,
  clause: string,
  { t, verbosity }: FormatContext
): string {
  const form = verbosity === 'brief' ? 'briefLandmark' : 'shortLandmark';
  return capitalizeText(
    t('guidance.speech.atLandmark', {
      landmark: t(`guidance.speech.${form}.${landmark}`),
      clause,
    })
  );
}

/** Examples: "turn left", and "left" at brief verbosity. */
export function formatTurnAction(step: Step, format: FormatContext): string {
  const maneuver = step.crossingSide ?? step.maneuver;
  if (
    format.verbosity === 'brief' &&
    (maneuver === 'left' || maneuver === 'right')
  ) {
    return format.t(`guidance.speech.briefTurn.${maneuver}`);
  }
  return step.crossingSide
    ? formatTurnClause(step, format.t)
    : lowercaseFirstLetter(formatManeuver(step, format));
}

/** Example: "cross left". Null for a slight turn, a sharp turn or a U-turn. */
export function formatCrossingDirection(
  step: Step,
  { t }: FormatContext
): string | null {
  const side = step.crossingSide ?? step.maneuver;
  return side === 'left' || side === 'right'
    ? t(`guidance.speech.crossToward.${side}`)
    : null;
}

/** A cue of about 2 s. Examples: "At the far curb, turn left.", "On the island, cross right." */
export function formatShortCue(turn: Turn, format: FormatContext): string {
  const { step, feature } = turn;
  const namesCrossing =
    feature?.type === 'crossing' && step.landmark !== 'crossing';
  const clause =
    (namesCrossing && formatCrossingDirection(step, format)) ||
    formatTurnAction(step, format);
  return joinSentences([formatAtLandmark(getCueStep(turn), clause, format)]);
}
