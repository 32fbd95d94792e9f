import LocateOff from 'lucide-react-native/icons/locate-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { GuidanceState } from '../../domain/guidance/types';
import { useAppSelector } from '../../hooks/store';
import { selectIsOnline } from '../../store/core/device/slice';

/** The GPS and connection warnings that lie over the map. */
export function GuidanceBanners({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { quality } = guidance.gps;
  if (guidance.status === 'paused') return null;

  return (
    <>
      {quality !== 'good' && (
        <Banner
          tone={quality === 'lost' ? 'danger' : 'warning'}
          icon={LocateOff}
          title={t(`guidance.screen.gps.${quality}.title`)}
          message={t(`guidance.screen.gps.${quality}.message`)}
        />
      )}
      {!isOnline && guidance.rerouteFailure !== 'offline' && (
        <Banner
          icon={WifiOff}
          title={t('guidance.notice.offline')}
          message={t('guidance.screen.offline')}
        />
      )}
    </>
  );
}
