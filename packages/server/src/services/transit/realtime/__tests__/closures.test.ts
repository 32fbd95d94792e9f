import { expect, it } from 'vitest';
import type { TestEntity } from '../../../../../test/feedServer';
import { toEpochSec } from '../../../../../test/gtfsFixtures';
import { TEST_MAP_ORIGIN } from '../../../../../test/osmFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { STATION_FEED_FILES } from '../../__tests__/stationFeed';
import { Alert } from '../messages';
import {
  createClosure,
  createUpdate,
  FIRST_RUN_ID,
  ONE_MINUTE_LATE,
} from './tripUpdateFixtures';

const { loadRealtimeFeed } = registerTransitDatabase();
const PREDICTION = createUpdate(ONE_MINUTE_LATE);

it.each<[string, TestEntity[], string[]]>([
  [
    'a closed stop',
    [createClosure([{ stopId: 'A' }]), PREDICTION],
    ['skipped', 'skipped'],
  ],
  [
    'a stop closed for another line',
    [createClosure([{ stopId: 'A', routeId: 'subway' }])],
    ['running', 'running'],
  ],
  [
    'a stop closed until 08:10',
    [
      createClosure([{ stopId: 'A' }], {
        activePeriod: [{ end: toEpochSec('08:10') }],
      }),
    ],
    ['skipped', 'running'],
  ],
  [
    'a suspended line',
    [createClosure([{ routeId: 'bus' }])],
    ['cancelled', 'cancelled'],
  ],
  [
    'a suspended line whose first trip is live',
    [createClosure([{ routeId: 'bus' }]), PREDICTION],
    ['running', 'running'],
  ],
  [
    'a line suspended from 08:10, after its live trip has started',
    [
      createClosure([{ routeId: 'bus' }], {
        activePeriod: [{ start: toEpochSec('08:10') }],
      }),
      PREDICTION,
    ],
    ['running', 'cancelled'],
  ],
  [
    'the line and another stop as two entities',
    [createClosure([{ routeId: 'bus' }, { stopId: 'C' }])],
    ['running', 'running'],
  ],
  [
    'the line and the stop as two entities',
    [createClosure([{ routeId: 'bus' }, { stopId: 'A' }])],
    ['skipped', 'skipped'],
  ],
  [
    'another line and the stop as two entities',
    [createClosure([{ routeId: 'subway' }, { stopId: 'A' }])],
    ['running', 'running'],
  ],
  [
    'the line and one trip as two entities',
    [createClosure([{ routeId: 'bus' }, { trip: { tripId: 'first' } }])],
    ['cancelled', 'running'],
  ],
  [
    'a suspended trip',
    [createClosure([{ trip: { tripId: 'first' } }]), PREDICTION],
    ['cancelled', 'running'],
  ],
  [
    'a closure that names nothing',
    [createClosure([{}, { routeId: '', stopId: '' }])],
    ['running', 'running'],
  ],
  [
    'a detour',
    [createClosure([{ stopId: 'A' }], { effect: Alert.Effect.DETOUR })],
    ['running', 'running'],
  ],
])(
  'lists the departures with %s',
  async (_title, entities, expectedStatuses) => {
    const { listDepartures } = await loadRealtimeFeed(entities);

    const departures = await listDepartures('A');

    expect(departures).toMatchObject(
      expectedStatuses.map(status => ({
        isCancelled: status !== 'running',
        isSkipped: status === 'skipped',
      }))
    );
  }
);

it("marks a trip's call at a closed stop as skipped", async () => {
  const { transit } = await loadRealtimeFeed([
    createClosure([{ stopId: 'C' }]),
  ]);

  const { calls } = await transit.getTrip(FIRST_RUN_ID);

  expect(calls.map(call => call.isSkipped)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

it.each([
  [['central'], [true, true]],
  [
    ['central', 'P1'],
    [true, false],
  ],
  [
    ['central', 'west'],
    [false, false],
  ],
])(
  'with %j closed cancels the two platforms: %j',
  async (stopIds, expected) => {
    const { listDepartures } = await loadRealtimeFeed(
      [createClosure(stopIds.map(stopId => ({ stopId })))],
      STATION_FEED_FILES
    );

    const departures = await listDepartures('central');

    expect(departures.map(({ isCancelled }) => isCancelled)).toEqual(expected);
  }
);

it('lists a closed stop among the nearby ones with a skipped departure', async () => {
  const { transit } = await loadRealtimeFeed([
    createClosure([{ stopId: 'A' }]),
  ]);

  const { stops } = await transit.findStops(TEST_MAP_ORIGIN, 100);

  expect(stops[0].departures).toMatchObject([{ isSkipped: true }]);
});
