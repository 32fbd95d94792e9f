import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsNarrationMuted } from '../../store/firstUse/slice';
import { startNarration, stopNarration } from '../../store/firstUse/thunks';

/** At launch, the system reports a running screen reader only after the first render. */
const NARRATION_DELAY_MS = 500;

/**
 * Speaks `text` through the screen reader when one runs, and otherwise through TTS.
 * Only TTS includes `heading`, because a screen reader reads it on focus.
 */
export function useNarration(text: string | null, heading?: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { isScreenReaderEnabled } = useAccessibility();
  const isMuted = useAppSelector(selectIsNarrationMuted);
  const isTtsUsed = isFocused && !isScreenReaderEnabled && !isMuted;
  const ttsText = text && heading ? `${heading}. ${text}` : text;

  useAnnouncement(isScreenReaderEnabled ? text : null);
  useEffect(() => {
    if (!isTtsUsed || !ttsText) return undefined;
    const timer = setTimeout(
      () => dispatch(startNarration(ttsText)),
      NARRATION_DELAY_MS
    );
    return () => {
      clearTimeout(timer);
      dispatch(stopNarration());
    };
  }, [dispatch, isTtsUsed, ttsText]);
}
