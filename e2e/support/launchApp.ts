import type { Page } from '@playwright/test';
import type { Coordinates, SubscriptionStatus } from '@shoreline/shared';
import { TEST_PASSWORD } from '../../dev/api/testLogins';
import type { LaunchOptions } from '../../dev/preview/launchOptions';
import { AppDriver } from './appDriver';

/** A fixed start makes departures and screenshots repeatable. */
export const START_TIME_MS = Date.parse('2027-03-02T08:02:00Z');

/** Makes each address unique within the worker's database. */
let launchCount = 0;

export interface AppLaunchOptions extends Partial<
  Pick<LaunchOptions, 'os' | 'locale' | 'map' | 'nowMs' | 'permissionStatus'>
> {
  /** When true, the default, the app starts on Home with a new account. */
  isSignedIn?: boolean;
  subscriptionStatus?: SubscriptionStatus;
  position?: Coordinates;
  /** When false, no location fix arrives. */
  hasGpsSignal?: boolean;
}

export async function launchApp(
  page: Page,
  {
    isSignedIn = true,
    subscriptionStatus = 'trial',
    hasGpsSignal = true,
    position,
    ...options
  }: AppLaunchOptions = {}
): Promise<AppDriver> {
  launchCount += 1;
  const email = `user${launchCount}@shoreline.test`;
  const app = new AppDriver(page, email);
  await app.installApp({
    nowMs: START_TIME_MS,
    permissionStatus: 'granted',
    map: 'plain',
    ...position,
    ...options,
  });

  if (!hasGpsSignal)
    await app.runInPage(({ platform }) => platform.location.setAccuracyM(null));
  if (isSignedIn) {
    await app.runInPage(
      async ({ runtime, devApi, openSession }, { status, ...credentials }) => {
        const { data } = await runtime.http.post('/auth/sign-up', credentials);
        await devApi.put('/subscription', { email: credentials.email, status });
        await openSession(data);
      },
      { email, password: TEST_PASSWORD, status: subscriptionStatus }
    );
  }
  // Delivers the first location fix.
  await app.advanceSeconds(1);
  return app;
}
