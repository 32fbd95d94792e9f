import { getPowerState, type PowerState } from 'react-native-device-info';
import type { BatteryState } from '../../system';
import { createDeviceInfo } from '../deviceInfo';

jest.mock('react-native-device-info', () => ({
  getPowerState: jest.fn(),
  getVersion: () => '1.0.0',
}));

it.each<[Partial<PowerState>, BatteryState | null]>([
  [
    { batteryLevel: 0.1499999, batteryState: 'unplugged' },
    { levelPct: 15, isCharging: false },
  ],
  [
    { batteryLevel: 0.5, batteryState: 'charging' },
    { levelPct: 50, isCharging: true },
  ],
  [
    { batteryLevel: 1, batteryState: 'full' },
    { levelPct: 100, isCharging: true },
  ],
  [{ batteryLevel: -1, batteryState: 'unknown' }, null],
  [{}, null],
])('converts power state %j to %j', async (powerState, expectedState) => {
  jest.mocked(getPowerState).mockResolvedValue(powerState);

  expect(await createDeviceInfo().getBatteryState()).toEqual(expectedState);
});
