// The navigator and its overlays: the voice overlay and the speech live region.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SpeechLiveRegion } from '../components/connected/SpeechLiveRegion';
import { ScreenCoveredContext } from '../context/ScreenCoveredContext';
import { useTheme } from '../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { VoiceOverlay } from '../screens/voice/VoiceOverlay';
import { selectIsVoiceOpen } from '../store/workflows/voice/slice';
import { openVoiceAssistant } from '../store/workflows/voice/thunks';
import type { Navigator } from './navigator';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({
  navigator: { containerRef, runPendingRequest },
}: {
  navigator: Navigator;
}) {
  const dispatch = useAppDispatch();
  const isVoiceOpen = useAppSelector(selectIsVoiceOpen);
  const { isDark } = useTheme();

  return (
    <NavigationContainer
      ref={containerRef}
      onReady={runPendingRequest}
      theme={isDark ? DarkTheme : DefaultTheme}
    >
      <View
        collapsable={false}
        onMagicTap={() => dispatch(openVoiceAssistant())}
        style={styles.fill}
      >
        <View aria-hidden={isVoiceOpen} collapsable={false} style={styles.fill}>
          <ScreenCoveredContext value={isVoiceOpen}>
            <RootNavigator />
          </ScreenCoveredContext>
        </View>
        {isVoiceOpen && <VoiceOverlay />}
        <SpeechLiveRegion />
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
