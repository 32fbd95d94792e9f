import { useNavigation } from '@react-navigation/native';
import type { Place } from '@shoreline/shared';
import Info from 'lucide-react-native/icons/info';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { LocationNotice } from '../../components/connected/LocationNotice';
import { TimeZoneNotice } from '../../components/connected/TimeZoneNotice';
import { MapSheetScreen } from '../../components/MapSheetScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectCurrentFix,
  selectIsOnline,
} from '../../store/core/device/slice';
import { selectIsPermissionGranted } from '../../store/core/permissions/slice';
import {
  routeRequestCancelled,
  selectIsPreview,
  selectRouteOptions,
  selectSelectedRoute,
} from '../../store/features/routeOptions/slice';
import { loadRoutes } from '../../store/features/routeOptions/thunks';
import { ClosedWarning } from './routes/ClosedWarning';
import { DestinationHeading, PlaceButton } from './routes/DestinationHeading';
import { RouteError } from './routes/RouteError';
import { RouteList } from './routes/RouteList';
import { StaleRoutesBanner } from './routes/StaleRoutesBanner';
import { StartButton } from './routes/StartButton';
import { TripPlanControls } from './routes/TripPlanControls';
import { useRouteMap } from './routes/useRouteMap';

/** Retries a failed first load when the connection, the permission or the fix returns. */
function useAutomaticRetry(destination: Place): void {
  const dispatch = useAppDispatch();
  const { errorCode, routeSet } = useAppSelector(selectRouteOptions);
  const canLoad = useAppSelector(
    state =>
      selectIsOnline(state) &&
      selectIsPermissionGranted(state, 'location') &&
      selectCurrentFix(state) !== null
  );
  const retryLoad = useEffectEvent(() => {
    if (errorCode && !routeSet) void dispatch(loadRoutes(destination));
  });

  useEffect(() => {
    if (canLoad) retryLoad();
  }, [canLoad]);
}

function RouteResults({ destination }: { destination: Place }) {
  const { t } = useTranslation();
  const { errorCode, routeSet, selectedIndex } =
    useAppSelector(selectRouteOptions);
  useAutomaticRetry(destination);

  if (routeSet)
    return <RouteList routes={routeSet.routes} selectedIndex={selectedIndex} />;
  if (errorCode === 'no_permission') return <LocationNotice />;
  if (errorCode)
    return <RouteError errorCode={errorCode} destination={destination} />;
  return <SkeletonRows rowCount={3} label={t('navigate.routes.loading')} />;
}

function StepsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPreview = useAppSelector(selectIsPreview);
  return (
    <Button
      variant={isPreview ? 'primary' : 'secondary'}
      icon={ListOrdered}
      label={t(isPreview ? 'navigate.routes.preview' : 'navigate.routes.steps')}
      onPress={() => navigation.navigate('RouteSteps')}
    />
  );
}

function RouteOptions({ destination }: { destination: Place }) {
  const { t } = useTranslation();
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();
  const map = useRouteMap(destination);
  const route = useAppSelector(selectSelectedRoute);
  const isPreview = useAppSelector(selectIsPreview);
  const { routeSet, time } = useAppSelector(selectRouteOptions);
  const hasTimes =
    time !== null || routeSet?.routes.some(({ hasTransit }) => hasTransit);
  const startButton = route && <StartButton route={route} />;
  const stepsButton = route && <StepsButton />;
  const [mainButton, otherButton] = isPreview
    ? [stepsButton, startButton]
    : [startButton, stepsButton];
  // At large text only the main button is fixed, since more would fill the screen. A screen reader reaches it before the cards.
  const hasFullFooter = !isLargeText && !isScreenReaderEnabled;
  const footer = hasFullFooter ? (
    <>
      <StaleRoutesBanner />
      <ButtonRow weights={[2, 3]}>
        {!isPreview && otherButton}
        {mainButton}
      </ButtonRow>
    </>
  ) : (
    !isScreenReaderEnabled && mainButton
  );
  const heading = (
    <>
      <DestinationHeading
        destination={destination}
        hasPlaceButton={hasFullFooter}
      />
      {isScreenReaderEnabled && mainButton}
    </>
  );

  return (
    <MapSheetScreen
      hasHeader
      map={map}
      heading={heading}
      footer={route && footer}
    >
      <ClosedWarning />
      {!hasFullFooter && <StaleRoutesBanner />}
      {!isLargeText && <TripPlanControls />}
      {hasTimes && <TimeZoneNotice timeMs={time?.timeMs} />}
      {route?.arrival.site?.type === 'approximate_address' && (
        <Banner
          tone="primary"
          icon={Info}
          title={t('navigate.routes.approximate.title')}
          message={t('navigate.routes.approximate.message')}
        />
      )}
      <RouteResults destination={destination} />
      {(!hasFullFooter || isPreview) && otherButton}
      {isLargeText && <TripPlanControls />}
      {!hasFullFooter && <PlaceButton place={destination} />}
    </MapSheetScreen>
  );
}

export function RouteOptionsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { destination } = useAppSelector(selectRouteOptions);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(routeRequestCancelled())
      ),
    [dispatch, navigation]
  );

  return destination && <RouteOptions destination={destination} />;
}
