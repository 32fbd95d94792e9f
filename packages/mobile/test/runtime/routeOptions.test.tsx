import { SAMPLE_START } from '@shoreline/dev/sample-region/landmarks';
import { screen } from '@testing-library/react-native';
import {
  selectJourney,
  selectJourneyStatus,
} from '../../src/store/features/journey/slice';
import { selectSelectedRoute } from '../../src/store/features/routeOptions/slice';
import { startSelectedRoute } from '../../src/store/workflows/journey/startSelectedRoute';
import { getScreenName } from '../authSteps';
import {
  delayNextRequest,
  failNextRequest,
  getPositionAhead,
  moveAhead,
  openRoutesTo,
  pressControl,
  searchFor,
  setOnline,
} from '../navigateSteps';
import { RIDE_START_MS } from '../rideSteps';
import { setUpTestApi, type TestApp } from '../testApp';

const { launchApp } = setUpTestApi();

describe('Route Options', () => {
  it.each([
    [
      'already_at_destination',
      'You are already there',
      'Explore nearby',
      'Explore',
    ],
    ['outside_coverage', 'Outside the map', 'Find another place', 'Search'],
    ['unreachable', 'No route found', 'Find another place', 'Search'],
    [
      'walking_limit_exceeded',
      'Too far to walk',
      'Show nearby stops',
      'Transit',
    ],
  ] as const)(
    'has a message and a next action for %s',
    async (errorCode, expectedTitle, actionName, expectedScreenName) => {
      const app = await launchApp();
      failNextRequest(app, '/routes', errorCode);

      await openRoutesTo(app, 'Market Drugs');
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      await app.pressButton(actionName);

      expect(getScreenName(app)).toBe(expectedScreenName);
    }
  );

  it('loads the routes when the connection returns', async () => {
    const app = await launchApp();
    await searchFor(app, 'pharmacy');
    await setOnline(app, false);
    await app.pressButton(/^Market Drugs, /);
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();

    await setOnline(app, true);

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('does not plan from an outdated fix', async () => {
    const app = await launchApp();
    await searchFor(app, 'pharmacy');
    app.platform.location.setAccuracyM(null);
    await app.advanceSeconds(25);

    await app.pressButton(/^Market Drugs, /);
    await app.advanceSeconds(11);

    expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();
  });

  it('ignores a late response for the previous destination', async () => {
    const app = await launchApp({ isRendered: false });
    const sendFirstRequest = delayNextRequest(app, '/routes');
    await openRoutesTo(app, 'Alder Pharmacy');
    await openRoutesTo(app, 'Market Drugs');
    const expectedRoute = selectSelectedRoute(app.getState());

    await sendFirstRequest();

    expect(selectSelectedRoute(app.getState())).toBe(expectedRoute);
  });

  it('starts the same kind of route from the new position after a move', async () => {
    const app = await launchApp();
    await openRoutesTo(app, 'Market Drugs');
    await pressControl(app, 'radio', /^Route 2: /);
    const profile = selectSelectedRoute(app.getState())?.profile;
    await moveAhead(app, 40);

    await app.pressButton('Start');

    expect(selectJourney(app.getState()).legs).toMatchObject([
      { route: { profile, origin: getPositionAhead(40) } },
    ]);
  });

  it('starts the cached route after a move while offline', async () => {
    const app = await launchApp({ isRendered: false });
    await openRoutesTo(app, 'Market Drugs');
    await moveAhead(app, 40);
    await setOnline(app, false);

    await app.runAction(() => app.dispatch(startSelectedRoute()));

    expect(selectJourney(app.getState()).legs).toMatchObject([
      { route: { origin: SAMPLE_START } },
    ]);
  });

  it('does not start after the user goes back during the reload', async () => {
    const app = await launchApp();
    await openRoutesTo(app, 'Market Drugs');
    await moveAhead(app, 40);
    const sendRequest = delayNextRequest(app, '/routes');
    await app.pressButton('Start');

    await app.pressButton('Back');
    await sendRequest();

    expect(selectJourneyStatus(app.getState())).toBe('idle');
  });

  it('needs a second Start when the chosen departure was missed', async () => {
    const app = await launchApp({ nowMs: RIDE_START_MS });
    await openRoutesTo(app, 'Riverside Chemist');
    await pressControl(app, 'radio', /on foot/);
    await app.advanceSeconds(240);

    await app.pressButton('Start');
    expect(app.getSpeech().at(-1)).toMatch(/^Your route has changed\./);
    expect(selectJourneyStatus(app.getState())).toBe('idle');

    await app.pressButton('Start');
    expect(selectJourneyStatus(app.getState())).toBe('active');
  });

  it('asks before replacing a journey in progress', async () => {
    const app = await launchApp();
    await openRoutesTo(app, 'Market Drugs');
    await app.pressButton('Start');
    await openRoutesTo(app, 'Alder Pharmacy');

    await app.pressButton('Start');
    expect(selectJourney(app.getState()).destination?.name).toBe(
      'Market Drugs'
    );

    await app.pressButton('Start new journey');
    expect(selectJourney(app.getState()).destination?.name).toBe(
      'Alder Pharmacy'
    );
  });
});

describe('Steps', () => {
  async function startReading(): Promise<TestApp> {
    const app = await launchApp({ nowMs: RIDE_START_MS });
    await openRoutesTo(app, 'Riverside Chemist');
    await pressControl(app, 'radio', /on foot/);
    await app.pressButton('Steps');
    await app.pressButton('Read aloud');
    return app;
  }

  it('reads every leg in order', async () => {
    const app = await startReading();

    await app.finishSpeech();

    expect(app.getSpeech().join(' ')).toMatch(
      /Head east.*Take Bus 14 toward Central.*Get off at Quay Road.*Arrive at Riverside Chemist/
    );
  });

  it.each(['Stop', 'Back', 'Start'])(
    'stops reading on %s',
    async buttonName => {
      const app = await startReading();

      await app.pressButton(buttonName);
      await app.finishSpeech();

      expect(app.getSpeech().join(' ')).not.toContain('Arrive at');
    }
  );
});
