import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  getMapCoordinates,
  importOsmMap,
  type OsmMap,
} from '../../../../../test/osmFixtures';
import {
  createAddressTags,
  createStreetMap,
  listSquareCorners,
} from '../../../../../test/placeFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../../../test/testDatabase';
import type { OsmTags } from '../../../osm/types';

const CAFE_TAGS = { amenity: 'cafe', name: 'Beans' };
/** The southwest corner of the building that `addBuilding` adds. */
const DOOR_OFFSET = [10, 10] as const;
const DOOR_COORDINATES = getMapCoordinates(DOOR_OFFSET);

let database: TestDatabase;
let map: OsmMap;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.close());
beforeEach(() => {
  map = createStreetMap();
});

function addBuilding(sizeM: number, tags: OsmTags = {}): number {
  return map.addArea(listSquareCorners(DOOR_OFFSET, sizeM), {
    building: 'yes',
    ...tags,
  });
}

async function importCafeRows() {
  await importOsmMap(database, map);
  return database.db
    .selectFrom('places')
    .selectAll()
    .where('name', '=', CAFE_TAGS.name)
    .execute();
}

async function importAddressRows() {
  await importOsmMap(database, map);
  return database.db
    .selectFrom('addresses')
    .selectAll()
    .orderBy('name')
    .execute();
}

describe('places', () => {
  it('imports a multipolygon whose ring is split into ways', async () => {
    const [first, second, third, fourth] = listSquareCorners([0, 10], 40);
    const wayIds = [
      map.addWay([first, second, third]),
      map.addWay([first, fourth, third]),
    ];
    const relationId = map.addRelation(
      wayIds.map(id => ({ type: 'way', id, role: 'outer' })),
      { type: 'multipolygon', ...CAFE_TAGS }
    );

    const { lat, lon } = getMapCoordinates([20, 30]);
    expect(await importCafeRows()).toMatchObject([
      {
        id: `relation:${relationId}`,
        lat: expect.closeTo(lat, 4),
        lon: expect.closeTo(lon, 4),
      },
    ]);
  });

  it('imports an area that has a missing node', async () => {
    const corners = listSquareCorners([0, 10], 40);
    map.addWay([...corners, 999, corners[0]], CAFE_TAGS);

    expect(await importCafeRows()).toHaveLength(1);
  });

  it('merges a node with its building of the same name', async () => {
    addBuilding(30, { name: CAFE_TAGS.name });
    map.addNode([20, 20], CAFE_TAGS);

    expect(await importCafeRows()).toMatchObject([{ category: 'cafe' }]);
  });

  it('keeps two branches that are 80 m apart', async () => {
    map.addNode([20, 20], CAFE_TAGS);
    map.addNode([100, 20], CAFE_TAGS);

    expect(await importCafeRows()).toHaveLength(2);
  });
});

describe('the address of a place', () => {
  it('comes from its own tags first', async () => {
    addBuilding(30, createAddressTags('3', 'Main Street'));
    map.addNode([20, 20], {
      ...CAFE_TAGS,
      ...createAddressTags('5', 'Main Street'),
    });

    expect(await importCafeRows()).toMatchObject([
      { address: '5 Main Street' },
    ]);
  });

  it('comes from its building otherwise', async () => {
    addBuilding(30, createAddressTags('3', 'Main Street'));
    map.addNode([20, 20], CAFE_TAGS);

    expect(await importCafeRows()).toMatchObject([
      { address: '3 Main Street' },
    ]);
  });

  it('is empty when the building has several addresses', async () => {
    addBuilding(30);
    map.addNode([15, 15], createAddressTags('3', 'Main Street'));
    map.addNode([35, 15], createAddressTags('5', 'Main Street'));
    map.addNode([20, 20], CAFE_TAGS);

    expect(await importCafeRows()).toMatchObject([{ address: '' }]);
  });
});

