import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/permissions';
import { selectDeviceSettings } from '../../src/store/core/settings/slice';
import { selectSubscription } from '../../src/store/features/subscription/slice';
import {
  expectText,
  getScreenName,
  openScreen,
  pressButtons,
  resumeApp,
  submitCredentials,
  waitForNarration,
} from '../authSteps';
import {
  delayNextRequest,
  getAnnouncements,
  pressControl,
  waitForAnnouncement,
} from '../navigateSteps';
import { setUpTestApi, type TestApp } from '../testApp';

type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

const DISCLOSURE_PATTERN =
  /guidance.*ride alerts.*Explore.*voice assistant.*cane.*headset.*even when the app is closed or not in use/;

const { launchApp } = setUpTestApi();

async function setPermissions(
  app: TestApp,
  statuses: PermissionStatuses
): Promise<void> {
  for (const [name, status] of Object.entries(statuses))
    app.platform.permissions.setStatus(name as PermissionName, status);
  await resumeApp(app);
}

async function passSafetyNotice(app: TestApp): Promise<void> {
  await submitCredentials(app, 'Create account');
  await pressButtons(app, 'Do this later', 'I understand');
}

/** Launches at the step after the safety notice. Permissions that `statuses` omits are granted. */
async function launchSetup(
  statuses: PermissionStatuses = {}
): Promise<TestApp> {
  const app = await launchApp({ isSignedIn: false });
  await setPermissions(app, statuses);
  await passSafetyNotice(app);
  return app;
}

async function launchPermissionsScreen(
  statuses: PermissionStatuses
): Promise<TestApp> {
  const app = await launchApp();
  await setPermissions(app, statuses);
  await openScreen(app, 'Permissions');
  return app;
}

async function launchWithScreenReader(): Promise<TestApp> {
  const app = await launchApp({ isSignedIn: false });
  await app.pressButton('Sign in');
  await app.runAction(() => app.platform.screenReader.setEnabled(true));
  await app.pressButton('Back');
  return app;
}

it('check 1: announces the address and shows an empty Saved list after sign-up and all permissions', async () => {
  const app = await launchApp({
    isSignedIn: false,
    permissionStatus: 'denied',
  });
  const requestSpy = jest.spyOn(app.platform.permissions, 'request');
  const expectedNames = [
    'location',
    'backgroundLocation',
    'microphone',
    'bluetooth',
    'notifications',
  ];

  await passSafetyNotice(app);
  await pressButtons(app, ...expectedNames.map(() => 'Continue'));
  if (Platform.OS === 'android') {
    expectedNames.push('accessibilityService');
    await app.pressButton('Agree and open Settings');
    await setPermissions(app, { accessibilityService: 'granted' });
  }
  await app.pressButton('Not now');
  await app.advanceSeconds(2);

  expect(requestSpy.mock.calls.flat()).toEqual(expectedNames);
  expect(app.getSpeech().at(-1)).toMatch(/^You are near 412 Alder Street/);
  await app.openTab('Saved');
  expect(
    screen.getByLabelText(
      'No saved places yet. Use Explore or Search to add one.'
    )
  ).toBeOnTheScreen();
});

describe('Welcome', () => {
  it('explains the app only through TTS without a screen reader', async () => {
    const app = await launchApp({ isSignedIn: false });

    await waitForNarration();

    expect(app.getSpeech()).toEqual([
      expect.stringMatching(/^Welcome to Shoreline/),
    ]);
    expect(getAnnouncements(app)).toEqual([]);
  });

  it('explains the app only through a running screen reader', async () => {
    const app = await launchWithScreenReader();
    const earlierSpeech = app.getSpeech();

    await waitForNarration();

    expect(getAnnouncements(app)).toEqual([
      expect.stringMatching(/^Welcome to Shoreline/),
    ]);
    expect(app.getSpeech()).toEqual(earlierSpeech);
  });

  it.each(['Stop reading aloud', 'Sign in'])(
    'stops speaking on "%s"',
    async buttonName => {
      const app = await launchApp({ isSignedIn: false });
      await waitForNarration();

      await app.pressButton(buttonName);

      expect(app.getState().speech.queue.current).toBeNull();
    }
  );
});

