// What lies ahead of the walker, for Repeat and for the screen.

import {
  clampValue,
  isFeatureSpoken,
  type Feature,
  type Step,
  type Verbosity,
} from '@shoreline/shared';
import { getRouteGeometry } from './routeGeometry';
import type { RouteState } from './types';
import {
  findWaypointIndex,
  getFeatureEndOffsetM,
  getRouteFeatures,
  isStraightOn,
} from './waypoints';

/** A turn stays current this far past its point, because the estimate can be ahead of the walker. */
export const TURN_HOLD_DISTANCE_M = 5;
const ORIENTATION_HOLD_DISTANCE_M = 10;

/** Returns false while the walker still needs the direction that was last given. */
export function hasSetOff({
  progressM,
  orientedAtOffsetM,
}: RouteState): boolean {
  return progressM - orientedAtOffsetM > ORIENTATION_HOLD_DISTANCE_M;
}

/** An orientation gives the direction onward, so it supersedes a turn that is just behind. */
function getPassedOffsetM({
  progressM,
  orientedAtOffsetM,
}: RouteState): number {
  return clampValue(
    orientedAtOffsetM,
    progressM - TURN_HOLD_DISTANCE_M,
    progressM
  );
}

export function findCurrentWaypointIndex(state: RouteState): number {
  return findWaypointIndex(state.route, getPassedOffsetM(state));
}

/** Returns the step whose maneuver is to be carried out next. */
export function getUpcomingStep(state: RouteState): Step {
  const { steps } = state.route;
  const passedOffsetM = getPassedOffsetM(state);
  return (
    steps.find(step => !isStraightOn(step) && step.offsetM >= passedOffsetM) ??
    steps[steps.length - 1]
  );
}

export function findUpcomingFeature(
  { route, progressM }: RouteState,
  verbosity: Verbosity
): Feature | null {
  return (
    getRouteFeatures(route).find(
      feature =>
        getFeatureEndOffsetM(feature) >= progressM &&
        isFeatureSpoken(feature, verbosity)
    ) ?? null
  );
}

export function getRemainingWalk({ route, progressM }: RouteState) {
  const { lengthM } = getRouteGeometry(route);
  const distanceM = lengthM - progressM;
  return {
    distanceM,
    durationSec: lengthM > 0 ? (route.durationSec * distanceM) / lengthM : 0,
  };
}
