import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A line along the top of its parent, where scrolling content is clipped. */
export function ScrollEdge() {
  const { colors } = useTheme();
  return <View style={[styles.edge, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  // Positioned, so that showing it does not resize the content.
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
});
