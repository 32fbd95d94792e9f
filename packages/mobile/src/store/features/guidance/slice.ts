import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { GuidanceState, WalkTotals } from '../../../domain/guidance/types';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';
import { guidanceMigrations } from './migrations';

interface GuidanceSliceState {
  session: GuidanceState | null;
}

const initialState: GuidanceSliceState = { session: null };

export const guidancePersistence: Persistence<GuidanceSliceState> = {
  version: 2,
  fields: ['session'],
  migrations: guidanceMigrations,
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

/** The walk to the journey's destination. Null before it, and when the journey ends with a ride. */
export function selectFinalLegGuidance(state: RootState): GuidanceState | null {
  const session = selectGuidance(state);
  return session?.isFinalLeg ? session : null;
}
