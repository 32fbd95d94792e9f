import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { expectApiError } from '../../test/authFlows';
import { importFeeds, toEpochSec } from '../../test/gtfsFixtures';
import {
  getMapCoordinates,
  importOsmMap,
  TEST_MAP_ORIGIN,
} from '../../test/osmFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../test/testApi';
import { waitForBlockedQuery } from '../../test/waitForBlockedQuery';
import { preloadRegion } from '../services/createServices';
import {
  createMap,
  FOOTWAY,
} from '../services/routing/__tests__/routeFixtures';

const POSITION = `lat=${TEST_MAP_ORIGIN.lat}&lon=${TEST_MAP_ORIGIN.lon}`;

const workers: Worker[] = [];
/** Its first thread holds the regions "east" and "test", and its second "west". */
let api: TestApi;
let client: TestClient;
let mainThreadApi: TestApi;
let mainThreadClient: TestClient;

beforeAll(async () => {
  process.on('worker', worker => workers.push(worker));
  const nowMs = toEpochSec('07:50') * 1000;
  api = await createTestApi({ nowMs, regionThreadCount: 2 });
  const { database } = api;
  for (const [name, way] of [
    ['west', '-100,0 500,0'],
    ['east', '2900,0 3400,0'],
  ]) {
    const map = createMap({ [way]: { ...FOOTWAY, name: 'Main Street' } });
    await importOsmMap(database, map, { name });
  }
  await importFeeds(database, [{}]);
  mainThreadApi = await createTestApi({ nowMs, database });
  ({ client } = await api.signUp());
  ({ client: mainThreadClient } = await mainThreadApi.signUp());
  await preloadRegion(api.services);
});

afterAll(async () => {
  await mainThreadApi.close();
  await api.close();
});

function requestJourney(apiClient: TestClient) {
  return apiClient.post('/routes').send({
    origin: getMapCoordinates([200, 0]),
    destination: getMapCoordinates([3200, 0]),
    includeTransit: true,
  });
}

it.each([
  [200, `/places/search?q=main&${POSITION}`],
  [200, `/places/nearby?${POSITION}`],
  [200, `/places/reverse?${POSITION}`],
  [200, '/places/stop:test:A'],
  [200, `/transit/stops?${POSITION}`],
  [200, '/transit/stops/test:A/departures'],
  [200, '/transit/trips/test:20300107:first'],
  [404, '/transit/trips/test:unknown'],
  [422, '/places/reverse?lat=0&lon=0'],
])('answers %i to GET %s, as the main thread does', async (status, url) => {
  const { body, headers } = await mainThreadClient.get(url);

  await client
    .get(url)
    .expect('Content-Type', headers['content-type'])
    .expect(status, body);
});

it('plans a journey across the regions of both threads, as the main thread does', async () => {
  const { body: expected } = await requestJourney(mainThreadClient).expect(200);

  const { body } = await requestJourney(client).expect(200);

  expect(body.routes[0].steps).toEqual(expected.routes[0].steps);
});

it('loads each region of that journey in one thread', async () => {
  await requestJourney(client).expect(200);

  const regions = await api.services.memoryBudget.listLoadedRegions();

  expect(regions.map(({ name }) => name).sort()).toEqual([
    'east',
    'test',
    'west',
  ]);
});

it('passes only the coordinates of a stop to another thread', async () => {
  const stop = { ...TEST_MAP_ORIGIN, feed: Symbol('not cloneable') };

  expect(await api.services.routing.hasStreetsAt(stop)).toBe(true);
});

it('writes the log lines of a thread to the main log', () => {
  expect(api.logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'Region loaded', region: 'east', level: 30 })
  );
});

it('fails a request that waits for a thread that ends, and replaces the thread', async () => {
  const { db } = api.database;
  for (const {
    id,
    cache,
  } of await api.services.memoryBudget.listLoadedRegions())
    await cache.releaseRegion(id);

  const response = await db.transaction().execute(async transaction => {
    await sql`LOCK TABLE transit_patterns`.execute(transaction);
    const blockedRequest = requestJourney(client).then();
    await waitForBlockedQuery(transaction);
    await Promise.all([workers[0].terminate(), once(process, 'worker')]);
    return blockedRequest;
  });

  expectApiError(response, 'internal_error');
  await requestJourney(client).expect(200);
});
