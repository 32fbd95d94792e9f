import { expect, it } from 'vitest';
import { getReachableOffsetM, observeOffset } from '../position/observations';
import { toRideTrip } from '../rideTrip';
import { createStraightRun, createTrip } from './tripFixtures';

it('bounds a vehicle that has accelerated from rest throughout the fitted fixes', () => {
  const trip = toRideTrip(createTrip(createStraightRun()));
  const getOffsetM = (timeSec: number) => timeSec ** 2 / 2;
  const observation = {
    ...observeOffset(getOffsetM(9), 'gps', 9000, 0),
    speedMps: getOffsetM(9) / 9,
  };

  expect(getReachableOffsetM(trip, observation, 16_000)).toBeGreaterThan(
    getOffsetM(16)
  );
});
