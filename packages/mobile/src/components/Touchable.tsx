import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { isDoubleTap, type Tap } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'onPressIn' | 'style'> {
  role: Role;
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control. It requires a role and a name, shows a pressed state and records where
 * focus returns. It ignores the second tap of a double tap that began on another control.
 */
export function Touchable({
  onPress,
  accessibilityActions,
  onAccessibilityAction,
  style,
  ...pressableProps
}: TouchableProps) {
  const { lastPressedControlRef } = useAccessibility();
  const routeKey = useContext(NavigationRouteContext)?.key;
  const navigation = useContext(NavigationContext);
  const elementRef = useRef<View>(null);
  const tapRef = useRef<Tap>(undefined);
  const label = pressableProps['aria-label'];

  function recordPress(tap?: Tap) {
    lastPressedControlRef.current = {
      elementRef,
      label,
      tap,
      routeKey,
      isScreenFocused: () => navigation?.isFocused() ?? true,
    };
  }

  function handlePress() {
    const tap = tapRef.current;
    tapRef.current = undefined;
    const previous = lastPressedControlRef.current;
    const isSameControl =
      previous?.elementRef === elementRef && previous.label === label;
    if (!isSameControl && isDoubleTap(previous?.tap, tap)) return;
    recordPress(tap);
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      ref={elementRef}
      onPressIn={({ nativeEvent }) => {
        tapRef.current = nativeEvent;
      }}
      onPress={handlePress}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={event => {
        recordPress();
        onAccessibilityAction?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
