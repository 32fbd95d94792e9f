import { offsetCoordinates } from '@shoreline/shared';
import {
  SAMPLE_START,
  SAMPLE_START_HEADING_DEG,
} from '../../dev/sample-region/landmarks';
import { UNMAPPED_POSITION } from '../steps/location';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

const NEAR_CAFE = offsetCoordinates(SAMPLE_START, 35, SAMPLE_START_HEADING_DEG);

function openExplore(app: AppDriver): Promise<void> {
  return app.openTab('Explore');
}

async function turnExploreOn(app: AppDriver): Promise<void> {
  await openExplore(app);
  await app.pressControl('switch', /^Announce as I walk/);
}

export const scenes: Scene[] = [
  {
    name: 'on',
    launchOptions: { position: NEAR_CAFE },
    expectedText: /^5th Avenue in/,
    reachState: turnExploreOn,
  },
  {
    name: 'intersection',
    expectedText: 'Streets from its center',
    async reachState(app) {
      await openExplore(app);
      await app.pressButton(/^5th Avenue in/);
    },
  },
  {
    name: 'weak-signal',
    expectedText: 'Weak GPS signal',
    async reachState(app) {
      await turnExploreOn(app);
      await app.runInPage(({ platform }) => platform.location.setAccuracyM(50));
      await app.advanceSeconds(10);
    },
  },
  {
    name: 'no-signal',
    expectedText: 'where you were 3 minutes ago',
    async reachState(app) {
      await turnExploreOn(app);
      await app.runInPage(({ platform }) =>
        platform.location.setAccuracyM(null)
      );
      await app.advanceSeconds(180);
    },
  },
  {
    name: 'switched-off',
    expectedText: /^Explore is off, because/,
    async reachState(app) {
      await turnExploreOn(app);
      await app.runInPage(({ platform }) => platform.clock.skipTime(3_600_000));
      await app.advanceSeconds(10);
    },
  },
  {
    name: 'place-saved',
    expectedText: 'Saved, Juniper Café',
    async reachState(app) {
      await openExplore(app);
      await app.pressButton('Save, Juniper Café');
    },
  },
  {
    name: 'unknown-heading',
    expectedText: /· east$/,
    async reachState(app) {
      await app.runInPage(({ platform }) =>
        platform.compass.setHeadingDeg(null)
      );
      await openExplore(app);
    },
  },
  {
    name: 'screen-reader',
    expectedText: 'Update list',
    async reachState(app) {
      await openExplore(app);
      await app.enableScreenReader();
    },
  },
  {
    name: 'no-background-location',
    expectedText: 'To hear places while locked',
    async reachState(app) {
      await app.runInPage(({ setPermission }) =>
        setPermission('backgroundLocation', 'blocked')
      );
      await turnExploreOn(app);
    },
  },
  {
    name: 'loading',
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests('/places/nearby');
      await openExplore(app);
    },
  },
  {
    name: 'empty',
    expectedText: 'No places within 100 meters',
    async reachState(app) {
      await app.page.route('**/places/nearby*', route =>
        route.fulfill({
          json: { places: [], streets: { intersections: [], blocks: [] } },
        })
      );
      await openExplore(app);
    },
  },
  {
    name: 'filtered-out',
    expectedText: 'No places in these categories',
    async reachState(app) {
      await openExplore(app);
      for (const name of [
        'Services',
        'Leisure',
        'Transit',
        'Money',
        'Shops',
        'Food',
      ])
        await app.pressControl('checkbox', name);
    },
  },
  {
    name: 'error',
    expectedText: 'Retry',
    async reachState(app) {
      await app.failRequests('/places/nearby');
      await openExplore(app);
    },
  },
  {
    name: 'offline',
    expectedText: 'Showing places from 3 minutes ago',
    async reachState(app) {
      await openExplore(app);
      await app.advanceSeconds(180);
      await app.setOnline(false);
    },
  },
  {
    name: 'offline-without-places',
    expectedText: 'Offline',
    async reachState(app) {
      await app.setOnline(false);
      await openExplore(app);
    },
  },
  {
    name: 'outside-coverage',
    launchOptions: { position: UNMAPPED_POSITION },
    reachState: openExplore,
    expectedText: 'No map here yet',
  },
  {
    name: 'waiting-for-location',
    launchOptions: { hasGpsSignal: false },
    reachState: openExplore,
    expectedText: /location/,
  },
  {
    name: 'location-refused',
    launchOptions: { permissionStatus: 'blocked' },
    reachState: openExplore,
    expectedText: 'Open Settings',
  },
  {
    name: 'subscription-needed',
    launchOptions: { subscriptionStatus: 'expired' },
    reachState: openExplore,
    expectedText: 'Explore needs a subscription',
  },
  {
    name: 'categories',
    expectedText: 'Explore categories',
    async reachState(app) {
      await app.openScreen('ExploreCategories');
      await app.pressControl('switch', /^Money/);
    },
  },
];
