import { decodePolyline } from '@shoreline/shared';
import { screen } from '@testing-library/react-native';
import { selectGuidance } from '../../src/store/features/guidance/slice';
import { selectJourneyStatus } from '../../src/store/features/journey/slice';
import {
  deleteSavedPlace,
  setSavedPlaceNote,
} from '../../src/store/features/savedPlaces/thunks';
import { fillField, setOnline } from '../navigateSteps';
import {
  addSavedPlace,
  createNoteConflict,
  fetchSamplePlace,
  fetchServerRecords,
  getSavedLabels,
} from '../savedPlaceSteps';
import { setUpTestApi, type LaunchOptions, type TestApp } from '../testApp';

const { launchApp } = setUpTestApi();

async function launchOnSavedTab(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await app.openTab('Saved');
  return app;
}

async function launchWithCafe() {
  const app = await launchOnSavedTab();
  const { id } = await addSavedPlace(app, await fetchSamplePlace(app));
  return { app, id };
}

async function chooseCafeAction(
  app: TestApp,
  actionName: string
): Promise<void> {
  await app.pressButton('More actions, Juniper Café');
  await app.pressButton(actionName);
}

describe('list', () => {
  it('orders Home, Work, then the other labels', async () => {
    const { app } = await launchWithCafe();

    await addSavedPlace(
      app,
      await fetchSamplePlace(app, 'Market Drugs'),
      'work'
    );
    await addSavedPlace(app, await fetchSamplePlace(app, 'Harbor Books'));
    await addSavedPlace(
      app,
      await fetchSamplePlace(app, 'Little Saigon'),
      'Home'
    );

    expect(getSavedLabels(app)).toEqual([
      'Home',
      'work',
      'Harbor Books',
      'Juniper Café',
    ]);
  });

  it('undoes a deletion that has synced', async () => {
    const { app, id } = await launchWithCafe();
    await chooseCafeAction(app, 'Delete');

    await app.pressButton('Undo delete, Juniper Café');

    expect(await fetchServerRecords(app)).toMatchObject([{ id }]);
  });

  it('shares the name and a map link without the note', async () => {
    const { app, id } = await launchWithCafe();
    await app.runAction(() => app.dispatch(setSavedPlaceNote(id, 'Door code')));

    await chooseCafeAction(app, 'Share');

    const [text] = app.platform.log.getTexts('share');
    expect(text).toMatch(
      /^Juniper Café\n(.+\n)?https:\/\/www\.openstreetmap\.org\/\?mlat=4[\d.]+&mlon=-4[\d.]+#map=/
    );
    expect(text).not.toContain('Door code');
  });

  it('navigates to a place and speaks its note after the arrival', async () => {
    const { app, id } = await launchWithCafe();
    await app.runAction(() =>
      app.dispatch(setSavedPlaceNote(id, 'Push & turn left'))
    );
    await app.pressButton(
      /^Juniper Café, \d+ meters, \d+ o'clock, Push & turn left$/
    );
    await app.pressButton(/^Start/);

    await app.walkPath(
      decodePolyline(selectGuidance(app.getState())?.route.polyline ?? '')
    );
    await app.advanceUntil(
      () => selectJourneyStatus(app.getState()) === 'arrived'
    );
    await app.finishSpeech();

    expect(app.getSpeech().slice(-2)).toEqual([
      expect.stringContaining('arrived'),
      'Your note: Push & turn left',
    ]);
  });

  it('marks unsynced edits until the connection returns', async () => {
    const { app } = await launchWithCafe();
    await setOnline(app, false);
    await chooseCafeAction(app, 'Delete');
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

    await setOnline(app, true);

    expect(screen.queryByText('Saved on this phone')).toBeNull();
  });
});

