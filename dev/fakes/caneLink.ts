import type {
  CaneButtonGesture,
  CaneSettings,
  DiscoveredCane,
  ObstacleEvent,
  VibrationLevel,
  VibrationPattern,
} from '@shoreline/mobile/src/domain/cane/types';
import type { Clock } from '@shoreline/mobile/src/platform/clock';
import type { StorePlatform } from '@shoreline/shared';
import { createEmitter, createObservableValue } from './emitter';

export const FAKE_CANE = { deviceId: 'fake-cane', name: 'Smart Cane' };
const FIRMWARE = '2.4.1';
const INITIAL_BATTERY_PCT = 72;

export function createFakeCaneLink({
  os,
  clock,
}: {
  os: StorePlatform;
  clock: Clock;
}) {
  const bluetooth = createObservableValue(true);
  const range = createObservableValue(true);
  const battery = createObservableValue(INITIAL_BATTERY_PCT);
  const obstacles = createEmitter<ObstacleEvent>();
  const buttonGestures = createEmitter<CaneButtonGesture>();
  const linkLosses = createEmitter();
  const vibrations = createEmitter<{
    level: VibrationLevel;
    pattern: VibrationPattern;
  }>();
  let isConnected = false;
  let settings: CaneSettings | null = null;
  let pairAttemptCount = 0;
  let resumePendingConnection: (() => void) | null = null;

  const isReachable = () => bluetooth.getValue() && range.getValue();

  function assertConnected(): void {
    if (!isConnected) throw new Error('The cane is not connected');
  }

  function dropUnreachableLink(): void {
    if (!isConnected || isReachable()) return;
    isConnected = false;
    settings = null;
    linkLosses.emit();
  }

  function handleReachabilityChange(): void {
    resumePendingConnection?.();
    dropUnreachableLink();
  }
  bluetooth.onChange(handleReachabilityChange);
  range.onChange(handleReachabilityChange);

  async function connectCane(deviceId: string): Promise<{ firmware: string }> {
    resumePendingConnection = null;
    if (deviceId !== FAKE_CANE.deviceId || !isReachable())
      throw new Error(`Cane "${deviceId}" did not respond`);
    isConnected = true;
    return { firmware: FIRMWARE };
  }

  return {
    onBluetoothChange: bluetooth.subscribe,
    scan: (onDiscover: (cane: DiscoveredCane) => void) =>
      range.subscribe(() => isReachable() && onDiscover(FAKE_CANE)),
    pair(deviceId: string): Promise<{ firmware: string }> {
      pairAttemptCount += 1;
      return connectCane(deviceId);
    },
    reconnect(deviceId: string): Promise<{ firmware: string }> {
      pairAttemptCount += 1;
      const isPending =
        os === 'ios' && bluetooth.getValue() && !range.getValue();
      if (!isPending) return connectCane(deviceId);
      return new Promise(resolve => {
        resumePendingConnection = () => resolve(connectCane(deviceId));
      });
    },
    async disconnect(): Promise<void> {
      resumePendingConnection = null;
      isConnected = false;
    },
    async battery(): Promise<number> {
      assertConnected();
      return battery.getValue();
    },
    async vibrate(
      level: VibrationLevel,
      pattern: VibrationPattern
    ): Promise<void> {
      assertConnected();
      vibrations.emit({ level, pattern });
    },
    async writeSettings(value: CaneSettings): Promise<void> {
      assertConnected();
      settings = value;
    },
    onObstacle: obstacles.subscribe,
    onButton: buttonGestures.subscribe,
    onBatteryChange: (listener: (batteryPct: number) => void) =>
      battery.onChange(batteryPct => isConnected && listener(batteryPct)),
    onLinkLoss: linkLosses.subscribe,

    isConnected: () => isConnected,
    getSettings: () => settings,
    getPairAttemptCount: () => pairAttemptCount,
    onVibration: vibrations.subscribe,
    setBluetoothPoweredOn: bluetooth.setValue,
    /** False drops the link and hides the cane from scans. */
    setInRange: range.setValue,
    setBatteryPct: battery.setValue,
    emitObstacle(zone: ObstacleEvent['zone'], distanceCm: number): void {
      if (isConnected)
        obstacles.emit({ zone, distanceCm, atMs: clock.getNowMs() });
    },
    emitButton(gesture: CaneButtonGesture): void {
      if (isConnected) buttonGestures.emit(gesture);
    },
  };
}
