import type { Route } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { getCoordinates } from '../../guidance/__tests__/routeFixtures';
import type { LocationFix } from '../../location/types';
import {
  findSimilarRouteIndex,
  isEquivalentRoute,
  isRouteStale,
} from '../staleness';
import {
  createRideLeg,
  createTransitRoute,
  LEAVE_AT_MS,
  WALKING_ROUTE,
} from './fixtures';

const FETCHED_AT_MS = LEAVE_AT_MS - 600_000;
const ROUTE_SET = {
  routes: [],
  origin: getCoordinates([0, 0]),
  fetchedAtMs: FETCHED_AT_MS,
};
const TRANSIT_ROUTE = createTransitRoute();
const SHORTEST_ROUTE: Route = { ...WALKING_ROUTE, profile: 'shortest' };

function createFix(eastM: number, accuracyM: number): LocationFix {
  return {
    ...getCoordinates([eastM, 0]),
    accuracyM,
    courseDeg: null,
    speedMps: null,
    timestampMs: FETCHED_AT_MS,
  };
}

function createTime(nowMs: number) {
  return { nowMs, wallTimeMs: nowMs };
}

describe('isRouteStale', () => {
  it.each([
    { eastM: 20, accuracyM: 5, expected: false },
    { eastM: 30, accuracyM: 5, expected: true },
    { eastM: 30, accuracyM: 50, expected: false },
  ])(
    'is $expected $eastM m from the origin with accuracyM $accuracyM',
    ({ eastM, accuracyM, expected }) => {
      expect(
        isRouteStale(
          WALKING_ROUTE,
          ROUTE_SET,
          createFix(eastM, accuracyM),
          createTime(FETCHED_AT_MS)
        )
      ).toBe(expected);
    }
  );

  it('is false for a walking route of any age', () => {
    expect(
      isRouteStale(WALKING_ROUTE, ROUTE_SET, null, createTime(LEAVE_AT_MS))
    ).toBe(false);
  });

  it('is true for a transit route older than 90 s', () => {
    expect(
      isRouteStale(
        TRANSIT_ROUTE,
        ROUTE_SET,
        null,
        createTime(FETCHED_AT_MS + 91_000)
      )
    ).toBe(true);
  });
});

describe('isEquivalentRoute', () => {
  it('accepts a shorter route with fewer crossings', () => {
    const route = { ...WALKING_ROUTE, distanceM: 200, crossingCount: 2 };

    expect(isEquivalentRoute(route, WALKING_ROUTE)).toBe(true);
  });

  it.each([
    ['stairs', { stairsCount: 1 }],
    ['a crossing with no signal', { crossingCount: 4 }],
    ['a detour', { distanceM: 500 }],
  ])('rejects a route that adds %s', (_description, changes) => {
    expect(
      isEquivalentRoute({ ...WALKING_ROUTE, ...changes }, WALKING_ROUTE)
    ).toBe(false);
  });

  it('rejects a different trip', () => {
    expect(
      isEquivalentRoute(createTransitRoute([createRideLeg('6')]), TRANSIT_ROUTE)
    ).toBe(false);
  });
});

describe('findSimilarRouteIndex', () => {
  it('finds the route of the same profile after a reorder', () => {
    expect(
      findSimilarRouteIndex(
        [TRANSIT_ROUTE, SHORTEST_ROUTE, WALKING_ROUTE],
        WALKING_ROUTE
      )
    ).toBe(2);
  });

  it('prefers any walking route to transit for a walking route', () => {
    expect(
      findSimilarRouteIndex([TRANSIT_ROUTE, SHORTEST_ROUTE], WALKING_ROUTE)
    ).toBe(1);
  });

  it('returns 0 when transit is no longer offered', () => {
    expect(
      findSimilarRouteIndex([WALKING_ROUTE, SHORTEST_ROUTE], TRANSIT_ROUTE)
    ).toBe(0);
  });
});
