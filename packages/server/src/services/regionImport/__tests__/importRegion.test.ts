import { startLoopbackServer } from '@shoreline/dev/api/loopbackServer';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { importFeeds } from '../../../../test/gtfsFixtures';
import {
  createOsmMap,
  getMapCoordinates,
  importOsmMap,
  TEST_MAP_ORIGIN,
  withTemporaryFile,
} from '../../../../test/osmFixtures';
import { createAddressTags } from '../../../../test/placeFixtures';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../../../test/testDatabase';
import { createTransitFixture } from '../../../../test/transitFixtures';
import { getBoundsAround } from '../../regions/boundingBox';
import { createRegionService } from '../../regions/regionService';
import { RegionImportError } from '../../regions/types';
import { importRegion } from '../importRegion';
import { removeRegion } from '../storedRegions';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.close());
beforeEach(async () => {
  await database.db.deleteFrom('regions').execute();
  await importOsmMap(database, createCafeMap('Old Cafe'));
});

function createCafeMap(name: string) {
  const map = createOsmMap();
  map.addWay(
    [
      [0, 0],
      [100, 0],
      [500, 0],
    ],
    { highway: 'residential' }
  );
  map.addNode([400, 10], { amenity: 'cafe', name });
  return map;
}

function importSource(osmSource: string) {
  return importRegion(database, {
    name: 'test',
    osmSource,
    feeds: [],
    nowMs: 0,
  });
}

function listRegions() {
  return createRegionService(database).listRegions();
}

async function listPlaceNames(): Promise<string[]> {
  const rows = await database.db
    .selectFrom('places')
    .select('name')
    .orderBy('name')
    .execute();
  return rows.map(({ name }) => name);
}

async function serveResponse(status: number, body: string): Promise<string> {
  const server = await startLoopbackServer((_request, response) =>
    response.writeHead(status).end(body)
  );
  onTestFinished(server.close);
  return server.url;
}

describe('importRegion', () => {
  it('replaces the data of the region with the same name', async () => {
    await importOsmMap(database, createCafeMap('New Cafe'));

    expect(await listPlaceNames()).toEqual(['New Cafe']);
  });

  it('ignores the case of the name', async () => {
    await importFeeds(database, [{}], { name: 'TEST' });

    expect(await listRegions()).toMatchObject([
      { name: 'test', hasFeeds: true },
    ]);
  });

  it('changes the import version', async () => {
    const [previousRegion] = await listRegions();

    await importOsmMap(database, createCafeMap('New Cafe'));

    const [region] = await listRegions();
    expect(region.importVersion).not.toBe(previousRegion.importVersion);
  });

  it('leaves other regions unchanged', async () => {
    await importOsmMap(database, createCafeMap('New Cafe'), { name: 'other' });

    expect(await listPlaceNames()).toEqual(['New Cafe', 'Old Cafe']);
  });

  it('stores quotes, commas and backslashes unchanged', async () => {
    const name = String.raw`"Tea", \N & \. Co`;

    await importOsmMap(database, createCafeMap(name));

    expect(await listPlaceNames()).toEqual([name]);
  });

  it('omits places outside clipBounds', async () => {
    const clipBounds = getBoundsAround([getMapCoordinates([0, 0])], 200);

    await importOsmMap(database, createCafeMap('New Cafe'), { clipBounds });

    expect(await listPlaceNames()).toEqual([]);
  });

  it('downloads a URL that has no file extension', async () => {
    const url = await serveResponse(200, createCafeMap('New Cafe').toXml());

    await importSource(`${url}/api/map?bbox=10,45,11,46`);

    expect(await listPlaceNames()).toEqual(['New Cafe']);
  });

  it("sends a URL's user and password as basic authentication", async () => {
    const server = await startLoopbackServer(({ headers }, response) =>
      response.end(
        createCafeMap(
          atob(headers.authorization?.slice('Basic '.length) ?? '')
        ).toXml()
      )
    );
    onTestFinished(server.close);

    await importSource(server.url.replace('//', '//User:p%40ss@'));

    expect(await listPlaceNames()).toEqual(['User:p@ss']);
  });

  it('serializes concurrent imports of one region', async () => {
    await Promise.all(
      ['First', 'Second', 'Third'].map(name =>
        importOsmMap(database, createCafeMap(name))
      )
    );

    expect(await listPlaceNames()).toHaveLength(1);
  });

  it('keeps the places and bounds when only a feed is imported', async () => {
    const [{ bounds }] = await listRegions();

    await importFeeds(database, [{}]);

    expect(await listRegions()).toMatchObject([{ bounds }]);
    expect(await listPlaceNames()).toEqual(['Old Cafe']);
  });

  it('gives a region without streets the bounds of its stops', async () => {
    await importFeeds(database, [{}], { name: 'transit' });

    const region = await createRegionService(database).requireRegion(
      getMapCoordinates([3000, 0])
    );
    expect(region.name).toBe('transit');
  });
});

