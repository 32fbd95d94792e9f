// A waypoint is a point of the route that needs a prompt: a turn, a feature or the destination.

import {
  isFeatureSpoken,
  type CrossingFeature,
  type Feature,
  type StairsFeature,
  type Step,
  type WalkingRoute,
} from '@shoreline/shared';
import { memoizeByRoute } from './routeGeometry';

/** A hazard that begins this soon after a turn is announced as part of that turn. */
const MAX_TURN_HAZARD_GAP_M = 6;
/** The same for a crossing that the turn names. Announced separately, it would sound like a second crossing. */
const MAX_NAMED_CROSSING_GAP_M = 12;
const MAX_FAR_CURB_GAP_M = 7;
/** A shorter gap leaves no time for a description, so the waypoints on both sides of it form a group. */
const MIN_GROUP_GAP_M = 12;
/** The further gap that is needed beside a hazard, at speech rate 1. */
const HAZARD_DESCRIPTION_M = 13;

type Subject =
  { step: Step; feature: Feature | null } | { step: null; feature: Feature };

export type Waypoint = Subject & {
  index: number;
  offsetM: number;
  /** The far curb of a crossing. Otherwise the offset of the feature or step. */
  endOffsetM: number;
  /** The last crossing of the waypoints before this one. */
  previousCrossing: CrossingFeature | null;
};

export type Turn = Waypoint & { step: Step };

/** A hazard is never omitted from speech, and must be behind the walker before a walk ends. */
export function isHazard(
  feature: Feature | null
): feature is CrossingFeature | StairsFeature {
  return feature?.type === 'crossing' || feature?.type === 'stairs';
}

/** A context feature is not a waypoint. It is announced only when nothing else is due. */
export function isContextFeature(feature: Feature): boolean {
  return !isFeatureSpoken(feature, 'brief');
}

export function getFeatureEndOffsetM(feature: Feature): number {
  return feature.offsetM + (feature.type === 'crossing' ? feature.lengthM : 0);
}

/** Returns true for a step without a turn, such as the departure. */
export function isStraightOn(step: Step): boolean {
  return step.maneuver === 'straight' && !step.crossingSide;
}

export function getTurnDirection({
  crossingSide,
  maneuver,
}: Step): 'left' | 'right' | 'back' {
  if (crossingSide) return crossingSide;
  if (maneuver === 'u_turn') return 'back';
  return maneuver.endsWith('left') ? 'left' : 'right';
}

/** Returns the street that is crossed after the maneuver of `step`. */
export function getCrossedStreetName(step: Step): string | null {
  const crossesOwnStreet = step.nameRelation === 'across' || step.crossingSide;
  return step.crossedStreetName ?? (crossesOwnStreet ? step.name : null);
}

function isPartOfTurn(feature: Feature, step: Step): boolean {
  const isNamedByStep =
    feature.type === 'crossing' &&
    feature.streetNames.some(name => name === getCrossedStreetName(step));
  const maxGapM = isNamedByStep
    ? MAX_NAMED_CROSSING_GAP_M
    : MAX_TURN_HAZARD_GAP_M;
  return isHazard(feature) && feature.offsetM - step.offsetM <= maxGapM;
}

function listStepSubjects(step: Step): Subject[] {
  const subjects = step.features
    .filter(feature => !isContextFeature(feature))
    .map(feature => ({ step: null, feature }));
  if (isStraightOn(step)) return subjects;
  if (step.maneuver === 'arrive') return [...subjects, { step, feature: null }];
  const [first, ...remaining] = subjects;
  return first && isPartOfTurn(first.feature, step)
    ? [{ step, feature: first.feature }, ...remaining]
    : [{ step, feature: null }, ...subjects];
}

/** Returns the waypoints in route order. The last one is the destination. */
export const getWaypoints = memoizeByRoute((route: WalkingRoute) => {
  const waypoints: Waypoint[] = [];
  let previousCrossing: CrossingFeature | null = null;
  for (const subject of route.steps.flatMap(listStepSubjects)) {
    const { feature } = subject;
    const { offsetM } = subject.step ? subject.step : subject.feature;
    waypoints.push({
      ...subject,
      index: waypoints.length,
      offsetM,
      endOffsetM: feature ? getFeatureEndOffsetM(feature) : offsetM,
      previousCrossing,
    });
    if (feature?.type === 'crossing') previousCrossing = feature;
  }
  return waypoints;
});

export const getRouteFeatures = memoizeByRoute((route: WalkingRoute) =>
  route.steps.flatMap(step => step.features)
);

export const getRouteCrossings = memoizeByRoute((route: WalkingRoute) =>
  getRouteFeatures(route).filter(feature => feature.type === 'crossing')
);

/** True for a driveway, and for a feature that is not a hazard, unless the route turns there. */
export function isMinorFeature({ step, feature }: Waypoint): boolean {
  if (step) return false;
  return feature.type === 'crossing'
    ? feature.crossedWayType === 'service_road' && !feature.isBusway
    : !isHazard(feature);
}

export function endsOnIsland(crossing: CrossingFeature | null): boolean {
  return crossing !== null && crossing.stageNumber < crossing.stageCount;
}

/** True for a waypoint within a few steps of the end of a crossing. */
export function isAtFarCurb({ offsetM, previousCrossing }: Waypoint): boolean {
  return (
    previousCrossing !== null &&
    offsetM - getFeatureEndOffsetM(previousCrossing) <= MAX_FAR_CURB_GAP_M
  );
}

export function isDestination({ step }: Waypoint): boolean {
  return step?.maneuver === 'arrive';
}

export function isTurn(waypoint: Waypoint): waypoint is Turn {
  return waypoint.step !== null && !isDestination(waypoint);
}

/** Returns the waypoint at `startIndex` and the rest of its group. */
export function listGroupWaypoints(
  route: WalkingRoute,
  startIndex: number,
  speechRate = 1
): Waypoint[] {
  const hazardGapM =
    MIN_GROUP_GAP_M + HAZARD_DESCRIPTION_M / Math.min(1, speechRate);
  const waypoints = getWaypoints(route);
  const group = [waypoints[startIndex]];
  for (const waypoint of waypoints.slice(startIndex + 1)) {
    const { index, offsetM, previousCrossing } = waypoint;
    const isNearCrossing =
      previousCrossing !== null &&
      offsetM - getFeatureEndOffsetM(previousCrossing) < hazardGapM;
    const gapM = offsetM - waypoints[index - 1].endOffsetM;
    const minGapM = isHazard(waypoint.feature) ? hazardGapM : MIN_GROUP_GAP_M;
    if (!isNearCrossing && gapM >= minGapM) break;
    group.push(waypoint);
  }
  return group;
}
