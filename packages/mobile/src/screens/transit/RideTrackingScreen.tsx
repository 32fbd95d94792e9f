import { shallowEqual } from 'react-redux';
import { ButtonRow } from '../../components/ButtonRow';
import { HeroScreen } from '../../components/HeroScreen';
import { useAccessibility } from '../../context/AccessibilityContext';
import { getDelayMs } from '../../domain/ride/progress';
import type { RideState } from '../../domain/ride/types';
import { useAppSelector } from '../../hooks/store';
import { useIsShown } from '../../hooks/store/useDeviceState';
import { useEndJourneyDialog } from '../../hooks/store/useJourneyDialogs';
import { selectRide } from '../../store/features/ride/slice';
import { NextDepartureOffer } from './ride/NextDepartureOffer';
import { NextLegCard } from './ride/NextLegCard';
import { RideBanners } from './ride/RideBanners';
import { EndRideButton, MainRideButton } from './ride/RideControls';
import { RideCorrections } from './ride/RideCorrections';
import { RideHeader } from './ride/RideHeader';
import { RidePanel } from './ride/RidePanel';
import { RideTimeline } from './ride/RideTimeline';
import { ServiceAlerts } from './ServiceAlerts';

const DELAY_STEP_MS = 30_000;

/** Omits or rounds the fields that change with every fix. */
function getDisplayedValues(ride: RideState | null) {
  if (!ride) return null;
  const { motion, userMeasurement, progress, ...values } = ride;
  return {
    ...values,
    reachedIndex: Math.floor(progress),
    isAtCall: Number.isInteger(progress),
    delayStep: Math.round(getDelayMs(ride) / DELAY_STEP_MS),
  };
}

function useDisplayedRide(): RideState | null {
  const isShown = useIsShown();
  return useAppSelector(
    selectRide,
    (previous, next) =>
      (!isShown && previous !== null) ||
      shallowEqual(getDisplayedValues(previous), getDisplayedValues(next))
  );
}

export function RideTrackingScreen() {
  const ride = useDisplayedRide();
  const { isLargeText } = useAccessibility();
  const confirmEnd = useEndJourneyDialog('ride');
  if (!ride) return null;
  const hasArrived = ride.status === 'arrived';
  const mainButton = <MainRideButton hasArrived={hasArrived} />;
  const endButton = !hasArrived && <EndRideButton onPress={confirmEnd} />;

  return (
    <HeroScreen
      heroHeader={<RideHeader ride={ride} />}
      hero={<RidePanel ride={ride} />}
      pinnedAction={mainButton}
      footer={
        isLargeText ? (
          endButton
        ) : (
          <ButtonRow>
            {mainButton}
            {endButton}
          </ButtonRow>
        )
      }
    >
      <RideBanners ride={ride} />
      {ride.disruption ? (
        <NextDepartureOffer ride={ride} />
      ) : (
        <RideTimeline ride={ride} />
      )}
      {!hasArrived && (
        <>
          <NextLegCard />
          <RideCorrections ride={ride} />
          <ServiceAlerts alerts={ride.trip.alerts} />
        </>
      )}
    </HeroScreen>
  );
}
