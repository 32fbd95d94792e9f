import { formatSpokenDuration } from '@shoreline/shared';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/store';
import { useIsShown } from '../../hooks/store/useDeviceState';
import { selectLastFix, selectNowMs } from '../../store/core/device/slice';
import { selectIsExploreEnabled } from '../../store/features/explore/slice';

/** Marks the list as inexact, or gives the age of the position that it is for. */
export function SignalNotice({ fault }: { fault: 'weakSignal' | 'noSignal' }) {
  const { t } = useTranslation();
  const isShown = useIsShown();
  const isExploreEnabled = useAppSelector(selectIsExploreEnabled);
  const age = useAppSelector(state => {
    const ageMs = selectNowMs(state) - (selectLastFix(state)?.timestampMs ?? 0);
    return formatSpokenDuration(ageMs / 1000, t);
  });

  return (
    <Banner
      icon={LocateOff}
      title={t(`explore.${fault}.title`)}
      message={t(`explore.${fault}.message`, { age })}
      isAnnounced={isShown && !isExploreEnabled}
    />
  );
}
