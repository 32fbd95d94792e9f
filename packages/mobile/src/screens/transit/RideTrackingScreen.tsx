import { HeroScreen } from '../../components/HeroScreen';
import { useAccessibility } from '../../context/AccessibilityContext';
import { getRideQuestion } from '../../domain/ride/questions';
import { isDisrupted } from '../../domain/ride/selectors';
import { sortServiceAlerts } from '../../domain/ride/serviceAlerts';
import type { RideState } from '../../domain/ride/types';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { useIsShown, useTime } from '../../hooks/store/useDeviceState';
import { selectRide } from '../../store/features/ride/slice';
import { selectActiveStation } from '../../store/workflows/journey/stationSteps';
import { BoardingStopNotice } from './ride/BoardingStopNotice';
import { NextDepartureOffer } from './ride/NextDepartureOffer';
import { RideBanner } from './ride/RideBanner';
import { MainRideButton, RideControls } from './ride/RideControls';
import { RideHeader, RideSource } from './ride/RideHeader';
import { RidePanel } from './ride/RidePanel';
import { RideQuestionChoices } from './ride/RideQuestionChoices';
import { RideTimeline } from './ride/RideTimeline';
import { useRideDialogs } from './ride/useRideDialogs';
import { useRideMap } from './ride/useRideMap';
import { ServiceAlerts } from './ServiceAlerts';
import { StationSteps } from './station/StationSteps';

const COUNTDOWN_INTERVAL_MS = 1000;

function RideContent({ ride }: { ride: RideState }) {
  const { isLargeText } = useAccessibility();
  const format = useFormatContext();
  const context = { ...useTime(COUNTDOWN_INTERVAL_MS), format };
  const map = useRideMap(ride);
  const dialogs = useRideDialogs(ride);
  const station = useAppSelector(selectActiveStation);
  if (station)
    return <StationSteps station={station} ride={ride} context={context} />;

  const question = getRideQuestion(ride, format);
  const details = isDisrupted(ride) ? (
    <NextDepartureOffer ride={ride} context={context} />
  ) : (
    !question && <RideTimeline ride={ride} context={context} />
  );
  // At large text the panel fills the screen, and the banner can qualify what it says.
  const banner = <RideBanner ride={ride} />;

  return (
    <HeroScreen
      heroHeader={<RideHeader ride={ride} context={context} />}
      hero={
        <>
          {isLargeText && banner}
          <RidePanel ride={ride} context={context} />
          {isLargeText && <RideSource ride={ride} context={context} />}
        </>
      }
      map={question?.type === 'exitStop' ? undefined : map}
      pinnedAction={<MainRideButton ride={ride} />}
      footer={
        <>
          {!isLargeText && details}
          <RideControls ride={ride} dialogs={dialogs} />
        </>
      }
    >
      {question && <RideQuestionChoices question={question} />}
      {!isLargeText && banner}
      <BoardingStopNotice ride={ride} />
      {isLargeText && details}
      {ride.status !== 'arrived' && (
        <ServiceAlerts alerts={sortServiceAlerts(ride, ride.trip.alerts)} />
      )}
    </HeroScreen>
  );
}

export function RideTrackingScreen() {
  const isShown = useIsShown();
  const ride = useAppSelector(
    selectRide,
    (previous, next) => previous === next || (!isShown && previous !== null)
  );
  return ride && <RideContent ride={ride} />;
}
