import { describe, expect, it } from 'vitest';
import {
  createTripFiles,
  DEFAULT_FEED_FILES,
  importFeeds,
  toEpochSec,
  toTimestamp,
} from '../../../../../test/gtfsFixtures';
import { TEST_MAP_ORIGIN } from '../../../../../test/osmFixtures';
import {
  createTransitFixture,
  registerTransitDatabase,
} from '../../../../../test/transitFixtures';
import { listFeedSummaries } from '../../feedSummaries';

const START_DATE = '2030-01-19';
const FUTURE_TRIP_FILES = createTripFiles({ first: 'A 09:00, B 09:05' });
const FUTURE_FEED_FILES = {
  ...FUTURE_TRIP_FILES,
  'calendar.txt': DEFAULT_FEED_FILES['calendar.txt'].replaceAll(
    '20300101',
    '20300119'
  ),
  'stops.txt': DEFAULT_FEED_FILES['stops.txt'].replace('Stop A', 'Harbor'),
};

const { getDatabase, loadFeed, loadRealtimeFeed } = registerTransitDatabase();

describe('a version that starts in 12 days', () => {
  it.each([
    ['calendar.txt', FUTURE_FEED_FILES],
    [
      'feed_info.txt',
      { ...FUTURE_TRIP_FILES, 'feed_info.txt': 'feed_start_date\n20300119' },
    ],
  ])(
    'by %s follows the current one without a gap',
    async (_fileName, files) => {
      await loadFeed();
      const { listDepartures } = await loadFeed(files);

      const departures = await listDepartures('A', {
        from: toTimestamp('08:15', '2030-01-18'),
      });

      expect(departures.map(departure => departure.expectedAt)).toEqual([
        toTimestamp('08:30', '2030-01-18'),
        toTimestamp('09:00', START_DATE),
      ]);
    }
  );

  it('keeps the current trip ids, also when it is imported twice', async () => {
    await loadFeed();
    await loadFeed(FUTURE_FEED_FILES);
    const { transit } = await loadFeed(FUTURE_FEED_FILES);

    const trips = await Promise.all(
      ['20300107', '20300119'].map(date =>
        transit.getTrip(`test:${date}:first`)
      )
    );

    expect(trips.map(trip => trip.calls.length)).toEqual([4, 2]);
  });

  it('replaces the stops on its first day, without another import', async () => {
    await loadFeed();
    const { transit, clock } = await loadFeed(FUTURE_FEED_FILES);

    const before = await transit.findStops(TEST_MAP_ORIGIN, 100);
    clock.nowSec = toEpochSec('06:00', START_DATE);
    const after = await transit.findStops(TEST_MAP_ORIGIN, 100);

    expect([...before.stops, ...after.stops]).toMatchObject([
      { gtfsId: 'test:A', name: 'Stop A' },
      { gtfsId: 'test:A', name: 'Harbor' },
    ]);
  });

  it("keeps realtime data for the current one's last trips after midnight", async () => {
    await loadRealtimeFeed(
      [{ tripUpdate: { trip: { tripId: 'night' }, delay: 60 } }],
      createTripFiles({ night: 'A 24:30, B 24:35' })
    );
    const { listDepartures, clock } = await loadFeed(FUTURE_FEED_FILES);
    clock.nowSec = toEpochSec('00:20', START_DATE);

    const [departure] = await listDepartures('A');

    expect(departure.expectedAt).toBe(toTimestamp('00:31', START_DATE));
  });

  it('is summarized with the current one as one feed', async () => {
    await loadFeed();
    const { clock } = await loadFeed(FUTURE_FEED_FILES);

    expect(
      await listFeedSummaries(getDatabase().db, clock.getNowMs())
    ).toMatchObject([
      {
        feedName: 'test',
        lastServiceDate: '2030-12-31',
        remainingDayCount: 358,
        nextVersionDate: START_DATE,
      },
    ]);
  });
});

describe('stored realtime options', () => {
  it('stay when an import gives none', async () => {
    const { feedServer } = await loadRealtimeFeed([]);
    const { listDepartures } = await loadFeed();

    await listDepartures('A');

    expect(feedServer.requests).toHaveLength(3);
    expect(feedServer.requests[0].headers).toHaveProperty('x-api-key');
  });

  it('are discarded with resetsRealtime', async () => {
    const { feedServer } = await loadRealtimeFeed([]);
    await importFeeds(getDatabase(), [{}], {
      realtimeConfig: { resetsRealtime: true },
    });

    await createTransitFixture(getDatabase().db).listDepartures('A');

    expect(feedServer.requests).toEqual([]);
  });
});
