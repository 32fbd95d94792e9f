import { range } from 'd3-array';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { importFeeds, toEpochSec } from '../../test/gtfsFixtures';
import { TEST_MAP_ORIGIN, withTemporaryFile } from '../../test/osmFixtures';
import { createStreetMap, requestSearch } from '../../test/placeFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../test/testApi';
import {
  createChange,
  createSave,
  fetchSavedPlaces,
  sendOperations,
} from '../services/sync/__tests__/syncFixtures';

const REIMPORT_COUNT = 2;
const WAIT_TIMEOUT_MS = 30_000;
const SAVED_CAFE_LABEL = 'Coffee';

let api: TestApi;
let client: TestClient;
const responses: { url: string; status: number }[] = [];
const savedLabels = [SAVED_CAFE_LABEL];

function getCafeName(version: number): string {
  return `Cafe ${version}`;
}

/** Replaces the streets, places and feed. Versions differ in the name of one cafe. */
async function importVersion(version: number): Promise<void> {
  const map = createStreetMap();
  map.addNode([2900, 10], { amenity: 'cafe', name: getCafeName(version) });
  await withTemporaryFile(map.toXml(), osmSource =>
    importFeeds(api.database, [{}], { osmSource })
  );
}

async function findCafe() {
  return (await requestSearch(client, 'cafe')).places[0];
}

function requestRoutes(destPlaceId: string) {
  return client
    .post('/routes')
    .send({ origin: TEST_MAP_ORIGIN, destPlaceId, includeTransit: true });
}

function requestNextSave() {
  const label = `Place ${savedLabels.length}`;
  savedLabels.push(label);
  return client
    .post('/sync')
    .send({ changes: [createChange(createSave(label))] });
}

/** Sends rounds of concurrent requests, with no pause, until `signal` is aborted. */
async function sendTraffic(cafeId: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const round = await Promise.all([
      client.get('/health'),
      client.get('/places/search').query({ q: 'cafe', ...TEST_MAP_ORIGIN }),
      client.get('/places/reverse').query(TEST_MAP_ORIGIN),
      client.get('/transit/stops/test:A/departures'),
      client.get('/transit/trips/test:20300107:first'),
      requestRoutes(cafeId),
      requestNextSave(),
    ]);
    responses.push(
      ...round.map(({ request, status }) => ({ url: request.url, status }))
    );
  }
}

describe('a region re-import under traffic', () => {
  beforeAll(async () => {
    api = await createTestApi({ nowMs: toEpochSec('07:50') * 1000 });
    await importVersion(0);
    ({ client } = await api.signUp());
    const cafe = await findCafe();
    const save = createSave(SAVED_CAFE_LABEL);
    await sendOperations(client, {
      ...save,
      savedPlace: { ...save.savedPlace, place: cafe },
    });

    const controller = new AbortController();
    const traffic = sendTraffic(cafe.id, controller.signal);
    for (const version of range(1, REIMPORT_COUNT + 1)) {
      await importVersion(version);
      await vi.waitUntil(
        async () => (await findCafe()).name === getCafeName(version),
        WAIT_TIMEOUT_MS
      );
    }
    controller.abort();
    await traffic;
  });
  afterAll(() => api.close());

  it('drops no request', () => {
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
  });

  it('keeps the places that were saved before and during it', async () => {
    const savedPlaces = await fetchSavedPlaces(client);

    expect(savedPlaces.map(({ label }) => label).sort()).toEqual(
      savedLabels.toSorted()
    );
  });

  it('still routes to the id of a place that was saved before it', async () => {
    const savedPlaces = await fetchSavedPlaces(client);
    const [{ placeId }] = savedPlaces.filter(
      ({ label }) => label === SAVED_CAFE_LABEL
    );

    await requestRoutes(placeId).expect(200);
  });
});
