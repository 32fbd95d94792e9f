import { useNavigation } from '@react-navigation/native';
import {
  formatSpokenDistance,
  formatWrittenDistance,
  getDistanceM,
  type Coordinates,
  type TransitStop,
  type TransitStopsResponse,
} from '@shoreline/shared';
import Bus from 'lucide-react-native/icons/bus';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LocationNotice } from '../../components/connected/LocationNotice';
import { RequestNotice } from '../../components/connected/RequestNotice';
import { EmptyState } from '../../components/EmptyState';
import { TRANSIT_MODE_ICONS } from '../../components/icons/routeIcons';
import { MapSheetScreen } from '../../components/MapSheetScreen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { NEARBY_STOP_RADIUS_M } from '../../domain/transit/stops';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import {
  useIsShown,
  useThrottledFix,
  useTime,
} from '../../hooks/store/useDeviceState';
import type { IconMarker } from '../../platform/map/types';
import { selectIsOnline } from '../../store/core/device/slice';
import { selectNearbyStops } from '../../store/features/transit/slice';
import { loadStops } from '../../store/features/transit/thunks';
import { useUserMarker } from '../navigate/useUserMarker';
import { ExpiredTimetableBanner } from './ExpiredTimetableBanner';
import { StopList } from './StopList';

const REFRESH_DISTANCE_M = 20;
/** Stops that were loaded farther away than this are shown only when a reload fails. */
const MAX_RESULT_DISTANCE_M = 100;
const REFRESH_INTERVAL_MS = 30_000;
/** The map fits the user and this many stops. */
const FOCUSED_STOP_COUNT = 5;
const COLLAPSED_SHEET_FRACTION = 0.78;

function StopResults({
  stops,
  isTimetableExpired,
  origin,
  fetchedAtMs,
}: TransitStopsResponse & { origin: Coordinates; fetchedAtMs: number }) {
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
        <StopList stops={stops} origin={origin} fetchedAtMs={fetchedAtMs} />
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
  const refreshedAtMs = useTime(REFRESH_INTERVAL_MS).nowMs;

  useEffect(() => {
    if (isShown) void dispatch(loadStops(origin));
  }, [dispatch, isOnline, isShown, origin, refreshedAtMs]);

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
      {shownResult && (
        <StopResults
          {...shownResult.data}
          origin={origin}
          fetchedAtMs={shownResult.fetchedAtMs}
        />
      )}
    </>
  );
}

function toStopMarker(stop: TransitStop): IconMarker {
  const icon = TRANSIT_MODE_ICONS[stop.mode];
  return { type: 'icon', point: stop, icon, tone: 'neutral', size: 'small' };
}

/** A component of its own, so that a compass update does not re-render `children`. */
function StopsLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const userMarker = useUserMarker();
  const { userLocation } = userMarker;
  const { result } = useAppSelector(selectNearbyStops);
  const stops = (result?.data.stops ?? []).filter(
    stop =>
      userLocation &&
      !stop.isOutOfService &&
      getDistanceM(userLocation, stop) <=
        NEARBY_STOP_RADIUS_M + MAX_RESULT_DISTANCE_M
  );
  return (
    <MapSheetScreen
      hasHeader
      hasBackButton={false}
      collapsedFraction={COLLAPSED_SHEET_FRACTION}
      heading={
        <ScreenHeading variant="title">
          {t('transit.stops.heading')}
        </ScreenHeading>
      }
      map={{
        ...userMarker,
        focusPoints: userLocation
          ? [userLocation, ...stops.slice(0, FOCUSED_STOP_COUNT)]
          : [],
        lines: [],
        // Where markers overlap, the last one remains.
        markers: stops.map(toStopMarker).reverse(),
      }}
    >
      {children}
    </MapSheetScreen>
  );
}

export function TransitStopsScreen() {
  const fix = useThrottledFix(REFRESH_DISTANCE_M);
  return (
    <StopsLayout>
      {fix ? <NearbyStops origin={fix} /> : <LocationNotice />}
    </StopsLayout>
  );
}
