import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useAccessibility } from '../../../context/AccessibilityContext';
import {
  isBoardingAssumed,
  isDisrupted,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import type { RideState } from '../../../domain/ride/types';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectIsJourneyActive } from '../../../store/features/journey/slice';
import {
  repeatRideStatus,
  reportOnBoard,
} from '../../../store/features/ride/thunks';
import { endJourney } from '../../../store/workflows/journey/thunks';
import type { RideDialogs } from './useRideDialogs';

interface RideControlsProps {
  ride: RideState;
  dialogs: RideDialogs;
}

/** Repeat during the journey, and Done after it. After a disruption, the next departure is the primary action. */
export function MainRideButton({ ride }: { ride: RideState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(selectIsJourneyActive) ? (
    <Button
      variant={isDisrupted(ride) ? 'secondary' : 'primary'}
      size="large"
      icon={RotateCcw}
      label={t('journey.repeat')}
      onPress={() => dispatch(repeatRideStatus())}
    />
  ) : (
    <Button label={t('common.done')} onPress={() => dispatch(endJourney())} />
  );
}

export function SecondaryRideControls({ dialogs }: { dialogs: RideDialogs }) {
  const { t } = useTranslation();
  const isJourneyActive = useAppSelector(selectIsJourneyActive);
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('ride.screen.corrections.open')}
        onPress={dialogs.showCorrections}
      />
      {isJourneyActive && (
        <Button
          variant="danger"
          icon={X}
          label={t('ride.screen.end')}
          onPress={dialogs.confirmEnd}
        />
      )}
    </ButtonRow>
  );
}

/** At large text, the screen pins MainRideButton. */
export function RideControls({ ride, dialogs }: RideControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();
  const onBoardProps = {
    variant: 'secondary',
    label: t('ride.screen.onBoard'),
    onPress: () => dispatch(reportOnBoard()),
  } as const;

  return (
    <>
      <ButtonRow>
        {!isLargeText && <MainRideButton ride={ride} />}
        {isWaiting(ride) && <Button size="large" {...onBoardProps} />}
        {isOnBoard(ride) && ride.question?.type !== 'alighting' && (
          <Button
            size="large"
            variant="secondary"
            label={t('ride.screen.gotOff')}
            onPress={dialogs.confirmGotOff}
          />
        )}
      </ButtonRow>
      {isOnBoard(ride) && isBoardingAssumed(ride) && (
        <Button {...onBoardProps} />
      )}
      <SecondaryRideControls dialogs={dialogs} />
    </>
  );
}
