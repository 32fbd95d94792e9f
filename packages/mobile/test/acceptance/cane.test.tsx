import { screen } from '@testing-library/react-native';
import { userDataCleared } from '../../src/store/core/persistence';
import { selectCane } from '../../src/store/features/cane/slice';
import {
  changeCaneSettings,
  playVibrationCue,
  scanForCanes,
} from '../../src/store/features/cane/thunks';
import { endSession } from '../../src/store/workflows/account/thunks';
import { openScreen } from '../authSteps';
import {
  followRoute,
  pairFakeCane,
  setCaneInRange,
  setLocked,
  startSampleJourney,
} from '../caneSteps';
import { setOnline, waitForAnnouncement } from '../navigateSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';

const DISCONNECTED_TEXT =
  'Cane disconnected. The phone cannot detect obstacles.';

const { launchApp } = setUpTestApi();

const getCaneVibrations = (app: TestApp) =>
  app.platform.log.getTexts('caneVibration');
const getPhoneVibrations = (app: TestApp) =>
  app.platform.log.getTexts('phoneVibration');

async function launchWithCane(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp({ isRendered: false, ...options });
  await pairFakeCane(app);
  return app;
}

async function launchOnCaneScreen(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await openScreen(app, 'Cane');
  return app;
}

async function pairOnCaneScreen(): Promise<TestApp> {
  const app = await launchOnCaneScreen();
  await app.pressButton('Scan for canes');
  await app.pressButton('Pair Smart Cane');
  return app;
}

/** Returns the channels on which the first turn of a walk vibrates. */
async function walkToFirstTurn(app: TestApp): Promise<string[]> {
  const getTurnCues = () =>
    app.platform.log
      .getEntries()
      .filter(({ text }) => /^(left|right)\b/.test(text));
  await followRoute(app, () => getTurnCues().length > 0);
  return getTurnCues().map(({ channel }) => channel);
}

it('check 9: forwards a level 5 vibration for a head-zone obstacle', async () => {
  const app = await pairOnCaneScreen();
  await app.pressButton('Decrease Vibration strength');

  await app.runAction(() => app.platform.caneLink.emitObstacle('head', 80));

  expect(getCaneVibrations(app)).toEqual(['obstacle, level 5']);
});

it('check 10: says "Cane disconnected" and vibrates the phone instead', async () => {
  const app = await pairOnCaneScreen();

  await setCaneInRange(app, false);
  await app.pressButton(/^Turn left/);

  expect(app.getSpeech()).toEqual([DISCONNECTED_TEXT]);
  expect(getPhoneVibrations(app)).toEqual(['warning', 'left']);
  expect(screen.getByLabelText(/^Smart Cane, Reconnecting/)).toBeOnTheScreen();
});

describe('turns', () => {
  it('vibrate a connected cane', async () => {
    const app = await launchWithCane();
    await startSampleJourney(app);

    expect(await walkToFirstTurn(app)).toEqual(['caneVibration']);
  });

  it('vibrate the phone when no cane is paired', async () => {
    const app = await launchApp({ isRendered: false });
    await startSampleJourney(app);

    expect(await walkToFirstTurn(app)).toEqual(['phoneVibration']);
  });

  it('vibrate the phone after a link loss', async () => {
    const app = await launchWithCane();
    await startSampleJourney(app);
    await setCaneInRange(app, false);

    expect(await walkToFirstTurn(app)).toEqual(['phoneVibration']);
  });

  it('vibrate the phone when the cane write fails', async () => {
    const app = await launchWithCane();
    jest
      .spyOn(app.platform.caneLink, 'vibrate')
      .mockRejectedValue(new Error('GATT write failed'));

    await app.runAction(() => app.dispatch(playVibrationCue('right')));

    expect(getPhoneVibrations(app)).toEqual(['right']);
  });
});

it('writes an obstacle synchronously while signed out, expired, offline and locked', async () => {
  const app = await launchWithCane({ subscriptionStatus: 'expired' });
  await app.runAction(() => app.dispatch(endSession()));
  await setOnline(app, false);
  await setLocked(app, true);

  app.platform.caneLink.emitObstacle('ground', 80);

  expect(getCaneVibrations(app)).toEqual(['obstacle, level 3']);
});

