// The device resources that background operation requires.

import { isConnecting } from '../../../domain/cane/linkMachine';
import type { LocationMode } from '../../../platform/location';
import type { ForegroundServiceType } from '../../../platform/notifications';
import { selectIsOnScreen } from '../../core/device/slice';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { selectDeviceSettings } from '../../core/settings/slice';
import { selectIsSpeaking } from '../../core/speech/slice';
import {
  selectCane,
  selectIsCaneLinkActive,
  selectIsScanning,
} from '../../features/cane/slice';
import { selectIsExploreEnabled } from '../../features/explore/slice';
import { selectIsWalkRevisable } from '../../features/guidance/selectors';
import { selectIsJourneyActive } from '../../features/journey/slice';
import {
  selectActiveRide,
  selectIsRideRevisable,
} from '../../features/ride/slice';
import type { RootState } from '../../types';
import { selectIsVoiceOpen } from '../voice/slice';

/** True while a journey or Explore follows the user's position. */
function selectIsTracking(state: RootState): boolean {
  return (
    selectIsJourneyActive(state) ||
    selectIsWalkRevisable(state) ||
    selectIsRideRevisable(state) ||
    // A ride resumes before its journey does, and a locked phone cannot restart a stopped watch.
    selectActiveRide(state) !== null ||
    selectIsExploreEnabled(state)
  );
}

function selectIsCaneStandbyActive(state: RootState): boolean {
  return (
    selectIsCaneLinkActive(state) &&
    selectDeviceSettings(state).isCaneStandbyEnabled
  );
}

export function selectIsAudioInUse(state: RootState): boolean {
  return selectIsSpeaking(state) || selectIsVoiceOpen(state);
}

/** True while a feature depends on a regular tick. Standby alone needs no wake lock. */
export function selectNeedsWakeLock(state: RootState): boolean {
  return (
    selectIsTracking(state) ||
    selectIsAudioInUse(state) ||
    selectIsScanning(state) ||
    isConnecting(selectCane(state)) ||
    state.device.fixRequestCount > 0
  );
}

/** True while auto-lock would stop the location updates of a journey or Explore. */
export function selectNeedsScreenOn(state: RootState): boolean {
  return (
    selectIsOnScreen(state) &&
    selectIsTracking(state) &&
    !selectIsPermissionGranted(state, 'backgroundLocation')
  );
}

export function selectIsHeadsetActive(state: RootState): boolean {
  return (
    selectDeviceSettings(state).isHeadsetEnabled && selectIsTracking(state)
  );
}

export function selectLocationMode(state: RootState): LocationMode {
  if (!selectIsPermissionGranted(state, 'location')) return 'off';
  if (selectIsOnScreen(state)) return 'navigation';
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
  // A paired cane can reconnect while the phone is locked, when no type can be added.
  const hasCane = selectCane(state).device !== null;
  const hasVoiceShortcut =
    hasCane ||
    selectIsHeadsetActive(state) ||
    selectIsPermissionGranted(state, 'accessibilityService');

  const types: ForegroundServiceType[] = [];
  if (selectIsPermissionGranted(state, 'location')) types.push('location');
  if (hasCane && selectIsPermissionGranted(state, 'bluetooth'))
    types.push('connectedDevice');
  if (hasVoiceShortcut && selectIsPermissionGranted(state, 'microphone'))
    types.push('microphone');
  return types;
}
