import type { Place } from '@shoreline/shared';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { joinSpokenParts } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import {
  formatOpeningState,
  formatOpeningStatus,
  formatPeriodEnd,
} from '../../../domain/places/formatHours';
import { getDistinctAddress } from '../../../domain/places/formatPlaces';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { usePlaceDetails } from '../../../hooks/store/usePlaceDetails';
import { openPlace } from '../../../store/features/placeDetails/thunks';
import { selectRoutes } from '../../../store/features/routeOptions/slice';
import { spacing } from '../../../theme/metrics';
import { TONE_BY_OPENING_STATE, TONES } from '../../../theme/tones';

export function PlaceButton({
  place,
  isIconOnly = false,
}: {
  place: Place;
  isIconOnly?: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const buttonProps = {
    icon: Info,
    label: t('place.actions.details'),
    onPress: () => dispatch(openPlace(place)),
  };
  return isIconOnly ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} variant="secondary" />
  );
}

export function DestinationHeading({
  destination,
  hasPlaceButton,
}: {
  destination: Place;
  hasPlaceButton: boolean;
}) {
  const { period, context } = usePlaceDetails(destination);
  const { t } = context;
  const count = useAppSelector(selectRoutes).length;
  const address =
    getDistinctAddress(destination) ||
    t(`categories.names.${destination.category}`);
  const separator = useAccessibility().isLargeText ? '\n' : ' · ';
  const routeCount = count > 0 ? t('navigate.routes.count', { count }) : null;
  const spokenLabel = joinSpokenParts([
    period && formatOpeningStatus(period, context),
    address,
    routeCount,
  ]);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ScreenHeading key={destination.id} variant="title">
          {destination.name}
        </ScreenHeading>
        <AppText variant="secondary" aria-label={spokenLabel}>
          {period && (
            <AppText
              variant="label"
              color={TONES[TONE_BY_OPENING_STATE[period.state]].foreground}
            >
              {`${formatOpeningState(period, context)} `}
            </AppText>
          )}
          {period
            ? `${formatPeriodEnd(period, context)}${separator}${address}`.replace(
                /^ /,
                ''
              )
            : [address, routeCount].filter(Boolean).join(separator)}
        </AppText>
      </View>
      {hasPlaceButton && <PlaceButton place={destination} isIconOnly />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
