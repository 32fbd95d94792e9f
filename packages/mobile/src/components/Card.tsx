import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/metrics';
import { SpokenGroup } from './SpokenGroup';

interface CardProps {
  surface?: 'card' | 'hero';
  /** Makes the card one focus stop with this text. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  surface = 'card',
  spokenLabel,
  style,
  children,
}: CardProps) {
  const { colors } = useTheme();
  const borderColor = surface === 'hero' ? colors.hero : colors.border;
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[surface], borderColor },
    style,
  ];

  return spokenLabel ? (
    <SpokenGroup label={spokenLabel} style={cardStyle}>
      {children}
    </SpokenGroup>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
