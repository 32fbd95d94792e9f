// Labels are computed from the finished routes, never from the profile that produced them.

import {
  hasSignal,
  isUnsignalizedMainRoad,
  type Feature,
  type RouteLabel,
  type WalkingRoute,
} from '@shoreline/shared';
import { greatest, pairs, rollup, sum } from 'd3-array';

/** One major road with no signal outweighs any realistic number of other crossings. */
const DIFFICULTY = {
  unsignalizedMajor: 1000,
  majorAtSignalJunction: 10,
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
  if (hasSignal(feature)) return DIFFICULTY.accessibleSignal;
  // The label must agree with the warning on the route's card.
  if (isUnsignalizedMainRoad(feature)) return DIFFICULTY.unsignalizedMajor;
  if (feature.isMajorRoad) return DIFFICULTY.majorAtSignalJunction;
  return feature.isNearSignal
    ? DIFFICULTY.nearSignal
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

function sumDistancesByName({ steps }: WalkingRoute) {
  const ways = steps.flatMap(step => [step, ...(step.wayChanges ?? [])]);
  return rollup(
    pairs(ways).filter(
      ([{ name, nameRelation }]) =>
        name !== null &&
        (nameRelation === 'along' || nameRelation === 'through')
    ),
    spans => sum(spans, ([way, nextWay]) => nextWay.offsetM - way.offsetM),
    ([way]) => way.name
  );
}

/** Returns the name that `route` follows farthest beyond every other of `walks`, so no two routes have the same. */
function findViaName(
  route: WalkingRoute,
  walks: WalkingRoute[]
): string | null {
  const otherDistances = walks
    .filter(walk => walk !== route)
    .map(sumDistancesByName);
  const candidates = [...sumDistancesByName(route)]
    .map(([name, distanceM]) => ({
      name,
      excessM:
        distanceM -
        Math.max(0, ...otherDistances.map(other => other.get(name) ?? 0)),
    }))
    .filter(({ excessM }) => excessM > 0);
  return greatest(candidates, ({ excessM }) => excessM)?.name ?? null;
}

/** Returns `routes` with their distinguishing `labels` and `viaName`. Walking labels compare the walking routes. */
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
    const viaName = route.hasTransit ? null : findViaName(route, walks);
    return { ...route, labels, viaName };
  });
}
