import { MAX_SEARCH_QUERY_LENGTH, type Coordinates } from '@shoreline/shared';
import {
  fetchLocationDescription,
  fetchPlaceMatches,
} from '../../../services/places';
import { loadAtCurrentFix } from '../../core/device/thunks';
import {
  loadRemoteResult,
  toRequestOutcome,
  type RequestOutcome,
} from '../../core/remoteResult';
import type { AppThunk } from '../../types';
import { searchSlice } from './slice';

export function loadSearchResults(query: string, origin: Coordinates) {
  return loadRemoteResult(searchSlice, query, http =>
    fetchPlaceMatches(http, query.slice(0, MAX_SEARCH_QUERY_LENGTH), origin)
  );
}

export function searchPlaces(query: string) {
  return loadAtCurrentFix(fix => loadSearchResults(query, fix));
}

/** Unlike `loadAddress`, it leaves the address of the user's own position unchanged. */
export function lookUpAddress(
  point: Coordinates
): AppThunk<Promise<RequestOutcome<string>>> {
  return (_dispatch, _getState, { http }) =>
    toRequestOutcome(
      fetchLocationDescription(http, point).then(({ address }) => address)
    );
}
