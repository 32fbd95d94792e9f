import type { Trip } from '@shoreline/shared';
import type { RideIncident } from '../../dev/preview/passenger';
import {
  editCall,
  rideUntil,
  startRide,
  startTransitJourney,
} from '../steps/transit';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

function setIncident(app: AppDriver, incident: RideIncident): Promise<void> {
  return app.runInPage(
    ({ traveler }, value) => traveler.setRideIncident(value),
    incident
  );
}

async function getOffWithoutSignal(app: AppDriver): Promise<void> {
  await startRide(app);
  await app.setGpsAccuracy(null);
  await app.setOnline(false);
  await rideUntil(app, 2);
  await app.pressButton('I got off');
}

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
      await rideUntil(app, 2);
    },
  },
  {
    name: 'approaching',
    expectedText: 'Get ready to get off',
    async reachState(app) {
      await startRide(app);
      await rideUntil(app, 0);
    },
  },
  {
    name: 'estimate',
    expectedText: 'Estimate: check the stop name',
    async reachState(app) {
      await startRide(app);
      await app.setGpsAccuracy(null);
      await app.setOnline(false);
      await rideUntil(app, 1);
    },
  },
  {
    name: 'skipped',
    expectedText: 'Bus 14 will not stop at Union Bridge',
    async reachState(app) {
      await startRide(app);
      await rideUntil(app, 1);
      await editCall(app, 'Union Bridge', { isSkipped: true });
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
      await rideUntil(app, -1);
      await app.advanceSeconds(15);
      await app.pressButton('I got off');
    },
  },
  {
    name: 'arrived-estimate',
    expectedText: 'You seem to have gotten off',
    async reachState(app) {
      await startRide(app);
      await app.setGpsAccuracy(null);
      await app.followJourney();
    },
  },
  {
    name: 'request-stop',
    expectedText: 'Ask to stop at Quay Road',
    async reachState(app) {
      await editCall(app, 'Quay Road', { dropOffType: 'request' });
      await startTransitJourney(app);
      await rideUntil(app, 2);
    },
  },
  {
    name: 'signal-to-board',
    expectedText: 'Signal the driver to stop',
    async reachState(app) {
      await editCall(app, 'Alder & 5th', { pickupType: 'request' });
      await startRide(app);
    },
  },
  {
    name: 'booking',
    expectedText: 'Call 555 0100',
    async reachState(app) {
      const booking = { phone: '555 0100', noticeMinutes: null, message: null };
      await editCall(app, 'Alder & 5th', { pickupType: 'phone', booking });
      await startRide(app);
    },
  },
  {
    name: 'corrections',
    expectedText: 'I’m on another one',
    async reachState(app) {
      await startRide(app);
      await app.pressButton('I’m on board');
      await app.pressButton('That’s not right');
    },
  },
  {
    name: 'vehicle-question',
    expectedText: 'Which one are you on?',
    async reachState(app) {
      await startRide(app);
      await app.pressButton('That’s not right');
      await app.pressButton('I’m on another one');
    },
  },
  {
    name: 'passed',
    expectedText: 'You have passed Union Bridge',
    async reachState(app) {
      await setIncident(app, 'missedStop');
      await startRide(app);
      await rideUntil(app, 0);
      await rideUntil(app, -1);
      await app.advanceSeconds(45);
    },
  },
  {
    name: 'alighting-question',
    expectedText: 'Did you get off?',
    async reachState(app) {
      await setIncident(app, 'earlyExit');
      await startRide(app);
      await rideUntil(app, 1);
      await app.advanceSeconds(120);
    },
  },
  {
    name: 'exit-stop-question',
    expectedText: 'Which stop are you at?',
    reachState: getOffWithoutSignal,
  },
  {
    name: 'replan-failed',
    expectedText: 'No new route yet',
    async reachState(app) {
      await getOffWithoutSignal(app);
      await app.pressButton('Market Square');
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
