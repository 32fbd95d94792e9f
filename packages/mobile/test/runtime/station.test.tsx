import { convertToCoordinates } from '@shoreline/dev/sample-region/geometry/projection';
import type { StopName } from '@shoreline/dev/sample-region/town/lines';
import { createStation } from '@shoreline/dev/sample-region/transit/stops';
import { isWaiting } from '../../src/domain/ride/selectors';
import { selectCurrentLeg } from '../../src/store/features/journey/slice';
import { selectRide } from '../../src/store/features/ride/slice';
import {
  reportCurrentStop,
  reportGotOff,
} from '../../src/store/features/ride/thunks';
import {
  selectRouteOptions,
  selectRoutes,
} from '../../src/store/features/routeOptions/slice';
import {
  selectActiveStation,
  sendStationCommand,
} from '../../src/store/workflows/journey/stationSteps';
import { startJourney } from '../../src/store/workflows/journey/thunks';
import { openRoutesTo, setOnline } from '../navigateSteps';
import { setUpTestApi, type TestApp } from '../testApp';
import { speakCommand } from '../voiceSteps';

const { launchApp } = setUpTestApi();

/** The Red line leaves Market Square for the airport at 08:12. */
const START_MS = Date.parse('2027-03-02T08:07:00Z');

/** Starts a journey on the Red line at the entrance of `stationName`, without a GPS signal. */
async function enterStation(
  stationName: StopName = 'Market Square',
  placeName = 'Airport'
) {
  const position = convertToCoordinates(
    createStation(stationName).sidewalkPoint
  );
  const app = await launchApp({ isRendered: false, nowMs: START_MS, position });
  await openRoutesTo(app, placeName);
  const route = selectRoutes(app.getState()).find(({ legs }) =>
    legs?.some(leg => leg.type === 'ride' && leg.accessPath)
  );
  const { destination } = selectRouteOptions(app.getState());
  if (!route?.legs || !destination)
    throw new Error('No route has an accessPath');
  const legs = route.legs.slice(
    route.legs.findIndex(leg => leg.type === 'ride')
  );
  app.platform.location.setAccuracyM(null);
  await app.advanceSeconds(30);
  await app.runAction(() =>
    app.dispatch(startJourney({ ...route, legs }, destination))
  );
  await app.advanceSeconds(30);
  return app;
}

function pressNext(app: TestApp) {
  return app.runAction(() => app.dispatch(sendStationCommand('nextRequested')));
}

function advancePastDeparture(app: TestApp) {
  return app.advanceUntil(() => {
    const ride = selectRide(app.getState());
    return !ride || !isWaiting(ride) || ride.offer !== null;
  });
}

it('advances by voice without a connection', async () => {
  const app = await enterStation();
  await setOnline(app, false);

  await speakCommand(app, 'next');

  expect(selectActiveStation(app.getState())?.stepIndex).toBe(1);
});

it('offers the next departure when the train leaves during the steps', async () => {
  const app = await enterStation();
  await pressNext(app);

  await advancePastDeparture(app);
  await app.advanceSeconds(15);

  expect(app.getSpeech().join(' ')).toContain('keep following the steps');
});

it('withdraws an assumed boarding on Next', async () => {
  const app = await enterStation();
  await advancePastDeparture(app);
  expect(selectRide(app.getState())?.status).toBe('onboard');

  await pressNext(app);

  expect(selectRide(app.getState())?.status).toBe('waiting');
});

it('repeats the current step after a restart', async () => {
  const app = await enterStation();
  await pressNext(app);
  await app.advanceSeconds(10);

  const restartedApp = await app.restartApp({ isRendered: false });
  await restartedApp.advanceSeconds(30);

  expect(restartedApp.getSpeech().join(' ')).toContain(
    'This is where you left off. Step 2 of 6.'
  );
});

it('says that a station without pathways is not mapped', async () => {
  const app = await enterStation('Airport', 'Market Drugs');

  expect(app.getSpeech().join(' ')).toContain(
    'The inside of Airport is not mapped.'
  );
});

async function alightAtMarketSquare() {
  const app = await enterStation('Airport', 'Market Drugs');
  const stopSequence = selectRide(app.getState())?.plan.stop.stopSequence ?? 0;
  await app.runAction(() => app.dispatch(reportGotOff()));
  await app.runAction(() => app.dispatch(reportCurrentStop(stopSequence)));
  return app;
}

it('starts the walk only after the steps to the exit', async () => {
  const app = await alightAtMarketSquare();
  expect(selectActiveStation(app.getState())?.path.type).toBe('leave');

  await speakCommand(app, 'I’m outside');

  expect(selectCurrentLeg(app.getState())?.type).toBe('walk');
});

it('returns from the walk to the steps to the exit', async () => {
  const app = await alightAtMarketSquare();
  await speakCommand(app, 'I’m outside');

  await speakCommand(app, 'I’m still in the station');

  expect(selectActiveStation(app.getState())?.path.type).toBe('leave');
});
