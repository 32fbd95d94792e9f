// What the app needs from the phone in order to keep working while locked.

import type { LocationMode } from '../../platform/location';
import type { ForegroundServiceType } from '../../platform/notifications';
import { selectIsCaneLinkActive } from '../cane/slice';
import { selectIsVisible } from '../device/slice';
import { selectIsExploreEnabled } from '../explore/slice';
import { selectIsJourneyActive } from '../journey/slice';
import { selectIsPermissionGranted } from '../permissions/slice';
import { selectDeviceSettings } from '../settings/slice';
import type { RootState } from '../types';

/** True while a journey or Explore follows the user's position. */
export function selectIsTracking(state: RootState): boolean {
  return selectIsJourneyActive(state) || selectIsExploreEnabled(state);
}

export function selectIsCaneStandbyActive(state: RootState): boolean {
  return (
    selectIsCaneLinkActive(state) &&
    selectDeviceSettings(state).isCaneStandbyEnabled
  );
}

export function selectLocationMode(state: RootState): LocationMode {
  if (!selectIsPermissionGranted(state, 'location')) return 'off';
  if (selectIsVisible(state)) return 'navigation';
  if (!selectIsPermissionGranted(state, 'backgroundLocation')) return 'off';
  if (selectIsTracking(state)) return 'navigation';
  if (!selectIsCaneStandbyActive(state)) return 'off';
  return state.device.fixRequestCount > 0 ? 'navigation' : 'standby';
}

/** Returns only types whose permission is granted, since any other crashes the service. */
export function selectForegroundServiceTypes(
  state: RootState
): ForegroundServiceType[] {
  if (!selectIsTracking(state) && !selectIsCaneStandbyActive(state)) return [];
  const hasCane = selectIsCaneLinkActive(state);
  const hasVoiceShortcut =
    hasCane || selectIsPermissionGranted(state, 'accessibilityService');

  const types: ForegroundServiceType[] = [];
  if (selectIsPermissionGranted(state, 'location')) types.push('location');
  if (hasCane && selectIsPermissionGranted(state, 'bluetooth'))
    types.push('connectedDevice');
  if (hasVoiceShortcut && selectIsPermissionGranted(state, 'microphone'))
    types.push('microphone');
  return types;
}
