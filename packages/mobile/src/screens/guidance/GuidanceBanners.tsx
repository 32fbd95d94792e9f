import LocateOff from 'lucide-react-native/icons/locate-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { usePlatform } from '../../context/PlatformContext';
import type { GuidanceState } from '../../domain/guidance/types';
import { useAppSelector } from '../../hooks/store';
import { selectIsOnline } from '../../store/core/device/slice';
import { selectIsQuiet } from '../../store/core/speech/slice';

export function GpsBanner({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void permissions.openSettings(),
  };
  const { quality } = guidance.gps;
  if (guidance.status === 'paused' || quality === 'good') return null;

  return (
    <Banner
      tone={quality === 'weak' ? 'warning' : 'danger'}
      icon={LocateOff}
      title={t(`guidance.screen.gps.${quality}.title`)}
      message={t(`guidance.screen.gps.${quality}.message`)}
      action={quality === 'denied' ? settingsAction : undefined}
    />
  );
}

/** The connection and Quiet notices that overlay the map. */
export function GuidanceBanners({ guidance }: { guidance: GuidanceState }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isQuiet = useAppSelector(selectIsQuiet);
  if (guidance.status === 'paused') return null;

  return (
    <>
      {!isOnline && guidance.rerouteFailure !== 'offline' && (
        <Banner
          icon={WifiOff}
          title={t('guidance.notice.offline')}
          message={t('guidance.screen.offline')}
        />
      )}
      {isQuiet && (
        <Banner
          tone="primary"
          icon={VolumeX}
          title={t('guidance.screen.quietTitle')}
          message={t('guidance.screen.quietMessage')}
        />
      )}
    </>
  );
}
