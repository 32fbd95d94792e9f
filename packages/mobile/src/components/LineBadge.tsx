import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { getReadableTextColor } from '../theme/contrast';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';

/** A longer line name wraps, which reserves width for the headsign. */
const MAX_WIDTH = 128;

interface LineBadgeProps {
  line: string;
  /** `#RRGGBB` from the feed. */
  color: string | null;
  size?: 'small' | 'regular';
  /** Uses white instead of `color`, which may not contrast with the hero panel. */
  isOnHero?: boolean;
}

export function LineBadge({
  line,
  color,
  size = 'regular',
  isOnHero = false,
}: LineBadgeProps) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const backgroundColor = isOnHero ? colors.onHero : (color ?? colors.primary);
  const textColor = isOnHero
    ? colors.hero
    : getReadableTextColor(backgroundColor);
  const maxWidth =
    isLargeText || isOnHero || size === 'small' ? '100%' : MAX_WIDTH;

  return (
    <View style={[styles.badge, styles[size], { backgroundColor, maxWidth }]}>
      <AppText
        variant={size === 'small' ? 'label' : 'headline'}
        isCentered
        style={{ color: textColor }}
      >
        {line}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  small: { minWidth: 34, minHeight: 28, borderRadius: spacing.sm },
  regular: { minWidth: 48, minHeight: 40, borderRadius: radii.chip },
});
