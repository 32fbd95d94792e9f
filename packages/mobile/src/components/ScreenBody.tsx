import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/metrics';
import { ScreenFooter } from './ScreenFooter';
import { Snackbar } from './Snackbar';

interface ScreenBodyProps {
  /** Full-width content that scrolls above `children`. */
  header?: ReactNode;
  footer?: ReactNode;
  /** When false, the footer follows the content, so that it cannot fill a small viewport. */
  isFooterFixed: boolean;
  children?: ReactNode;
}

/** The scrolling content of a screen, with its snackbar and footer. */
export function ScreenBody({
  header,
  footer,
  isFooterFixed,
  children,
}: ScreenBodyProps) {
  const bottomInset = useBottomInset();
  const footerElement = <ScreenFooter>{footer}</ScreenFooter>;

  return (
    <>
      <View style={styles.viewport}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.scrollContent}
        >
          {header}
          <View
            style={[
              styles.content,
              { paddingBottom: footer ? spacing.sm : bottomInset },
            ]}
          >
            {children}
          </View>
          {!isFooterFixed && footerElement}
        </ScrollView>
        <Snackbar
          bottomOffset={footer && isFooterFixed ? spacing.xs : bottomInset}
        />
      </View>
      {isFooterFixed && footerElement}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
