import type { PermissionName } from '../../../platform/permissions';
import type { RootState } from '../../types';
import { selectPermissionStatus } from './slice';

/** Returns where the user can grant `name`, or null when there is nothing to grant. */
export function selectPermissionRemedy(
  state: RootState,
  name: PermissionName
): 'prompt' | 'settings' | null {
  const status = selectPermissionStatus(state, name);
  if (status === 'granted' || status === 'unsupported') return null;
  return status === 'denied' && name !== 'accessibilityService'
    ? 'prompt'
    : 'settings';
}

/** Neither OS grants background location while this is true. */
export function selectIsLocationRefused(state: RootState): boolean {
  const status = selectPermissionStatus(state, 'location');
  return status === 'denied' || status === 'blocked';
}
