import { describe, expect, it } from 'vitest';
import type { TestEntity } from '../../../../../test/feedServer';
import {
  createTripFiles,
  toEpochSec,
  toTimestamp,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { TripUpdate } from '../messages';
import {
  createUpdate,
  FIRST_RUN_ID,
  ONE_MINUTE_LATE,
  type StopTimeUpdate,
} from './tripUpdateFixtures';

const { SKIPPED, NO_DATA } = TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { loadRealtimeFeed } = registerTransitDatabase();

/** Returns the arrival delay at each call of the first trip, or null where it is not live. */
async function listDelaysSec(entity: TestEntity, files?: FeedFiles) {
  const { transit } = await loadRealtimeFeed([entity], files);
  const { calls } = await transit.getTrip(FIRST_RUN_ID);
  return calls.map(call =>
    call.realtime
      ? (Date.parse(call.expectedArrivalAt) -
          Date.parse(call.scheduledArrivalAt)) /
        1000
      : null
  );
}

describe('delays', () => {
  it.each<[string, StopTimeUpdate[], (number | null)[]]>([
    [
      'propagate to later calls only',
      [{ stopSequence: 2, arrival: { delay: 120 } }],
      [null, 120, 120, 120],
    ],
    [
      'change at the next update',
      [...ONE_MINUTE_LATE, { stopId: 'C', arrival: { delay: 0 } }],
      [60, 60, 0, 0],
    ],
    [
      'come from time in preference to delay',
      [{ stopId: 'D', arrival: { delay: 5, time: toEpochSec('08:17') } }],
      [null, null, null, 120],
    ],
    [
      'propagate through a skipped call',
      [...ONE_MINUTE_LATE, { stopSequence: 2, scheduleRelationship: SKIPPED }],
      [60, 60, 60, 60],
    ],
    [
      'end at NO_DATA',
      [...ONE_MINUTE_LATE, { stopSequence: 3, scheduleRelationship: NO_DATA }],
      [60, 60, null, null],
    ],
    [
      'are absent for an event without a value',
      [{ stopSequence: 1, arrival: { time: 0 } }],
      [null, null, null, null],
    ],
    [
      'are absent for a time in milliseconds',
      [{ stopSequence: 1, arrival: { time: toEpochSec('08:01') * 1000 } }],
      [null, null, null, null],
    ],
    [
      'follow stop_id where stop_sequence contradicts it',
      [{ stopSequence: 2, stopId: 'C', arrival: { delay: 30 } }],
      [null, null, 30, 30],
    ],
    [
      'apply to omitted calls that an early vehicle has passed',
      [{ stopSequence: 3, arrival: { delay: -360 } }],
      [-360, -360, -360, -360],
    ],
  ])('%s', async (_title, updates, expectedDelaysSec) => {
    expect(await listDelaysSec(createUpdate(updates))).toEqual(
      expectedDelaysSec
    );
  });

  it('come from the trip-level delay when there are no stop time updates', async () => {
    const entity = { tripUpdate: { trip: { tripId: 'first' }, delay: 45 } };

    expect(await listDelaysSec(entity)).toEqual([45, 45, 45, 45]);
  });

  it("apply to the nearest visit in time when a loop's update has only a stop_id", async () => {
    const files = createTripFiles({ first: 'A 08:00, B 08:10, A 08:20' });
    const entity = createUpdate([
      { stopId: 'A', arrival: { time: toEpochSec('08:21') } },
    ]);

    expect(await listDelaysSec(entity, files)).toEqual([null, null, 60]);
  });

  it('keep a departure whose scheduled time has passed, in expected order', async () => {
    const { listDepartures, clock } = await loadRealtimeFeed([
      createUpdate([{ stopSequence: 1, departure: { delay: 35 * 60 } }]),
    ]);
    clock.nowSec = toEpochSec('08:20');

    expect(await listDepartures('A')).toMatchObject([
      { expectedAt: toTimestamp('08:30'), realtime: false },
      {
        scheduledAt: toTimestamp('08:00'),
        expectedAt: toTimestamp('08:35'),
        realtime: true,
      },
    ]);
  });

  it('keep a departure beyond limit when includeTripId names it', async () => {
    const { listDepartures } = await loadRealtimeFeed([
      createUpdate([{ stopSequence: 1, departure: { delay: 90 * 60 } }]),
    ]);

    expect(
      await listDepartures('A', { limit: 1, includeTripId: FIRST_RUN_ID })
    ).toMatchObject([
      { expectedAt: toTimestamp('08:30') },
      { expectedAt: toTimestamp('09:30'), tripId: FIRST_RUN_ID },
    ]);
  });

  it('apply despite another entity with an out-of-range time', async () => {
    const { listDepartures } = await loadRealtimeFeed([
      createUpdate([{ stopSequence: 1, arrival: { time: 2 ** 62 } }], {
        tripId: 'second',
      }),
      createUpdate(ONE_MINUTE_LATE),
    ]);

    expect(await listDepartures('A')).toMatchObject([
      { realtime: true },
      { realtime: false },
    ]);
  });
});

describe('trip matching', () => {
  it('applies an update without start_date to the nearest day only', async () => {
    const { listDepartures } = await loadRealtimeFeed([
      createUpdate(ONE_MINUTE_LATE),
    ]);

    const departures = await listDepartures('A', { limit: 3 });

    expect(departures.map(departure => departure.realtime)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("does not apply tomorrow's update today", async () => {
    const delaysSec = await listDelaysSec(
      createUpdate(ONE_MINUTE_LATE, { startDate: '20300108' })
    );

    expect(delaysSec).toEqual([null, null, null, null]);
  });

  it('matches by route, direction and start time without a trip_id', async () => {
    const files = createTripFiles({
      first: { calls: 'A 08:00, B 08:05', fields: { direction_id: 0 } },
      reverse: { calls: 'B 08:00, A 08:05', fields: { direction_id: 1 } },
    });
    const trip = {
      tripId: null,
      routeId: 'bus',
      directionId: 0,
      startTime: '08:00:00',
      startDate: '20300107',
    };

    expect(
      await listDelaysSec(createUpdate(ONE_MINUTE_LATE, trip), files)
    ).toEqual([60, 60]);
  });

  it.each([
    ['a unique suffix', '0800_14..S', 'tomorrow', 1],
    ['a suffix that two trips of the day share', '0800_14..S', 'daily', 0],
    ['a suffix that starts inside a token', '800_14..S', 'tomorrow', 0],
  ])(
    'gives an update with %s, "%s", the expected match rate',
    async (_title, tripId, otherServiceId, matchRate) => {
      const { listDepartures, transit } = await loadRealtimeFeed(
        [createUpdate(ONE_MINUTE_LATE, { tripId })],
        {
          'calendar_dates.txt':
            'service_id,date,exception_type\ntomorrow,20300108,1',
          ...createTripFiles({
            'Main-00_0800_14..S': 'A 08:00, B 08:05',
            'Other-00_0800_14..S': {
              calls: 'A 08:00, B 08:05',
              fields: { service_id: otherServiceId },
            },
          }),
        }
      );

      const [departure] = await listDepartures('A');

      expect(departure.realtime).toBe(matchRate === 1);
      expect(transit.listRealtimeStatuses()).toContainEqual({
        feedName: 'test',
        kind: 'tripUpdates',
        ageSec: 0,
        matchRate,
      });
    }
  );

  it('accepts the calendar date as start_date of a trip past 24:00', async () => {
    const update = {
      stopSequence: 1,
      departure: { time: toEpochSec('00:31', '2030-01-08') },
    };
    const entity = createUpdate([update], { startDate: '20300108' });

    expect(
      await listDelaysSec(
        entity,
        createTripFiles({ first: 'A 24:30, B 24:35' })
      )
    ).toEqual([60, 60]);
  });

  it('matches the frequency-based run nearest to start_time', async () => {
    const { listDepartures } = await loadRealtimeFeed(
      [createUpdate(ONE_MINUTE_LATE, { startTime: '08:09:00' })],
      {
        'frequencies.txt':
          'trip_id,start_time,end_time,headway_secs\nfirst,08:00:00,09:00:00,600',
      }
    );

    expect(await listDepartures('A')).toMatchObject([
      { realtime: false },
      { realtime: true },
    ]);
  });
});
