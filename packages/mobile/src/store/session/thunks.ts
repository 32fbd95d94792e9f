import type { SessionResponse } from '@shoreline/shared';
import { userDataCleared } from '../persistence';
import { accountSettingsReceived } from '../settings/slice';
import type { AppThunk } from '../types';
import {
  selectUser,
  sessionEnded,
  sessionRestored,
  sessionStarted,
} from './slice';

export function startSession(
  { token, user }: SessionResponse,
  isNewPasswordRequired = false
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, tokenStore }) => {
    const previousUser = selectUser(getState());
    if (previousUser?.id !== user.id) {
      if (previousUser) dispatch(userDataCleared());
      const { speechRate, units, verbosity } = user;
      dispatch(accountSettingsReceived({ speechRate, units, verbosity }));
      // The new token must never be stored beside the previous user's data.
      await flushStorage();
    }
    await tokenStore.saveToken(token);
    dispatch(sessionStarted({ user, isNewPasswordRequired }));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The iOS keychain outlives an uninstall, so a token without a stored user is discarded.
    if (!selectUser(getState())) {
      await tokenStore.clearToken();
      return;
    }
    await tokenStore.loadToken();
    if (tokenStore.getToken()) dispatch(sessionRestored());
  };
}

/** Clears the credentials. User data stays for the same user's next sign-in. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    dispatch(sessionEnded());
    await tokenStore.clearToken();
  };
}
