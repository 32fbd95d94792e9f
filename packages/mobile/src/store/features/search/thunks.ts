import { MAX_SEARCH_QUERY_LENGTH, type Coordinates } from '@shoreline/shared';
import { fetchPlaceMatches } from '../../../services/places';
import { loadAtCurrentFix } from '../../core/device/thunks';
import { loadRemoteResult } from '../../core/remoteResult';
import { searchSlice } from './slice';

export function loadSearchResults(query: string, origin: Coordinates) {
  return loadRemoteResult(searchSlice, query, http =>
    fetchPlaceMatches(http, query.slice(0, MAX_SEARCH_QUERY_LENGTH), origin)
  );
}

export function searchPlaces(query: string) {
  return loadAtCurrentFix(fix => loadSearchResults(query, fix));
}
