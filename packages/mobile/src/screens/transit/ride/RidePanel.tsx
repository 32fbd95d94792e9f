import type { FormatContext } from '@shoreline/shared';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { useAccessibility } from '../../../context/AccessibilityContext';
import {
  getDestinationCall,
  isDestinationBehind,
  isOnBoard,
} from '../../../domain/ride/calls';
import { ALERT_STOP_COUNT } from '../../../domain/ride/countdown';
import {
  formatHeadlineTitle,
  formatRideHeadline,
} from '../../../domain/ride/formatHeadline';
import type { RideState } from '../../../domain/ride/types';
import { formatLineName } from '../../../domain/transit/formatDepartures';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectNowMs } from '../../../store/core/device/slice';
import { spacing } from '../../../theme/metrics';

function formatPrompt(ride: RideState, format: FormatContext): string | null {
  const { t } = format;
  if (
    ride.status === 'waiting' &&
    !ride.disruption &&
    ride.notices.includes('vehicleArriving')
  ) {
    return t('ride.screen.vehicleArriving', {
      lineName: formatLineName(ride.trip, format),
    });
  }
  if (
    !isOnBoard(ride) ||
    ride.remainingStops > ALERT_STOP_COUNT ||
    isDestinationBehind(ride)
  )
    return null;
  if (ride.remainingStops === ALERT_STOP_COUNT)
    return t('ride.screen.getReady', { name: getDestinationCall(ride).name });
  if (ride.remainingStops === 1) return t('ride.screen.yourStopIsNext');
  if (ride.progress < ride.destinationIndex)
    return t('ride.screen.getReadyToGetOff');
  return ride.exitName ? t('ride.screen.exit', { name: ride.exitName }) : null;
}

export function RidePanel({ ride }: { ride: RideState }) {
  const format = useFormatContext();
  const headline = useAppSelector(
    state => formatRideHeadline(ride, { nowMs: selectNowMs(state), format }),
    shallowEqual
  );
  const { isLargeText } = useAccessibility();
  const prompt = formatPrompt(ride, format);

  return (
    <>
      <View>
        <View style={styles.headline}>
          {headline.count !== null && (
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
        <AppText color="onHeroSecondary">{headline.detail}</AppText>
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
