import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/Banner';
import {
  getWrittenName,
  isPositionEstimated,
} from '../../../domain/ride/display';
import {
  getBoardingCall,
  getDestinationCall,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { formatWarning } from '../../../domain/ride/statements';
import type { RideState } from '../../../domain/ride/types';
import { formatBookingNotice } from '../../../domain/ride/waitingStatements';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectIsOnline } from '../../../store/core/device/slice';
import { selectReplanStatus } from '../../../store/features/ride/slice';

/** Shows only the most important notice, so that the map stays visible. */
export function RideBanner({ ride }: { ride: RideState }) {
  const format = useFormatContext();
  const { t } = format;
  const isOnline = useAppSelector(selectIsOnline);
  const replanStatus = useAppSelector(selectReplanStatus);

  if (replanStatus === 'loading')
    return (
      <Banner tone="primary" icon={Route} title={t('ride.replan.loading')} />
    );
  if (replanStatus === 'failed')
    return (
      <Banner
        title={t('ride.replan.failed.title')}
        message={t('ride.replan.failed.message')}
      />
    );
  const warning = isOnBoard(ride) && (ride.warning ?? ride.diversion);
  if (warning)
    return (
      <Banner
        tone={warning.type === 'reinstated' ? 'primary' : 'danger'}
        {...formatWarning(ride, warning, format, getWrittenName)}
      />
    );
  if (isOnBoard(ride) && !ride.question && isPositionEstimated(ride))
    return <Banner icon={CalendarClock} title={t('ride.screen.estimate')} />;
  const bookingNotice =
    isWaiting(ride) &&
    formatBookingNotice(
      getBoardingCall(ride),
      getDestinationCall(ride),
      format
    );
  if (bookingNotice) return <Banner icon={Phone} title={bookingNotice} />;
  return (
    !isOnline &&
    (isWaiting(ride) || isOnBoard(ride)) && (
      <Banner icon={WifiOff} title={t('ride.screen.offline')} />
    )
  );
}
