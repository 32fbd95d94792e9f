// Subscribes once to the system's accessibility settings, for `useAccessibility`.

import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  AccessibilityInfo,
  useWindowDimensions,
  type HostInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Platform } from '../platform/types';

const LARGE_TEXT_FONT_SCALE = 1.3;

export type ElementRef = RefObject<HostInstance | null>;

export interface PressedControl {
  elementRef: ElementRef;
  /** The key of the navigation route that contains the control. */
  routeKey: string | undefined;
  isScreenFocused(): boolean;
}

export interface AccessibilityState {
  isScreenReaderEnabled: boolean;
  isReducedMotion: boolean;
  /** True when side-by-side content must stack. */
  isLargeText: boolean;
  fontScale: number;
  /** The control that focus returns to when the screen or modal that it opened closes. */
  lastPressedControlRef: RefObject<PressedControl | null>;
}

interface AccessibilityProviderProps {
  platform: Platform;
  children: ReactNode;
}

export const AccessibilityContext = createContext<AccessibilityState | null>(
  null
);

export function AccessibilityProvider({
  platform,
  children,
}: AccessibilityProviderProps) {
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const [isReducedMotion, setIsReducedMotion] = useState(useReducedMotion());
  const lastPressedControlRef = useRef<PressedControl>(null);

  // The system reports a new text size as a change of window dimensions.
  useWindowDimensions();
  const fontScale = platform.deviceInfo.getFontScale();

  useEffect(
    () => platform.screenReader.onEnabledChange(setIsScreenReaderEnabled),
    [platform]
  );

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion
    );
    return () => subscription.remove();
  }, []);

  const state = useMemo(
    () => ({
      isScreenReaderEnabled,
      isReducedMotion,
      isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
      fontScale,
      lastPressedControlRef,
    }),
    [isScreenReaderEnabled, isReducedMotion, fontScale]
  );

  return <AccessibilityContext value={state}>{children}</AccessibilityContext>;
}
