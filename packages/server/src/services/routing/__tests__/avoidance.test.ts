import { routePreferencesSchema } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import type { OsmTags } from '../../osm/types';
import {
  createMap,
  findMapRoutes,
  FOOTWAY,
  listNotes,
  SIDEWALK,
} from './routeFixtures';

/** The test map is in Europe/Rome, which is UTC+1 in January. The sun sets there at about 17:00. */
const NOON = '2027-01-12T12:00+01:00';
const MORNING = '2027-01-12T09:00+01:00';
const HOLIDAY_HOURS = 'Mo-Fr 08:00-18:00; Sa,Su,PH 10:00-16:00';
const NIGHT = '2027-01-12T23:30+01:00';
const NIGHT_GATE = {
  barrier: 'gate',
  'access:conditional': 'no @ (20:00-06:00)',
};
const PLATFORM = { ...FOOTWAY, railway: 'platform' };

/** A 300 m way whose middle has the given tags, and a 380 m detour. */
function createShortcutMap(wayTags: OsmTags, nodeTags: OsmTags = {}) {
  return createMap({
    '-50,0 0,0 140,0': FOOTWAY,
    '140,0 150,0 160,0': { ...FOOTWAY, ...wayTags },
    '150,0': nodeTags,
    '160,0 300,0': FOOTWAY,
    '0,0 0,40 300,40 300,0': FOOTWAY,
  });
}

async function isShortcutOffered(
  wayTags: OsmTags,
  nodeTags: OsmTags = {},
  time = NOON
) {
  const routes = await findMapRoutes(
    createShortcutMap(wayTags, nodeTags),
    '0,0 300,0',
    {
      departAtMs: Date.parse(time),
    }
  );
  return routes.some(({ distanceM }) => distanceM < 310);
}

describe('dangerous ways', () => {
  it.each<OsmTags>([
    { ford: 'yes' },
    { ford: 'stepping_stones', foot: 'designated' },
    { tidal: 'yes' },
    { highway: 'path', via_ferrata_scale: '3' },
    { highway: 'path', sac_scale: 'alpine_hiking' },
    { highway: 'path', smoothness: 'very_bad' },
    { highway: 'path', trail_visibility: 'no' },
    { ladder: 'yes' },
    { hazard: 'animal_crossing;rockfall' },
    { construction: 'yes' },
    PLATFORM,
    { highway: 'platform', tram: 'yes' },
  ])('offers no route along %o', async wayTags => {
    expect(await isShortcutOffered(wayTags)).toBe(false);
  });

  it('offers no route through a ford node', async () => {
    expect(await isShortcutOffered({}, { ford: 'yes' })).toBe(false);
  });

  it.each<OsmTags>([
    {},
    { ford: 'no', tidal: 'no' },
    { highway: 'platform', bus: 'yes' },
    { ...PLATFORM, footway: 'sidewalk' },
  ])('offers a route along %o', async wayTags => {
    expect(await isShortcutOffered(wayTags)).toBe(true);
  });

  it('passes beside a private lift gate', async () => {
    expect(
      await isShortcutOffered({}, { barrier: 'lift_gate', access: 'private' })
    ).toBe(true);
  });

  it('ends on a platform that is the destination', async () => {
    const [route] = await findMapRoutes(
      createShortcutMap(PLATFORM),
      '0,0 155,0'
    );

    expect(route.arrival.distanceM).toBe(0);
  });
});

