// Describes a group of waypoints in as much detail as the time before it allows.

import { estimateSpeechDurationMs } from '../../speech/speechText';
import type { Prompt, RoutePosition, Update } from '../types';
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

/** Omits a turn that is already made, because a second one could lead into the road. Its hazard stays. */
export function listSpokenWaypoints(
  position: RoutePosition,
  startIndex: number
): Waypoint[] {
  return listGroupWaypoints(position.route, startIndex).flatMap(waypoint => {
    const { step, feature } = waypoint;
    if (step && !isTurnPassed(step, position)) return waypoint;
    return feature
      ? { ...waypoint, step: null, feature, offsetM: feature.offsetM }
      : [];
  });
}

export function describeWaypoints(
  waypoints: Waypoint[],
  progressM: number,
  format: DescriptionFormat
): Prompt[] {
  return waypoints.map((waypoint, index) => ({
    text:
      index === 0
        ? formatDescription(waypoint, waypoint.offsetM - progressM, format)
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
  const { progressM, maxProgressM } = update.state;
  const deadline = waypoints.find(({ feature }) => feature) ?? waypoints[0];
  const prompts = describeWaypoints(waypoints, progressM, format);
  return maxProgressM + getSpeechDistanceM(update, prompts) < deadline.offsetM
    ? prompts
    : describeWaypoints(waypoints, progressM, {
        ...format,
        verbosity: 'brief',
        omitsDetails: true,
      });
}
