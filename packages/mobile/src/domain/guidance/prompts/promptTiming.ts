// Decides which prompt of the next waypoint is due: preview, approach or cue.

import type { PromptStage, RouteState } from '../types';
import {
  getGapM,
  getWaypoints,
  hasCrossing,
  isAtFarCurb,
  isDestination,
  type Waypoint,
} from '../waypoints';
import { CLOSE_GAP_M } from '../wording/formatWaypoints';

// Each trigger precedes its nominal distance by about the 1 s between fixes.
export const PREVIEW_DISTANCE_M = 32;
export const APPROACH_DISTANCE_M = 11;
export const CUE_DISTANCE_M = 2.5;
/** A preview nearer than this would run into the 10 m prompt, so it replaces that prompt. */
export const MIN_PREVIEW_DISTANCE_M = 16;
/** A reminder nearer than this would delay the turn's cue. */
const MIN_TURN_REMINDER_DISTANCE_M = 5;
/** A preview is postponed for a margin past the far curb only while this distance remains. */
const MIN_POSTPONED_PREVIEW_DISTANCE_M = 25;
const MIN_INEXACT_SIGMA_M = 5;
const ERROR_MARGIN_M = 5;

/** Returns true when the GPS error is of the order of the distance in a 10 m prompt. */
export function isPositionInexact({ track }: RouteState): boolean {
  return track.error.sigmaM >= MIN_INEXACT_SIGMA_M;
}

/** Returns the distance by which previews and warnings come earlier. */
export function getErrorMarginM(state: RouteState): number {
  return isPositionInexact(state) ? ERROR_MARGIN_M : 0;
}

/** Returns true from the last prompt of a crossing until `marginM` past its far curb. */
export function isOnCrossing(
  { route, prompts, progressM }: RouteState,
  marginM: number
): boolean {
  return getWaypoints(route).some(
    (waypoint, index) =>
      index < prompts.waypointIndex &&
      hasCrossing(waypoint) &&
      progressM < waypoint.endOffsetM + marginM
  );
}

/** Returns true when the last prompt of `previous` replaces the 10 m prompt of `waypoint`. */
export function isApproachChained(
  previous: Waypoint,
  waypoint: Waypoint
): boolean {
  const isRightAfterTurn =
    previous.step !== null &&
    waypoint.offsetM - previous.offsetM <= CLOSE_GAP_M;
  return isRightAfterTurn || isAtFarCurb(previous, waypoint);
}

function needsReminder(
  { route, prompts }: RouteState,
  distanceM: number
): boolean {
  const waypoints = getWaypoints(route);
  const waypoint = waypoints[prompts.waypointIndex];
  const previous: Waypoint | undefined = waypoints[prompts.waypointIndex - 1];
  if (prompts.hasSpokenApproach || isDestination(waypoint)) return false;
  if (previous && isApproachChained(previous, waypoint)) return false;
  if (waypoint.step) return distanceM >= MIN_TURN_REMINDER_DISTANCE_M;

  // On an island, "Crossing in 10 meters" would suggest that the road is still 10 m away.
  const isRightAfterCrossing =
    hasCrossing(previous) && getGapM(previous, waypoint) < APPROACH_DISTANCE_M;
  return !isRightAfterCrossing && waypoint.feature.type !== 'entrance';
}

export function getDueStage(state: RouteState): PromptStage | null {
  const { waypointIndex, describedCount } = state.prompts;
  const waypoints = getWaypoints(state.route);
  const waypoint = waypoints[waypointIndex];
  const distanceM = waypoint.offsetM - state.progressM;
  const isDescribed = waypointIndex < describedCount;
  const marginM = getErrorMarginM(state);

  if (distanceM <= CUE_DISTANCE_M) {
    const needsCue = waypoint.step ? !isDestination(waypoint) : !isDescribed;
    return needsCue ? 'cue' : null;
  }
  // A walker listens to traffic while crossing. What follows closely is described at the near curb.
  if (
    isOnCrossing(
      state,
      distanceM > MIN_POSTPONED_PREVIEW_DISTANCE_M ? marginM : 0
    )
  ) {
    const isClose =
      getGapM(waypoints[waypointIndex - 1], waypoint) <= MIN_PREVIEW_DISTANCE_M;
    return isClose && !isDescribed ? 'preview' : null;
  }
  if (distanceM <= APPROACH_DISTANCE_M + (waypoint.step ? 0 : marginM)) {
    return !isDescribed || needsReminder(state, distanceM) ? 'approach' : null;
  }
  return distanceM <= PREVIEW_DISTANCE_M + marginM && !isDescribed
    ? 'preview'
    : null;
}
