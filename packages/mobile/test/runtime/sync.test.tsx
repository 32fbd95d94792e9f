import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { SAMPLE_START } from '@shoreline/dev/sample-region/landmarks';
import {
  MAX_SAVED_PLACE_COUNT,
  type RoutePreferences,
} from '@shoreline/shared';
import { randomUUID } from 'node:crypto';
import { fetchRoutes } from '../../src/services/routes';
import { selectIsSignedIn } from '../../src/store/core/session/slice';
import {
  accountSettingsChanged,
  selectAccountSettings,
} from '../../src/store/core/settings/slice';
import { selectRecentDestinations } from '../../src/store/features/recents/slice';
import { selectSavedPlaces } from '../../src/store/features/savedPlaces/slice';
import {
  formatSaveFailure,
  renameSavedPlace,
  savePlace,
  setSavedPlaceNote,
} from '../../src/store/features/savedPlaces/thunks';
import { queueChange } from '../../src/store/features/sync/thunks';
import { startJourney } from '../../src/store/workflows/journey/thunks';
import { pairFakeCane } from '../caneSteps';
import { setOnline } from '../navigateSteps';
import {
  addSavedPlace,
  createNoteConflict,
  fetchSamplePlace,
  fetchServerRecords,
  getSavedLabels,
} from '../savedPlaceSteps';
import {
  setUpTestApi,
  TEST_START_MS,
  type LaunchOptions,
  type TestApp,
} from '../testApp';

const DAY_MS = 24 * 60 * 60_000;

const { launchApp } = setUpTestApi();

function launchPhone(options?: LaunchOptions): Promise<TestApp> {
  return launchApp({ isRendered: false, ...options });
}

function signIn(app: TestApp, email: string): Promise<void> {
  return app.signIn({ email, password: TEST_PASSWORD });
}

/** Fails each sync request until `endOutage`, and records its time. */
function startSyncOutage({ platform, runtime }: TestApp) {
  const { request: interceptors } = runtime.http.interceptors;
  const attemptTimesMs: number[] = [];
  const interceptorId = interceptors.use(config => {
    if (config.url !== '/sync') return config;
    attemptTimesMs.push(platform.clock.getNowMs());
    throw new Error('Simulated outage of /sync');
  });
  return { attemptTimesMs, endOutage: () => interceptors.eject(interceptorId) };
}

function changeRoutePreferences(
  app: TestApp,
  preferences: Partial<RoutePreferences>
): Promise<void> {
  const routePreferences = {
    ...selectAccountSettings(app.getState()).routePreferences,
    ...preferences,
  };
  return app.runAction(() =>
    app.dispatch(accountSettingsChanged({ routePreferences }))
  );
}

describe('one phone', () => {
  it('sends an offline edit after a restart', async () => {
    const app = await launchPhone();
    const place = await fetchSamplePlace(app);
    await setOnline(app, false);
    await addSavedPlace(app, place, 'Lunch');

    const restartedApp = await app.restartApp();

    expect(await fetchServerRecords(restartedApp)).toMatchObject([
      { label: 'Lunch' },
    ]);
  });

  it('retries with exponential backoff in standby', async () => {
    const app = await launchPhone();
    const { attemptTimesMs } = startSyncOutage(app);
    await addSavedPlace(app, await fetchSamplePlace(app));
    await pairFakeCane(app);
    app.platform.lifecycle.setVisible(false);

    await app.advanceSeconds(30);

    expect(
      attemptTimesMs.map(timeMs => (timeMs - attemptTimesMs[0]) / 1000)
    ).toEqual([0, 2, 6, 14, 30]);
  });

  it('labels a place that has a long name with its first 60 characters', async () => {
    const app = await launchPhone();

    await addSavedPlace(app, {
      ...(await fetchSamplePlace(app)),
      name: 'a'.repeat(80),
    });

    expect(getSavedLabels(app)).toEqual(['a'.repeat(60)]);
  });
});

describe('at MAX_SAVED_PLACE_COUNT', () => {
  async function launchOfflineAtLimit() {
    const app = await launchPhone();
    const place = await fetchSamplePlace(app);
    await setOnline(app, false);
    for (let index = 0; index < MAX_SAVED_PLACE_COUNT; index += 1) {
      const id = randomUUID();
      const savedPlace = {
        id,
        place: { ...place, id },
        label: `Shop ${index}`,
        note: '',
      };
      app.dispatch(queueChange({ type: 'savePlace', savedPlace }));
    }
    return { app, place };
  }

  it('sends the whole outbox in batches', async () => {
    const { app } = await launchOfflineAtLimit();

    await setOnline(app, true);

    expect(await fetchServerRecords(app)).toHaveLength(MAX_SAVED_PLACE_COUNT);
  });

  it('refuses a further save and states the limit', async () => {
    const { app, place } = await launchOfflineAtLimit();

    expect(app.dispatch(savePlace(place))).toBeNull();
    expect(formatSaveFailure(app.getState(), app.runtime.t)).toContain(
      'up to 500 places'
    );
  });
});

