import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { useAccessibility } from '../../../context/AccessibilityContext';
import {
  formatHeadlineTitle,
  formatRideHeadline,
  formatRidePrompt,
} from '../../../domain/ride/display';
import { isOnBoard } from '../../../domain/ride/selectors';
import { spacing } from '../../../theme/metrics';
import type { RideProps } from './types';

export function RidePanel({ ride, context }: RideProps) {
  const { isLargeText } = useAccessibility();
  const headline = formatRideHeadline(ride, context);
  const prompt = formatRidePrompt(ride, context);
  // Below a stop count, the timeline names the next stop.
  const detail = isOnBoard(ride) && headline.count ? '' : headline.detail;

  return (
    <>
      <View>
        <View style={styles.headline}>
          {headline.count !== undefined && (
            <AppText
              aria-hidden
              variant="distance"
              color="onHero"
              style={styles.count}
            >
              {headline.count}
            </AppText>
          )}
          <ScreenHeading
            variant={isLargeText ? 'title' : 'display'}
            color="onHero"
            aria-label={formatHeadlineTitle(headline)}
          >
            {headline.title}
          </ScreenHeading>
        </View>
        {detail !== '' && <AppText color="onHeroSecondary">{detail}</AppText>}
      </View>
      {prompt && <Banner tone="accent" icon={Bell} title={prompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  headline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
