import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAccessibility } from '../context/AccessibilityContext';
import { usePlatform } from '../context/PlatformContext';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme/metrics';
import { Icon, type IconComponent } from './Icon';
import { RowContent } from './RowContent';
import { joinSpokenParts } from './SpokenGroup';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 22;
const THUMB_TRANSITION_MS = 150;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** By default, the title and the subtitle. */
  spokenLabel?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const { isReducedMotion } = useAccessibility();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.primary : colors.fill,
          borderColor: isOn ? colors.primary : colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.outline,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isReducedMotion ? 0 : THUMB_TRANSITION_MS,
          },
        ]}
      >
        {isOn && (
          <Icon icon={Check} size={16} strokeWidth={3} color="primary" />
        )}
      </Animated.View>
    </View>
  );
}

/** A row that is a switch as a whole. */
export function SwitchRow({
  spokenLabel,
  isOn,
  onChange,
  ...contentProps
}: SwitchRowProps) {
  const { vibration } = usePlatform();

  function toggleSwitch() {
    vibration.playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={
        spokenLabel ??
        joinSpokenParts([contentProps.title, contentProps.subtitle])
      }
      aria-checked={isOn}
      onPress={toggleSwitch}
    >
      <RowContent {...contentProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: 2, borderWidth: 2, borderRadius: radii.pill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
