import type { RideLeg } from '@shoreline/shared';
import { listShapePoints } from '../../src/domain/ride/position/shapeMatching';
import type { ArrivedRide, RideState } from '../../src/domain/ride/types';
import {
  createRideLeg,
  listDestinationCalls,
} from '../../src/domain/transit/tripCalls';
import { fetchDepartures, fetchTrip } from '../../src/services/transit';
import { selectGuidance } from '../../src/store/features/guidance/slice';
import {
  selectCurrentLeg,
  selectJourney,
  selectJourneyStatus,
} from '../../src/store/features/journey/slice';
import { selectRide } from '../../src/store/features/ride/slice';
import {
  reportCurrentStop,
  reportGotOff,
  reportLaterVehicle,
} from '../../src/store/features/ride/thunks';
import {
  selectRouteOptions,
  selectRoutes,
} from '../../src/store/features/routeOptions/slice';
import {
  startJourney,
  startRideJourney,
} from '../../src/store/workflows/journey/thunks';
import { openRoutesTo, setOnline } from '../navigateSteps';
import { followJourney, getRideStage, RIDE_START_MS } from '../rideSteps';
import { setUpTestApi, type TestApp } from '../testApp';

const { launchApp } = setUpTestApi();

function getRide(app: TestApp): RideState {
  const ride = selectRide(app.getState());
  if (!ride) throw new Error('selectRide returned null');
  return ride;
}

/** The route is a walk, bus 14 for 2 stops to Quay Road, and a walk. */
async function planTransitJourney() {
  const app = await launchApp({ isRendered: false, nowMs: RIDE_START_MS });
  await openRoutesTo(app, 'Riverside Chemist');
  const route = selectRoutes(app.getState()).find(
    ({ hasTransit }) => hasTransit
  );
  const { destination } = selectRouteOptions(app.getState());
  if (!route || !destination) throw new Error('No route has hasTransit true');
  return { app, route, destination };
}

async function startTransitJourney(): Promise<TestApp> {
  const { app, route, destination } = await planTransitJourney();
  await app.runAction(() => app.dispatch(startJourney(route, destination)));
  return app;
}

/** Returns the first ride from the stop `gtfsId` to the stop `stopName`. */
async function fetchRideLeg(
  { runtime: { http } }: TestApp,
  gtfsId: string,
  stopName: string
): Promise<RideLeg> {
  const { departures } = await fetchDepartures(http, gtfsId);
  for (const { tripId, stopSequence } of departures) {
    const trip = await fetchTrip(http, tripId);
    const call = listDestinationCalls(trip, stopSequence).find(
      ({ name }) => name === stopName
    );
    if (call) return createRideLeg(trip, stopSequence, call);
  }
  throw new Error(
    `No departure from gtfsId "${gtfsId}" serves stopName "${stopName}"`
  );
}

/** Follows the journey until `predicate` is true, and then stands still. */
async function travelUntil(
  app: TestApp,
  predicate: () => boolean
): Promise<void> {
  const traveler = followJourney(app);
  await app.advanceUntil(predicate);
  traveler.stopAt(app.platform.location.getPosition());
}

function travelToLeg(app: TestApp, legIndex: number): Promise<void> {
  return travelUntil(
    app,
    () => selectJourney(app.getState()).legIndex === legIndex
  );
}

async function travelToEnd(app: TestApp): Promise<void> {
  await travelUntil(
    app,
    () => selectJourneyStatus(app.getState()) === 'arrived'
  );
  await app.finishSpeech();
}

async function rideToPreviousStop(): Promise<TestApp> {
  const app = await startTransitJourney();
  await travelUntil(app, () => getRideStage(app) === 1);
  return app;
}

function filterSpeech(app: TestApp, pattern: RegExp): string[] {
  return app.getSpeech().filter(text => pattern.test(text));
}

