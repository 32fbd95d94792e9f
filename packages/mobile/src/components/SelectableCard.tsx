import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { joinSpokenParts } from './SpokenGroup';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  title: string;
  subtitle?: string;
  value?: string;
  spokenLabel?: string;
  isSelected: boolean;
  onSelect: () => void;
  children?: ReactNode;
}

function RadioMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        isSelected
          ? { backgroundColor: colors.primary }
          : { borderWidth: 2, borderColor: colors.outline },
      ]}
    >
      {isSelected && (
        <Icon icon={Check} size={18} strokeWidth={3} color="onPrimary" />
      )}
    </View>
  );
}

/** One choice of a radio group. */
export function SelectableCard({
  title,
  subtitle,
  value,
  spokenLabel = joinSpokenParts([title, subtitle, value]),
  isSelected,
  onSelect,
  children,
}: SelectableCardProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {isSelected && (
        <View style={[styles.selection, { borderColor: colors.primary }]} />
      )}
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={<RadioMark isSelected={isSelected} />}
        trailing={value ? <AppText variant="title">{value}</AppText> : null}
      />
      {children ? <View style={styles.details}>{children}</View> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card },
  // An overlay, so that the thicker border does not move the content.
  selection: {
    position: 'absolute',
    inset: -1,
    borderWidth: 3,
    borderRadius: radii.card,
  },
  mark: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
