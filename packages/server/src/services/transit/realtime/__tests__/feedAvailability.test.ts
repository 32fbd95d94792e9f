import { expect, it, onTestFinished } from 'vitest';
import {
  encodeFeedMessage,
  startFeedServer,
  type FeedResponse,
} from '../../../../../test/feedServer';
import { toEpochSec, toTimestamp } from '../../../../../test/gtfsFixtures';
import {
  registerTransitDatabase,
  TEST_AUTH_HEADER,
} from '../../../../../test/transitFixtures';
import { FeedHeader } from '../messages';

const ENTITIES = [{ tripUpdate: { trip: { tripId: 'first' }, delay: 60 } }];
const LIVE_DEPARTURE = { realtime: true, expectedAt: toTimestamp('08:01') };
const SCHEDULED_DEPARTURE = {
  realtime: false,
  expectedAt: toTimestamp('08:00'),
};

const { loadRealtimeFeed } = registerTransitDatabase();

async function requestDeparture(feedResponse: FeedResponse) {
  const { feedServer, listDepartures } = await loadRealtimeFeed([]);
  feedServer.setResponse('trip-updates', feedResponse);
  const [departure] = await listDepartures('A');
  return { departure, requests: feedServer.requests };
}

it('is live on the first request with a header timestamp 90 s old', async () => {
  const { departure } = await requestDeparture(
    encodeFeedMessage(ENTITIES, { timestamp: toEpochSec('07:48:30') })
  );

  expect(departure).toMatchObject(LIVE_DEPARTURE);
});

it.each<[string, FeedResponse]>([
  [
    'is 91 s old',
    encodeFeedMessage(ENTITIES, { timestamp: toEpochSec('07:48:29') }),
  ],
  [
    'is differential',
    encodeFeedMessage(ENTITIES, {
      incrementality: FeedHeader.Incrementality.DIFFERENTIAL,
    }),
  ],
  ['is not protobuf', Buffer.from('<html>Maintenance</html>')],
  ['is empty', Buffer.alloc(0)],
  [
    'exceeds 16 MiB',
    response =>
      response.end(
        encodeFeedMessage([...ENTITIES, { id: 'x'.repeat(16 * 1024 * 1024) }])
      ),
  ],
  [
    'has status 500',
    response => response.writeHead(500).end(encodeFeedMessage(ENTITIES)),
  ],
  ['closes the connection', response => response.destroy()],
  ['never responds', () => {}],
])(
  'falls back to the timetable when the feed %s',
  async (_title, feedResponse) => {
    const { departure } = await requestDeparture(feedResponse);

    expect(departure).toMatchObject(SCHEDULED_DEPARTURE);
  }
);

it('sends the auth header', async () => {
  const { requests } = await requestDeparture(encodeFeedMessage(ENTITIES));

  expect(`X-Api-Key: ${requests[0].headers['x-api-key']}`).toBe(
    TEST_AUTH_HEADER
  );
});

it('follows a redirect to another origin without the auth header', async () => {
  const otherServer = await startFeedServer();
  onTestFinished(otherServer.close);
  otherServer.setResponse('trip-updates', encodeFeedMessage(ENTITIES));

  const { departure } = await requestDeparture(response =>
    response
      .writeHead(302, { location: otherServer.realtimeConfig.tripUpdatesUrl })
      .end()
  );

  expect(departure).toMatchObject(LIVE_DEPARTURE);
  expect(otherServer.requests[0].headers).not.toHaveProperty('x-api-key');
});
