import { useCallback } from 'react';
import type { ElementRef } from '../context/AccessibilityContext';
import { usePlatform } from '../context/PlatformContext';

/** VoiceOver and TalkBack choose their own focus when a transition ends, which overrides an earlier move. */
export const FOCUS_DELAY_MS = 500;

/**
 * Returns `scheduleFocus`, which moves screen reader focus to the first mounted
 * element of `candidateRefs` after FOCUS_DELAY_MS, and returns a cancel function.
 */
export function useFocusScheduler() {
  const { screenReader } = usePlatform();

  return useCallback(
    (...candidateRefs: (ElementRef | undefined)[]) => {
      const timer = setTimeout(() => {
        const element = candidateRefs.find(ref => ref?.current)?.current;
        if (element) screenReader.moveFocus(element);
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    },
    [screenReader]
  );
}
