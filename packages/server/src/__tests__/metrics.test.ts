import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { encodeFeedMessage, startFeedServer } from '../../test/feedServer';
import { importFeeds, toEpochSec } from '../../test/gtfsFixtures';
import { createTestApi, type TestApi } from '../../test/testApi';
import { createMetricsApp } from '../metricsApp';

let api: TestApi;
let metricsText: string;

beforeAll(async () => {
  api = await createTestApi({ nowMs: toEpochSec('07:50') * 1000 });
  const feedServer = await startFeedServer();
  feedServer.setResponse(
    'trip-updates',
    encodeFeedMessage(
      ['first', 'unknown'].map(tripId => ({
        tripUpdate: { trip: { tripId }, delay: 60 },
      })),
      { timestamp: toEpochSec('07:49:40') }
    )
  );
  await importFeeds(api.database, [{}], {
    realtimeConfig: feedServer.realtimeConfig,
  });
  const { client } = await api.signUp();
  await client.get('/transit/stops/test:A/departures?line=secret').expect(200);
  await client.get('/secret').expect(404);
  const response = await supertest(
    createMetricsApp(api.dependencies, api.services)
  ).get('/metrics');
  metricsText = response.text;
  await feedServer.close();
});
afterAll(() => api.close());

it.each([
  'http_request_duration_seconds_count{method="GET",route="/transit/stops/:gtfsId/departures",status="200"} 1',
  'region_load_duration_seconds_count{region="test",part="timetables",result="success"} 1',
  'feed_days_until_expiry{feed="test"} 358',
  'realtime_age_seconds{feed="test",kind="tripUpdates"} 20',
  'realtime_match_ratio{feed="test",kind="tripUpdates"} 0.5',
])('reports %s', expectedLine => {
  expect(metricsText).toContain(`shoreline_${expectedLine}\n`);
});

it('contains no value from a request', () => {
  expect(metricsText).not.toMatch(/secret|test:A/);
});
