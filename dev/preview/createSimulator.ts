// Runs the app on a simulated phone. The panel and the browser tests use the same controls.

import { RouteSketch } from '@shoreline/mobile/src/platform/map/RouteSketch';
import type {
  PermissionName,
  PermissionStatus,
} from '@shoreline/mobile/src/platform/permissions';
import {
  createAppRuntime,
  type AppRuntime,
} from '@shoreline/mobile/src/runtime/createAppRuntime';
import { fetchSubscription } from '@shoreline/mobile/src/services/subscription';
import { checkPermissions } from '@shoreline/mobile/src/store/core/permissions/thunks';
import { selectUser } from '@shoreline/mobile/src/store/core/session/slice';
import { subscriptionReceived } from '@shoreline/mobile/src/store/features/subscription/slice';
import type { SubscriptionStatus } from '@shoreline/shared';
import type { StartLocation } from '../api/startLocationRouter';
import { batchRenders } from '../fakes/batchRenders';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { createSimulation } from '../fakes/simulation';
import { startClockDriver } from './clockDriver';
import { API_PATH, devApi } from './devApi';
import type { LaunchOptions } from './launchOptions';
import { browserStorage, loadPhoneState, savePhoneState } from './phoneStorage';
import { StreetMap } from './StreetMap';
import { createTraveler } from './traveler';

async function createPhone(
  { lat, lon, nowMs, map, ...options }: LaunchOptions,
  defaultStart?: StartLocation
): Promise<FakePlatform> {
  const savedState = loadPhoneState();
  const lastPosition =
    savedState.newestRegionName === defaultStart?.regionName
      ? savedState.position
      : defaultStart;
  const platform = createFakePlatform({
    ...options,
    nowMs: nowMs ?? (await devApi.get<{ nowMs: number }>('/clock')).data.nowMs,
    position:
      lat !== undefined && lon !== undefined ? { lat, lon } : lastPosition,
    storage: browserStorage,
    storeAccount: savedState.storeAccount,
    MapView: map === 'plain' ? RouteSketch : StreetMap,
  });
  for (const [name, status] of savedState.permissions ?? []) {
    platform.permissions.setStatus(name, status);
  }
  return platform;
}

/** Returns the controls that change a system setting and then notify the app of it. */
function createSettingControls(
  { store, http }: AppRuntime,
  platform: FakePlatform
) {
  return {
    setFontScale(fontScale: number): void {
      platform.deviceInfo.setFontScale(fontScale);
      // A phone reports a new text size as a change of window dimensions.
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
    async setPermission(
      name: PermissionName,
      status: PermissionStatus
    ): Promise<void> {
      platform.permissions.setStatus(name, status);
      await store.dispatch(checkPermissions());
    },
    async setSubscription(status: SubscriptionStatus): Promise<void> {
      await devApi.put('/subscription', {
        email: selectUser(store.getState())?.email,
        status,
      });
      store.dispatch(subscriptionReceived(await fetchSubscription(http)));
    },
  };
}

/** Aborting `signal` detaches the simulator from the page. */
export async function createSimulator(
  options: LaunchOptions,
  signal: AbortSignal
) {
  const { data } = await devApi.get<{ locations: StartLocation[] }>(
    '/start-locations'
  );
  const defaultStart = data.locations.at(0);
  const platform = await createPhone(options, defaultStart);
  window.addEventListener(
    'pagehide',
    () => savePhoneState(platform, defaultStart?.regionName),
    { signal }
  );
  const runtime = createAppRuntime({ platform, apiUrl: API_PATH });
  const simulation = createSimulation(runtime, platform);
  await runtime.ready;
  const app =
    options.speed === 0
      ? batchRenders(runtime, simulation, platform.clock)
      : { runtime, simulation };

  return {
    ...app.simulation,
    ...createSettingControls(runtime, platform),
    platform,
    runtime: app.runtime,
    startLocations: data.locations,
    speed: startClockDriver(platform.clock, options.speed, signal),
    traveler: createTraveler(runtime, platform),
  };
}

export type Simulator = Awaited<ReturnType<typeof createSimulator>>;

declare global {
  interface Window {
    simulator: Simulator;
    /** Replaces `simulator` with a fresh install that has the URL parameters `query`, without a page load. */
    resetSimulator(query: string): Promise<void>;
  }
}
