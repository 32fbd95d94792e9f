import {
  getDistanceM,
  MAX_WALKING_DISTANCE_M,
  projectCoordinates,
  WALKING_SPEED_MPS,
  type Coordinates,
  type WalkingRoute,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import { describeRoute } from './describe/describeRoute';
import { writeRouteText } from './describe/routeText';
import { findNearbyPositions } from './graph/spatialQueries';
import { NO_INDEX } from './graph/streetData';
import { findDistinctPaths } from './search/alternatives';
import { isFailure, type SearchFailure } from './search/closures';
import type { Terminal } from './search/pathFinder';
import { findTerminals } from './search/routeTerminals';
import type { WalkingRouteQuery } from './types';
import type { WalkingNetwork } from './walkingNetwork';

const MIN_ROUTE_LENGTH_M = 3;
/** Waits and wrong turns can make a walk take this multiple of its walking time. */
const MAX_DELAY_FACTOR = 1.5;
/** An end that is farther from every public way is taken to be inside the closed grounds. */
const MAX_PUBLIC_WAY_DISTANCE_M = 30;
const FAILURE_MESSAGES: Record<SearchFailure, string> = {
  unreachable: 'No walkable path connects origin and destination',
  route_closed:
    'Every path from origin to destination is closed at the time of the walk',
};

type TimedQuery = WalkingRouteQuery & { departAtMs: number };
type Terminals = ReturnType<typeof findTerminals>;

function assertMinimumLength(lengthM: number): void {
  if (lengthM < MIN_ROUTE_LENGTH_M) {
    throw new ApiError(
      'already_at_destination',
      `The walk from origin to destination is shorter than ${MIN_ROUTE_LENGTH_M} m`
    );
  }
}

function searchBetween(
  network: WalkingNetwork,
  { sources, targets }: Terminals,
  { preferences, profile, departAtMs }: TimedQuery,
  delayFactor = MAX_DELAY_FACTOR
) {
  if (targets.length === 0) return 'unreachable';
  const speedMps = WALKING_SPEED_MPS[preferences.walkingPace];
  const timing = { departAtMs, speedMps, delayFactor };
  return findDistinctPaths(network, {
    sources,
    targets,
    preferences,
    profile,
    timing,
  });
}

/** Returns true when one of `terminals` is on a way that never closes, or such a way is within `radiusM` of `end`. */
function isByPublicWay(
  { graph, alwaysOpenComponentByEdge }: WalkingNetwork,
  end: Coordinates,
  terminals: Terminal[],
  radiusM = MAX_PUBLIC_WAY_DISTANCE_M
): boolean {
  const point = projectCoordinates(graph.projection, end);
  return [...terminals, ...findNearbyPositions(graph, point, radiusM)].some(
    ({ segment }) =>
      alwaysOpenComponentByEdge[graph.edgeByPoint[segment]] !== NO_INDEX
  );
}

/** The way nearest to a house can be in the closed park behind it. The second search snaps to the street instead. */
function findPaths(network: WalkingNetwork, query: TimedQuery) {
  const terminals = findTerminals(network, query);
  const paths = searchBetween(network, terminals, query);
  if (paths !== 'route_closed') return paths;
  const { sources, targets } = terminals;
  // A walker inside grounds that are about to close needs the way out, even with no time for delays.
  if (!isByPublicWay(network, query.origin, sources))
    return searchBetween(network, terminals, query, 1);
  // A mapped entrance leaves no doubt about the way that leads to it.
  const targetRadiusM = targets.some(({ entrance }) => entrance)
    ? 0
    : undefined;
  if (!isByPublicWay(network, query.destination, targets, targetRadiusM))
    return paths;
  const publicNetwork = {
    ...network,
    componentByEdge: network.alwaysOpenComponentByEdge,
  };
  const publicPaths = searchBetween(
    network,
    findTerminals(publicNetwork, query),
    query
  );
  return isFailure(publicPaths) ? paths : publicPaths;
}

/** Returns 1 to 3 routes, recommended first and without labels. Throws an ApiError with status 422 when there is none. */
export function findRoutes(
  network: WalkingNetwork,
  query: TimedQuery
): WalkingRoute[] {
  const directDistanceM = getDistanceM(query.origin, query.destination);
  assertMinimumLength(directDistanceM);
  for (const entrance of query.destination.entrances) {
    assertMinimumLength(getDistanceM(query.origin, entrance));
  }
  if (directDistanceM > MAX_WALKING_DISTANCE_M) {
    throw new ApiError(
      'walking_limit_exceeded',
      `origin and destination are more than ${MAX_WALKING_DISTANCE_M} m apart`
    );
  }
  const paths = findPaths(network, query);
  if (isFailure(paths)) throw new ApiError(paths, FAILURE_MESSAGES[paths]);
  assertMinimumLength(paths[0].lengthM);
  const routes = paths
    .filter(({ lengthM }) => lengthM >= MIN_ROUTE_LENGTH_M)
    .map(path => describeRoute(network, path, query));
  if (!query.omitsText) {
    for (const { steps, arrival } of routes) writeRouteText(steps, arrival);
  }
  return routes;
}
