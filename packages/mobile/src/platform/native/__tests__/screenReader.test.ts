import { AccessibilityInfo } from 'react-native';
import { createScreenReader } from '../screenReader';
import { flushPromises } from './mockHelpers';

const screenReader = createScreenReader();

beforeEach(() =>
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true)
);

it('reports the current state to a new listener', async () => {
  const listener = jest.fn();

  screenReader.onEnabledChange(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(true);
});

it('does not report the current state after unsubscribe', async () => {
  const listener = jest.fn();
  const unsubscribe = screenReader.onEnabledChange(listener);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('queues an announcement behind the current speech', () => {
  screenReader.announce('Saved');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions
  ).toHaveBeenCalledWith('Saved', { queue: true });
});
