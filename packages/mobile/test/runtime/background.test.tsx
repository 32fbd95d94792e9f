import { SAMPLE_START } from '@shoreline/dev/sample-region/landmarks';
import { Platform } from 'react-native';
import { createScreenStore } from '../../src/runtime/createScreenStore';
import { deviceSettingsChanged } from '../../src/store/core/settings/slice';
import { speakText } from '../../src/store/core/speech/thunks';
import { unpairCane } from '../../src/store/features/cane/thunks';
import { setExploreEnabled } from '../../src/store/features/explore/thunks';
import {
  describeNextInstruction,
  describeRemainingWalk,
} from '../../src/store/features/guidance/thunks';
import { selectJourney } from '../../src/store/features/journey/slice';
import { openVoiceAssistant } from '../../src/store/workflows/voice/thunks';
import {
  followRoute,
  pairFakeCane,
  revokePermission,
  setCaneInRange,
  setLocked,
  startSampleJourney,
} from '../caneSteps';
import { setUpTestApi, type TestApp } from '../testApp';
import { getVoiceStatus } from '../voiceSteps';

const { launchApp } = setUpTestApi();
let app: TestApp;

const getLocationMode = () => app.platform.location.getMode();
const isWakeLockHeld = () => app.platform.ticker.isWakeLockHeld();

async function enterStandby(): Promise<void> {
  await pairFakeCane(app);
  await setLocked(app, true);
  await app.advanceSeconds(60);
}

beforeEach(async () => {
  app = await launchApp({ isRendered: false });
});

describe('location', () => {
  it('stops on a locked phone with nothing in progress', async () => {
    await setLocked(app, true);

    expect(getLocationMode()).toBe('off');
  });

  it('runs at low power, without the wake lock, in standby', async () => {
    await enterStandby();

    expect(getLocationMode()).toBe('standby');
    expect(isWakeLockHeld()).toBe(false);
  });

  it('stops when standby is disabled', async () => {
    app.dispatch(deviceSettingsChanged({ isCaneStandbyEnabled: false }));

    await enterStandby();

    expect(getLocationMode()).toBe('off');
  });

  it('stops without the background permission', async () => {
    await revokePermission(app, 'backgroundLocation');

    await enterStandby();

    expect(getLocationMode()).toBe('off');
  });

  it('guides a journey that starts in standby, and then returns to standby', async () => {
    await enterStandby();

    await startSampleJourney(app);
    await followRoute(app);
    await app.advanceSeconds(180);

    expect(app.getSpeech().join()).toContain('arrived');
    expect(getLocationMode()).toBe('standby');
  });

  it('continues after an arrival, so that contrary fixes reopen the journey', async () => {
    await startSampleJourney(app);
    await setLocked(app, true);
    await followRoute(app);

    app.platform.location.moveTo(SAMPLE_START);
    await app.advanceSeconds(12);

    expect(selectJourney(app.getState())).toMatchObject({
      status: 'active',
      walkedDistanceM: 0,
    });
    expect(getLocationMode()).toBe('navigation');
  });

  it('starts on unlocking when it was requested while locked', async () => {
    await setLocked(app, true);
    app.dispatch(setExploreEnabled(true));

    await setLocked(app, false);

    expect(getLocationMode()).toBe('navigation');
  });
});

describe.each([
  ['describeNextInstruction', describeNextInstruction],
  ['describeRemainingWalk', describeRemainingWalk],
])('%s', (_name, describeWalk) => {
  it('gives no distance while a lock has stopped guidance', async () => {
    await revokePermission(app, 'backgroundLocation');
    await startSampleJourney(app);

    await setLocked(app, true);

    expect(app.dispatch(describeWalk())).toBe(
      'Guidance stopped. Open Shoreline to continue.'
    );
  });

  it('gives no distance between a restart and Resume', async () => {
    await startSampleJourney(app);

    app = await app.restartApp();

    expect(app.dispatch(describeWalk())).toBe(
      'Your journey to Market Drugs was interrupted. Choose Resume to continue.'
    );
  });
});