describe('two phones', () => {
  it('merges a rename and a note despite clock skew', async () => {
    const firstApp = await launchPhone();
    const { id } = await addSavedPlace(
      firstApp,
      await fetchSamplePlace(firstApp)
    );
    const secondApp = await launchPhone({
      email: firstApp.email,
      nowMs: TEST_START_MS - DAY_MS,
    });
    await setOnline(secondApp, false);
    secondApp.dispatch(setSavedPlaceNote(id, 'Side door'));
    await firstApp.runAction(() =>
      firstApp.dispatch(renameSavedPlace(id, 'Lunch'))
    );

    await setOnline(secondApp, true);
    await firstApp.advanceSeconds(300);

    const savedPlaces = selectSavedPlaces(firstApp.getState());
    expect(savedPlaces).toMatchObject([{ label: 'Lunch', note: 'Side door' }]);
    expect(selectSavedPlaces(secondApp.getState())).toEqual(savedPlaces);
  });

  it('announces a conflict once, without the notes', async () => {
    const app = await launchPhone();
    await createNoteConflict(app);

    await app.advanceSeconds(300);

    expect(app.getSpeech()).toEqual([
      'The note for Juniper Café was changed on two phones. Both notes are kept. You can review this in Saved.',
    ]);
  });

  it('gives a new phone the recent destinations, named by their labels', async () => {
    const app = await launchPhone();
    const place = await fetchSamplePlace(app, 'Market Drugs');
    const [route] = await fetchRoutes(app.runtime.http, {
      origin: SAMPLE_START,
      destPlaceId: place.id,
    });
    await app.runAction(() => app.dispatch(startJourney(route, place)));
    await addSavedPlace(app, place, 'My pharmacy');

    const newApp = await launchPhone({ email: app.email });

    expect(selectRecentDestinations(newApp.getState())).toMatchObject([
      { id: place.id, name: 'My pharmacy' },
    ]);
  });

  it("keeps the account's settings when a new phone changes one before its first sync", async () => {
    const app = await launchPhone();
    await changeRoutePreferences(app, { avoidStairs: true });
    const newApp = await launchPhone({ isSignedIn: false });
    const { endOutage } = startSyncOutage(newApp);
    await signIn(newApp, app.email);
    await changeRoutePreferences(newApp, { walkingPace: 'slow' });

    endOutage();
    await newApp.advanceSeconds(10);

    expect(
      selectAccountSettings(newApp.getState()).routePreferences
    ).toMatchObject({ avoidStairs: true, walkingPace: 'slow' });
  });
});

describe('change of session', () => {
  async function launchWithRejectedEdit(): Promise<TestApp> {
    const app = await launchPhone();
    const place = await fetchSamplePlace(app);
    await app.runtime.http.post('/auth/sign-out');
    await addSavedPlace(app, place);
    expect(selectIsSignedIn(app.getState())).toBe(false);
    return app;
  }

  it('sends an edit that got a 401 when the same user signs in', async () => {
    const app = await launchWithRejectedEdit();

    await signIn(app, app.email);

    expect(await fetchServerRecords(app)).toMatchObject([
      { label: 'Juniper Café' },
    ]);
  });

  it('neither shows nor sends that edit when another user signs in', async () => {
    const { email: otherEmail } = await launchPhone();
    const app = await launchWithRejectedEdit();

    await signIn(app, otherEmail);

    expect(getSavedLabels(app)).toEqual([]);
    expect(await fetchServerRecords(app)).toEqual([]);
  });

  it("discards a response to the previous user's request", async () => {
    const { email: otherEmail } = await launchPhone();
    const app = await launchPhone();
    const responseResolvers: (() => void)[] = [];
    app.runtime.http.interceptors.response.use(async response => {
      if (response.config.url === '/sync')
        await new Promise<void>(resolve => responseResolvers.push(resolve));
      return response;
    });
    await addSavedPlace(app, await fetchSamplePlace(app));
    await signIn(app, otherEmail);

    await app.runAction(responseResolvers[0]);

    expect(getSavedLabels(app)).toEqual([]);
  });
});
