import { RideReplay } from '../../../../domain/ride/__tests__/RideReplay';
import type { OnboardRide } from '../../../../domain/ride/types';
import { findVehicleCandidates } from '../lookups';

it('requests a candidate up to the destination when the ride continues as another trip', async () => {
  const ride = new RideReplay().sendEvent({ type: 'boardingReported' })
    .state as OnboardRide;
  const continuations = [{ ...ride.trip, stopSequence: 40 }];
  const departure = {
    tripId: 'first',
    stopSequence: 20,
    expectedAt: ride.trip.calls[1].expectedDepartureAt,
  };
  const api = {
    fetchDepartures: jest.fn().mockResolvedValue({ departures: [departure] }),
    fetchTrip: jest.fn(),
  };

  await findVehicleCandidates(api, {
    ...ride,
    trip: { ...ride.trip, continuations },
  });

  expect(api.fetchTrip).toHaveBeenCalledWith('first', {
    fromStopSequence: 20,
    toStopSequence: 50,
  });
});
