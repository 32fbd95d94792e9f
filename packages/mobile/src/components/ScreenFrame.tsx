import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useBackAction } from '../hooks/useBackAction';

interface ScreenFrameProps {
  surface?: 'background' | 'hero' | 'scrim';
  /** True when the content under the status bar is dark in both themes. */
  hasDarkTop?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** The base of every screen: background, status bar style, side insets, keyboard avoidance and the escape gesture. */
export function ScreenFrame({
  surface = 'background',
  hasDarkTop = surface === 'hero' || surface === 'scrim',
  onBack,
  children,
}: ScreenFrameProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useBackAction(onBack);

  return (
    <View
      aria-hidden={!isFocused}
      collapsable={false}
      onAccessibilityEscape={goBack}
      style={[
        styles.fill,
        {
          backgroundColor: colors[surface],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && (
        <StatusBar
          barStyle={isDark || hasDarkTop ? 'light-content' : 'dark-content'}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
