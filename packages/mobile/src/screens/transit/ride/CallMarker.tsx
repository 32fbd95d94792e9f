import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import type { CallStatus } from '../../../domain/ride/callRows';
import { radii } from '../../../theme/metrics';

export const MARKER_SIZE = 32;

const ICON_MARKERS = {
  passed: { icon: Check, color: 'text', background: 'fill' },
  skipped: { icon: X, color: 'danger', background: 'dangerTint' },
  destination: { icon: Flag, color: 'onAccent', background: 'accent' },
} as const;

export function CallMarker({ status }: { status: CallStatus }) {
  const { colors } = useTheme();
  if (status === 'passed' || status === 'skipped' || status === 'destination') {
    const { background, ...iconProps } = ICON_MARKERS[status];
    return (
      <View style={[styles.marker, { backgroundColor: colors[background] }]}>
        <Icon {...iconProps} size={18} strokeWidth={2.5} />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.marker,
        status === 'later' ? styles.smallRing : styles.ring,
        { backgroundColor: colors.card, borderColor: colors.primary },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 7 },
  smallRing: { width: 18, height: 18, borderWidth: 4 },
});
