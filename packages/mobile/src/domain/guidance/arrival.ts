// Decides the final approach and the arrival from the position estimate.

import {
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getPointAtOffset,
  WALKING_SPEED_MPS,
  type Feature,
} from '@shoreline/shared';
import { hasGpsSignal } from './position/gpsHealth';
import { STEP_ADVANCE_DISTANCE_M } from './position/stepAdvance';
import { getRouteGeometry } from './routeGeometry';
import type { GuidanceState, RoutePosition, RouteState } from './types';
import { getRemainingWalk, isAcross } from './upcoming';
import {
  getFeatureEndOffsetM,
  getMiddleOffsetM,
  getRouteFeatures,
  getWaypoints,
  isHazard,
  MIN_GROUP_GAP_M,
} from './waypoints';

export const FINAL_APPROACH_DISTANCE_M = 30;

/**
 * Nobody stops in a road, so a stop that is likely past its middle is one at the far curb. GPS error that
 * recedes at walking speed also looks like a stop, so it must last as long as the rest of the crossing takes.
 */
function isHazardPassed(hazard: Feature, position: RoutePosition): boolean {
  const { certainProgressM, minProgressM, standingSec } = position;
  const endOffsetM = getFeatureEndOffsetM(hazard);
  return (
    certainProgressM >= endOffsetM ||
    (standingSec > 0 &&
      minProgressM >= getMiddleOffsetM(hazard) &&
      certainProgressM + standingSec * WALKING_SPEED_MPS.slow >= endOffsetM)
  );
}

/** Returns the hazards that may be ahead. */
export function listUnconfirmedHazards(position: RoutePosition): Feature[] {
  return getRouteFeatures(position.route).filter(
    feature => isHazard(feature) && !isAcross(position, feature)
  );
}

function getArrivalOffsetM({ route }: RoutePosition): number {
  return getRouteGeometry(route).lengthM - STEP_ADVANCE_DISTANCE_M;
}

export function isAtRouteEnd(position: RoutePosition): boolean {
  return position.minProgressM >= getArrivalOffsetM(position);
}

/** A walker who has stopped provides no more evidence, so the median then suffices. */
export function hasArrived(position: RoutePosition): boolean {
  const hasStoppedAtEnd =
    position.speedMps === 0 &&
    position.progressM >= getArrivalOffsetM(position);
  return (
    (isAtRouteEnd(position) || hasStoppedAtEnd) &&
    getRouteFeatures(position.route)
      .filter(isHazard)
      .every(hazard => isHazardPassed(hazard, position))
  );
}

export function isNearRouteEnd(position: RoutePosition): boolean {
  return getRemainingWalk(position).distanceM <= FINAL_APPROACH_DISTANCE_M;
}

/** True once no hazard remains, and no turn but that to the door, so that the straight line to the entrance is near the route. */
export function isOnFinalApproach(state: RouteState): boolean {
  const { route, prompts } = state;
  const lastLegM =
    getRouteGeometry(route).lengthM -
    getWaypoints(route)[prompts.waypointIndex].offsetM;
  return (
    isNearRouteEnd(state) &&
    lastLegM <= MIN_GROUP_GAP_M &&
    listUnconfirmedHazards(state).length === 0
  );
}

/** "I'm here" is accepted unless the fixes contradict it. */
export function canReportArrival(state: GuidanceState): boolean {
  return (
    isNearRouteEnd(state) ||
    state.arrivalSource !== null ||
    !hasGpsSignal(state.gps)
  );
}

/** `state` is null for a journey that ends with a ride. */
export function isArrivalCertain(state: GuidanceState | null): boolean {
  if (!state) return true;
  const { site, obstacle } = state.route.arrival;
  if (obstacle || site?.type === 'approximate_address') return false;
  const isAtEnd =
    state.arrivalSource === 'user' ||
    (state.arrivalSource === 'estimate' && isAtRouteEnd(state));
  return isAtEnd && listUnconfirmedHazards(state).length === 0;
}

/** Measured from the estimated route point, because a single fix is too coarse at this range. */
export function getVectorToEntrance({ route, progressM }: RoutePosition) {
  const geometry = getRouteGeometry(route);
  const point = getPointAtOffset(geometry, progressM);
  const entrance = geometry.toPlanePoint(route.arrival);
  return {
    distanceM: getPlaneDistanceM(point, entrance),
    bearingDeg: getPlaneBearingDeg(point, entrance),
  };
}
