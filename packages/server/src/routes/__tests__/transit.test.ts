import { departuresResponseSchema, tripSchema } from '@shoreline/shared';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createTripFiles,
  importFeeds,
  toEpochSec,
  toTimestamp,
} from '../../../test/gtfsFixtures';
import { TEST_MAP_ORIGIN } from '../../../test/osmFixtures';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../test/testApi';

const GTFS_TRIP_ID = 'T1/2:a b@1#1202';

let api: TestApi;
let client: TestClient;

beforeAll(async () => {
  api = await createTestApi({ nowMs: toEpochSec('07:50') * 1000 });
  await importFeeds(api.database, [
    createTripFiles({
      [GTFS_TRIP_ID]: 'A 08:00, B 08:05',
      second: 'A 09:00, B 09:05',
    }),
  ]);
  ({ client } = await api.signUp());
});
afterAll(() => api.close());

it('lists the stops within 500 m by default', async () => {
  const { body } = await client
    .get('/transit/stops')
    .query(TEST_MAP_ORIGIN)
    .expect(200);

  expect(body).toMatchObject({
    stops: [
      {
        ...TEST_MAP_ORIGIN,
        gtfsId: 'test:A',
        name: 'Stop A',
        distanceM: 0,
        mode: 'bus',
        lines: [{ line: '14', mode: 'bus', color: '#00AA55' }],
        headsigns: ['Stop B'],
        isOutOfService: false,
      },
    ],
    isTimetableExpired: false,
  });
});

it('lists the next 10 departures from the current time by default', async () => {
  const { body } = await client
    .get('/transit/stops/test:A/departures')
    .expect(200);

  expect(body.departures).toHaveLength(10);
  expect(body.departures[0]).toEqual({
    stopId: 'test:A',
    tripId: `test:20300107:${GTFS_TRIP_ID}`,
    stopSequence: 1,
    line: '14',
    mode: 'bus',
    color: '#00AA55',
    headsign: 'Stop B',
    platform: null,
    scheduledAt: toTimestamp('08:00'),
    expectedAt: toTimestamp('08:00'),
    realtime: false,
    isCancelled: false,
    isSkipped: false,
    pickupType: 'regular',
  });
});

it.each([
  '2030-01-07T10:30:00+02:00',
  '2030-01-07T10:30:00 02:00',
  '2030-01-07T04:30:00-0400',
  '2030-01-07T08:30Z',
])('lists departures from %j', async from => {
  const { body } = await client
    .get('/transit/stops/test:A/departures')
    .query({ limit: 1, from })
    .expect(200);

  expect(body.departures).toMatchObject([
    { scheduledAt: toTimestamp('09:00') },
  ]);
});

it("resolves a departure's tripId that contains reserved URL characters", async () => {
  const response = await client.get('/transit/stops/test:A/departures');
  const [{ tripId }] = departuresResponseSchema.parse(response.body).departures;

  const { body } = await client
    .get(`/transit/trips/${encodeURIComponent(tripId)}`)
    .expect(200);

  expect(tripSchema.parse(body)).toMatchObject({
    tripId,
    calls: [{ name: 'Stop A' }, { name: 'Stop B' }],
    vehicle: null,
  });
});

it('lists the agencies', async () => {
  const { body } = await client
    .get('/transit/agencies')
    .query(TEST_MAP_ORIGIN)
    .expect(200);

  expect(body).toEqual({
    agencies: [{ name: 'Test Transit', url: 'https://transit.test' }],
    timeZone: { name: 'UTC', utcOffsetMinutes: 0 },
  });
});

it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
  'has no departures from %s',
  async from => {
    const { body } = await client
      .get('/transit/stops/test:A/departures')
      .query({ from })
      .expect(200);

    expect(body.departures).toEqual([]);
  }
);

it.each([
  ['/transit/stops?lat=45', 'invalid_input'],
  ['/transit/stops?lat=45&lon=10&radius=2001', 'invalid_input'],
  ['/transit/stops?lat=0&lon=0', 'outside_coverage'],
  ['/transit/stops/test:A/departures?limit=0', 'invalid_input'],
  ['/transit/stops/test:A/departures?limit=101', 'invalid_input'],
  ['/transit/stops/test:A/departures?from=tomorrow', 'invalid_input'],
  ['/transit/stops/test:A/departures?from=2030-01-07T08:30', 'invalid_input'],
  ['/transit/stops/test:Z/departures', 'not_found'],
  ['/transit/trips/test:second', 'not_found'],
  ['/transit/trips/test:20310107:second', 'not_found'],
])('refuses %s with %s', async (url, code) => {
  const { body } = await client.get(url);

  expect(body.error.code).toBe(code);
});
