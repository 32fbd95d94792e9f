import type { StorePlatform } from '@shoreline/shared';
import type { VibrationPattern } from '../domain/cane/types';

export type Unsubscribe = () => void;

/** A native 1 s tick that continues while JavaScript timers are suspended. */
export interface Ticker {
  /** Starts the only tick subscription. */
  start(onTick: () => void): Unsubscribe;
  /** On Android, a partial wake lock keeps the tick regular while the screen is off. */
  setWakeLockHeld(isHeld: boolean): void;
  /** Disables auto-lock while the app is on screen. */
  setScreenKeptOn(isKeptOn: boolean): void;
}

export interface Headset {
  /** Takes the headset buttons from music apps until it is unsubscribed. */
  start(onPress: (pressCount: number) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False while the phone is locked, the app is in the background, or an Android system dialog has paused it. */
  isVisible(): boolean;
  onVisibilityChange(listener: (isVisible: boolean) => void): Unsubscribe;
  /** Reports the current state and each change of the Android activity, which stays visible under a system dialog. */
  onActivityVisibilityChange(
    listener: (isActivityVisible: boolean) => void
  ): Unsubscribe;
}

export interface Connectivity {
  /** Also calls `listener` with the current state. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface BatteryState {
  levelPct: number;
  isCharging: boolean;
}

export interface DeviceInfo {
  os: StorePlatform;
  locale: string;
  appVersion: string;
  /** Returns the system text size as a multiple of the default. */
  getFontScale(): number;
  /** Resolves to null when the phone does not report its battery. */
  getBatteryState(): Promise<BatteryState | null>;
}

export interface Vibration {
  /** Also works while the phone is locked or in battery saver mode. */
  vibrate(pattern: VibrationPattern): void;
  playSelectionHaptic(): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type KeychainEntry = 'session' | 'unrevoked';

/** The keychain. It is readable while the phone is locked. The default `entry` is `session`. */
export interface SecureStorage {
  getToken(entry?: KeychainEntry): Promise<string | null>;
  setToken(token: string, entry?: KeychainEntry): Promise<void>;
  clearToken(entry?: KeychainEntry): Promise<void>;
}

export interface Links {
  /** Fires for `shoreline://voice`, including the launch URL, and for the Android accessibility button. */
  onVoiceShortcut(listener: () => void): Unsubscribe;
  /** Fires for a `geo:` URI. The last one that arrived with no listener, such as the launch URL, goes to the next listener. */
  onGeoLink(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Both stores require these links beside a subscription offer. Only a debug build can lack one. */
export interface LegalUrls {
  termsOfUse: string | null;
  privacyPolicy: string | null;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
