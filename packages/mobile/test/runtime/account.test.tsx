import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { sendSignIn } from '../../src/services/auth';
import { RequestError } from '../../src/services/RequestError';
import {
  selectIsSignedIn,
  selectUser,
} from '../../src/store/core/session/slice';
import {
  accountSettingsChanged,
  selectAccountSettings,
} from '../../src/store/core/settings/slice';
import { selectJourneyStatus } from '../../src/store/features/journey/slice';
import { loadNearbyStops } from '../../src/store/features/transit/thunks';
import { deleteAccount } from '../../src/store/workflows/account/deletion';
import {
  expectText,
  getScreenName,
  openScreen,
  pressButtons,
  resumeApp,
  submitCredentials,
  submitForm,
  waitForMailedCode,
} from '../authSteps';
import { pairFakeCane, startSampleJourney } from '../caneSteps';
import {
  delayNextRequest,
  failNextRequest,
  findPlace,
  openRoutesTo,
  recordRequests,
  setOnline,
} from '../navigateSteps';
import { addSavedPlace, getSavedLabels } from '../savedPlaceSteps';
import { setUpTestApi, type TestApp } from '../testApp';

const NEW_PASSWORD = 'a longer passphrase';
const DELETION_BUTTON_NAMES = ['Delete account', 'Delete my account', 'Delete'];

const { launchApp } = setUpTestApi();

/** Launches a signed-out phone whose `email` has an unconfirmed account. */
async function launchSecondPhone(): Promise<TestApp> {
  const firstApp = await launchApp({ isRendered: false });
  await waitForMailedCode(firstApp);
  return launchApp({ email: firstApp.email, isSignedIn: false });
}

async function launchAccountScreen(): Promise<TestApp> {
  const app = await launchApp();
  await openScreen(app, 'Account');
  return app;
}

async function requestCode(
  app: TestApp,
  buttonName = 'E-mail me a code instead'
): Promise<void> {
  await app.pressButton('Sign in');
  await submitForm(app, { 'E-mail': app.email }, buttonName);
  await app.pressButton('Send code');
}

function sendPassword({ email, runtime }: TestApp, password: string) {
  return sendSignIn(runtime.http, { email, password });
}

function getStoredFields(app: TestApp): Record<string, Record<string, string>> {
  return Object.fromEntries(
    Object.entries(app.getStoredItems()).map(([key, value]) => [
      key,
      JSON.parse(value),
    ])
  );
}

describe('password forms', () => {
  it('sends the device locale at sign-up', async () => {
    const app = await launchApp({ isSignedIn: false, locale: 'en-US' });

    await submitCredentials(app, 'Create account');

    expect(selectAccountSettings(app.getState()).units).toBe('imperial');
  });

  it('shows each invalid field and sends nothing', async () => {
    const app = await launchApp({ isSignedIn: false });
    const requests = recordRequests(app, '/auth/sign-up');

    await submitCredentials(app, 'Create account', {
      email: 'name',
      password: 'short',
    });

    expectText(/^Enter an e-mail address/);
    expectText('Use 8 to 128 characters.');
    expect(requests).toEqual([]);
  });

  it('prefills sign-in with an already registered address', async () => {
    const app = await launchSecondPhone();
    await submitCredentials(app, 'Create account');

    await app.pressButton('Sign in instead');
    await submitForm(app, { Password: TEST_PASSWORD }, 'Sign in');

    expect(selectIsSignedIn(app.getState())).toBe(true);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const app = await launchSecondPhone();

    await submitCredentials(app, 'Sign in', {
      email: ` ${app.email.toUpperCase()} `,
    });

    expect(selectUser(app.getState())?.email).toBe(app.email);
  });

  it('accepts the correct password after an incorrect one', async () => {
    const app = await launchSecondPhone();
    await submitCredentials(app, 'Sign in', { password: NEW_PASSWORD });
    expectText('That e-mail or password is not right.');

    await submitForm(app, { Password: TEST_PASSWORD }, 'Sign in');

    expect(selectIsSignedIn(app.getState())).toBe(true);
  });

  it.each([
    ['offline', /^Can’t reach Shoreline/],
    ['rate_limited', /^Too many tries/],
  ] as const)(
    'explains %s and keeps the input',
    async (errorCode, expectedText) => {
      const app = await launchApp({ isSignedIn: false });
      failNextRequest(app, '/auth/sign-up', errorCode);
      await submitCredentials(app, 'Create account');
      expectText(expectedText);

      await app.pressButton('Create account');

      expect(selectIsSignedIn(app.getState())).toBe(true);
    }
  );

  it('rounds the delay of a rate limit up to minutes', async () => {
    const app = await launchApp({ isSignedIn: false });
    jest
      .spyOn(app.runtime.http, 'post')
      .mockRejectedValue(new RequestError('rate_limited', 61));

    await submitCredentials(app, 'Sign in');

    expectText('Too many tries. Try again in 2 minutes.');
  });

  it('does not retry a sign-up after a timeout', async () => {
    const app = await launchApp({ isSignedIn: false });
    const adapter = jest.fn(config =>
      Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config))
    );
    app.runtime.http.defaults.adapter = adapter;

    await submitCredentials(app, 'Create account');
    await app.advanceSeconds(5);

    expect(adapter).toHaveBeenCalledTimes(1);
  });
});

