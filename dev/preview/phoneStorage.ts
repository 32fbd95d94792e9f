// Persists the simulated phone's storage, position, permissions and purchases across reloads.

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@shoreline/mobile/src/platform/permissions';
import type { KeyValueStorage } from '@shoreline/mobile/src/platform/system';
import type { Coordinates } from '@shoreline/shared';
import type { StoreAccount } from '../fakes/billing';
import type { FakePlatform } from '../fakes/createFakePlatform';

const PHONE_STATE_KEY = 'simulator:phone';

interface PhoneState {
  /** Importing another region discards `position`. */
  newestRegionName?: string;
  position?: Coordinates;
  permissions?: [PermissionName, PermissionStatus][];
  storeAccount?: StoreAccount;
}

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export function loadPhoneState(): PhoneState {
  return JSON.parse(localStorage.getItem(PHONE_STATE_KEY) ?? '{}');
}

export function savePhoneState(
  { billing, location, permissions }: FakePlatform,
  newestRegionName?: string
): void {
  const state: PhoneState = {
    newestRegionName,
    storeAccount: billing.getStoreAccount(),
    position: location.getPosition(),
    permissions: PERMISSION_NAMES.filter(
      name => permissions.getStatus(name) !== 'unsupported'
    ).map(name => [name, permissions.getStatus(name)]),
  };
  localStorage.setItem(PHONE_STATE_KEY, JSON.stringify(state));
}

export function reinstallApp(): void {
  // Added last, so that it runs after the listener that saves the phone's state.
  window.addEventListener('pagehide', () => {
    const { storeAccount } = loadPhoneState();
    localStorage.clear();
    localStorage.setItem(PHONE_STATE_KEY, JSON.stringify({ storeAccount }));
  });
  window.location.reload();
}
