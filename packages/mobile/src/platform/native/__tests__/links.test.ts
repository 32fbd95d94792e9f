import { Linking } from 'react-native';
import NativeAccessibilityButton, {
  type Spec,
} from '../../../../specs/NativeAccessibilityButton';
import { createLinks } from '../links';
import { flushPromises, getLastArguments } from './mockHelpers';

jest.mock('../../../../specs/NativeAccessibilityButton', () => ({
  onPress: jest.fn(),
}));

async function subscribeAfterLaunch(
  launchUrl: string | null
): Promise<jest.Mock> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const links = createLinks();
  await flushPromises();
  const listener = jest.fn();
  links.onVoiceShortcut(listener);
  await flushPromises();
  return listener;
}

it('delivers a launch URL that arrived before the subscription', async () => {
  expect(await subscribeAfterLaunch('shoreline://voice')).toHaveBeenCalledTimes(
    1
  );
});

it.each([
  [1, 'shoreline://voice'],
  [1, 'Shoreline://Voice/'],
  [1, 'shoreline://voice?source=shortcut'],
  [0, 'shoreline://voicemail'],
  [0, 'https://example.com/shoreline://voice'],
])('emits %i shortcuts for %s', async (expectedCount, url) => {
  const listener = await subscribeAfterLaunch(null);
  const [, emitUrl] = getLastArguments(Linking.addEventListener);

  emitUrl({ url });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('emits a shortcut for the accessibility button', async () => {
  const listener = await subscribeAfterLaunch(null);
  const [emitPress] = getLastArguments(
    (NativeAccessibilityButton as Spec).onPress
  );

  emitPress();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a geo: launch URL to the first listener only', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('geo:1.5,2.5');
  const links = createLinks();
  const listener = jest.fn();
  await flushPromises();

  const unsubscribe = links.onGeoLink(listener);
  await flushPromises();
  unsubscribe();
  links.onGeoLink(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['geo:1.5,2.5']]);
});
