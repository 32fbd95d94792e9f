import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAccessibility } from '../context/AccessibilityContext';

interface ModalWindowProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Shows `children` above the whole app. */
export function ModalWindow({ label, onClose, children }: ModalWindowProps) {
  const { isReducedMotion } = useAccessibility();
  useEffect(() => Keyboard.dismiss(), []);

  // Android needs a Modal for its back button. On iOS a Modal is a view controller,
  // and dismissing it also dismisses a share sheet that its action presents.
  if (Platform.OS === 'ios') {
    return (
      <Animated.View
        entering={isReducedMotion ? undefined : FadeIn}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
