import { AppState, type AppStateStatus } from 'react-native';
import NativeActivityVisibility from '../../../specs/NativeActivityVisibility';
import type { AppLifecycle } from '../system';

/** On iOS, the app is `inactive` but still on screen under a system dialog or Control Center. */
function isVisibleState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function isAppVisible(): boolean {
  return isVisibleState(AppState.currentState);
}

export function createLifecycle(): AppLifecycle {
  return {
    isVisible: isAppVisible,
    onVisibilityChange(listener) {
      let wasVisible = isAppVisible();
      const subscription = AppState.addEventListener('change', state => {
        const isVisible = isVisibleState(state);
        if (isVisible === wasVisible) return;
        wasVisible = isVisible;
        listener(isVisible);
      });
      return () => subscription.remove();
    },
    onActivityVisibilityChange(listener) {
      const subscription = NativeActivityVisibility?.onChange(listener);
      NativeActivityVisibility?.start();
      return () => subscription?.remove();
    },
  };
}
