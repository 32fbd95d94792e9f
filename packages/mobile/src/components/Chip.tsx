import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'neutral' }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={18} color={foreground} isScaled />}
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
    paddingVertical: 5,
    borderRadius: radii.chip,
  },
});
