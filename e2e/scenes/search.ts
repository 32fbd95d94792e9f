import type { PlaceSearchResponse } from '@shoreline/shared';
import { startWalkAndOpenHome } from '../steps/guidance';
import { UNMAPPED_POSITION } from '../steps/location';
import { searchFor } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

const LONG_NAME = 'Northeastern Metropolitan University Hospital Pharmacy';

async function saveRiversideChemist(app: AppDriver): Promise<void> {
  await searchFor(app, 'pharmacy');
  await app.pressButton('Save, Riverside Chemist');
  await app.pressButton('Back');
}

export const scenes: Scene[] = [
  {
    name: 'results',
    expectedText: '5 places, nearest first',
    reachState: app => searchFor(app, 'pharmacy'),
  },
  {
    name: 'categories',
    expectedText: 'Find nearby',
    reachState: app => app.pressButton('Where to?'),
  },
  {
    name: 'recents',
    expectedText: 'Recent destinations',
    async reachState(app) {
      await startWalkAndOpenHome(app);
      await app.pressButton('Where to?');
    },
  },
  {
    name: 'saved',
    expectedText: 'Saved places',
    async reachState(app) {
      await saveRiversideChemist(app);
      await searchFor(app, 'chemist');
    },
  },
  {
    name: 'open-now',
    expectedText: 'Closed places are left out',
    reachState: app => searchFor(app, 'pharmacy open now'),
  },
  {
    name: 'all-closed',
    expectedText: 'All closed now',
    reachState: app => searchFor(app, 'Harbor Books open now'),
  },
  {
    name: 'geo-link',
    expectedText: /Near \d+ Alder Street/,
    reachState: app =>
      app.runInPage(({ platform }) => {
        const { lat, lon } = platform.location.getPosition();
        platform.links.emitGeoLink(
          `geo:0,0?q=${lat + 0.0001},${lon}(Meeting point)`
        );
      }),
  },
  {
    name: 'map-center',
    expectedText: 'No map at this location',
    reachState: app =>
      searchFor(app, 'https://www.google.com/maps/@10.5,20.5,15z'),
  },
  {
    name: 'short-link',
    expectedText: 'read a short link',
    reachState: app => searchFor(app, 'https://maps.app.goo.gl/AbC123'),
  },
  {
    name: 'house-number',
    expectedText: 'Number 9999',
    reachState: app => searchFor(app, '9999 Alder Street'),
  },
  {
    name: 'other-town',
    expectedText: 'Check that this is the right town',
    reachState: app => searchFor(app, '88 Alder Street, Brookline'),
  },
  {
    name: 'empty',
    expectedText: 'No places found',
    reachState: app => searchFor(app, 'planetarium'),
  },
  {
    name: 'loading',
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests('/places');
      await searchFor(app, 'pharmacy');
    },
  },
  {
    name: 'error',
    expectedText: 'Retry',
    async reachState(app) {
      await app.failRequests('/places');
      await searchFor(app, 'pharmacy');
    },
  },
  {
    name: 'offline',
    expectedText: 'Showing results from 3 minutes ago',
    async reachState(app) {
      await searchFor(app, 'pharmacy');
      await app.setOnline(false);
      await app.advanceSeconds(180);
    },
  },
  {
    name: 'outside-coverage',
    launchOptions: { position: UNMAPPED_POSITION },
    expectedText: 'can’t search here',
    reachState: app => searchFor(app, 'pharmacy'),
  },
  {
    name: 'no-permission',
    launchOptions: { permissionStatus: 'blocked' },
    expectedText: 'Open Settings',
    reachState: app => searchFor(app, 'pharmacy'),
  },
  {
    name: 'offline-without-results',
    expectedText: /offline/i,
    async reachState(app) {
      await app.setOnline(false);
      await searchFor(app, 'pharmacy');
    },
  },
  {
    name: 'waiting-for-location',
    launchOptions: { hasGpsSignal: false },
    expectedText: 'Finding your location',
    reachState: app => searchFor(app, 'pharmacy'),
  },
  {
    name: 'long-names',
    expectedText: LONG_NAME,
    async reachState(app) {
      await app.editResponses<PlaceSearchResponse>(/search$/, body => ({
        ...body,
        places: body.places.map(place => ({ ...place, name: LONG_NAME })),
      }));
      await searchFor(app, 'pharmacy');
    },
  },
];
