import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';

const BAR_HEIGHT_FRACTIONS = [
  0.18, 0.32, 0.84, 0.4, 1, 0.72, 0.92, 0.44, 0.7, 0.28, 0.18,
];
const REGULAR_HEIGHT = 72;
const COMPACT_HEIGHT = 32;

const WAVE_ANIMATIONS = BAR_HEIGHT_FRACTIONS.map(
  (_fraction, index): CSSAnimationProperties => ({
    animationName: {
      from: { transform: [{ scaleY: 1 }] },
      to: { transform: [{ scaleY: 0.55 }] },
    },
    animationDuration: '520ms',
    animationDelay: `${index * 90}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  })
);

interface VoiceIndicatorProps {
  text: string;
  isListening: boolean;
  isCompact: boolean;
}

/** It is not a live region, because the microphone would pick up the screen reader. */
export function VoiceIndicator({
  text,
  isListening,
  isCompact,
}: VoiceIndicatorProps) {
  const { colors } = useTheme();
  const { isReducedMotion } = useAccessibility();
  const height = isCompact ? COMPACT_HEIGHT : REGULAR_HEIGHT;

  return (
    <View style={[styles.indicator, isCompact && styles.compact]}>
      <View aria-hidden style={[styles.wave, { height }]}>
        {isListening ? (
          BAR_HEIGHT_FRACTIONS.map((fraction, index) => (
            <Animated.View
              key={index}
              style={[
                styles.bar,
                {
                  width: height / 8,
                  marginHorizontal: height / 24,
                  height: height * fraction,
                  backgroundColor: colors.accent,
                },
                !isReducedMotion && WAVE_ANIMATIONS[index],
              ]}
            />
          ))
        ) : (
          <ActivityIndicator size="large" color={colors.accent} />
        )}
      </View>
      <AppText color="onHeroSecondary" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  compact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingVertical: 0,
  },
  wave: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: radii.pill },
});
