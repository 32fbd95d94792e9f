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

/** A turn and a curb or staircase within this distance are announced as one point. */
const MAX_ADJACENT_GAP_M = 7;
/** A shorter gap leaves no time for a description, so the waypoints on both sides of it form a group. */
export const MIN_GROUP_GAP_M = 12;
/** The same before a hazard and after a crossing. */
const MIN_HAZARD_GAP_M = 25;

type Subject =
  { step: Step; feature: Feature | null } | { step: null; feature: Feature };

export type Waypoint = Subject & {
  index: number;
  offsetM: number;
  /** The far curb of a crossing. Otherwise the offset of the feature or step. */
  endOffsetM: number;
  /** The last crossing of the waypoints before this one. */
  previousCrossing: CrossingFeature | null;
  /** True when a crossing begins within MIN_HAZARD_GAP_M. */
  isBeforeCrossing: boolean;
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

export function getMiddleOffsetM(feature: Feature): number {
  return (feature.offsetM + getFeatureEndOffsetM(feature)) / 2;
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

/** A crossing that the turn names would sound like a second crossing if it were announced separately. */
function isPartOfTurn(feature: Feature, step: Step): boolean {
  const isNamedByStep =
    feature.type === 'crossing' &&
    feature.streetNames.some(name => name === getCrossedStreetName(step));
  const maxGapM = isNamedByStep ? MIN_GROUP_GAP_M : MAX_ADJACENT_GAP_M;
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
      isBeforeCrossing: getRouteCrossings(route).some(
        next =>
          next.offsetM >= offsetM && next.offsetM < offsetM + MIN_HAZARD_GAP_M
      ),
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

/** True for a turn, stairs, tracks, a main road, and a curb that a cane cannot find. */
export function needsTwoWarnings({ step, feature }: Waypoint): boolean {
  if (step) return true;
  if (feature.type !== 'crossing') return feature.type === 'stairs';
  return (
    ['rail', 'tram'].includes(feature.crossedWayType) ||
    feature.nearCurb?.height === 'flush' ||
    Boolean(feature.hasTramTracks || feature.isMajorRoad || feature.isBusway)
  );
}

export function endsOnIsland(crossing: CrossingFeature | null): boolean {
  return crossing !== null && crossing.stageNumber < crossing.stageCount;
}

/** True for a waypoint within a few steps of the end of a crossing. */
export function isAtFarCurb({ offsetM, previousCrossing }: Waypoint): boolean {
  return (
    previousCrossing !== null &&
    offsetM - getFeatureEndOffsetM(previousCrossing) <= MAX_ADJACENT_GAP_M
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
  startIndex: number
): Waypoint[] {
  const waypoints = getWaypoints(route);
  const group = [waypoints[startIndex]];
  for (const waypoint of waypoints.slice(startIndex + 1)) {
    const { index, offsetM, previousCrossing } = waypoint;
    const { endOffsetM } = waypoints[index - 1];
    const nextHazard = waypoints
      .slice(index)
      .find(next => isHazard(next.feature));
    const hazardGapM = Math.min(
      previousCrossing
        ? offsetM - getFeatureEndOffsetM(previousCrossing)
        : Infinity,
      nextHazard ? nextHazard.offsetM - endOffsetM : Infinity
    );
    if (
      offsetM - endOffsetM >= MIN_GROUP_GAP_M &&
      hazardGapM >= MIN_HAZARD_GAP_M
    )
      break;
    group.push(waypoint);
  }
  return group;
}
