import { useEffect, useRef } from 'react';
import {
  useAccessibility,
  type PressedControl,
} from '../context/AccessibilityContext';
import { useFocusScheduler } from './useFocusScheduler';

/** When a modal closes, returns screen reader focus to the control that opened it. */
export function useFocusReturn(isModalOpen: boolean): void {
  const { lastPressedControlRef } = useAccessibility();
  const scheduleFocus = useFocusScheduler();
  const openerRef = useRef<PressedControl>(null);

  useEffect(() => {
    if (isModalOpen) {
      openerRef.current = lastPressedControlRef.current;
      return undefined;
    }
    // When the modal's action opened another screen, that screen's heading takes focus.
    const opener = openerRef.current;
    return opener?.isScreenFocused()
      ? scheduleFocus(opener.elementRef)
      : undefined;
  }, [isModalOpen, lastPressedControlRef, scheduleFocus]);
}
