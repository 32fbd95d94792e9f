import {
  ScanMode,
  State,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import type { DiscoveredCane } from '../../../domain/cane/types';
import type { Unsubscribe } from '../../system';
import { CANE_SERVICE_UUID } from './gattProfile';

/** Reports each cane once. A scan that fails reports none, and the caller's timeout ends it. */
export function scanForCanes(
  manager: BleManager,
  onDiscover: (cane: DiscoveredCane) => void
): Unsubscribe {
  const reportedDeviceIds = new Set<string>();

  function handleAdvertisement(
    _error: BleError | null,
    device: Device | null
  ): void {
    // The name is in the scan response, which can follow the first advertisement.
    const name = device?.localName ?? device?.name;
    if (!device || !name || reportedDeviceIds.has(device.id)) return;
    reportedDeviceIds.add(device.id);
    onDiscover({ deviceId: device.id, name });
  }

  function stopScan(): void {
    manager.stopDeviceScan().catch(() => {});
  }

  const stateSubscription = manager.onStateChange(state => {
    // startDeviceScan does not remove the listener of a previous scan.
    stopScan();
    if (state !== State.PoweredOn) return;
    manager
      .startDeviceScan(
        [CANE_SERVICE_UUID],
        { scanMode: ScanMode.LowLatency },
        handleAdvertisement
      )
      .catch(() => {});
  }, true);

  return () => {
    stateSubscription.remove();
    stopScan();
  };
}
