import { selectSavedPlaces } from '../../src/store/features/savedPlaces/slice';
import { setOnline } from '../navigateSteps';
import {
  addSavedPlace,
  fetchSamplePlace,
  getSavedLabels,
} from '../savedPlaceSteps';
import { setUpTestApi, type TestApp } from '../testApp';
import { getVoiceStatus, speakCommand, speakCommands } from '../voiceSteps';

const { launchApp } = setUpTestApi();

function launchRuntime(): Promise<TestApp> {
  return launchApp({ isRendered: false });
}

async function launchWithHome(): Promise<TestApp> {
  const app = await launchRuntime();
  await addSavedPlace(app, await fetchSamplePlace(app, 'Harbor Books'), 'Home');
  return app;
}

describe('saved places by voice', () => {
  it('does not take a later command as the note that it asked for', async () => {
    const app = await launchRuntime();
    await speakCommands(app, 'save this place', 'add a note');
    await app.runAction(() => app.platform.lifecycle.setVisible(false));
    await app.advanceUntil(() => getVoiceStatus(app) === 'closed', 10);
    await app.runAction(() => app.platform.lifecycle.setVisible(true));

    await speakCommand(app, 'cane battery');

    expect(selectSavedPlaces(app.getState())).toMatchObject([{ note: '' }]);
  });

  it('saves, renames and annotates the place under discussion', async () => {
    const app = await launchRuntime();

    await speakCommands(
      app,
      'nearest café',
      'save it',
      'rename it',
      'breakfast.',
      'add a note',
      'Bus stop is by the door'
    );

    expect(selectSavedPlaces(app.getState())).toMatchObject([
      {
        label: 'Breakfast',
        note: 'Bus stop is by the door',
        place: { name: 'Juniper Café' },
      },
    ]);
  });

  it('does not apply "I meant" to the search before an edit', async () => {
    const app = await launchRuntime();

    expect(
      await speakCommands(
        app,
        'take me to Harbor Books',
        'save it as shop',
        'I meant the library'
      )
    ).toContain("didn't understand");
  });

  it('asks before it changes an existing note', async () => {
    const app = await launchWithHome();

    await speakCommands(
      app,
      'add a note to home ring the bell',
      'add a note to home saying Gate code 12',
      'add to it'
    );

    expect(selectSavedPlaces(app.getState())[0].note).toBe(
      'ring the bell. Gate code 12.'
    );
  });

  it('keeps a label until its replacement is confirmed', async () => {
    const app = await launchWithHome();

    expect(await speakCommand(app, 'save Harbor Books as shop')).toContain(
      'Rename Home to Shop?'
    );
    expect(getSavedLabels(app)).toEqual(['Home']);
  });

  it('transfers a label to the current position, and reverses each edit on "undo"', async () => {
    const app = await launchWithHome();

    await speakCommands(
      app,
      'set this place as home',
      'yes',
      'delete old home',
      'yes'
    );
    expect(selectSavedPlaces(app.getState())).toMatchObject([
      { label: 'Home', place: { category: 'address' } },
    ]);
    await speakCommands(app, 'undo', 'undo');

    expect(selectSavedPlaces(app.getState())).toMatchObject([
      { label: 'Home', place: { name: 'Harbor Books' } },
    ]);
  });

  it('gives the straight line to a saved place offline', async () => {
    const app = await launchWithHome();
    await setOnline(app, false);

    expect(await speakCommand(app, 'where is home')).toMatch(
      /Home.* \d+ meters.* straight line, not a route/
    );
  });
});
