import type { Route, RouteLabel, VoiceSlots } from '@shoreline/shared';
import { countRouteStairs, listRideLegs } from '../routes/rideTiming';
import { isRequestedLine } from './departures';
import { getItemAtOrdinal } from './dialogue';

/** A route can be the best by one of these measures without having its label. */
const MEASURE_BY_LABEL: Partial<Record<RouteLabel, (route: Route) => number>> =
  {
    fastest: route => route.durationSec,
    shortest: route => route.distanceM,
    least_walking: route => route.distanceM,
    fewest_turns: route => route.steps.length,
    fewest_changes: route => listRideLegs(route).length || Infinity,
    earliest_arrival: ({ arriveAt = '' }) => Date.parse(arriveAt),
    latest_departure: ({ departAt = '' }) => -Date.parse(departAt),
  };

function findRouteByLabel(
  routes: Route[],
  label: RouteLabel
): Route | undefined {
  const labeledRoute = routes.find(({ labels }) => labels.includes(label));
  if (labeledRoute) return labeledRoute;
  if (label === 'recommended') return routes[0];
  if (label === 'no_stairs')
    return routes.find(route => countRouteStairs(route) === 0);
  if (label === 'no_changes')
    return routes.find(route => listRideLegs(route).length === 1);
  const getMeasure = MEASURE_BY_LABEL[label];
  return (
    getMeasure &&
    [...routes].sort(
      (first, second) => getMeasure(first) - getMeasure(second)
    )[0]
  );
}

function usesMode(route: Route, mode: VoiceSlots['mode']): boolean {
  if (mode === 'walk') return !route.hasTransit;
  return (
    !mode ||
    listRideLegs(route).some(({ trip }) => isRequestedLine(trip, { mode }))
  );
}

/** Returns -1 when no route fits `slots`, and null when they describe none. */
export function findRouteIndex(
  routes: Route[],
  { mode, ordinal, routeLabel }: VoiceSlots
): number | null {
  if (ordinal === undefined && !mode && !routeLabel) return null;
  const candidates = routes.filter(route => usesMode(route, mode));
  const route = routeLabel
    ? findRouteByLabel(candidates, routeLabel)
    : getItemAtOrdinal(candidates, ordinal ?? 1);
  return route ? routes.indexOf(route) : -1;
}
