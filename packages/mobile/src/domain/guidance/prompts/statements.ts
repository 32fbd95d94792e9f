// A statement is the whole current instruction: at the start, on Repeat, and after any interruption.

import {
  formatFeatureSentence,
  formatSpokenDistance,
  formatSpokenDuration,
  type FormatContext,
} from '@shoreline/shared';
import { joinSentences } from '../../speech/speechText';
import { STEP_ADVANCE_DISTANCE_M } from '../position/stepAdvance';
import { formatAssumedSide } from '../streetSide';
import type { GuidanceState, Prompt } from '../types';
import {
  findCurrentWaypointIndex,
  getRemainingWalk,
  hasSetOff,
} from '../upcoming';
import { getWaypoints, isDestination, type Waypoint } from '../waypoints';
import {
  formatOrientation,
  formatRouteDirection,
  formatVectorToRoute,
  type DirectionContext,
} from '../wording/formatOrientation';
import {
  formatStepAhead,
  getWalkFormat,
  type WalkFormat,
} from '../wording/formatStep';
import {
  formatCue,
  formatPreview,
  roundPromptDistanceM,
} from '../wording/formatWaypoints';
import { getNoticeType } from '../wording/notice';
import { createChainedPrompt } from './promptChain';
import { MIN_PREVIEW_DISTANCE_M } from './promptTiming';

/** What follows a more distant waypoint is left to that waypoint's preview. */
const MAX_CHAIN_DISTANCE_M = 80;

/** Describes a crossing or stairs that is still ahead although the turn onto it is behind. */
function formatPendingFeature(
  passedWaypoint: Waypoint | undefined,
  progressM: number,
  format: FormatContext
): string | null {
  return passedWaypoint?.feature && progressM < passedWaypoint.endOffsetM
    ? formatFeatureSentence(passedWaypoint.feature, null, format)
    : null;
}

export function describeWaypoint(
  { route, progressM }: GuidanceState,
  waypointIndex: number,
  format: WalkFormat
): Prompt {
  const waypoints = getWaypoints(route);
  const waypoint = waypoints[waypointIndex];
  const distanceM = waypoint.offsetM - progressM;
  const cueRangeM = waypoint.step ? STEP_ADVANCE_DISTANCE_M : 0;
  const instruction =
    distanceM <= cueRangeM && !isDestination(waypoint)
      ? formatCue(waypoint, false, format)
      : formatPreview(waypoint, distanceM, format);
  const stage = distanceM < MIN_PREVIEW_DISTANCE_M ? 'approach' : 'preview';
  const pendingFeature = formatPendingFeature(
    waypoints[waypointIndex - 1],
    progressM,
    format
  );
  const text = joinSentences([pendingFeature, instruction]);
  if (distanceM > MAX_CHAIN_DISTANCE_M) {
    return { text, waypointIndexes: [waypointIndex] };
  }
  return createChainedPrompt(
    text,
    { waypoints, waypointIndex, stage, describedCount: 0 },
    format
  );
}

/** Describes the current waypoint and, when that is only a feature, also the next turn. */
function describeWayAhead(state: GuidanceState, format: WalkFormat): Prompt {
  const waypoints = getWaypoints(state.route);
  const currentIndex = findCurrentWaypointIndex(state);
  const prompt = describeWaypoint(state, currentIndex, format);
  const turnIndex = waypoints.findIndex(
    ({ step }, index) => index >= currentIndex && step
  );
  const { step } = waypoints[turnIndex];
  if (!step || prompt.waypointIndexes.includes(turnIndex)) return prompt;
  const distanceM = roundPromptDistanceM(step.offsetM - state.progressM);
  return {
    text: joinSentences([
      prompt.text,
      formatStepAhead(step, distanceM, format),
    ]),
    waypointIndexes: [...prompt.waypointIndexes, turnIndex],
  };
}

/** Returns the statement for a state in which the route's next instruction does not apply, else null. */
function formatException(
  state: GuidanceState,
  context: DirectionContext
): string | null {
  const { t } = context.format;
  const type = getNoticeType(state);
  if (type === 'paused' || type === 'rerouting') {
    return t(`guidance.speech.${type}`);
  }
  if (type === 'wrongWay') {
    return joinSentences([
      t('guidance.speech.wrongWay'),
      formatRouteDirection(state, context),
    ]);
  }
  return type && formatVectorToRoute(state, context);
}

export function formatDeparture(
  state: GuidanceState,
  context: DirectionContext
): string {
  const { t, verbosity } = context.format;
  const assumedSide = formatAssumedSide(state, context.format);
  const offersCorrection =
    assumedSide !== null && state.lastReroute === null && verbosity !== 'brief';
  return joinSentences([
    t('instructions.sentence', { clause: formatOrientation(state, context) }),
    assumedSide,
    offersCorrection ? t('guidance.speech.otherSideOffer') : null,
  ]);
}

export function createStatement(
  state: GuidanceState,
  context: DirectionContext
): Prompt {
  const format = getWalkFormat(state, context.format);
  const isGpsLost = state.gps.quality === 'lost' && state.status !== 'paused';
  const gpsNotice = isGpsLost ? format.t('guidance.speech.gps.lost') : null;
  const exception = formatException(state, context);
  if (exception) {
    return { text: joinSentences([gpsNotice, exception]), waypointIndexes: [] };
  }

  const orientation = hasSetOff(state) ? null : formatDeparture(state, context);
  const { text, waypointIndexes } = describeWayAhead(state, format);
  return {
    text: joinSentences([gpsNotice, orientation, text]),
    waypointIndexes,
  };
}

/** Example: "610 meters to Riverside Chemist, about 9 minutes." */
export function formatRemainingWalk(
  state: GuidanceState,
  format: FormatContext
): string {
  const { distanceM, durationSec } = getRemainingWalk(state);
  return format.t('guidance.speech.remaining', {
    distance: formatSpokenDistance(distanceM, format),
    duration: formatSpokenDuration(durationSec, format.t),
    name: state.destinationName,
  });
}
