// A statement is the whole current instruction: at the start, on Repeat, and after any interruption.

import {
  formatFeatureSentence,
  formatSpokenDistance,
  formatSpokenDuration,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import { isNearRouteEnd, isOnFinalApproach } from '../arrival';
import { hasGpsSignal } from '../position/gpsHealth';
import { getWalkedStep } from '../position/stepAdvance';
import type { GuidanceState, Prompt } from '../types';
import {
  findCurrentWaypointIndex,
  findUpcomingCrossing,
  getRemainingWalk,
  getUpcomingStep,
  isOrientationCurrent,
  mayBeAcross,
  TURN_HOLD_DISTANCE_M,
} from '../upcoming';
import {
  getWaypoints,
  isAtFarCurb,
  isDestination,
  isTurn,
  type Waypoint,
} from '../waypoints';
import {
  formatArrivalOffer,
  formatEntrancePosition,
} from '../wording/formatArrival';
import { lowercaseFirstLetter } from '../wording/formatCues';
import {
  formatAssumedSide,
  formatOrientation,
  type DirectionContext,
} from '../wording/formatOrientation';
import {
  formatStepAhead,
  getWalkFormat,
  roundPromptDistanceM,
} from '../wording/formatStep';
import { formatActionAtFeature } from '../wording/formatWaypoints';
import { getNoticeType, listNoticeSentences } from '../wording/notice';
import { describeWaypoints, listSpokenWaypoints } from './descriptions';
import { toPrompts } from './speechEffects';

/** The rest of a more distant group is left to its own description. */
export const MAX_GROUP_DISTANCE_M = 55;

/** Describes the current group of waypoints and, on the final approach, the position of the entrance. */
function describeWayAhead(
  state: GuidanceState,
  context: DirectionContext
): Prompt[] {
  const { progressM } = state;
  const format = getWalkFormat(state, context.format);
  const waypoints = listSpokenWaypoints(
    state,
    findCurrentWaypointIndex(state)
  ).filter(
    (_, index, [first]) =>
      index === 0 || first.offsetM - progressM <= MAX_GROUP_DISTANCE_M
  );
  if (isOnFinalApproach(state)) {
    const turns = waypoints.filter(waypoint => !isDestination(waypoint));
    return [
      ...describeWaypoints(turns, state, format),
      ...toPrompts([formatEntrancePosition(state, context)]),
    ];
  }
  const prompts = describeWaypoints(waypoints, state, format);
  if (waypoints.some(({ step }) => step)) return prompts;
  const step = getUpcomingStep(state);
  const distanceM = roundPromptDistanceM(step.offsetM - progressM);
  return [...prompts, ...toPrompts([formatStepAhead(step, distanceM, format)])];
}

/** Example: "Once across, at the corner, head east along Mill Lane." */
function describeDirectionAt(
  { index, offsetM, feature }: Waypoint,
  key: 'unlessAcross' | 'onceAcross',
  state: GuidanceState,
  context: DirectionContext
): Prompt {
  const format = getWalkFormat(state, context.format);
  const position = { ...state, progressM: offsetM, orientedAtOffsetM: offsetM };
  const action = lowercaseFirstLetter(
    formatOrientation(position, context, { omitsWay: feature !== null })
  );
  const clause = formatActionAtFeature(action, feature, format);
  const text = joinSentences([format.t(`guidance.speech.${key}`, { clause })]);
  return { text, waypointIndexes: [index] };
}

/** Returns the directions of a crossing that may be behind the walker and of the turn after it. Null elsewhere. */
export function describeFarCurbDirections(
  state: GuidanceState,
  context: DirectionContext
): { crossing: Prompt; turn: Prompt } | null {
  const [current, next] = getWaypoints(state.route).slice(
    findCurrentWaypointIndex(state)
  );
  const mayBeAtNextTurn =
    current.offsetM - state.progressM <= TURN_HOLD_DISTANCE_M &&
    mayBeAcross(state, current.feature) &&
    isTurn(next) &&
    isAtFarCurb(next);
  if (!mayBeAtNextTurn) return null;
  return {
    crossing: describeDirectionAt(current, 'unlessAcross', state, context),
    turn: describeDirectionAt(next, 'onceAcross', state, context),
  };
}

/** Prepends the direction to walk to `prompts`. The walker can face any way, so a turn at a far curb that may be reached also becomes a direction. */
export function addOrientation(
  state: GuidanceState,
  context: DirectionContext,
  prompts: Prompt[]
): Prompt[] {
  const directions = describeFarCurbDirections(state, context);
  if (!directions) {
    const orientation = joinSentences([formatOrientation(state, context)]);
    return [...toPrompts([orientation]), ...prompts];
  }
  const { crossing, turn } = directions;
  const laterPrompts = prompts.filter(({ waypointIndexes }) =>
    waypointIndexes.every(index => index > turn.waypointIndexes[0])
  );
  return [crossing, turn, ...laterPrompts];
}

export function createStatement(
  state: GuidanceState,
  context: DirectionContext
): Prompt[] {
  const { gps, status } = state;
  const gpsNotice =
    hasGpsSignal(gps) || status === 'paused'
      ? null
      : context.format.t(`guidance.speech.gps.${gps.quality}`);
  const noticeType = getNoticeType(state);
  if (noticeType) {
    return toPrompts([
      gpsNotice,
      ...listNoticeSentences(noticeType, state, context),
    ]);
  }
  const offer = isNearRouteEnd(state)
    ? formatArrivalOffer(state, context.format)
    : [];
  const wayAhead = [...describeWayAhead(state, context), ...toPrompts(offer)];
  const notices = [
    gpsNotice,
    gpsNotice && context.format.t('guidance.speech.lastKnown'),
  ];
  if (!isOrientationCurrent(state) || isOnFinalApproach(state)) {
    return [...toPrompts(notices), ...wayAhead];
  }
  return [
    ...toPrompts(notices),
    ...addOrientation(state, context, wayAhead),
    ...toPrompts([formatAssumedSide(state, context.format)]),
  ];
}

/** Example: "610 meters to Riverside Chemist, about 9 minutes." */
export function formatRemainingWalk(
  state: GuidanceState,
  format: FormatContext
): string {
  const { distanceM, durationSec } = getRemainingWalk(state);
  const text = format.t('guidance.speech.remaining', {
    distance: formatSpokenDistance(distanceM, format),
    duration: formatSpokenDuration(durationSec, format.t),
    name: state.destinationName,
  });
  return joinSentences([
    !isLocatedOnRoute(state) && format.t('guidance.speech.lastKnown'),
    text,
  ]);
}

function isLocatedOnRoute(state: GuidanceState): boolean {
  return (
    state.status === 'guiding' &&
    !getNoticeType(state) &&
    hasGpsSignal(state.gps)
  );
}

/** Returns the street that the walker is following, as far as the route and the fixes show it. */
export function findWalkedStreetName(state: GuidanceState): string | null {
  const { name, nameRelation } = getWalkedStep(state);
  return isLocatedOnRoute(state) && nameRelation === 'along' ? name : null;
}

/** Returns everything that is mapped about the current or next crossing of the route. */
export function formatNextCrossing(
  state: GuidanceState,
  format: FormatContext
): string {
  if (!isLocatedOnRoute(state)) {
    return format.t('guidance.speech.crossingUnknown');
  }
  const crossing = findUpcomingCrossing(state);
  if (!crossing) return format.t('guidance.speech.noMoreCrossings');
  const distanceM =
    crossing.offsetM > state.maxProgressM
      ? roundPromptDistanceM(crossing.offsetM - state.progressM)
      : null;
  return formatFeatureSentence(crossing, distanceM, {
    ...format,
    verbosity: 'detailed',
  });
}
