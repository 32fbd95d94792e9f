import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { INITIAL_LINK_STATE } from '../../../domain/cane/linkMachine';
import type {
  CaneButtonGesture,
  DiscoveredCane,
  LinkState,
} from '../../../domain/cane/types';
import {
  INITIAL_VIBRATION_STATE,
  type VibrationState,
} from '../../../domain/cane/vibrationMachine';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';

interface CaneState extends LinkState {
  /** The current or last scan. */
  scan: { isActive: boolean; canes: DiscoveredCane[] } | null;
  vibration: VibrationState;
}

const initialState: CaneState = {
  ...INITIAL_LINK_STATE,
  scan: null,
  vibration: INITIAL_VIBRATION_STATE,
};

export const canePersistence: Persistence<CaneState> = {
  version: 1,
  fields: ['device', 'settings'],
  outlivesSession: true,
};

function replaceScan(state: CaneState, scan: CaneState['scan']): void {
  state.scan = scan;
  if (state.status === 'pairingFailed') state.status = 'disconnected';
}

export const caneSlice = createSlice({
  name: 'cane',
  initialState,
  reducers: {
    linkChanged(state, { payload }: PayloadAction<LinkState>) {
      Object.assign(state, payload);
    },
    vibrationChanged(state, { payload }: PayloadAction<VibrationState>) {
      state.vibration = payload;
    },
    scanStarted(state) {
      replaceScan(state, { isActive: true, canes: [] });
    },
    caneDiscovered({ scan }, { payload: cane }: PayloadAction<DiscoveredCane>) {
      if (scan?.canes.every(({ deviceId }) => deviceId !== cane.deviceId))
        scan.canes.push(cane);
    },
    scanEnded({ scan }) {
      if (scan) scan.isActive = false;
    },
    /** Also ends a scan in progress. */
    scanCleared(state) {
      replaceScan(state, null);
    },
  },
});

export const {
  caneDiscovered,
  linkChanged,
  scanCleared,
  scanEnded,
  scanStarted,
  vibrationChanged,
} = caneSlice.actions;

export const caneButtonPressed =
  createAction<CaneButtonGesture>('cane/buttonPressed');

export const selectCane = (state: RootState) => state.cane;
export const selectIsScanning = (state: RootState) =>
  state.cane.scan?.isActive ?? false;

/** True while the cane is connected or reconnecting. */
export function selectIsCaneLinkActive({ cane }: RootState): boolean {
  return cane.device !== null && cane.status !== 'disconnected';
}
