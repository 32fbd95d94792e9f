// The polyfills must be evaluated before any other module.
import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import appManifest from './app.json';
import { parseBuildConfig } from './src/config/buildConfig';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import type { Platform } from './src/platform/types';
import {
  createAppRuntime,
  type AppRuntime,
} from './src/runtime/createAppRuntime';

/**
 * Starts the runtime and registers the root component. An entry file calls this
 * at its top level, because Notifee's headless tasks can run with no component mounted.
 */
export function startApp(
  createOverrides?: (platform: Platform) => Partial<Platform>
): AppRuntime {
  const config = parseBuildConfig(Config, { isRelease: !__DEV__ });
  const nativePlatform = createNativePlatform(config);
  const platform = { ...nativePlatform, ...createOverrides?.(nativePlatform) };
  const runtime = createAppRuntime({ platform, apiUrl: config.apiUrl });

  function Root() {
    return <App runtime={runtime} />;
  }
  AppRegistry.registerComponent(appManifest.name, () => Root);
  return runtime;
}
