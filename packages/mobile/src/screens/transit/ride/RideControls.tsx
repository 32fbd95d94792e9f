import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useAppDispatch } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import { endJourney } from '../../../store/journey/thunks';
import { repeatRideStatus } from '../../../store/ride/thunks';

export function RideControls({ hasArrived }: { hasArrived: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();
  if (hasArrived)
    return (
      <Button label={t('common.done')} onPress={() => dispatch(endJourney())} />
    );

  function confirmEnd(): void {
    showConfirmDialog({
      title: t('ride.screen.endDialog.title'),
      message: t('ride.screen.endDialog.message'),
      confirmLabel: t('ride.screen.endDialog.confirm'),
      cancelLabel: t('ride.screen.endDialog.cancel'),
      isDestructive: true,
      onConfirm: () => dispatch(endJourney()),
    });
  }

  return (
    <ButtonRow>
      <Button
        icon={RotateCcw}
        label={t('journey.repeat')}
        onPress={() => dispatch(repeatRideStatus())}
      />
      <Button
        variant="danger"
        icon={X}
        label={t('ride.screen.end')}
        onPress={confirmEnd}
      />
    </ButtonRow>
  );
}
