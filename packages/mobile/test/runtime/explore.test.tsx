import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { fireEvent, screen } from '@testing-library/react-native';
import { getWaypoints } from '../../src/domain/guidance/waypoints';
import { speakText } from '../../src/store/core/speech/thunks';
import { formatExploreStatus } from '../../src/store/features/explore/selectors';
import {
  selectExplore,
  selectIsExploreEnabled,
} from '../../src/store/features/explore/slice';
import {
  loadNearbyPlaces,
  setExploreEnabled,
} from '../../src/store/features/explore/thunks';
import { selectGuidance } from '../../src/store/features/guidance/slice';
import { selectCurrentLeg } from '../../src/store/features/journey/slice';
import { endSession } from '../../src/store/workflows/account/thunks';
import { getScreenName, resumeApp, setServerSubscription } from '../authSteps';
import {
  followRoute,
  revokePermission,
  setLocked,
  startSampleJourney,
} from '../caneSteps';
import {
  BEFORE_CAFE,
  delayNextRequest,
  failNextRequest,
  getCafeSpeech,
  getPositionAhead,
  moveAhead,
  PAST_CAFE,
  pressControl,
  recordRequests,
  setOnline,
} from '../navigateSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';
import { speakCommand } from '../voiceSteps';

const { launchApp } = setUpTestApi();

const isEnabled = (app: TestApp) => selectIsExploreEnabled(app.getState());

