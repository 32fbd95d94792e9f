import { range } from 'd3-array';
import { expect, it, onTestFinished } from 'vitest';
import {
  createOsmMap,
  getMapCoordinates,
  importOsmMap,
  type Offset,
} from '../../../../test/osmFixtures';
import { createTestDatabase } from '../../../../test/testDatabase';
import { createTransitFixture } from '../../../../test/transitFixtures';
import { createQuery, findMapRoutes } from './routeFixtures';

/** Large enough for a worker thread, and for several slices of junctions. */
function createGridMap() {
  const map = createOsmMap();
  const offsetsM = range(0, 2500, 100);
  for (const offsetM of offsetsM) {
    map.addWay(
      offsetsM.map((northM): Offset => [offsetM, northM]),
      { highway: 'residential', name: `Avenue ${offsetM}` }
    );
    map.addWay(
      offsetsM.map((eastM): Offset => [eastM, offsetM]),
      { highway: 'residential', name: `Street ${offsetM}` }
    );
  }
  return map;
}

it('gives the same steps on a network from a worker as on one from this thread', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.close);
  const map = createGridMap();
  await importOsmMap(database, map);
  const [expectedRoute] = await findMapRoutes(map, '105,30 405,2370');

  const [route] = await createTransitFixture(
    database.db
  ).routing.findWalkingRoutes(
    createQuery(getMapCoordinates([105, 30]), getMapCoordinates([405, 2370]))
  );

  expect(route.steps).toEqual(expectedRoute.steps);
});
