import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/metrics';
import { Card } from './Card';

interface ListGroupProps {
  /** Omits the card and extends the rows to the screen's edges, for use in a sheet. */
  isPlain?: boolean;
  children: ReactNode;
}

/** Rows with a divider between each pair. */
export function ListGroup({ isPlain = false, children }: ListGroupProps) {
  const { colors } = useTheme();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <View
        key={row.key}
        style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}
      >
        {row}
      </View>
    ));

  if (rows.length === 0) return null;
  return isPlain ? (
    <View style={styles.plain}>{rows}</View>
  ) : (
    <Card style={styles.card}>{rows}</Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  plain: { marginHorizontal: -spacing.lg },
});
