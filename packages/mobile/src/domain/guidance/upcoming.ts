// Queries about the walker's position relative to the turns and features of the route.

import {
  clampValue,
  getTurnAngleDeg,
  isFeatureSpoken,
  type CrossingFeature,
  type Feature,
  type Step,
  type Verbosity,
} from '@shoreline/shared';
import { STOP_ZONE_RADIUS_M } from './position/speedModes';
import { getWalkedStep, type StepPosition } from './position/stepAdvance';
import {
  BEARING_SPAN_M,
  getBearingAtOffsetDeg,
  getRouteGeometry,
} from './routeGeometry';
import type {
  GuidanceState,
  RoutePosition,
  RouteState,
  WalkTotals,
} from './types';
import {
  getFeatureEndOffsetM,
  getMiddleOffsetM,
  getRouteCrossings,
  getRouteFeatures,
  getWaypoints,
  isDestination,
  isStraightOn,
} from './waypoints';

/** A turn stays current this far past its point, because the estimate can be ahead of the walker. */
export const TURN_HOLD_DISTANCE_M = 5;
const ORIENTATION_HOLD_DISTANCE_M = 10;

/** Returns true while the walker still needs the direction that was last given. */
export function isOrientationCurrent({
  progressM,
  orientedAtOffsetM,
}: RouteState): boolean {
  return progressM - orientedAtOffsetM <= ORIENTATION_HOLD_DISTANCE_M;
}

/** Returns the offset up to which the turns are made, or replaced by an orientation. */
export function getPassedOffsetM({
  progressM,
  orientedAtOffsetM,
}: RoutePosition): number {
  return clampValue(
    orientedAtOffsetM,
    progressM - TURN_HOLD_DISTANCE_M,
    progressM + TURN_HOLD_DISTANCE_M
  );
}

export function isTurnPassed(step: Step, position: RoutePosition): boolean {
  return (
    step.maneuver !== 'arrive' && step.offsetM <= getPassedOffsetM(position)
  );
}

/** Returns the index of the first waypoint whose turn or feature may still be ahead. */
export function findCurrentWaypointIndex(position: RoutePosition): number {
  const { route, orientedAtOffsetM, minProgressM } = position;
  // An orientation that still applies implies that the features before it are behind the walker.
  const minOffsetM =
    getPassedOffsetM(position) >= orientedAtOffsetM
      ? orientedAtOffsetM
      : -Infinity;
  return getWaypoints(route).findIndex(
    waypoint =>
      isDestination(waypoint) ||
      (waypoint.step && !isTurnPassed(waypoint.step, position)) ||
      (waypoint.feature &&
        waypoint.offsetM >= minOffsetM &&
        waypoint.endOffsetM >= minProgressM)
  );
}

/** Returns the step whose maneuver is next. */
export function getUpcomingStep(position: RoutePosition): Step {
  const { steps } = position.route;
  return (
    steps.find(step => !isStraightOn(step) && !isTurnPassed(step, position)) ??
    steps[steps.length - 1]
  );
}

export function findUpcomingFeature(
  { route, progressM }: RoutePosition,
  verbosity: Verbosity
): Feature | undefined {
  return getRouteFeatures(route).find(
    feature =>
      getFeatureEndOffsetM(feature) >= progressM &&
      isFeatureSpoken(feature, verbosity)
  );
}

/** Returns the crossing that the walker is on, or else the next one. */
export function findUpcomingCrossing({
  route,
  progressM,
}: RoutePosition): CrossingFeature | undefined {
  return getRouteCrossings(route).find(
    crossing => getFeatureEndOffsetM(crossing) >= progressM
  );
}

/** False while the walker may be waiting at the start of `hazard`. */
export function hasLeftCurb(
  { certainProgressM }: RoutePosition,
  hazard: Feature | null
): boolean {
  return !hazard || certainProgressM > hazard.offsetM + STOP_ZONE_RADIUS_M;
}

export function isAcross(
  position: RoutePosition,
  hazard: Feature | null
): boolean {
  return (
    hasLeftCurb(position, hazard) &&
    (!hazard || position.minProgressM >= getFeatureEndOffsetM(hazard))
  );
}

/** True when the walker may be past the middle of a crossing. At the start of a route, the interval is only GPS error. */
export function mayBeAcross(
  { hasReachedRoute, progressM, maxProgressM }: RouteState,
  feature: Feature | null
): boolean {
  return (
    feature?.type === 'crossing' &&
    (hasReachedRoute ? maxProgressM : progressM) > getMiddleOffsetM(feature)
  );
}

export function toMinPosition(position: RoutePosition): RoutePosition {
  return { ...position, progressM: position.minProgressM };
}

/** Returns the distance that is likely to remain before a curb. It is not positive at a curb or in the road. */
export function getCurbClearanceM({
  route,
  minProgressM,
  maxProgressM,
}: RoutePosition): number {
  const crossing = getRouteCrossings(route).find(
    candidate => getFeatureEndOffsetM(candidate) > minProgressM
  );
  return (crossing?.offsetM ?? Infinity) - maxProgressM;
}

/** Returns the route's direction at `progressM`, measured before the next turn. */
export function getRouteBearingDeg(position: StepPosition): number {
  const step = getWalkedStep(position);
  if (step.index === 0 && position.progressM < BEARING_SPAN_M) {
    return step.bearingDeg;
  }
  const lastOffsetM =
    step.offsetM + Math.max(0, step.distanceM - BEARING_SPAN_M);
  return getBearingAtOffsetDeg(
    getRouteGeometry(position.route),
    Math.min(position.progressM, lastOffsetM)
  );
}

/** True when `headingDeg` is nearer to the direction after the turn of `step` than to the one before it. */
export function isFacingStep(
  { route }: StepPosition,
  step: Step,
  headingDeg: number | null
): boolean {
  if (headingDeg === null) return false;
  const approachDeg = getBearingAtOffsetDeg(
    getRouteGeometry(route),
    step.offsetM - BEARING_SPAN_M
  );
  return (
    Math.abs(getTurnAngleDeg(headingDeg, step.bearingDeg)) <
    Math.abs(getTurnAngleDeg(headingDeg, approachDeg))
  );
}

export function getRemainingWalk({ route, progressM }: StepPosition) {
  const { lengthM } = getRouteGeometry(route);
  const distanceM = clampValue(lengthM - progressM, 0, lengthM);
  return {
    distanceM,
    durationSec: lengthM > 0 ? (route.durationSec * distanceM) / lengthM : 0,
  };
}

export function getWalkTotals(state: GuidanceState): WalkTotals {
  const { route, status, arrivalSource, previousTotals } = state;
  const { lengthM } = getRouteGeometry(route);
  const walkedM =
    status === 'arrived' && arrivalSource !== 'router'
      ? lengthM
      : clampValue(state.progressM, 0, lengthM);
  const crossings = getRouteCrossings(route).filter(
    ({ offsetM }) => offsetM < walkedM
  );
  return {
    walkedDistanceM: previousTotals.walkedDistanceM + Math.round(walkedM),
    crossingCount: previousTotals.crossingCount + crossings.length,
  };
}
