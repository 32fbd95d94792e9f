import { formatSpokenDuration } from '@shoreline/shared';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { common } from '../i18n/en/common';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The age of the results on screen, or null when there are none. */
  ageMs: number | null;
  resultKind?: keyof typeof common.offlineResults;
}

export function OfflineBanner({
  ageMs,
  resultKind = 'results',
}: OfflineBannerProps) {
  const { t } = useTranslation();
  const title = t('common.offline');
  const message =
    ageMs === null
      ? t('common.offlineWithoutResults')
      : t(`common.offlineResults.${resultKind}`, {
          age: formatSpokenDuration(ageMs / 1000, t),
        });
  // The message changes every minute, so only the title is announced.
  useAnnouncement(title);

  return <Banner icon={WifiOff} title={title} message={message} />;
}
