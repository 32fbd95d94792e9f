import type { PlaceSearchResponse } from '@shoreline/shared';
import { createRemoteResultSlice } from '../../core/remoteResult';
import type { RootState } from '../../types';

export const searchSlice = createRemoteResultSlice<string, PlaceSearchResponse>(
  'search'
);

export const selectSearch = (state: RootState) => state.search;
