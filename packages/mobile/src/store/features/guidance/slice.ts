// A walk is stored in two slices: its route once, and its progress as it changes. The filter is not stored.

import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { GuidanceState, WalkTotals } from '../../../domain/guidance/types';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';
import {
  guidanceMigrations,
  toStoredWalk,
  type StoredWalk,
} from './storedWalk';

interface GuidanceSliceState {
  session: GuidanceState | null;
  storedWalk: StoredWalk | null;
}

interface ProgressSliceState {
  routeId: string | null;
  progressM: number;
}

const initialState: GuidanceSliceState = { session: null, storedWalk: null };
const initialProgress: ProgressSliceState = { routeId: null, progressM: 0 };

export const guidancePersistence: Persistence<GuidanceSliceState> = {
  version: 3,
  fields: ['storedWalk'],
  migrations: guidanceMigrations,
};

export const guidanceProgressPersistence: Persistence<ProgressSliceState> = {
  version: 1,
  fields: ['routeId', 'progressM'],
  isThrottled: true,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceChanged(state, { payload }: PayloadAction<GuidanceState | null>) {
      const walk = toStoredWalk(payload);
      state.session = payload;
      if (walk?.route.id !== state.storedWalk?.route.id)
        state.storedWalk = walk;
    },
  },
});

export const { guidanceChanged } = guidanceSlice.actions;

export const guidanceProgressSlice = createSlice({
  name: 'guidanceProgress',
  initialState: initialProgress,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(guidanceChanged, (state, { payload }) => {
      state.routeId = payload?.route.id ?? null;
      state.progressM = Math.round(payload?.progressM ?? 0);
    }),
});

export const guidanceArrived = createAction<WalkTotals>('guidance/arrived');

/** The current or last completed walk of the journey. */
export const selectGuidance = (state: RootState) => state.guidance.session;

/** The walk to the journey's destination. Null before it, and when the journey ends with a ride. */
export function selectFinalLegGuidance(state: RootState): GuidanceState | null {
  const session = selectGuidance(state);
  return session?.isFinalLeg ? session : null;
}

/** The slices are written separately, so the stored progress can belong to another route. */
export function selectStoredWalk({
  guidance: { storedWalk },
  guidanceProgress: { routeId, progressM },
}: RootState): StoredWalk | null {
  return storedWalk?.route.id === routeId
    ? { ...storedWalk, progressM }
    : storedWalk;
}
