import { TEST_PASSWORD } from '../../dev/api/testLogins';
import type { AppDriver } from '../support/appDriver';
import type { AppLaunchOptions } from '../support/launchApp';

export const FRESH_INSTALL: AppLaunchOptions = {
  isSignedIn: false,
  permissionStatus: 'denied',
};

/** Opens the form `name` from Welcome and submits it. */
export async function submitCredentials(
  app: AppDriver,
  name: 'Create account' | 'Sign in'
): Promise<void> {
  await app.pressButton(name);
  await app.fillField('E-mail', app.email);
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton(name);
}

/** Goes from Welcome to the first setup step. */
export async function startSetup(app: AppDriver): Promise<void> {
  await submitCredentials(app, 'Create account');
  await app.pressButton('Do this later');
}
