import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { screen } from '@testing-library/react-native';
import { RequestError } from '../../src/services/RequestError';
import { selectSessionEndReason } from '../../src/store/core/session/slice';
import { speakText } from '../../src/store/core/speech/thunks';
import { selectCane } from '../../src/store/features/cane/slice';
import { selectIsJourneyActive } from '../../src/store/features/journey/slice';
import { setSavedPlaceNote } from '../../src/store/features/savedPlaces/thunks';
import { runWhenEntitled } from '../../src/store/features/subscription/runWhenEntitled';
import { deleteAccount } from '../../src/store/workflows/account/deletion';
import { signOut } from '../../src/store/workflows/account/thunks';
import { endJourney } from '../../src/store/workflows/journey/thunks';
import { pressButtons, resumeApp, setServerSubscription } from '../authSteps';
import { pairFakeCane, startSampleJourney } from '../caneSteps';
import {
  failNextRequest,
  findPlace,
  openRoutesTo,
  setOnline,
} from '../navigateSteps';
import { addSavedPlace } from '../savedPlaceSteps';
import {
  setUpTestApi,
  TEST_START_MS,
  type LaunchOptions,
  type TestApp,
} from '../testApp';

const DAY_MS = 24 * 60 * 60_000;
const PLACE_NAME = 'Harbor Books';
const NOTE = 'Gate code 4711';

const { launchApp } = setUpTestApi();

async function launchWithHome(options?: LaunchOptions) {
  const app = await launchApp({ isRendered: false, ...options });
  const { id } = await addSavedPlace(
    app,
    await findPlace(app, PLACE_NAME),
    'Home'
  );
  await app.runAction(() => app.dispatch(setSavedPlaceNote(id, NOTE)));
  return { app, id };
}

/** Returns those of `texts` that are in memory or in storage. */
async function findRetainedTexts(app: TestApp, texts: string[]) {
  await app.runtime.flushStorage();
  const content = JSON.stringify([app.getState(), app.getStoredItems()]);
  return texts.filter(text => content.includes(text));
}

async function revokeSession(app: TestApp): Promise<void> {
  await app.runtime.http.post('/auth/sign-out');
  await resumeApp(app);
}

async function deleteAccountElsewhere(app: TestApp): Promise<void> {
  const otherApp = await launchApp({ email: app.email, isRendered: false });
  await otherApp.dispatch(deleteAccount());
  await resumeApp(app);
}

it.each<[string, (app: TestApp) => Promise<void>, string]>([
  ['sign-out', app => app.dispatch(signOut()), 'signedOut'],
  ['a 401', revokeSession, 'expired'],
  ['deletion', app => app.dispatch(deleteAccount()), 'accountDeleted'],
  ['deletion on another phone', deleteAccountElsewhere, 'accountDeleted'],
])(
  'leaves no record, result, voice context, speech or notification after %s',
  async (_name, endSession, expectedReason) => {
    const { app } = await launchWithHome();
    await openRoutesTo(app, PLACE_NAME);
    await app.platform.notifications.showAlert({ title: 'Home', body: NOTE });
    app.dispatch(speakText({ text: PLACE_NAME, priority: 'answer' }));
    app.dispatch(speakText({ text: NOTE, priority: 'status' }));

    await endSession(app);
    await app.finishSpeech();

    expect(selectSessionEndReason(app.getState())).toBe(expectedReason);
    expect(await findRetainedTexts(app, [app.email, PLACE_NAME, NOTE])).toEqual(
      []
    );
    expect(app.getSpeech()).not.toContain(NOTE);
    expect(app.platform.notifications.getAlert()).toBeNull();
  }
);

it('shows no Undo bar to the next user', async () => {
  const { email } = await launchApp({ isRendered: false });
  const { app } = await launchWithHome({ isRendered: true });
  await app.openTab('Saved');
  await pressButtons(app, 'More actions, Home', 'Delete');

  await app.signIn({ email, password: TEST_PASSWORD });
  await app.openTab('Saved');

  expect(screen.queryByText('Deleted Home')).toBeNull();
});

