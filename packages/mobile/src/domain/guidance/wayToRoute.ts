// The way to the route from a position off it. A straight line is given only where it is known to cross no mapped road.

import {
  getNearestPoint,
  getPlaneBearingDeg,
  getPlaneDistanceM,
} from '@shoreline/shared';
import { ON_ROUTE_DISTANCE_M } from './position/estimate';
import { getRouteGeometry } from './routeGeometry';
import { findWayBack } from './trail';
import type { GuidanceState } from './types';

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
