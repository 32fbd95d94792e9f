import { fireEvent, screen } from '@testing-library/react-native';
import { selectJourneyStatus } from '../../src/store/features/journey/slice';
import { openRoutesTo, pressControl, recordRequests } from '../navigateSteps';
import { setUpTestApi } from '../testApp';
import { speakCommand } from '../voiceSteps';

const { launchApp } = setUpTestApi();

it('previews a route for a time that is set with screen reader actions', async () => {
  const app = await launchApp();
  await openRoutesTo(app, 'Market Drugs');
  const requests = recordRequests(app, '/routes');

  await app.pressButton('Leave now');
  await pressControl(app, 'radio', 'Arrive by');
  await app.runAction(() =>
    fireEvent(
      screen.getByRole('adjustable', { name: 'Day' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'increment' },
      }
    )
  );
  await app.pressButton('Done');

  expect(requests).toMatchObject([{ arriveBy: expect.any(String) }]);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await app.pressButton('Routes from here, now');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('plans for an arrival time by voice, and does not start that route', async () => {
  const app = await launchApp();

  expect(
    await speakCommand(app, 'I need to be at Market Drugs at 9 tomorrow')
  ).toMatch(/9:00 AM.*9:00 PM/);
  expect(await speakCommand(app, '9 am')).toMatch(
    /To arrive by 9:00 AM tomorrow.*Leave tomorrow at 8:\d\d AM.*Read the steps/
  );
  expect(await speakCommand(app, 'start')).toContain(
    'does not start here and now'
  );
  expect(selectJourneyStatus(app.getState())).toBe('idle');
});

it('says that a line has no last departure', async () => {
  const app = await launchApp();

  expect(await speakCommand(app, 'when is the last 14')).toMatch(
    /Bus 14 to \w+.* runs all night/
  );
});
