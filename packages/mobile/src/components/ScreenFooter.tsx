import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/metrics';

interface ScreenFooterProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenFooter({ style, children }: ScreenFooterProps) {
  const paddingBottom = useBottomInset();
  if (!children) return null;
  return (
    <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
