import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Place, PlaceDetails } from '@shoreline/shared';
import type { RootState } from '../../types';

/** A journey's destination stays cached while the user looks at other places. */
const MAX_CACHED_PLACE_COUNT = 20;

/** Newest first. */
const initialState: PlaceDetails[] = [];

export const placeDetailsSlice = createSlice({
  name: 'placeDetails',
  initialState,
  reducers: {
    placeDetailsReceived: (state, { payload }: PayloadAction<PlaceDetails>) =>
      [payload, ...state.filter(({ id }) => id !== payload.id)].slice(
        0,
        MAX_CACHED_PLACE_COUNT
      ),
  },
});

export const { placeDetailsReceived } = placeDetailsSlice.actions;
export const placeOpened = createAction<Place>('placeDetails/placeOpened');

export function selectPlaceDetails(
  state: RootState,
  place: Place | null
): PlaceDetails | null {
  return state.placeDetails.find(({ id }) => id === place?.id) ?? null;
}
