import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out chips or line badges in rows that wrap. */
export function ChipRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
