import { describe, expect, it } from 'vitest';
import {
  encodeFeedMessage,
  type FeedResponse,
  type TestEntity,
} from '../../../../../test/feedServer';
import { toEpochSec, toTimestamp } from '../../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { TRIP_RELATIONSHIP, TripUpdate } from '../messages';

const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;
const TRIP = { tripId: 'first' };
const DELAY = { tripUpdate: { trip: TRIP, delay: 360 } };
const CANCELLATION = {
  tripUpdate: {
    trip: { ...TRIP, scheduleRelationship: TRIP_RELATIONSHIP.CANCELED },
  },
};
const SKIP = {
  tripUpdate: {
    trip: TRIP,
    stopTimeUpdate: [{ stopSequence: 1, scheduleRelationship: SKIPPED }],
  },
};
const FAILURE: FeedResponse = response => response.writeHead(500).end();

const { loadRealtimeFeed } = registerTransitDatabase();

/** Serves `entity` at 07:50, then sets the clock to `time` and serves `nextResponse`. */
async function replaceResponse(
  entity: TestEntity,
  time: string,
  nextResponse: FeedResponse
) {
  const fixture = await loadRealtimeFeed([entity]);
  await fixture.listDepartures('A');
  fixture.feedServer.setResponse('trip-updates', nextResponse);
  fixture.feedServer.setResponse('alerts', nextResponse);
  fixture.clock.nowSec = toEpochSec(time);
  return fixture;
}

describe.each([
  ['a cancellation', CANCELLATION],
  ['a skip', SKIP],
])('%s', (_name, entity) => {
  it.each([
    ['stays while the feed fails', FAILURE, true],
    ['stays when the feed omits the run', encodeFeedMessage([]), true],
    ['ends when the feed predicts the call', encodeFeedMessage([DELAY]), false],
  ])('%s', async (_title, nextResponse, isCancelled) => {
    const { listDepartures } = await replaceResponse(
      entity,
      '07:58',
      nextResponse
    );

    expect((await listDepartures('A'))[0].isCancelled).toBe(isCancelled);
  });
});

describe('a delay from a feed that has since failed', () => {
  it('keeps the departure listed, with its last known time', async () => {
    const { listDepartures } = await replaceResponse(DELAY, '08:02', FAILURE);

    expect((await listDepartures('A'))[0]).toMatchObject({
      realtime: false,
      expectedAt: toTimestamp('08:00'),
      lastKnownAt: toTimestamp('08:06'),
    });
  });

  it("marks the trip's calls as last known", async () => {
    const { transit } = await replaceResponse(DELAY, '08:02', FAILURE);

    const { calls } = await transit.getTrip('test:20300107:first');

    expect(calls[1]).toMatchObject({
      realtime: false,
      isLastKnown: true,
      expectedArrivalAt: toTimestamp('08:11'),
    });
  });
});

it.each([
  ['08:00:00', 1],
  ['08:00:01', 0],
])(
  'at %s has %i alerts from a feed that failed after 07:50',
  async (time, alertCount) => {
    const alert = {
      headerText: { translation: [{ text: 'Detour' }] },
      informedEntity: [{ stopId: 'A' }],
    };
    const { transit } = await replaceResponse({ alert }, time, FAILURE);

    const { alerts } = await transit.findDepartures('test:A', { limit: 1 });

    expect(alerts).toHaveLength(alertCount);
  }
);
