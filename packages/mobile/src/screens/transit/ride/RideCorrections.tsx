import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getDestinationCall, isOnBoard } from '../../../domain/ride/calls';
import type { RideState } from '../../../domain/ride/types';
import { useAppDispatch } from '../../../hooks/store';
import { useOverlays } from '../../../hooks/useOverlays';
import {
  reportGotOff,
  reportLaterVehicle,
  reportOnBoard,
} from '../../../store/features/ride/thunks';

export function RideCorrections({ ride }: { ride: RideState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();

  function confirmGotOff(): void {
    if (ride.remainingStops === 0) {
      dispatch(reportGotOff());
      return;
    }
    showConfirmDialog({
      title: t('ride.screen.gotOffDialog.title', {
        name: getDestinationCall(ride).name,
      }),
      message: t('ride.screen.gotOffDialog.message'),
      confirmLabel: t('ride.screen.gotOffDialog.confirm'),
      cancelLabel: t('ride.screen.gotOffDialog.cancel'),
      onConfirm: () => dispatch(reportGotOff()),
    });
  }

  return (
    <>
      {!ride.isBoardingConfirmed && (
        <Button
          variant="secondary"
          label={t('ride.screen.onBoard')}
          onPress={() => dispatch(reportOnBoard())}
        />
      )}
      <ButtonRow weights={[3, 2]}>
        <Button
          variant="secondary"
          label={t('ride.screen.laterVehicle')}
          onPress={() => dispatch(reportLaterVehicle())}
        />
        {isOnBoard(ride) && (
          <Button
            variant="secondary"
            label={t('ride.screen.gotOff')}
            onPress={confirmGotOff}
          />
        )}
      </ButtonRow>
    </>
  );
}
