import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Logo } from '../../../components/Logo';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { spacing } from '../../../theme/metrics';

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
  const { isLargeText } = useAccessibility();
  const Headline = isScreenHeading ? ScreenHeading : AppText;

  return (
    <Card surface="hero">
      <Logo size={44} />
      <View style={styles.text}>
        {caption ? (
          <AppText variant="bodyStrong" color="onHeroSecondary">
            {caption}
          </AppText>
        ) : null}
        <Headline
          key={headline}
          variant={isLargeText ? 'title' : 'display'}
          color="onHero"
        >
          {headline}
        </Headline>
        <AppText color="onHeroSecondary">{summary}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
