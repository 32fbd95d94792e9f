import { screen } from '@testing-library/react-native';
import { selectDeviceSettings } from '../../src/store/core/settings/slice';
import {
  openRoutesTo,
  pressControl,
  recordRequests,
  searchFor,
} from '../navigateSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

describe('Settings', () => {
  it('gives each row its current value', async () => {
    const app = await launchApp();

    await app.openTab('Settings');

    for (const name of [
      'Cane, No cane paired',
      'Route preferences, Prefer signals, Normal pace',
      'Explore categories, All categories',
      /^Subscription, Trial ends March 1\d/,
      `Account, ${app.email}`,
      'Permissions, All allowed',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('speaks a sample at the new speech rate', async () => {
    const app = await launchApp();
    await app.openTab('Settings');

    await app.pressButton('Increase Speech rate');

    expect(app.getSpeech()).toEqual(['This is how fast Shoreline speaks.']);
    expect(app.platform.speechOutput.getLastRate()).toBe(1.1);
  });

  it('speaks a sample in the chosen voice, also on the screen reader channel', async () => {
    const app = await launchApp();
    await app.openTab('Settings');
    await pressControl(app, 'switch', /^Speak through my screen reader/);
    await app.runAction(() => app.platform.screenReader.setEnabled(true));
    await app.pressButton('Speaking voice, Phone’s default');

    await pressControl(app, 'radio', 'Daniel, British');

    expect(app.platform.speechOutput.getLastVoiceId()).toBe('en-gb-1');
  });

  it('applies the units to search results', async () => {
    const app = await launchApp();
    await app.openTab('Settings');

    await pressControl(app, 'radio', 'Feet');
    await searchFor(app, 'Market Drugs');

    expect(
      screen.getByRole('button', {
        name: /^Market Drugs, Pharmacy, 0\.3 miles/,
      })
    ).toBeOnTheScreen();
  });

  it.each([
    [
      { speechChannel: 'screenReader' },
      'switch',
      /^Speak through my screen reader/,
    ],
    [{ appearance: 'dark' }, 'radio', /Dark/],
  ] as const)('stores %j', async (expectedSettings, role, name) => {
    const app = await launchApp();
    await app.openTab('Settings');

    await pressControl(app, role, name);

    expect(selectDeviceSettings(app.getState())).toMatchObject(
      expectedSettings
    );
  });

  it('sends the route preferences and includeTransit with a route request', async () => {
    const app = await launchApp();
    const requests = recordRequests(app, '/routes');
    await app.openTab('Settings');
    await app.pressButton(/^Route preferences/);

    await pressControl(app, 'switch', /^Avoid stairs/);
    await pressControl(app, 'radio', 'Slow');
    await openRoutesTo(app, 'Market Drugs');

    expect(requests).toMatchObject([
      {
        includeTransit: true,
        preferences: {
          avoidStairs: true,
          preferSignals: true,
          walkingPace: 'slow',
        },
      },
    ]);
  });

  it('credits OpenStreetMap and the local transit agency', async () => {
    const app = await launchApp();
    await app.openTab('Settings');

    await app.pressButton(/^About/);

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Sedgemouth.*Transit timetables/ })
    ).toBeOnTheScreen();
  });
});
