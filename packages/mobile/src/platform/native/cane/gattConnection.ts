import {
  State,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import type { GattCharacteristic } from './gattProfile';

/** One connection to one peripheral. It cannot be opened again after `close` or a link loss. */
export function createGattConnection(
  manager: BleManager,
  deviceId: string,
  onLinkLoss: () => void
) {
  const subscriptions: Subscription[] = [];
  let isClosed = false;

  function assertNotClosed(): void {
    if (isClosed)
      throw new Error(`The connection to device ${deviceId} is closed`);
  }

  async function closeConnection(): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    subscriptions.forEach(subscription => subscription.remove());
    // It rejects when the device is already disconnected.
    await manager.cancelDeviceConnection(deviceId).catch(() => {});
  }

  function handleLinkLoss(): void {
    if (isClosed) return;
    void closeConnection();
    onLinkLoss();
  }

  /** On iOS, the state is Unknown for a moment after the manager is constructed. */
  function waitForPoweredOn(): Promise<void> {
    return new Promise((resolve, reject) => {
      function handleState(state: State): void {
        if (state === State.PoweredOn) {
          resolve();
        } else if (state !== State.Unknown) {
          reject(new Error(`The Bluetooth state is ${state}`));
          // iOS sends no disconnection event when the radio is switched off.
          handleLinkLoss();
        }
      }
      subscriptions.push(manager.onStateChange(handleState, true));
    });
  }

  return {
    close: closeConnection,
    /** Without `timeoutMs`, an iOS connection request stays pending until the peripheral is in range. */
    async open(timeoutMs?: number): Promise<void> {
      assertNotClosed();
      await waitForPoweredOn();
      // iOS state restoration can relaunch the app with the peripheral still connected.
      const isConnected = await manager.isDeviceConnected(deviceId);
      assertNotClosed();
      if (!isConnected)
        await manager.connectToDevice(deviceId, { timeout: timeoutMs });
      assertNotClosed();
      subscriptions.push(
        manager.onDeviceDisconnected(deviceId, handleLinkLoss)
      );
    },
    async discoverServices(): Promise<void> {
      assertNotClosed();
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    },
    /** A failed subscription is a link loss, because the cane would appear connected but report nothing. */
    monitorPackets(
      { serviceUuid, uuid }: GattCharacteristic,
      onPacket: (packet: string) => void
    ): void {
      assertNotClosed();
      subscriptions.push(
        manager.monitorCharacteristicForDevice(
          deviceId,
          serviceUuid,
          uuid,
          (error, characteristic) => {
            if (error) handleLinkLoss();
            else if (!isClosed) onPacket(characteristic?.value ?? '');
          }
        )
      );
    },
    async readPacket({
      serviceUuid,
      uuid,
    }: GattCharacteristic): Promise<string> {
      assertNotClosed();
      const { value } = await manager.readCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid
      );
      assertNotClosed();
      return value ?? '';
    },
    /** Writes without response, since a write that awaits one blocks the native GATT queue. */
    async writePacket(
      { serviceUuid, uuid }: GattCharacteristic,
      packet: string
    ): Promise<void> {
      assertNotClosed();
      await manager.writeCharacteristicWithoutResponseForDevice(
        deviceId,
        serviceUuid,
        uuid,
        packet
      );
    },
  };
}
