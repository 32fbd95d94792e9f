import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import {
  getRideQuestion,
  type RideQuestion,
} from '../../../domain/ride/questions';
import type { RideState, WaitingRide } from '../../../domain/ride/types';
import type { Persistence } from '../../core/persistence';
import { selectFormatContext } from '../../core/settings/slice';
import type { RootState } from '../../types';
import { rideMigrations } from './migrations';

type ReplanStatus = 'idle' | 'loading' | 'failed';

interface RideSliceState {
  session: RideState | null;
  /** The rides after the current walk, once they have been polled. */
  upcomingRides: WaitingRide[];
  /** Of the request that plans the rest of the journey after a finished ride. */
  replanStatus: ReplanStatus;
}

const initialState: RideSliceState = {
  session: null,
  upcomingRides: [],
  replanStatus: 'idle',
};

export const ridePersistence: Persistence<RideSliceState> = {
  version: 4,
  fields: ['session'],
  migrations: rideMigrations,
  isThrottled: true,
};

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    rideChanged(state, { payload }: PayloadAction<RideState | null>) {
      state.session = payload;
      if (payload?.status === 'arrived') return;
      state.replanStatus = 'idle';
      state.upcomingRides = initialState.upcomingRides;
    },
    upcomingRidesChanged(state, { payload }: PayloadAction<WaitingRide[]>) {
      state.upcomingRides = payload;
    },
    replanStatusChanged(state, { payload }: PayloadAction<ReplanStatus>) {
      state.replanStatus = payload;
    },
  },
});

export const { replanStatusChanged, rideChanged, upcomingRidesChanged } =
  rideSlice.actions;

/** Also dispatched when the user corrects the stop of a finished ride. */
export const rideCompleted = createAction('ride/completed');
/** The ride turned out to be unfinished after `rideCompleted`. */
export const rideResumed = createAction('ride/resumed');
/** No other departure from the boarding stop continues the journey. */
export const rideUnavailable = createAction('ride/unavailable');

/** The current or last completed ride of the journey. */
export const selectRide = (state: RootState) => state.ride.session;
export const selectUpcomingRides = (state: RootState) =>
  state.ride.upcomingRides;
export const selectReplanStatus = (state: RootState) => state.ride.replanStatus;

export function selectActiveRide(state: RootState): RideState | null {
  const ride = selectRide(state);
  return ride?.status === 'arrived' ? null : ride;
}

/** True while a finished ride still accepts fixes and corrections. */
export function selectIsRideRevisable(state: RootState): boolean {
  const ride = selectRide(state);
  return ride?.status === 'arrived' && ride.revisableUntilMs !== null;
}

/** The result is a new object on each call. `answerRideQuestion` takes the `answer` of a choice. */
export function selectRideQuestion(
  state: RootState,
  t: TFunction
): RideQuestion | null {
  const ride = selectRide(state);
  return ride && getRideQuestion(ride, selectFormatContext(state, t));
}
