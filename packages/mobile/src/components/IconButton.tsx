import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, targets } from '../theme/metrics';
import { TONES, type ColorPair } from '../theme/tones';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface VariantStyle extends ColorPair {
  borderRadius: number;
}

const VARIANTS = {
  tint: { ...TONES.primary, borderRadius: radii.control },
  fill: { ...TONES.neutral, borderRadius: radii.control },
  solid: { ...TONES.solid, borderRadius: radii.control },
  accent: { ...TONES.accent, borderRadius: radii.pill },
  card: { foreground: 'text', background: 'card', borderRadius: radii.pill },
  hero: {
    foreground: 'onHero',
    background: 'heroFill',
    borderRadius: radii.pill,
  },
  plain: { foreground: 'text', borderRadius: radii.pill },
} satisfies Record<string, VariantStyle>;

export interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  hint?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tint',
  isDisabled = false,
  hint,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, borderRadius }: VariantStyle =
    VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { borderRadius },
        background && { backgroundColor: colors[background] },
        variant === 'card' && { borderWidth: 1, borderColor: colors.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={foreground} isScaled />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: targets.minimum,
    height: targets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
