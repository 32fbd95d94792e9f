// Starts and ends the session.

import type { SessionResponse } from '@shoreline/shared';
import { sendAccountDeletion } from '../../../services/account';
import { sendSignOut } from '../../../services/auth';
import { getErrorCode } from '../../../services/RequestError';
import { userDataCleared } from '../../core/persistence';
import {
  selectIsSignedIn,
  selectSessionEndReason,
  selectUser,
  sessionEnded,
  sessionRestored,
  sessionStarted,
  type SessionEndReason,
  type SessionPrompt,
} from '../../core/session/slice';
import { accountSettingsReceived } from '../../core/settings/slice';
import { selectJourneyStatus } from '../../features/journey/slice';
import { selectSubscription } from '../../features/subscription/slice';
import type { AppThunk } from '../../types';
import { endJourney } from '../journey/thunks';

export function startSession(
  { token, user }: SessionResponse,
  prompt: SessionPrompt | null = null
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, tokenStore }) => {
    // The subscription record still names the owner when the stored session is unreadable.
    const ownerId =
      selectUser(getState())?.id ?? selectSubscription(getState())?.userId;
    if (ownerId !== user.id) {
      if (ownerId) dispatch(userDataCleared());
      const { speechRate, units, verbosity } = user;
      dispatch(accountSettingsReceived({ speechRate, units, verbosity }));
      // The new token must never be stored beside the previous user's data.
      await flushStorage();
    }
    await tokenStore.saveToken(token);
    dispatch(sessionStarted({ user, prompt }));
    await flushStorage();
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // A token can outlive its session: after a failed removal and, on iOS, after an uninstall.
    const hasUser = selectUser(getState()) !== null;
    if (!hasUser) dispatch(sessionEnded(null));
    if (!hasUser || selectSessionEndReason(getState())) {
      await tokenStore.clearToken();
      return;
    }
    await tokenStore.loadToken();
    if (tokenStore.getToken()) dispatch(sessionRestored());
  };
}

/** Clears credentials that the server rejected. User data stays for the same user's next sign-in. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    if (selectIsSignedIn(getState())) dispatch(sessionEnded('expired'));
    await tokenStore.clearToken();
  };
}

function endOpenJourney(): AppThunk {
  return (dispatch, getState) => {
    if (selectJourneyStatus(getState()) !== 'idle') dispatch(endJourney());
  };
}

/** Takes effect at once, also offline. User data stays for the same user's next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage, http, tokenStore }) => {
    const token = tokenStore.getToken();
    dispatch(endOpenJourney());
    dispatch(sessionEnded('signedOut'));
    // The copy in memory remains until it has authorized its own revocation.
    await Promise.all([tokenStore.clearStoredToken(), flushStorage()]);
    // The server expires an unused token that could not be revoked.
    await sendSignOut(http).catch(() => {});
    if (tokenStore.getToken() === token) await tokenStore.clearToken();
  };
}

function eraseLocalData(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage, tokenStore }) => {
    dispatch(endOpenJourney());
    dispatch(userDataCleared());
    dispatch(sessionEnded(reason));
    await Promise.all([tokenStore.clearToken(), flushStorage()]);
  };
}

/** Rejects with a RequestError when the server does not confirm the deletion. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    try {
      await sendAccountDeletion(http);
    } catch (error) {
      // An earlier request whose response was lost may have deleted the account.
      if (getErrorCode(error) === 'unauthorized')
        await dispatch(eraseLocalData('expired'));
      throw error;
    }
    await dispatch(eraseLocalData('accountDeleted'));
  };
}
