import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { ListGroup } from './ListGroup';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const TITLE_WIDTHS = ['70%', '55%', '80%'] as const;

interface SkeletonRowsProps {
  rowCount?: number;
  /** The accessibility label. By default: "Loading". */
  label?: string;
}

export function SkeletonRows({ rowCount = 4, label }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isReducedMotion } = useAccessibility();
  const fill = { backgroundColor: colors.fill };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      aria-busy
    >
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View
            key={index}
            style={[styles.row, !isReducedMotion && PULSE_ANIMATION]}
          >
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View
                style={[
                  styles.title,
                  fill,
                  { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
                ]}
              />
              <View style={[styles.subtitle, fill]} />
            </View>
          </Animated.View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    width: targets.minimum,
    height: targets.minimum,
    borderRadius: radii.control,
  },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  title: { height: 16, borderRadius: radii.pill },
  subtitle: { width: '40%', height: 12, borderRadius: radii.pill },
});
