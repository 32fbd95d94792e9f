// The wording of descriptions and reminders.

import {
  capitalizeText,
  formatFeatureSentence,
  formatFeatureTitle,
  formatList,
  hasSignal,
  listCrossingDetails,
  type CrossingFeature,
  type Feature,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import type { RouteState } from '../types';
import { mayBeAcross } from '../upcoming';
import {
  endsOnIsland,
  isAtFarCurb,
  isDestination,
  isTurn,
  type Waypoint,
} from '../waypoints';
import {
  formatAtLandmark,
  formatCrossedWay,
  formatCrossingDirection,
  formatTurnAction,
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

/** Within this distance, a description can be the last warning of a feature, so it says "ahead" instead of a number. */
const MAX_AHEAD_DISTANCE_M = 30;

export type DescriptionFormat = WalkFormat & {
  /** A feature is only named. */
  omitsDetails?: boolean;
  followsIsland?: boolean;
  /** A turn leaves the name of its street to the cue. */
  omitsStreetName?: boolean;
};

/** A later stage follows "From the island", so it needs no number. At traffic lights, only the lack of markings is spoken. */
function listSpokenDetails(
  crossing: CrossingFeature,
  format: DescriptionFormat
): string[] {
  const { control, crossedWayType, isAtSignalJunction } = crossing;
  const { verbosity, omitsDetails } = format;
  const hasMarkings =
    verbosity === 'detailed' ||
    (verbosity === 'normal' &&
      crossedWayType !== 'service_road' &&
      (!isAtSignalJunction || control === 'unmarked'));
  return listCrossingDetails(crossing, format)
    .filter(({ topic }) => {
      if (topic === 'island') return !format.followsIsland;
      if (topic === 'name' || omitsDetails) return false;
      return topic !== 'control' || hasSignal(crossing) || hasMarkings;
    })
    .map(({ topic, text }) =>
      topic === 'control' && control === 'signal' && verbosity !== 'detailed'
        ? format.t('guidance.speech.shortSignal')
        : text
    );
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

/** Example: "turn right to cross Mill Lane: audible signal". */
export function formatActionAtFeature(
  action: string,
  feature: Feature | null,
  format: DescriptionFormat
): string {
  if (!feature) return action;
  const key = feature.type === 'crossing' ? 'turnToCross' : 'turnToStairs';
  const clause = formatFeatureClause(feature, format);
  return format.t(`guidance.speech.${key}`, { action, clause });
}

/** Each detail directly follows the crossing that it belongs to. */
function formatClause(waypoint: Waypoint, format: DescriptionFormat): string {
  const { t } = format;
  const { step, feature } = waypoint;
  if (!step) return formatFeatureClause(feature, format);
  if (!feature) {
    const isShort =
      format.verbosity === 'brief' && isTurn(waypoint) && !step.crossingSide;
    return isShort
      ? formatTurnAction(step, format)
      : lowercaseFirstLetter(formatStepTitle(step, format));
  }
  // "In 5 meters, left to cross" could be heard as the remaining width of the road.
  const action = formatTurnAction(step, { ...format, verbosity: 'normal' });
  const direction = step.maneuver === 'u_turn' ? 'back' : 'onward';
  return joinSentences([
    formatActionAtFeature(action, feature, format),
    step.crossingSide && t(`guidance.speech.afterSideChange.${direction}`),
  ]);
}

/** Describes the first waypoint of a group. Example: "In 30 meters, turn right to cross Mill Lane: audible signal." */
export function formatDescription(
  waypoint: Waypoint,
  state: RouteState,
  format: DescriptionFormat
): string {
  const { t } = format;
  const clause = formatClause(waypoint, format);
  const distanceM = waypoint.offsetM - state.progressM;
  if (distanceM < DISTANCE_INCREMENT_M && !isDestination(waypoint)) {
    const turn = isTurn(waypoint)
      ? formatAtLandmark(getCueStep(waypoint), clause, format)
      : null;
    // At the far curb, an unconditional instruction would lead back into the road.
    return joinSentences([
      mayBeAcross(state, waypoint.feature)
        ? t('guidance.speech.unlessAcross', {
            clause: lowercaseFirstLetter(turn ?? clause),
          })
        : (turn ?? t('guidance.speech.nearHere', { clause })),
    ]);
  }
  if (!waypoint.step && distanceM < MAX_AHEAD_DISTANCE_M) {
    return joinSentences([t('guidance.speech.ahead', { clause })]);
  }
  if (waypoint.step && !waypoint.feature && format.verbosity !== 'brief') {
    const { name, cornerStreetName } = waypoint.step;
    return format.omitsStreetName && name && name === cornerStreetName
      ? formatReminder([waypoint], distanceM, { ...format, verbosity: 'brief' })
      : formatStepAhead(waypoint.step, roundPromptDistanceM(distanceM), format);
  }
  const distance = formatPromptDistance(distanceM, format);
  return joinSentences([t('guidance.speech.inDistance', { distance, clause })]);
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
  // A count of park paths cannot wait for the cue.
  const omitsName =
    format.omitsStreetName &&
    isTurn(waypoint) &&
    !feature &&
    !step?.crossingSide &&
    !step?.passedBranchOffsetsM?.length;
  const followsIsland = endsOnIsland(crossing);
  const clauseFormat = { ...format, followsIsland };
  const clause =
    step && omitsName
      ? formatTurnAction(step, { ...format, verbosity: 'brief' })
      : formatClause(waypoint, clauseFormat);
  if (!crossing) return joinSentences([t('guidance.speech.then', { clause })]);
  if (followsIsland) {
    return clause === formatCrossingClause(crossing, clauseFormat)
      ? t('guidance.speech.nextStage', {
          stageNumber: crossing.stageNumber + 1,
        })
      : joinSentences([t('guidance.speech.fromIsland', { clause })]);
  }
  // After a crossing, a bare "then turn" could be carried out in the road.
  const farCurbKey = isDestination(waypoint) ? 'arriveAcross' : 'onceAcross';
  const key = isAtFarCurb(waypoint) ? farCurbKey : 'afterCrossing';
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

/** A short form for a waypoint at the end of a crossing. Examples: "Once across, left.", "From the island, cross right." */
function formatFollowingReminder(
  waypoint: Waypoint,
  format: WalkFormat
): string {
  const { t } = format;
  const { step, feature, previousCrossing } = waypoint;
  let clause: string = t('guidance.speech.nextCrossing');
  if (feature?.type !== 'crossing') {
    clause = formatClause(waypoint, { ...format, omitsDetails: true });
  } else if (step) {
    const action = formatTurnAction(step, format);
    clause =
      formatCrossingDirection(step, format) ??
      t('guidance.speech.turnToCross', { action, clause });
  }
  const key = endsOnIsland(previousCrossing) ? 'fromIsland' : 'onceAcross';
  return t(`guidance.speech.${key}`, { clause });
}

/** Examples: "Turn left in 10 meters.", and "Mill Lane crossing ahead. Once across, left." with a second waypoint. */
export function formatReminder(
  [{ step, feature }, ...followingWaypoints]: Waypoint[],
  distanceM: number,
  format: WalkFormat
): string {
  const { t } = format;
  const distance = formatPromptDistance(distanceM, format);
  const briefFormat = { ...format, verbosity: 'brief' } as const;
  const action = step
    ? capitalizeText(formatTurnAction(step, feature ? briefFormat : format))
    : '';
  if (!feature) return t('guidance.speech.turnIn', { action, distance });
  const title = formatHazardName(feature, format);
  // A walker who trusts "in 10 meters" could step off a curb that is much nearer.
  const warning = step
    ? t('guidance.speech.turnToHazardIn', { action, distance, title })
    : t('guidance.speech.featureAhead', { title });
  return joinSentences([
    warning,
    ...followingWaypoints.map(next =>
      formatFollowingReminder(next, briefFormat)
    ),
  ]);
}
