// Starts and ends the session, and resets everything that belongs to it.

import type { SessionResponse } from '@shoreline/shared';
import { sendSignOut } from '../../../services/auth';
import { getErrorCode } from '../../../services/RequestError';
import { sessionDataCleared, userDataCleared } from '../../core/persistence';
import {
  selectIsSignedIn,
  selectOwnerId,
  selectSessionEndReason,
  selectUser,
  sessionEnded,
  sessionRestored,
  sessionStarted,
  type SessionEndReason,
  type SessionPrompt,
} from '../../core/session/slice';
import { accountSettingsReceived } from '../../core/settings/slice';
import { cancelSpeech } from '../../core/speech/thunks';
import { selectIsFirstUseComplete } from '../../features/firstUse/slice';
import { selectJourneyStatus } from '../../features/journey/slice';
import { selectOutbox } from '../../features/sync/slice';
import type { AppThunk, RootState } from '../../types';
import { endJourney } from '../journey/thunks';

export function selectHasOpenJourney(state: RootState): boolean {
  return selectJourneyStatus(state) !== 'idle';
}

function selectHasOtherUserData(state: RootState, userId: string): boolean {
  // An unsent edit still names its owner when the stored session is unreadable.
  const ownerId = selectOwnerId(state) ?? selectOutbox(state).at(0)?.userId;
  return ownerId ? ownerId !== userId : selectIsFirstUseComplete(state);
}

export function startSession(
  { token, user }: SessionResponse,
  prompt: SessionPrompt | null = null
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, tokenStore }) => {
    if (selectHasOtherUserData(getState(), user.id)) {
      dispatch(cancelSpeech());
      dispatch(userDataCleared());
      // The new token must never be stored beside the previous user's data.
      await flushStorage();
    }
    await tokenStore.saveToken(token);
    const { speechRate, units, verbosity } = user;
    dispatch(accountSettingsReceived({ speechRate, units, verbosity }));
    dispatch(sessionStarted({ user, prompt }));
    await flushStorage();
  };
}

/**
 * Every session ends here. It erases the user, the saved places and the recents at once.
 * `clearSessionData` erases the rest, after the journey if one is open.
 */
export function closeSession(endReason: SessionEndReason): AppThunk {
  return (dispatch, getState, { platform }) => {
    const user = selectUser(getState());
    if (!user) return;
    // First, so that features can still announce that they stop.
    if (!selectHasOpenJourney(getState())) dispatch(cancelSpeech());
    const endedAtMs = platform.clock.getWallTimeMs();
    dispatch(
      sessionEnded({ endReason, lastSession: { userId: user.id, endedAtMs } })
    );
  };
}

/** Resets account settings, cached results, the voice context, a pending start and the notification. */
export function clearSessionData(): AppThunk {
  return (dispatch, _getState, { platform }) => {
    dispatch(sessionDataCleared());
    platform.notifications
      .clearAlert()
      .catch(platform.crashReporter.reportError);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    await tokenStore.loadTokens();
    const endReason = selectSessionEndReason(getState());
    if (selectUser(getState()) && !endReason && tokenStore.getToken()) {
      dispatch(sessionRestored());
      return;
    }
    dispatch(closeSession(endReason ?? 'expired'));
    // A token can outlive its session: after a failed removal and, on iOS, after an uninstall.
    await tokenStore.queueRevocation();
  };
}

/** Ends a session whose token the server rejected. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage, tokenStore }) => {
    if (!selectIsSignedIn(getState())) return;
    dispatch(closeSession('expired'));
    await Promise.all([tokenStore.clearToken(), flushStorage()]);
  };
}

export function endOpenJourney(): AppThunk {
  return (dispatch, getState) => {
    if (selectHasOpenJourney(getState())) dispatch(endJourney());
  };
}

/** A token stays queued until the server has revoked or rejected it. */
export function revokeQueuedTokens(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { http, tokenStore }) => {
    for (const token of tokenStore.getUnrevokedTokens()) {
      const isRevoked = await sendSignOut(http, token).then(
        () => true,
        error => getErrorCode(error) === 'unauthorized'
      );
      if (isRevoked) await tokenStore.removeUnrevokedToken(token);
    }
  };
}

/** Takes effect at once, also offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage, tokenStore }) => {
    // Queued first, because the end of the session starts the revocation.
    const keychainWrite = tokenStore.queueRevocation();
    dispatch(endOpenJourney());
    dispatch(closeSession('signedOut'));
    await Promise.all([keychainWrite, flushStorage()]);
  };
}
