import { selectCurrentFix } from '../../src/store/core/device/slice';
import { waitForCurrentFix } from '../../src/store/core/device/thunks';
import { setExploreEnabled } from '../../src/store/features/explore/thunks';
import {
  selectCurrentLeg,
  selectJourneyStatus,
} from '../../src/store/features/journey/slice';
import { resumeJourney } from '../../src/store/workflows/journey/thunks';
import {
  followRoute,
  pairFakeCane,
  setCaneInRange,
  startSampleJourney,
} from '../caneSteps';
import { getPositionAhead } from '../navigateSteps';
import { RIDE_START_MS } from '../rideSteps';
import { setUpTestApi, type TestApp } from '../testApp';
import { speakCommand } from '../voiceSteps';

const HOUR_MS = 60 * 60_000;

const { launchApp } = setUpTestApi();

let app: TestApp;

async function walkToStop(): Promise<void> {
  await startSampleJourney(app, true);
  await followRoute(
    app,
    () => selectCurrentLeg(app.getState())?.type === 'ride'
  );
}

beforeEach(async () => {
  app = await launchApp({ isRendered: false, nowMs: RIDE_START_MS });
});

describe('after a restart', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with isVisible=%s, posts %i requests to open the app',
    async (isVisible, expectedCount) => {
      await walkToStop();

      app = await app.restartApp({ isVisible });
      await app.advanceSeconds(10);

      expect(
        app.platform.log
          .getTexts('notification')
          .filter(text => text.includes('has restarted'))
      ).toHaveLength(expectedCount);
    }
  );

  it('discards a ride that ended hours ago', async () => {
    await walkToStop();

    app = await app.restartApp({ nowMs: RIDE_START_MS + 3 * HOUR_MS });

    expect(selectJourneyStatus(app.getState())).toBe('idle');
  });

  it('says why a walk cannot resume without the location permission', async () => {
    await startSampleJourney(app);
    app = await app.restartApp({ permissionStatus: 'denied' });

    app.dispatch(resumeJourney());
    await app.finishSpeech();

    expect(app.getSpeech().at(-1)).toMatch(/^Navigation is off/);
  });

  it('starts the walk again when its stored progress is unreadable', async () => {
    await startSampleJourney(app);
    app = await app.restartApp({
      storedItems: { ...app.getStoredItems(), 'persist:guidance': '{' },
    });

    app.dispatch(resumeJourney());
    await app.finishSpeech();

    expect(app.getSpeech()).toContainEqual(expect.stringMatching(/^Head east/));
  });
});

describe('after the clock is set back an hour', () => {
  const setClockBack = () => app.platform.clock.skipTime(-HOUR_MS);

  it('keeps polling a ride', async () => {
    await walkToStop();
    const getSpy = jest.spyOn(app.runtime.http, 'get');

    setClockBack();
    await app.advanceSeconds(30);

    expect(getSpy).toHaveBeenCalledWith(
      expect.stringContaining('/transit/trips/'),
      expect.anything()
    );
  });

  it('keeps retrying a lost cane', async () => {
    await pairFakeCane(app);
    await setCaneInRange(app, false);
    await setCaneInRange(app, true);

    setClockBack();
    await app.advanceSeconds(11);

    expect(app.platform.caneLink.isConnected()).toBe(true);
  });

  it('keeps announcing places', async () => {
    app.dispatch(setExploreEnabled(true));
    await app.walkPath([getPositionAhead(25)]);
    app.platform.log.clearEntries();

    setClockBack();
    await app.walkPath([getPositionAhead(85)]);

    expect(app.getSpeech()).not.toEqual([]);
  });

  it('expires the last fix', async () => {
    app.platform.location.setAccuracyM(null);

    setClockBack();
    await app.advanceSeconds(30);

    expect(selectCurrentFix(app.getState())).toBeNull();
  });

  it('ends a wait for a fix', async () => {
    app.platform.location.setAccuracyM(null);
    await app.advanceSeconds(30);
    void app.dispatch(waitForCurrentFix());

    setClockBack();
    await app.advanceSeconds(11);

    expect(app.platform.ticker.isWakeLockHeld()).toBe(false);
  });
});

it('repeats the instruction, not an old answer, after the clock is set back 2 minutes', async () => {
  await startSampleJourney(app);
  await speakCommand(app, 'how far');
  await app.advanceSeconds(40);

  app.platform.clock.skipTime(-120_000);

  expect(await speakCommand(app, 'repeat')).toContain('Head east');
});
