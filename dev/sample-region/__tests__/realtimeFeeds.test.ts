import { getDistanceM } from '@shoreline/shared';
import gtfsRealtime from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import { convertToCoordinates } from '../geometry/projection';
import { encodeFeed, type FeedName } from '../transit/realtimeFeeds';
import { TRIPS } from '../transit/timetable';

const { FeedMessage, VehiclePosition } = gtfsRealtime.transit_realtime;
const MIDNIGHT_MS = Date.parse('2030-06-03T00:00:00Z');
const LIVE_TRIPS = TRIPS.filter(({ line }) => line.delaySec !== null);

function decodeEntities(feedName: FeedName, secondsAfterMidnight: number) {
  const nowMs = MIDNIGHT_MS + secondsAfterMidnight * 1000;
  return FeedMessage.decode(encodeFeed(feedName, nowMs)).entity;
}

function getMidnightVehicle(tripId: string, secondsAfterMidnight: number) {
  const vehicle = decodeEntities('vehicle-positions', secondsAfterMidnight)
    .map(entity => entity.vehicle)
    .find(
      candidate =>
        candidate?.trip?.tripId === tripId &&
        candidate.trip.startTime === '00:00:00'
    );
  if (!vehicle?.position) {
    throw new Error(`No position for ${tripId} at ${secondsAfterMidnight} s`);
  }
  const { latitude: lat, longitude: lon } = vehicle.position;
  return { ...vehicle, lat, lon };
}

describe('vehicle positions', () => {
  it.each(LIVE_TRIPS)(
    'reports trip $id at each stop at the delayed arrival time',
    ({ id, line, stopTimes }) => {
      for (const { stop, arrivalSec } of stopTimes) {
        const vehicle = getMidnightVehicle(
          id,
          arrivalSec + (line.delaySec ?? 0)
        );

        expect(vehicle).toMatchObject({
          stopId: stop.id,
          currentStatus: VehiclePosition.VehicleStopStatus.STOPPED_AT,
        });
        expect(
          getDistanceM(vehicle, convertToCoordinates(stop.point))
        ).toBeLessThan(10);
      }
    }
  );

  it.each(LIVE_TRIPS)(
    'moves trip $id at 3 to 11 m/s between stops',
    ({ id, line, stopTimes }) => {
      for (const { departureSec } of stopTimes.slice(0, -1)) {
        const startSec = departureSec + (line.delaySec ?? 0);
        const speedMps =
          getDistanceM(
            getMidnightVehicle(id, startSec),
            getMidnightVehicle(id, startSec + 5)
          ) / 5;

        expect(speedMps).toBeGreaterThan(3);
        expect(speedMps).toBeLessThan(11);
      }
    }
  );
});

describe('trip updates', () => {
  const updates = decodeEntities('trip-updates', 60).flatMap(
    ({ tripUpdate }) => tripUpdate ?? []
  );

  it('reports the delay of each line that has realtime data', () => {
    const delays = updates.map(({ trip, stopTimeUpdate }) => [
      trip.routeId,
      stopTimeUpdate?.[0].departure?.delay,
    ]);

    expect(Object.fromEntries(delays)).toEqual({ 14: 0, 6: 120, Red: 0 });
  });

  it('keeps the start date of a trip that runs past midnight', () => {
    expect(updates[0].trip).toMatchObject({
      tripId: '14-0',
      startDate: '20300602',
      startTime: '23:52:00',
    });
  });
});
