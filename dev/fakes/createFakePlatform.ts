// A simulated phone for tests and the preview. Each fake adds its controls to the real interface.

import type { VibrationPattern } from '@shoreline/mobile/src/domain/cane/types';
import type { MapComponent } from '@shoreline/mobile/src/platform/map/types';
import type { NotificationContent } from '@shoreline/mobile/src/platform/notifications';
import type { PermissionStatus } from '@shoreline/mobile/src/platform/permissions';
import type { KeyValueStorage } from '@shoreline/mobile/src/platform/system';
import type { Coordinates, StorePlatform } from '@shoreline/shared';
import {
  SAMPLE_START,
  SAMPLE_START_HEADING_DEG,
} from '../sample-region/landmarks';
import { createFakeBilling, type StoreAccount } from './billing';
import { createFakeCaneLink } from './caneLink';
import { createFakeClock } from './clock';
import { createFakeDeviceInfo } from './deviceInfo';
import { createEmitter, createObservableValue } from './emitter';
import { createFakeForegroundService } from './foregroundService';
import { createFakeHeadset } from './headset';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLocation } from './location';
import { createOutputLog, type OutputLog } from './outputLog';
import { createFakePermissions } from './permissions';
import { createFakeSpeechOutput } from './speechOutput';
import { createFakeSpeechRecognition } from './speechRecognition';
import { createFakeSecureStorage, createMemoryStorage } from './storage';

export interface FakePlatformOptions {
  os: StorePlatform;
  nowMs: number;
  isOnline?: boolean;
  /** False simulates a launch in the background. */
  isVisible?: boolean;
  locale?: string;
  MapView?: MapComponent;
  /** The initial status of every permission. */
  permissionStatus?: PermissionStatus;
  position?: Coordinates;
  storage?: KeyValueStorage;
  storeAccount?: StoreAccount;
}

/** Returns the fakes whose calls only reach `log`. */
function createLoggingFakes(log: OutputLog) {
  const screenReaderState = createObservableValue(false);
  const alert = createObservableValue<NotificationContent | null>(null);
  const voiceShortcuts = createEmitter();
  const geoLinks = createEmitter<string>();
  return {
    crashReporter: {
      reportError: (error: unknown) =>
        log.addEntry('error', String((error as Error).stack ?? error)),
    },
    links: {
      onVoiceShortcut: voiceShortcuts.subscribe,
      onGeoLink: geoLinks.subscribe,
      openUrl: async (url: string) => log.addEntry('link', url),
      shareText: async (text: string) => log.addEntry('share', text),
      emitVoiceShortcut: voiceShortcuts.emit,
      emitGeoLink: geoLinks.emit,
    },
    notifications: {
      async showAlert(content: NotificationContent) {
        alert.setValue(content);
        log.addEntry('notification', `${content.title}: ${content.body}`);
      },
      clearAlert: async () => alert.setValue(null),
      getAlert: alert.getValue,
    },
    screenReader: {
      onEnabledChange: screenReaderState.subscribe,
      announce: (text: string) => log.addEntry('screenReader', text),
      moveFocus: () => {},
      setEnabled: screenReaderState.setValue,
    },
    vibration: {
      vibrate: (pattern: VibrationPattern) =>
        log.addEntry('phoneVibration', pattern),
      playSelectionHaptic: () => {},
    },
  };
}

export function createFakePlatform({
  os,
  nowMs,
  isOnline = true,
  isVisible = true,
  locale = 'en-CA',
  MapView = () => null,
  permissionStatus = 'granted',
  position = SAMPLE_START,
  storage = createMemoryStorage(),
  storeAccount,
}: FakePlatformOptions) {
  const clock = createFakeClock(nowMs);
  // Subscribed first, so that the app's tick precedes the fix and speech events of the same second.
  const ticks = createEmitter();
  clock.onTick(() => {
    if (!isSuspended()) ticks.emit();
  });

  const log = createOutputLog(clock);
  const lifecycle = createFakeLifecycle(os, clock, isVisible);
  const network = createObservableValue(isOnline);
  const wakeLock = createObservableValue(false);
  const permissions = createFakePermissions(os, permissionStatus, log);
  const phone = {
    os,
    clock,
    log,
    permissions,
    isVisible: lifecycle.isVisible,
    isOnScreen: lifecycle.isOnScreen,
  };
  const foregroundService = createFakeForegroundService(phone);
  const caneLink = createFakeCaneLink({ os, clock });
  caneLink.onVibration(({ level, pattern }) =>
    log.addEntry('caneVibration', `${pattern}, level ${level}`)
  );
  const { location, compass } = createFakeLocation(phone, foregroundService, {
    position,
    headingDeg: SAMPLE_START_HEADING_DEG,
  });

  /** A locked iPhone runs the app only for a watch that began in the foreground. The fake starts no other watch. */
  function isSuspended(): boolean {
    return (
      os === 'ios' && !lifecycle.isVisible() && location.getMode() === 'off'
    );
  }

  return {
    ...createLoggingFakes(log),
    billing: createFakeBilling({ os, storeAccount }),
    caneLink,
    clock,
    compass,
    connectivity: {
      onChange: network.subscribe,
      isOnline: network.getValue,
      setOnline: network.setValue,
    },
    deviceInfo: createFakeDeviceInfo(os, locale),
    foregroundService,
    headset: createFakeHeadset(),
    legalUrls: {
      termsOfUse: 'https://example.com/terms',
      privacyPolicy: 'https://example.com/privacy',
    },
    lifecycle,
    location,
    log,
    MapView,
    permissions,
    secureStorage: createFakeSecureStorage(storage),
    speechOutput: createFakeSpeechOutput(phone),
    speechRecognition: createFakeSpeechRecognition(phone, foregroundService),
    storage,
    ticker: {
      start: ticks.subscribe,
      setWakeLockHeld: wakeLock.setValue,
      setScreenKeptOn: lifecycle.setScreenKeptOn,
      isWakeLockHeld: wakeLock.getValue,
    },
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
