import type { Place } from '@shoreline/shared';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { createDestinationMarker } from '../../components/mapMarkers';
import { MapSheetScreen } from '../../components/MapSheetScreen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { formatOpeningStatus } from '../../domain/places/formatHours';
import { formatSavedPlaceRow } from '../../domain/savedPlaces/formatSavedPlace';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  useHeadingDeg,
  useThrottledFix,
} from '../../hooks/store/useDeviceState';
import { usePlaceDetails } from '../../hooks/store/usePlaceDetails';
import type { ScreenProps } from '../../navigation/types';
import { selectRouteOptions } from '../../store/features/routeOptions/slice';
import { openRouteOptions } from '../../store/features/routeOptions/thunks';
import { spacing } from '../../theme/metrics';
import { TONE_BY_OPENING_STATE } from '../../theme/tones';
import { PlaceActions } from './PlaceActions';
import { PlaceFacts } from './PlaceFacts';

const COLLAPSED_FRACTION = 0.77;

function PlaceHeading({ place }: { place: Place }) {
  const { period, context } = usePlaceDetails(place);
  const category = context.t(`categories.names.${place.category}`);
  const { subtitle, spokenLabel } = formatSavedPlaceRow(
    { label: category, note: '', place },
    useThrottledFix(),
    useHeadingDeg(),
    context
  );
  return (
    <View>
      <ScreenHeading variant="title">{place.name}</ScreenHeading>
      <AppText variant="secondary" aria-label={spokenLabel}>
        {[category, subtitle].filter(Boolean).join(' · ')}
      </AppText>
      {period && (
        <View style={styles.status}>
          <Chip
            icon={Clock}
            tone={TONE_BY_OPENING_STATE[period.state]}
            label={formatOpeningStatus(period, context)}
          />
        </View>
      )}
    </View>
  );
}

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { place } = route.params;
  // A change of text size remounts the sheet's content.
  const [isWeekExpanded, setIsWeekExpanded] = useState(false);
  const isDestination = useAppSelector(
    state => selectRouteOptions(state).destination?.id === place.id
  );

  function showRoutes(): void {
    // Going back keeps the origin, time and route that the user chose.
    if (
      isDestination &&
      navigation.getState().routes.at(-2)?.name === 'RouteOptions'
    )
      navigation.goBack();
    else void dispatch(openRouteOptions(place));
  }

  return (
    <MapSheetScreen
      key={place.id}
      hasHeader
      collapsedFraction={COLLAPSED_FRACTION}
      map={{
        userLocation: null,
        headingDeg: null,
        focusPoints: [place],
        lines: [],
        markers: [
          {
            ...createDestinationMarker(place),
            icon: CATEGORY_ICONS[place.category],
            size: 'large',
          },
        ],
      }}
      heading={<PlaceHeading place={place} />}
      footer={
        <Button
          icon={Navigation}
          label={t('place.actions.routes')}
          onPress={showRoutes}
        />
      }
    >
      <PlaceActions place={place} />
      <PlaceFacts
        place={place}
        isWeekExpanded={isWeekExpanded}
        onToggleWeek={() => setIsWeekExpanded(!isWeekExpanded)}
      />
    </MapSheetScreen>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.sm } });
