import { TEST_PASSWORD } from '../../dev/api/testLogins';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

const SAMPLE_PLACES = [
  {
    query: '47 Orchard Hill',
    label: 'Home',
    note: 'Gate on the left, then three steps up',
  },
  { query: 'Northfield Software', label: 'Work', note: 'Use the side door' },
  { query: 'Juniper Café', label: 'Juniper Café', note: '' },
];

/** Saves SAMPLE_PLACES on the server, as another phone would, and opens the list. */
async function openList(app: AppDriver): Promise<void> {
  await app.runInPage(async ({ platform, runtime: { http } }, samples) => {
    for (const { query, label, note } of samples) {
      const { data } = await http.get('/places/search', {
        params: { q: query, ...platform.location.getPosition() },
      });
      const id = crypto.randomUUID();
      const savedPlace = { id, place: data.places[0], label, note };
      await http.post('/sync', {
        changes: [{ id, operation: { type: 'savePlace', savedPlace } }],
      });
    }
  }, SAMPLE_PLACES);
  await app.openTab('Saved');
}

async function openMenu(app: AppDriver): Promise<void> {
  await openList(app);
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
    expectedText: 'Your places didn’t load',
    async reachState(app) {
      await app.failRequests('/sync');
      await signUpAndOpenTab(app);
    },
  },
  { name: 'list', reachState: openList, expectedText: 'Use the side door' },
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
