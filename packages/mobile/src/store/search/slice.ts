import type { PlaceSearchResponse } from '@shoreline/shared';
import { createRemoteResultSlice } from '../remoteResult';

export const searchSlice = createRemoteResultSlice<string, PlaceSearchResponse>(
  'search'
);
