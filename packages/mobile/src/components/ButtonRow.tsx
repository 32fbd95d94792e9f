import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { spacing } from '../theme/metrics';

interface ButtonRowProps {
  /** The relative width of each button. They are equal by default. */
  weights?: number[];
  /** Also stacks the buttons on a narrow screen, for long labels. */
  stacksWhenNarrow?: boolean;
  children: ReactNode;
}

/** Places buttons side by side, and stacks them at large text. */
export function ButtonRow({
  weights = [],
  stacksWhenNarrow = false,
  children,
}: ButtonRowProps) {
  const { isLargeText, isNarrow } = useAccessibility();
  const isStacked = stacksWhenNarrow ? isNarrow : isLargeText;
  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {Children.map(
        children,
        (button, index) =>
          button && (
            <View style={!isStacked && { flex: weights[index] ?? 1 }}>
              {button}
            </View>
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});
