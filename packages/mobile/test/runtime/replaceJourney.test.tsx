import { screen } from '@testing-library/react-native';
import { selectJourney } from '../../src/store/features/journey/slice';
import { openRouteOptions } from '../../src/store/features/routeOptions/thunks';
import { pressButtons } from '../authSteps';
import { startSampleJourney } from '../caneSteps';
import {
  followJourney,
  getRideStage,
  RIDE_BUTTON_NAMES,
  RIDE_START_MS,
} from '../rideSteps';
import { fetchSamplePlace } from '../savedPlaceSteps';
import { setUpTestApi } from '../testApp';
import { speakCommand } from '../voiceSteps';

const { launchApp } = setUpTestApi();

async function launchWithJourney() {
  const app = await launchApp({ isRendered: false, nowMs: RIDE_START_MS });
  await startSampleJourney(app);
  return app;
}

it('asks before Start replaces an interrupted journey', async () => {
  const app = await (
    await launchWithJourney()
  ).restartApp({ isRendered: true });
  const place = await fetchSamplePlace(app, 'Juniper Café');
  await app.runAction(() => app.dispatch(openRouteOptions(place)));

  await app.pressButton('Start');

  expect(screen.getByText('Start a new journey?')).toBeVisible();
});

it('asks before Choose your stop replaces a journey', async () => {
  const app = await (
    await launchWithJourney()
  ).restartApp({ isRendered: true });
  await app.openTab('Transit');

  await pressButtons(app, ...RIDE_BUTTON_NAMES);

  expect(screen.getByText('Start a new journey?')).toBeVisible();
});

it('warns that a new route ends the alerts of a ride on board', async () => {
  const app = await launchApp({ isRendered: false, nowMs: RIDE_START_MS });
  await startSampleJourney(app, true);
  followJourney(app);
  await app.advanceUntil(() => getRideStage(app) === 2);

  const reply = await speakCommand(app, 'take me to the library');

  expect(reply).toContain('This ends the stop alerts for your ride');
});

it('keeps the journey when a route is started by voice from a comparison', async () => {
  const app = await launchWithJourney();
  const { startedAtMs } = selectJourney(app.getState());
  await speakCommand(app, 'compare routes');

  await speakCommand(app, 'start route 2');

  expect(selectJourney(app.getState()).startedAtMs).toBe(startedAtMs);
});