describe('the entrances of a place', () => {
  it('include the main door on its outline, which becomes its position', async () => {
    addBuilding(100, CAFE_TAGS);
    map.addNode(DOOR_OFFSET, { entrance: 'main', door: 'revolving' });

    expect(await importCafeRows()).toMatchObject([
      {
        ...DOOR_COORDINATES,
        entrances: [
          { ...DOOR_COORDINATES, isMain: true, doorType: 'revolving' },
        ],
      },
    ]);
  });

  it.each([
    { entrance: 'service' },
    { entrance: 'emergency' },
    { entrance: 'exit' },
    { entrance: 'staircase' },
    { entrance: 'yes', access: 'private' },
    { entrance: 'yes', level: '-1' },
  ])('exclude a door with %j', async doorTags => {
    addBuilding(15, CAFE_TAGS);
    map.addNode(DOOR_OFFSET, doorTags);

    expect(await importCafeRows()).toMatchObject([{ entrances: [] }]);
  });

  it.each([
    ['the door of a small building', 15, { entrance: 'yes' }],
    ['an adjacent shop door of a large building', 100, { entrance: 'shop' }],
    [
      'a door that has its name',
      100,
      { entrance: 'yes', name: CAFE_TAGS.name },
    ],
  ])('include %s for a place inside', async (_description, sizeM, doorTags) => {
    addBuilding(sizeM);
    map.addNode(DOOR_OFFSET, doorTags);
    map.addNode([15, 15], CAFE_TAGS);

    expect(await importCafeRows()).toMatchObject([
      { entrances: [DOOR_COORDINATES] },
    ]);
  });

  it('exclude the main door of a large building', async () => {
    addBuilding(100);
    map.addNode(DOOR_OFFSET, { entrance: 'main' });
    map.addNode([15, 15], CAFE_TAGS);

    expect(await importCafeRows()).toMatchObject([{ entrances: [] }]);
  });

  it.each(['yes', 'shop'])(
    'exclude an entrance=%s that is nearer to another tenant',
    async entrance => {
      addBuilding(15);
      map.addNode(DOOR_OFFSET, { entrance });
      map.addNode([12, 12], { shop: 'books', name: 'Pages' });
      map.addNode([15, 15], CAFE_TAGS);

      expect(await importCafeRows()).toMatchObject([{ entrances: [] }]);
    }
  );
});

describe('addresses', () => {
  it('stores an address that a building and its tenant share once, with the door', async () => {
    const wayId = addBuilding(30, createAddressTags('3', 'Main Street'));
    map.addNode(DOOR_OFFSET, { entrance: 'home' });
    map.addNode([20, 20], {
      ...CAFE_TAGS,
      ...createAddressTags('3', 'Main Street'),
    });

    expect(await importAddressRows()).toMatchObject([
      { id: `address:way:${wayId}`, entrances: [DOOR_COORDINATES] },
    ]);
  });

  it('assigns no door to the addresses of a building that has several', async () => {
    addBuilding(30);
    map.addNode(DOOR_OFFSET, { entrance: 'main' });
    map.addNode([15, 15], createAddressTags('3', 'Main Street'));
    map.addNode([35, 15], createAddressTags('5', 'Main Street'));

    expect(await importAddressRows()).toMatchObject([
      { entrances: [] },
      { entrances: [] },
    ]);
  });

  it('writes the number last where street names are not English or French', async () => {
    map.addNode([20, 20], createAddressTags('3', 'Kerkstraat'));

    expect(await importAddressRows()).toMatchObject([{ name: 'Kerkstraat 3' }]);
  });

  it('takes the street from an associatedStreet relation', async () => {
    const id = map.addNode([20, 20], { 'addr:housenumber': '3' });
    map.addRelation([{ type: 'node', id, role: 'house' }], {
      type: 'associatedStreet',
      name: 'Rue du Port',
    });

    expect(await importAddressRows()).toMatchObject([
      { name: '3 Rue du Port' },
    ]);
  });
});
