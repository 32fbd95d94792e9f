import { createSelector, createSlice } from '@reduxjs/toolkit';
import {
  applyChangeToSavedPlaces,
  excludeTombstones,
  type SavedPlace,
} from '@shoreline/shared';
import { sortSavedPlaces } from '../../../domain/savedPlaces/sortSavedPlaces';
import type { Persistence } from '../../core/persistence';
import { sessionEnded } from '../../core/session/slice';
import type { RootState } from '../../types';
import {
  selectOutbox,
  selectRejectedChanges,
  syncSucceeded,
} from '../sync/slice';

interface SavedPlacesState {
  /** As of the last snapshot. The selectors apply the outbox. */
  syncedRecords: SavedPlace[];
}

const initialState: SavedPlacesState = { syncedRecords: [] };

export const savedPlacesPersistence: Persistence<SavedPlacesState> = {
  version: 1,
  fields: ['syncedRecords'],
};

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(syncSucceeded, (state, { payload }) => {
        state.syncedRecords = payload.snapshot.savedPlaces;
      }),
});

export const selectSavedPlaces = createSelector(
  [(state: RootState) => state.savedPlaces.syncedRecords, selectOutbox],
  (syncedRecords, outbox) =>
    sortSavedPlaces(
      excludeTombstones(outbox.reduce(applyChangeToSavedPlaces, syncedRecords))
    )
);

/** The records that the rejected changes would have written. */
export const selectRejectedPlaces = createSelector(
  [selectRejectedChanges],
  changes => changes.reduce(applyChangeToSavedPlaces, [])
);

export function selectSavedPlaceById(
  state: RootState,
  savedPlaceId: string
): SavedPlace | null {
  return selectSavedPlaces(state).find(({ id }) => id === savedPlaceId) ?? null;
}

export function selectSavedPlaceByPlaceId(
  state: RootState,
  placeId: string
): SavedPlace | null {
  return (
    selectSavedPlaces(state).find(record => record.placeId === placeId) ?? null
  );
}
