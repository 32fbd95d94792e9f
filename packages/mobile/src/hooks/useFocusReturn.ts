import { useEffect, useRef } from 'react';
import type { ElementRef } from '../context/AccessibilityContext';
import { useAccessibility } from './useAccessibility';
import { useFocusScheduler } from './useFocusScheduler';

/** When a modal closes, returns screen reader focus to the control that opened it. */
export function useFocusReturn(isModalOpen: boolean): void {
  const { lastPressedControlRef } = useAccessibility();
  const scheduleFocus = useFocusScheduler();
  const openerRef = useRef<ElementRef>(undefined);

  useEffect(() => {
    if (isModalOpen) {
      openerRef.current = lastPressedControlRef.current?.elementRef;
      return undefined;
    }
    return openerRef.current && scheduleFocus(openerRef.current);
  }, [isModalOpen, lastPressedControlRef, scheduleFocus]);
}
