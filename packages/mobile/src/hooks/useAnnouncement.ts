import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { ScreenCoveredContext } from '../context/ScreenCoveredContext';
import { selectIsSpeaking } from '../store/core/speech/slice';
import { useAppSelector } from './store';
import { FOCUS_DELAY_MS } from './useFocusScheduler';

/** A focus move interrupts an announcement, so the announcement comes second. */
const ANNOUNCEMENT_DELAY_MS = FOCUS_DELAY_MS + 100;

/** Announces `text` through the screen reader whenever it or `repeatKey` changes, on any screen. */
export function useGlobalAnnouncement(
  text: string | null,
  repeatKey?: unknown
): void {
  const { screenReader } = usePlatform();
  const isCovered = useContext(ScreenCoveredContext);
  // An effect event, so that closing the overlay does not repeat the announcement.
  const announceText = useEffectEvent((announcement: string) => {
    if (!isCovered) screenReader.announce(announcement);
  });

  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => announceText(text), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, repeatKey]);
}

/** Announces `text` through the screen reader whenever it changes while the caller's screen is focused. */
export function useAnnouncement(text: string | null): void {
  useGlobalAnnouncement(useIsFocused() ? text : null);
}

/** Announces each new `text` once the speech queue is empty, so that TTS and the screen reader do not overlap. */
export function useDeferredAnnouncement(text: string | null): void {
  const isSpeaking = useAppSelector(selectIsSpeaking);
  const [releasedText, setReleasedText] = useState<string | null>(null);
  const nextText = isSpeaking && text !== releasedText ? null : text;
  if (nextText !== releasedText) setReleasedText(nextText);
  useAnnouncement(releasedText);
}
