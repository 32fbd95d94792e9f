import { BleManager } from 'react-native-ble-plx';
import type { CaneLink } from '../../../caneLink';
import { flushPromises } from '../../__tests__/mockHelpers';
import { createBleCaneLink } from '../bleCaneLink';
import { CHARACTERISTICS } from '../gattProfile';
import { installSimulatedPeripheral, PERIPHERAL } from './simulatedPeripheral';

jest.mock('react-native-ble-plx', () => jest.requireActual('./bleLibraryMock'));
jest.useFakeTimers();

let peripheral: ReturnType<typeof installSimulatedPeripheral>;
let link: CaneLink;

beforeEach(() => {
  jest.clearAllMocks();
  peripheral = installSimulatedPeripheral();
  link = createBleCaneLink({ getNowMs: () => 0 });
});

describe('pairing', () => {
  it('does not construct the manager before its first use', () => {
    link.onObstacle(jest.fn());

    expect(BleManager).not.toHaveBeenCalled();
  });

  it('waits until the Bluetooth state is known', async () => {
    peripheral.setState('Unknown');
    const result = link.pair(PERIPHERAL.deviceId);
    await flushPromises();

    peripheral.setState('PoweredOn');

    expect(await result).toEqual({ firmware: '1.0.3' });
  });

  it('reuses a connection that iOS restored', async () => {
    await peripheral.manager.connectToDevice(PERIPHERAL.deviceId);

    expect(await link.pair(PERIPHERAL.deviceId)).toEqual({ firmware: '1.0.3' });
  });

  it('rejects and disconnects in under 10 s when service discovery stalls', async () => {
    peripheral.manager.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
      new Promise(() => {})
    );
    const onRejection = jest.fn();
    link.pair(PERIPHERAL.deviceId).catch(onRejection);

    await jest.advanceTimersByTimeAsync(9999);

    expect(onRejection).toHaveBeenCalled();
    expect(await peripheral.manager.isDeviceConnected()).toBe(false);
  });

  it('is cancelled by disconnect', async () => {
    const result = link.pair(PERIPHERAL.deviceId);

    void link.disconnect();

    await expect(result).rejects.toThrow('is closed');
    expect(await peripheral.manager.isDeviceConnected()).toBe(false);
  });
});

describe('scanning', () => {
  it('starts when Bluetooth is switched on', async () => {
    const onDiscover = jest.fn();
    peripheral.setState('PoweredOff');
    link.scan(onDiscover);
    await flushPromises();

    peripheral.setState('PoweredOn');

    expect(onDiscover).toHaveBeenCalledWith(PERIPHERAL);
  });

  it('stops on unsubscribe', async () => {
    const unsubscribe = link.scan(jest.fn());
    await flushPromises();
    peripheral.manager.stopDeviceScan.mockClear();

    unsubscribe();

    expect(peripheral.manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  beforeEach(() => link.pair(PERIPHERAL.deviceId));

  it.each([
    ['obstacle', 'onObstacle'],
    ['button', 'onButton'],
    ['batteryLevel', 'onBatteryChange'],
  ] as const)(
    'drops a malformed %s packet',
    (characteristicName, methodName) => {
      const listener = jest.fn();
      link[methodName](listener);

      peripheral.notifyBytes(CHARACTERISTICS[characteristicName], [0xff]);

      expect(listener).not.toHaveBeenCalled();
    }
  );

  it('rejects a malformed battery read', async () => {
    peripheral.notifyBytes(CHARACTERISTICS.batteryLevel, [0xff]);

    await expect(link.battery()).rejects.toThrow('Malformed Battery Level');
  });

  it('reports a failed subscription as a link loss', () => {
    const onLinkLoss = jest.fn();
    link.onLinkLoss(onLinkLoss);

    peripheral.failSubscription(CHARACTERISTICS.obstacle);

    expect(onLinkLoss).toHaveBeenCalledTimes(1);
  });
});

describe('writes', () => {
  let vibrationPackets: number[][];

  /** Starts a write that stays in flight until the returned function is called. */
  async function stallWrite(
    startWrite: () => Promise<void>
  ): Promise<() => void> {
    let completeWrite = () => {};
    peripheral.manager.writeCharacteristicWithoutResponseForDevice.mockReturnValueOnce(
      new Promise(resolve => (completeWrite = resolve))
    );
    void startWrite();
    await flushPromises();
    return completeWrite;
  }

  beforeEach(() => {
    vibrationPackets = [];
    peripheral.onWrite(CHARACTERISTICS.vibration, bytes =>
      vibrationPackets.push(bytes)
    );
    return link.pair(PERIPHERAL.deviceId);
  });

  it('writes an obstacle while a cue and settings are in flight', async () => {
    await stallWrite(() => link.vibrate(3, 'left'));
    await stallWrite(() =>
      link.writeSettings({ vibrationLevel: 3, sensitivity: 'far' })
    );

    await link.vibrate(5, 'obstacle');

    expect(vibrationPackets).toEqual([[1, 5]]);
  });

  it('coalesces 100 waiting obstacles into one write at the highest level', async () => {
    const completeWrite = await stallWrite(() => link.vibrate(2, 'obstacle'));
    const results = Array.from({ length: 100 }, (_, index) =>
      link.vibrate(index === 50 ? 5 : 2, 'obstacle')
    );

    completeWrite();
    await Promise.all(results);

    expect(vibrationPackets).toEqual([[1, 5]]);
  });

  it('does not apply the level of a completed obstacle write to the next', async () => {
    await link.vibrate(5, 'obstacle');
    await link.vibrate(2, 'obstacle');

    expect(vibrationPackets.at(-1)).toEqual([1, 2]);
  });

  it('replaces a waiting cue with a newer one', async () => {
    const completeWrite = await stallWrite(() => link.vibrate(3, 'warning'));
    const results = [link.vibrate(3, 'left'), link.vibrate(3, 'arrival')];

    completeWrite();
    await Promise.all(results);

    expect(vibrationPackets).toEqual([[4, 3]]);
  });

  it('continues after a failed write', async () => {
    peripheral.manager.writeCharacteristicWithoutResponseForDevice.mockRejectedValueOnce(
      new Error('CharacteristicWriteFailed')
    );
    await expect(link.vibrate(3, 'left')).rejects.toThrow(
      'CharacteristicWriteFailed'
    );

    await link.vibrate(3, 'left');

    expect(vibrationPackets).toEqual([[2, 3]]);
  });

  it('does not wait for a stalled write of the previous connection', async () => {
    await stallWrite(() => link.vibrate(5, 'obstacle'));
    await link.pair(PERIPHERAL.deviceId);

    await link.vibrate(2, 'obstacle');

    expect(vibrationPackets).toEqual([[1, 2]]);
  });
});
