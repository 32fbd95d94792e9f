import { screen } from '@testing-library/react-native';
import { openRoutesTo, searchFor, setOnline } from '../navigateSteps';
import { setUpTestApi } from '../testApp';
import { speakCommand, speakCommands } from '../voiceSteps';

const { launchApp } = setUpTestApi();

describe('by touch', () => {
  it('speaks a warning once for a place that is closed on arrival', async () => {
    const app = await launchApp();

    await openRoutesTo(app, 'Alder Pharmacy');
    await app.advanceSeconds(60);

    expect(app.getSpeech().filter(text => text.startsWith('Closed'))).toEqual([
      'Closed when you arrive. The map says it opens at 2 PM.',
    ]);
  });

  it('dials a destination from its Place screen', async () => {
    const app = await launchApp();
    await openRoutesTo(app, 'Market Drugs');

    await app.pressButton('About this place');
    await app.pressButton('Call');

    expect(app.platform.log.getTexts('link')).toEqual(['tel:+12025550100']);
  });

  it('reads its own shared location offline', async () => {
    const app = await launchApp();
    await setOnline(app, false);
    await app.pressButton('Share my location');

    await searchFor(app, app.platform.log.getTexts('share')[0]);

    expect(
      screen.getByRole('button', { name: /^Shared location, / })
    ).toBeOnTheScreen();
  });
});

describe('by voice', () => {
  it('omits a closed pharmacy from those open now', async () => {
    const app = await launchApp({ isRendered: false });

    const reply = await speakCommand(app, 'a pharmacy that is open now');

    expect(reply).toMatch(/1: Market Drugs[^:]* Open\./);
    expect(reply).not.toContain('Alder Pharmacy');
  });

  it('includes the closed warning in a route offer', async () => {
    const app = await launchApp({ isRendered: false });

    expect(await speakCommand(app, 'take me to Alder Pharmacy')).toMatch(
      /Closed when you arrive.* Start/
    );
  });

  it('gives the hours at the arrival time of an offered route', async () => {
    const app = await launchApp({ isRendered: false });

    expect(
      await speakCommands(
        app,
        'take me to Market Drugs',
        'will it be open when I get there'
      )
    ).toMatch(/At \d+(:\d+)? [AP]M.* open/i);
  });

  it('searches around the place that "there" refers to', async () => {
    const app = await launchApp({ isRendered: false });

    expect(
      await speakCommands(
        app,
        'find a pharmacy',
        'what is near there',
        'the second one'
      )
    ).toContain('Measured from Alder Pharmacy');
  });

  it('gives the hours of an offered destination offline', async () => {
    const app = await launchApp({ isRendered: false });
    await speakCommand(app, 'take me to Market Drugs');
    await setOnline(app, false);

    expect(await speakCommand(app, 'when does it close')).toContain(
      'open until 9 PM'
    );
  });

  it('dials only after a confirmation', async () => {
    const app = await launchApp({ isRendered: false });

    await speakCommands(app, 'where is Market Drugs', 'call it');
    expect(app.platform.log.getTexts('link')).toEqual([]);
    await speakCommand(app, 'yes');
    expect(app.platform.log.getTexts('link')).toEqual(['tel:+12025550100']);
  });
});
