import { SAMPLE_START } from '../../dev/sample-region/landmarks';
import { choosePlace, openRoutesTo, searchFor } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

const UNMAPPED_POSITION = { lat: 10, lon: 20 };
/** About 60 m east of the start. */
const NEARBY_POSITION = {
  lat: SAMPLE_START.lat + 0.0001,
  lon: SAMPLE_START.lon + 0.0007,
};

async function moveNearby(app: AppDriver): Promise<void> {
  await app.runInPage(
    ({ platform }, position) => platform.location.moveTo(position),
    NEARBY_POSITION
  );
  await app.advanceSeconds(1);
}

async function loseGpsSignal(app: AppDriver): Promise<void> {
  await app.runInPage(({ platform }) => platform.location.setAccuracyM(null));
  await app.advanceSeconds(25);
}

async function startWalk(app: AppDriver): Promise<void> {
  await openRoutesTo(app, 'Central Station');
  await app.pressButton('Start');
  await app.advanceSeconds(6);
  await app.openScreen('Tabs');
}

async function saveRiversideChemist(app: AppDriver): Promise<void> {
  await searchFor(app, 'pharmacy');
  await app.pressButton('Save, Riverside Chemist');
  await app.pressButton('Dismiss');
  await app.pressButton('Back');
}

async function selectTransitRoute(app: AppDriver): Promise<void> {
  await openRoutesTo(app, 'Riverside Chemist');
  await app.pressControl('radio', /on foot/);
}

/** The sample town is too small and too well connected to produce `code`. */
function createRouteErrorScene(
  name: string,
  code: string,
  expectedText: string
): Scene {
  return {
    name,
    expectedText,
    async reachState(app) {
      await app.page.route('**/api/routes', route =>
        route.fulfill({ status: 422, json: { error: { code, message: code } } })
      );
      await openRoutesTo(app, 'Riverside Chemist');
    },
  };
}

const homeScenes: Scene[] = [
  { name: 'home', expectedText: '412 Alder Street' },
  {
    name: 'home-journey',
    expectedText: 'Return to journey',
    async reachState(app) {
      await app.pressButton('No cane paired');
      await app.pressButton('Scan for canes');
      await app.pressButton('Pair Smart Cane');
      await app.pressButton('Back');
      await saveRiversideChemist(app);
      await startWalk(app);
    },
  },
  {
    name: 'home-resume',
    expectedText: 'Resume',
    async reachState(app) {
      await startWalk(app);
      await app.restartApp();
    },
  },
  {
    name: 'home-waiting',
    launchOptions: { hasGpsSignal: false },
    expectedText: 'Finding your location',
  },
  {
    name: 'home-no-permission',
    launchOptions: { permissionStatus: 'denied' },
    expectedText: 'Allow location',
  },
  {
    name: 'home-approximate',
    expectedText: 'Precise location is off',
    reachState: app =>
      app.runInPage(({ setPermission }) =>
        setPermission('location', 'approximate')
      ),
  },
  {
    name: 'home-outside-coverage',
    launchOptions: { position: UNMAPPED_POSITION },
    expectedText: 'No map here yet',
  },
  {
    name: 'home-no-signal',
    expectedText: 'Waiting for a GPS signal',
    reachState: loseGpsSignal,
  },
  {
    name: 'home-offline',
    expectedText: 'Last known address',
    async reachState(app) {
      await app.setOnline(false);
      await moveNearby(app);
    },
  },
  {
    name: 'home-error',
    expectedText: 'The address didn’t load',
    async reachState(app) {
      await app.failRequests('/places');
      await moveNearby(app);
    },
  },
];

