import type { LocationFix } from '../../../domain/location/types';
import type { RequestErrorCode } from '../../../services/RequestError';
import type { AppThunk, RootState } from '../../types';
import { waitForState } from '../observeState';
import { selectIsPermissionGranted } from '../permissions/slice';
import type { RequestOutcome } from '../remoteResult';
import { fixRequestEnded, fixRequestStarted, selectCurrentFix } from './slice';

const FIX_TIMEOUT_MS = 10_000;

/**
 * Resolves to a current fix within `maxAccuracyM`, raising a standby watch to full accuracy if needed.
 * Resolves to null without the location permission or after FIX_TIMEOUT_MS.
 */
export function waitForCurrentFix(
  maxAccuracyM = Infinity
): AppThunk<Promise<LocationFix | null>> {
  function selectAccurateFix(state: RootState): LocationFix | null {
    const fix = selectCurrentFix(state);
    return fix && fix.accuracyM <= maxAccuracyM ? fix : null;
  }

  return async (dispatch, getState) => {
    if (!selectIsPermissionGranted(getState(), 'location')) return null;
    // Without a watch no fix arrives, and iOS suspends the app before the timeout.
    if (getState().device.isWatchStopped) return selectAccurateFix(getState());

    dispatch(fixRequestStarted());
    await dispatch(
      waitForState(state => selectAccurateFix(state) !== null, FIX_TIMEOUT_MS)
    );
    dispatch(fixRequestEnded());
    return selectAccurateFix(getState());
  };
}

/** Runs `loadData` at the current position, after waiting for a fix if there is none. */
export function loadAtCurrentFix<Data>(
  loadData: (fix: LocationFix) => AppThunk<Promise<RequestOutcome<Data>>>
): AppThunk<Promise<RequestOutcome<Data, RequestErrorCode | 'no_location'>>> {
  return async dispatch => {
    const fix = await dispatch(waitForCurrentFix());
    return fix
      ? dispatch(loadData(fix))
      : { data: null, errorCode: 'no_location' };
  };
}
