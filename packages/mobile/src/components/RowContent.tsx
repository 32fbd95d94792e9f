import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  /** One or more lines under the title. Empty lines are skipped. */
  subtitle?: string | string[];
  /** Shown in a tile, except where the title needs the width. */
  icon?: IconComponent;
  isDestructive?: boolean;
  leading?: ReactNode;
  value?: string;
  /** Shown when there is no `value`. */
  trailing?: ReactNode;
  /** Content under the subtitle. */
  children?: ReactNode;
}

/** The visual layout of a row. At large text its parts stack, and `leading` shares a line with the value. */
export function RowContent({
  title,
  subtitle = [],
  icon,
  isDestructive = false,
  leading,
  value,
  trailing,
  children,
}: RowContentProps) {
  const { isLargeText, isNarrow } = useAccessibility();
  const isIconShown = value ? !isNarrow : !isLargeText;
  const subtitleLines = [subtitle].flat().filter(Boolean);
  const end = value ? <AppText variant="headline">{value}</AppText> : trailing;
  const hasTopLine = isLargeText && Boolean(leading && end);

  return (
    <View
      style={[styles.content, isLargeText ? styles.stacked : styles.inline]}
    >
      {icon && isIconShown && (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      )}
      {hasTopLine ? (
        <View style={styles.topLine}>
          {leading}
          {end}
        </View>
      ) : (
        leading
      )}
      <View style={isLargeText ? styles.stackedText : styles.inlineText}>
        <AppText variant="headline" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitleLines.map((line, index) => (
          <AppText key={index} variant="secondary">
            {line}
          </AppText>
        ))}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {!hasTopLine && end}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: targets.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { alignItems: 'flex-start', gap: spacing.xs },
  topLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  details: { gap: 2, marginTop: 2 },
  inlineText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
