import { startWalkRecorder } from '@shoreline/dev/device/walkRecorder';
import {
  SAMPLE_START,
  SAMPLE_START_HEADING_DEG,
} from '@shoreline/dev/sample-region/landmarks';
import {
  decodePolyline,
  formatManeuver,
  offsetCoordinates,
  type WalkingRoute,
} from '@shoreline/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { isStraightOn } from '../../src/domain/guidance/waypoints';
import { createAppTranslator } from '../../src/i18n';
import { fetchPlaceMatches } from '../../src/services/places';
import { fetchRoutes } from '../../src/services/routes';
import { fetchSubscription } from '../../src/services/subscription';
import {
  accountSettingsChanged,
  selectFormatContext,
} from '../../src/store/core/settings/slice';
import { selectGuidance } from '../../src/store/features/guidance/slice';
import {
  describeRemainingWalk,
  repeatInstruction,
  reportOtherSide,
} from '../../src/store/features/guidance/thunks';
import {
  selectJourney,
  selectJourneyStatus,
} from '../../src/store/features/journey/slice';
import { selectRoutes } from '../../src/store/features/routeOptions/slice';
import {
  selectIsEntitled,
  subscriptionReceived,
} from '../../src/store/features/subscription/slice';
import {
  endJourney,
  startJourney,
} from '../../src/store/workflows/journey/thunks';
import { revokePermission, setLocked } from '../caneSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';
import { speakCommand } from '../voiceSteps';

const { launchApp } = setUpTestApi();
const { t } = createAppTranslator();

const OFF_ROUTE_POSITION = offsetCoordinates(
  SAMPLE_START,
  40,
  SAMPLE_START_HEADING_DEG + 180
);

function getRoute(app: TestApp): WalkingRoute {
  const guidance = selectGuidance(app.getState());
  if (!guidance) throw new Error('selectGuidance returned null');
  return guidance.route;
}

/** Starts the shortest route to Market Drugs without using a screen. */
async function startShortestRoute(app: TestApp): Promise<TestApp> {
  const { http } = app.runtime;
  await act(async () => {
    const {
      places: [place],
    } = await fetchPlaceMatches(http, 'Market Drugs', SAMPLE_START);
    const [route] = await fetchRoutes(http, {
      origin: SAMPLE_START,
      destPlaceId: place.id,
      profile: 'shortest',
    });
    app.dispatch(startJourney(route, place));
  });
  return app;
}

async function startWalk(options: LaunchOptions = {}): Promise<TestApp> {
  return startShortestRoute(await launchApp({ isRendered: false, ...options }));
}

async function leaveRoute(app: TestApp): Promise<void> {
  app.platform.location.moveTo(OFF_ROUTE_POSITION);
  await app.advanceSeconds(12);
  await app.finishSpeech();
}

async function walkToDestination(app: TestApp): Promise<void> {
  await app.walkPath(decodePolyline(getRoute(app).polyline));
  await app.finishSpeech();
}

afterEach(() => jest.useRealTimers());

