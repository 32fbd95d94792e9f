import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { TONES, type ColorPair } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: TONES.solid,
  secondary: TONES.primary,
  accent: TONES.accent,
  danger: TONES.danger,
  plain: { foreground: 'primary' },
  heroOutline: { foreground: 'onHero' },
} satisfies Record<string, ColorPair>;

const SIZES = {
  compact: { iconSize: 20, textVariant: 'label' },
  regular: { iconSize: 24, textVariant: 'headline' },
  large: { iconSize: 24, textVariant: 'headline' },
  voice: { iconSize: 34, textVariant: 'title' },
} as const;

const DISABLED_COLORS: ColorPair = {
  foreground: 'textSecondary',
  background: 'fill',
};

/** In a narrow layout, a longer label would wrap beside an icon. */
const MAX_LABEL_LENGTH_WITH_ICON = 8;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  hint?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  spokenLabel = label,
  hint,
}: ButtonProps) {
  const { colors } = useTheme();
  const { isNarrow } = useAccessibility();
  const { foreground, background }: ColorPair = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];
  const { iconSize, textVariant } = SIZES[size];
  const isIconShown =
    !isLoading && !(isNarrow && label.length > MAX_LABEL_LENGTH_WITH_ICON);

  return (
    <Touchable
      role="button"
      aria-label={spokenLabel}
      aria-busy={isLoading}
      accessibilityHint={hint}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'heroOutline' && styles.outlined,
        styles[size],
        { borderColor: colors[foreground] },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && isIconShown && (
        <Icon icon={icon} color={foreground} size={iconSize} isScaled />
      )}
      <AppText variant={textVariant} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  outlined: { borderWidth: 2, paddingVertical: spacing.sm - 2 },
  compact: {
    minHeight: targets.minimum,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  regular: { minHeight: targets.button, borderRadius: radii.control },
  large: { minHeight: targets.large, borderRadius: radii.card },
  voice: { minHeight: targets.voice, borderRadius: radii.sheet },
});