describe('a system dialog, without background location,', () => {
  const listLockNotices = () =>
    app.getSpeech().filter(text => /^Guidance (stopped|resumed)/.test(text));

  beforeEach(async () => {
    await revokePermission(app, 'backgroundLocation');
    await startSampleJourney(app);
    await app.finishSpeech();
    await app.runAction(() => app.platform.lifecycle.setSystemDialogOpen(true));
  });

  it('does not stop guidance', async () => {
    await followRoute(app);
    await app.finishSpeech();

    expect(app.getSpeech().at(-1)).toMatch(/^You have arrived/);
  });

  it('opens and closes without an announcement', async () => {
    app.platform.lifecycle.setSystemDialogOpen(false);
    await app.finishSpeech();

    expect(listLockNotices()).toEqual([]);
  });

  it('does not suppress the announcement of a later lock', async () => {
    await setLocked(app, true);
    await app.finishSpeech();

    expect(listLockNotices()).toEqual([
      'Guidance stopped. Open Shoreline to continue.',
    ]);
    expect(getLocationMode()).toBe('off');
  });
});

it.each([
  ['location', 'Location permission is off'],
  ['backgroundLocation', 'Guidance stopped.'],
] as const)(
  'announces the revocation of %s while the app is in the background',
  async (name, expected) => {
    await startSampleJourney(app);
    await setLocked(app, true);
    await app.finishSpeech();
    app.platform.log.clearEntries();

    app.platform.permissions.setStatus(name, 'blocked');
    await app.advanceSeconds(20);

    expect(app.getSpeech()[0]).toContain(expected);
  }
);

describe('wake lock', () => {
  it('is held until the cane retries end', async () => {
    await enterStandby();
    await setCaneInRange(app, false);

    await app.advanceSeconds(60);
    expect(isWakeLockHeld()).toBe(true);

    await app.advanceSeconds(80);
    expect(isWakeLockHeld()).toBe(false);
  });

  it('is held until speech ends', async () => {
    app.dispatch(speakText({ text: 'Near Alder Street.', priority: 'answer' }));
    expect(isWakeLockHeld()).toBe(true);

    await app.finishSpeech();
    expect(isWakeLockHeld()).toBe(false);
  });

  it('is held while the voice assistant is open', async () => {
    await app.runAction(() => app.dispatch(openVoiceAssistant()));

    expect(isWakeLockHeld()).toBe(true);
  });
});

describe('auto-lock', () => {
  async function waitForAutoLock(): Promise<void> {
    app.platform.lifecycle.scheduleAutoLock(30_000);
    await app.advanceSeconds(31);
  }

  beforeEach(() => app.runAction(() => app.dispatch(setExploreEnabled(true))));

  it('is prevented during Explore without background location', async () => {
    await revokePermission(app, 'backgroundLocation');

    await waitForAutoLock();

    expect(app.platform.lifecycle.isVisible()).toBe(true);
  });

  it('is allowed with background location', async () => {
    await waitForAutoLock();

    expect(app.platform.lifecycle.isVisible()).toBe(false);
  });
});

describe('the screen store', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    createScreenStore(app.runtime.store).subscribe(listener);
    app.dispatch(setExploreEnabled(true));
    await setLocked(app, true);
    listener.mockClear();
    await app.advanceSeconds(10);
  });

  it('notifies no subscriber while locked', () => {
    expect(listener).not.toHaveBeenCalled();
  });

  it('notifies its subscribers on unlocking', async () => {
    await setLocked(app, false);

    expect(listener).toHaveBeenCalled();
  });
});

describe('headset buttons', () => {
  const enableHeadset = () =>
    app.dispatch(deviceSettingsChanged({ isHeadsetEnabled: true }));

  it('are not taken by default', () => {
    app.dispatch(setExploreEnabled(true));

    expect(app.platform.headset.isActive()).toBe(false);
  });

  it('are released after Explore and the last utterance end', async () => {
    enableHeadset();
    app.dispatch(setExploreEnabled(true));
    app.dispatch(speakText({ text: 'Near Alder Street.', priority: 'answer' }));

    app.dispatch(setExploreEnabled(false));
    expect(app.platform.headset.isActive()).toBe(true);

    await app.finishSpeech();
    expect(app.platform.headset.isActive()).toBe(false);
  });

  it('open the microphone on a locked Android phone, and the menu on a locked iPhone', async () => {
    enableHeadset();
    app.dispatch(setExploreEnabled(true));
    await setLocked(app, true);

    await app.runAction(() => app.platform.headset.emitPress(3));
    await app.advanceSeconds(1);

    expect(getVoiceStatus(app)).toBe(
      Platform.OS === 'ios' ? 'menu' : 'listening'
    );
  });
});

