import type { Route, RouteLabel, VoiceSlots } from '@shoreline/shared';
import { getItemAtOrdinal } from './dialogue';

/** A route can be the best by one of these measures without having its label. */
const MEASURE_BY_LABEL: Partial<Record<RouteLabel, (route: Route) => number>> =
  {
    fastest: route => route.durationSec,
    shortest: route => route.distanceM,
    least_walking: route => route.distanceM,
    fewest_turns: route => route.steps.length,
  };

function findRouteByLabel(
  routes: Route[],
  label: RouteLabel
): Route | undefined {
  const labeledRoute = routes.find(({ labels }) => labels.includes(label));
  if (labeledRoute) return labeledRoute;
  if (label === 'recommended') return routes[0];
  if (label === 'no_stairs')
    return routes.find(({ stairsCount }) => stairsCount === 0);
  const getMeasure = MEASURE_BY_LABEL[label];
  return (
    getMeasure &&
    [...routes].sort(
      (first, second) => getMeasure(first) - getMeasure(second)
    )[0]
  );
}

/** Returns -1 when no route fits `slots`, and null when they describe none. */
export function findRouteIndex(
  routes: Route[],
  { mode, ordinal, routeLabel }: VoiceSlots
): number | null {
  const getIndex = (route: Route | undefined) =>
    route ? routes.indexOf(route) : -1;
  if (ordinal !== undefined) return getIndex(getItemAtOrdinal(routes, ordinal));
  if (routeLabel) return getIndex(findRouteByLabel(routes, routeLabel));
  return mode
    ? routes.findIndex(({ hasTransit }) => hasTransit === (mode !== 'walk'))
    : null;
}