it('cancels a start that waits for a subscription', async () => {
  const app = await launchApp({
    isRendered: false,
    subscriptionStatus: 'none',
  });
  const startFeature = jest.fn();
  await app.runAction(() => app.dispatch(runWhenEntitled(startFeature)));

  await app.dispatch(signOut());
  await setServerSubscription(app, 'active');
  await app.signIn({ email: app.email, password: TEST_PASSWORD });

  expect(startFeature).not.toHaveBeenCalled();
});

describe('a 401 during a journey', () => {
  async function revokeSessionOnJourney(): Promise<TestApp> {
    const { app } = await launchWithHome();
    await pairFakeCane(app);
    await startSampleJourney(app);
    await revokeSession(app);
    return app;
  }

  it('erases the records at once and keeps the journey', async () => {
    const app = await revokeSessionOnJourney();

    expect(await findRetainedTexts(app, [app.email, NOTE])).toEqual([]);
    expect(selectIsJourneyActive(app.getState())).toBe(true);
  });

  it('erases the cached results at its end and keeps the cane', async () => {
    const app = await revokeSessionOnJourney();

    app.dispatch(endJourney());

    expect(await findRetainedTexts(app, [PLACE_NAME])).toEqual([]);
    expect(selectCane(app.getState()).status).toBe('connected');
  });
});

describe('an offline sign-out', () => {
  async function signOutWithUnsentEdit() {
    const { app, id } = await launchWithHome();
    const token = app.runtime.tokenStore.getToken();
    await setOnline(app, false);
    app.dispatch(setSavedPlaceNote(id, 'Unsent'));
    await app.dispatch(signOut());
    return { app, token };
  }

  it.each([
    [29, ['Unsent']],
    [31, []],
  ])('after %i days retains the edits %j', async (dayCount, expectedTexts) => {
    const { app } = await signOutWithUnsentEdit();

    const restartedApp = await app.restartApp({
      isOnline: false,
      nowMs: TEST_START_MS + dayCount * DAY_MS,
    });

    expect(await findRetainedTexts(restartedApp, ['Unsent'])).toEqual(
      expectedTexts
    );
  });

  it('discards the edits on reconnection when the account is deleted', async () => {
    const { app } = await signOutWithUnsentEdit();
    await deleteAccountElsewhere(app);

    await setOnline(app, true);

    expect(await findRetainedTexts(app, ['Unsent'])).toEqual([]);
  });

  it('revokes the token on reconnection, also after a restart', async () => {
    const { app, token } = await signOutWithUnsentEdit();
    const restartedApp = await app.restartApp({ isOnline: false });

    await setOnline(restartedApp, true);

    const headers = { Authorization: `Bearer ${token}` };
    await expect(
      restartedApp.runtime.http.get('/account', { headers })
    ).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('a deletion without a response', () => {
  it('is completed on reconnection when the server had received it', async () => {
    const { app } = await launchWithHome();
    app.runtime.http.interceptors.response.use(response => {
      if (response.config.method !== 'delete') return response;
      app.platform.connectivity.setOnline(false);
      throw new RequestError('offline');
    });
    await expect(app.dispatch(deleteAccount())).rejects.toThrow('offline');

    await setOnline(app, true);

    expect(selectSessionEndReason(app.getState())).toBe('accountDeleted');
  });

  it('is reported as failed when the server had not received it', async () => {
    const { app } = await launchWithHome();
    failNextRequest(app, '/account', 'offline');
    failNextRequest(app, '/auth/account-status', 'offline');
    await expect(app.dispatch(deleteAccount())).rejects.toThrow('offline');

    await app.advanceSeconds(60);

    expect(app.getSpeech()).toEqual(['Your account was not deleted']);
  });
});
