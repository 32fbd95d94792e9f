import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { TRANSIT_MODE_ICONS } from '../../../components/icons/routeIcons';
import { listPossibleStops } from '../../../domain/ride/questions';
import {
  getDestinationCall,
  isBoardingAssumed,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import { APPROACH_STAGE } from '../../../domain/ride/stages';
import type { RideState } from '../../../domain/ride/types';
import { useAppDispatch } from '../../../hooks/store';
import { useEndJourneyDialog } from '../../../hooks/store/useJourneyDialogs';
import { useOverlays } from '../../../hooks/useOverlays';
import {
  reportCurrentStop,
  reportGotOff,
  reportNotOnBoard,
  reportOnBoard,
  reportOtherVehicle,
} from '../../../store/features/ride/thunks';

/** The screen calls this, because a dialog closes with its caller and a change of layout remounts the controls. */
export function useRideDialogs(ride: RideState) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showActionMenu, showConfirmDialog } = useOverlays();
  const confirmEnd = useEndJourneyDialog('ride');
  const isFinished = !isWaiting(ride) && !isOnBoard(ride);

  function showStops(): void {
    showActionMenu({
      title: t('ride.question.exitStop.title'),
      actions: listPossibleStops(ride).map(({ name, stopSequence }) => ({
        label: name,
        icon: MapPin,
        onPress: () => dispatch(reportCurrentStop(stopSequence)),
      })),
    });
  }

  function showCorrections(): void {
    const actions = [
      isFinished && {
        label: t('ride.screen.corrections.stillOnBoard'),
        icon: TRANSIT_MODE_ICONS[ride.trip.mode],
        onPress: () => dispatch(reportOnBoard()),
      },
      isOnBoard(ride) && {
        label: t('ride.screen.corrections.notOnBoard'),
        icon: Footprints,
        onPress: () => dispatch(reportNotOnBoard()),
      },
      !isFinished && {
        label: t('ride.screen.corrections.otherVehicle'),
        icon: ArrowLeftRight,
        onPress: () => dispatch(reportOtherVehicle()),
      },
      {
        label: t('ride.screen.corrections.currentStop'),
        icon: MapPin,
        onPress: showStops,
      },
    ];
    showActionMenu({
      title: t('ride.screen.corrections.title'),
      actions: actions.filter(action => action !== false),
    });
  }

  /** Asks first when the destination is known to be still ahead. */
  function confirmGotOff(): void {
    const onConfirm = () => dispatch(reportGotOff());
    if (
      !isOnBoard(ride) ||
      ride.stage <= APPROACH_STAGE ||
      isBoardingAssumed(ride)
    )
      return onConfirm();
    showConfirmDialog({
      title: t('ride.screen.gotOffDialog.title', {
        name: getDestinationCall(ride).name,
      }),
      message: t('ride.screen.gotOffDialog.message'),
      confirmLabel: t('ride.screen.gotOffDialog.confirm'),
      cancelLabel: t('ride.screen.gotOffDialog.cancel'),
      onConfirm,
    });
  }

  return { showCorrections, confirmGotOff, confirmEnd };
}

export type RideDialogs = ReturnType<typeof useRideDialogs>;
