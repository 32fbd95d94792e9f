import { StyleSheet, View } from 'react-native';
import { Track } from './Track';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Splits the bar, for a flow with this many steps. */
  segmentCount?: number;
}

export function ProgressBar({
  label,
  fraction,
  segmentCount = 1,
}: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <Track key={index} fraction={fraction * segmentCount - index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
});
