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
import { decodeArea, encodeArea } from './areaCodec';

/** Version 1 has the spoken places as a list. */
function indexSpokenPlaces(stored: PersistedState): PersistedState {
  const { spokenPlaces, ...state } = stored as NonNullable<PersistedState> & {
    spokenPlaces: { placeId: string; spokenAtMs: number }[];
  };
  const spokenAtMsByPlaceId = Object.fromEntries(
    spokenPlaces.map(({ placeId, spokenAtMs }) => [placeId, spokenAtMs])
  );
  return { ...state, spokenAtMsByPlaceId } as PersistedState;
}

/** Explore is off after every launch. */
export const explorePersistence: Persistence<ExploreState> = {
  version: 2,
  fields: ['spokenAtMsByPlaceId', 'wasEnabled'],
  migrations: { 2: indexSpokenPlaces },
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

/** Version 2 has `result` without encoding. */
function encodeStoredArea(stored: PersistedState): PersistedState {
  const { result } = stored as PersistedState &
    RemoteResult<Coordinates, AreaContents>;
  return { ...stored, result: result && encodeArea(result) } as PersistedState;
}

export const placeAreaPersistence: Persistence<
  RemoteResult<Coordinates, AreaContents>
> = {
  version: 3,
  fields: ['result'],
  migrations: { 2: nestStoredPlaces, 3: encodeStoredArea },
  codec: { field: 'result', encodeValue: encodeArea, decodeValue: decodeArea },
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
  AreaContents
>('placeArea');

export const { exploreChanged } = exploreSlice.actions;

export const placesAnnounced = createAction<Place[]>('explore/placesAnnounced');

export const selectExplore = (state: RootState) => state.explore;
export const selectIsExploreEnabled = (state: RootState) =>
  state.explore.isEnabled;
export const selectPlaceArea = (state: RootState) => state.placeArea;
