import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppDispatch } from '../../hooks/store';
import { speakCurrentLocation } from '../../store/features/address/thunks';
import {
  pauseGuidance,
  repeatInstruction,
  resumeGuidance,
} from '../../store/features/guidance/thunks';

export function RepeatButton({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      size="large"
      variant={isPaused ? 'secondary' : 'primary'}
      icon={RotateCcw}
      label={t('journey.repeat')}
      onPress={() => dispatch(repeatInstruction())}
    />
  );
}

interface GuidanceControlsProps {
  isPaused: boolean;
  onEnd: () => void;
}

/** Memoized, because its parent renders on every location fix. */
export const GuidanceControls = memo(function GuidanceControls({
  isPaused,
  onEnd,
}: GuidanceControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();

  return (
    <>
      <ButtonRow>
        {!isLargeText && <RepeatButton isPaused={isPaused} />}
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
          onPress={onEnd}
        />
      </ButtonRow>
    </>
  );
});
