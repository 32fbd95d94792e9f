import { routePreferencesSchema } from '@shoreline/shared';
import { range } from 'd3-array';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import { importFeeds } from '../../../test/gtfsFixtures';
import { getMapCoordinates, importOsmMap } from '../../../test/osmFixtures';
import { createStreetMap } from '../../../test/placeFixtures';
import { createTestApi, type TestApi } from '../../../test/testApi';
import {
  createServices,
  preloadRegion,
  type Services,
} from '../createServices';
import { createMap, FOOTWAY } from '../routing/__tests__/routeFixtures';

let api: TestApi;
let services: Services;

beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());
beforeEach(async () => {
  await api.database.db.deleteFrom('regions').execute();
  services = createServices(api.dependencies);
});

describe('preloadRegion', () => {
  it('loads the street graph before the first request', async () => {
    await importOsmMap(api.database, createStreetMap());

    await preloadRegion(services);
    await api.database.db.deleteFrom('street_graphs').execute();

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

  it('starts no thread for a single region by default', async () => {
    await importOsmMap(api.database, createStreetMap());
    services = createServices({
      ...api.dependencies,
      regionThreadCount: undefined,
    });

    await preloadRegion(services);

    expect(services.regionThreads.threads).toEqual([]);
  });

  it('resolves when no region is imported', async () => {
    await expect(preloadRegion(services)).resolves.toBeUndefined();
  });
});

it('loads the places of as many regions at once as the pool has connections', async () => {
  const regionCount = api.dependencies.pool.options.max;
  for (const index of range(regionCount)) {
    await importFeeds(api.database, [{}], { name: `region${index}` });
  }
  const regions = await services.regions.listRegions();

  const indexes = await Promise.all(regions.map(services.places.loadRegion));

  expect(indexes).toHaveLength(regionCount);
});

it('keeps the loaded streets after an import of only a feed', async () => {
  await importOsmMap(api.database, createStreetMap());
  const [previousRegion] = await services.regions.listRegions();
  const network = await services.routing.loadRegion(previousRegion);

  await importFeeds(api.database, [{}]);
  await vi.waitUntil(
    async () => (await services.regions.listRegions())[0].hasFeeds,
    10_000
  );

  const [region] = await services.regions.listRegions();
  expect(region.streetsVersion).toBe(previousRegion.streetsVersion);
  expect(await services.routing.loadRegion(region)).toBe(network);
});

it('serves a point beyond all streets from the nearest region with stops there', async () => {
  for (const [name, way] of [
    ['far', '0,0 100,0'],
    ['near', '1000,0 2000,0'],
  ]) {
    await importOsmMap(api.database, createMap({ [way]: FOOTWAY }), { name });
    await importFeeds(api.database, [{}], { name });
  }

  const region = await services.regions.findTransitRegion(
    getMapCoordinates([4000, 0])
  );

  expect(region?.name).toBe('near');
});

describe('regions whose bounds overlap', () => {
  async function importWays(name: string, ...ways: string[]) {
    const map = createMap(Object.fromEntries(ways.map(way => [way, FOOTWAY])));
    await importOsmMap(api.database, map, { name });
  }

  async function getRegionName(eastM: number, northM: number) {
    const point = getMapCoordinates([eastM, northM]);
    return (await services.regions.requireRegion(point)).name;
  }

  it('each serve the points on their own streets', async () => {
    await importWays('northwest', '0,0 0,900 900,900');
    await importWays('southeast', '0,0 900,0 900,900');

    expect(await getRegionName(0, 200)).toBe('northwest');
    expect(await getRegionName(200, 0)).toBe('southeast');
  });

  it('serve a shared street from the one with more streets around it', async () => {
    await importWays('town', '0,0 900,0', '800,-500 800,500');
    await importWays('neighbor', '0,0 900,0');

    expect(await getRegionName(700, 0)).toBe('town');
  });

  it('serve equal streets from the smallest', async () => {
    await importWays('city', '0,0 900,0');
    await importWays('state', '0,0 900,0', '9000,0 9000,9000');

    expect(await getRegionName(400, 0)).toBe('city');
  });
});
