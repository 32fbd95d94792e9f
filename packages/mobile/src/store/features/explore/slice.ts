import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Coordinates, Place, PlaceResult } from '@shoreline/shared';
import {
  INITIAL_EXPLORE_STATE,
  type ExploreState,
} from '../../../domain/explore/exploreMachine';
import type { Persistence } from '../../core/persistence';
import { createRemoteResultSlice } from '../../core/remoteResult';
import type { RootState } from '../../types';

/** Explore is off after every launch. */
export const explorePersistence: Persistence<ExploreState> = {
  version: 1,
  fields: ['spokenPlaces'],
  isThrottled: true,
};

export const exploreSlice = createSlice({
  name: 'explore',
  initialState: INITIAL_EXPLORE_STATE,
  reducers: {
    exploreChanged: (_state, { payload }: PayloadAction<ExploreState>) =>
      payload,
  },
});

export const placeAreaSlice = createRemoteResultSlice<
  Coordinates,
  PlaceResult[]
>('placeArea');

export const { exploreChanged } = exploreSlice.actions;

export const placeAnnounced = createAction<Place>('explore/placeAnnounced');

export const selectExplore = (state: RootState) => state.explore;
export const selectIsExploreEnabled = (state: RootState) =>
  state.explore.isEnabled;
export const selectPlaceArea = (state: RootState) => state.placeArea;
