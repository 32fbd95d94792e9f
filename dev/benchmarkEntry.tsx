// The entry of the release bundle that bench/phone measures: the whole app, on a platform that the benchmark passes in.

import { App } from '@shoreline/mobile/App';
import appManifest from '@shoreline/mobile/app.json';
import '@shoreline/mobile/src/platform/native/polyfills';
import type { Platform } from '@shoreline/mobile/src/platform/types';
import { createAppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import { setExploreEnabled } from '@shoreline/mobile/src/store/features/explore/thunks';
import { startJourney } from '@shoreline/mobile/src/store/workflows/journey/thunks';
import type { Place, Route } from '@shoreline/shared';
import { AppRegistry } from 'react-native';

function launchApp(platform: Platform, apiUrl: string) {
  const runtime = createAppRuntime({ platform, apiUrl });

  function Root() {
    return <App runtime={runtime} />;
  }
  AppRegistry.registerComponent(appManifest.name, () => Root);

  return {
    runtime,
    startWalk(route: Route, destination: Place): void {
      runtime.store.dispatch(startJourney(route, destination));
      runtime.store.dispatch(setExploreEnabled(true));
    },
  };
}

export interface BundleExports {
  launchApp: typeof launchApp;
}

/** A global that the benchmark defines. */
declare const bundleExports: BundleExports;
bundleExports.launchApp = launchApp;
