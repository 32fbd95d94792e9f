import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../platform/permissions';
import type { AppThunk } from '../types';
import { permissionChecked, permissionRequestAnswered } from './slice';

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
    );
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
