// Streets whose sidewalks are mapped only in part.

import { expect, it } from 'vitest';
import {
  ALDER_STREET,
  createMap,
  findMapRoutes,
  FOOTWAY,
  listInstructions,
  listNotes,
  MILL_LANE,
  SIDEWALK,
} from './routeFixtures';

const SIDEWALK_START = {
  '0,-100 0,0': ALDER_STREET,
  '0,0 0,100': { ...ALDER_STREET, foot: 'use_sidepath' },
  '0,0 7,0 7,100': SIDEWALK,
};

it.each(['4,-90 7,90', '7,90 4,-90'])(
  'has no turn at the link to a sidewalk on the same side, on the walk %s',
  async endpoints => {
    const [route] = await findMapRoutes(createMap(SIDEWALK_START), endpoints);

    expect(route.turnCount).toBe(0);
  }
);

it('words a link to the other side of the centerline as a crossing', async () => {
  const [route] = await findMapRoutes(createMap(SIDEWALK_START), '7,90 -4,-90');

  expect(listInstructions(route).slice(1)).toEqual([
    'Turn right to cross Alder Street.',
    'Turn left onto Alder Street. The road will be on your left.',
  ]);
});

it('crosses straight on where the signal is mapped 1.5 m beside the path', async () => {
  const map = createMap({
    '0,-100 0,0 0,100': FOOTWAY,
    '-100,0 0,0 1.5,0 100,0': { ...MILL_LANE, highway: 'primary' },
    '0,0': { crossing: 'unmarked' },
    '1.5,0': { crossing: 'traffic_signals' },
  });

  const [route] = await findMapRoutes(map, '0,-90 0,90');

  expect(route.steps).toMatchObject([
    { features: [{ note: 'Crossing: Mill Lane, traffic signal.' }] },
    { maneuver: 'arrive' },
  ]);
});

it('does not cross a street and cross back on the shortest route', async () => {
  const street = { ...ALDER_STREET, highway: 'primary' };
  const map = createMap({
    '0,-100 0,0': street,
    '0,0 0,20': { ...street, sidewalk: 'left' },
    '0,20 0,100': street,
    '0,0': { crossing: 'traffic_signals' },
    '0,20': { crossing: 'traffic_signals' },
  });

  const [route] = await findMapRoutes(map, '4,-90 4,90', {
    profile: 'shortest',
  });

  expect(listNotes(route)).toEqual([]);
});
