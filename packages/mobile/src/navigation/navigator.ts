// Navigation for code outside React. With no screen mounted, the latest request waits for one.

import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type { RootStackParamList } from './types';

type ScreenName = keyof RootStackParamList;

export function createNavigator() {
  const containerRef = createNavigationContainerRef<RootStackParamList>();
  let pendingRequest: (() => void) | null = null;

  /** Runs `request` if the current flow has the screen `name`. The signed-out flow has no Guidance, for example. */
  function runWhenReady(name: ScreenName, request: () => void): void {
    if (!containerRef.isReady()) {
      pendingRequest = () => runWhenReady(name, request);
    } else if (containerRef.getRootState()?.routeNames.includes(name)) {
      request();
    }
  }

  return {
    containerRef,
    runPendingRequest(): void {
      const request = pendingRequest;
      pendingRequest = null;
      request?.();
    },
    getScreenName: () =>
      containerRef.isReady() ? containerRef.getCurrentRoute()?.name : undefined,
    /** Pushes the screen, or returns to it when it is already in the stack. */
    openScreen<Name extends ScreenName>(
      name: Name,
      params?: RootStackParamList[Name]
    ): void {
      runWhenReady(name, () =>
        containerRef.dispatch(
          CommonActions.navigate(name, params, { pop: true })
        )
      );
    },
    /** Makes `name` the only screen above the tabs. */
    replaceStack(name: ScreenName): void {
      runWhenReady(name, () =>
        containerRef.dispatch(
          CommonActions.reset({
            index: 1,
            routes: [
              { name: 'Tabs', key: containerRef.getRootState()?.routes[0].key },
              { name },
            ],
          })
        )
      );
    },
    goBack(): void {
      if (containerRef.isReady() && containerRef.canGoBack())
        containerRef.goBack();
    },
  };
}

export type Navigator = ReturnType<typeof createNavigator>;