describe('setup steps', () => {
  it('shows only the safety notice to a subscriber with every permission', async () => {
    const { email } = await launchApp({ isRendered: false });
    const app = await launchApp({ email, isSignedIn: false });

    await submitCredentials(app, 'Sign in');
    expectText(/does not replace your cane, guide dog or judgment/);
    await app.pressButton('I understand');

    expect(getScreenName(app)).toBe('Navigate');
  });

  it('offers the speech channel when a screen reader runs', async () => {
    const app = await launchWithScreenReader();
    await passSafetyNotice(app);

    await pressControl(app, 'radio', /^My screen reader/);

    expect(selectDeviceSettings(app.getState()).speechChannel).toBe(
      'screenReader'
    );
  });

  it('speaks the reason for a permission', async () => {
    const app = await launchSetup({ microphone: 'denied' });

    await waitForNarration();

    expect(app.getSpeech().at(-1)).toMatch(
      /^Ask instead of typing\. With the microphone/
    );
  });

  it.each<[PermissionName, string]>([
    ['location', 'Navigation is off'],
    ['backgroundLocation', 'stop when the screen locks'],
    ['microphone', 'The Voice button is hidden'],
    ['bluetooth', 'You can’t pair a cane'],
    ['notifications', 'don’t reach the lock screen'],
  ])('says what refusing %s limits', async (name, expectedText) => {
    const app = await launchSetup({ [name]: 'denied' });
    app.platform.permissions.setAnswer(name, 'denied');

    await app.pressButton('Continue');
    await waitForNarration();

    expect(app.getSpeech().at(-1)).toContain(expectedText);
  });

  it('omits background location after location is refused', async () => {
    const app = await launchSetup({
      location: 'denied',
      backgroundLocation: 'denied',
      microphone: 'denied',
    });

    app.platform.permissions.setAnswer('location', 'denied');
    await pressButtons(app, 'Continue', 'Continue without it');

    expectText('Ask instead of typing');
    expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  });

  it.each<PermissionStatus>(['blocked', 'approximate'])(
    'opens Settings for %s location and rechecks on resume',
    async status => {
      const app = await launchSetup({
        location: 'denied',
        microphone: 'denied',
      });
      app.platform.permissions.setAnswer('location', status);

      await pressButtons(app, 'Continue', 'Open Settings');
      await setPermissions(app, { location: 'granted' });

      expect(app.platform.log.getTexts('link')).toEqual(['System settings']);
      expectText('Ask instead of typing');
    }
  );

  it('names the Settings page of this OS', async () => {
    await launchSetup({ location: 'approximate' });

    expectText(
      Platform.OS === 'ios'
        ? /choose Location and/
        : /choose Permissions, then Location/
    );
  });

  it('resumes at the same step after a restart', async () => {
    const app = await launchApp({
      isSignedIn: false,
      permissionStatus: 'denied',
    });
    await passSafetyNotice(app);
    app.platform.permissions.setAnswer('location', 'denied');
    await pressButtons(app, 'Continue', 'Continue without it');
    await resumeApp(app);

    await app.restartApp();

    expectText('Ask instead of typing');
  });

  it('offers Not now before the background location request only on Android', async () => {
    await launchSetup({ backgroundLocation: 'denied' });

    expectText(DISCLOSURE_PATTERN);
    expect(screen.queryAllByText('Not now')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0
    );
  });

  it('discloses the accessibility service only on Android', async () => {
    await launchSetup({ accessibilityService: 'denied' });

    const disclosures = screen.queryAllByText(
      /accessibility service.*does not read your screen/
    );

    expect(disclosures).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('trial offer', () => {
  it('leads to Home with a trial', async () => {
    const app = await launchSetup();

    await app.pressButton('Start free trial');

    expect(selectSubscription(app.getState())?.status).toBe('trial');
    expect(getScreenName(app)).toBe('Navigate');
  });

  it('is not shown to a subscriber whose status is still loading', async () => {
    const { email } = await launchApp({ isRendered: false });
    const app = await launchApp({ email, isSignedIn: false });
    const releaseRequest = delayNextRequest(app, '/subscription');

    await submitCredentials(app, 'Sign in');
    await app.pressButton('I understand');
    expect(
      screen.getByLabelText('Checking your subscription')
    ).toBeOnTheScreen();
    await releaseRequest();

    expect(getScreenName(app)).toBe('Navigate');
  });
});

describe('Permissions screen', () => {
  it('requests a permission and announces the grant', async () => {
    const app = await launchPermissionsScreen({ microphone: 'denied' });

    await app.pressButton(/^Microphone, Not allowed/);

    await waitForAnnouncement(app, 'Microphone, Allowed');
  });

  it('leads to Settings from the first press on a blocked permission', async () => {
    const app = await launchPermissionsScreen({ microphone: 'blocked' });

    await app.pressButton(/^Microphone, Not allowed/);
    if (Platform.OS === 'android') {
      expectText(/^In Settings, choose Permissions and allow Microphone/);
      await app.pressButton('Open Settings');
    }

    expect(app.platform.log.getTexts('link')).toEqual(['System settings']);
  });

  it('requests location before background location', async () => {
    const app = await launchPermissionsScreen({
      location: 'denied',
      backgroundLocation: 'denied',
    });
    const requestSpy = jest.spyOn(app.platform.permissions, 'request');

    await app.pressButton(/^Location all the time/);
    if (Platform.OS === 'android') {
      expectText(DISCLOSURE_PATTERN);
      await app.pressButton('Agree and open Settings');
    }

    expect(requestSpy.mock.calls.flat()).toEqual([
      'location',
      'backgroundLocation',
    ]);
  });

  it('opens Settings for an approximate location and rechecks on resume', async () => {
    const app = await launchPermissionsScreen({ location: 'approximate' });

    await app.pressButton(/^Location, Approximate only/);
    await setPermissions(app, { location: 'granted' });

    expect(app.platform.log.getTexts('link')).toEqual(['System settings']);
    expect(screen.getByLabelText(/^Location, Allowed/)).toBeOnTheScreen();
  });
});
