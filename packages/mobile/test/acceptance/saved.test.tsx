import { screen } from '@testing-library/react-native';
import { fillField } from '../navigateSteps';
import { fetchServerRecords } from '../savedPlaceSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

it('check 6: saves a place from Explore, renames it and deletes it', async () => {
  const app = await launchApp();
  await app.openTab('Explore');
  await app.pressButton('Save, Juniper Café');
  await app.openTab('Saved');

  await app.pressButton('More actions, Juniper Café');
  await app.pressButton('Rename');
  await fillField(app, 'Name', 'Lunch');
  await app.pressButton('Save');
  expect(await fetchServerRecords(app)).toMatchObject([{ label: 'Lunch' }]);

  await app.pressButton('More actions, Lunch');
  await app.pressButton('Delete');
  expect(
    screen.getByLabelText(
      'No saved places yet. Use Explore or Search to add one.'
    )
  ).toBeOnTheScreen();
  expect(await fetchServerRecords(app)).toEqual([]);
});
