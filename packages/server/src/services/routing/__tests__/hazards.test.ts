import { describe, expect, it } from 'vitest';
import type { OsmTags } from '../../osm/types';
import {
  createMap,
  CROSSING,
  findMapRoutes,
  FOOTWAY,
  listInstructions,
  listNotes,
  MILL_LANE,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

type Elements = Record<string, OsmTags>;

const MIDDLE = '0,-10 0,0 0,10';
const EASTWARD = '-50,0 0,0 50,0';
const CYCLEWAY = { highway: 'cycleway' };

/** Walks north along a footway, of which `elements` can replace the MIDDLE. */
async function listWalkNotes(elements: Elements, endpoints = '0,-90 0,90') {
  const map = createMap({
    '0,-100 0,-10': FOOTWAY,
    [MIDDLE]: FOOTWAY,
    '0,10 0,100': FOOTWAY,
    ...elements,
  });
  const [route] = await findMapRoutes(map, endpoints);
  return listNotes(route);
}

describe('hazards along the way', () => {
  it.each<[Elements, string[]]>([
    [{ [EASTWARD]: CYCLEWAY }, ['Bike path crossing.']],
    [{ '0,0 50,0': CYCLEWAY }, []],
    [{ [EASTWARD]: { highway: 'busway' } }, ['Busway crossing.']],
    [
      { [EASTWARD]: { highway: 'service', access: 'no', psv: 'yes' } },
      ['Busway crossing.'],
    ],
    [{ [EASTWARD]: { highway: 'primary_link' } }, ['Slip lane crossing.']],
    [
      { [MIDDLE]: { highway: 'path', bicycle: 'designated' } },
      ['Path shared with bikes: about 20 meters long.'],
    ],
    [
      { [MIDDLE]: { ...FOOTWAY, tunnel: 'yes' } },
      ['Underpass: GPS will drop, about 20 meters long.'],
    ],
    [{ [MIDDLE]: { ...FOOTWAY, tunnel: 'building_passage' } }, []],
    [
      { [MIDDLE]: { ...FOOTWAY, bridge: 'viaduct' } },
      ['Bridge: about 20 meters long.'],
    ],
    [
      { '-50,5 50,5': { railway: 'rail', bridge: 'yes' } },
      ['Underpass: GPS may drop under the bridge.'],
    ],
    [{ '-50,5 50,5': { ...FOOTWAY, bridge: 'yes' } }, []],
    [{ [EASTWARD]: { ...MILL_LANE, bridge: 'yes' } }, ['Crossing: Mill Lane.']],
    [{ '0,0': { barrier: 'swing_gate' } }, ['Gate.']],
    [{ '0,0': { barrier: 'yes' } }, ['Barrier.']],
    [{ '0,0': { barrier: 'height_restrictor' } }, []],
  ])('reports %j as %j', async (elements, expectedNotes) => {
    expect(await listWalkNotes(elements)).toEqual(expectedNotes);
  });

  it.each(['0,-90 0,90', '0,90 0,-90'])(
    'names a road whose name ends at the crossing, on the walk %s',
    async endpoints => {
      const elements = {
        '-50,0 0,0': MILL_LANE,
        '0,0 50,0': { highway: 'residential' },
      };

      expect(await listWalkNotes(elements, endpoints)).toEqual([
        'Crossing: Mill Lane.',
      ]);
    }
  );

  it('reports a shared path again after a crossing', async () => {
    const map = createMap({
      '0,-100 0,0 0,100': { highway: 'pedestrian', bicycle: 'yes' },
      [EASTWARD]: MILL_LANE,
    });

    const [route] = await findMapRoutes(map, '0,-90 0,50');

    expect(route.steps[0].features).toMatchObject([
      { type: 'shared_path', offsetM: 0 },
      { type: 'crossing', offsetM: 86.5 },
      { type: 'shared_path', offsetM: 93.5 },
    ]);
  });

  it('reports a gate between the end of the path and the destination', async () => {
    const elements = { '0,100': { barrier: 'gate' } };

    expect(await listWalkNotes(elements, '0,-90 0,110')).toEqual(['Gate.']);
  });

  it('reports a flush curb where the path joins a road', async () => {
    const elements = { [EASTWARD]: MILL_LANE, '0,-10': { kerb: 'flush' } };

    expect(await listWalkNotes(elements, '0,-90 40,-2')).toEqual([
      'Flush curb.',
    ]);
  });
});

describe('the details of a crossing', () => {
  it('omits a width tag that the lanes cannot fill', async () => {
    const elements = { [EASTWARD]: { ...MILL_LANE, lanes: '2', width: '22' } };

    expect(await listWalkNotes(elements)).toEqual([
      'Crossing: Mill Lane, 2 lanes.',
    ]);
  });

  it.each<[Elements, string]>([
    [
      { '0,0': { crossing: 'traffic_signals', button_operated: 'yes' } },
      'traffic signal, push button',
    ],
    [{ '0,0': { highway: 'crossing', kerb: 'flush' } }, 'flush curbs'],
    [{ '0,0': { highway: 'crossing', 'kerb:both': 'flush' } }, 'flush curbs'],
    [
      { '0,-10': { kerb: 'flush', button_operated: 'yes' } },
      'push button, flush near curb',
    ],
    [
      { '0,-10': { kerb: 'flush' }, '0,10': { kerb: 'raised' } },
      'flush near curb, raised far curb, about 20 meters wide',
    ],
    [
      {
        '0,-10': { barrier: 'kerb', tactile_paving: 'yes' },
        '0,10': { barrier: 'kerb', tactile_paving: 'yes' },
      },
      'tactile paving, about 20 meters wide',
    ],
    [
      {
        '0,0': { highway: 'crossing', tactile_paving: 'yes' },
        '0,10': { tactile_paving: 'no' },
      },
      'tactile paving at the near curb, no tactile paving at the far curb',
    ],
    [
      { [EASTWARD]: { ...MILL_LANE, lanes: '2', width: '26 ft' } },
      '2 lanes, about 8 meters wide',
    ],
    [
      { [EASTWARD]: { ...MILL_LANE, oneway: '-1' } },
      'one-way traffic from your right',
    ],
    [
      { [EASTWARD]: { ...MILL_LANE, oneway: 'yes', 'oneway:bicycle': 'no' } },
      'one-way traffic from your left, bikes both ways',
    ],
    [
      {
        [EASTWARD]: {
          ...MILL_LANE,
          lanes: '2',
          oneway: 'yes',
          'oneway:bus': 'no',
        },
      },
      '2 lanes',
    ],
    [
      { [EASTWARD]: { ...MILL_LANE, 'cycleway:right': 'track' } },
      'bike lane first',
    ],
    [{ '-50,10 0,10 50,10': CYCLEWAY }, 'bike lane last'],
  ])('reads %j as "%s"', async (elements, expectedDetails) => {
    const notes = await listWalkNotes({
      [MIDDLE]: CROSSING,
      [EASTWARD]: MILL_LANE,
      ...elements,
    });

    expect(notes).toEqual([`Crossing: Mill Lane, ${expectedDetails}.`]);
  });

  it.each<[OsmTags, OsmTags, string]>([
    [{}, { crossing: 'marked' }, 'marked, at a junction with traffic lights'],
    [{}, { crossing: 'uncontrolled' }, 'marked'],
    [{ traffic_signals: 'blinker' }, { crossing: 'marked' }, 'marked'],
  ])(
    'reads junction lights %o and the crossing %o as "%s"',
    async (signalTags, crossingTags, expectedDetails) => {
      const map = createMap({
        ...SIDEWALK_CROSSROADS,
        '0,0': { highway: 'traffic_signals', ...signalTags },
        '8,0': crossingTags,
      });

      const [route] = await findMapRoutes(map, '8,-80 8,80');

      expect(listNotes(route)).toEqual([
        `Crossing: Mill Lane, ${expectedDetails}.`,
      ]);
    }
  );
});

describe('parks and squares', () => {
  it('counts only the branches on the side of the turn', async () => {
    const map = createMap({
      '0,0 0,30 0,50 0,80 0,150': FOOTWAY,
      '0,30 -60,30': FOOTWAY,
      '0,50 60,50': FOOTWAY,
      '0,80 -60,80': FOOTWAY,
    });

    const [route] = await findMapRoutes(map, '0,0 -60,80');

    expect(listInstructions(route)[1]).toBe(
      'Turn left along the path. It is the second path on your left.'
    );
  });

  const SQUARE = {
    '0,-50 0,0': FOOTWAY,
    '0,0 0,60 80,60 80,0 0,0': { highway: 'pedestrian', area: 'yes' },
    '0,60 0,110': FOOTWAY,
  };
  const BUILDING = { '0,0 0,60 -20,60 -20,0 0,0': { building: 'yes' } };

  it.each([
    [
      BUILDING,
      '0,-50 0,110',
      'Open square: follow the building on your left for 60 meters.',
    ],
    [
      BUILDING,
      '0,110 0,-50',
      'Open square: follow the building on your right for 60 meters.',
    ],
    [{}, '0,-50 0,110', 'Open square.'],
  ])(
    'describes a square with %j on the walk %s as "%s"',
    async (elements, endpoints, expectedNote) => {
      const [route] = await findMapRoutes(
        createMap({ ...SQUARE, ...elements }),
        endpoints
      );

      expect(listNotes(route)).toEqual([expectedNote]);
    }
  );
});
