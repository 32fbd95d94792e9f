import type { StorePlatform } from '@shoreline/shared';
import type { FakeClock } from './clock';
import { createObservableValue } from './emitter';

export function createFakeLifecycle(
  os: StorePlatform,
  clock: FakeClock,
  isInitiallyVisible: boolean
) {
  const hasActivity = os === 'android';
  const visibility = createObservableValue(isInitiallyVisible);
  const activityVisibility = createObservableValue(
    hasActivity && isInitiallyVisible
  );
  const screenKeptOn = createObservableValue(false);
  let autoLockAtMs = Infinity;

  /** An Android activity starts before it resumes, and pauses before it stops. */
  function setVisible(isVisible: boolean): void {
    autoLockAtMs = Infinity;
    if (isVisible) activityVisibility.setValue(hasActivity);
    visibility.setValue(isVisible);
    if (!isVisible) activityVisibility.setValue(false);
  }

  clock.onTick(() => {
    if (clock.getNowMs() >= autoLockAtMs && !screenKeptOn.getValue())
      setVisible(false);
  });

  return {
    isVisible: visibility.getValue,
    onVisibilityChange: visibility.onChange,
    onActivityVisibilityChange: activityVisibility.subscribe,

    isOnScreen: () => visibility.getValue() || activityVisibility.getValue(),
    setVisible,
    setScreenKeptOn: screenKeptOn.setValue,
    /** Locks the phone after `timeoutMs`, or later while the app keeps the screen on. */
    scheduleAutoLock(timeoutMs: number): void {
      autoLockAtMs = clock.getNowMs() + timeoutMs;
    },
    /** A system dialog pauses an Android activity without stopping it. */
    setSystemDialogOpen(isOpen: boolean): void {
      if (hasActivity) visibility.setValue(!isOpen);
    },
  };
}
