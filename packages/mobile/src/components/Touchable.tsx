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

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It requires a role and a name, shows a pressed state and records where focus returns. */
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

  function recordPress() {
    lastPressedControlRef.current = {
      elementRef,
      routeKey,
      isScreenFocused: () => navigation?.isFocused() ?? true,
    };
  }

  return (
    <Pressable
      {...pressableProps}
      ref={elementRef}
      onPress={() => {
        recordPress();
        onPress();
      }}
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
