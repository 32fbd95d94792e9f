import { PixelRatio, Platform } from 'react-native';
import { getPowerState, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../system';

export function createDeviceInfo(): DeviceInfo {
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    // react-native-device-info has no locale API.
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    appVersion: getVersion(),
    getFontScale: () => PixelRatio.getFontScale(),
    async getBatteryState() {
      const { batteryLevel, batteryState } = await getPowerState();
      // batteryLevel is a fraction, or -1 when it is unknown.
      if (batteryLevel === undefined || batteryLevel < 0) return null;
      return {
        levelPct: Math.round(batteryLevel * 100),
        isCharging: batteryState === 'charging' || batteryState === 'full',
      };
    },
  };
}
