import {
  endsAtSite,
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  getTurnSide,
  isFallHazard,
  projectCoordinates,
  type Arrival,
  type Coordinates,
  type Side,
  type Step,
} from '@shoreline/shared';
import type { StreetGraph } from '../graph/streetGraph';
import { findObstacle } from '../search/obstacles';
import type { RouteTarget } from '../search/routeTargets';

const MAX_AHEAD_ANGLE_DEG = 30;

function getGoalSide(arrivalStep: Step, goal: Coordinates): Side | null {
  const angleDeg = getTurnAngleDeg(
    arrivalStep.bearingDeg,
    getBearingDeg(arrivalStep, goal)
  );
  const isAtGoal = Math.round(getDistanceM(arrivalStep, goal)) === 0;
  return isAtGoal || Math.abs(angleDeg) <= MAX_AHEAD_ANGLE_DEG
    ? null
    : getTurnSide(angleDeg);
}

export function createArrival(
  graph: StreetGraph,
  arrivalStep: Step,
  target: RouteTarget
): Arrival {
  const { goal, entrance, site } = target;
  // Of an estimated position, only the side of the street is stated.
  const exactGoal = goal && !endsAtSite({ site }) ? goal : undefined;
  const obstacle =
    exactGoal &&
    findObstacle(
      graph,
      projectCoordinates(graph.projection, exactGoal),
      target
    );
  const { lat, lon } = exactGoal && !obstacle ? exactGoal : arrivalStep;
  // A side helps to find the gate in a fence, but would lead into water or over a drop.
  const hasFallHazard = obstacle && isFallHazard(obstacle);
  return {
    lat,
    lon,
    side: goal && !hasFallHazard ? getGoalSide(arrivalStep, goal) : null,
    distanceM: exactGoal ? Math.round(getDistanceM(arrivalStep, exactGoal)) : 0,
    isEntranceMapped: entrance !== null || site?.type === 'park_entrance',
    doorType: entrance?.doorType ?? null,
    site,
    obstacle,
    entranceStreetName: entrance?.otherStreetName,
  };
}
