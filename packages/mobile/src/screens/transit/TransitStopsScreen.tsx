import { useNavigation } from '@react-navigation/native';
import {
  formatSpokenDistance,
  formatWrittenDistance,
  getDistanceM,
  type Coordinates,
  type TransitStopsResponse,
} from '@shoreline/shared';
import Bus from 'lucide-react-native/icons/bus';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LocationNotice } from '../../components/connected/LocationNotice';
import { RequestNotice } from '../../components/connected/RequestNotice';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { NEARBY_STOP_RADIUS_M } from '../../domain/transit/stops';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import { useIsShown, useThrottledFix } from '../../hooks/store/useDeviceState';
import { selectIsOnline } from '../../store/core/device/slice';
import { selectNearbyStops } from '../../store/features/transit/slice';
import { loadStops } from '../../store/features/transit/thunks';
import { ExpiredTimetableBanner } from './ExpiredTimetableBanner';
import { StopList } from './StopList';

const REFRESH_DISTANCE_M = 20;
/** Stops that were loaded farther away than this are shown only when a reload fails. */
const MAX_RESULT_DISTANCE_M = 100;

function StopResults({
  stops,
  isTimetableExpired,
  origin,
}: TransitStopsResponse & { origin: Coordinates }) {
  const navigation = useNavigation();
  const format = useFormatContext();
  const { t } = format;
  const formatDistance = useAccessibility().isScreenReaderEnabled
    ? formatSpokenDistance
    : formatWrittenDistance;
  const distance = formatDistance(NEARBY_STOP_RADIUS_M, format);

  return (
    <>
      {isTimetableExpired && <ExpiredTimetableBanner />}
      {stops.length > 0 ? (
        <>
          <SectionHeading>
            {t('transit.stops.heading', { distance })}
          </SectionHeading>
          <StopList stops={stops} origin={origin} />
        </>
      ) : (
        <EmptyState
          icon={Bus}
          title={t('transit.stops.empty.title', { distance })}
          message={t('transit.stops.empty.message')}
        >
          <Button
            icon={Search}
            label={t('transit.stops.search')}
            onPress={() => navigation.navigate('Search')}
          />
        </EmptyState>
      )}
    </>
  );
}

function NearbyStops({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShown = useIsShown();
  const isOnline = useAppSelector(selectIsOnline);
  const { result, errorCode } = useAppSelector(selectNearbyStops);

  useEffect(() => {
    if (isShown) void dispatch(loadStops(origin));
  }, [dispatch, isOnline, isShown, origin]);

  if (errorCode === 'outside_coverage') {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="warning"
        title={t('transit.stops.outsideCoverage.title')}
        message={t('transit.stops.outsideCoverage.message')}
      />
    );
  }
  const shownResult =
    result &&
    (errorCode || getDistanceM(result.query, origin) <= MAX_RESULT_DISTANCE_M)
      ? result
      : null;
  return (
    <>
      <RequestNotice
        resultKind="stops"
        errorCode={errorCode}
        fetchedAtMs={shownResult?.fetchedAtMs}
        onRetry={() => dispatch(loadStops(origin))}
      />
      {shownResult && <StopResults {...shownResult.data} origin={origin} />}
    </>
  );
}

export function TransitStopsScreen() {
  const { t } = useTranslation();
  const fix = useThrottledFix(REFRESH_DISTANCE_M);
  return (
    <Screen header="large" title={t('tabs.Transit')}>
      {fix ? <NearbyStops origin={fix} /> : <LocationNotice />}
    </Screen>
  );
}
