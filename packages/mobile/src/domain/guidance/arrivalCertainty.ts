// What may remain of the route at arrival, given the last measured position and its error.

import type { Feature } from '@shoreline/shared';
import { STEP_ADVANCE_DISTANCE_M } from './position/stepAdvance';
import { getRouteGeometry } from './routeGeometry';
import type { RouteState } from './types';
import { getRouteFeatures } from './waypoints';

const HAZARD_SIGMA_COUNT = 3;

/** Returns the distance from the last matched fix to the end of the route, without dead reckoning. */
export function getMeasuredDistanceToEndM({
  route,
  track,
}: RouteState): number {
  return getRouteGeometry(route).lengthM - track.offsetM;
}

export function isAtRouteEnd(state: RouteState): boolean {
  return getMeasuredDistanceToEndM(state) <= STEP_ADVANCE_DISTANCE_M;
}

/** Returns the crossings and stairs that begin ahead of the estimate, or behind it by less than the GPS error. */
export function listUnconfirmedHazards({
  route,
  track,
}: RouteState): Feature[] {
  const minOffsetM = track.offsetM - HAZARD_SIGMA_COUNT * track.error.sigmaM;
  return getRouteFeatures(route).filter(
    ({ type, offsetM }) =>
      (type === 'crossing' || type === 'stairs') && offsetM >= minOffsetM
  );
}

/** `state` is null for a journey that ends with a ride. */
export function isArrivalCertain(state: RouteState | null): boolean {
  return (
    !state ||
    (isAtRouteEnd(state) && listUnconfirmedHazards(state).length === 0)
  );
}
