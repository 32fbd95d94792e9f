import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../platform/permissions';
import type { RootState } from '../../types';

type PermissionAction = PayloadAction<{
  name: PermissionName;
  status: PermissionStatus;
}>;

const initialState: Record<PermissionName, PermissionStatus> = {
  location: 'denied',
  backgroundLocation: 'denied',
  microphone: 'denied',
  bluetooth: 'denied',
  notifications: 'denied',
  accessibilityService: 'denied',
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(state, { payload: { name, status } }: PermissionAction) {
      // Android's check reports a blocked permission as denied.
      if (state[name] !== 'blocked' || status !== 'denied')
        state[name] = status;
    },
    permissionRequestAnswered(
      state,
      { payload: { name, status } }: PermissionAction
    ) {
      state[name] = status;
    },
  },
});

export const { permissionChecked, permissionRequestAnswered } =
  permissionsSlice.actions;

export const selectPermissionStatus = (
  state: RootState,
  name: PermissionName
) => state.permissions[name];

export const selectIsPermissionGranted = (
  state: RootState,
  name: PermissionName
) => state.permissions[name] === 'granted';
