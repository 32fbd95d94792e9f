import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  getDefaultAccountSettings,
  type AccountSettings,
  type FormatContext,
} from '@shoreline/shared';
import type { TFunction } from 'i18next';
import type { PersistedState } from 'redux-persist';
import type { RootState } from '../../types';
import { sessionDataCleared, type Persistence } from '../persistence';
import { selectTimeZone } from './timeZoneSlice';

/** The settings that stay on this phone. */
export interface DeviceSettings {
  appearance: 'system' | 'light' | 'dark';
  speechChannel: 'tts' | 'screenReader';
  isCaneStandbyEnabled: boolean;
  isHeadsetEnabled: boolean;
  /** Null selects the phone's default voice. */
  voiceId: string | null;
}

interface SettingsState {
  account: AccountSettings;
  device: DeviceSettings;
}

const initialState: SettingsState = {
  // Sign-in replaces these with the account's values, whose units follow its locale.
  account: getDefaultAccountSettings('en'),
  device: {
    appearance: 'system',
    speechChannel: 'tts',
    isCaneStandbyEnabled: true,
    isHeadsetEnabled: false,
    voiceId: null,
  },
};

function addMissingDeviceSettings(
  stored?: PersistedState & { device?: Partial<DeviceSettings> }
) {
  return (
    stored && {
      ...stored,
      device: { ...initialState.device, ...stored.device },
    }
  );
}

export const settingsPersistence: Persistence<SettingsState> = {
  version: 2,
  migrations: { 2: addMissingDeviceSettings },
  fields: ['account', 'device'],
  outlivesSession: true,
};

function mergeAccountSettings(
  state: SettingsState,
  { payload }: PayloadAction<Partial<AccountSettings>>
): void {
  Object.assign(state.account, payload);
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    /** A change by the user, which is then sent to the server. */
    accountSettingsChanged: mergeAccountSettings,
    /** Values from the server. */
    accountSettingsReceived: mergeAccountSettings,
    deviceSettingsChanged(
      state,
      { payload }: PayloadAction<Partial<DeviceSettings>>
    ) {
      Object.assign(state.device, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionDataCleared, state => {
      state.account = initialState.account;
    }),
});

export const {
  accountSettingsChanged,
  accountSettingsReceived,
  deviceSettingsChanged,
} = settingsSlice.actions;

export const selectAccountSettings = (state: RootState) =>
  state.settings.account;
export const selectDeviceSettings = (state: RootState) => state.settings.device;

export const selectFormatContext = createSelector(
  [
    selectAccountSettings,
    (_state: RootState, t: TFunction) => t,
    selectTimeZone,
  ],
  ({ units, verbosity }, t, timeZone): FormatContext => ({
    t,
    units,
    verbosity,
    timeZone,
  })
);