describe('closures', () => {
  it.each<[OsmTags, string, boolean]>([
    [NIGHT_GATE, NOON, true],
    [NIGHT_GATE, NIGHT, false],
    [NIGHT_GATE, '2027-01-12T19:50+01:00', true],
    [NIGHT_GATE, '2027-01-12T19:59+01:00', false],
    [{ ...NIGHT_GATE, foot: 'yes' }, NIGHT, true],
    [{ barrier: 'gate', opening_hours: 'sunrise-sunset' }, NIGHT, false],
    [{ barrier: 'gate', 'locked:conditional': 'yes @ Tu' }, NOON, false],
    [{ barrier: 'gate', opening_hours: '08:00-18:00; PH off' }, NOON, false],
    [{ barrier: 'gate', opening_hours: 'Mo-Su,PH 06:00-22:00' }, NOON, true],
    [{ barrier: 'gate', opening_hours: HOLIDAY_HOURS }, NOON, true],
    [{ barrier: 'gate', opening_hours: HOLIDAY_HOURS }, MORNING, false],
    [
      { barrier: 'gate', 'access:conditional': 'no @ (PH 08:00-10:00)' },
      NOON,
      true,
    ],
    [{ barrier: 'gate', 'access:conditional': 'no @ SH' }, NOON, false],
  ])(
    'passes the gate %o on a departure at %s: %s',
    async (nodeTags, time, isExpected) => {
      expect(await isShortcutOffered({}, nodeTags, time)).toBe(isExpected);
    }
  );

  it.each<[OsmTags, string, boolean]>([
    [{ 'foot:conditional': 'no @ (2026 Dec 01-2027 Mar 31)' }, NOON, false],
    [{ 'foot:conditional': 'no @ (2025 Dec 01-2026 Mar 31)' }, NOON, true],
    [
      {
        access: 'no',
        'access:conditional': 'yes @ (Su 11:00-19:00; Mo-Sa 10:00-21:00)',
      },
      NOON,
      true,
    ],
    [{ 'access:conditional': 'yes @ (10:00-21:00)' }, NIGHT, false],
    [{ 'access:conditional': 'no @ Jan; yes @ (11:00-13:00)' }, NOON, true],
    [{ 'access:conditional': 'no @ (weight>7.5)' }, NOON, true],
    [{ 'access:conditional': 'no @ flood' }, NOON, false],
    [{ seasonal: 'summer' }, NOON, false],
  ])(
    'follows the way %o on a departure at %s: %s',
    async (wayTags, time, isExpected) => {
      expect(await isShortcutOffered(wayTags, {}, time)).toBe(isExpected);
    }
  );

  it.each<[OsmTags, string]>([
    [NIGHT_GATE, '145,0 300,0'],
    [NIGHT_GATE, '300,0 145,0'],
    [{ barrier: 'gate', locked: 'yes' }, '145,0 300,0'],
  ])(
    'detours around the gate %o at 5 m from an end of %s',
    async (nodeTags, endpoints) => {
      const routes = await findMapRoutes(
        createShortcutMap({}, nodeTags),
        endpoints,
        { departAtMs: Date.parse(NIGHT) }
      );

      expect(routes).toMatchObject([{ distanceM: 525 }]);
    }
  );

  it('throws route_closed when the only gate is closed', async () => {
    const map = createMap({ '0,0 150,0 300,0': FOOTWAY, '150,0': NIGHT_GATE });

    await expect(
      findMapRoutes(map, '0,0 300,0', { departAtMs: Date.parse(NIGHT) })
    ).rejects.toMatchObject({ code: 'route_closed' });
  });

  it('leaves a park by a gate that closes just after the walker reaches it', async () => {
    const map = createMap({ '0,0 300,0 900,0': FOOTWAY, '300,0': NIGHT_GATE });

    const [route] = await findMapRoutes(map, '0,0 900,0', {
      departAtMs: Date.parse('2027-01-12T19:55+01:00'),
    });

    expect(listNotes(route)).toEqual(['Gate.']);
  });

  it('starts on the street when the nearest path is in a closed park', async () => {
    const map = createMap({
      '0,0 300,0': { highway: 'residential' },
      '300,0 300,20 300,28 0,28': FOOTWAY,
      '300,20': NIGHT_GATE,
    });

    const [route] = await findMapRoutes(map, '50,24 250,5', {
      departAtMs: Date.parse(NIGHT),
    });

    expect(route.distanceM).toBe(200);
  });

  it('uses the only gate when its hours cannot be evaluated', async () => {
    const map = createMap({
      '0,0 150,0 300,0': FOOTWAY,
      '150,0': { barrier: 'gate', opening_hours: 'term time' },
    });

    const [route] = await findMapRoutes(map, '0,0 300,0');

    expect(listNotes(route)).toEqual(['Gate.']);
  });

  it('avoids a platform when a gate with unknown hours is unavoidable', async () => {
    const map = createMap({
      '0,0 140,0': FOOTWAY,
      '140,0 160,0': PLATFORM,
      '160,0 300,0 350,0 400,0': FOOTWAY,
      '0,0 0,40 300,40 300,0': FOOTWAY,
      '350,0': { barrier: 'gate', opening_hours: 'term time' },
    });

    const routes = await findMapRoutes(map, '0,0 400,0');

    expect(routes).toMatchObject([{ distanceM: 480 }]);
  });

  it('leaves a closed way that an open path rejoins', async () => {
    const map = createMap({
      '0,0 50,0 150,0 200,0': { ...FOOTWAY, opening_hours: '08:00-18:00' },
      '50,0 100,10 150,0': FOOTWAY,
      '200,0 600,0': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,0 600,0', {
      departAtMs: Date.parse(NIGHT),
    });

    expect(route.distanceM).toBe(600);
  });

  it('leaves a closed way that contains the origin by its nearer end', async () => {
    const map = createMap({
      '0,0 280,0': { ...FOOTWAY, opening_hours: '08:00-18:00' },
      '0,0 0,40 300,40 300,0 280,0': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '30,0 300,0', {
      departAtMs: Date.parse(NIGHT),
    });

    expect(route.distanceM).toBe(410);
  });
});

describe('a park with opening hours', () => {
  async function findParkRoutes(
    endpoints: string,
    time: string,
    pathTags: OsmTags = FOOTWAY
  ) {
    const map = createMap({
      '100,-20 200,-20 200,20 100,20 100,-20': {
        leisure: 'park',
        opening_hours: 'sunrise-sunset',
      },
      '0,0 100,0': FOOTWAY,
      '100,0 200,0': pathTags,
      '200,0 300,0': FOOTWAY,
      '0,0 0,60 300,60 300,0': FOOTWAY,
    });
    return findMapRoutes(map, endpoints, { departAtMs: Date.parse(time) });
  }

  it.each([
    [NOON, [300, 420]],
    [NIGHT, [420]],
  ])('at %s gives routes of %j m', async (time, expectedDistancesM) => {
    const routes = await findParkRoutes('0,0 300,0', time);

    expect(routes.map(({ distanceM }) => distanceM)).toEqual(
      expectedDistancesM
    );
  });

  it('keeps a sidewalk through it open at night', async () => {
    const [route] = await findParkRoutes('0,0 300,0', NIGHT, SIDEWALK);

    expect(route.distanceM).toBe(300);
  });

  it('is entered at night for a destination inside it', async () => {
    const [route] = await findParkRoutes('0,0 150,0', NIGHT);

    expect(route.distanceM).toBe(150);
  });
});

describe('avoidStairs', () => {
  const STAIRS = { highway: 'steps' };
  const overrides = {
    departAtMs: Date.parse(NIGHT),
    preferences: routePreferencesSchema.parse({ avoidStairs: true }),
  };

  it.each(['150,0 300,0', '0,0 150,0'])(
    'reports the stairs that contain an end of %s',
    async endpoints => {
      const map = createMap({
        '0,0 120,0': FOOTWAY,
        '120,0 180,0': STAIRS,
        '180,0 300,0': FOOTWAY,
      });

      const routes = await findMapRoutes(map, endpoints, overrides);

      expect(routes).toMatchObject([{ distanceM: 150, stairsCount: 1 }]);
    }
  );

  it.each<[OsmTags, OsmTags]>([
    [FOOTWAY, NIGHT_GATE],
    [PLATFORM, {}],
  ])(
    'uses stairs when the detour is %o with the node %o',
    async (wayTags, nodeTags) => {
      const map = createMap({
        '0,0 140,0': FOOTWAY,
        '140,0 160,0': STAIRS,
        '140,0 150,40 160,0': wayTags,
        '150,40': nodeTags,
        '160,0 300,0': FOOTWAY,
      });

      const routes = await findMapRoutes(map, '0,0 300,0', overrides);

      expect(routes).toMatchObject([{ distanceM: 300, stairsCount: 1 }]);
    }
  );
});

describe('the end of a road', () => {
  it.each<OsmTags>([
    { highway: 'primary', oneway: 'yes' },
    { highway: 'residential' },
  ])(
    'reports a crossing on every route across %o that the extract cuts off',
    async roadTags => {
      const map = createMap({
        '0,0 150,0 300,0': FOOTWAY,
        '150,-20 150,0 150,20': roadTags,
      });

      const routes = await findMapRoutes(map, '0,0 300,0');

      expect(routes).toMatchObject([{ distanceM: 300, crossingCount: 1 }]);
    }
  );

  it('passes around a turning circle without a crossing', async () => {
    const map = createMap({
      '0,0 0,200': { highway: 'residential' },
      '0,200': { highway: 'turning_circle' },
    });

    const [route] = await findMapRoutes(map, '-5,180 5,170');

    expect(route.crossingCount).toBe(0);
  });
});

it('reports the crossing of a road whose centerline is the outline of a square', async () => {
  const map = createMap({
    '0,0 100,0 140,0 300,0': { highway: 'primary' },
    '100,0 140,0 140,40 100,40 100,0': { highway: 'pedestrian', area: 'yes' },
    '100,-80 100,0': FOOTWAY,
    '140,40 140,120': FOOTWAY,
  });

  const [route] = await findMapRoutes(map, '100,-80 140,120');

  expect(route.crossingCount).toBe(1);
});
