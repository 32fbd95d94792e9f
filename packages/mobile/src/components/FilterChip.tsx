import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { TONES } from '../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function FilterChip({ label, isSelected, onToggle }: FilterChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = isSelected ? TONES.solid : TONES.neutral;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[
        styles.chip,
        {
          backgroundColor: colors[background],
          borderColor: isSelected ? colors[background] : colors.outline,
        },
      ]}
    >
      {isSelected && (
        <Icon
          icon={Check}
          size={18}
          strokeWidth={2.5}
          color={foreground}
          isScaled
        />
      )}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: targets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
