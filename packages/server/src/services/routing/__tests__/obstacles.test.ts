import type { Obstacle } from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { getMapCoordinates } from '../../../../test/osmFixtures';
import type { OsmTags } from '../../osm/types';
import { createMap, findMapRoutes, FOOTWAY } from './routeFixtures';

const NEAR_PATH = { '0,0 0,200': FOOTWAY };
const TWO_PATHS = { ...NEAR_PATH, '0,0 30,0 30,200': FOOTWAY };
/** Lies between NEAR_PATH and the point 10,100. */
const OUTLINE = '3,80 6,80 6,120 3,120 3,80';
const BUILDING = { building: 'yes' };

describe('a connector', () => {
  it.each(['0,0 10,100', '10,100 0,0'])(
    'joins a farther path instead of passing a fence, on the walk %s',
    async endpoints => {
      const map = createMap({ ...TWO_PATHS, [OUTLINE]: { barrier: 'fence' } });

      const [route] = await findMapRoutes(map, endpoints);

      expect(route.distanceM).toBe(130);
    }
  );

  it('reaches a door from outside its building', async () => {
    const map = createMap({
      ...TWO_PATHS,
      '3,80 10,80 10,100 10,120 3,120 3,80': BUILDING,
    });
    const entrances = [
      { ...getMapCoordinates([10, 100]), isMain: true, doorType: null },
    ];

    const [route] = await findMapRoutes(map, '0,0 6,100', {
      destination: { entrances },
    });

    expect(route.arrival).toMatchObject({ side: 'left', distanceM: 20 });
  });

  it('joins the path beside a fix that is just across a fence', async () => {
    const map = createMap({ ...TWO_PATHS, '1,9 1,190': { barrier: 'fence' } });

    const [route] = await findMapRoutes(map, '3,100 0,0');

    expect(route).toMatchObject({ distanceM: 100, startObstacle: 'fence' });
  });
});

describe('an arrival with no clear connector', () => {
  it.each<[OsmTags, Obstacle | undefined]>([
    [{ barrier: 'retaining_wall' }, 'wall'],
    [{ barrier: 'hedge' }, 'hedge'],
    [{ natural: 'cliff' }, 'drop'],
    [{ natural: 'water' }, 'water'],
    [BUILDING, 'building'],
    [{ building: 'roof' }, undefined],
    [{ waterway: 'stream', tunnel: 'culvert' }, undefined],
    [{ barrier: 'kerb' }, undefined],
  ])('reports %o as %s', async (tags, expectedObstacle) => {
    const map = createMap({ ...NEAR_PATH, [OUTLINE]: tags });

    const [route] = await findMapRoutes(map, '0,0 10,100');

    expect(route.arrival.obstacle).toBe(expectedObstacle);
  });

  it('does not report the building that contains the destination', async () => {
    const map = createMap({ ...NEAR_PATH, [OUTLINE]: BUILDING });

    const [route] = await findMapRoutes(map, '0,0 5,100');

    expect(route.arrival.obstacle).toBeUndefined();
  });

  it('reports the edge of a bridge before a point beside it', async () => {
    const map = createMap({ '0,0 0,200': { ...FOOTWAY, bridge: 'yes' } });

    const [route] = await findMapRoutes(map, '0,0 10,100');

    expect(route.arrival.obstacle).toBe('bridge_edge');
  });

  it('leads to the end of the route and not to a point in a lake', async () => {
    const map = createMap(NEAR_PATH);
    const shoreId = map.addArea([
      [3, 50],
      [90, 50],
      [90, 150],
      [3, 150],
    ]);
    map.addRelation([{ type: 'way', id: shoreId, role: 'outer' }], {
      type: 'multipolygon',
      natural: 'water',
    });

    const [{ arrival, steps }] = await findMapRoutes(map, '0,0 20,100');

    expect(steps.at(-1)).toMatchObject({
      lat: arrival.lat,
      lon: arrival.lon,
      instruction: expect.stringContaining(
        'about 20 meters from the end of the route. The map shows water in between.'
      ),
    });
  });
});
