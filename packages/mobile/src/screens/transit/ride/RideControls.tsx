import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../hooks/store';
import { repeatRideStatus } from '../../../store/features/ride/thunks';
import { endJourney } from '../../../store/workflows/journey/thunks';

/** Repeat during the ride, and Done after it. */
export function MainRideButton({ hasArrived }: { hasArrived: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return hasArrived ? (
    <Button label={t('common.done')} onPress={() => dispatch(endJourney())} />
  ) : (
    <Button
      size="large"
      icon={RotateCcw}
      label={t('journey.repeat')}
      onPress={() => dispatch(repeatRideStatus())}
    />
  );
}

export function EndRideButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      size="large"
      variant="danger"
      icon={X}
      label={t('ride.screen.end')}
      onPress={onPress}
    />
  );
}
