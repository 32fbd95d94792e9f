import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme/metrics';

/** A bar that is filled to `fraction`, from 0 to 1. */
export function Track({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const widthPct = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={{ width: `${widthPct}%`, backgroundColor: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
