// Labels are computed from the finished routes, never from the profile that produced them.

import {
  hasSignal,
  isUnsignalizedMainRoad,
  type Feature,
  type Route,
  type RouteLabel,
  type WalkingRoute,
} from '@shoreline/shared';
import { greatest, pairs, rollup, sum } from 'd3-array';
import type { TravelTime } from './types';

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
  routes: Route[],
  getValue: (route: Route) => number
): Route[] {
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

function countRides({ legs = [] }: Route): number {
  return legs.filter(leg => leg.type === 'ride').length;
}

/** Returns the labels that apply when `routes` includes a journey, most important first. */
function listJourneyLabels(
  routes: Route[],
  timeType: TravelTime['type'] | undefined
): [RouteLabel, Route[]][] {
  const journeys = routes.filter(route => route.hasTransit);
  if (journeys.length === 0) return [];
  const fewestChanges = findLowest(journeys, countRides);
  const isDirect = fewestChanges.some(route => countRides(route) === 1);
  const findEarliest = (candidates: Route[]) =>
    findLowest(candidates, ({ arriveAt = '' }) => Date.parse(arriveAt));
  const findLatest = (candidates: Route[]) =>
    findLowest(candidates, ({ departAt = '' }) => -Date.parse(departAt));
  return [
    [isDirect ? 'no_changes' : 'fewest_changes', fewestChanges],
    ['earliest_arrival', timeType === 'departAt' ? findEarliest(routes) : []],
    ['latest_departure', timeType === 'arriveBy' ? findLatest(routes) : []],
    ['least_walking', findLowest(routes, route => route.distanceM)],
    ['fastest', findLowest(routes, route => route.durationSec)],
    timeType === 'arriveBy'
      ? ['earliest_arrival', findEarliest(journeys)]
      : ['latest_departure', findLatest(journeys)],
  ];
}

/**
 * Returns `routes` with their distinguishing `labels` and `viaName`. Walking labels compare
 * the walking routes. `timeType` is undefined for routes that start now.
 */
export function assignLabels(
  routes: Route[],
  timeType?: TravelTime['type']
): Route[] {
  const walks = routes.filter(route => !route.hasTransit);
  const stairFreeWalks = walks.filter(route => route.stairsCount === 0);
  const routesByLabel: [RouteLabel, Route[]][] = [
    ['easiest_crossings', findLowest(walks, getCrossingDifficulty)],
    ['shortest', findLowest(walks, route => route.distanceM)],
    ...listJourneyLabels(routes, timeType),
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
