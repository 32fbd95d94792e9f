// Labels are computed from the finished routes, never from the profile that produced them.

import {
  SIGNAL_CONTROLS,
  type RouteLabel,
  type WalkingRoute,
} from '@shoreline/shared';

/** Each tier outweighs any realistic number of crossings in the tiers below it. */
const DIFFICULTY = {
  unsignalizedMajor: 1_000_000,
  unsignalizedMinor: 1000,
  silentSignal: 2,
  accessibleSignal: 1,
};

function getCrossingDifficulty({ steps }: WalkingRoute): number {
  let difficulty = 0;
  for (const feature of steps.flatMap(step => step.features)) {
    if (feature.type !== 'crossing') continue;
    if (feature.control === 'signal') difficulty += DIFFICULTY.silentSignal;
    else if (SIGNAL_CONTROLS.includes(feature.control))
      difficulty += DIFFICULTY.accessibleSignal;
    else if (feature.isMajorRoad) difficulty += DIFFICULTY.unsignalizedMajor;
    else difficulty += DIFFICULTY.unsignalizedMinor;
  }
  return difficulty;
}

/** Returns the first route with the lowest value, or none when every route has that value. */
function findLowest(
  routes: WalkingRoute[],
  getValue: (route: WalkingRoute) => number
): WalkingRoute[] {
  const values = routes.map(getValue);
  const lowestValue = Math.min(...values);
  return values.some(value => value > lowestValue)
    ? [routes[values.indexOf(lowestValue)]]
    : [];
}

/** Returns `routes` with the labels that set each apart from the others. Walking labels compare the walking routes. */
export function assignLabels<LabeledRoute extends WalkingRoute>(
  routes: LabeledRoute[]
): LabeledRoute[] {
  const walks = routes.filter(route => !route.hasTransit);
  const mixedRoutes = walks.length < routes.length ? routes : [];
  const stairFreeWalks = walks.filter(route => route.stairsCount === 0);
  const routesByLabel: [RouteLabel, WalkingRoute[]][] = [
    ['easiest_crossings', findLowest(walks, getCrossingDifficulty)],
    ['shortest', findLowest(walks, route => route.distanceM)],
    ['least_walking', findLowest(mixedRoutes, route => route.distanceM)],
    ['fastest', findLowest(mixedRoutes, route => route.durationSec)],
    ['fewest_turns', findLowest(walks, route => route.turnCount)],
    ['no_stairs', stairFreeWalks.length < walks.length ? stairFreeWalks : []],
  ];
  return routes.map((route, index) => {
    const labels = routesByLabel
      .filter(([, labeledRoutes]) => labeledRoutes.includes(route))
      .map(([label]) => label);
    if (index === 0 && labels.length === 0) labels.push('recommended');
    return { ...route, labels };
  });
}
