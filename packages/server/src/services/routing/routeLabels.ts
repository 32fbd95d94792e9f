// Labels are computed from the finished routes, never from the profile that produced them.

import {
  SIGNAL_CONTROLS,
  type Feature,
  type RouteLabel,
  type WalkingRoute,
} from '@shoreline/shared';

/** One major road with no signal outweighs any realistic number of other crossings. */
const DIFFICULTY = {
  unsignalizedMajor: 1000,
  unsignalizedMinor: 5,
  nearSignal: 4,
  silentSignal: 2,
  accessibleSignal: 1,
  serviceRoad: 1,
};

function getFeatureDifficulty(feature: Feature): number {
  if (feature.type !== 'crossing') return 0;
  if (feature.crossedWayType === 'service_road') return DIFFICULTY.serviceRoad;
  if (feature.control === 'signal') return DIFFICULTY.silentSignal;
  if (SIGNAL_CONTROLS.includes(feature.control)) {
    return DIFFICULTY.accessibleSignal;
  }
  if (feature.isNearSignal) return DIFFICULTY.nearSignal;
  return feature.isMajorRoad
    ? DIFFICULTY.unsignalizedMajor
    : DIFFICULTY.unsignalizedMinor;
}

function getCrossingDifficulty({ steps }: WalkingRoute): number {
  let difficulty = 0;
  for (const { features } of steps) {
    for (const feature of features) difficulty += getFeatureDifficulty(feature);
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

/** Returns `routes` with their distinguishing labels. Walking labels compare the walking routes. */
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
