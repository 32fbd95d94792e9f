import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/api/testLogins';
import { FRESH_INSTALL, submitCredentials } from '../steps/auth';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

/** Resolves to the confirmation code, once it is mailed. */
async function registerAddress(app: AppDriver): Promise<string> {
  await app.page.request.post('/api/auth/sign-up', {
    data: { email: app.email, password: TEST_PASSWORD },
  });
  return app.getMailedCode();
}

async function requestCode(
  app: AppDriver,
  buttonName = 'E-mail me a code instead'
): Promise<void> {
  await app.pressButton('Sign in');
  await app.fillField('E-mail', app.email);
  await app.pressButton(buttonName);
  await app.pressButton('Send code');
}

const signedOutScenes: Scene[] = [
  { name: 'welcome', expectedText: 'Go where you want to go.' },
  {
    name: 'sign-up',
    expectedText: 'At least 8 characters.',
    reachState: app => app.pressButton('Create account'),
  },
  {
    name: 'sign-up-invalid',
    expectedText: 'Use 8 to 128 characters.',
    async reachState(app) {
      await app.pressButton('Create account');
      await app.fillField('E-mail', 'name.example.com');
      await app.pressButton('Create account');
    },
  },
  {
    name: 'sign-up-taken',
    expectedText: 'Sign in instead',
    async reachState(app) {
      await registerAddress(app);
      await submitCredentials(app, 'Create account');
    },
  },
  {
    name: 'sign-in',
    expectedText: 'Forgot password?',
    reachState: app => app.pressButton('Sign in'),
  },
  {
    name: 'sign-in-wrong',
    expectedText: 'That e-mail or password is not right.',
    reachState: app => submitCredentials(app, 'Sign in'),
  },
  {
    name: 'sign-in-offline',
    expectedText: 'Can’t reach Shoreline.',
    async reachState(app) {
      await app.setOnline(false);
      await submitCredentials(app, 'Sign in');
    },
  },
  {
    name: 'code-request',
    expectedText: 'Send code',
    reachState: app =>
      app.openScreen('RequestCode', { purpose: 'sign_in', email: '' }),
  },
  {
    name: 'code-wrong',
    expectedText: 'That code is not right',
    async reachState(app) {
      await app.openScreen('EnterCode', { email: app.email });
      await app.fillField('Sign-in code', '482913');
      await app.pressButton('Sign in');
    },
  },
  {
    name: 'code-resent',
    expectedText: 'We sent a new code.',
    async reachState(app) {
      await requestCode(app);
      await app.pressButton('Send a new code');
    },
  },
  {
    name: 'account-created',
    expectedText: 'This is a new account',
    async reachState(app) {
      await requestCode(app);
      await app.fillField('Sign-in code', await app.getMailedCode());
      await app.pressButton('Sign in');
    },
  },
  {
    name: 'password-reset',
    expectedText: 'Save password',
    reachState: app => requestCode(app, 'Forgot password?'),
  },
  {
    name: 'new-password',
    expectedText: 'Choose a new password',
    async reachState(app) {
      const confirmationCode = await registerAddress(app);
      await requestCode(app);
      await expect.poll(() => app.getMailedCode()).not.toBe(confirmationCode);
      await app.fillField('Sign-in code', await app.getMailedCode());
      await app.pressButton('Sign in');
    },
  },
  {
    name: 'confirm-email',
    expectedText: 'Do this later',
    reachState: app => submitCredentials(app, 'Create account'),
  },
];

export const scenes: Scene[] = [
  ...signedOutScenes.map(scene => ({ ...scene, launchOptions: FRESH_INSTALL })),
  {
    name: 'session-expired',
    expectedText: 'Please sign in again',
    async reachState(app) {
      await app.runInPage(async ({ runtime }) => {
        await runtime.http.post('/auth/sign-out');
      });
      await app.openScreen('Account');
    },
  },
];
