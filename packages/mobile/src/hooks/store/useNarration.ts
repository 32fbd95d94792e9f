import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccessibility } from '../../context/AccessibilityContext';
import { selectIsNarrationMuted } from '../../store/features/firstUse/slice';
import {
  startNarration,
  stopNarration,
} from '../../store/features/firstUse/thunks';
import { useAnnouncement } from '../useAnnouncement';
import { useAppDispatch, useAppSelector } from '.';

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