describe('leg transitions', () => {
  it('runs walk, ride and walk on a locked phone with no component mounted', async () => {
    const app = await startTransitJourney();
    app.platform.lifecycle.setVisible(false);

    await travelToEnd(app);

    expect(
      filterSpeech(
        app,
        /Bus 14|Ride |have reached|stop|Approaching|Now walk|arrived/
      )
    ).toEqual([
      expect.stringMatching(
        /^Walk \d+ meters to Alder and 5th for Bus 14 to Central\.$/
      ),
      'You have arrived at Alder and 5th.',
      'Bus 14 to Central is expected in 3 minutes. Board at Alder and 5th. Ride 2 stops to Quay Road.',
      expect.stringMatching(/^About your stop: Shelter\./),
      expect.stringContaining('Bus 14 to Central is arriving'),
      'Ride started.',
      '2 stops to go. First Market Square, then your stop, Quay Road.',
      'Stay on at Market Square. Your stop is next: Quay Road.',
      'Approaching Quay Road. Signal the driver and get ready to get off.',
      'This is your stop: Quay Road.',
      'You have reached Quay Road. Get off, if you haven’t yet.',
      expect.stringMatching(/^Now walk \d+ meters to Riverside Chemist\.$/),
      expect.stringMatching(/^You have arrived at Riverside Chemist\./),
    ]);
  });

  it('plans the rest again when the connection of a transfer has left', async () => {
    const { app, route, destination } = await planTransitJourney();
    const legs = [
      await fetchRideLeg(app, 'sample:alder-5th-east', 'Market Square'),
      await fetchRideLeg(app, 'sample:market-square-station', 'Northfield'),
    ];
    await app.runAction(() =>
      app.dispatch(startJourney({ ...route, legs }, destination))
    );

    await travelToEnd(app);

    expect(filterSpeech(app, /^Ride started|have reached|^New route/)).toEqual([
      'Ride started.',
      'You have reached Market Square. Get off, if you haven’t yet.',
      'New route to Riverside Chemist.',
      'Ride started.',
      'You have reached Quay Road. Get off, if you haven’t yet.',
    ]);
  });

  it('takes the next departure after reaching the stop late', async () => {
    const app = await startTransitJourney();
    await app.advanceSeconds(400);

    await travelToEnd(app);

    expect(
      filterSpeech(app, /has left|is next, |^Ride started|off at/)
    ).toEqual([
      'Bus 14 has left Alder and 5th. At the stop, I’ll look for the next one.',
      'Bus 14 has left Alder and 5th. If you are on it, choose “I’m on board”.',
      expect.stringMatching(
        /^Bus 14 to Central is next, expected in \d minutes/
      ),
      'Ride started.',
      'You seem to have gotten off at Quay Road.',
    ]);
  });

  it('starts the planned walk only after the user names the stop when there is no GPS or network', async () => {
    const app = await startTransitJourney();
    await travelToLeg(app, 1);
    app.platform.location.setAccuracyM(null);
    await setOnline(app, false);

    await app.advanceSeconds(900);
    await app.runAction(() => app.dispatch(reportGotOff()));
    expect(selectCurrentLeg(app.getState())?.type).toBe('ride');
    const { stopSequence } = getRide(app).plan.stop;
    await app.runAction(() => app.dispatch(reportCurrentStop(stopSequence)));

    expect(selectCurrentLeg(app.getState())?.type).toBe('walk');
  });

  it('plans the rest again after an early exit, once the network returns', async () => {
    const app = await rideToPreviousStop();
    await setOnline(app, false);
    await app.advanceSeconds(10);
    await app.runAction(() => app.dispatch(reportGotOff()));
    await app.advanceSeconds(10);

    await setOnline(app, true);
    await app.advanceUntil(() => selectJourney(app.getState()).legIndex === 2);
    await app.finishSpeech();

    expect(
      filterSpeech(app, /^(Ride finished|No new route|New route)/)
    ).toEqual([
      'Ride finished at Market Square.',
      expect.stringMatching(/^No new route yet/),
      'New route to Riverside Chemist.',
    ]);
  });

  it('applies a new plan when storage is flushed during its request', async () => {
    const app = await startTransitJourney();
    await travelToLeg(app, 1);
    const { http, flushStorage } = app.runtime;
    http.interceptors.request.use(config => flushStorage().then(() => config));

    await app.advanceSeconds(10);
    await app.runAction(() => app.dispatch(reportGotOff()));
    await app.finishSpeech();

    expect(app.getSpeech()).toContain('New route to Riverside Chemist.');
  });

  it('returns to the ride when the walk started on the vehicle, and plans again from the next stop', async () => {
    const app = await startTransitJourney();
    await travelToLeg(app, 2);
    const { trip, destinationIndex } = getRide(app);

    await app.walkPath([trip.calls[destinationIndex + 1]], 7);
    expect(selectGuidance(app.getState())).toBeNull();
    expect(app.getSpeech()).toContain(
      'You have passed Quay Road. Get off at Union Bridge, and I’ll find a new route.'
    );
    await app.advanceUntil(() => selectGuidance(app.getState()) !== null);

    expect(selectGuidance(app.getState())?.route.origin).toEqual(
      app.platform.location.getPosition()
    );
  });

  it('resumes a finished ride-only journey on a locked phone, and keeps its location watch', async () => {
    const app = await launchApp({ isRendered: false, nowMs: RIDE_START_MS });
    const leg = await fetchRideLeg(
      app,
      'sample:alder-5th-east',
      'Market Square'
    );
    await app.runAction(() => app.dispatch(startRideJourney(leg)));
    app.platform.lifecycle.setVisible(false);
    await travelToEnd(app);
    const { trip, exit } = getRide(app) as ArrivedRide;

    await app.walkPath(
      listShapePoints(trip.shape, exit.offsetM, exit.offsetM + 200),
      7
    );

    expect(selectJourneyStatus(app.getState())).toBe('active');
    expect(app.platform.location.getMode()).toBe('navigation');
  });

  it('finds the trip that just left after "I took a later one"', async () => {
    const app = await startTransitJourney();
    await travelToLeg(app, 1);
    app.platform.location.setAccuracyM(null);
    await app.advanceUntil(
      () => app.platform.clock.getNowMs() >= Date.parse('2027-03-02T08:14:00Z')
    );

    await app.runAction(() => app.dispatch(reportLaterVehicle()));

    expect(getRide(app)).toMatchObject({
      stage: 2,
      tripMatch: 'likely',
    });
  });
});

