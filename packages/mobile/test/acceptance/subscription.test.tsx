import { Platform } from 'react-native';
import { selectIsJourneyActive } from '../../src/store/features/journey/slice';
import {
  expectText,
  getScreenName,
  openScreen,
  pressButtons,
} from '../authSteps';
import { openRoutesTo } from '../navigateSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

it('check 12: opens the Subscription page instead of guidance when the subscription has expired', async () => {
  const app = await launchApp({ subscriptionStatus: 'expired' });
  app.platform.billing.setTrialEligible(false);
  await openRoutesTo(app, 'Market Drugs');

  await app.pressButton(/^Start/);

  expect(getScreenName(app)).toBe('Subscription');
  expectText('Your subscription has ended');
  expect(selectIsJourneyActive(app.getState())).toBe(false);
  expect(app.getSpeech()).toEqual([]);
});

it('opens the management page of the store', async () => {
  const app = await launchApp({ subscriptionStatus: 'none' });
  await openScreen(app, 'Subscription');

  await pressButtons(app, 'Start free trial', 'Manage subscription');

  const expectedHost =
    Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(app.platform.log.getTexts('link')).toEqual([
    expect.stringContaining(expectedHost),
  ]);
});
