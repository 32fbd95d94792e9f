// Determines when routes must be reloaded, and whether a reloaded route is equivalent to the selected one.

import {
  countSignalCrossings,
  getDistanceM,
  type Route,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import type { EventTime } from '../transition';
import { isRideMissed, listRideLegs } from './rideTiming';
import type { RouteSet } from './types';

/** Guidance treats a larger distance from the route as off route. */
const MAX_ORIGIN_DISTANCE_M = 25;
/** After this time, a delay or a cancellation may be missing from a transit route. */
const MAX_TRANSIT_AGE_MS = 90_000;
const MAX_EXTRA_DISTANCE_M = 150;

/** A displacement within the accuracy of `fix` is not movement. */
export function hasLeftOrigin(
  { origin }: RouteSet,
  fix: LocationFix | null
): boolean {
  return (
    fix !== null &&
    getDistanceM(origin, fix) > Math.max(MAX_ORIGIN_DISTANCE_M, fix.accuracyM)
  );
}

export function isRouteStale(
  route: Route,
  routeSet: RouteSet,
  fix: LocationFix | null,
  { nowMs, wallTimeMs }: EventTime
): boolean {
  return (
    hasLeftOrigin(routeSet, fix) ||
    isRideMissed(route, wallTimeMs) ||
    (route.hasTransit && nowMs - routeSet.fetchedAtMs >= MAX_TRANSIT_AGE_MS)
  );
}

function countCrossingsWithoutSignal(route: Route): number {
  return route.crossingCount - countSignalCrossings(route);
}

function getLineKey(route: Route): string {
  return listRideLegs(route)
    .map(leg => leg.trip.line)
    .join();
}

function getTripKey(route: Route): string {
  return listRideLegs(route)
    .map(leg => leg.trip.tripId)
    .join();
}

/** Returns true when `route` uses the trips of `chosenRoute`, and adds no hazard or detour to it. */
export function isEquivalentRoute(route: Route, chosenRoute: Route): boolean {
  return (
    getTripKey(route) === getTripKey(chosenRoute) &&
    route.stairsCount <= chosenRoute.stairsCount &&
    countCrossingsWithoutSignal(route) <=
      countCrossingsWithoutSignal(chosenRoute) &&
    route.distanceM <= chosenRoute.distanceM + MAX_EXTRA_DISTANCE_M
  );
}

/** Returns the index of the route that is most like `chosenRoute`, or 0 when none is of its kind. */
export function findSimilarRouteIndex(
  routes: Route[],
  chosenRoute: Route
): number {
  const candidates = routes.filter(
    route => route.hasTransit === chosenRoute.hasTransit
  );
  const sameProfileRoutes = candidates.filter(
    route => route.profile === chosenRoute.profile
  );
  const findSameJourney = (getKey: (route: Route) => string) =>
    candidates.find(
      route => route.hasTransit && getKey(route) === getKey(chosenRoute)
    );
  const similarRoute =
    findSameJourney(getTripKey) ??
    findSameJourney(getLineKey) ??
    sameProfileRoutes.find(route => route.viaName === chosenRoute.viaName) ??
    sameProfileRoutes[0] ??
    candidates[0];
  return Math.max(0, routes.indexOf(similarRoute));
}
