// The way to the route from a position off it. A straight line is given only where it is known to cross no mapped road.

import {
  getNearestPoint,
  getPlaneBearingDeg,
  getPlaneDistanceM,
  getTurnAngleDeg,
} from '@shoreline/shared';
import { ON_ROUTE_DISTANCE_M } from './position/estimate';
import { getRouteGeometry } from './routeGeometry';
import { findWayBack } from './trail';
import type { Approach, GuidanceState } from './types';

const MIN_APPROACH_CHANGE = { distanceM: 10, angleDeg: 60 };

/** True when `approach` differs from the last spoken one by more than the drift of a standing walker's fixes. */
export function hasApproachChanged(
  { prompts: { lastApproach }, speedMps }: GuidanceState,
  { distanceM, bearingDeg }: Approach
): boolean {
  if (!lastApproach) return true;
  const angleDeg = getTurnAngleDeg(lastApproach.bearingDeg, bearingDeg);
  return (
    Math.abs(distanceM - lastApproach.distanceM) >=
      MIN_APPROACH_CHANGE.distanceM ||
    (speedMps !== 0 && Math.abs(angleDeg) >= MIN_APPROACH_CHANGE.angleDeg)
  );
}

export function isAwayFromRoute({
  status,
  lastReroute,
}: GuidanceState): boolean {
  if (status === 'rerouting') return lastReroute?.reason === 'offRoute';
  return status === 'joining' || status === 'offRoute';
}

/** Returns the walked track in reverse or, before the start, the router's connector from the origin. Null when neither applies. */
export function findWayToRoute({ route, trail, lastFix }: GuidanceState) {
  if (!lastFix) return null;
  const { points, toPlanePoint } = getRouteGeometry(route);
  const point = toPlanePoint(lastFix);
  if (trail) return findWayBack(route, trail, point);

  const [start] = points;
  const nearest = getNearestPoint(toPlanePoint(route.origin), start, point);
  if (getPlaneDistanceM(point, nearest) > ON_ROUTE_DISTANCE_M) return null;
  return {
    distanceM: getPlaneDistanceM(point, start),
    bearingDeg: getPlaneBearingDeg(point, start),
    roadNames: [],
  };
}
