import { projectCoordinates } from '@shoreline/shared';
import { expect, it } from 'vitest';
import { getMapCoordinates } from '../../../../test/osmFixtures';
import { buildStreetMap } from '../streetMap/buildStreetMap';
import { clipStreetMap } from '../streetMap/clipStreetMap';
import {
  ALDER_STREET,
  buildStreetGraph,
  CENTERLINE_CROSSROADS,
  createMap,
  MILL_LANE,
  SIDEWALK_CROSSROADS,
} from './routeFixtures';

async function loadStreetMap(tagsByOffsets: Parameters<typeof createMap>[0]) {
  const graph = await buildStreetGraph(createMap(tagsByOffsets));
  const center = projectCoordinates(
    graph.projection,
    getMapCoordinates([0, 0])
  );
  return clipStreetMap(buildStreetMap(graph), center, 100);
}

it('gives a crossroads four arms and four blocks, without its sidewalks', async () => {
  const { intersections, blocks } = await loadStreetMap(SIDEWALK_CROSSROADS);

  expect(intersections).toMatchObject([
    { arms: { length: 4 }, hasTrafficLights: false, isRoundabout: false },
  ]);
  expect(blocks).toHaveLength(4);
});

it('reports traffic lights', async () => {
  const { intersections } = await loadStreetMap({
    '0,0': { highway: 'traffic_signals' },
    ...CENTERLINE_CROSSROADS,
  });

  expect(intersections).toMatchObject([{ hasTrafficLights: true }]);
});

it.each([
  ['traffic_signals', true],
  ['marked', false],
])(
  'with a signal across one street and crossing=%s across the other, has hasTrafficLights=%s',
  async (crossing, hasTrafficLights) => {
    const { intersections } = await loadStreetMap({
      '0,8': { highway: 'crossing', crossing: 'traffic_signals' },
      '8,0': { highway: 'crossing', crossing },
      '0,-100 0,0 0,8 0,100': ALDER_STREET,
      '-100,0 0,0 8,0 100,0': MILL_LANE,
    });

    expect(intersections).toMatchObject([{ hasTrafficLights }]);
  }
);

it('lists a crossing between intersections with its street and its lights', async () => {
  const { crossings } = await loadStreetMap({
    '0,50': { highway: 'crossing', crossing: 'traffic_signals' },
    '0,-100 0,50 0,100': ALDER_STREET,
  });

  expect(crossings).toMatchObject([
    { arms: [{ name: 'Alder Street' }], hasTrafficLights: true },
  ]);
});

it('gives a crossing both names of a street that changes its name there', async () => {
  const { crossings } = await loadStreetMap({
    '0,50': { highway: 'crossing' },
    '0,-100 0,50': MILL_LANE,
    '0,50 0,100': ALDER_STREET,
  });

  expect(crossings).toMatchObject([
    { arms: [{ name: 'Alder Street, Mill Lane' }] },
  ]);
});

it('merges the junctions of two carriageways', async () => {
  const { intersections } = await loadStreetMap({
    '0,-100 0,-10 0,10 0,100': ALDER_STREET,
    '-100,-10 0,-10 100,-10': MILL_LANE,
    '-100,10 0,10 100,10': MILL_LANE,
  });

  expect(intersections).toMatchObject([{ arms: { length: 4 } }]);
  expect(intersections[0].radiusM).toBeGreaterThan(10);
});

it('merges a roundabout', async () => {
  const { intersections } = await loadStreetMap({
    '0,-30 30,0 0,30 -30,0 0,-30': {
      highway: 'residential',
      junction: 'roundabout',
    },
    '0,-100 0,-30': ALDER_STREET,
    '0,30 0,100': ALDER_STREET,
    '30,0 100,0': MILL_LANE,
  });

  expect(intersections).toMatchObject([
    { arms: { length: 3 }, isRoundabout: true },
  ]);
});

it.each([{ highway: 'service' }, { ...MILL_LANE, tunnel: 'yes' }])(
  'has no intersection with a way tagged %j',
  async tags => {
    const { intersections } = await loadStreetMap({
      ...CENTERLINE_CROSSROADS,
      '-100,0 0,0 100,0': tags,
    });

    expect(intersections).toEqual([]);
  }
);

it('includes the intersection at the far end of a block, and none beyond it', async () => {
  const { intersections, blocks } = await loadStreetMap({
    '0,900 0,800 0,600 0,0': ALDER_STREET,
    '0,800 100,800': { ...MILL_LANE, name: 'Quay Road' },
    '0,600 100,600': MILL_LANE,
  });

  expect(blocks).toMatchObject([{ start: [0, expect.any(Number)], end: null }]);
  expect(intersections).toMatchObject([
    {
      arms: expect.arrayContaining([
        expect.objectContaining({ name: 'Mill Lane' }),
      ]),
    },
  ]);
});
