import { routePreferencesSchema } from '@shoreline/shared';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { getMapCoordinates, importOsmMap } from '../../../test/osmFixtures';
import { createStreetMap } from '../../../test/placeFixtures';
import { createTestApi, type TestApi } from '../../../test/testApi';
import { createServices, preloadRegion } from '../createServices';

let api: TestApi;

beforeEach(async () => {
  api = await createTestApi();
});
afterEach(() => api.close());

it('loads the street graph before the first request', async () => {
  const { db } = api.database;
  const map = createStreetMap();
  map.addNode([90, 10], { shop: 'bakery', name: 'Crust' });
  await importOsmMap(api.database, map);
  const services = createServices(api.dependencies);

  await preloadRegion(services);
  await db.deleteFrom('street_graphs').execute();

  const [route] = await services.routing.findWalkingRoutes({
    origin: getMapCoordinates([10, 2]),
    destination: {
      ...getMapCoordinates([90, 2]),
      placeId: null,
      name: null,
      entrances: [],
    },
    preferences: routePreferencesSchema.parse({}),
  });
  expect(route.distanceM).toBe(80);
});

it('resolves when no region is imported', async () => {
  const services = createServices(api.dependencies);

  await expect(preloadRegion(services)).resolves.toBeUndefined();
});
