import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../hooks/useAccessibility';
import { spacing, targets } from '../theme/metrics';
import { BackButton } from './BackButton';
import { VoiceButton } from './connected/VoiceButton';

interface HeaderBarProps {
  hasBackButton: boolean;
  /** The trailing button. By default, Voice. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The top row of a screen: Back, `children` and Voice. */
export function HeaderBar({
  hasBackButton,
  action = <VoiceButton />,
  children,
}: HeaderBarProps) {
  const { isLargeText } = useAccessibility();
  return (
    <View style={[styles.bar, isLargeText && styles.topAligned]}>
      {hasBackButton && <BackButton />}
      <View style={styles.content}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  topAligned: { alignItems: 'flex-start' },
  content: { flex: 1, minHeight: targets.minimum, justifyContent: 'center' },
});
