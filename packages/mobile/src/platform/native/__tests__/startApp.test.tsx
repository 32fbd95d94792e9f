// Executes index.js with the real adapters and runtime.

import './deviceLibraryMocks';

import notifee from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import { captureException } from '@sentry/react-native';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking } from 'react-native';
import appManifest from '../../../../app.json';
import NativeTicker from '../../../../specs/NativeTicker';
import { flushPromises, getLastArguments } from './mockHelpers';

/** Removes the globals that Node has and a phone lacks, and installs React Native's partial URL class. */
function emulateHermesGlobals(): void {
  for (const name of ['crypto', 'structuredClone', 'TextDecoder'])
    Reflect.deleteProperty(globalThis, name);
  for (const name of [
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ])
    Reflect.deleteProperty(Intl, name);
  Reflect.deleteProperty(Array.prototype, 'toSorted');
  globalThis.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
}

beforeAll(async () => {
  jest.useFakeTimers();
  emulateHermesGlobals();
  AppState.currentState = 'active';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../../../index');
  await flushPromises();
});

it('starts without reporting an error', () => {
  expect(captureException).not.toHaveBeenCalled();
});

it('installs the polyfills', () => {
  expect(new Intl.PluralRules('en').select(1)).toBe('one');
  expect(crypto.getRandomValues).toEqual(expect.any(Function));
});

it('registers the headless handlers', () => {
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('starts the tick and the location watch with no component mounted', () => {
  expect(NativeTicker.start).toHaveBeenCalledTimes(1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('registers a root component that renders the Welcome screen', async () => {
  const [appName, getComponent] = getLastArguments(
    AppRegistry.registerComponent
  );
  const Root = getComponent();

  render(<Root />);
  await act(flushPromises);

  expect(appName).toBe(appManifest.name);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
