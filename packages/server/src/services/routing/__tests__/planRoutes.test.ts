import { routeRequestSchema, type Route } from '@shoreline/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { TEST_MAP_ORIGIN } from '../../../../test/osmFixtures';
import { ApiError } from '../../../ApiError';
import { systemClock } from '../../../clock';
import { planRoutes } from '../planRoutes';
import { createMap, findMapRoutes, FOOTWAY } from './routeFixtures';

let baseRoute: Route;

beforeAll(async () => {
  [baseRoute] = await findMapRoutes(
    createMap({ '0,0 0,90': FOOTWAY }),
    '0,0 0,90'
  );
});

function createWalk(durationMin: number): Route {
  return {
    ...baseRoute,
    durationSec: durationMin * 60,
    distanceM: durationMin * 70,
  };
}

function createJourney(durationMin: number): Route {
  return { ...baseRoute, durationSec: durationMin * 60, hasTransit: true };
}

function planWithTransit(walks: Route[] | ApiError, journey: Route | null) {
  return planRoutes(
    {
      places: { findDestination: async () => null },
      routing: {
        findWalkingRoutes: () =>
          Array.isArray(walks) ? Promise.resolve(walks) : Promise.reject(walks),
      },
      clock: systemClock,
      transit: {
        findJourneys: async ({ maxJourneyCount }) =>
          journey ? Array(maxJourneyCount).fill(journey) : [],
        findTimeZone: async () => undefined,
      },
    },
    routeRequestSchema.parse({
      origin: TEST_MAP_ORIGIN,
      destination: TEST_MAP_ORIGIN,
      includeTransit: true,
    })
  );
}

describe('planRoutes with transit', () => {
  it('replaces the third walk and labels the returned set', async () => {
    const routes = await planWithTransit(
      [15, 14, 13].map(createWalk),
      createJourney(11)
    );

    expect(routes.map(route => route.labels)).toEqual([
      ['recommended'],
      ['shortest'],
      ['least_walking', 'fastest'],
    ]);
  });

  it.each([
    [50, [true, true, false]],
    [70, [true, true, true]],
  ])(
    'recommends faster journeys over a walk of %i minutes',
    async (durationMin, expected) => {
      const routes = await planWithTransit(
        [createWalk(durationMin)],
        createJourney(20)
      );

      expect(routes.map(route => route.hasTransit)).toEqual(expected);
    }
  );

  it('offers a journey beyond the walking limit', async () => {
    const routes = await planWithTransit(
      new ApiError('walking_limit_exceeded', ''),
      createJourney(40)
    );

    expect(routes[0].hasTransit).toBe(true);
  });

  it('reports the walking error when there is no journey either', async () => {
    await expect(
      planWithTransit(new ApiError('unreachable', ''), null)
    ).rejects.toMatchObject({ code: 'unreachable' });
  });
});
