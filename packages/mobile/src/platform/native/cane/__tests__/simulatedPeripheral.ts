// A cane that implements docs/cane-protocol.md behind the BleManager interface of react-native-ble-plx.

import { EventEmitter, once } from 'node:events';
import { BleManager } from 'react-native-ble-plx';
import {
  CANE_SERVICE_UUID,
  CHARACTERISTICS,
  type GattCharacteristic,
} from '../gattProfile';

export const PERIPHERAL = { deviceId: 'C4:7C:8D:6A:00:01', name: 'Cane 0001' };

type Listener = Parameters<EventEmitter['on']>[1];

/** Creates a peripheral and makes the mocked BleManager constructor return its manager. */
export function installSimulatedPeripheral() {
  const events = new EventEmitter();
  const valuesByUuid = new Map([
    [CHARACTERISTICS.batteryLevel.uuid, Buffer.from([72])],
    [CHARACTERISTICS.firmwareRevision.uuid, Buffer.from('1.0.3')],
  ]);
  let state = 'PoweredOn';
  let isInRange = true;
  let isConnected = false;
  let hasDiscoveredServices = false;

  function subscribeToEvent(eventName: string, listener: Listener) {
    events.on(eventName, listener);
    return { remove: () => void events.off(eventName, listener) };
  }

  function assertDiscovered(): void {
    if (!isConnected) throw new Error('DeviceNotConnected');
    if (!hasDiscoveredServices) throw new Error('ServicesNotDiscovered');
  }

  function resetConnection(): void {
    isConnected = false;
    hasDiscoveredServices = false;
    Object.values(CHARACTERISTICS).forEach(({ uuid }) =>
      events.removeAllListeners(uuid)
    );
  }

  function dropConnection(): void {
    resetConnection();
    events.emit('disconnection', null);
  }

  const manager = {
    onStateChange(listener: Listener, emitCurrentState: boolean) {
      if (emitCurrentState) {
        void Promise.resolve().then(
          () => events.listeners('state').includes(listener) && listener(state)
        );
      }
      return subscribeToEvent('state', listener);
    },
    async startDeviceScan(
      serviceUuids: string[],
      _options: object,
      listener: Listener
    ) {
      if (state !== 'PoweredOn') throw new Error('BluetoothPoweredOff');
      if (!isInRange || !serviceUuids.includes(CANE_SERVICE_UUID)) return;
      // The first advertisement precedes the scan response, and Android repeats results.
      for (const localName of [null, PERIPHERAL.name, PERIPHERAL.name]) {
        listener(null, { id: PERIPHERAL.deviceId, name: null, localName });
      }
    },
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: async () => isConnected,
    async connectToDevice(deviceId: string, options?: { timeout?: number }) {
      if (state !== 'PoweredOn') throw new Error('BluetoothPoweredOff');
      if (isConnected) throw new Error('DeviceAlreadyConnected');
      if (!isInRange && !options?.timeout) await once(events, 'inRange');
      if (!isInRange || deviceId !== PERIPHERAL.deviceId)
        throw new Error('OperationTimedOut');
      isConnected = true;
    },
    async cancelDeviceConnection() {
      if (!isConnected) throw new Error('DeviceNotConnected');
      dropConnection();
    },
    onDeviceDisconnected: (_deviceId: string, listener: Listener) =>
      subscribeToEvent('disconnection', listener),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {
      hasDiscoveredServices = true;
    }),
    monitorCharacteristicForDevice(
      _deviceId: string,
      _serviceUuid: string,
      uuid: string,
      listener: Listener
    ) {
      assertDiscovered();
      const subscription = subscribeToEvent(uuid, listener);
      return {
        remove() {
          subscription.remove();
          listener(new Error('OperationCancelled'), null);
        },
      };
    },
    async readCharacteristicForDevice(
      _deviceId: string,
      _serviceUuid: string,
      uuid: string
    ) {
      assertDiscovered();
      return { value: valuesByUuid.get(uuid)?.toString('base64') };
    },
    writeCharacteristicWithoutResponseForDevice: jest.fn(
      async (
        _deviceId: string,
        _serviceUuid: string,
        uuid: string,
        value: string
      ) => {
        assertDiscovered();
        events.emit(`write:${uuid}`, [...Buffer.from(value, 'base64')]);
      }
    ),
  };
  jest
    .mocked(BleManager)
    .mockImplementation(() => manager as unknown as BleManager);

  return {
    manager,
    setState(newState: string): void {
      state = newState;
      // As on iOS, switching the radio off sends no disconnection event.
      if (state !== 'PoweredOn') resetConnection();
      events.emit('state', state);
    },
    setInRange(newIsInRange: boolean): void {
      isInRange = newIsInRange;
      if (isInRange) events.emit('inRange');
      else if (isConnected) dropConnection();
    },
    notifyBytes({ uuid }: GattCharacteristic, bytes: number[]): void {
      valuesByUuid.set(uuid, Buffer.from(bytes));
      events.emit(uuid, null, { value: Buffer.from(bytes).toString('base64') });
    },
    failSubscription({ uuid }: GattCharacteristic): void {
      events.emit(uuid, new Error('CharacteristicNotifyChangeFailed'), null);
    },
    onWrite(
      { uuid }: GattCharacteristic,
      listener: (bytes: number[]) => void
    ): void {
      events.on(`write:${uuid}`, listener);
    },
  };
}
