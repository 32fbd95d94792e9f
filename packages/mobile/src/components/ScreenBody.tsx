import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useBottomInset, useScrollOverflow } from '../hooks/useScreenLayout';
import { spacing } from '../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { ScrollEdge } from './ScrollEdge';
import { Snackbar } from './Snackbar';

export interface FooterProps {
  /** Fixed, except at large text, where it could fill the viewport and so follows the content. */
  footer?: ReactNode;
  /** Stays on screen at large text. At other sizes it is the default `footer`. */
  pinnedAction?: ReactNode;
}

interface ScreenBodyProps extends FooterProps {
  /** Full-width content that scrolls above `children`. */
  header?: ReactNode;
  /** Makes `footer` follow the content at every text size. */
  isFooterScrolling?: boolean;
  children?: ReactNode;
}

/** The scrolling content of a screen, with its snackbar and footer. */
export function ScreenBody({
  header,
  footer,
  pinnedAction,
  isFooterScrolling = false,
  children,
}: ScreenBodyProps) {
  const bottomInset = useBottomInset();
  const { isOverflowing, isScrolled, scrollProps } = useScrollOverflow();
  const isFooterFixed = !useAccessibility().isLargeText && !isFooterScrolling;
  const scrollingFooter = !isFooterFixed && footer;
  const fixedFooter = isFooterFixed ? (footer ?? pinnedAction) : pinnedAction;
  const paddingBottom =
    scrollingFooter || fixedFooter ? spacing.sm : bottomInset;

  return (
    <>
      <View style={styles.viewport}>
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.scrollContent}
        >
          {header}
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
          <ScreenFooter style={Boolean(fixedFooter) && styles.aboveFixedFooter}>
            {scrollingFooter}
          </ScreenFooter>
        </ScrollView>
        {isScrolled && !header && <ScrollEdge />}
        <Snackbar bottomOffset={fixedFooter ? spacing.xs : bottomInset} />
      </View>
      <ScreenFooter hasDivider={isOverflowing}>{fixedFooter}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  aboveFixedFooter: { paddingBottom: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
