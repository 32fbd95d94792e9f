import type { Trip } from '@shoreline/shared';
import { rideUntil, startRide, startTransitJourney } from '../steps/transit';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'waiting',
    expectedText: 'minutes to wait',
    reachState: app => startRide(app, 'Central'),
  },
  {
    name: 'vehicle-arriving',
    expectedText: 'Bus 14 is arriving',
    async reachState(app) {
      await startRide(app);
      await app.followJourney(190);
    },
  },
  {
    name: 'two-stops',
    expectedText: 'Get ready for Quay Road',
    async reachState(app) {
      await startTransitJourney(app);
      await rideUntil(app, { status: 'onboard', remainingStops: 2 });
    },
  },
  {
    name: 'approaching',
    expectedText: 'Get ready to get off',
    async reachState(app) {
      await startRide(app);
      await rideUntil(app, { status: 'approaching', remainingStops: 0 });
    },
  },
  {
    name: 'estimate',
    expectedText: 'This is an estimate',
    async reachState(app) {
      await startRide(app);
      await app.setGpsAccuracy(null);
      await app.setOnline(false);
      await rideUntil(app, { status: 'onboard', remainingStops: 1 });
    },
  },
  {
    name: 'skipped',
    expectedText: 'Bus 14 will not stop at Union Bridge',
    async reachState(app) {
      await startRide(app);
      await rideUntil(app, { status: 'onboard', remainingStops: 1 });
      await app.editResponses<Trip>(/trips/, trip => ({
        ...trip,
        calls: trip.calls.map(call => ({
          ...call,
          isSkipped: call.name === 'Union Bridge',
        })),
      }));
      await app.advanceSeconds(10);
    },
  },
  {
    name: 'missed',
    expectedText: 'Follow the next one',
    async reachState(app) {
      await startRide(app);
      await app.advanceSeconds(270);
    },
  },
  {
    name: 'cancelled',
    expectedText: 'No later departure',
    async reachState(app) {
      await startRide(app);
      await app.editResponses<Trip>(/trips/, trip => ({
        ...trip,
        isCancelled: true,
      }));
      await app.advanceSeconds(12);
    },
  },
  {
    name: 'arrived',
    expectedText: 'You have arrived',
    async reachState(app) {
      await startRide(app);
      await app.followJourney();
    },
  },
  {
    name: 'end-confirmation',
    expectedText: 'End this ride?',
    async reachState(app) {
      await startRide(app);
      await app.pressButton('End ride');
    },
  },
  {
    name: 'long-names',
    expectedText: 'Harborside Express',
    async reachState(app) {
      await app.editResponses<Trip>(/trips/, trip => ({
        ...trip,
        line: 'Harborside Express',
        headsign: 'International Airport via Convention Center',
        calls: trip.calls.map(call => ({
          ...call,
          name: `${call.name}, Metropolitan Interchange`,
        })),
      }));
      await startRide(app);
    },
  },
];