describe('one-time codes', () => {
  it('says that a code sign-in created an account, for a code pasted with spaces', async () => {
    const app = await launchApp({ isSignedIn: false });
    await requestCode(app);
    const code = await waitForMailedCode(app);

    await submitForm(
      app,
      { 'Sign-in code': ` ${code.slice(0, 3)} ${code.slice(3)}\n` },
      'Sign in'
    );

    expectText('This is a new account');
  });

  it('accepts a resent code after a wrong one', async () => {
    const app = await launchApp({ isSignedIn: false });
    await requestCode(app);
    const wrongCode =
      (await waitForMailedCode(app)) === '000000' ? '111111' : '000000';
    await submitForm(app, { 'Sign-in code': wrongCode }, 'Sign in');
    expectText(/^That code is not right/);

    await app.pressButton('Send a new code');
    await submitForm(
      app,
      { 'Sign-in code': await waitForMailedCode(app, 2) },
      'Sign in'
    );

    expect(selectIsSignedIn(app.getState())).toBe(true);
  });

  it('resets a forgotten password', async () => {
    const app = await launchSecondPhone();
    await requestCode(app, 'Forgot password?');
    const code = await waitForMailedCode(app, 2);

    await submitForm(
      app,
      { 'Reset code': code, 'New password': NEW_PASSWORD },
      'Save password'
    );

    expect(getScreenName(app)).toBe('FirstUse');
    expect(await sendPassword(app, NEW_PASSWORD)).toHaveProperty('token');
  });

  it('asks for a new password after a code sign-in to an unconfirmed address', async () => {
    const app = await launchSecondPhone();
    await requestCode(app);
    await submitForm(
      app,
      { 'Sign-in code': await waitForMailedCode(app, 2) },
      'Sign in'
    );

    await submitForm(app, { 'New password': NEW_PASSWORD }, 'Save password');

    expect(getScreenName(app)).toBe('FirstUse');
    expect(await sendPassword(app, NEW_PASSWORD)).toHaveProperty('token');
  });

  it('confirms the address right after sign-up', async () => {
    const app = await launchApp({ isSignedIn: false });
    await submitCredentials(app, 'Create account');

    await submitForm(
      app,
      { 'Confirmation code': await waitForMailedCode(app) },
      'Confirm'
    );

    expect(selectUser(app.getState())?.isEmailConfirmed).toBe(true);
    expectText('Your own skills come first');
  });

  it('deletes a new account whose address was mistyped', async () => {
    const app = await launchApp({ isSignedIn: false });
    await submitCredentials(app, 'Create account');

    await pressButtons(app, 'Wrong address?', 'Start again');

    expectText('Your account is deleted');
  });

  it('keeps an account that another phone confirmed after "Wrong address?"', async () => {
    const app = await launchApp({ isSignedIn: false });
    await submitCredentials(app, 'Create account');
    await app.runtime.http.post('/account/email-confirmation', {
      code: await waitForMailedCode(app),
    });

    await pressButtons(app, 'Wrong address?', 'Start again');

    expectText(/^It has been confirmed or used on another phone/);
  });

  it('confirms the address later from Account', async () => {
    const app = await launchAccountScreen();
    await waitForMailedCode(app);
    await app.pressButton('Confirm your e-mail');

    await submitForm(
      app,
      { 'Confirmation code': await waitForMailedCode(app, 2) },
      'Confirm'
    );

    expect(
      screen.getByLabelText(`Signed in as ${app.email}, E-mail confirmed`)
    ).toBeOnTheScreen();
  });
});

