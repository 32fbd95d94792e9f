import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface ChipProps {
  label: string;
  /** Omitted in a narrow layout. */
  icon?: IconComponent;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'neutral' }: ChipProps) {
  const { colors } = useTheme();
  const { isNarrow } = useAccessibility();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && !isNarrow && (
        <Icon icon={icon} size={18} color={foreground} isScaled />
      )}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
