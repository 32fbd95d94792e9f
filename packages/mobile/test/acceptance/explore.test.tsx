import {
  BEFORE_CAFE,
  getCafeSpeech,
  PAST_CAFE,
  pressControl,
} from '../navigateSteps';
import { setUpTestApi } from '../testApp';

const { launchApp } = setUpTestApi();

it('check 5: announces a café once with its clock direction, and not again within 10 minutes', async () => {
  const app = await launchApp({ position: BEFORE_CAFE });
  await app.openTab('Explore');
  await pressControl(app, 'switch', /^Announce as I walk/);

  await app.walkPath([PAST_CAFE, BEFORE_CAFE, PAST_CAFE]);

  expect(getCafeSpeech(app)).toEqual(["Juniper Café, 25 meters, 12 o'clock."]);
});
