import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useTheme } from '../context/ThemeContext';
import { spacing, targets } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Track } from './Track';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Rounding to this many decimals removes the binary error of a step such as 0.1. */
const VALUE_DECIMAL_COUNT = 6;

interface StepperSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  valueText: string;
  /** Replaces `valueText` for screen readers. */
  spokenValue?: string;
  onChange: (value: number) => void;
}

/** A slider between minus and plus buttons, so that it needs no drag. */
export function StepperSlider({
  label,
  value,
  min,
  max,
  step,
  valueText,
  spokenValue = valueText,
  onChange,
}: StepperSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { vibration } = usePlatform();
  // Native accessibility values are integers, so the control counts steps.
  const stepIndex = Math.round((value - min) / step);
  const lastStepIndex = Math.round((max - min) / step);

  function selectStep(index: number) {
    if (index === stepIndex || index < 0 || index > lastStepIndex) return;
    vibration.playSelectionHaptic();
    onChange(Number((min + index * step).toFixed(VALUE_DECIMAL_COUNT)));
  }

  return (
    <View style={styles.control}>
      <View aria-hidden style={styles.caption}>
        <AppText variant="headline">{label}</AppText>
        <AppText variant="headline">{valueText}</AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          isDisabled={stepIndex <= 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={lastStepIndex}
          aria-valuenow={stepIndex}
          aria-valuetext={spokenValue}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectStep(
              stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)
            )
          }
          style={styles.adjustable}
        >
          <View style={[StyleSheet.absoluteFill, styles.row]}>
            <Track fraction={stepIndex / lastStepIndex} />
          </View>
          <View aria-hidden>
            <Slider
              value={stepIndex}
              maximumValue={lastStepIndex}
              step={1}
              onValueChange={selectStep}
              thumbSize={26}
              thumbTintColor={colors.primary}
              minimumTrackTintColor="transparent"
              maximumTrackTintColor="transparent"
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          isDisabled={stepIndex >= lastStepIndex}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  adjustable: { flex: 1 },
  slider: { height: targets.minimum },
});
