import type {
  DeparturesResponse,
  TransitStopsResponse,
  Trip,
} from '@shoreline/shared';
import { UNMAPPED_POSITION } from '../steps/location';
import { chooseTimeTomorrow } from '../steps/navigate';
import { chooseDeparture, editCall, openDepartures } from '../steps/transit';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'stops',
    expectedText: 'Orchard Hill',
    reachState: app => app.openTab('Transit'),
  },
  {
    name: 'stops-loading',
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests('/transit');
      await app.openTab('Transit');
    },
  },
  {
    name: 'stops-error',
    expectedText: 'Retry',
    async reachState(app) {
      await app.failRequests('/transit');
      await app.openTab('Transit');
    },
  },
  {
    name: 'stops-offline',
    expectedText: 'Showing stops from 4 minutes ago',
    async reachState(app) {
      await app.openTab('Transit');
      await app.setOnline(false);
      await app.advanceSeconds(240);
    },
  },
  {
    name: 'stops-empty',
    expectedText: 'No stops within 500 m',
    async reachState(app) {
      await app.editResponses<TransitStopsResponse>(/stops$/, body => ({
        ...body,
        stops: [],
      }));
      await app.openTab('Transit');
    },
  },
  {
    name: 'stops-out-of-service',
    expectedText: 'No service in the next 7 days',
    async reachState(app) {
      await app.editResponses<TransitStopsResponse>(
        /stops$/,
        ({ stops: [first, second], ...body }) => ({
          ...body,
          stops: [second, { ...first, isOutOfService: true, departures: [] }],
        })
      );
      await app.openTab('Transit');
    },
  },
  {
    name: 'stops-closed',
    expectedText: 'Nothing is stopping here at present',
    async reachState(app) {
      await app.editResponses<TransitStopsResponse>(/stops$/, body => {
        for (const departure of body.stops[0].departures ?? [])
          departure.isCancelled = true;
        return body;
      });
      await app.openTab('Transit');
    },
  },
  {
    name: 'stops-outside-coverage',
    launchOptions: { position: UNMAPPED_POSITION },
    expectedText: 'No transit here yet',
    reachState: app => app.openTab('Transit'),
  },
  {
    name: 'stops-no-permission',
    launchOptions: { permissionStatus: 'blocked' },
    expectedText: 'Open Settings',
    reachState: app => app.openTab('Transit'),
  },
  {
    name: 'departures',
    expectedText: 'Live · 2 min late',
    reachState: app => openDepartures(app),
  },
  {
    name: 'departures-disrupted',
    expectedText: 'Cancelled',
    async reachState(app) {
      await app.editResponses<DeparturesResponse>(
        /departures$/,
        ({ departures: [first, second, third], ...body }) => ({
          ...body,
          departures: [
            { ...first, isCancelled: true },
            second,
            { ...third, realtime: false, expectedAt: '2027-03-03T05:40:00Z' },
          ],
        })
      );
      await openDepartures(app, /^Market Square, .*subway station/);
    },
  },
  ...Object.entries({ 'Leave at': 'Tomorrow', Last: 'Runs all night' }).map(
    ([typeLabel, expectedText]): Scene => ({
      name: `departures-${typeLabel.toLowerCase().replace(' ', '-')}`,
      expectedText,
      async reachState(app) {
        await openDepartures(app);
        await chooseTimeTomorrow(app, typeLabel);
        await app.pressButton('Done');
      },
    })
  ),
  {
    name: 'departures-notices',
    expectedText: 'Not stopping here',
    async reachState(app) {
      const booking = { phone: '555-0100', noticeMinutes: 60, message: null };
      await app.editResponses<DeparturesResponse>(
        /departures$/,
        ({ departures: [first, second, third, fourth], ...body }) => ({
          ...body,
          departures: [
            { ...first, pickupType: 'request' },
            { ...second, realtime: false, lastKnownAt: second.expectedAt },
            { ...third, isCancelled: true, isSkipped: true },
            { ...fourth, pickupType: 'phone', booking },
          ],
        })
      );
      await openDepartures(app);
    },
  },
  {
    name: 'departures-time-zone',
    expectedText: 'New York',
    async reachState(app) {
      await app.editResponses<object>(/transit/, body => ({
        ...body,
        timeZone: { name: 'America/New_York', utcOffsetMinutes: -300 },
      }));
      await openDepartures(app);
    },
  },
  {
    name: 'departures-offline',
    expectedText: 'No longer due',
    async reachState(app) {
      await openDepartures(app);
      await app.setOnline(false);
      await app.advanceSeconds(340);
    },
  },
  {
    name: 'departures-expired',
    expectedText: 'The timetable is out of date',
    async reachState(app) {
      await app.editResponses<DeparturesResponse>(/departures$/, body => ({
        ...body,
        departures: [],
        isTimetableExpired: true,
      }));
      await openDepartures(app);
    },
  },
  {
    name: 'destination',
    expectedText: 'Stops after Alder & 5th',
    reachState: chooseDeparture,
  },
  {
    name: 'destination-request-stop',
    expectedText: 'Request stop',
    async reachState(app) {
      await editCall(app, 'Quay Road', { dropOffType: 'request' });
      await chooseDeparture(app);
    },
  },
  {
    name: 'destination-cancelled',
    expectedText: 'Other departures',
    async reachState(app) {
      await app.editResponses<Trip>(/trips/, trip => ({
        ...trip,
        isCancelled: true,
      }));
      await chooseDeparture(app);
    },
  },
  {
    name: 'stops-waiting-for-location',
    launchOptions: { hasGpsSignal: false },
    expectedText: 'Finding your location',
    reachState: app => app.openTab('Transit'),
  },
  {
    name: 'departures-loading',
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests('/transit/stops/');
      await openDepartures(app);
    },
  },
  {
    name: 'departures-error',
    expectedText: 'Retry',
    async reachState(app) {
      await app.failRequests('/transit/stops/');
      await openDepartures(app);
    },
  },
  {
    name: 'destination-error',
    expectedText: 'Retry',
    async reachState(app) {
      await app.failRequests('/transit/trips/');
      await chooseDeparture(app);
    },
  },
];