const searchScenes: Scene[] = [
  {
    name: 'search',
    expectedText: '5 places, nearest first',
    reachState: app => searchFor(app, 'pharmacy'),
  },
  {
    name: 'search-intro',
    expectedText: 'Find a place',
    reachState: app => app.pressButton('Where to?'),
  },
  {
    name: 'search-recents',
    expectedText: 'Recent destinations',
    async reachState(app) {
      await startWalk(app);
      await app.pressButton('Where to?');
    },
  },
  {
    name: 'search-saved',
    expectedText: 'Saved places',
    async reachState(app) {
      await saveRiversideChemist(app);
      await searchFor(app, 'chemist');
    },
  },
  {
    name: 'search-house-number',
    expectedText: 'Number 9999',
    reachState: app => searchFor(app, '9999 Alder Street'),
  },
  {
    name: 'search-empty',
    expectedText: 'No places found',
    reachState: app => searchFor(app, 'planetarium'),
  },
  {
    name: 'search-loading',
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests('/places');
      await searchFor(app, 'pharmacy');
    },
  },
  {
    name: 'search-error',
    expectedText: 'Retry',
    async reachState(app) {
      await app.failRequests('/places');
      await searchFor(app, 'pharmacy');
    },
  },
  {
    name: 'search-offline',
    expectedText: 'Showing results from 3 minutes ago',
    async reachState(app) {
      await searchFor(app, 'pharmacy');
      await app.setOnline(false);
      await app.advanceSeconds(180);
    },
  },
  {
    name: 'search-outside-coverage',
    launchOptions: { position: UNMAPPED_POSITION },
    expectedText: 'can’t search here',
    reachState: app => searchFor(app, 'pharmacy'),
  },
  {
    name: 'search-no-permission',
    launchOptions: { permissionStatus: 'blocked' },
    expectedText: 'Open Settings',
    reachState: app => searchFor(app, 'pharmacy'),
  },
];

const routeScenes: Scene[] = [
  {
    name: 'routes',
    expectedText: '3 routes',
    reachState: app => openRoutesTo(app, 'Market Drugs'),
  },
  {
    name: 'routes-transit',
    expectedText: 'Leave',
    reachState: selectTransitRoute,
  },
  {
    name: 'routes-moved',
    expectedText: 'Update routes',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await moveNearby(app);
    },
  },
  {
    name: 'routes-changed',
    expectedText: 'The routes have changed',
    async reachState(app) {
      await selectTransitRoute(app);
      await app.advanceSeconds(240);
      await app.pressButton('Start');
    },
  },
  {
    name: 'routes-loading',
    expectedText: 'Finding routes',
    async reachState(app) {
      await app.stallRequests('/routes');
      await openRoutesTo(app, 'Market Drugs');
    },
  },
  {
    name: 'routes-error',
    expectedText: 'The routes didn’t load',
    async reachState(app) {
      await app.failRequests('/routes');
      await openRoutesTo(app, 'Market Drugs');
    },
  },
  {
    name: 'routes-offline',
    expectedText: 'needs a connection',
    async reachState(app) {
      await searchFor(app, 'pharmacy');
      await app.setOnline(false);
      await choosePlace(app, 'Market Drugs');
    },
  },
  {
    name: 'routes-no-location',
    expectedText: 'Can’t find your location',
    async reachState(app) {
      await loseGpsSignal(app);
      await openRoutesTo(app, 'Market Drugs');
      await app.advanceSeconds(11);
    },
  },
  createRouteErrorScene(
    'routes-already-there',
    'already_at_destination',
    'You are already there'
  ),
  createRouteErrorScene(
    'routes-outside-coverage',
    'outside_coverage',
    'Outside the map'
  ),
  createRouteErrorScene('routes-unreachable', 'unreachable', 'No route found'),
  createRouteErrorScene(
    'routes-too-far',
    'walking_limit_exceeded',
    'Too far to walk'
  ),
  {
    name: 'steps',
    expectedText: 'Walk to Market Drugs',
    async reachState(app) {
      await openRoutesTo(app, 'Market Drugs');
      await app.pressButton('Steps');
    },
  },
  {
    name: 'steps-transit-reading',
    expectedText: 'Get off at',
    async reachState(app) {
      await selectTransitRoute(app);
      await app.pressButton('Steps');
      await app.pressButton('Read aloud');
      await app.advanceSeconds(16);
    },
  },
];

export const scenes: Scene[] = [...homeScenes, ...searchScenes, ...routeScenes];
