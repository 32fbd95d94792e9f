import {
  NavigationRouteContext,
  useFocusEffect,
} from '@react-navigation/native';
import { useCallback, useContext, useRef } from 'react';
import type { Text } from 'react-native';
import {
  useAccessibility,
  type ElementRef,
} from '../context/AccessibilityContext';
import { ScreenCoveredContext } from '../context/ScreenCoveredContext';
import { useFocusScheduler } from '../hooks/useFocusScheduler';
import { AppText, type AppTextProps } from './AppText';

/**
 * The heading that takes screen reader focus on entry. On return from another
 * screen, focus goes to the control that opened that screen instead.
 */
export function ScreenHeading({
  variant = 'display',
  ...textProps
}: Omit<AppTextProps, 'ref'>) {
  const { lastPressedControlRef } = useAccessibility();
  const scheduleFocus = useFocusScheduler();
  const routeKey = useContext(NavigationRouteContext)?.key;
  const isCovered = useContext(ScreenCoveredContext);
  const headingRef = useRef<Text>(null);
  const openerRef = useRef<ElementRef>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (isCovered) return undefined;
      const cancelFocus = scheduleFocus(openerRef.current, headingRef);
      return () => {
        cancelFocus();
        const control = lastPressedControlRef.current;
        openerRef.current =
          control && control.routeKey === routeKey
            ? control.elementRef
            : undefined;
      };
    }, [isCovered, lastPressedControlRef, routeKey, scheduleFocus])
  );

  // On Android, a Text is not focusable without `accessible`.
  return (
    <AppText
      {...textProps}
      ref={headingRef}
      accessible
      role="heading"
      variant={variant}
    />
  );
}
