import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/Banner';
import { isOnBoard } from '../../../domain/ride/calls';
import { formatWarning } from '../../../domain/ride/statements';
import type { RideState } from '../../../domain/ride/types';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import { selectIsOnline } from '../../../store/core/device/slice';

export function RideBanners({ ride }: { ride: RideState }) {
  const format = useFormatContext();
  const { t } = format;
  const isOffline =
    !useAppSelector(selectIsOnline) && ride.status !== 'arrived';
  const isEstimate = isOnBoard(ride) && ride.source === 'schedule';

  return (
    <>
      {ride.warning && (
        <Banner tone="danger" {...formatWarning(ride, ride.warning, format)} />
      )}
      {isEstimate && (
        <Banner
          icon={CalendarClock}
          title={t('ride.screen.estimate.title')}
          message={t('ride.screen.estimate.message')}
        />
      )}
      {isOffline && !isEstimate && (
        <Banner
          icon={WifiOff}
          title={t('common.offline')}
          message={t('ride.screen.offline')}
        />
      )}
    </>
  );
}
