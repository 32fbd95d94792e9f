import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayProvider } from './src/components/OverlayProvider';
import { PlatformProvider } from './src/context/PlatformContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useAppSelector } from './src/hooks/store';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { AppRuntime } from './src/runtime/createAppRuntime';
import { createScreenStore } from './src/runtime/createScreenStore';
import { selectDeviceSettings } from './src/store/core/settings/slice';

interface AppProps {
  runtime: AppRuntime;
}

function ThemedApp({ runtime }: AppProps) {
  const { appearance } = useAppSelector(selectDeviceSettings);
  return (
    <ThemeProvider appearance={appearance}>
      <OverlayProvider>
        <AppNavigation navigator={runtime.navigator} />
      </OverlayProvider>
    </ThemeProvider>
  );
}

export function App({ runtime }: AppProps) {
  const store = useMemo(() => createScreenStore(runtime.store), [runtime]);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void runtime.ready.then(() => setIsReady(true));
  }, [runtime]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <I18nextProvider i18n={runtime.translator}>
            <PlatformProvider platform={runtime.platform}>
              <ThemedApp runtime={runtime} />
            </PlatformProvider>
          </I18nextProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
