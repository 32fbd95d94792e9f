import { getDistanceM } from '@shoreline/shared';
import {
  afterAll,
  assert,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from 'vitest';
import {
  createStopRow,
  createTripFiles,
  formatCsv,
  importFeeds,
} from '../../../../test/gtfsFixtures';
import {
  getMapCoordinates,
  importOsmMap,
  TEST_MAP_ORIGIN,
} from '../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
} from '../../../../test/placeFixtures';
import { createTestApi, type TestApi } from '../../../../test/testApi';
import { createServices } from '../../createServices';

const SUBWAY_FEED = {
  'stops.txt': formatCsv([
    createStopRow('A', [100, 20], { stop_name: 'Harbor' }),
    createStopRow('B', [2000, 20], { stop_name: 'Hilltop' }),
  ]),
  ...createTripFiles({
    first: { calls: 'A 08:00, B 08:05', fields: { route_id: 'subway' } },
  }),
};

let api: TestApi;

beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());
beforeEach(async () => {
  await api.database.db.deleteFrom('regions').execute();
});

function createTownMap() {
  const map = createStreetMap();
  map.addNode([50, 10], { amenity: 'cafe', name: 'Beans' });
  map.addNode([70, -10], createAddressTags('7', 'Main Street'));
  const nodeIds = [
    map.addNode([160, 20], {
      railway: 'station',
      station: 'subway',
      name: 'Harbor Station',
      'name:fr': 'Gare du Port',
    }),
    map.addNode([120, 10], { railway: 'subway_entrance' }),
  ];
  map.addRelation(
    nodeIds.map(id => ({ type: 'node', id, role: '' })),
    { public_transport: 'stop_area' }
  );
  return map;
}

/** A new service has no cached region list. */
function createPlaces() {
  return createServices(api.dependencies).places;
}

async function findFirstDestination(
  queryText: string,
  origin = TEST_MAP_ORIGIN
) {
  const { places } = await createPlaces().searchPlaces(
    queryText,
    TEST_MAP_ORIGIN
  );
  const destination = await createPlaces().findDestination(
    places[0].id,
    origin
  );
  assert(destination);
  return destination;
}

describe('findDestination', () => {
  beforeEach(async () => {
    await importOsmMap(api.database, createTownMap());
  });

  it.each([
    ['Beans', [50, 10]],
    ['7 Main Street', [70, -10]],
    ['Main Street & Park Road', [400, 0]],
  ] as const)('resolves the id of %j', async (name, offset) => {
    const destination = await findFirstDestination(name);

    expect(destination.name).toBe(name);
    expect(getDistanceM(destination, getMapCoordinates(offset))).toBeLessThan(
      1
    );
  });

  it('gives a station the doors of both its outline and its stop_area', async () => {
    const map = createStreetMap();
    map.addNode([40, 20], { entrance: 'main' });
    const stationId = map.addArea(
      [
        [40, 20],
        [80, 20],
        [80, 60],
      ],
      { railway: 'station', building: 'yes', name: 'Terminus' }
    );
    const doorId = map.addNode([120, 10], { railway: 'subway_entrance' });
    map.addRelation(
      [
        { type: 'way', id: stationId, role: '' },
        { type: 'node', id: doorId, role: '' },
      ],
      { public_transport: 'stop_area' }
    );
    await importOsmMap(api.database, map);

    const { entrances } = await findFirstDestination('Terminus');

    expect(entrances).toMatchObject([{ isMain: false }, { isMain: true }]);
  });

  it('resolves a street to its point nearest to the origin', async () => {
    const destination = await findFirstDestination(
      'Park Road',
      getMapCoordinates([200, 300])
    );

    expect(
      getDistanceM(destination, getMapCoordinates([400, 300]))
    ).toBeLessThan(11);
  });

  it('resolves an id from before a new import', async () => {
    const destination = await findFirstDestination('Beans');
    const map = createTownMap();
    map.addNode([20, 10], { amenity: 'cafe', name: 'Added Cafe' });

    await importOsmMap(api.database, map);

    expect(await findFirstDestination('Beans')).toEqual(destination);
  });

  it.each([
    'node:999',
    'address:node:999',
    'stop:test:Z',
    'node:1+node:2',
    'approximate:91,0:first:1:Main Street',
    'text',
  ])('returns null for %j', async placeId => {
    expect(
      await createPlaces().findDestination(placeId, TEST_MAP_ORIGIN)
    ).toBeNull();
  });
});

describe('transit stops', () => {
  beforeEach(async () => {
    await importFeeds(api.database, [SUBWAY_FEED]);
  });

  it('finds a stop in a region without streets', async () => {
    expect(await findFirstDestination('harbor')).toMatchObject({
      placeId: 'stop:test:A',
    });
  });

  it('describes a location in a region without streets by its stop', async () => {
    expect(
      await createPlaces().describeLocation(TEST_MAP_ORIGIN)
    ).toMatchObject({ address: 'Harbor' });
  });

  it.each(['harbor station', 'gare du port'])(
    'gives one result for %j, which is in both OSM and GTFS',
    async queryText => {
      await importOsmMap(api.database, createTownMap());

      const { places } = await createPlaces().searchPlaces(
        queryText,
        TEST_MAP_ORIGIN
      );

      expect(places).toMatchObject([{ id: 'stop:test:A' }]);
    }
  );

  it('keeps a train station beside a subway station of the same name', async () => {
    const map = createTownMap();
    map.addNode([180, 20], { railway: 'station', name: 'Harbor' });
    await importOsmMap(api.database, map);

    const { places } = await createPlaces().searchPlaces(
      'harbor',
      TEST_MAP_ORIGIN
    );

    expect(places).toMatchObject([
      { category: 'subway_station' },
      { category: 'train_station' },
    ]);
  });

  it('uses the OSM entrances of a station that has none in the feed', async () => {
    await importOsmMap(api.database, createTownMap());

    const { entrances } = await findFirstDestination('harbor');

    expect(entrances).toMatchObject([getMapCoordinates([120, 10])]);
  });
});
