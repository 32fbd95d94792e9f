// Describes a group of waypoints in as much detail as the time before it allows.

import { estimateSpeechDurationMs } from '../../speech/speechText';
import type { Prompt, RoutePosition, RouteState, Update } from '../types';
import { isTurnPassed } from '../upcoming';
import { listGroupWaypoints, type Waypoint } from '../waypoints';
import {
  formatDescription,
  formatFollowingDescription,
  type DescriptionFormat,
} from '../wording/formatWaypoints';

/** A walker who stands or walks slowly can reach this speed during a prompt. */
const MIN_PLANNING_SPEED_MPS = 1;

export function getPlanningSpeedMps({ speedMps }: RoutePosition): number {
  return Math.max(MIN_PLANNING_SPEED_MPS, speedMps);
}

/** Returns the distance that is walked while `prompts` are spoken. */
export function getSpeechDistanceM(
  { state, speech }: Update,
  prompts: Prompt[]
): number {
  const text = prompts.map(prompt => prompt.text).join(' ');
  const durationSec = estimateSpeechDurationMs(text, speech.rate) / 1000;
  return getPlanningSpeedMps(state) * durationSec;
}

/**
 * Omits a turn that is already made, because a second one could lead into the road.
 * Its feature stays, and so does every turn after a feature, since the walker may still be at that feature.
 */
export function listSpokenWaypoints(
  position: RoutePosition,
  startIndex: number
): Waypoint[] {
  const group = listGroupWaypoints(position.route, startIndex);
  return group.flatMap((waypoint, index) => {
    const { step, feature } = waypoint;
    const followsFeature = group
      .slice(0, index)
      .some(previous => previous.feature);
    if (step && (followsFeature || !isTurnPassed(step, position)))
      return waypoint;
    return feature
      ? { ...waypoint, step: null, feature, offsetM: feature.offsetM }
      : [];
  });
}

export function describeWaypoints(
  waypoints: Waypoint[],
  state: RouteState,
  format: DescriptionFormat
): Prompt[] {
  return waypoints.map((waypoint, index) => ({
    text:
      index === 0
        ? formatDescription(waypoint, state, format)
        : formatFollowingDescription(waypoint, waypoints[index - 1], format),
    waypointIndexes: [waypoint.index],
  }));
}

/** A description that would not end before its first feature loses its details, never a waypoint. */
export function fitDescription(
  update: Update,
  waypoints: Waypoint[],
  format: DescriptionFormat = update.format
): Prompt[] {
  if (waypoints.length === 0) return [];
  const { state } = update;
  const deadline = waypoints.find(({ feature }) => feature) ?? waypoints[0];
  const prompts = describeWaypoints(waypoints, state, format);
  return state.maxProgressM + getSpeechDistanceM(update, prompts) <
    deadline.offsetM
    ? prompts
    : describeWaypoints(waypoints, state, {
        ...format,
        verbosity: 'brief',
        omitsDetails: true,
      });
}
