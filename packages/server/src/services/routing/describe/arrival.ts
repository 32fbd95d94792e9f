import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  getTurnSide,
  type Arrival,
  type Coordinates,
  type Side,
  type Step,
} from '@shoreline/shared';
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
  arrivalStep: Step,
  { goal, entrance, site }: RouteTarget
): Arrival {
  // Of an estimated position, only the side of the street is stated.
  const point =
    goal && site?.type !== 'approximate_address' ? goal : arrivalStep;
  return {
    lat: point.lat,
    lon: point.lon,
    side: goal && getGoalSide(arrivalStep, goal),
    distanceM: Math.round(getDistanceM(arrivalStep, point)),
    isEntranceMapped: entrance !== null || site?.type === 'park_entrance',
    doorType: entrance?.doorType ?? null,
    site,
  };
}
