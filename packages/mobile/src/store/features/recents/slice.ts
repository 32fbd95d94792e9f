import { createSelector, createSlice } from '@reduxjs/toolkit';
import {
  applyChangeToRecents,
  type Place,
  type RecentDestination,
} from '@shoreline/shared';
import { toDestination } from '../../../domain/savedPlaces/destinations';
import type { Persistence } from '../../core/persistence';
import { sessionEnded } from '../../core/session/slice';
import type { RootState } from '../../types';
import { selectSavedPlaces } from '../savedPlaces/slice';
import { selectOutbox, syncSucceeded } from '../sync/slice';

interface RecentsState {
  /** As of the last snapshot. The selector applies the outbox. */
  syncedRecords: RecentDestination[];
}

const initialState: RecentsState = { syncedRecords: [] };

export const recentsPersistence: Persistence<RecentsState> = {
  version: 1,
  fields: ['syncedRecords'],
};

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(syncSucceeded, (state, { payload }) => {
        state.syncedRecords = payload.snapshot.recentDestinations;
      }),
});

/** Newest first. A saved place is named by its current label. */
export const selectRecentDestinations = createSelector(
  [
    (state: RootState) => state.recents.syncedRecords,
    selectOutbox,
    selectSavedPlaces,
  ],
  (syncedRecords, outbox, savedPlaces): Place[] =>
    outbox.reduce(applyChangeToRecents, syncedRecords).map(({ place }) => {
      const savedPlace = savedPlaces.find(
        ({ placeId }) => placeId === place.id
      );
      return savedPlace ? toDestination(savedPlace) : place;
    })
);
