// All device interfaces. An entry point injects one `Platform`.

import type { Billing } from './billing';
import type { CaneLink } from './caneLink';
import type { Clock } from './clock';
import type { Compass, LocationProvider } from './location';
import type { MapComponent } from './map/types';
import type { ForegroundService, Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { ScreenReader, SpeechOutput, SpeechRecognition } from './speech';
import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
  DeviceInfo,
  Headset,
  KeyValueStorage,
  LegalUrls,
  Links,
  SecureStorage,
  Ticker,
  Vibration,
} from './system';

export interface Platform {
  billing: Billing;
  caneLink: CaneLink;
  clock: Clock;
  compass: Compass;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  foregroundService: ForegroundService;
  headset: Headset;
  legalUrls: LegalUrls;
  lifecycle: AppLifecycle;
  links: Links;
  location: LocationProvider;
  MapView: MapComponent;
  notifications: Notifications;
  permissions: Permissions;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  speechOutput: SpeechOutput;
  speechRecognition: SpeechRecognition;
  storage: KeyValueStorage;
  ticker: Ticker;
  vibration: Vibration;
}
