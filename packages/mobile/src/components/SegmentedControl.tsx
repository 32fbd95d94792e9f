import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();

  return (
    <View style={styles.control}>
      <AppText variant={isLargeText ? 'label' : 'headline'}>{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[
          styles.track,
          !isLargeText && styles.inlineTrack,
          { backgroundColor: colors.fill },
        ]}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={label}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              {isSelected && (
                <Icon
                  icon={Check}
                  size={18}
                  strokeWidth={2.5}
                  color="onPrimary"
                  isScaled
                />
              )}
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  track: { padding: TRACK_PADDING, borderRadius: radii.control },
  inlineTrack: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: targets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
});
