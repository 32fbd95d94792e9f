// A journey is a sequence of walk and ride legs. Guidance and ride tracking each run one leg.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Leg, Place, RideLeg } from '@shoreline/shared';
import type { WalkTotals } from '../../../domain/guidance/types';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';

export interface JourneyPlan {
  /** Null for a ride that was started from a departure. */
  destination: Place | null;
  legs: Leg[];
}

interface JourneyState extends JourneyPlan, WalkTotals {
  /** `interrupted` follows an app restart, until the user resumes or ends the journey. */
  status: 'idle' | 'active' | 'interrupted' | 'arrived';
  legIndex: number;
  startedAtMs: number;
  arrivedAtMs: number;
}

const initialState: JourneyState = {
  status: 'idle',
  destination: null,
  legs: [],
  legIndex: 0,
  startedAtMs: 0,
  arrivedAtMs: 0,
  walkedDistanceM: 0,
  crossingCount: 0,
};

export const journeyPersistence: Persistence<JourneyState> = {
  version: 1,
  fields: [
    'status',
    'destination',
    'legs',
    'legIndex',
    'startedAtMs',
    'walkedDistanceM',
    'crossingCount',
  ],
};

export const journeySlice = createSlice({
  name: 'journey',
  initialState,
  reducers: {
    journeyStarted(
      _state,
      { payload }: PayloadAction<JourneyPlan & { startedAtMs: number }>
    ) {
      return { ...initialState, ...payload, status: 'active' };
    },
    walkCompleted(state, { payload }: PayloadAction<WalkTotals>) {
      state.walkedDistanceM += payload.walkedDistanceM;
      state.crossingCount += payload.crossingCount;
    },
    /** Reverts `walkCompleted` and `journeyArrived`. */
    walkReopened(state, { payload }: PayloadAction<WalkTotals>) {
      state.status = 'active';
      state.walkedDistanceM -= payload.walkedDistanceM;
      state.crossingCount -= payload.crossingCount;
    },
    legAdvanced(state) {
      state.legIndex += 1;
    },
    /** Returns to the last ride that has started. */
    rideReopened(state) {
      state.status = 'active';
      state.legIndex = state.legs
        .map(leg => leg.type)
        .lastIndexOf('ride', state.legIndex);
    },
    laterLegsReplaced(state, { payload }: PayloadAction<JourneyPlan>) {
      state.destination = payload.destination;
      state.legs.splice(state.legIndex + 1, Infinity, ...payload.legs);
    },
    journeyArrived(state, { payload: arrivedAtMs }: PayloadAction<number>) {
      state.status = 'arrived';
      state.arrivedAtMs = arrivedAtMs;
    },
    journeyInterrupted(state) {
      state.status = 'interrupted';
    },
    journeyResumed(state) {
      state.status = 'active';
    },
    journeyClosed: () => initialState,
  },
});

export const {
  journeyArrived,
  journeyClosed,
  journeyInterrupted,
  journeyResumed,
  journeyStarted,
  laterLegsReplaced,
  legAdvanced,
  rideReopened,
  walkCompleted,
  walkReopened,
} = journeySlice.actions;

export const selectJourney = (state: RootState) => state.journey;
export const selectJourneyStatus = (state: RootState) => state.journey.status;
export const selectIsJourneyActive = (state: RootState) =>
  state.journey.status === 'active';

export function selectCurrentLeg({ journey }: RootState): Leg | null {
  return journey.legs[journey.legIndex] ?? null;
}

export function selectNextLeg({ journey }: RootState): Leg | null {
  return journey.legs[journey.legIndex + 1] ?? null;
}

/** The next leg when it is the walk that ends the journey, else null. */
export function selectUpcomingFinalWalkLeg(state: RootState): Leg | null {
  const leg = selectNextLeg(state);
  return leg?.type === 'walk' && leg === state.journey.legs.at(-1) ? leg : null;
}

/** The current leg when it is a ride that ends the journey beyond the street map, else null. */
export function selectUnguidedEndLeg(state: RootState): RideLeg | null {
  const leg = selectCurrentLeg(state);
  return leg?.type === 'ride' && leg.unguidedEndM !== undefined ? leg : null;
}

/** While this is true, starting another journey requires a confirmation. */
export function selectIsJourneyInProgress(state: RootState): boolean {
  const status = selectJourneyStatus(state);
  return status === 'active' || status === 'interrupted';
}
