import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../speech';

export function createScreenReader(): ScreenReader {
  return {
    onEnabledChange(listener) {
      let isSubscribed = true;
      const subscription = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        listener
      );
      void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
        if (isSubscribed) listener(isEnabled);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
    // Without `queue`, VoiceOver interrupts the label that it is reading. Android ignores the option.
    announce: text =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      }),
    moveFocus: element =>
      AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
