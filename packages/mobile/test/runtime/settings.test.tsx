import { screen } from '@testing-library/react-native';
import { selectDeviceSettings } from '../../src/store/settings/slice';
import {
  openRoutesTo,
  pressControl,
  recordRequests,
  searchFor,
} from '../navigateSteps';
import { setUpTestApi, type TestApp } from '../testApp';

const { launchApp } = setUpTestApi();

function openSettings(app: TestApp): Promise<void> {
  return app.runAction(() =>
    app.runtime.navigator.openScreen('Tabs', { screen: 'Settings' })
  );
}

describe('Settings', () => {
  it('speaks a sample at the new speech rate', async () => {
    const app = await launchApp();
    await openSettings(app);

    await app.pressButton('Increase Speech rate');

    expect(app.getSpeech()).toEqual(['This is how fast Shoreline speaks.']);
    expect(app.platform.speechOutput.getLastRate()).toBe(1.1);
  });

  it('applies the units to search results', async () => {
    const app = await launchApp();
    await openSettings(app);

    await pressControl(app, 'radio', 'Feet');
    await searchFor(app, 'Market Drugs');

    expect(
      screen.getByRole('button', {
        name: /^Market Drugs, Pharmacy, 0\.3 miles/,
      })
    ).toBeOnTheScreen();
  });

  it('stores the speech channel and the appearance', async () => {
    const app = await launchApp();
    await openSettings(app);

    await pressControl(app, 'switch', /^Speak through my screen reader/);
    await pressControl(app, 'radio', 'Dark');

    expect(selectDeviceSettings(app.getState())).toMatchObject({
      speechChannel: 'screenReader',
      appearance: 'dark',
    });
  });

  it('sends the route preferences and includeTransit with a route request', async () => {
    const app = await launchApp();
    const requests = recordRequests(app, '/routes');
    await openSettings(app);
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
    await openSettings(app);

    await app.pressButton(/^About/);

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Sedgemouth.*Transit timetables/ })
    ).toBeOnTheScreen();
  });
});
