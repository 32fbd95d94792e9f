import { routePreferencesSchema } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import type { OsmTags } from '../../osm/types';
import {
  ALDER_STREET,
  createMap,
  findMapRoutes,
  FOOTWAY,
  listCrossings,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

const ENDPOINTS = '0,-40 0,240';
const DIRECT_LENGTH_M = 280;
const DETOUR_LENGTH_M = 289;

/** A direct way with `tags` and a slightly longer footway beside it. */
function createDetourMap(tags: OsmTags, middleNodeTags: OsmTags = {}) {
  return createMap({
    '0,0 0,100 0,200': tags,
    '0,-40 0,0 30,100 0,200 0,240': FOOTWAY,
    '0,100': middleNodeTags,
  });
}

describe('choice of ways', () => {
  it.each([
    FOOTWAY,
    { ...FOOTWAY, access: 'private', foot: 'yes' },
    { ...FOOTWAY, oneway: 'yes' },
  ])('takes a direct way with %o', async tags => {
    const [route] = await findMapRoutes(createDetourMap(tags), ENDPOINTS);

    expect(route.distanceM).toBe(DIRECT_LENGTH_M);
  });

  it.each([
    { highway: 'steps' },
    { highway: 'cycleway' },
    { highway: 'service', service: 'parking_aisle' },
    { highway: 'pedestrian', area: 'yes' },
    { highway: 'corridor' },
    { highway: 'primary' },
    { ...ALDER_STREET, sidewalk: 'no' },
  ])('recommends a short detour around a way with %o', async tags => {
    const [route] = await findMapRoutes(createDetourMap(tags), ENDPOINTS);

    expect(route.distanceM).toBe(DETOUR_LENGTH_M);
  });

  it.each([
    { route: 'ferry' },
    { highway: 'motorway', foot: 'yes' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'construction' },
    { ...FOOTWAY, access: 'private' },
    { ...ALDER_STREET, foot: 'no' },
  ])('never offers a way with %o', async tags => {
    const routes = await findMapRoutes(createDetourMap(tags), ENDPOINTS);

    expect(routes).toMatchObject([{ distanceM: DETOUR_LENGTH_M }]);
  });

  it.each([
    { barrier: 'wall' },
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', access: 'private' },
  ])('never passes a node with %o', async tags => {
    const routes = await findMapRoutes(
      createDetourMap(FOOTWAY, tags),
      ENDPOINTS
    );

    expect(routes).toMatchObject([{ distanceM: DETOUR_LENGTH_M }]);
  });

  it.each([
    ['left', 'right'],
    ['right', 'left'],
  ])(
    'walks on the only sidewalk of a road with sidewalk=%s',
    async (sidewalk, expectedRoadSide) => {
      const map = createMap({
        '0,-15 0,0': FOOTWAY,
        '0,0 0,200': { ...ALDER_STREET, sidewalk },
        '0,200 0,240': FOOTWAY,
      });

      const [route] = await findMapRoutes(map, '0,-15 0,240');

      expect(route.steps[0].roadSide).toBe(expectedRoadSide);
    }
  );
});

describe('preferences', () => {
  /** The direct path has an uncontrolled crossing of a primary road. A path 150 m to the east has a signal. */
  const SIGNAL_DETOUR = {
    '-300,100 0,100 150,100 300,100': { highway: 'primary', foot: 'no' },
    '0,-40 0,0 0,100 0,200 0,240': FOOTWAY,
    '0,0 150,100 0,200': FOOTWAY,
    '150,100': { crossing: 'traffic_signals' },
  };

  it.each([
    [true, 'signal'],
    [false, 'unknown'],
  ])(
    'with preferSignals=%s crosses a major road at the %s crossing',
    async (preferSignals, expectedControl) => {
      const preferences = routePreferencesSchema.parse({ preferSignals });

      const [route] = await findMapRoutes(createMap(SIGNAL_DETOUR), ENDPOINTS, {
        preferences,
      });

      expect(listCrossings(route)).toMatchObject([
        { control: expectedControl },
      ]);
    }
  );

  it.each([
    ['traffic_signals', 1],
    ['uncontrolled', 0],
  ])(
    'with crossing=%s a short detour from an underpass, has %i road crossings',
    async (crossing, expectedCount) => {
      const map = createMap({
        '-300,20 36,20 300,20': { highway: 'primary', foot: 'no' },
        '0,-140 0,-100 0,0': FOOTWAY,
        '0,0 0,40': { ...FOOTWAY, tunnel: 'yes' },
        '0,40 0,140 0,180': FOOTWAY,
        '0,-100 36,20 0,140': FOOTWAY,
        '36,20': { crossing },
      });

      const [route] = await findMapRoutes(map, '0,-140 0,180');

      expect(route.crossingCount).toBe(expectedCount);
    }
  );

  it('offers the signalized and the shortest route with their labels', async () => {
    const routes = await findMapRoutes(createMap(SIGNAL_DETOUR), ENDPOINTS);

    expect(routes.map(route => route.labels)).toEqual([
      ['easiest_crossings'],
      ['shortest', 'fewest_turns'],
    ]);
  });

  it('returns one route of the requested profile', async () => {
    const routes = await findMapRoutes(createMap(SIGNAL_DETOUR), ENDPOINTS, {
      profile: 'shortest',
    });

    expect(routes).toMatchObject([
      { profile: 'shortest', distanceM: DIRECT_LENGTH_M },
    ]);
  });

  /** The ramp is a small part of the route, so the two routes mostly overlap. */
  const STAIRS_AND_RAMP = {
    '0,-900 0,100': FOOTWAY,
    '0,100 0,110': { highway: 'steps' },
    '0,100 60,100 60,110 0,110 0,240': FOOTWAY,
  };

  it('offers a route without stairs even when it differs only at the stairs', async () => {
    const routes = await findMapRoutes(
      createMap(STAIRS_AND_RAMP),
      '0,-900 0,240'
    );

    expect(routes).toMatchObject([
      { stairsCount: 1 },
      { stairsCount: 0, labels: ['no_stairs'], profile: 'no_stairs' },
    ]);
  });

  it('offers no route with stairs when avoidStairs is set', async () => {
    const preferences = routePreferencesSchema.parse({ avoidStairs: true });

    const routes = await findMapRoutes(createMap(STAIRS_AND_RAMP), ENDPOINTS, {
      preferences,
    });

    expect(routes).toMatchObject([{ stairsCount: 0 }]);
  });

  it('takes only the unavoidable stairs when avoidStairs is set', async () => {
    const preferences = routePreferencesSchema.parse({ avoidStairs: true });
    const map = createMap({
      ...STAIRS_AND_RAMP,
      '0,240 0,250': { highway: 'steps' },
      '0,250 0,300': FOOTWAY,
    });

    const routes = await findMapRoutes(map, '0,-40 0,300', { preferences });

    expect(routes).toMatchObject([{ stairsCount: 1 }]);
  });

  it('offers no railway platform as the way around stairs', async () => {
    const map = createMap({
      '0,-900 0,100': FOOTWAY,
      '0,100 0,110': { highway: 'steps' },
      '0,100 60,100 60,110 0,110': { ...FOOTWAY, railway: 'platform' },
      '0,110 0,240': FOOTWAY,
    });

    const routes = await findMapRoutes(map, '0,-900 0,240');

    expect(routes).toMatchObject([{ stairsCount: 1 }]);
  });

  it('computes the duration from the walking pace', async () => {
    const preferences = routePreferencesSchema.parse({ walkingPace: 'slow' });

    const [route] = await findMapRoutes(createDetourMap(FOOTWAY), ENDPOINTS, {
      preferences,
    });

    expect(route.durationSec).toBe(350);
  });

  it('does not offer the opposite sidewalk as an alternative', async () => {
    const routes = await findMapRoutes(
      createMap(SIDEWALK_CROSSROADS),
      '8,-90 -8,90'
    );

    expect(routes).toHaveLength(1);
  });
});
