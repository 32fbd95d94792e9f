import { screen } from '@testing-library/react-native';
import { pressButtons } from '../authSteps';
import {
  followJourney,
  getRideStage,
  listDepartureLabels,
  RIDE_BUTTON_NAMES,
  RIDE_START_MS,
  STOP_LABEL,
} from '../rideSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

it('check 7: lists line, headsign and minutes left, and speaks a non-realtime entry as scheduled', async () => {
  const app = await launchApp({ nowMs: RIDE_START_MS });
  await app.openTab('Transit');
  await app.pressButton(STOP_LABEL);

  const labels = listDepartureLabels();
  expect(labels).toHaveLength(10);
  expect(labels.slice(0, 2)).toEqual([
    'Bus 14 to Central, in 4 minutes, live',
    'Bus 6 to Quay Road, in 6 minutes, live, 2 minutes late',
  ]);
  expect(labels).toContain('Bus 14 to Central, in 20 minutes, scheduled');
});

it('check 8: alerts with "2 stops to go" after 1 of 3 stops', async () => {
  const app = await launchApp({ nowMs: RIDE_START_MS });
  await app.openTab('Transit');
  await pressButtons(app, ...RIDE_BUTTON_NAMES);

  followJourney(app);
  await app.advanceUntil(() => getRideStage(app) === 3);
  await app.advanceUntil(() => getRideStage(app) !== 3);
  await app.finishSpeech();

  const alertText =
    '2 stops to go. First Quay Road, then your stop, Union Bridge.';
  const { log } = app.platform;
  expect(app.getSpeech().at(-1)).toBe(alertText);
  expect(log.getTexts('notification').at(-1)).toContain(alertText);
  expect(log.getTexts('phoneVibration').at(-1)).toBe('rideAlert');
  expect(screen.getByRole('heading', { name: '2 stops to go' })).toBeVisible();
});
