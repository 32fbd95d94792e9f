import {
  getDistanceM,
  MAX_WALKING_DISTANCE_M,
  WALKING_SPEED_MPS,
  type WalkingRoute,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import { describeRoute } from './describe/describeRoute';
import { assignLabels } from './routeLabels';
import { findDistinctPaths } from './search/alternatives';
import { isFailure, type SearchFailure } from './search/closures';
import { findTerminals } from './search/routeTerminals';
import type { WalkingRouteQuery } from './types';
import type { WalkingNetwork } from './walkingNetwork';

const MIN_ROUTE_LENGTH_M = 3;
const FAILURE_MESSAGES: Record<SearchFailure, string> = {
  unreachable: 'No walkable path connects origin and destination',
  route_closed:
    'Every path from origin to destination is closed at the time of the walk',
};

function assertMinimumLength(lengthM: number): void {
  if (lengthM < MIN_ROUTE_LENGTH_M) {
    throw new ApiError(
      'already_at_destination',
      `The walk from origin to destination is shorter than ${MIN_ROUTE_LENGTH_M} m`
    );
  }
}

/** Returns 1 to 3 routes, recommended first. Throws an ApiError with status 422 when there is none. */
export function findRoutes(
  network: WalkingNetwork,
  query: WalkingRouteQuery & { departAtMs: number }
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
  const { sources, targets } = findTerminals(network, query);
  const { preferences, profile, departAtMs } = query;
  const timing = {
    departAtMs,
    speedMps: WALKING_SPEED_MPS[preferences.walkingPace],
  };
  const request = { sources, targets, preferences, profile, timing };
  const paths =
    targets.length > 0 ? findDistinctPaths(network, request) : 'unreachable';
  if (isFailure(paths)) throw new ApiError(paths, FAILURE_MESSAGES[paths]);
  assertMinimumLength(paths[0].lengthM);
  return assignLabels(
    paths
      .filter(({ lengthM }) => lengthM >= MIN_ROUTE_LENGTH_M)
      .map(path => describeRoute(network, path, query))
  );
}
