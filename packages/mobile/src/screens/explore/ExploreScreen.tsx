import { useNavigation } from '@react-navigation/native';
import type { Coordinates } from '@shoreline/shared';
import Compass from 'lucide-react-native/icons/compass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LocationNotice } from '../../components/connected/LocationNotice';
import { RequestNotice } from '../../components/connected/RequestNotice';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { useAccessibility } from '../../context/AccessibilityContext';
import { layOutDialStreets } from '../../domain/explore/dialLayout';
import { findApproach } from '../../domain/explore/intersections';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  useHeadingDeg,
  useThrottledFix,
} from '../../hooks/store/useDeviceState';
import {
  selectExploreHeadingDeg,
  selectSignalFault,
  selectUnavailableCause,
} from '../../store/features/explore/selectors';
import { refreshPlaceArea } from '../../store/features/explore/thunks';
import { CategoryFilter } from './CategoryFilter';
import { ClockDial } from './ClockDial';
import { ExploreControls } from './ExploreControls';
import { NearbyPlaceList } from './NearbyPlaceList';
import { NextIntersectionRow } from './NextIntersectionRow';
import { NoPlacesState } from './NoPlacesState';
import { SignalNotice } from './SignalNotice';
import { useNearbyPlaces } from './useNearbyPlaces';

function Surroundings({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();
  const headingDeg = useHeadingDeg(selectExploreHeadingDeg);
  const signalFault = useAppSelector(selectSignalFault);
  const { places, streets, groups, hasResults, isFiltered, ...request } =
    useNearbyPlaces(origin);
  const hasPlaces = hasResults && places.length > 0;
  const approach =
    streets && headingDeg !== null && !signalFault
      ? findApproach(streets, origin, headingDeg)
      : null;
  const intersectionRow = approach && (
    <NextIntersectionRow approach={approach} headingDeg={headingDeg} />
  );

  // At large text the notices precede the intersection, so that they show without scrolling.
  return (
    <>
      <ExploreControls>
        {hasPlaces && !isLargeText && signalFault !== 'noSignal' && (
          <ClockDial
            places={places}
            headingDeg={headingDeg}
            layOutStreets={dial =>
              streets ? layOutDialStreets(streets, origin, dial) : []
            }
          />
        )}
        {!isLargeText && intersectionRow}
      </ExploreControls>
      {hasResults && signalFault && <SignalNotice fault={signalFault} />}
      {request.errorCode === 'outside_coverage' ? (
        <EmptyState
          icon={MapPinOff}
          tone="warning"
          title={t('explore.outsideCoverage.title')}
          message={t('explore.outsideCoverage.message')}
        />
      ) : (
        <RequestNotice
          {...request}
          resultKind="places"
          onRetry={() => dispatch(refreshPlaceArea(origin))}
        />
      )}
      {isLargeText && <ListGroup>{intersectionRow}</ListGroup>}
      {hasResults && <CategoryFilter />}
      {hasPlaces && (
        <NearbyPlaceList
          key={groups.join()}
          places={places}
          origin={origin}
          headingDeg={headingDeg}
        />
      )}
      {hasResults && !hasPlaces && <NoPlacesState isFiltered={isFiltered} />}
    </>
  );
}

function SubscriptionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Compass}
      title={t('explore.subscriptionNeeded.title')}
      message={t('explore.subscriptionNeeded.message')}
    >
      <Button
        label={t('explore.subscriptionNeeded.action')}
        onPress={() => navigation.navigate('Subscription')}
      />
    </EmptyState>
  );
}

export function ExploreScreen() {
  const { t } = useTranslation();
  const fix = useThrottledFix();
  const unavailableCause = useAppSelector(selectUnavailableCause);

  return (
    <Screen header="large" title={t('tabs.Explore')}>
      {fix && !unavailableCause ? (
        <Surroundings origin={fix} />
      ) : (
        <>
          {unavailableCause !== 'location' && <ExploreControls />}
          {unavailableCause === 'subscription' ? (
            <SubscriptionNotice />
          ) : (
            <LocationNotice />
          )}
        </>
      )}
    </Screen>
  );
}
