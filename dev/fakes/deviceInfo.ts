import type { BatteryState } from '@shoreline/mobile/src/platform/system';
import type { StorePlatform } from '@shoreline/shared';

export function createFakeDeviceInfo(os: StorePlatform, locale: string) {
  let fontScale = 1;
  let batteryState: BatteryState = { levelPct: 80, isCharging: false };
  return {
    os,
    locale,
    appVersion: '1.4.0',
    getFontScale: () => fontScale,
    getBatteryState: async () => batteryState,

    setFontScale(value: number): void {
      fontScale = value;
    },
    setBatteryState(value: BatteryState): void {
      batteryState = value;
    },
  };
}
