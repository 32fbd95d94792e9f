import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useBackAction } from '../hooks/useBackAction';
import { spacing, targets } from '../theme/metrics';
import { VoiceButton } from './connected/VoiceButton';
import { IconButton } from './IconButton';

function BackButton() {
  const { t } = useTranslation();
  const goBack = useBackAction();
  return (
    <IconButton
      variant="card"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={goBack}
    />
  );
}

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
