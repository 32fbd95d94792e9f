import { setGenericPassword, type SetOptions } from 'react-native-keychain';
import { createSecureStorage } from '../secureStorage';
import { getLastArguments } from './mockHelpers';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ...jest.requireActual('react-native-keychain/src/enums'),
    getGenericPassword: async ({ service }: SetOptions) =>
      credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }: SetOptions) =>
      credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password })
    ),
  };
});

const secureStorage = createSecureStorage();

beforeEach(() => secureStorage.setToken('session-token'));

it('returns the stored token', async () => {
  expect(await secureStorage.getToken()).toBe('session-token');
});

it('returns null after the token is cleared', async () => {
  await secureStorage.clearToken();

  expect(await secureStorage.getToken()).toBeNull();
});

it('stores the token so that a locked phone can read it', () => {
  const [, , options] = getLastArguments(setGenericPassword);

  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
