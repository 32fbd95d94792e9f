import { describe, expect, it } from 'vitest';
import { toEpochSec, toTimestamp } from '../../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { STATION_FEED_FILES } from '../../__tests__/stationFeed';
import { TRIP_RELATIONSHIP, TripUpdate } from '../messages';
import {
  createUpdate,
  FIRST_RUN_ID,
  ONE_MINUTE_LATE,
} from './tripUpdateFixtures';

const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { loadRealtimeFeed } = registerTransitDatabase();

describe('service changes', () => {
  const addedCalls = [
    { stopId: 'B', departure: { time: toEpochSec('07:55') } },
    { stopId: 'C', arrival: { time: toEpochSec('07:59') } },
  ];

  it('flags a cancelled trip', async () => {
    const { listDepartures, transit } = await loadRealtimeFeed([
      createUpdate([], { scheduleRelationship: TRIP_RELATIONSHIP.CANCELED }),
    ]);

    expect(await listDepartures('A')).toMatchObject([
      { isCancelled: true, isSkipped: false },
      { isCancelled: false },
    ]);
    expect(await transit.getTrip(FIRST_RUN_ID)).toMatchObject({
      isCancelled: true,
    });
  });

  it('omits a deleted trip', async () => {
    const scheduleRelationship: number = TRIP_RELATIONSHIP.DELETED;
    const { listDepartures } = await loadRealtimeFeed([
      createUpdate([], { scheduleRelationship }),
    ]);

    expect(await listDepartures('A', { limit: 1 })).toMatchObject([
      { tripId: 'test:20300107:second' },
    ]);
  });

  it('flags a departure only at the skipped stop', async () => {
    const { listDepartures } = await loadRealtimeFeed([
      createUpdate([{ stopSequence: 2, scheduleRelationship: SKIPPED }]),
    ]);

    const [[atB], [atC]] = await Promise.all([
      listDepartures('B'),
      listDepartures('C'),
    ]);

    expect([atB, atC]).toMatchObject([
      { isCancelled: true, isSkipped: true },
      { isCancelled: false, isSkipped: false },
    ]);
  });

  it('reports a changed platform', async () => {
    const { listDepartures } = await loadRealtimeFeed(
      [
        createUpdate([
          { stopSequence: 1, stopTimeProperties: { assignedStopId: 'P2' } },
        ]),
      ],
      STATION_FEED_FILES
    );

    expect(await listDepartures('central', { limit: 1 })).toMatchObject([
      { tripId: FIRST_RUN_ID, stopId: 'test:P2', platform: '2' },
    ]);
  });

  it("moves a delayed call to the update's stop_id in the same station", async () => {
    const { transit } = await loadRealtimeFeed(
      [createUpdate([{ stopId: 'P2', departure: { delay: 600 } }])],
      STATION_FEED_FILES
    );

    const { calls } = await transit.getTrip(FIRST_RUN_ID);

    expect(calls[0]).toMatchObject({
      stopId: 'test:P2',
      stationId: 'test:central',
      platform: '2',
      expectedDepartureAt: toTimestamp('08:15'),
    });
  });

  it.each(['ADDED', 'NEW'] as const)(
    'lists a trip with the relationship %s',
    async name => {
      const scheduleRelationship: number = TRIP_RELATIONSHIP[name];
      const { listDepartures } = await loadRealtimeFeed([
        createUpdate(addedCalls, {
          tripId: 'extra',
          routeId: 'bus',
          scheduleRelationship,
        }),
      ]);

      expect(await listDepartures('B')).toMatchObject([
        {
          tripId: 'test:20300107:extra',
          line: '14',
          headsign: 'Stop C',
          expectedAt: toTimestamp('07:55'),
          realtime: true,
        },
        { tripId: FIRST_RUN_ID },
      ]);
    }
  );

  it('keeps a skipped call of an added trip, although it has no time', async () => {
    const { transit } = await loadRealtimeFeed([
      createUpdate(
        [...addedCalls, { stopId: 'D', scheduleRelationship: SKIPPED }],
        {
          tripId: 'extra',
          routeId: 'bus',
          scheduleRelationship: TRIP_RELATIONSHIP.ADDED,
        }
      ),
    ]);

    const { calls } = await transit.getTrip('test:20300107:extra');

    expect(calls.map(call => call.isSkipped)).toEqual([false, false, true]);
  });

  it('lists a duplicated trip beside its original', async () => {
    const trip = {
      tripId: 'first',
      scheduleRelationship: TRIP_RELATIONSHIP.DUPLICATED,
    };
    const tripProperties = {
      tripId: 'copy',
      startDate: '20300107',
      startTime: '08:10:00',
    };
    const { listDepartures } = await loadRealtimeFeed([
      { tripUpdate: { trip, tripProperties } },
    ]);

    expect(await listDepartures('B')).toMatchObject([
      { tripId: FIRST_RUN_ID },
      { tripId: 'test:20300107:copy', expectedAt: toTimestamp('08:15') },
    ]);
  });

  it("serves a replacement trip under the original's tripId", async () => {
    const { listDepartures, transit } = await loadRealtimeFeed([
      createUpdate(addedCalls, {
        scheduleRelationship: TRIP_RELATIONSHIP.REPLACEMENT,
      }),
    ]);

    expect(await listDepartures('B')).toMatchObject([
      { tripId: FIRST_RUN_ID, expectedAt: toTimestamp('07:55') },
      { tripId: 'test:20300107:second' },
    ]);
    expect(await transit.getTrip(FIRST_RUN_ID)).toMatchObject({
      isCancelled: false,
      calls: [{ name: 'Stop B' }, { name: 'Stop C' }],
    });
  });

  it('lists a run once when the feed repeats its update', async () => {
    const entity = createUpdate(ONE_MINUTE_LATE);
    const { listDepartures } = await loadRealtimeFeed([entity, entity]);

    expect(await listDepartures('A')).toMatchObject([
      { realtime: true },
      { realtime: false },
    ]);
  });
});
