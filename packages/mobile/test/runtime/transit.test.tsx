import type { DeparturesResponse } from '@shoreline/shared';
import { screen } from '@testing-library/react-native';
import { selectJourneyStatus } from '../../src/store/features/journey/slice';
import { selectRide } from '../../src/store/features/ride/slice';
import { getScreenName, pressButtons } from '../authSteps';
import { failNextRequest, setOnline } from '../navigateSteps';
import {
  followJourney,
  listDepartureLabels,
  RIDE_BUTTON_NAMES,
  RIDE_START_MS,
  STOP_LABEL,
} from '../rideSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';

const { launchApp } = setUpTestApi();

async function openStops(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp({ nowMs: RIDE_START_MS, ...options });
  await app.openTab('Transit');
  return app;
}

async function openDepartures(
  editResponse = (response: DeparturesResponse) => response
): Promise<TestApp> {
  const app = await openStops();
  app.runtime.http.interceptors.response.use(response =>
    response.config.url?.endsWith('/departures')
      ? { ...response, data: editResponse(response.data) }
      : response
  );
  await app.pressButton(STOP_LABEL);
  return app;
}

async function startRide(options?: LaunchOptions): Promise<TestApp> {
  const app = await openStops(options);
  await pressButtons(app, ...RIDE_BUTTON_NAMES);
  return app;
}

/** Unlike `advanceSeconds`, it renders only the last second. */
function skipSeconds(app: TestApp, durationSec: number): Promise<void> {
  app.platform.clock.skipTime((durationSec - 1) * 1000);
  return app.advanceSeconds(1);
}

describe('Transit Stops', () => {
  it('keeps its stops offline, with their age', async () => {
    const app = await openStops();

    await setOnline(app, false);
    await skipSeconds(app, 120);

    expect(screen.getByText('Showing stops from 2 minutes ago')).toBeVisible();
    expect(screen.getByRole('button', { name: STOP_LABEL })).toBeVisible();
  });

  it('loads after Retry', async () => {
    const app = await launchApp();
    failNextRequest(app, '/transit/stops', 'internal_error');
    await app.openTab('Transit');

    await app.pressButton('Retry');

    expect(screen.getByRole('button', { name: STOP_LABEL })).toBeVisible();
  });
});

describe('Departures', () => {
  it('opens the routes to the stop', async () => {
    const app = await openDepartures();

    await app.pressButton('Walk to this stop');

    expect(screen.getByRole('radio', { name: /^Route 1: / })).toBeOnTheScreen();
  });

  it('drops a departed vehicle on refresh', async () => {
    const app = await openDepartures();

    await skipSeconds(app, 280);
    await app.waitForRequests();

    expect(listDepartureLabels()[0]).toMatch(/^Bus 6 to Quay Road/);
  });

  it('keeps its rows in order under a screen reader', async () => {
    const app = await openDepartures();
    await app.runAction(() => app.platform.screenReader.setEnabled(true));

    await app.advanceSeconds(280);
    await app.waitForRequests();

    expect(listDepartureLabels().slice(0, 2)).toEqual([
      expect.stringMatching(/^No longer due, Bus 14/),
      expect.stringMatching(/^Bus 6 to Quay Road, in 1 minute/),
    ]);
  });

  it('requests its listed trips by id under a screen reader, so that a delay cannot drop one', async () => {
    const app = await openDepartures();
    app.runtime.http.interceptors.request.use(request => ({
      ...request,
      params: { ...request.params, limit: 1 },
    }));

    await app.runAction(() => app.platform.screenReader.setEnabled(true));
    await app.waitForRequests();

    expect(listDepartureLabels()[1]).toMatch(/^Bus 6 to Quay Road, .*live/);
  });

  it('says neither "now" nor "live" for old results offline', async () => {
    const app = await openDepartures();

    await setOnline(app, false);
    await skipSeconds(app, 300);

    expect(listDepartureLabels().slice(0, 2)).toEqual([
      expect.stringMatching(/^No longer due, Bus 14/),
      'Bus 6 to Quay Road, in 1 minute, last known time, 2 minutes late',
    ]);
    expect(
      screen.getByText('Showing departures from 5 minutes ago')
    ).toBeVisible();
  });

  it('reports an expired timetable', async () => {
    await openDepartures(() => ({
      departures: [],
      alerts: [],
      isTimetableExpired: true,
    }));

    expect(screen.getByText('The timetable is out of date')).toBeVisible();
  });

  it('refuses a cancelled departure', async () => {
    const app = await openDepartures(response => ({
      ...response,
      departures: [{ ...response.departures[0], isCancelled: true }],
    }));

    await app.pressButton(/^Cancelled, Bus 14/);

    expect(
      screen.getByText('That one is cancelled. Choose another.')
    ).toBeOnTheScreen();
  });

  it('gives the platforms and the service alert of a station', async () => {
    const app = await openStops();

    await app.pressButton(/^Market Square, .*subway station/);

    expect(
      screen.getAllByLabelText(/^Red train to .*, platform [12]$/)
    ).toHaveLength(10);
    expect(
      screen.getByText('The elevator at Northfield is out of service')
    ).toBeVisible();
  });
});

it('loads Choose your stop when the network returns', async () => {
  const app = await openDepartures();
  await setOnline(app, false);
  await app.pressButton(RIDE_BUTTON_NAMES[1]);

  await setOnline(app, true);
  await app.waitForRequests();

  expect(
    screen.getByRole('button', { name: RIDE_BUTTON_NAMES[2] })
  ).toBeVisible();
});

describe('Ride Tracking', () => {
  it('needs a subscription', async () => {
    const app = await startRide({ subscriptionStatus: 'expired' });

    expect(selectRide(app.getState())).toBeNull();
    expect(getScreenName(app)).toBe('Subscription');
  });

  it('shows the end of a ride-only journey until Done', async () => {
    const app = await startRide();
    followJourney(app);
    await app.advanceUntil(
      () => selectJourneyStatus(app.getState()) === 'arrived'
    );
    expect(
      screen.getByRole('heading', { name: 'You have arrived' })
    ).toBeVisible();

    await app.pressButton('Done');

    expect(selectJourneyStatus(app.getState())).toBe('idle');
  });

  it('follows the next departure that serves the destination', async () => {
    const app = await startRide();
    await app.advanceSeconds(270);

    await app.pressButton('Follow the next one');
    await app.finishSpeech();

    expect(app.getSpeech().at(-1)).toBe(
      'Bus 14 to Central is expected in 7 minutes. Board at Alder and 5th. Ride 3 stops to Union Bridge.'
    );
  });

  it('asks before "I got off" ends the alerts early', async () => {
    const app = await startRide();
    await app.pressButton('I’m on board');

    await app.pressButton('I got off');
    expect(selectRide(app.getState())?.status).toBe('onboard');
    await app.pressButton('Yes, I’m off');

    expect(
      screen.getByRole('heading', { name: 'Which stop are you at?' })
    ).toBeVisible();
  });
});
