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
const MIN_CUE_DISTANCE_M = 2.5;
/** On a crossing, an early turn would lead along the road. */
const FAR_CURB_CUE_DISTANCE_M = 1.5;
/** A cue names its landmark first, so its maneuver is heard about this long after it falls due. */
const CUE_LEAD_SEC = 2.5;
/** A preview nearer than this would run into the 10 m prompt, so it replaces that prompt. */
export const MIN_PREVIEW_DISTANCE_M = 16;
/** The distance walked during a cue that also introduces the next waypoint. */
const MIN_CUE_PREVIEW_DISTANCE_M = 18;
/** A reminder nearer than this would delay the turn's cue. */
const MIN_TURN_REMINDER_DISTANCE_M = 5;
/** A preview is postponed for a margin past the far curb only while this distance remains. */
const MIN_POSTPONED_PREVIEW_DISTANCE_M = 25;
const MIN_INEXACT_SIGMA_M = 5;
const ERROR_MARGIN_M = 5;
/** At this speed a long preview would end at its waypoint, so it comes earlier. */
const MIN_FAST_SPEED_MPS = 1.3;
const FAST_PREVIEW_MARGIN_M = 5;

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

export function getCueDistanceM(state: RouteState): number {
  return isOnCrossing(state, 0)
    ? FAR_CURB_CUE_DISTANCE_M
    : Math.max(MIN_CUE_DISTANCE_M, CUE_LEAD_SEC * state.track.speedMps);
}

function getPreviewDistanceM(state: RouteState): number {
  const speedMarginM =
    state.track.speedMps >= MIN_FAST_SPEED_MPS ? FAST_PREVIEW_MARGIN_M : 0;
  return PREVIEW_DISTANCE_M + Math.max(speedMarginM, getErrorMarginM(state));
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

/** Returns true when `waypoint` follows the turn `previous` so closely that the turn's cue would introduce it too late. */
export function isTooCloseForCue(
  previous: Waypoint,
  waypoint: Waypoint
): boolean {
  return (
    previous.step !== null &&
    !isDestination(waypoint) &&
    waypoint.offsetM - previous.offsetM < MIN_CUE_PREVIEW_DISTANCE_M
  );
}

/** Returns true when something that closely follows the current crossing is not yet described. Requires `isOnCrossing`. */
function needsPreviewAtCurb({ route, prompts }: RouteState): boolean {
  const { waypointIndex, describedCount } = prompts;
  const [previous, waypoint, next] = getWaypoints(route).slice(
    waypointIndex - 1,
    waypointIndex + 2
  );
  if (getGapM(previous, waypoint) > MIN_PREVIEW_DISTANCE_M) return false;
  if (describedCount <= waypointIndex) return true;
  if (isDestination(waypoint)) return false;
  return (
    describedCount === waypointIndex + 1 &&
    !hasCrossing(waypoint) &&
    isTooCloseForCue(waypoint, next) &&
    getGapM(waypoint, next) <= MIN_PREVIEW_DISTANCE_M
  );
}

export function getDueStage(state: RouteState): PromptStage | null {
  const { waypointIndex, describedCount } = state.prompts;
  const waypoints = getWaypoints(state.route);
  const waypoint = waypoints[waypointIndex];
  const distanceM = waypoint.offsetM - state.progressM;
  const isDescribed = waypointIndex < describedCount;
  const marginM = getErrorMarginM(state);

  if (distanceM <= getCueDistanceM(state)) {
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
    return needsPreviewAtCurb(state) ? 'preview' : null;
  }
  if (distanceM <= APPROACH_DISTANCE_M + (waypoint.step ? 0 : marginM)) {
    return !isDescribed || needsReminder(state, distanceM) ? 'approach' : null;
  }
  return distanceM <= getPreviewDistanceM(state) && !isDescribed
    ? 'preview'
    : null;
}