it('deletes the addresses of a removed region', async () => {
  const map = createCafeMap('New Cafe');
  map.addNode([50, 10], createAddressTags('1', 'Main Street'));
  const { countByLabel } = await importOsmMap(database, map);

  await removeRegion(database.db, 'test');

  const { rowCount } = await database.pool.query('SELECT FROM addresses');
  expect([countByLabel.addresses, rowCount]).toEqual([1, 0]);
});

describe('overlapping regions', () => {
  it('selects a region with streets over a smaller one without', async () => {
    await database.db.deleteFrom('regions').execute();
    const map = createOsmMap();
    map.addWay(
      [
        [-3000, -3000],
        [0, 0],
        [5000, 3000],
      ],
      { highway: 'residential' }
    );
    await importOsmMap(database, map, { name: 'streets' });
    await importFeeds(database, [{}], { name: 'transit' });

    const region =
      await createRegionService(database).requireRegion(TEST_MAP_ORIGIN);

    expect(region.name).toBe('streets');
  });

  it("finds another region's stops inside a region without feeds", async () => {
    await importFeeds(database, [{}], { name: 'transit' });

    const { transit } = createTransitFixture(database.db);
    const { stops } = await transit.findStops(getMapCoordinates([100, 0]), 500);

    expect(stops).toMatchObject([{ gtfsId: 'transit:A' }]);
  });
});

describe('a failed import', () => {
  it('keeps the previous data after a truncated OSM file', async () => {
    const truncatedXml = createCafeMap('New Cafe').toXml().slice(0, -20);
    const previousRegions = await listRegions();

    await expect(withTemporaryFile(truncatedXml, importSource)).rejects.toThrow(
      /Cannot read .*map\.osm/
    );

    expect(await listRegions()).toEqual(previousRegions);
    expect(await listPlaceNames()).toEqual(['Old Cafe']);
  });

  it('rolls back the new places when the feed is invalid', async () => {
    const importPromise = withTemporaryFile(
      createCafeMap('New Cafe').toXml(),
      osmSource => importFeeds(database, [{ 'stops.txt': null }], { osmSource })
    );

    await expect(importPromise).rejects.toThrow(RegionImportError);
    expect(await listPlaceNames()).toEqual(['Old Cafe']);
  });

  it('rolls back when it is aborted after writing the places', async () => {
    const controller = new AbortController();

    const importPromise = importOsmMap(database, createCafeMap('New Cafe'), {
      signal: controller.signal,
      onProgress(stageName, fraction) {
        if (stageName.includes('places') && fraction === 1) controller.abort();
      },
    });

    await expect(importPromise).rejects.toThrow('aborted');
    expect(await listPlaceNames()).toEqual(['Old Cafe']);
  });

  it('names a missing file', async () => {
    await expect(importSource('missing.osm')).rejects.toThrow(
      'File not found: missing.osm'
    );
  });

  it.each([
    ['/city.pbf?key=secret', '/city.pbf'],
    ['/secret/city.osm.pbf', '/.../city.osm.pbf'],
    ['/download/secret', '/...'],
  ])(
    'gives the HTTP status of %s, without credentials',
    async (path, expectedPath) => {
      const url = await serveResponse(404, 'Not found');

      await expect(
        importSource(url.replace('//', '//user:secret@') + path)
      ).rejects.toThrow(
        new RegionImportError(
          `Cannot download ${url}${expectedPath}: HTTP status 404`
        )
      );
    }
  );
});
