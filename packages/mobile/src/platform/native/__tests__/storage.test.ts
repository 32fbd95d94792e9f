import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { createLifecycle } from '../lifecycle';
import { createStorage } from '../storage';
import { flushPromises, getLastArguments } from './mockHelpers';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
}));

const getItem = jest.mocked(AsyncStorage.getItem);
const storage = createStorage(createLifecycle());

beforeEach(() => {
  getItem.mockRejectedValue(new Error('Failed to read storage file'));
});

it('repeats a read that failed in the background once the app is visible', async () => {
  AppState.currentState = 'background';
  const storedValue = storage.getItem('key');
  await flushPromises();
  const [, emitState] = getLastArguments(AppState.addEventListener);

  getItem.mockResolvedValue('value');
  emitState('active');

  expect(await storedValue).toBe('value');
});

it('rejects a read that fails while the app is visible', async () => {
  AppState.currentState = 'active';

  await expect(storage.getItem('key')).rejects.toThrow('Failed to read');
});
