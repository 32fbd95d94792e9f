import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../platform/permissions';
import type { AppThunk } from '../../types';
import { selectIsLocationRefused } from './selectors';
import {
  permissionChecked,
  permissionRequestAnswered,
  selectPermissionStatus,
} from './slice';

/** The promise never rejects. */
export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await Promise.all(
      PERMISSION_NAMES.map(async name => {
        dispatch(
          permissionChecked({
            name,
            status: await platform.permissions.check(name),
          })
        );
      })
    ).catch(platform.crashReporter.reportError);
  };
}

export function requestPermission(
  name: PermissionName
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { platform }) => {
    const status = await platform.permissions.request(name);
    dispatch(permissionRequestAnswered({ name, status }));
    return status;
  };
}

/**
 * Shows the system prompt for `name`, or the system settings where no prompt can grant it.
 * Resolves to the permission that a request found blocked, or to null.
 */
export function resolvePermissionRefusal(
  name: PermissionName
): AppThunk<Promise<PermissionName | null>> {
  return async (dispatch, getState, { platform }) => {
    if (name === 'backgroundLocation' && selectIsLocationRefused(getState())) {
      const blockedName = await dispatch(resolvePermissionRefusal('location'));
      if (selectIsLocationRefused(getState())) return blockedName;
    }
    if (selectPermissionStatus(getState(), name) !== 'denied') {
      await platform.permissions.openSettings();
      return null;
    }
    const status = await dispatch(requestPermission(name));
    return status === 'blocked' ? name : null;
  };
}
