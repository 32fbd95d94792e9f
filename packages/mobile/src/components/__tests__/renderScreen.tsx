// Renders components in a two-screen stack with the app's providers, and no listeners or API.

import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { createFakePlatform } from '@shoreline/dev/fakes/createFakePlatform';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { PlatformProvider } from '../../context/PlatformContext';
import { createAppTranslator } from '../../i18n';
import { createRootReducer } from '../../store/rootReducer';
import { OverlayProvider } from '../OverlayProvider';
import { Screen } from '../Screen';

jest.useFakeTimers();

type TestParamList = { First: undefined; Second: undefined };

const Stack = createNativeStackNavigator<TestParamList>();
const navigationRef = createNavigationContainerRef<TestParamList>();

export function openSecondScreen(): void {
  navigationRef.navigate('Second');
}

export function advanceTimers(durationMs = 1000): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
  advanceTimers();
}

export function renderScreen(
  content: ReactNode,
  { fontScale = 1, isScreenReaderEnabled = false } = {}
) {
  const platform = createFakePlatform({ os: 'ios', nowMs: 0 });
  const store = configureStore({
    reducer: createRootReducer(platform.storage),
  });
  const moveFocus = jest.fn();
  platform.screenReader.moveFocus = moveFocus;
  platform.screenReader.setEnabled(isScreenReaderEnabled);
  platform.deviceInfo.setFontScale(fontScale);

  render(
    <StoreProvider store={store}>
      <I18nextProvider i18n={createAppTranslator()}>
        <PlatformProvider platform={platform}>
          <OverlayProvider>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="First">{() => content}</Stack.Screen>
                <Stack.Screen name="Second">
                  {() => <Screen title="Second screen" />}
                </Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </OverlayProvider>
        </PlatformProvider>
      </I18nextProvider>
    </StoreProvider>,
    { wrapper: GestureHandlerRootView }
  );
  advanceTimers();

  return {
    platform,
    getAnnouncements: () => platform.log.getTexts('screenReader'),
    /** Returns the name of the element that last received screen reader focus. */
    getFocusedName(): string {
      const [{ props }] = moveFocus.mock.lastCall;
      return props.accessibilityLabel ?? props.children;
    },
  };
}
