import { HeroScreen } from '../../components/HeroScreen';
import { useAppSelector } from '../../hooks/store';
import { useIsShown } from '../../hooks/store/useThrottledFix';
import { selectRide } from '../../store/ride/slice';
import { NextDepartureOffer } from './ride/NextDepartureOffer';
import { NextLegCard } from './ride/NextLegCard';
import { RideBanners } from './ride/RideBanners';
import { RideControls } from './ride/RideControls';
import { RideCorrections } from './ride/RideCorrections';
import { RideHeader } from './ride/RideHeader';
import { RidePanel } from './ride/RidePanel';
import { RideTimeline } from './ride/RideTimeline';
import { ServiceAlerts } from './ServiceAlerts';

export function RideTrackingScreen() {
  const isShown = useIsShown();
  // The ride changes every second, which a locked phone need not render.
  const ride = useAppSelector(
    selectRide,
    (previous, next) => previous === next || (!isShown && previous !== null)
  );
  if (!ride) return null;
  const hasArrived = ride.status === 'arrived';

  return (
    <HeroScreen
      heroHeader={<RideHeader ride={ride} />}
      hero={<RidePanel ride={ride} />}
      footer={<RideControls hasArrived={hasArrived} />}
    >
      <RideBanners ride={ride} />
      {ride.disruption ? (
        <NextDepartureOffer ride={ride} />
      ) : (
        <RideTimeline ride={ride} />
      )}
      {!hasArrived && (
        <>
          <RideCorrections ride={ride} />
          <NextLegCard />
          <ServiceAlerts alerts={ride.trip.alerts} />
        </>
      )}
    </HeroScreen>
  );
}
