import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  /** Omitted at large text. */
  icon: IconComponent;
  label: string;
  /** A second line. */
  detail?: string | null;
  spokenLabel?: string;
  hint: string;
  onPress: () => void;
}

/** Shows the current value of a choice, and opens the screen that changes it. */
export function SelectButton({
  icon,
  label,
  detail,
  spokenLabel = label,
  hint,
  onPress,
}: SelectButtonProps) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  return (
    <Touchable
      role="button"
      aria-label={spokenLabel}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.fill }]}
    >
      {!isLargeText && <Icon icon={icon} size={20} isScaled />}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      <Icon icon={ChevronDown} size={18} isScaled />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
