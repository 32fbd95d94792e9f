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
}

const initialState: FirstUseState = {
  isComplete: false,
  dismissedSteps: [],
  isNarrationMuted: false,
};

export const firstUsePersistence: Persistence<FirstUseState> = {
  version: 1,
  fields: ['isComplete', 'dismissedSteps', 'isNarrationMuted'],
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
    firstUseCompleted(state) {
      state.isComplete = true;
    },
  },
});

export const { firstUseCompleted, narrationToggled, setupStepDismissed } =
  firstUseSlice.actions;

export const selectIsFirstUseComplete = (state: RootState) =>
  state.firstUse.isComplete;
export const selectIsNarrationMuted = (state: RootState) =>
  state.firstUse.isNarrationMuted;
export const selectIsStepDismissed = (state: RootState, step: SetupStep) =>
  state.firstUse.dismissedSteps.includes(step);
