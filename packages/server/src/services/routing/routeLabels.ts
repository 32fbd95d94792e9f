// Labels are computed from the finished routes, never from the profile that produced them.

import {
  hasSignal,
  isUnsignalizedMainRoad,
  type Feature,
  type Route,
  type RouteLabel,
  type WalkingRoute,
  type WayDescription,
} from '@shoreline/shared';
import { max } from 'd3-array';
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

function sumDistancesByName({ steps }: WalkingRoute): Map<string, number> {
  const ways: (WayDescription & { offsetM: number })[] = [];
  for (const step of steps) ways.push(step, ...(step.wayChanges ?? []));
  const distanceMByName = new Map<string, number>();
  for (let index = 0; index < ways.length - 1; index += 1) {
    const { name, nameRelation, offsetM } = ways[index];
    const isFollowed = nameRelation === 'along' || nameRelation === 'through';
    if (name === null || !isFollowed) continue;
    const distanceM = ways[index + 1].offsetM - offsetM;
    distanceMByName.set(name, (distanceMByName.get(name) ?? 0) + distanceM);
  }
  return distanceMByName;
}

/** Returns for each of `walks` the name that it follows farthest beyond the others, so no two have the same. */
function listViaNames(walks: WalkingRoute[]): (string | null)[] {
  const distancesByWalk = walks.map(sumDistancesByName);
  return distancesByWalk.map(distanceMByName => {
    const others = distancesByWalk.filter(other => other !== distanceMByName);
    let viaName: string | null = null;
    let maxExcessM = 0;
    distanceMByName.forEach((distanceM, name) => {
      const excessM = distanceM - (max(others, other => other.get(name)) ?? 0);
      if (excessM <= maxExcessM) return;
      viaName = name;
      maxExcessM = excessM;
    });
    return viaName;
  });
}

function countRides({ legs = [] }: Route): number {
  return legs.filter(leg => leg.type === 'ride').length;
}

/** `distanceM` omits the walks without guidance. */
function getWalkedM({ distanceM, legs = [] }: Route): number {
  return legs
    .filter(leg => leg.type === 'ride')
    .reduce(
      (sumM, leg) =>
        sumM + (leg.unguidedAccessM ?? 0) + (leg.unguidedEndM ?? 0),
      distanceM
    );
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
    ['least_walking', findLowest(routes, getWalkedM)],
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
  const viaNames = listViaNames(walks);
  return routes.map((route, index) => {
    const labels = routesByLabel
      .filter(([, labeledRoutes]) => labeledRoutes.includes(route))
      .map(([label]) => label);
    if (index === 0 && labels.length === 0) labels.push('recommended');
    const viaName = route.hasTransit ? null : viaNames[walks.indexOf(route)];
    return { ...route, labels, viaName };
  });
}
