import { expect, it } from 'vitest';
import {
  createTripFiles,
  toEpochSec,
  toTimestamp,
  type FeedFiles,
} from '../../../../../test/gtfsFixtures';
import { registerTransitDatabase } from '../../../../../test/transitFixtures';
import { VehiclePosition, type GtfsRealtime } from '../messages';

const { loadRealtimeFeed } = registerTransitDatabase();

/** Loads a vehicle of the first trip and sets the clock to 08:04. */
async function loadVehicle(
  fields: GtfsRealtime.IVehiclePosition,
  files?: FeedFiles
) {
  const vehicle = {
    trip: { tripId: 'first' },
    position: { latitude: 45, longitude: 10 },
    timestamp: toEpochSec('08:03:50'),
    ...fields,
  };
  const fixture = await loadRealtimeFeed([{ vehicle }], files);
  fixture.clock.nowSec = toEpochSec('08:04');
  const trip = await fixture.transit.getTrip('test:20300107:first');
  return { ...fixture, vehicle: trip.vehicle };
}

it('reports the position and the call at which the vehicle stands', async () => {
  const { vehicle } = await loadVehicle({
    currentStopSequence: 2,
    currentStatus: VehiclePosition.VehicleStopStatus.STOPPED_AT,
  });

  expect(vehicle).toEqual({
    lat: 45,
    lon: 10,
    measuredAt: toTimestamp('08:03:50'),
    stopSequence: 2,
    isAtStop: true,
  });
});

it('derives stopSequence from stop_id', async () => {
  const { vehicle } = await loadVehicle({ stopId: 'C' });

  expect(vehicle).toMatchObject({ stopSequence: 3, isAtStop: false });
});

it('gives no stopSequence for a stop_id that a loop serves twice', async () => {
  const { vehicle } = await loadVehicle(
    { stopId: 'A' },
    createTripFiles({ first: 'A 08:00, B 08:05, A 08:10' })
  );

  expect(vehicle).toMatchObject({ stopSequence: null });
});

it.each<[string, GtfsRealtime.IVehiclePosition]>([
  ['is older than 90 s', { timestamp: toEpochSec('08:02:29') }],
  ['has no trip', { trip: null }],
  ['has no position', { position: null }],
  ['is at 0,0', { position: { latitude: 0, longitude: 0 } }],
  ['serves another day', { trip: { tripId: 'first', startDate: '20300106' } }],
])('ignores a vehicle that %s', async (_title, fields) => {
  const { vehicle } = await loadVehicle(fields);

  expect(vehicle).toBeNull();
});

it('omits a scheduled departure whose vehicle has passed the stop', async () => {
  const { listDepartures } = await loadVehicle({ currentStopSequence: 3 });

  expect(await listDepartures('B', { limit: 1 })).toMatchObject([
    { tripId: 'test:20300107:second' },
  ]);
});
