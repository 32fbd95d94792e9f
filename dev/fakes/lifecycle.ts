import type { StorePlatform } from '@shoreline/shared';
import { createObservableValue } from './emitter';

export function createFakeLifecycle(
  os: StorePlatform,
  isInitiallyVisible: boolean
) {
  const hasActivity = os === 'android';
  const visibility = createObservableValue(isInitiallyVisible);
  const activityVisibility = createObservableValue(
    hasActivity && isInitiallyVisible
  );

  return {
    isVisible: visibility.getValue,
    onVisibilityChange: visibility.onChange,
    onActivityVisibilityChange: activityVisibility.subscribe,

    isOnScreen: () => visibility.getValue() || activityVisibility.getValue(),
    /** An Android activity starts before it resumes, and pauses before it stops. */
    setVisible(isVisible: boolean): void {
      if (isVisible) activityVisibility.setValue(hasActivity);
      visibility.setValue(isVisible);
      if (!isVisible) activityVisibility.setValue(false);
    },
    /** A system dialog pauses an Android activity without stopping it. */
    setSystemDialogOpen(isOpen: boolean): void {
      if (hasActivity) visibility.setValue(!isOpen);
    },
  };
}
