import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionHeadingProps {
  /** Replaces `children` for screen readers. */
  spokenLabel?: string;
  children: ReactNode;
}

export function SectionHeading({ spokenLabel, children }: SectionHeadingProps) {
  return (
    <AppText
      role="heading"
      aria-label={spokenLabel}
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
