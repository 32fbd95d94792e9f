// A waypoint is a place that needs the walker's attention: a turn, a crossing, stairs or the destination.

import type {
  CrossingFeature,
  Feature,
  Step,
  WalkingRoute,
} from '@shoreline/shared';
import { memoizeByRoute } from './routeGeometry';

/** A feature that begins this soon after a turn is announced as part of that turn. */
const MAX_TURN_FEATURE_GAP_M = 6;
/** The same for a crossing that the turn names. Announced separately, it would sound like a second crossing. */
const MAX_NAMED_CROSSING_GAP_M = 12;
const MAX_FAR_CURB_GAP_M = 6;

export type Waypoint = {
  offsetM: number;
  /** The far curb of a crossing. Otherwise the offset of the feature or step. */
  endOffsetM: number;
} & (
  { step: Step; feature: Feature | null } | { step: null; feature: Feature }
);

export function getFeatureEndOffsetM(feature: Feature): number {
  return feature.offsetM + (feature.type === 'crossing' ? feature.lengthM : 0);
}

/** Returns true for a step that asks for no turn, such as the departure. */
export function isStraightOn(step: Step): boolean {
  return step.maneuver === 'straight' && !step.crossingSide;
}

/** Returns the street that is crossed after the maneuver of `step`. */
export function getCrossedStreetName(step: Step): string | null {
  // The arrival step describes the way that leads to it.
  if (step.maneuver === 'arrive') return null;
  const crossesOwnStreet = step.nameRelation === 'across' || step.crossingSide;
  return step.crossedStreetName ?? (crossesOwnStreet ? step.name : null);
}

export function isCrossingNamedByStep(
  feature: Feature,
  step: Step
): feature is CrossingFeature {
  const crossedName = getCrossedStreetName(step);
  return (
    feature.type === 'crossing' &&
    feature.crossedWayType === 'road' &&
    crossedName !== null &&
    feature.streetNames.every(name => name === crossedName)
  );
}

function isPartOfTurn(feature: Feature, step: Step): boolean {
  const maxGapM = isCrossingNamedByStep(feature, step)
    ? MAX_NAMED_CROSSING_GAP_M
    : MAX_TURN_FEATURE_GAP_M;
  return feature.offsetM - step.offsetM <= maxGapM;
}

function createStepWaypoints(step: Step): Waypoint[] {
  const featureWaypoints = step.features
    .filter(feature => feature.type !== 'intersection')
    .map(feature => ({
      offsetM: feature.offsetM,
      endOffsetM: getFeatureEndOffsetM(feature),
      step: null,
      feature,
    }));
  if (isStraightOn(step)) return featureWaypoints;

  const { offsetM } = step;
  const [first, ...remaining] = featureWaypoints;
  return first && isPartOfTurn(first.feature, step)
    ? [{ ...first, offsetM, step }, ...remaining]
    : [
        { offsetM, endOffsetM: offsetM, step, feature: null },
        ...featureWaypoints,
      ];
}

/** Returns the waypoints in route order. The last one is the destination. */
export const getWaypoints = memoizeByRoute((route: WalkingRoute) =>
  route.steps.flatMap(createStepWaypoints)
);

export const getRouteFeatures = memoizeByRoute((route: WalkingRoute) =>
  route.steps.flatMap(step => step.features)
);

export const getRouteCrossings = memoizeByRoute((route: WalkingRoute) =>
  getRouteFeatures(route).filter(feature => feature.type === 'crossing')
);

export function isDestination({ step }: Waypoint): boolean {
  return step?.maneuver === 'arrive';
}

export function hasCrossing(waypoint: Waypoint | undefined): boolean {
  return waypoint?.feature?.type === 'crossing';
}

export function getGapM(previous: Waypoint, waypoint: Waypoint): number {
  return waypoint.offsetM - previous.endOffsetM;
}

/** Returns true when `previous` is a crossing, and `waypoint` is a turn or the destination at its end. */
export function isAtFarCurb(previous: Waypoint, waypoint: Waypoint): boolean {
  if (!hasCrossing(previous) || !waypoint.step) return false;
  return (
    waypoint.step.landmark === 'far_curb' ||
    getGapM(previous, waypoint) <= MAX_FAR_CURB_GAP_M
  );
}

/** Returns the index of the first waypoint that is not behind `offsetM`. A crossing extends to its far curb. */
export function findWaypointIndex(
  route: WalkingRoute,
  offsetM: number
): number {
  return getWaypoints(route).findIndex(
    waypoint =>
      isDestination(waypoint) ||
      (waypoint.step ? waypoint.offsetM : waypoint.endOffsetM) >= offsetM
  );
}
