import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { useFocusScheduler } from '../hooks/useFocusScheduler';
import { useBottomInset, useSheetStyle } from '../hooks/useScreenLayout';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { isDoubleTap } from './doubleTap';

interface ModalPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over a scrim. Its title takes screen reader focus. */
export function ModalPanel({ title, onClose, children }: ModalPanelProps) {
  const { colors } = useTheme();
  const { lastPressedControlRef } = useAccessibility();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const sheetStyle = useSheetStyle();
  const scheduleFocus = useFocusScheduler();
  const titleRef = useRef<Text>(null);

  useEffect(() => scheduleFocus(titleRef), [scheduleFocus, title]);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          if (!isDoubleTap(lastPressedControlRef.current?.tap, nativeEvent))
            onClose();
        }}
        style={[styles.dismissArea, { minHeight: insets.top + spacing.sm }]}
      />
      <View style={[styles.panel, sheetStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <AppText ref={titleRef} accessible role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: { flexShrink: 1, paddingTop: spacing.xl },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