describe('link', () => {
  it('announces a reconnection and writes the settings again', async () => {
    const app = await launchWithCane();
    app.dispatch(changeCaneSettings({ sensitivity: 'far' }));
    await setCaneInRange(app, false);

    await setCaneInRange(app, true);
    await app.advanceSeconds(10);

    expect(app.getSpeech()).toEqual([DISCONNECTED_TEXT, 'Cane reconnected.']);
    expect(app.platform.caneLink.getSettings()?.sensitivity).toBe('far');
  });

  it('announces the end of its 13 retries on a locked phone', async () => {
    const app = await launchWithCane();
    await setLocked(app, true);

    await setCaneInRange(app, false);
    await app.advanceSeconds(200);

    expect(app.platform.caneLink.getPairAttemptCount()).toBe(1 + 13);
    expect(app.getSpeech()).toEqual([
      DISCONNECTED_TEXT,
      expect.stringMatching(/^Could not reconnect/),
    ]);
  });

  it('reconnects when the app is opened after the retries', async () => {
    const app = await launchWithCane();
    await setLocked(app, true);
    await setCaneInRange(app, false);
    await app.advanceSeconds(130);
    await setCaneInRange(app, true);

    await setLocked(app, false);

    expect(app.platform.caneLink.isConnected()).toBe(true);
  });

  it('reconnects at launch with the stored settings', async () => {
    const app = await launchWithCane();
    app.dispatch(changeCaneSettings({ vibrationLevel: 4 }));
    await app.advanceSeconds(5);

    const { platform } = await app.restartApp();

    expect(platform.caneLink.getSettings()?.vibrationLevel).toBe(4);
  });

  it('makes no attempt at launch without the Bluetooth permission', async () => {
    const app = await launchWithCane();

    const { platform } = await app.restartApp({ permissionStatus: 'denied' });

    expect(platform.caneLink.getPairAttemptCount()).toBe(0);
  });

  it('unpairs the cane when user data is cleared', async () => {
    const app = await launchWithCane();

    await app.runAction(() => app.dispatch(userDataCleared()));

    expect(app.platform.caneLink.isConnected()).toBe(false);
    expect(selectCane(app.getState()).device).toBeNull();
  });

  it('announces a low battery once per session', async () => {
    const app = await launchWithCane();
    for (const batteryPct of [15, 14, 13])
      app.platform.caneLink.setBatteryPct(batteryPct);
    await app.advanceSeconds(10);

    const restartedApp = await app.restartApp();
    restartedApp.platform.caneLink.setBatteryPct(12);
    await restartedApp.finishSpeech();

    expect(app.getSpeech()).toEqual(['Cane battery low, 14 percent.']);
    expect(restartedApp.getSpeech()).toContain('Cane battery low, 12 percent.');
  });

  it('shares one scan between concurrent callers', async () => {
    const app = await launchApp({ isRendered: false });
    const scanSpy = jest.spyOn(app.platform.caneLink, 'scan');

    const scans = Promise.all([
      app.dispatch(scanForCanes()),
      app.dispatch(scanForCanes()),
    ]);
    await app.advanceSeconds(2);

    expect((await scans).flat()).toHaveLength(2);
    expect(scanSpy).toHaveBeenCalledTimes(1);
  });
});

describe('Cane screen', () => {
  it('writes both sliders to the cane and tests the vibration at that level', async () => {
    const app = await pairOnCaneScreen();

    await app.pressButton('Increase Vibration strength');
    await app.pressButton('Decrease Obstacle sensitivity');
    await app.pressButton('Test vibration');

    expect(app.platform.caneLink.getSettings()).toEqual({
      vibrationLevel: 4,
      sensitivity: 'near',
    });
    expect(getCaneVibrations(app)).toEqual(['obstacle, level 4']);
  });

  it('unpairs after confirmation, without a link loss alert', async () => {
    const app = await pairOnCaneScreen();

    await app.pressButton('Unpair cane');
    await app.pressButton('Unpair');

    await waitForAnnouncement(app, 'Cane unpaired');
    expect(app.platform.caneLink.isConnected()).toBe(false);
    expect(app.getSpeech()).toEqual([]);
  });

  it('announces a scan that finds no cane', async () => {
    const app = await launchOnCaneScreen();
    await setCaneInRange(app, false);

    await app.pressButton('Scan for canes');
    await app.advanceSeconds(10);

    await waitForAnnouncement(app, 'No cane found');
    expect(screen.getByRole('button', { name: 'Scan again' })).toBeEnabled();
  });

  it('explains how to enable Bluetooth after it is refused', async () => {
    const app = await launchOnCaneScreen({ permissionStatus: 'denied' });
    app.platform.permissions.setAnswer('bluetooth', 'blocked');

    await app.pressButton('Continue');
    await app.pressButton('Open Settings');

    expect(
      screen.getByText(/^Your cane needs it\. Open Settings/)
    ).toBeOnTheScreen();
    expect(app.platform.log.getTexts('link')).toEqual(['System settings']);
  });
});
