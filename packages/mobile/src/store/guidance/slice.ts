import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { GuidanceState, WalkTotals } from '../../domain/guidance/types';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

interface GuidanceSliceState {
  session: GuidanceState | null;
}

const initialState: GuidanceSliceState = { session: null };

export const guidancePersistence: Persistence<GuidanceSliceState> = {
  version: 1,
  fields: ['session'],
  isThrottled: true,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceChanged(state, { payload }: PayloadAction<GuidanceState | null>) {
      state.session = payload;
    },
  },
});

export const { guidanceChanged } = guidanceSlice.actions;

export const guidanceArrived = createAction<WalkTotals>('guidance/arrived');

/** The current or last completed walk of the journey. */
export const selectGuidance = (state: RootState) => state.guidance.session;
