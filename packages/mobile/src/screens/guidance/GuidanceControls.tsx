import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useAppDispatch } from '../../hooks/store';
import { useOverlays } from '../../hooks/useOverlays';
import { speakCurrentLocation } from '../../store/address/thunks';
import {
  pauseGuidance,
  repeatInstruction,
  resumeGuidance,
} from '../../store/guidance/thunks';
import { endJourney } from '../../store/journey/thunks';

/** Memoized, because its parent renders on every location fix. */
export const GuidanceControls = memo(function GuidanceControls({
  isPaused,
}: {
  isPaused: boolean;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showConfirmDialog } = useOverlays();

  function confirmEnd(): void {
    showConfirmDialog({
      title: t('guidance.screen.endDialog.title'),
      message: t('guidance.screen.endDialog.message'),
      confirmLabel: t('guidance.screen.endDialog.confirm'),
      cancelLabel: t('guidance.screen.endDialog.cancel'),
      isDestructive: true,
      onConfirm: () => dispatch(endJourney()),
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          size="large"
          variant={isPaused ? 'secondary' : 'primary'}
          icon={RotateCcw}
          label={t('journey.repeat')}
          onPress={() => dispatch(repeatInstruction())}
        />
        <Button
          size="large"
          variant="secondary"
          icon={LocateFixed}
          label={t('guidance.screen.whereAmI')}
          onPress={() => dispatch(speakCurrentLocation())}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'journey.resume' : 'guidance.screen.pause')}
          onPress={() =>
            dispatch(isPaused ? resumeGuidance() : pauseGuidance())
          }
        />
        <Button
          variant="danger"
          icon={X}
          label={t('journey.end')}
          onPress={confirmEnd}
        />
      </ButtonRow>
    </>
  );
});
