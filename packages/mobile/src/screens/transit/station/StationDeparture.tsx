import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import {
  formatHeadlineTitle,
  formatRideHeadline,
} from '../../../domain/ride/display';
import type { WaitingRide } from '../../../domain/ride/types';
import { formatOffer } from '../../../domain/ride/waitingStatements';
import { spacing } from '../../../theme/metrics';
import { RideHeader, RideSource } from '../ride/RideHeader';
import type { RideProps } from '../ride/types';

/** The ride that the steps lead to, with its countdown, and the next departure once it is missed. */
export function StationDeparture({ ride, context }: RideProps<WaitingRide>) {
  const { t } = context.format;
  const { isLargeText } = useAccessibility();
  const { offer } = ride;
  const headline = formatRideHeadline(ride, context);
  return (
    <>
      <View style={!isLargeText && styles.inline}>
        <View style={!isLargeText && styles.fill}>
          <RideHeader ride={ride} context={context} />
        </View>
        <SpokenGroup
          label={formatHeadlineTitle(headline)}
          style={[styles.countdown, !isLargeText && styles.limitedWidth]}
        >
          {headline.count === undefined ? (
            <AppText variant="headline" color="onHero">
              {headline.title}
            </AppText>
          ) : (
            <>
              <AppText variant="display" color="onHero">
                {headline.count}
              </AppText>
              <AppText color="onHeroSecondary">
                {t('quantities.symbol.minutes')}
              </AppText>
            </>
          )}
        </SpokenGroup>
      </View>
      {isLargeText && <RideSource ride={ride} context={context} />}
      {offer && (
        <AppText variant="secondary" color="onHeroSecondary">
          {typeof offer === 'string'
            ? t(`ride.lookupFailure.${offer}`)
            : formatOffer(offer, {
                ...context,
                format: { ...context.format, isWritten: true },
              })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  limitedWidth: { maxWidth: '40%' },
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
