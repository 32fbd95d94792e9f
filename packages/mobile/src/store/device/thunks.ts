import type { LocationFix } from '../../domain/location/types';
import { selectIsPermissionGranted } from '../permissions/slice';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForState';
import {
  fixRequestEnded,
  fixRequestStarted,
  selectCurrentFix,
  selectNowMs,
} from './slice';

const FIX_TIMEOUT_MS = 10_000;

/**
 * Resolves to a current fix, raising a standby watch to full accuracy if needed.
 * Resolves to null without the location permission or after FIX_TIMEOUT_MS.
 */
export function waitForCurrentFix(): AppThunk<Promise<LocationFix | null>> {
  return async (dispatch, getState, { platform }) => {
    if (!selectIsPermissionGranted(getState(), 'location')) return null;
    const deadlineAtMs = platform.clock.getNowMs() + FIX_TIMEOUT_MS;
    dispatch(fixRequestStarted());
    await dispatch(
      waitForState(
        state =>
          selectCurrentFix(state) !== null || selectNowMs(state) >= deadlineAtMs
      )
    );
    dispatch(fixRequestEnded());
    return selectCurrentFix(getState());
  };
}
