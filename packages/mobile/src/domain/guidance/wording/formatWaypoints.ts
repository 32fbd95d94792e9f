// The wording of descriptions and reminders.

import {
  capitalizeText,
  formatFeatureSentence,
  formatFeatureTitle,
  formatList,
  formatManeuver,
  formatManeuverInDistance,
  formatTurnClause,
  hasSignal,
  listCrossingDetails,
  type CrossingFeature,
  type Feature,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import {
  endsOnIsland,
  isAtFarCurb,
  isDestination,
  isMinorFeature,
  isTurn,
  type Waypoint,
} from '../waypoints';
import {
  formatAtLandmark,
  getCueStep,
  lowercaseFirstLetter,
} from './formatCues';
import {
  DISTANCE_INCREMENT_M,
  formatPromptDistance,
  formatStepAhead,
  formatStepTitle,
  roundPromptDistanceM,
  type WalkFormat,
} from './formatStep';

/** Within this distance, a description that no reminder follows says "ahead" instead of a number. */
const MAX_AHEAD_DISTANCE_M = 30;

export type DescriptionFormat = WalkFormat & {
  /** A feature is only named. */
  omitsDetails?: boolean;
  /** The walker may have left the route. */
  isConditional?: boolean;
};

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

function listSpokenDetails(
  crossing: CrossingFeature,
  format: DescriptionFormat
): string[] {
  const { stageNumber, stageCount, crossedWayType } = crossing;
  const stage = format.t('instructions.feature.stage', {
    stageNumber,
    stageCount,
  });
  const omitsMarkings =
    !hasSignal(crossing) &&
    (format.verbosity === 'brief' ||
      (format.verbosity === 'normal' && crossedWayType === 'service_road'));
  return listCrossingDetails(crossing, format)
    .filter(
      ({ topic }) => topic !== 'name' && !(topic === 'control' && omitsMarkings)
    )
    .map(({ text }) => text)
    .filter(text => !format.omitsDetails || text === stage);
}

/** Example: "cross Mill Lane: audible signal". */
function formatCrossingClause(
  crossing: CrossingFeature,
  format: DescriptionFormat
): string {
  const name = formatCrossedWay(crossing, format);
  const details = listSpokenDetails(crossing, format).join(', ');
  return details
    ? format.t('guidance.speech.crossWithDetails', { name, details })
    : format.t('guidance.speech.cross', { name });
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
    ? formatTurnClause(step, t)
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

/** Describes the first waypoint of a group. Example: "In 30 meters, turn right to cross Mill Lane: audible signal." */
export function formatDescription(
  waypoint: Waypoint,
  distanceM: number,
  format: DescriptionFormat
): string {
  const { t } = format;
  if (format.isConditional) {
    const text = formatDescription(waypoint, distanceM, {
      ...format,
      isConditional: false,
    });
    return t('guidance.speech.ifOnRoute', {
      sentence: lowercaseFirstLetter(text),
    });
  }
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
    (format.verbosity === 'brief' || isMinorFeature(waypoint)) &&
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
  const crossing =
    previous.feature?.type === 'crossing' ? previous.feature : null;
  // The street of a turn is named by its cue or, at a far curb, here unless it is the crossed one.
  const omitsName =
    isTurn(waypoint) &&
    !feature &&
    (!crossing || crossing.streetNames.some(name => name === step?.name));
  const clause = formatClause(
    waypoint,
    omitsName ? { ...format, verbosity: 'brief' } : format
  );
  if (!crossing) return joinSentences([t('guidance.speech.then', { clause })]);
  if (endsOnIsland(crossing)) {
    return !step &&
      feature.type === 'crossing' &&
      isIdenticalStage(feature, crossing, format)
      ? t('guidance.speech.nextStage', { stageNumber: feature.stageNumber })
      : joinSentences([t('guidance.speech.fromIsland', { clause })]);
  }
  // After a crossing, a bare "then turn" could be carried out in the road.
  const key = isAtFarCurb(waypoint) ? 'onceAcross' : 'afterCrossing';
  const distance = formatPromptDistance(
    waypoint.offsetM - previous.endOffsetM,
    format
  );
  return joinSentences([t(`guidance.speech.${key}`, { clause, distance })]);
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
  const action = capitalizeText(formatTurnClause(step, t));
  return feature.type === 'crossing'
    ? t('guidance.speech.turnToCrossIn', {
        action,
        distance,
        name: formatCrossedWay(feature, format),
      })
    : t('guidance.speech.turnToStairsIn', { action, distance });
}