it('speaks only alerts while audio focus is refused', async () => {
  app.platform.speechOutput.setEngineState('focusRefused');

  app.dispatch(speakText({ text: 'Stairs ahead.', priority: 'alert' }));
  app.dispatch(speakText({ text: 'Juniper Café.', priority: 'explore' }));
  await app.finishSpeech();

  expect(app.getSpeech()).toEqual(['Stairs ahead.']);
});

if (Platform.OS === 'ios') {
  it('reconnects a lost cane while the app is suspended', async () => {
    app.dispatch(deviceSettingsChanged({ isCaneStandbyEnabled: false }));
    await enterStandby();
    await setCaneInRange(app, false);
    await app.advanceSeconds(600);

    await setCaneInRange(app, true);

    expect(app.platform.caneLink.isConnected()).toBe(true);
  });
}

// iOS has no foreground service.
if (Platform.OS === 'android') {
  describe('foreground service', () => {
    const getTypes = () => app.platform.foregroundService.getTypes();
    const getTitle = () =>
      app.platform.foregroundService.getNotification()?.title;

    it('runs in standby with every type and a notification', async () => {
      await enterStandby();

      expect(getTypes()).toEqual(['location', 'connectedDevice', 'microphone']);
      expect(getTitle()).toBe('Ready for your cane');
    });

    it('omits the types whose permission is refused', async () => {
      await revokePermission(app, 'location');
      await revokePermission(app, 'microphone');

      await enterStandby();

      expect(getTypes()).toEqual(['connectedDevice']);
    });

    it('starts only once the app is visible', async () => {
      await setLocked(app, true);

      await pairFakeCane(app);
      expect(getTypes()).toEqual([]);

      await setLocked(app, false);
      expect(getTypes()).toContain('connectedDevice');
    });

    it('shows no instruction while a lock has stopped guidance', async () => {
      await revokePermission(app, 'backgroundLocation');
      await startSampleJourney(app);

      await setLocked(app, true);
      await app.advanceSeconds(1);

      expect(getTitle()).toBe('Guidance stopped');
    });

    it('does not report a lost cane as ready', async () => {
      await enterStandby();

      await setCaneInRange(app, false);
      await app.advanceSeconds(1);

      expect(getTitle()).toBe('Looking for your cane');
    });

    it('stays active for the 3 minutes in which an arrival can be revised', async () => {
      await startSampleJourney(app);
      await setLocked(app, true);

      await followRoute(app);
      await app.advanceSeconds(2);
      expect(getTypes()).toContain('location');

      await app.advanceSeconds(180);
      expect(getTypes()).toEqual([]);
    });

    it('stops after a journey during which a change of types failed', async () => {
      const { crashReporter, foregroundService } = app.platform;
      await startSampleJourney(app);
      jest.spyOn(crashReporter, 'reportError').mockImplementation();
      jest
        .spyOn(foregroundService, 'start')
        .mockRejectedValue(new Error('start was refused'));
      await revokePermission(app, 'microphone');

      foregroundService.pressAction('end');
      await app.advanceSeconds(5);

      expect(getTypes()).toEqual([]);
    });

    it('ends a journey from the lock screen', async () => {
      await startSampleJourney(app);
      await setLocked(app, true);
      await app.advanceSeconds(1);

      app.platform.foregroundService.pressAction('end');

      expect(app.getState().journey.status).toBe('idle');
    });

    it('stops after unpairing', async () => {
      await enterStandby();

      app.dispatch(unpairCane());
      await app.advanceSeconds(1);

      expect(getTypes()).toEqual([]);
    });
  });
}
