import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { ScreenHeading } from './ScreenHeading';

const RING_SIZE = 148;
const RING_RADIUS = 72;
const RING_DOT_COUNT = 64;
const RING_DOT_SPACING = (2 * Math.PI * RING_RADIUS) / RING_DOT_COUNT;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  /** Makes the title the heading that takes focus, on a screen with no header. */
  isScreenHeading?: boolean;
  /** The next actions. */
  children?: ReactNode;
}

function DottedRing({ icon, tone }: { icon: IconComponent; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View aria-hidden style={styles.ring}>
      <Svg
        viewBox="-74 -74 148 148"
        width={RING_SIZE}
        height={RING_SIZE}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={56} fill={colors[background]} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors[foreground]}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray={[0.1, RING_DOT_SPACING - 0.1]}
        />
      </Svg>
      <Icon icon={icon} size={53} color={foreground} strokeWidth={1.75} />
    </View>
  );
}

/** Centered in the free space. At large text it is left-aligned, and the title has the tone of the omitted icon. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  isScreenHeading = false,
  children,
}: EmptyStateProps) {
  const { isLargeText } = useAccessibility();
  const Title = isScreenHeading ? ScreenHeading : AppText;
  return (
    <View style={isLargeText ? styles.compactState : styles.state}>
      {!isLargeText && <DottedRing icon={icon} tone={tone} />}
      <View style={[styles.text, !isLargeText && styles.narrowText]}>
        <Title
          key={title}
          variant="title"
          color={isLargeText ? TONES[tone].foreground : 'text'}
          isCentered={!isLargeText}
        >
          {title}
        </Title>
        {message ? (
          <AppText color="textSecondary" isCentered={!isLargeText}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  compactState: { gap: spacing.md, paddingTop: spacing.sm },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { gap: spacing.sm },
  narrowText: { paddingHorizontal: spacing.xl },
  actions: { gap: spacing.md },
});
