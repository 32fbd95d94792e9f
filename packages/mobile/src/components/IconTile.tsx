import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, targets } from '../theme/metrics';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: targets.minimum,
    height: targets.minimum,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
