// GPS cannot resolve the side of a street, so the route's assumption is spoken and can be corrected.

import {
  normalizeBearingDeg,
  offsetPoint,
  type PlanePoint,
  type StreetSide,
} from '@shoreline/shared';
import { getWalkedStep, type StepPosition } from './position/stepAdvance';
import type { RouteState } from './types';
import { getRouteBearingDeg, TURN_HOLD_DISTANCE_M } from './upcoming';
import { getWaypoints } from './waypoints';

/** Returns the side of the route at `progressM`, or null when it is not beside a named street. */
export function getRouteSide(position: StepPosition): StreetSide | null {
  const { name, nameRelation, roadSide } = getWalkedStep(position);
  if (name === null || nameRelation !== 'along' || roadSide === null) {
    return null;
  }
  // A step that begins with a crossing has its side only from the far curb on.
  const isCrossing = getWaypoints(position.route).some(
    ({ step, offsetM, endOffsetM }) =>
      step && offsetM <= position.progressM && position.progressM < endOffsetM
  );
  if (isCrossing) return null;
  const angleToRoadDeg = roadSide === 'right' ? 90 : -90;
  return {
    streetName: name,
    bearingToRoadDeg: normalizeBearingDeg(
      getRouteBearingDeg(position) + angleToRoadDeg
    ),
  };
}

export function getAssumedSide(state: RouteState): StreetSide | null {
  const { reportedSide, progressM } = state;
  return reportedSide && progressM <= reportedSide.endOffsetM
    ? reportedSide.side
    : getRouteSide(state);
}

/** A reported side applies until the next turn or crossing, even where the route has none, so that it can be reverted. */
export function createReportedSide(
  { route, progressM }: RouteState,
  side: StreetSide
): RouteState['reportedSide'] {
  const waypoint = getWaypoints(route).find(
    ({ step, feature, endOffsetM }) =>
      (step || feature.type === 'crossing') && endOffsetM >= progressM
  );
  const offsetM = Math.max(progressM, waypoint?.offsetM ?? 0);
  return { side, endOffsetM: offsetM + TURN_HOLD_DISTANCE_M };
}

export function canReportOtherSide(state: RouteState): boolean {
  return (
    state.status === 'guiding' &&
    !state.needsOrientation &&
    getAssumedSide(state) !== null
  );
}

export function getOppositeSide(side: StreetSide): StreetSide {
  return {
    ...side,
    bearingToRoadDeg: normalizeBearingDeg(side.bearingToRoadDeg + 180),
  };
}

/** Returns the component of the move from `from` to `to` in the direction of `bearingToRoadDeg`. */
export function getShiftTowardRoadM(
  { bearingToRoadDeg }: StreetSide,
  from: PlanePoint,
  to: PlanePoint
): number {
  const unit = offsetPoint({ eastM: 0, northM: 0 }, 1, bearingToRoadDeg);
  return (
    (to.eastM - from.eastM) * unit.eastM +
    (to.northM - from.northM) * unit.northM
  );
}
