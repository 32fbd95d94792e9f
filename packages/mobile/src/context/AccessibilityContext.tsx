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
import type { Tap } from '../components/doubleTap';
import type { Platform } from '../platform/types';
import { useRequiredContext } from './useRequiredContext';

const LARGE_TEXT_FONT_SCALE = 1.3;
/** In points at 100% text. */
const MIN_REGULAR_WIDTH = 350;

export type ElementRef = RefObject<HostInstance | null>;

export interface PressedControl {
  elementRef: ElementRef;
  label: string;
  /** Undefined for a press by keyboard or accessibility action. */
  tap?: Tap;
  /** The key of the navigation route that contains the control. */
  routeKey: string | undefined;
  isScreenFocused(): boolean;
}

export interface AccessibilityState {
  isScreenReaderEnabled: boolean;
  isReducedMotion: boolean;
  /** True when side-by-side content must stack. */
  isLargeText: boolean;
  /** True at large text and on a narrow screen, where text needs the width of decorative icons. */
  isNarrow: boolean;
  fontScale: number;
  /** The control that focus returns to when the screen or modal that it opened closes. */
  lastPressedControlRef: RefObject<PressedControl | null>;
}

interface AccessibilityProviderProps {
  platform: Platform;
  children: ReactNode;
}

const AccessibilityContext = createContext<AccessibilityState | null>(null);

export function AccessibilityProvider({
  platform,
  children,
}: AccessibilityProviderProps) {
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const [isReducedMotion, setIsReducedMotion] = useState(useReducedMotion());
  const lastPressedControlRef = useRef<PressedControl>(null);

  // The system reports a new text size as a change of window dimensions.
  const { width } = useWindowDimensions();
  const fontScale = platform.deviceInfo.getFontScale();
  const isLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  const isNarrow = isLargeText || width < MIN_REGULAR_WIDTH * fontScale;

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
      isLargeText,
      isNarrow,
      fontScale,
      lastPressedControlRef,
    }),
    [isScreenReaderEnabled, isReducedMotion, isLargeText, isNarrow, fontScale]
  );

  return <AccessibilityContext value={state}>{children}</AccessibilityContext>;
}

export function useAccessibility(): AccessibilityState {
  return useRequiredContext(AccessibilityContext, 'PlatformProvider');
}
