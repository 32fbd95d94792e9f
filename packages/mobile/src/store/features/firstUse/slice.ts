import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName } from '../../../platform/permissions';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';

export type SetupStep = 'safety' | 'speechChannel' | PermissionName;

interface FirstUseState {
  isComplete: boolean;
  /** Stored, because changing a permission in the system settings can terminate the app. */
  dismissedSteps: SetupStep[];
  isNarrationMuted: boolean;
  /** True from the last step until Home has an address to narrate. */
  isHomeNarrationDue: boolean;
}

const initialState: FirstUseState = {
  isComplete: false,
  dismissedSteps: [],
  isNarrationMuted: false,
  isHomeNarrationDue: false,
};

export const firstUsePersistence: Persistence<FirstUseState> = {
  version: 1,
  fields: ['isComplete', 'dismissedSteps', 'isNarrationMuted'],
  outlivesSession: true,
};

export const firstUseSlice = createSlice({
  name: 'firstUse',
  initialState,
  reducers: {
    setupStepDismissed(state, { payload }: PayloadAction<SetupStep>) {
      state.dismissedSteps.push(payload);
    },
    narrationToggled(state) {
      state.isNarrationMuted = !state.isNarrationMuted;
    },
    homeNarrationDueChanged(state, { payload }: PayloadAction<boolean>) {
      state.isHomeNarrationDue = payload;
    },
    firstUseCompleted(state) {
      state.isComplete = true;
    },
  },
});

export const {
  firstUseCompleted,
  homeNarrationDueChanged,
  narrationToggled,
  setupStepDismissed,
} = firstUseSlice.actions;

export const selectIsFirstUseComplete = (state: RootState) =>
  state.firstUse.isComplete;
export const selectIsNarrationMuted = (state: RootState) =>
  state.firstUse.isNarrationMuted;
export const selectIsStepDismissed = (state: RootState, step: SetupStep) =>
  state.firstUse.dismissedSteps.includes(step);
