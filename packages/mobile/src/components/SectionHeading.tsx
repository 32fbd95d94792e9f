import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export function SectionHeading({ children }: { children: ReactNode }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textSecondary"
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
