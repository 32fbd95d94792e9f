import Globe from 'lucide-react-native/icons/globe';
import { formatZoneName } from '../../domain/time/formatTime';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { selectWallTimeMs } from '../../store/core/device/slice';
import { Banner } from '../Banner';

/** Shown when the agency's clock differs from the phone's at `timeMs`, which defaults to now. */
export function TimeZoneNotice({ timeMs }: { timeMs?: number }) {
  const context = useFormatContext();
  const zone = useAppSelector(state =>
    formatZoneName(timeMs ?? selectWallTimeMs(state), context)
  );
  if (!zone) return null;
  return (
    <Banner
      icon={Globe}
      tone="primary"
      title={context.t('time.zoneNotice', { zone })}
    />
  );
}
