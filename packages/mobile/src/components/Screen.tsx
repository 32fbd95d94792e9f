import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccessibility } from '../context/AccessibilityContext';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { ScreenBody, type FooterProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeading } from './ScreenHeading';

interface TitleProps {
  /**
   * `large` is for tabs. `back` has a back button beside the title. `form` has a
   * large title under the back button. With `none`, `children` has the ScreenHeading.
   */
  header?: 'large' | 'back' | 'form' | 'none';
  title?: string;
  /** Replaces `title` for screen readers. */
  spokenTitle?: string;
  subtitle?: ReactNode;
  /** Replaces `subtitle` for screen readers. */
  spokenSubtitle?: string;
  /** Shown instead of the title, which remains the heading for screen readers. */
  headerContent?: ReactNode;
}

interface ScreenProps extends TitleProps, FooterProps {
  surface?: 'background' | 'hero';
  /** Replaces the Voice button. */
  headerAction?: ReactNode;
  children?: ReactNode;
}

function Title({
  header,
  title,
  spokenTitle,
  subtitle,
  spokenSubtitle,
  headerContent,
}: TitleProps) {
  return (
    <View style={header === 'form' && styles.formTitle}>
      <ScreenHeading
        aria-label={spokenTitle}
        variant={header === 'back' ? 'title' : 'display'}
        style={Boolean(headerContent) && styles.visuallyHidden}
      >
        {title}
      </ScreenHeading>
      {subtitle ? (
        <AppText
          aria-label={spokenSubtitle}
          variant={header === 'form' ? 'body' : 'secondary'}
          color="textSecondary"
        >
          {subtitle}
        </AppText>
      ) : null}
      {headerContent}
    </View>
  );
}

/** The standard layout: a header, a scrolling body and footer actions. */
export function Screen({
  header = 'back',
  surface,
  headerAction,
  footer,
  pinnedAction,
  children,
  ...titleProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useAccessibility();
  const hasHeader = header !== 'none';
  const isTitleInBar =
    header === 'large' || (header === 'back' && !isLargeText);
  const title = <Title header={header} {...titleProps} />;

  return (
    <ScreenFrame surface={surface}>
      <View style={{ paddingTop: insets.top }}>
        {hasHeader && (
          <HeaderBar action={headerAction} hasBackButton={header !== 'large'}>
            {isTitleInBar && title}
          </HeaderBar>
        )}
      </View>
      <ScreenBody
        footer={footer}
        pinnedAction={pinnedAction}
        isFooterScrolling={header === 'form'}
      >
        {hasHeader && !isTitleInBar && title}
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  formTitle: { gap: spacing.sm, marginBottom: spacing.sm },
  visuallyHidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
  },
});
