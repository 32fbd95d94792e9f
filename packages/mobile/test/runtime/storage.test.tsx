import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import {
  accountSettingsChanged,
  selectAccountSettings,
} from '../../src/store/core/settings/slice';
import { selectJourneyStatus } from '../../src/store/features/journey/slice';
import { delayNextRequest, setOnline } from '../navigateSteps';
import { followJourney } from '../rideSteps';
import {
  addSavedPlace,
  fetchSamplePlace,
  getSavedLabels,
} from '../savedPlaceSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';
import storedState from './storedStateVersion1.json';

const { launchApp } = setUpTestApi();

// The fixture represents the storage of released builds. Never edit it: add a migration instead.
describe('version 1 of the stored state', () => {
  const { nowMs, position, slices } = storedState;

  /** redux-persist stores a slice as a JSON object of JSON strings. */
  function serializeSlice(fields: object): string {
    const entries = Object.entries({
      ...fields,
      _persist: { version: 1, rehydrated: true },
    });
    return JSON.stringify(
      Object.fromEntries(
        entries.map(([name, value]) => [name, JSON.stringify(value)])
      )
    );
  }

  function launchFromFixture(options?: LaunchOptions): Promise<TestApp> {
    const storedItems = Object.fromEntries([
      ['keychain:token', 'stored-token'],
      ...Object.entries(slices).map(([name, fields]) => [
        `persist:${name}`,
        serializeSlice(fields),
      ]),
    ]);
    return launchApp({
      isOnline: false,
      isSignedIn: false,
      nowMs,
      position,
      storedItems,
      ...options,
    });
  }

  it('loads every field of every slice', async () => {
    // Without permissions, no device event changes the state.
    const app = await launchFromFixture({
      isRendered: false,
      permissionStatus: 'denied',
    });

    // The rest of the guidance session is rebuilt on resume.
    const { route, destinationName, previousTotals, progressM } =
      slices.guidance.session;
    // The migration derives `departureMs` again from the expected times.
    const { trip } = slices.ride.session;
    const calls = trip.calls.map(({ departureMs, ...call }) => call);
    expect(app.getState()).toMatchObject({
      ...slices,
      guidance: {
        session: { route, destinationName, previousTotals, progressM },
      },
      explore: {
        spokenAtMsByPlaceId: {
          'way:7': 1803974536000,
          'stop:sample:quay-road-south': 1803974979000,
        },
      },
      placeArea: {
        result: {
          ...slices.placeArea.result,
          data: { places: slices.placeArea.result.data },
        },
      },
      journey: { ...slices.journey, status: 'interrupted' },
      ride: { session: { status: 'arrived', trip: { ...trip, calls } } },
      settings: {
        ...slices.settings,
        device: {
          ...slices.settings.device,
          isHeadsetEnabled: false,
          voiceId: null,
        },
      },
    });
  });

  it('resumes its journey offline and arrives', async () => {
    const app = await launchFromFixture();

    await app.pressButton('Resume');
    followJourney(app);
    await app.advanceUntil(
      () => selectJourneyStatus(app.getState()) === 'arrived',
      300
    );
    await app.finishSpeech();

    expect(app.getSpeech().join(' ')).toMatch(
      /You have arrived at Riverside Chemist.* Your note: Side door$/
    );
  });
});

it('keeps a setting across a restart', async () => {
  const app = await launchApp({ isRendered: false });
  app.dispatch(accountSettingsChanged({ units: 'imperial' }));
  await app.advanceSeconds(5);

  const restartedApp = await app.restartApp({ isOnline: false });

  expect(selectAccountSettings(restartedApp.getState()).units).toBe('imperial');
});

it('stores an offline edit once a failing storage recovers', async () => {
  const app = await launchApp({ isRendered: false });
  const place = await fetchSamplePlace(app);
  await setOnline(app, false);
  const setItemSpy = jest
    .spyOn(app.platform.storage, 'setItem')
    .mockRejectedValue(new Error('The disk is full'));
  await addSavedPlace(app, place, 'Lunch');
  app.platform.log.clearEntries();

  setItemSpy.mockRestore();
  await app.advanceSeconds(5);

  expect(getSavedLabels(await app.restartApp())).toEqual(['Lunch']);
});

it("hides a user's places from the next user when the stored session is unreadable", async () => {
  const { email } = await launchApp({ isRendered: false });
  const firstApp = await launchApp({ isRendered: false });
  const place = await fetchSamplePlace(firstApp);
  await addSavedPlace(firstApp, place);
  await firstApp.runtime.flushStorage();
  const app = await firstApp.restartApp({
    storedItems: { ...firstApp.getStoredItems(), 'persist:session': '{' },
  });
  delayNextRequest(app, '/sync');

  await app.signIn({ email, password: TEST_PASSWORD });

  expect(getSavedLabels(app)).toEqual([]);
});
