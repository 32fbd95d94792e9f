import {
  createTranslator,
  listMainRoadWarnings,
  type FormatContext,
} from '@shoreline/shared';
import { describe, expect, it } from 'vitest';
import { createMap, findMapRoutes, FOOTWAY } from './routeFixtures';

const context: FormatContext = {
  t: createTranslator().t,
  units: 'metric',
  verbosity: 'normal',
};

describe('the comparison of routes', () => {
  it('names each route by a way that the other does not follow', async () => {
    const map = createMap({
      '0,0 0,300': { highway: 'pedestrian', name: 'High Street' },
      '0,300 -40,400 0,500': { highway: 'pedestrian', name: 'West Row' },
      '0,300 60,400 0,500': { highway: 'pedestrian', name: 'East Row' },
    });

    const routes = await findMapRoutes(map, '0,0 0,500');

    expect(routes.map(({ viaName }) => viaName)).toEqual([
      'West Row',
      'East Row',
    ]);
  });

  it.each([
    [
      'primary',
      'uncontrolled',
      ['Crosses a main road with no signal mapped: Quay Road'],
    ],
    ['primary', 'traffic_signals', []],
    ['residential', 'uncontrolled', []],
  ])(
    'warns of a %s road with crossing=%s as %j',
    async (highway, crossing, expectedTexts) => {
      const map = createMap({
        '-100,0 0,0 100,0': { highway, name: 'Quay Road' },
        '0,-60 0,0 0,60': FOOTWAY,
        '0,0': { highway: 'crossing', crossing },
      });

      const [route] = await findMapRoutes(map, '0,-60 0,60');

      expect(
        listMainRoadWarnings(route, context).map(({ spokenText }) => spokenText)
      ).toEqual(expectedTexts);
    }
  );
});
