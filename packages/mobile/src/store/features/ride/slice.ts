import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { RideState } from '../../../domain/ride/types';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';

interface RideSliceState {
  session: RideState | null;
}

const initialState: RideSliceState = { session: null };

export const ridePersistence: Persistence<RideSliceState> = {
  version: 1,
  fields: ['session'],
  isThrottled: true,
};

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    rideChanged(state, { payload }: PayloadAction<RideState | null>) {
      state.session = payload;
    },
  },
});

export const { rideChanged } = rideSlice.actions;

export const rideCompleted = createAction('ride/completed');
/** The user was still on the vehicle after `rideCompleted`. */
export const rideResumed = createAction('ride/resumed');

/** The current or last completed ride of the journey. */
export const selectRide = (state: RootState) => state.ride.session;

export function selectActiveRide(state: RootState): RideState | null {
  const ride = selectRide(state);
  return ride?.status === 'arrived' ? null : ride;
}