it('check 2: starts route 2 to the first pharmacy and speaks the first instruction', async () => {
  const app = await launchApp();
  await app.pressButton('Where to?');
  await app.runAction(() =>
    fireEvent.changeText(
      screen.getByLabelText('Search for a place'),
      'pharmacy'
    )
  );
  await app.runAction(() =>
    fireEvent(screen.getByLabelText('Search for a place'), 'submitEditing')
  );
  const [firstResult] = await screen.findAllByRole('button', {
    name: /, pharmacy/i,
  });
  await app.runAction(() => fireEvent.press(firstResult));
  await app.runAction(() =>
    fireEvent.press(screen.getByRole('radio', { name: /^Route 2: / }))
  );
  const [, expectedRoute] = selectRoutes(app.getState());

  await app.pressButton(/^Start/);

  expect(getRoute(app)).toEqual(expectedRoute);
  expect(app.getSpeech()).toEqual([
    expect.stringMatching(/^Head east along Alder Street, at 12 o'clock\./),
  ]);
  expect(screen.getByRole('button', { name: 'Repeat' })).toBeOnTheScreen();
});

it('check 3: announces and loads a new route after 12 s at 40 m from the route', async () => {
  const app = await startWalk({ isRendered: true });
  const { distanceM } = getRoute(app);

  await leaveRoute(app);

  expect(app.getSpeech().join(' ')).toContain(
    'Off route. Re-routing. New route. Head '
  );
  expect(getRoute(app).origin).toEqual(OFF_ROUTE_POSITION);
  expect(getRoute(app).distanceM).not.toBe(distanceM);
});

it('check 4: speaks the turn on a locked phone, with no component mounted and timers frozen', async () => {
  const app = await startWalk();
  const [turn] = getRoute(app).steps.filter(step => !isStraightOn(step));
  await setLocked(app, true);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  await app.walkPath([turn]);
  await app.finishSpeech();

  expect(app.getSpeech().join(' ')).toMatch(
    new RegExp(
      formatManeuver(turn, selectFormatContext(app.getState(), t)),
      'i'
    )
  );
});

describe('re-routing', () => {
  it('sends the preferences, the kind of route and the side of the street', async () => {
    const app = await startWalk();
    const routePreferences = {
      avoidStairs: true,
      preferSignals: false,
      walkingPace: 'slow',
    } as const;
    app.dispatch(accountSettingsChanged({ routePreferences }));
    const postSpy = jest.spyOn(app.runtime.http, 'post');

    await app.walkPath([OFF_ROUTE_POSITION]);

    expect(postSpy).toHaveBeenCalledWith(
      '/routes',
      expect.objectContaining({
        preferences: routePreferences,
        profile: 'shortest',
        originSide: expect.objectContaining({ streetName: 'Alder Street' }),
      })
    );
  });

  it('puts the road on the opposite side after "I’m on the other side"', async () => {
    const app = await startWalk({ isRendered: true });
    expect(getRoute(app).steps[0].roadSide).toBe('left');

    await app.pressButton('I’m on the other side');

    expect(getRoute(app).steps[0].roadSide).toBe('right');
  });

  it('gives the way back to the route when offline', async () => {
    const app = await startWalk();
    app.platform.connectivity.setOnline(false);

    await app.walkPath([OFF_ROUTE_POSITION]);
    await app.finishSpeech();

    expect(app.getSpeech().join(' ')).toContain(
      'No connection, keep following last route. Go back the way you came'
    );
  });

  it('discards a response that arrives after End', async () => {
    const app = await startWalk();

    await app.runAction(() => {
      app.dispatch(reportOtherSide());
      app.dispatch(endJourney());
    });
    await app.finishSpeech();

    expect(selectGuidance(app.getState())).toBeNull();
    expect(app.getSpeech().at(-1)).toBe('Journey ended.');
  });
});

describe('a walk in progress', () => {
  it('resumes on its re-routed route after a restart', async () => {
    const firstApp = await startWalk();
    await leaveRoute(firstApp);

    const app = await firstApp.restartApp({ isRendered: true });
    await app.finishSpeech();
    await app.pressButton(/^Resume/);
    await app.finishSpeech();

    expect(getRoute(app)).toEqual(getRoute(firstApp));
    expect(app.getSpeech().slice(0, 3)).toEqual([
      expect.stringMatching(/Choose Resume/),
      'Guidance resumed.',
      expect.stringMatching(/^Head /),
    ]);
  });

  it('continues to the destination after a 401 has cleared the token', async () => {
    const app = await startWalk();
    await app.runAction(() => app.runtime.http.post('/auth/sign-out'));
    await leaveRoute(app);
    expect(await app.platform.secureStorage.getToken()).toBeNull();

    await walkToDestination(app);

    expect(selectJourneyStatus(app.getState())).toBe('arrived');
  });

  it('shows sign-in only when it ends after a 401', async () => {
    const app = await startWalk({ isRendered: true });
    await app.runAction(() => app.runtime.http.post('/auth/sign-out'));
    await leaveRoute(app);

    await app.pressButton('End');
    await app.pressButton('End journey');

    expect(
      await screen.findByRole('button', { name: /sign in/i })
    ).toBeOnTheScreen();
  });

  it('re-routes and arrives after the subscription has expired', async () => {
    const app = await startWalk();
    await app.devApi.put('/subscription', {
      email: app.email,
      status: 'expired',
    });
    app.dispatch(
      subscriptionReceived(await fetchSubscription(app.runtime.http))
    );
    expect(selectIsEntitled(app.getState())).toBe(false);

    await leaveRoute(app);
    await walkToDestination(app);

    expect(getRoute(app).origin).toEqual(OFF_ROUTE_POSITION);
    expect(selectJourneyStatus(app.getState())).toBe('arrived');
  });

  it('restates the instruction after an interruption', async () => {
    const app = await startWalk();

    app.platform.speechOutput.stop();
    await app.advanceSeconds(4);

    expect(app.getSpeech().slice(1)).toContainEqual(
      expect.stringMatching(/^Head east/)
    );
  });

  it('names the street of the route in "Where am I" when offline', async () => {
    const app = await startWalk();
    app.platform.connectivity.setOnline(false);
    await app.finishSpeech();

    expect(await speakCommand(app, 'where am I')).toContain(
      'Going by the route, you are on Alder Street.'
    );
  });

  it('has Repeat as the first button after the heading with a screen reader', async () => {
    const app = await startWalk({ isRendered: true });

    await app.runAction(() => app.platform.screenReader.setEnabled(true));

    const elements = screen.getAllByRole(/heading|button/);
    const headingIndex = elements.indexOf(screen.getByRole('heading'));
    expect(elements[headingIndex + 1]).toHaveAccessibleName('Repeat');
  });

  it('writes only its progress to storage', async () => {
    const app = await startWalk();
    await app.advanceSeconds(6);
    const setItemSpy = jest.spyOn(app.platform.storage, 'setItem');

    await app.walkPath([getRoute(app).steps[1]]);

    const keys = setItemSpy.mock.calls.map(([key]) => key);
    expect(new Set(keys)).toEqual(new Set(['persist:guidanceProgress']));
  });

  it('answers how far it is', async () => {
    const app = await startWalk();

    expect(app.dispatch(describeRemainingWalk())).toMatch(
      /^\d+ meters to Market Drugs, about \d+ minutes\.$/
    );
  });

  it('pauses and resumes from the screen', async () => {
    const app = await startWalk({ isRendered: true });

    await app.pressButton('Pause');
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();

    await app.pressButton('Resume');
    await app.advanceSeconds(1);
    expect(
      screen.getByRole('heading', { name: /^Head east along Alder Street/ })
    ).toBeOnTheScreen();
  });
});

it('returns to Guidance on "Not there yet", and counts the walk once after "I’m here"', async () => {
  const app = await startWalk({ isRendered: true });
  app.platform.location.moveTo(
    decodePolyline(getRoute(app).polyline).slice(-1)[0]
  );
  await app.advanceUntil(
    () => selectJourneyStatus(app.getState()) === 'arrived'
  );
  const { walkedDistanceM } = selectJourney(app.getState());

  await app.pressButton('Not there yet');
  await app.advanceSeconds(5);
  await app.pressButton('I’m here');

  expect(selectJourney(app.getState())).toMatchObject({
    status: 'arrived',
    walkedDistanceM,
  });
});

it('records the first route and every fix of a re-routed walk for a replay', async () => {
  const app = await launchApp({ isRendered: false });
  const getWalk = startWalkRecorder(app.runtime);
  const firstRoute = getRoute(await startShortestRoute(app));

  await leaveRoute(app);

  const timestampsMs = getWalk()?.fixes.map(fix => fix.timestampMs) ?? [];
  expect(getWalk()?.route).toBe(firstRoute);
  expect(getWalk()?.fixes.at(-1)).toMatchObject(OFF_ROUTE_POSITION);
  expect(timestampsMs.length).toBeGreaterThanOrEqual(12);
  expect(timestampsMs).toEqual([...new Set(timestampsMs)]);
});

describe('without background location', () => {
  async function startForegroundWalk(): Promise<TestApp> {
    const app = await launchApp({ isRendered: false });
    await revokePermission(app, 'backgroundLocation');
    return startShortestRoute(app);
  }

  it('warns before the first instruction', async () => {
    const app = await startForegroundWalk();

    await app.finishSpeech();

    expect(app.getSpeech().slice(0, 2)).toEqual([
      'Guidance stops when the screen locks, because background location is off.',
      expect.stringMatching(/^Head east/),
    ]);
  });

  it('gives no instruction from a fix or from Repeat while locked', async () => {
    const app = await startForegroundWalk();
    await app.finishSpeech();
    app.platform.log.clearEntries();
    await setLocked(app, true);

    await leaveRoute(app);
    app.dispatch(repeatInstruction());

    expect(app.getSpeech()).toEqual([
      'Guidance stopped. Open Shoreline to continue.',
      'Guidance stopped. Open Shoreline to continue.',
    ]);
  });

  it('stops on lock and resumes on unlock', async () => {
    const app = await startForegroundWalk();
    await app.finishSpeech();
    app.platform.log.clearEntries();

    await setLocked(app, true);
    await app.advanceSeconds(30);
    await setLocked(app, false);
    await app.finishSpeech();

    expect(app.getSpeech().slice(0, 3)).toEqual([
      'Guidance stopped. Open Shoreline to continue.',
      'Guidance resumed.',
      expect.stringMatching(/^Head east/),
    ]);
  });
});
