import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Logo } from '../../../components/Logo';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { spacing } from '../../../theme/metrics';

/** A longer headline wraps beside the logo at display size. */
const MAX_DISPLAY_HEADLINE_LENGTH = 15;

interface PlanCardProps {
  caption?: string;
  headline: string;
  summary: string;
  /** Makes `headline` the heading that takes focus, on a screen with no header. */
  isScreenHeading?: boolean;
}

export function PlanCard({
  caption,
  headline,
  summary,
  isScreenHeading = false,
}: PlanCardProps) {
  const { isLargeText, isNarrow } = useAccessibility();
  const isLong = headline.length > MAX_DISPLAY_HEADLINE_LENGTH;
  const Headline = isScreenHeading ? ScreenHeading : AppText;

  return (
    <Card surface="hero" style={styles.card}>
      <View style={styles.text}>
        {caption ? (
          <AppText variant="bodyStrong" color="onHeroSecondary">
            {caption}
          </AppText>
        ) : null}
        <Headline
          key={headline}
          variant={isLargeText || isLong ? 'title' : 'display'}
          color="onHero"
        >
          {headline}
        </Headline>
        <AppText color="onHeroSecondary">{summary}</AppText>
      </View>
      {!isNarrow && <Logo size={44} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: spacing.xs },
});
