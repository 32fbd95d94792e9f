import Clock from 'lucide-react-native/icons/clock';
import {
  formatOtherDay,
  formatTimeChoice,
  formatTimeOfDay,
} from '../../domain/time/formatTime';
import type { TimeChoice } from '../../domain/time/localTime';
import { useFormatContext } from '../../hooks/store';
import { useTime } from '../../hooks/store/useDeviceState';
import { SelectButton } from '../SelectButton';

const CLOCK_INTERVAL_MS = 60_000;

interface TimeButtonProps {
  /** Null is now. */
  time: TimeChoice | null;
  onPress: () => void;
}

export function TimeButton({ time, onPress }: TimeButtonProps) {
  const context = useFormatContext();
  const { t } = context;
  const { wallTimeMs } = useTime(CLOCK_INTERVAL_MS);
  const text = time
    ? {
        label: t(`time.button.${time.type}`, {
          time: formatTimeOfDay(time.timeMs, context),
        }),
        detail: formatOtherDay(time.timeMs, wallTimeMs, context),
        spokenLabel: formatTimeChoice(time, wallTimeMs, context),
      }
    : { label: t('time.button.now') };
  return (
    <SelectButton
      {...text}
      icon={Clock}
      hint={t('time.button.hint')}
      onPress={onPress}
    />
  );
}
