// What lies ahead of the walker, for Repeat and for the screen.

import {
  isFeatureSpoken,
  type Feature,
  type Step,
  type Verbosity,
} from '@shoreline/shared';
import { getRouteGeometry } from './routeGeometry';
import type { RouteState } from './types';
import {
  getFeatureEndOffsetM,
  getRouteFeatures,
  getWaypoints,
  isDestination,
} from './waypoints';

/** A turn stays current this far past its point, because the estimate can be ahead of the walker. */
const TURN_HOLD_DISTANCE_M = 5;

export function findCurrentWaypointIndex({
  route,
  progressM,
}: RouteState): number {
  return getWaypoints(route).findIndex(
    waypoint =>
      isDestination(waypoint) ||
      progressM <
        (waypoint.step ? waypoint.offsetM : waypoint.endOffsetM) +
          TURN_HOLD_DISTANCE_M
  );
}

/** Returns the step whose maneuver is to be carried out next. */
export function getUpcomingStep({
  route: { steps },
  progressM,
}: RouteState): Step {
  return (
    steps.find(
      step => step.index > 0 && progressM < step.offsetM + TURN_HOLD_DISTANCE_M
    ) ?? steps[steps.length - 1]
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
