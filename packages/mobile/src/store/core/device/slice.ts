import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getHeadingDeg } from '../../../domain/location/heading';
import type { LocationFix } from '../../../domain/location/types';
import type { EventTime } from '../../../domain/transition';
import type { LocationMode } from '../../../platform/location';
import type { RootState } from '../../types';

/** The maximum age of a fix that counts as the current position. */
const MAX_CURRENT_FIX_AGE_MS = 20_000;

interface DeviceState extends EventTime {
  isVisible: boolean;
  /** Always false on iOS. */
  isActivityVisible: boolean;
  isOnline: boolean;
  isScreenReaderEnabled: boolean;
  isWatchStopped: boolean;
  lastFix: LocationFix | null;
  compassHeadingDeg: number | null;
  /** The number of callers that are waiting for a fix. */
  fixRequestCount: number;
}

const initialState: DeviceState = {
  nowMs: 0,
  wallTimeMs: 0,
  isVisible: false,
  isActivityVisible: false,
  isOnline: true,
  isScreenReaderEnabled: false,
  isWatchStopped: false,
  lastFix: null,
  compassHeadingDeg: null,
  fixRequestCount: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    tickReceived(state, { payload }: PayloadAction<EventTime>) {
      Object.assign(state, payload);
    },
    visibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isVisible = payload;
    },
    activityVisibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isActivityVisible = payload;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    screenReaderChanged(state, { payload }: PayloadAction<boolean>) {
      state.isScreenReaderEnabled = payload;
    },
    locationModeChanged(state, { payload }: PayloadAction<LocationMode>) {
      state.isWatchStopped = payload === 'off';
    },
    fixReceived(state, { payload }: PayloadAction<LocationFix>) {
      state.lastFix = payload;
    },
    compassHeadingChanged(state, { payload }: PayloadAction<number | null>) {
      state.compassHeadingDeg = payload;
    },
    fixRequestStarted(state) {
      state.fixRequestCount += 1;
    },
    fixRequestEnded(state) {
      state.fixRequestCount -= 1;
    },
  },
});

export const {
  activityVisibilityChanged,
  compassHeadingChanged,
  connectivityChanged,
  fixReceived,
  fixRequestEnded,
  fixRequestStarted,
  locationModeChanged,
  screenReaderChanged,
  tickReceived,
  visibilityChanged,
} = deviceSlice.actions;

/** The monotonic time of the latest tick. */
export const selectNowMs = (state: RootState) => state.device.nowMs;
export const selectWallTimeMs = (state: RootState) => state.device.wallTimeMs;
export const selectIsVisible = (state: RootState) => state.device.isVisible;
export const selectIsOnline = (state: RootState) => state.device.isOnline;
export const selectIsScreenReaderEnabled = (state: RootState) =>
  state.device.isScreenReaderEnabled;

/** Unlike `selectIsVisible`, also true under an Android system dialog, where location continues but rendering stops. */
export function selectIsOnScreen({ device }: RootState): boolean {
  return device.isVisible || device.isActivityVisible;
}

/** The latest fix of any age. */
export const selectLastFix = (state: RootState) => state.device.lastFix;

/** The latest fix, or null when it is older than MAX_CURRENT_FIX_AGE_MS. */
export function selectCurrentFix({
  device: { lastFix, nowMs },
}: RootState): LocationFix | null {
  return lastFix && nowMs - lastFix.timestampMs < MAX_CURRENT_FIX_AGE_MS
    ? lastFix
    : null;
}

export function selectHeadingDeg({ device }: RootState): number | null {
  return getHeadingDeg(device.lastFix, device.compassHeadingDeg, device.nowMs);
}
