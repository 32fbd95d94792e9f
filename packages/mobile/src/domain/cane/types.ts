export const MIN_VIBRATION_LEVEL = 1;
export const MAX_VIBRATION_LEVEL = 5;
export type VibrationLevel = 1 | 2 | 3 | 4 | 5;

export type VibrationPattern =
  | 'left'
  | 'right'
  | 'arrival'
  | 'rideAlert'
  | 'obstacle'
  | 'warning'
  | 'listeningStart'
  | 'listeningEnd';

/** In ascending order of range. */
export const OBSTACLE_SENSITIVITIES = ['near', 'medium', 'far'] as const;
export type ObstacleSensitivity = (typeof OBSTACLE_SENSITIVITIES)[number];

export interface CaneSettings {
  vibrationLevel: VibrationLevel;
  sensitivity: ObstacleSensitivity;
}

export interface DiscoveredCane {
  deviceId: string;
  name: string;
}

export interface PairedCane extends DiscoveredCane {
  firmware: string;
  /** The time of the last connection, battery report or link loss. */
  lastSeenAtMs: number;
}

export interface ObstacleEvent {
  atMs: number;
  zone: 'ground' | 'head';
  distanceCm: number;
}

export type CaneButtonGesture = 'press' | 'hold';

export type LinkStatus =
  'disconnected' | 'pairing' | 'pairingFailed' | 'reconnecting' | 'connected';

/** `automatic` retries, as at launch, end without an announcement, since the cane may not be in use. */
export type ReconnectCause = 'linkLoss' | 'user' | 'automatic';

export interface LinkState {
  status: LinkStatus;
  /** Null until a pairing succeeds. */
  device: PairedCane | null;
  settings: CaneSettings;
  hasUnwrittenSettings: boolean;
  batteryPct: number | null;
  hasAnnouncedLowBattery: boolean;
  isBluetoothOn: boolean;
  /** The latest connection attempt. The result of any other is ignored. */
  attempt: { id: number; deviceId: string | null; startedAtMs: number };
  /** Set while `status` is `reconnecting`. */
  retries: { cause: ReconnectCause; endAtMs: number } | null;
}

export type LinkEvent = { nowMs: number } & (
  | { type: 'pairRequested'; cane: DiscoveredCane }
  | { type: 'reconnectRequested'; cause: Exclude<ReconnectCause, 'linkLoss'> }
  | { type: 'unpairRequested' }
  | {
      type: 'attemptSucceeded';
      attemptId: number;
      cane: DiscoveredCane;
      firmware: string;
    }
  | { type: 'attemptFailed'; attemptId: number }
  | { type: 'linkLost' }
  | { type: 'bluetoothChanged'; isBluetoothOn: boolean }
  | { type: 'batteryReported'; batteryPct: number }
  | { type: 'settingsChanged'; settings: Partial<CaneSettings> }
  | { type: 'settingsWriteFailed' }
  | { type: 'tick' }
);

export type LinkAnnouncement =
  'connected' | 'disconnected' | 'reconnected' | 'retriesEnded';

export type LinkEffect =
  | { type: 'connect'; attemptId: number; cane: DiscoveredCane }
  | { type: 'disconnect' }
  | { type: 'readBattery' }
  | { type: 'writeSettings'; settings: CaneSettings }
  | { type: 'vibratePhone'; pattern: VibrationPattern }
  | { type: 'announceLink'; announcement: LinkAnnouncement }
  | { type: 'announceLowBattery'; batteryPct: number };