describe('sync problems', () => {
  it('joins two notes after Keep both', async () => {
    const app = await launchOnSavedTab();
    await createNoteConflict(app);

    await app.pressButton('Choose');
    await app.pressButton('Keep both');

    const [{ note, conflicts }] = await fetchServerRecords(app);
    expect({ note, conflicts }).toEqual({ note: 'Ramp closed. Ring twice.' });
  });

  function rejectChanges(app: TestApp): void {
    app.runtime.http.interceptors.response.use(response => {
      if (response.config.url === '/sync')
        response.data.rejectedChangeIds = app
          .getState()
          .sync.outbox.map(({ id }) => id);
      return response;
    });
  }

  it('withdraws the confirmation of a rejected save', async () => {
    const app = await launchOnSavedTab();
    rejectChanges(app);

    await app.pressButton('Save current location');

    expect(screen.getByText(/no room for: 412 Alder/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved 412 Alder Street')).toBeNull();
  });

  it('names a rejected save after a restart', async () => {
    const app = await launchApp({ isRendered: false });
    rejectChanges(app);
    await addSavedPlace(app, await fetchSamplePlace(app));
    await app.runtime.flushStorage();

    await (await app.restartApp({ isRendered: true })).openTab('Saved');

    expect(screen.getByText(/no room for: Juniper Café/)).toBeOnTheScreen();
  });
});

describe('current location', () => {
  it('is saved under its address', async () => {
    const app = await launchOnSavedTab();

    await app.pressButton('Save current location');

    expect(screen.getByText('Saved 412 Alder Street')).toBeOnTheScreen();
  });

  it('is saved without a subscription', async () => {
    const app = await launchOnSavedTab({ subscriptionStatus: 'none' });

    await app.pressButton('Save current location');

    expect(await fetchServerRecords(app)).toHaveLength(1);
  });

  it('is not saved twice', async () => {
    const app = await launchOnSavedTab();
    await app.pressButton('Save current location');

    await app.pressButton('Save current location');

    expect(
      screen.getByText('Already saved as 412 Alder Street')
    ).toBeOnTheScreen();
  });

  it('is saved offline, and gets its address and routes later', async () => {
    const app = await launchOnSavedTab();
    await setOnline(app, false);
    await app.pressButton('Save current location');
    await setOnline(app, true);
    app.platform.location.moveTo(await fetchSamplePlace(app, 'Market Drugs'));
    await app.advanceSeconds(2);

    await app.pressButton(/^412 Alder Street/);

    expect(screen.getByRole('button', { name: /^Start/ })).toBeEnabled();
  });

  it.each([
    [8, 'Saved 412 Alder Street'],
    [500, /^Not saved\. Your location could be off by 500 meters/],
  ])(
    'waits at an accuracy of 500 m, and at %i m shows %s',
    async (laterAccuracyM, expectedText) => {
      const app = await launchOnSavedTab();
      app.platform.location.setAccuracyM(500);
      await app.advanceSeconds(2);
      await app.pressButton('Save current location');

      app.platform.location.setAccuracyM(laterAccuracyM);
      await app.advanceSeconds(10);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('is not saved without the location permission', async () => {
    const app = await launchOnSavedTab({ permissionStatus: 'blocked' });

    await app.pressButton('Save current location');

    expect(
      screen.getByText(app.runtime.t('address.noPermission'))
    ).toBeOnTheScreen();
    expect(getSavedLabels(app)).toEqual([]);
  });
});

describe('form', () => {
  async function typeLabel(label: string) {
    const { app, id } = await launchWithCafe();
    await chooseCafeAction(app, 'Rename');
    await fillField(app, 'Name', label);
    return { app, id };
  }

  it('renames a place and returns to the list', async () => {
    const { app } = await typeLabel(' Lunch ');

    await app.pressButton('Save');

    expect(screen.getByRole('button', { name: /^Lunch, / })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it.each([
    ['Name', '  ', 'Enter a name of 1 to 60 characters.'],
    ['Note', 'a'.repeat(201), 'Shorten the note to 200 characters or fewer.'],
  ])('rejects an invalid %s', async (fieldLabel, text, expectedMessage) => {
    const { app } = await typeLabel('Lunch');
    await fillField(app, fieldLabel, text);

    await app.pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getSavedLabels(app)).toEqual(['Juniper Café']);
  });

  it('keeps typed text after Back and Keep editing', async () => {
    const { app } = await typeLabel('Lunch');

    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lunch');
  });

  it('drops typed text after Back and Discard', async () => {
    const { app } = await typeLabel('Lunch');

    await app.pressButton('Back');
    await app.pressButton('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(getSavedLabels(app)).toEqual(['Juniper Café']);
  });

  it('keeps a note that changed while the name was typed', async () => {
    const { app, id } = await typeLabel('Lunch');
    await app.runAction(() => app.dispatch(setSavedPlaceNote(id, 'Side door')));

    await app.pressButton('Save');

    expect(await fetchServerRecords(app)).toMatchObject([
      { label: 'Lunch', note: 'Side door' },
    ]);
  });

  it('saves typed text for a place that was deleted meanwhile', async () => {
    const { app, id } = await typeLabel('Lunch');
    await app.runAction(() => app.dispatch(deleteSavedPlace(id)));

    await app.pressButton('Save');

    expect(getSavedLabels(app)).toEqual(['Lunch']);
  });
});
