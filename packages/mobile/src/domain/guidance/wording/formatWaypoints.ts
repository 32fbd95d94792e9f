// The wording of descriptions, reminders and cues.

import {
  capitalizeText,
  formatFeatureSentence,
  formatFeatureTitle,
  formatList,
  formatManeuver,
  formatManeuverInDistance,
  formatRoadSide,
  formatTurnCue,
  listCrossingDetails,
  type CrossingFeature,
  type Feature,
  type FormatContext,
  type Step,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import { isDestination, isTurn, type Waypoint } from '../waypoints';
import {
  DISTANCE_INCREMENT_M,
  formatPromptDistance,
  formatStepAhead,
  formatStepTitle,
  roundPromptDistanceM,
  type WalkFormat,
} from './formatStep';

/** A waypoint within this distance of a far curb follows "once across". */
const MAX_FAR_CURB_GAP_M = 7;

/** Within this distance, brief verbosity says "ahead" in place of a number. */
const MAX_AHEAD_DISTANCE_M = 30;

type Turn = Waypoint & { step: Step };

/** With `omitsDetails`, a feature is only named. */
export type DescriptionFormat = WalkFormat & { omitsDetails?: boolean };

export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function endsOnIsland(crossing: CrossingFeature | null): boolean {
  return crossing !== null && crossing.stageNumber < crossing.stageCount;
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

/** Example: "cross Mill Lane: audible signal". */
function formatCrossingClause(
  crossing: CrossingFeature,
  format: DescriptionFormat
): string {
  const { t } = format;
  const { stageNumber, stageCount } = crossing;
  const name = formatCrossedWay(crossing, format);
  const stage = t('instructions.feature.stage', { stageNumber, stageCount });
  // `name` already states what is crossed.
  const details = listCrossingDetails(
    { ...crossing, streetNames: [], crossedWayType: 'road' },
    format
  )
    .map(detail => detail.text)
    .filter(detail => !format.omitsDetails || detail === stage);
  return details.length > 0
    ? t('guidance.speech.crossWithDetails', {
        name,
        details: details.join(', '),
      })
    : t('guidance.speech.cross', { name });
}

function formatFeatureClause(
  feature: Feature,
  format: DescriptionFormat
): string {
  if (feature.type === 'crossing') return formatCrossingClause(feature, format);
  const spokenFeature =
    feature.type === 'stairs' && format.omitsDetails
      ? { ...feature, stepCount: null }
      : feature;
  return lowercaseFirstLetter(
    formatFeatureSentence(spokenFeature, null, format)
  );
}

/** Each detail directly follows the crossing that it belongs to. */
function formatClause(waypoint: Waypoint, format: DescriptionFormat): string {
  const { t } = format;
  const { step, feature } = waypoint;
  if (!step) return formatFeatureClause(feature, format);
  const action = step.crossingSide
    ? t(`instructions.maneuver.${step.crossingSide}`)
    : lowercaseFirstLetter(formatManeuver(step, format));
  if (!feature) {
    const isShort =
      format.verbosity === 'brief' && isTurn(waypoint) && !step.crossingSide;
    return isShort
      ? action
      : lowercaseFirstLetter(formatStepTitle(step, format));
  }
  const key = feature.type === 'crossing' ? 'turnToCross' : 'turnToStairs';
  const direction = step.maneuver === 'u_turn' ? 'back' : 'onward';
  return joinSentences([
    t(`guidance.speech.${key}`, {
      action,
      clause: formatFeatureClause(feature, format),
    }),
    step.crossingSide && t(`guidance.speech.afterSideChange.${direction}`),
  ]);
}

/** Returns the step with a landmark that agrees with the features around it. */
function getCueStep({ step, feature, previousCrossing }: Turn): Step {
  if (step.landmark === 'far_curb' && endsOnIsland(previousCrossing)) {
    return { ...step, landmark: 'island' };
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
  { t }: FormatContext
): string {
  return capitalizeText(
    t('guidance.speech.atLandmark', {
      landmark: t(`guidance.speech.shortLandmark.${landmark}`),
      clause,
    })
  );
}

/** A cue of about 2 s. Examples: "At the far curb, turn left.", "On the island, cross right." */
export function formatShortCue(turn: Turn, format: FormatContext): string {
  const { t } = format;
  const { step, feature } = turn;
  const maneuver = step.crossingSide ?? step.maneuver;
  const namesCrossing =
    feature?.type === 'crossing' && step.landmark !== 'crossing';
  const clause =
    namesCrossing && (maneuver === 'left' || maneuver === 'right')
      ? t(`guidance.speech.crossToward.${maneuver}`)
      : t(`instructions.maneuver.${maneuver}`);
  return joinSentences([formatAtLandmark(getCueStep(turn), clause, format)]);
}

/** Describes the first waypoint of a group. Example: "In 30 meters, turn right to cross Mill Lane: audible signal." */
export function formatDescription(
  waypoint: Waypoint,
  distanceM: number,
  format: DescriptionFormat
): string {
  const { t } = format;
  const clause = formatClause(waypoint, format);
  const lengthM = waypoint.endOffsetM - waypoint.offsetM;
  if (!waypoint.step && lengthM > 0 && distanceM < -lengthM / 2) {
    return joinSentences([t('guidance.speech.unlessAcross', { clause })]);
  }
  if (distanceM < DISTANCE_INCREMENT_M && !isDestination(waypoint)) {
    return joinSentences([
      isTurn(waypoint)
        ? formatAtLandmark(getCueStep(waypoint), clause, format)
        : t('guidance.speech.nearHere', { clause }),
    ]);
  }
  if (
    !waypoint.step &&
    format.verbosity === 'brief' &&
    distanceM < MAX_AHEAD_DISTANCE_M
  ) {
    return joinSentences([t('guidance.speech.ahead', { clause })]);
  }
  if (waypoint.step && !waypoint.feature && format.verbosity !== 'brief') {
    const roundedM = roundPromptDistanceM(distanceM);
    return formatStepAhead(waypoint.step, roundedM, format);
  }
  const distance = formatPromptDistance(distanceM, format);
  return joinSentences([t('guidance.speech.inDistance', { distance, clause })]);
}

/** Returns true when `feature` is the next stage of `previous`, and differs from it in no spoken detail. */
function isIdenticalStage(
  feature: CrossingFeature,
  previous: CrossingFeature,
  format: DescriptionFormat
): boolean {
  return (
    formatCrossingClause(feature, format) ===
    formatCrossingClause(
      { ...previous, stageNumber: previous.stageNumber + 1 },
      format
    )
  );
}

/** Examples: "Then turn right.", "Once across, turn left onto Quay Road." */
export function formatFollowingDescription(
  waypoint: Waypoint,
  previous: Waypoint,
  format: DescriptionFormat
): string {
  const { t } = format;
  const { step, feature } = waypoint;
  const gapM = waypoint.offsetM - previous.endOffsetM;
  const values = {
    clause: formatClause(waypoint, format),
    distance: formatPromptDistance(gapM, format),
  };
  if (previous.feature?.type !== 'crossing') {
    // The cue of such a turn names its street.
    const clause =
      isTurn(waypoint) && !feature
        ? formatClause(waypoint, { ...format, verbosity: 'brief' })
        : values.clause;
    return joinSentences([t('guidance.speech.then', { clause })]);
  }
  if (endsOnIsland(previous.feature)) {
    return !step &&
      feature.type === 'crossing' &&
      isIdenticalStage(feature, previous.feature, format)
      ? t('guidance.speech.nextStage', { stageNumber: feature.stageNumber })
      : joinSentences([t('guidance.speech.fromIsland', values)]);
  }
  // After a crossing, a bare "then turn" could be carried out in the road.
  const key = gapM <= MAX_FAR_CURB_GAP_M ? 'onceAcross' : 'afterCrossing';
  return joinSentences([t(`guidance.speech.${key}`, values)]);
}

/** Examples: "Mill Lane crossing", "Driveway", "Stairs". */
function formatHazardName(feature: Feature, format: FormatContext): string {
  const { t } = format;
  const title = formatFeatureTitle(feature, format);
  const isPlainCrossing =
    feature.type === 'crossing' &&
    title === t('instructions.feature.title.road');
  if (!isPlainCrossing) return title;
  if (feature.streetNames.length > 0) {
    const name = formatList(feature.streetNames, t);
    return t('guidance.speech.namedCrossing', { name });
  }
  const isDriveway = feature.crossedWayType === 'service_road';
  return t(`guidance.speech.${isDriveway ? 'driveway' : 'roadCrossing'}`);
}

/** Examples: "Turn left in 10 meters.", "Mill Lane crossing ahead." */
export function formatReminder(
  { step, feature }: Waypoint,
  distanceM: number,

  format: FormatContext
): string {
  const { t } = format;
  const distance = formatPromptDistance(distanceM, format);
  if (!step) {
    // A walker who trusts "in 10 meters" could step off a curb that is much nearer.
    const title = formatHazardName(feature, format);
    return t('guidance.speech.featureAhead', { title });
  }
  if (!feature) {
    const roundedM = roundPromptDistanceM(distanceM);
    return formatManeuverInDistance(step, roundedM, format);
  }
  const action = capitalizeText(
    t(`instructions.maneuver.${step.crossingSide ?? step.maneuver}`)
  );
  return feature.type === 'crossing'
    ? t('guidance.speech.turnToCrossIn', {
        action,
        distance,
        name: formatCrossedWay(feature, format),
      })
    : t('guidance.speech.turnToStairsIn', { action, distance });
}
