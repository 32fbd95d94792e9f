import { describe, expect, it } from 'vitest';
import { getMapCoordinates } from '../../../../test/osmFixtures';
import {
  ALDER_STREET,
  CENTERLINE_CROSSROADS,
  createMap,
  findMapRoutes,
  FOOTWAY,
  listNotes,
  SIDEWALK,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

describe('the start of a route', () => {
  it.each([{ tunnel: 'yes' }, { bridge: 'yes' }, { indoor: 'yes' }])(
    'is not on a nearer way with %o',
    async tags => {
      const map = createMap({
        '15,0 15,200': FOOTWAY,
        '-40,0 0,0 0,100 15,200': { ...FOOTWAY, ...tags },
      });

      const [route] = await findMapRoutes(map, '0,0 15,200');

      expect(route.steps[0].lon).toBeCloseTo(getMapCoordinates([15, 0]).lon, 5);
    }
  );

  it('is on a bridge when no other way is near', async () => {
    const map = createMap({
      '0,0 0,300': { ...FOOTWAY, bridge: 'yes' },
      '0,300 0,400': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '2,100 0,400');

    expect(route.distanceM).toBe(300);
  });

  it.each([
    ['on a bridge', {}, 424],
    [
      'under it from a building',
      { '-5,95 5,95 5,105 -5,105 -5,95': { building: 'yes' } },
      100,
    ],
  ])(
    'is %s when the ground is 24 m away',
    async (_name, elements, expectedDistanceM) => {
      const map = createMap({
        '0,0 0,250': { ...FOOTWAY, bridge: 'yes' },
        '0,250 24,250 24,0': FOOTWAY,
        ...elements,
      });

      const [route] = await findMapRoutes(map, '0,100 24,0');

      expect(route.distanceM).toBe(expectedDistanceM);
    }
  );

  it('is not on a bridge whose deck excludes the origin', async () => {
    const map = createMap({
      '40,0 40,300': { ...FOOTWAY, bridge: 'yes' },
      '40,300 -100,300 -100,0': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,50 0,300');

    expect(route.distanceM).toBe(350);
  });

  it('is not on an isolated path', async () => {
    const map = createMap({ '15,0 15,200': FOOTWAY, '0,0 0,20': FOOTWAY });

    const [route] = await findMapRoutes(map, '0,0 15,200');

    expect(route.distanceM).toBe(200);
  });

  it('is not on a nearer sidewalk across a road', async () => {
    const map = createMap({
      '0,-99 0,100 0,199': { ...ALDER_STREET, foot: 'no' },
      '-25,0 -25,100 0,100 4,100 4,0': SIDEWALK,
    });

    const [route] = await findMapRoutes(map, '-3,10 4,50');

    expect(listNotes(route)).toEqual(['Crossing: Alder Street.']);
  });

  it.each([{ railway: 'tram' }, { highway: 'service', name: 'Dock Alley' }])(
    'is not on a nearer path across a way with %o',
    async tags => {
      const map = createMap({
        '0,-99 0,100 0,199': { ...tags, foot: 'no' },
        '-25,0 -25,100 0,100 4,100 4,0': FOOTWAY,
      });

      const [route] = await findMapRoutes(map, '-3,10 4,50');

      expect(route.crossingCount).toBe(1);
    }
  );

  it('is on a street that has tram tracks beside its centerline', async () => {
    const map = createMap({
      '0,0 0,200': ALDER_STREET,
      '2,0 2,200': { railway: 'tram' },
    });

    const [route] = await findMapRoutes(map, '8,50 8,150');

    expect(route.distanceM).toBe(100);
  });

  it('changes sides from a roadside path that has its own name', async () => {
    const map = createMap({
      ...SIDEWALK_CROSSROADS,
      '8,-100 8,-8 100,-8': { ...FOOTWAY, name: 'Harbor Walk' },
    });
    const originSide = { streetName: 'Harbor Walk', bearingToRoadDeg: 90 };

    const [route] = await findMapRoutes(map, '7,-50 8,80', { originSide });

    expect(route.steps[0].roadSide).toBe('right');
  });

  it('does not skip stairs that are a few meters ahead', async () => {
    const map = createMap({
      '0,-50 0,0': FOOTWAY,
      '0,0 0,5': { highway: 'steps' },
      '0,5 0,90': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,-2 0,90');

    expect(listNotes(route)).toEqual(['Stairs.']);
  });

  it('is on the corner where the walker stands', async () => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      '4,-4 5,80'
    );

    expect(listNotes(route)).toEqual(['Crossing: Mill Lane.']);
  });

  it.each([
    ['sidewalks', SIDEWALK_CROSSROADS],
    ['centerlines', CENTERLINE_CROSSROADS],
  ])(
    'is on the known side of the street despite the fix, with %s',
    async (_mapName, elements) => {
      const originSide = { streetName: 'Alder Street', bearingToRoadDeg: 90 };

      const [route] = await findMapRoutes(createMap(elements), '7,-50 8,80', {
        originSide,
      });

      expect(route.steps[0]).toMatchObject({
        bearingDeg: 0,
        roadSide: 'right',
      });
    }
  );
});

describe('the end of a route', () => {
  const PATH = { '0,0 0,100 0,200': FOOTWAY };

  it('gives the side and distance of a destination whose door is not mapped', async () => {
    const [route] = await findMapRoutes(createMap(PATH), '0,0 -15,100');

    expect(route.steps.at(-1)?.instruction).toBe(
      'Your destination is on your left, about 15 meters away. The door is not mapped.'
    );
  });

  it('includes a short path that ends at the entrance', async () => {
    const entrances = [
      { ...getMapCoordinates([6, 100]), isMain: true, doorType: null },
    ];

    const [route] = await findMapRoutes(
      createMap({ ...PATH, '0,100 6,100': FOOTWAY }),
      '0,0 20,100',
      { destination: { entrances } }
    );

    expect(route.arrival.distanceM).toBe(0);
  });

  it('is at the main entrance even when another is nearer', async () => {
    const entrances = [
      { ...getMapCoordinates([6, 80]), isMain: false, doorType: null },
      {
        ...getMapCoordinates([6, 130]),
        isMain: true,
        doorType: 'automatic' as const,
      },
    ];

    const [route] = await findMapRoutes(createMap(PATH), '0,0 20,100', {
      destination: { entrances },
    });

    expect(route).toMatchObject({
      distanceM: 130,
      arrival: {
        side: 'right',
        distanceM: 6,
        isEntranceMapped: true,
        doorType: 'automatic',
      },
    });
  });
});

describe('requests with no route', () => {
  const TWO_NETWORKS = { '0,0 0,12000': FOOTWAY, '900,0 900,12000': FOOTWAY };

  it.each([
    ['0,50 0,50', 'already_at_destination'],
    ['0,0 0,10500', 'walking_limit_exceeded'],
    ['0,0 900,0', 'unreachable'],
    ['0,0 450,0', 'unreachable'],
    ['450,0 0,0', 'outside_coverage'],
  ])('rejects %s as %s', async (endpoints, code) => {
    await expect(
      findMapRoutes(createMap(TWO_NETWORKS), endpoints)
    ).rejects.toMatchObject({ code, status: 422 });
  });

  it('rejects an origin at a side entrance as already_at_destination', async () => {
    const entrances = [
      { ...getMapCoordinates([2, 0]), isMain: false, doorType: null },
      { ...getMapCoordinates([2, 100]), isMain: true, doorType: null },
    ];

    await expect(
      findMapRoutes(createMap(TWO_NETWORKS), '0,0 20,50', {
        destination: { entrances },
      })
    ).rejects.toMatchObject({ code: 'already_at_destination' });
  });

  it('does not join a way across a missing node', async () => {
    const map = createMap({});
    const missingNodeId = 999;
    map.addWay([[0, 0], [0, 100], missingNodeId, [0, 200], [0, 300]], FOOTWAY);

    await expect(findMapRoutes(map, '0,0 0,300')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});
