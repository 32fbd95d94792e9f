import { expect, it } from 'vitest';
import { getMapCoordinates, type Offset } from '../../../../test/osmFixtures';
import {
  ALDER_STREET,
  CENTERLINE_CROSSROADS,
  createMap,
  findMapRoutes,
  FOOTWAY,
  listCrossings,
  MILL_LANE,
  SIDEWALK,
} from './routeFixtures';

it('ends at the far curb when the destination snaps into the crossed road', async () => {
  const [route] = await findMapRoutes(
    createMap(CENTERLINE_CROSSROADS),
    '5,-60 1,2'
  );

  const [{ offsetM, lengthM }] = listCrossings(route);
  expect(lengthM).toBeCloseTo(7, 0);
  expect(route.steps.at(-1)?.offsetM).toBeCloseTo(offsetM + lengthM, 0);
});

it.each([
  ['a 2 m edge', { '0,0 0,2': ALDER_STREET, '0,2 0,100': ALDER_STREET }],
  ['a dead end', { '0,0 0,2': ALDER_STREET, '0,2': { noexit: 'yes' } }],
])('ends beyond the far curb when the last way is %s', async (_name, ways) => {
  const map = createMap({
    '0,-100 0,0': ALDER_STREET,
    '-100,0 0,0 100,0': { ...MILL_LANE, foot: 'no' },
    ...ways,
  });

  const [route] = await findMapRoutes(map, '5,-60 0.5,1');

  expect(listCrossings(route)).toMatchObject([{ offsetM: 56.5, lengthM: 7 }]);
  expect(route.steps.at(-1)?.offsetM).toBeGreaterThan(63.5);
});

it('starts before the near curb when the origin snaps into the crossed road', async () => {
  const [route] = await findMapRoutes(
    createMap(CENTERLINE_CROSSROADS),
    '1,-2 5,60'
  );

  const [{ offsetM, lengthM }] = listCrossings(route);
  expect(offsetM).toBeGreaterThan(0);
  expect(route.steps.at(-1)?.offsetM).toBeCloseTo(offsetM + lengthM + 56.5, 0);
});

it('does not end on a crossing that is drawn as a footway', async () => {
  const map = createMap({
    '-100,0 0,0 100,0': { ...MILL_LANE, sidewalk: 'separate' },
    '-100,-8 0,-8 100,-8': SIDEWALK,
    '0,-8 0,0 0,8': FOOTWAY,
    '0,0': { highway: 'crossing' },
  });

  const [route] = await findMapRoutes(map, '-60,-8 0,-2');

  expect(route.distanceM).toBe(60);
});

it.each(['-60,5', '60,5', '-60,-5', '60,-5'])(
  'reaches a street from %s without crossing it',
  async origin => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      `${origin} 0,0`,
      {
        destination: {
          name: ALDER_STREET.name,
          site: { type: 'street', streetNames: [], outlinePolylines: [] },
        },
      }
    );

    expect(route.crossingCount).toBe(0);
  }
);

it('ends at a corner when the nearest shared node of two streets has none', async () => {
  const map = createMap({
    '0,-100 0,-20': ALDER_STREET,
    '0,-20 0,0': MILL_LANE,
    '-100,0 0,0 100,0': MILL_LANE,
    '0,0 0,100': ALDER_STREET,
  });
  const streetNames = [ALDER_STREET.name, MILL_LANE.name];

  const [route] = await findMapRoutes(map, '5,-90 0,-20', {
    destination: {
      site: { type: 'intersection', streetNames, outlinePolylines: [] },
    },
  });

  expect(route.arrival.site).toMatchObject({
    type: 'corner',
    direction: 'southeast',
  });
});

it('gives no direction to coordinates in a parking lane', async () => {
  const map = createMap({
    '-100,0 100,0': { ...MILL_LANE, foot: 'no' },
    '-100,-10 100,-10': SIDEWALK,
  });

  const [route] = await findMapRoutes(map, '-60,-10 0,-6', {
    destination: {
      site: { type: 'coordinates', streetNames: [], outlinePolylines: [] },
    },
  });

  expect(route.arrival).toMatchObject({
    side: null,
    site: { type: 'roadside' },
  });
});

it.each<[Offset[], string]>([
  [
    [[40, 8]],
    'The entrance is on your left, about 8 meters away. This mapped entrance is on Mill Lane, not on the street of the address.',
  ],
  [
    [
      [40, 8],
      [8, 60],
    ],
    'The entrance is on your right, about 8 meters away.',
  ],
])(
  'describes the doors %j of an address on Alder Street',
  async (offsets, expectedText) => {
    const [route] = await findMapRoutes(
      createMap(CENTERLINE_CROSSROADS),
      '5,-60 30,30',
      {
        destination: {
          entrances: offsets.map(offset => ({
            ...getMapCoordinates(offset),
            isMain: false,
            doorType: null,
          })),
          site: {
            type: 'building',
            streetNames: [ALDER_STREET.name],
            outlinePolylines: [],
          },
        },
      }
    );

    expect(route.steps.at(-1)?.instruction).toBe(expectedText);
  }
);
