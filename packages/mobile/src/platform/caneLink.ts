import type {
  CaneButtonGesture,
  CaneSettings,
  DiscoveredCane,
  ObstacleEvent,
  VibrationLevel,
  VibrationPattern,
} from '../domain/cane/types';
import type { Unsubscribe } from './system';

export interface CaneLink {
  /** Also calls `listener` with the current state. On iOS, the first call can prompt for permission. */
  onBluetoothChange(listener: (isPoweredOn: boolean) => void): Unsubscribe;
  scan(onDiscover: (cane: DiscoveredCane) => void): Unsubscribe;
  /** Connects and subscribes. Rejects in under 10 s when the cane does not respond. */
  pair(deviceId: string): Promise<{ firmware: string }>;
  /** Like `pair`, but on iOS it stays pending until the cane is in range, which wakes a suspended app. */
  reconnect(deviceId: string): Promise<{ firmware: string }>;
  /** Also cancels a pending connection. */
  disconnect(): Promise<void>;
  /** Resolves to the charge in percent. */
  battery(): Promise<number>;
  vibrate(level: VibrationLevel, pattern: VibrationPattern): Promise<void>;
  writeSettings(settings: CaneSettings): Promise<void>;
  onObstacle(listener: (event: ObstacleEvent) => void): Unsubscribe;
  onButton(listener: (gesture: CaneButtonGesture) => void): Unsubscribe;
  onBatteryChange(listener: (batteryPct: number) => void): Unsubscribe;
  /** Does not fire for `disconnect()`. */
  onLinkLoss(listener: () => void): Unsubscribe;
}
