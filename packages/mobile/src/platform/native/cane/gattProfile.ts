// The services and characteristics of docs/cane-protocol.md.

export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
}

export const CANE_SERVICE_UUID = '7c1e0001-52b4-4f6d-9a38-d05c6e8b41f7';

export const CHARACTERISTICS = {
  batteryLevel: {
    serviceUuid: '0000180f-0000-1000-8000-00805f9b34fb',
    uuid: '00002a19-0000-1000-8000-00805f9b34fb',
  },
  firmwareRevision: {
    serviceUuid: '0000180a-0000-1000-8000-00805f9b34fb',
    uuid: '00002a26-0000-1000-8000-00805f9b34fb',
  },
  obstacle: {
    serviceUuid: CANE_SERVICE_UUID,
    uuid: '7c1e0002-52b4-4f6d-9a38-d05c6e8b41f7',
  },
  button: {
    serviceUuid: CANE_SERVICE_UUID,
    uuid: '7c1e0003-52b4-4f6d-9a38-d05c6e8b41f7',
  },
  vibration: {
    serviceUuid: CANE_SERVICE_UUID,
    uuid: '7c1e0004-52b4-4f6d-9a38-d05c6e8b41f7',
  },
  settings: {
    serviceUuid: CANE_SERVICE_UUID,
    uuid: '7c1e0005-52b4-4f6d-9a38-d05c6e8b41f7',
  },
} satisfies Record<string, GattCharacteristic>;
