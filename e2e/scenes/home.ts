import { pairCane } from '../steps/cane';
import { startWalkAndOpenHome } from '../steps/guidance';
import {
  loseGpsSignal,
  moveNearby,
  UNMAPPED_POSITION,
} from '../steps/location';
import { openSavedPlaces } from '../steps/saved';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'new-account', expectedText: '412 Alder Street' },
  {
    name: 'journey',
    expectedText: 'Return to journey',
    reachState: startWalkAndOpenHome,
  },
  {
    name: 'resume',
    expectedText: 'Resume',
    async reachState(app) {
      await startWalkAndOpenHome(app);
      await app.restartApp();
    },
  },
  {
    name: 'waiting',
    launchOptions: { hasGpsSignal: false },
    expectedText: 'Finding your location',
  },
  {
    name: 'no-permission',
    launchOptions: { permissionStatus: 'denied' },
    expectedText: 'Continue',
  },
  {
    name: 'approximate',
    expectedText: 'Precise location is off',
    reachState: app =>
      app.runInPage(({ setPermission }) =>
        setPermission('location', 'approximate')
      ),
  },
  {
    name: 'outside-coverage',
    launchOptions: { position: UNMAPPED_POSITION },
    expectedText: 'No map here yet',
  },
  {
    name: 'no-signal',
    expectedText: 'Waiting for a GPS signal',
    reachState: loseGpsSignal,
  },
  {
    name: 'offline',
    expectedText: 'Last known address',
    async reachState(app) {
      await app.setOnline(false);
      await moveNearby(app);
    },
  },
  {
    name: 'error',
    expectedText: 'Your current address didn’t load',
    async reachState(app) {
      await app.failRequests('/places');
      await moveNearby(app);
    },
  },
  {
    name: 'shortcuts',
    expectedText: 'Cane connected',
    async reachState(app) {
      await pairCane(app);
      await app.pressButton('Back');
      await openSavedPlaces(app);
      await app.openTab('Navigate');
    },
  },
  {
    name: 'screen-reader',
    expectedText: '412 Alder Street',
    reachState: app => app.enableScreenReader(),
  },
];