function getListedNames(): string[] {
  return screen
    .getAllByLabelText(/ meters, \d+ o'clock(, Closed)?$/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

async function launchOnExploreTab(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await app.openTab('Explore');
  return app;
}

async function launchWithExploreOn(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp({ isRendered: false, ...options });
  app.dispatch(setExploreEnabled(true));
  await app.advanceSeconds(1);
  return app;
}

describe('announcements', () => {
  it('are off by default', async () => {
    const app = await launchApp({ isRendered: false });

    await app.walkPath([PAST_CAFE]);

    expect(app.getSpeech()).toEqual([]);
  });

  it('continue from the prefetched area while locked and offline', async () => {
    const app = await launchWithExploreOn();
    await setLocked(app, true);
    await setOnline(app, false);

    await app.walkPath([PAST_CAFE]);

    expect(getCafeSpeech(app)).toHaveLength(1);
  });

  it('need one further request for a 400 m walk', async () => {
    const app = await launchWithExploreOn();
    const requests = recordRequests(app, '/places/nearby');

    await app.walkPath([getPositionAhead(400)]);

    expect(requests).toHaveLength(1);
  });

  it('say "Offline" once on leaving the prefetched area', async () => {
    const app = await launchWithExploreOn();
    await setOnline(app, false);

    await app.walkPath([getPositionAhead(450)]);

    expect(
      app.getSpeech().filter(text => text.startsWith('Offline'))
    ).toHaveLength(1);
  });

  it('repeat an interrupted place with its new distance', async () => {
    const app = await launchWithExploreOn();
    app.platform.location.followPath([PAST_CAFE]);
    await app.advanceUntil(() => getCafeSpeech(app).length > 0);

    app.dispatch(speakText({ text: 'Turn left.', priority: 'alert' }));
    await app.walkPath([PAST_CAFE]);

    expect(new Set(getCafeSpeech(app)).size).toBe(2);
  });

  it('are silent within 8 m of every turn and crossing of a route', async () => {
    const app = await launchWithExploreOn();
    await startSampleJourney(app);
    const distancesM: number[] = [];

    await followRoute(app, () => {
      const guidance = selectGuidance(app.getState());
      if (!guidance || guidance.status === 'arrived') return true;
      if (selectExplore(app.getState()).announcement)
        distancesM.push(
          ...getWaypoints(guidance.route).map(({ offsetM }) =>
            Math.abs(offsetM - guidance.progressM)
          )
        );
      return false;
    });

    expect(distancesM).not.toEqual([]);
    expect(Math.min(...distancesM)).toBeGreaterThan(8);
  });

  it('are silent during a ride', async () => {
    const app = await launchApp({ isRendered: false });
    await startSampleJourney(app, true);
    await followRoute(
      app,
      () => selectCurrentLeg(app.getState())?.type === 'ride'
    );
    app.dispatch(setExploreEnabled(true));

    await app.walkPath([BEFORE_CAFE, PAST_CAFE]);

    expect(getCafeSpeech(app)).toEqual([]);
  });
});

describe('switch-off', () => {
  async function expireSubscription(app: TestApp): Promise<void> {
    await setServerSubscription(app, 'expired');
    await resumeApp(app);
  }

  it.each<[string, (app: TestApp) => unknown]>([
    [
      'Explore is off, because you have not moved for an hour.',
      app => app.platform.clock.skipTime(3_600_000),
    ],
    [
      'Explore is off, because you are signed out.',
      app => app.dispatch(endSession()),
    ],
    ['Explore is off. It needs a subscription.', expireSubscription],
    [
      'Explore is off. It needs your precise location.',
      app => revokePermission(app, 'location'),
    ],
  ])('announces "%s"', async (expectedText, causeSwitchOff) => {
    const app = await launchWithExploreOn();

    await causeSwitchOff(app);
    await app.advanceSeconds(10);

    expect(isEnabled(app)).toBe(false);
    expect(app.getSpeech()).toContain(expectedText);
  });
});

it('says once after a restart that it is off', async () => {
  const app = await launchWithExploreOn();
  await app.runtime.flushStorage();

  const restartedApp = await app.restartApp();
  await restartedApp.advanceSeconds(5);
  await restartedApp.runtime.flushStorage();

  expect(restartedApp.getSpeech()).toEqual([
    'Explore is off, because Shoreline restarted.',
  ]);
  expect((await restartedApp.restartApp()).getSpeech()).toEqual([]);
});

it('warns that announcements stop on a locked phone without background location', async () => {
  const app = await launchWithExploreOn();

  await revokePermission(app, 'backgroundLocation');

  expect(formatExploreStatus(app.getState(), app.runtime.t)).toContain(
    'stop while the phone is locked'
  );
});

it.each([
  [250, null],
  [600, 'offline'],
])(
  'loads nearby places offline, %i m from the stored area center, with errorCode %s',
  async (distanceM, errorCode) => {
    const app = await launchApp({ isRendered: false });
    await app.dispatch(loadNearbyPlaces());
    await setOnline(app, false);
    await moveAhead(app, distanceM);

    expect(await app.dispatch(loadNearbyPlaces())).toMatchObject({ errorCode });
  }
);

it.each([
  ["what's the next intersection", /5th Avenue in \d+ meters\. Four-way/],
  ['where am I', /Cross street ahead: 5th Avenue in \d+ meters/],
  ['stop announcing bars', /That turns off all of Food/],
])('answers "%s" offline', async (command, expectedPattern) => {
  const app = await launchApp({ isRendered: false });
  await app.dispatch(loadNearbyPlaces());
  await setOnline(app, false);

  await speakCommand(app, command);

  expect(app.getSpeech().join(' ')).toMatch(expectedPattern);
});

describe('Explore screen', () => {
  it('opens the Subscription page instead of turning on with an expired subscription', async () => {
    const app = await launchOnExploreTab({ subscriptionStatus: 'expired' });

    await pressControl(app, 'switch', /^Announce as I walk/);

    expect(getScreenName(app)).toBe('Subscription');
    expect(isEnabled(app)).toBe(false);
  });

  it('does not ask for a subscription while the status is unknown', async () => {
    const { email } = await launchApp({ isRendered: false });
    const app = await launchApp({ email, isSignedIn: false });
    delayNextRequest(app, '/subscription');
    await app.signIn({ email, password: TEST_PASSWORD });

    await app.openTab('Explore');

    expect(screen.queryByText(/needs a subscription/)).toBeNull();
  });

  it('neither lists nor announces a deselected category', async () => {
    const app = await launchOnExploreTab();
    await app.runAction(() =>
      fireEvent.press(screen.getByRole('checkbox', { name: 'Food' }))
    );
    await pressControl(app, 'switch', /^Announce as I walk/);

    await app.walkPath([PAST_CAFE]);

    expect(getListedNames()).not.toContain('Juniper Café');
    expect(getCafeSpeech(app)).toEqual([]);
  });

  it('opens the routes to a place', async () => {
    const app = await launchOnExploreTab();

    await app.pressButton('Navigate, Harbor Books');

    expect(screen.getByRole('button', { name: /^Start/ })).toBeEnabled();
  });

  it('keeps the order of the rows for a screen reader until Update list is pressed', async () => {
    const app = await launchOnExploreTab();
    await app.runAction(() => app.platform.screenReader.setEnabled(true));
    const initialNames = getListedNames();

    await moveAhead(app, 29);
    expect(getListedNames().slice(0, initialNames.length)).toEqual(
      initialNames
    );

    await app.pressButton('Update list');
    expect(getListedNames()[0]).not.toBe(initialNames[0]);
  });

  it('removes a row that is far behind, also for a screen reader', async () => {
    const app = await launchOnExploreTab();
    await app.runAction(() => app.platform.screenReader.setEnabled(true));

    await moveAhead(app, 200);

    expect(screen.queryByText('Juniper Café')).toBeNull();
  });

  it('keeps the places offline, with their age', async () => {
    const app = await launchOnExploreTab();
    await app.advanceSeconds(120);

    await setOnline(app, false);

    expect(
      screen.getByText('Showing places from 2 minutes ago')
    ).toBeOnTheScreen();
    expect(getListedNames()).toContain('Juniper Café');
  });

  it('loads the places on Retry', async () => {
    const app = await launchApp();
    failNextRequest(app, '/places/nearby', 'internal_error');
    await app.openTab('Explore');

    await app.pressButton('Retry');

    expect(getListedNames()).toContain('Juniper Café');
  });
});
