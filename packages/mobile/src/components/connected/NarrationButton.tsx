import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  narrationToggled,
  selectIsNarrationMuted,
} from '../../store/features/firstUse/slice';
import { IconButton } from '../IconButton';

/** Mutes speech that starts by itself (WCAG 1.4.2). A screen reader has its own gesture for that. */
export function NarrationButton({ variant }: { variant: 'hero' | 'card' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isScreenReaderEnabled } = useAccessibility();
  const isMuted = useAppSelector(selectIsNarrationMuted);
  if (isScreenReaderEnabled) return null;

  return (
    <IconButton
      variant={variant}
      icon={isMuted ? VolumeX : Volume2}
      label={t(
        isMuted ? 'firstUse.narration.unmute' : 'firstUse.narration.mute'
      )}
      onPress={() => dispatch(narrationToggled())}
    />
  );
}
