// Each release wrote its fixtures: its database with the sample town and one account, and the storage
// of that account's two phones. Never edit them: add a migration instead.

import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fetchDepartures, fetchStops } from '../../src/services/transit';
import { selectJourneyStatus } from '../../src/store/features/journey/slice';
import { selectRoutes } from '../../src/store/features/routeOptions/slice';
import { setLocked } from '../caneSteps';
import { openRoutesTo, searchFor } from '../navigateSteps';
import {
  followJourney,
  listDepartureLabels,
  RIDE_START_MS,
} from '../rideSteps';
import { fetchServerRecords } from '../savedPlaceSteps';
import { startTestApiProcess, type TestApiProcess } from '../testApiProcess';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';

const EMAIL = 'upgrade@shoreline.test';

const { launchApp } = setUpTestApi();
let api: TestApiProcess;

function launchUpgradedApp(options: LaunchOptions): Promise<TestApp> {
  return launchApp({ apiUrl: api.url, isSignedIn: false, ...options });
}

/** The phone is locked on the way, because a render for each fix is slow. */
async function travelToArrival(app: TestApp): Promise<void> {
  await setLocked(app, true);
  followJourney(app);
  await app.advanceUntil(
    () => selectJourneyStatus(app.getState()) === 'arrived',
    1200
  );
  await app.finishSpeech();
  await setLocked(app, false);
}

describe.each(['release-1.1', 'release-1.2'])('%s', release => {
  const getPath = (fileName: string) => path.join(__dirname, release, fileName);
  const readPhone = (fileName: string): LaunchOptions =>
    JSON.parse(readFileSync(getPath(fileName), 'utf8'));
  const walkingPhone = readPhone('walkingPhone.json');
  const ridingPhone = readPhone('ridingPhone.json');

  beforeAll(async () => {
    api = await startTestApiProcess(RIDE_START_MS, getPath('database.sql.gz'));
  });

  afterAll(() => api.close());

  describe('the database', () => {
    const signIn = () =>
      launchUpgradedApp({
        email: EMAIL,
        isSignedIn: true,
        isRendered: false,
        nowMs: RIDE_START_MS,
      });

    it("accepts the password, and returns the account's data", async () => {
      const app = await signIn();

      expect(app.getState()).toMatchObject({
        settings: { account: { speechRate: 1.25 } },
        subscription: { record: { status: 'active' } },
        recents: { syncedRecords: { length: 2 } },
      });
    });

    it('serves search, walking routes and transit routes', async () => {
      const app = await signIn();

      await openRoutesTo(app, 'Riverside Chemist');

      expect(
        selectRoutes(app.getState()).map(route => route.hasTransit)
      ).toEqual(expect.arrayContaining([false, true]));
    });

    it('serves stops and live departures', async () => {
      const { runtime, platform } = await signIn();

      const { stops } = await fetchStops(
        runtime.http,
        platform.location.getPosition(),
        500
      );
      const { departures } = await fetchDepartures(
        runtime.http,
        stops[0].gtfsId
      );

      expect(stops[0].name).toBe('Alder & 5th');
      expect(departures[0]).toMatchObject({ line: '14', realtime: true });
    });
  });

  describe('the phone storage', () => {
    it('keeps the settings and reconnects the cane', async () => {
      const app = await launchUpgradedApp({
        ...walkingPhone,
        isOnline: false,
        isRendered: false,
      });

      await app.advanceSeconds(5);

      expect(app.getState()).toMatchObject({
        settings: {
          account: { speechRate: 1.25, units: 'imperial' },
          device: { appearance: 'dark', isCaneStandbyEnabled: false },
        },
        cane: {
          status: 'connected',
          settings: { vibrationLevel: 4, sensitivity: 'far' },
        },
      });
    });

    it('sends the unsent edits with the stored session', async () => {
      const app = await launchUpgradedApp({
        ...walkingPhone,
        isRendered: false,
      });

      const records = await fetchServerRecords(app);

      expect(
        Object.fromEntries(records.map(({ label, note }) => [label, note]))
      ).toEqual({
        Lunch: 'Counter on the right',
        Pharmacy: 'Side door, ring twice',
        'Riverside Chemist': 'Two steps up',
        Work: '',
      });
      expect(app.getState()).toMatchObject({
        sync: { outbox: [] },
        settings: { account: { units: 'imperial' } },
      });
    });

    it('shows the cached data on each screen while offline', async () => {
      const app = await launchUpgradedApp({ ...walkingPhone, isOnline: false });
      await app.pressButton('Resume');
      await app.runAction(() => app.runtime.navigator.openScreen('Tabs'));
      expect(screen.getByRole('button', { name: /^Work/ })).toBeVisible();

      await app.openTab('Explore');
      expect(
        screen.getByRole('button', { name: /^(Lunch|Juniper Café)/ })
      ).toBeVisible();

      await app.openTab('Saved');
      expect(screen.getByText(/Counter on the right/)).toBeVisible();

      await app.openTab('Transit');
      await app.pressButton(/^Alder and 5th, .*Central/);
      expect(listDepartureLabels()).toHaveLength(10);

      await searchFor(app, 'pharmacy');
      expect(
        screen.getByRole('button', { name: /^Riverside Chemist/ })
      ).toBeVisible();
    });

    it('resumes the walk offline, and ends it on Arrival with the note', async () => {
      const app = await launchUpgradedApp({ ...walkingPhone, isOnline: false });
      await app.pressButton('Resume');

      await travelToArrival(app);

      expect(app.getSpeech().join(' ')).toMatch(
        /crossing ahead.* You have arrived at .* Your note: Side door, ring twice/
      );
      expect(app.runtime.navigator.getScreenName()).toBe('Arrival');
    });

    it.each([true, false])(
      'continues the ride through its alerts and the final walk (isOnline %s)',
      async isOnline => {
        const app = await launchUpgradedApp({ ...ridingPhone, isOnline });
        expect(app.runtime.navigator.getScreenName()).toBe('RideTracking');

        await travelToArrival(app);

        expect(app.getSpeech().join(' ')).toMatch(
          /Approaching Quay Road.* This is your stop.* Now walk .* You have arrived at Riverside Chemist.* Your note: Two steps up/
        );
      }
    );
  });
});
