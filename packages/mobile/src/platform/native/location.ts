// getCurrentPosition is never called: on iOS it stops the active watch and does not restart it.

import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import mitt from 'mitt';
import { Platform } from 'react-native';
import type { LocationFix } from '../../domain/location/types';
import type { Clock } from '../clock';
import type { LocationMode, LocationProvider } from '../location';
import { isAppVisible } from './lifecycle';

const WATCH_OPTIONS: Record<
  Exclude<LocationMode, 'off'>,
  GeolocationOptions
> = {
  navigation: {
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  },
  // iOS can suspend a background app whose low-accuracy watch has a distance filter.
  standby: {
    enableHighAccuracy: false,
    distanceFilter: 0,
    interval: 60_000,
    maximumAge: 0,
  },
};

/** An unknown heading or speed is negative. On Android, the patch makes it so. */
function createFix(
  { coords, timestamp }: GeolocationResponse,
  clock: Clock
): LocationFix {
  const ageMs = Math.max(0, clock.getWallTimeMs() - timestamp);
  const headingDeg = coords.heading ?? -1;
  const speedMps = coords.speed ?? -1;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    courseDeg: headingDeg >= 0 && speedMps > 0 ? headingDeg : null,
    speedMps: speedMps >= 0 ? speedMps : null,
    timestampMs: clock.getNowMs() - ageMs,
  };
}

/** The watch continues after an error, and the store detects a lost signal from the age of the last fix. */
function ignoreWatchError(): void {}

export function createLocationProvider(clock: Clock): LocationProvider {
  const events = mitt<{ fix: LocationFix }>();
  let currentMode: LocationMode = 'off';
  let watchId: number | null = null;
  // iOS keeps the app running only for a watch that began in the foreground.
  let wasStartedInBackground = false;

  Geolocation.setRNConfiguration({
    // `auto` never selects the fused provider. `playServices` falls back when it is missing.
    locationProvider: 'playServices',
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
  });

  function emitFix(position: GeolocationResponse): void {
    // accuracy is negative for an invalid position on iOS, and 0 when unknown on Android.
    if (position.coords.accuracy > 0)
      events.emit('fix', createFix(position, clock));
  }

  function startWatch(mode: LocationMode): number | null {
    return mode === 'off'
      ? null
      : Geolocation.watchPosition(
          emitFix,
          ignoreWatchError,
          WATCH_OPTIONS[mode]
        );
  }

  function clearWatch(): void {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    setMode(mode) {
      const needsRestart = wasStartedInBackground && isAppVisible();
      if (mode === currentMode && !needsRestart) return;
      if (currentMode === 'off' || needsRestart)
        wasStartedInBackground = !isAppVisible();
      currentMode = mode;
      // On iOS the two watches overlap, which changes the accuracy without stopping the updates.
      if (Platform.OS === 'android' || needsRestart) clearWatch();
      const newWatchId = startWatch(mode);
      clearWatch();
      watchId = newWatchId;
    },
    onFix(listener) {
      events.on('fix', listener);
      return () => events.off('fix', listener);
    },
  };
}
