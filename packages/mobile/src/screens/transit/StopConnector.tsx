import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';

const MARKER_SIZE = 32;
const DOT_SIZE = 22;

interface StopConnectorProps {
  marker: 'ring' | 'dot' | 'flag';
  isFirst: boolean;
  isLast: boolean;
}

/** The vertical line through one row of a list of stops, with the row's marker on it. */
export function StopConnector({ marker, isFirst, isLast }: StopConnectorProps) {
  const { colors } = useTheme();
  const lineColor = { backgroundColor: colors.primary };
  return (
    <View style={styles.connector}>
      <View style={[styles.line, !isFirst && lineColor]} />
      {marker === 'flag' ? (
        <View style={[styles.marker, { backgroundColor: colors.accent }]}>
          <Icon icon={Flag} color="onAccent" size={18} strokeWidth={2.5} />
        </View>
      ) : (
        <View
          style={[
            styles.marker,
            styles[marker],
            { borderColor: colors.primary },
          ]}
        />
      )}
      <View style={[styles.line, !isLast && lineColor]} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { width: MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 7 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 5 },
});
