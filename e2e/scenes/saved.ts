import type { SyncRequest } from '@shoreline/shared';
import { TEST_PASSWORD } from '../../dev/api/testLogins';
import { openSavedPlaces } from '../steps/saved';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

async function openMenu(app: AppDriver): Promise<void> {
  await openSavedPlaces(app);
  await app.pressButton('More actions, Home');
}

async function openForm(app: AppDriver): Promise<void> {
  await openMenu(app);
  await app.pressButton('Edit note');
}

async function signUpAndOpenTab(app: AppDriver): Promise<void> {
  await app.runInPage(
    async ({ runtime, signIn }, credentials) => {
      await runtime.http.post('/auth/sign-up', credentials);
      await signIn(credentials);
    },
    { email: app.email, password: TEST_PASSWORD }
  );
  await app.openTab('Saved');
}

/** Changes the note of Home on the server while its form is open, then submits another note. */
async function createConflict(app: AppDriver): Promise<void> {
  await openForm(app);
  await app.runInPage(async ({ runtime: { http, store } }) => {
    const base = store
      .getState()
      .savedPlaces.syncedRecords.find(({ label }) => label === 'Home');
    const details = { note: 'Ramp closed, use the other door' };
    const operation = {
      type: 'editPlace',
      placeId: base?.placeId,
      details,
      base,
    };
    await http.post('/sync', {
      changes: [{ id: crypto.randomUUID(), operation }],
    });
  });
  await app.fillField('Note', 'Ring twice');
  await app.pressButton('Save');
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    reachState: app => app.openTab('Saved'),
    expectedText: 'No saved places yet. Use Explore or Search to add one.',
  },
  {
    name: 'loading',
    launchOptions: { isSignedIn: false },
    expectedText: 'Loading',
    async reachState(app) {
      await app.stallRequests('/sync');
      await signUpAndOpenTab(app);
    },
  },
  {
    name: 'error',
    launchOptions: { isSignedIn: false },
    expectedText: 'Something went wrong on our side',
    async reachState(app) {
      await app.failRequests('/sync');
      await signUpAndOpenTab(app);
    },
  },
  {
    name: 'list',
    reachState: openSavedPlaces,
    expectedText: 'Use the side door',
  },
  { name: 'menu', reachState: openMenu, expectedText: 'Share' },
  {
    name: 'deleted-offline',
    expectedText: 'Saved on this phone',
    async reachState(app) {
      await openMenu(app);
      await app.setOnline(false);
      await app.pressButton('Delete');
    },
  },
  {
    name: 'conflict',
    reachState: createConflict,
    expectedText: 'Two notes for Home',
  },
  {
    name: 'conflict-menu',
    expectedText: 'Keep both',
    async reachState(app) {
      await createConflict(app);
      await app.pressButton('Choose');
    },
  },
  {
    name: 'rejected',
    expectedText: 'no room for',
    async reachState(app) {
      await app.page.route('**/api/sync', async route => {
        const { changes }: SyncRequest = route.request().postDataJSON();
        const response = await route.fetch({ postData: { changes: [] } });
        const rejectedChangeIds = changes.map(({ id }) => id);
        await route.fulfill({
          json: { ...(await response.json()), rejectedChangeIds },
        });
      });
      await app.openTab('Saved');
      await app.pressButton('Save current location');
    },
  },
  {
    name: 'location-offline',
    expectedText: 'no address yet',
    async reachState(app) {
      await openSavedPlaces(app);
      await app.setOnline(false);
      await app.pressButton('Save current location');
    },
  },
  {
    name: 'location-inaccurate',
    expectedText: 'could be off by',
    async reachState(app) {
      await openSavedPlaces(app);
      await app.setGpsAccuracy(500);
      await app.advanceSeconds(2);
      await app.pressButton('Save current location');
      await app.advanceSeconds(10);
    },
  },
  {
    name: 'signed-out',
    expectedText: 'You are signed out',
    async reachState(app) {
      await openSavedPlaces(app);
      await app.pressButton(/^Home, /);
      await app.pressButton(/^Start/);
      await app.runInPage(async ({ runtime }) => {
        await runtime.http.post('/auth/sign-out');
      });
      await app.openScreen('Tabs', { screen: 'Saved' });
    },
  },
  { name: 'form', reachState: openForm, expectedText: 'Edit place' },
  {
    name: 'form-invalid',
    expectedText: 'Enter a name',
    async reachState(app) {
      await openForm(app);
      await app.fillField('Name', ' ');
      await app.pressButton('Save');
    },
  },
  {
    name: 'form-discard',
    expectedText: 'Discard your changes?',
    async reachState(app) {
      await openForm(app);
      await app.fillField('Note', 'Ring twice');
      await app.pressButton('Back');
    },
  },
];
