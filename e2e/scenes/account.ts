import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

/** Opens Account, then presses `buttonNames` in order. */
async function openAccount(
  app: AppDriver,
  ...buttonNames: string[]
): Promise<void> {
  await app.openScreen('Account');
  for (const name of buttonNames) await app.pressButton(name);
}

const DELETION_BUTTON_NAMES = ['Delete account', 'Delete my account'];

export const scenes: Scene[] = [
  {
    name: 'unconfirmed',
    expectedText: 'Not confirmed',
    reachState: app => openAccount(app),
  },
  {
    name: 'confirm-email',
    expectedText: 'Send a new code',
    reachState: app => openAccount(app, 'Confirm your e-mail'),
  },
  {
    name: 'confirmed',
    expectedText: 'E-mail confirmed',
    async reachState(app) {
      await openAccount(app);
      await app.openScreen('ConfirmEmail');
      await app.fillField('Confirmation code', await app.getMailedCode());
      await app.pressButton('Confirm');
    },
  },
  {
    name: 'change-password',
    expectedText: 'Save password',
    reachState: app => openAccount(app, 'Change password'),
  },
  {
    name: 'sign-out',
    expectedText: 'Sign out?',
    reachState: app => openAccount(app, 'Sign out'),
  },
  {
    name: 'signed-out',
    expectedText: 'You are signed out',
    reachState: app => openAccount(app, 'Sign out', 'Sign out'),
  },
  {
    name: 'deletion',
    expectedText: 'Delete my account',
    reachState: app => openAccount(app, 'Delete account'),
  },
  {
    name: 'deletion-dialog',
    expectedText: 'Delete your account?',
    reachState: app => openAccount(app, ...DELETION_BUTTON_NAMES),
  },
  {
    name: 'deletion-offline',
    expectedText: 'Can’t reach Shoreline.',
    async reachState(app) {
      await app.setOnline(false);
      await openAccount(app, ...DELETION_BUTTON_NAMES, 'Delete');
    },
  },
  {
    name: 'deletion-unconfirmed',
    expectedText: 'Deletion is not confirmed yet',
    async reachState(app) {
      await app.failRequests('/account');
      await app.failRequests('/auth/account-status');
      await openAccount(app, ...DELETION_BUTTON_NAMES, 'Delete');
    },
  },
  {
    name: 'deletion-signed-out',
    expectedText: 'Sign in again, then delete it.',
    async reachState(app) {
      await openAccount(app, ...DELETION_BUTTON_NAMES);
      await app.runInPage(async ({ runtime }) => {
        await runtime.http.post('/auth/sign-out');
      });
      await app.pressButton('Delete');
    },
  },
  {
    name: 'deleted',
    expectedText: 'Your account is deleted',
    reachState: app => openAccount(app, ...DELETION_BUTTON_NAMES, 'Delete'),
  },
];