describe('password change', () => {
  it('requires the current password', async () => {
    const app = await launchAccountScreen();
    await app.pressButton('Change password');
    await submitForm(
      app,
      { 'Current password': 'wrong', 'New password': NEW_PASSWORD },
      'Save password'
    );
    expectText('That is not your current password.');

    await submitForm(
      app,
      { 'Current password': TEST_PASSWORD },
      'Save password'
    );

    expect(getScreenName(app)).toBe('Account');
    expect(await sendPassword(app, NEW_PASSWORD)).toHaveProperty('token');
  });
});

describe('sign-out', () => {
  it('explains a 401, also after a restart', async () => {
    const app = await launchApp();
    await app.runAction(() => app.runtime.http.post('/auth/sign-out'));
    await resumeApp(app);
    await app.runtime.flushStorage();

    await app.restartApp();

    expectText('Please sign in again');
  });

  it('ends a journey and works offline', async () => {
    const app = await launchApp();
    await openRoutesTo(app, 'Market Drugs');
    await app.pressButton(/^Start/);
    await setOnline(app, false);
    await openScreen(app, 'Account');

    await pressButtons(app, 'Sign out', 'Sign out');

    expectText('You are signed out');
    expect(selectJourneyStatus(app.getState())).toBe('idle');
    expect(await app.platform.secureStorage.getToken()).toBeNull();
  });

  it('does not wait for a slow server', async () => {
    const app = await launchAccountScreen();
    delayNextRequest(app, '/auth/sign-out');

    await pressButtons(app, 'Sign out', 'Sign out');

    expect(getScreenName(app)).toBe('Welcome');
    expect(await app.platform.secureStorage.getToken()).toBeNull();
  });
});

describe('account deletion', () => {
  it('deletes the account after confirmation and signs out', async () => {
    const app = await launchAccountScreen();

    await pressButtons(app, ...DELETION_BUTTON_NAMES);

    expectText('Your account is deleted');
    await expect(sendPassword(app, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('explains that the subscription is cancelled in the store', async () => {
    const app = await launchAccountScreen();

    await app.pressButton('Delete account');

    expectText(/^Cancel your subscription in /);
  });

  it('leaves storage as it is after a fresh install', async () => {
    const freshApp = await launchApp({ isRendered: false, isSignedIn: false });
    await freshApp.runtime.flushStorage();
    const app = await launchApp({ isRendered: false });
    await addSavedPlace(app, await findPlace(app, 'Market Drugs'));
    await pairFakeCane(app);
    await startSampleJourney(app);
    await app.dispatch(loadNearbyStops());
    app.dispatch(accountSettingsChanged({ speechRate: 1.7 }));
    await app.advanceSeconds(5);

    await app.dispatch(deleteAccount());

    const expectedFields = getStoredFields(freshApp);
    expectedFields['persist:session'].endReason = '"accountDeleted"';
    expect(getStoredFields(app)).toEqual(expectedFields);
  });

  it('keeps the session and local data when the server is unreachable', async () => {
    const app = await launchAccountScreen();
    await addSavedPlace(app, await findPlace(app, 'Market Drugs'));
    await setOnline(app, false);

    await pressButtons(app, ...DELETION_BUTTON_NAMES);

    expectText(/^Can’t reach Shoreline/);
    expect(getSavedLabels(app)).toEqual(['Market Drugs']);
  });

  it('says that the account remains when the session was revoked', async () => {
    const app = await launchAccountScreen();
    await app.runAction(() => app.runtime.http.post('/auth/sign-out'));

    await pressButtons(app, ...DELETION_BUTTON_NAMES);

    expectText('Your account was not deleted');
  });

  it('erases the phone when an earlier request already deleted the account', async () => {
    const app = await launchAccountScreen();
    await app.runAction(() => app.runtime.http.delete('/account'));

    await pressButtons(app, ...DELETION_BUTTON_NAMES);

    expect(JSON.stringify(app.getStoredItems())).not.toContain(app.email);
  });
});
