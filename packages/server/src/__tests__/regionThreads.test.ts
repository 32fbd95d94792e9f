import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { importFeeds, toEpochSec } from '../../test/gtfsFixtures';
import {
  getMapCoordinates,
  TEST_MAP_ORIGIN,
  withTemporaryFile,
} from '../../test/osmFixtures';
import { createStreetMap } from '../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../test/testApi';

const POSITION = `lat=${TEST_MAP_ORIGIN.lat}&lon=${TEST_MAP_ORIGIN.lon}`;

const workers: Worker[] = [];
/** It has a thread for each of the two regions, and memory for one region. */
let api: TestApi;
let client: TestClient;
let mainThreadApi: TestApi;
let mainThreadClient: TestClient;

beforeAll(async () => {
  process.on('worker', worker => workers.push(worker));
  const nowMs = toEpochSec('07:50') * 1000;
  api = await createTestApi({
    nowMs,
    regionThreadCount: 2,
    regionMemoryMb: 0.001,
  });
  const { database } = api;
  await withTemporaryFile(createStreetMap().toXml(), osmSource =>
    importFeeds(database, [{}], { osmSource })
  );
  await importFeeds(database, [{}], { name: 'St. Other' });
  mainThreadApi = await createTestApi({ nowMs, database });
  ({ client } = await api.signUp());
  ({ client: mainThreadClient } = await mainThreadApi.signUp());
  await requestDepartures('test').expect(200);
});

afterAll(async () => {
  await mainThreadApi.close();
  await api.close();
});

function requestDepartures(feedName: string) {
  return client.get(`/transit/stops/${feedName}:A/departures`);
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

it('plans a journey at the time of the main thread’s clock', async () => {
  const { body } = await client.post('/routes').send({
    origin: TEST_MAP_ORIGIN,
    destination: getMapCoordinates([3000, 0]),
    includeTransit: true,
  });

  expect(body.routes[0]).toMatchObject({
    hasTransit: true,
    arriveAt: expect.stringContaining('2030-01-07T08:1'),
  });
});

it('evicts a region of one thread after a load in another', async () => {
  await requestDepartures('test').expect(200);

  await requestDepartures('St. Other').expect(200);

  await expect
    .poll(api.services.memoryBudget.listLoadedRegions)
    .toMatchObject([{ name: 'St. Other' }]);
});

it('writes the log lines of a thread to the main log', () => {
  expect(api.logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'Region loaded', region: 'test', level: 30 })
  );
});

it('replaces a thread that has ended', async () => {
  await Promise.all([workers[0].terminate(), once(process, 'worker')]);

  await requestDepartures('test').expect(200);
});