describe('after a restart', () => {
  it('continues a ride offline without repeating an alert', async () => {
    const app = await (await rideToPreviousStop()).restartApp();
    await setOnline(app, false);

    await travelToLeg(app, 2);

    expect(app.platform.log.getTexts('notification')).toEqual([
      expect.stringContaining('Approaching Quay Road'),
      expect.stringContaining('This is your stop'),
    ]);
  });

  it('offers to resume the walk after a ride', async () => {
    const firstApp = await startTransitJourney();
    await travelToLeg(firstApp, 2);

    const app = await firstApp.restartApp();

    expect(selectJourney(app.getState())).toMatchObject({
      status: 'interrupted',
      legIndex: 2,
    });
  });

  it('discards a journey from the day before', async () => {
    const firstApp = await startTransitJourney();

    const app = await firstApp.restartApp({
      nowMs: RIDE_START_MS + 24 * 3_600_000,
    });

    expect(selectJourneyStatus(app.getState())).toBe('idle');
  });
});

describe('during a ride', () => {
  it('restates the position after an interrupted alert', async () => {
    const app = await rideToPreviousStop();

    app.platform.speechOutput.stop();
    await app.advanceSeconds(5);

    expect(filterSpeech(app, /Your stop is next/)).toHaveLength(2);
  });

  it('repeats from the notification', async () => {
    const app = await rideToPreviousStop();

    await app.runAction(() =>
      app.platform.foregroundService.pressAction('repeat')
    );

    expect(filterSpeech(app, /Your stop is next/)).toHaveLength(2);
  });

  it('ends from the notification, and gives no later alert', async () => {
    const app = await rideToPreviousStop();

    await app.runAction(() =>
      app.platform.foregroundService.pressAction('end')
    );
    await app.advanceSeconds(200);

    expect(app.getSpeech().at(-1)).toBe('Journey ended.');
  });
});

it('announces each low battery level once', async () => {
  const app = await startTransitJourney();

  for (const levelPct of [19, 15, 9]) {
    app.platform.deviceInfo.setBatteryState({ levelPct, isCharging: false });
    await app.advanceSeconds(70);
  }

  expect(filterSpeech(app, /battery/)).toEqual([
    'Phone battery is low, 19 percent.',
    'Phone battery is low, 9 percent.',
  ]);
});
