import type { BuildConfig } from '../../config/buildConfig';
import { createClock } from '../clock';
import { RouteSketch } from '../map/RouteSketch';
import type { Platform } from '../types';
import { createBilling } from './billing';
import { createBleCaneLink } from './cane/bleCaneLink';
import { createCompass } from './compass';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createDeviceInfo } from './deviceInfo';
import { createForegroundService } from './foregroundService';
import { createHeadset } from './headset';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createLocationProvider } from './location';
import { GoogleMap } from './map/GoogleMap';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createScreenReader } from './screenReader';
import { createSecureStorage } from './secureStorage';
import { createSpeechOutput } from './speechOutput';
import { createSpeechRecognition } from './speechRecognition';
import { createStorage } from './storage';
import { createTicker } from './ticker';
import { createVibration } from './vibration';

export function createNativePlatform(config: BuildConfig): Platform {
  // Created first, so that it reports a failure of any other adapter.
  const crashReporter = createCrashReporter(config.sentryDsn);
  const clock = createClock(Date.now);
  const deviceInfo = createDeviceInfo();
  const lifecycle = createLifecycle();

  return {
    billing: createBilling(deviceInfo.os),
    caneLink: createBleCaneLink(clock),
    clock,
    compass: createCompass(),
    connectivity: createConnectivity(config.apiUrl),
    crashReporter,
    deviceInfo,
    foregroundService: createForegroundService(),
    headset: createHeadset(),
    legalUrls: config.legalUrls,
    lifecycle,
    links: createLinks(),
    location: createLocationProvider(clock),
    // Google Maps crashes when it is mounted without a key.
    MapView: config.hasMapsKey[deviceInfo.os] ? GoogleMap : RouteSketch,
    notifications: createNotifications(),
    permissions: createPermissions(),
    screenReader: createScreenReader(),
    secureStorage: createSecureStorage(),
    speechOutput: createSpeechOutput(deviceInfo.locale),
    speechRecognition: createSpeechRecognition(deviceInfo.locale),
    storage: createStorage(lifecycle),
    ticker: createTicker(),
    vibration: createVibration(),
  };
}
