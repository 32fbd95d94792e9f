import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Coordinates, Place, PlaceResult } from '@shoreline/shared';
import type { PersistedState } from 'redux-persist';
import { INITIAL_EXPLORE_STATE } from '../../../domain/explore/exploreMachine';
import type { AreaContents } from '../../../domain/explore/nearbyPlaces';
import type { ExploreState } from '../../../domain/explore/types';
import type { Persistence } from '../../core/persistence';
import {
  createRemoteResultSlice,
  type RemoteResult,
} from '../../core/remoteResult';
import type { RootState } from '../../types';

/** Explore is off after every launch. */
export const explorePersistence: Persistence<ExploreState> = {
  version: 1,
  fields: ['spokenPlaces', 'wasEnabled'],
  isThrottled: true,
};

/** In version 1, `data` is the list of places. */
function nestStoredPlaces(stored: PersistedState): PersistedState {
  const { result } = stored as PersistedState &
    RemoteResult<Coordinates, PlaceResult[]>;
  return {
    ...stored,
    result: result && { ...result, data: { places: result.data } },
  } as PersistedState;
}

export const placeAreaPersistence: Persistence<
  RemoteResult<Coordinates, AreaContents>
> = { version: 2, fields: ['result'], migrations: { 2: nestStoredPlaces } };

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
  AreaContents
>('placeArea');

export const { exploreChanged } = exploreSlice.actions;

export const placesAnnounced = createAction<Place[]>('explore/placesAnnounced');

export const selectExplore = (state: RootState) => state.explore;
export const selectIsExploreEnabled = (state: RootState) =>
  state.explore.isEnabled;
export const selectPlaceArea = (state: RootState) => state.placeArea;
