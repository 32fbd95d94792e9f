import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useScreenLayout';
import { spacing } from '../theme/metrics';

interface ScreenFooterProps {
  /** Marks the edge that content scrolls under. */
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenFooter({
  hasDivider = false,
  style,
  children,
}: ScreenFooterProps) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  if (!children) return null;
  return (
    <View style={[styles.footer, { paddingBottom }, style]}>
      {hasDivider && (
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // Positioned, so that showing it does not resize the content above.
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
});
