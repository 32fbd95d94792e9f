import {
  MAX_SEARCH_QUERY_LENGTH,
  type Coordinates,
  type PlaceSearchResponse,
} from '@shoreline/shared';
import { fetchPlaceMatches } from '../../services/places';
import { waitForCurrentFix } from '../device/thunks';
import { loadRemoteResult, type RequestOutcome } from '../remoteResult';
import type { AppThunk } from '../types';
import { searchSlice } from './slice';

type SearchOutcome =
  | RequestOutcome<PlaceSearchResponse>
  | { data: null; errorCode: 'no_location' };

export function loadSearchResults(query: string, origin: Coordinates) {
  return loadRemoteResult(searchSlice, query, http =>
    fetchPlaceMatches(http, query.slice(0, MAX_SEARCH_QUERY_LENGTH), origin)
  );
}

/** Searches around the current position, and waits for a fix if there is none. */
export function searchPlaces(query: string): AppThunk<Promise<SearchOutcome>> {
  return async dispatch => {
    const fix = await dispatch(waitForCurrentFix());
    return fix
      ? dispatch(loadSearchResults(query, fix))
      : { data: null, errorCode: 'no_location' };
  };
}
