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
