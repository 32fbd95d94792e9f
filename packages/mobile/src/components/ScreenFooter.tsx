import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomInset } from '../hooks/useScreenLayout';
import { spacing } from '../theme/metrics';
import { ScrollEdge } from './ScrollEdge';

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
  const paddingBottom = useBottomInset();
  if (!children) return null;
  return (
    <View style={[styles.footer, { paddingBottom }, style]}>
      {hasDivider && <ScrollEdge />}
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
});
