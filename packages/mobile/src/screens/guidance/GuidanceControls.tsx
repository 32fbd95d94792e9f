import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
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
  reportArrival,
  reportOtherSide,
  resumeGuidance,
} from '../../store/features/guidance/thunks';

interface RepeatButtonProps {
  isPaused: boolean;
  isOnHero?: boolean;
}

export function RepeatButton({ isPaused, isOnHero }: RepeatButtonProps) {
  const { t } = useTranslation();
  const footerVariant = isPaused ? 'secondary' : 'primary';
  const dispatch = useAppDispatch();
  return (
    <Button
      size="large"
      variant={isOnHero ? 'heroOutline' : footerVariant}
      icon={RotateCcw}
      label={t('journey.repeat')}
      onPress={() => dispatch(repeatInstruction())}
    />
  );
}

interface OtherSideButtonProps {
  isOnHero?: boolean;
  /** Changes the label, which would otherwise read as "I have crossed". */
  isAtCrossing?: boolean;
}

export function OtherSideButton({
  isOnHero,
  isAtCrossing,
}: OtherSideButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      size={isOnHero ? 'compact' : 'regular'}
      variant={isOnHero ? 'heroOutline' : 'secondary'}
      icon={ArrowLeftRight}
      label={t(
        `guidance.screen.${isAtCrossing ? 'otherSideAtCrossing' : 'otherSide'}`
      )}
      hint={t('guidance.screen.otherSideHint')}
      onPress={() => dispatch(reportOtherSide())}
    />
  );
}

export function PauseButton({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant={isPaused ? 'primary' : 'secondary'}
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'journey.resume' : 'guidance.screen.pause')}
      onPress={() => dispatch(isPaused ? resumeGuidance() : pauseGuidance())}
    />
  );
}

function ArrivalButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="secondary"
      icon={Check}
      label={t('guidance.screen.here')}
      hint={t('guidance.screen.hereHint')}
      onPress={() => dispatch(reportArrival())}
    />
  );
}

interface GuidanceControlsProps {
  isPaused: boolean;
  /** Shows "I'm here" in place of Pause. */
  offersArrival: boolean;
  onEnd: () => void;
}

/** At large text, the screen pins Repeat or Resume. Memoized, because its parent renders on every location fix. */
export const GuidanceControls = memo(function GuidanceControls({
  isPaused,
  offersArrival,
  onEnd,
}: GuidanceControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();

  return (
    <>
      <ButtonRow>
        {(!isLargeText || isPaused) && !isScreenReaderEnabled && (
          <RepeatButton isPaused={isPaused} />
        )}
        <Button
          size="large"
          variant="secondary"
          icon={LocateFixed}
          label={t('guidance.screen.whereAmI')}
          onPress={() => dispatch(speakCurrentLocation())}
        />
      </ButtonRow>
      <ButtonRow>
        {offersArrival && !isPaused ? (
          <ArrivalButton />
        ) : (
          !(isLargeText && isPaused) && <PauseButton isPaused={isPaused} />
        )}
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
