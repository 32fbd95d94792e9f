// Reads and changes the signed-in account. A change rejects with a RequestError.

import type { PasswordChangeRequest } from '@shoreline/shared';
import {
  fetchUser,
  sendConfirmationCodeRequest,
  sendEmailConfirmation,
  sendPasswordChange,
} from '../../../services/account';
import type { AppThunk } from '../../types';
import { userReceived } from './slice';

/** Loads changes made on another phone. The stored user stays when the request fails. */
export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const user = await fetchUser(http).catch(() => null);
    if (user) dispatch(userReceived(user));
  };
}

export function changePassword(
  request: PasswordChangeRequest
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(userReceived(await sendPasswordChange(http, request)));
  };
}

export function requestConfirmationCode(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => sendConfirmationCodeRequest(http);
}

export function confirmEmail(code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(userReceived(await sendEmailConfirmation(http, code)));
  };
}
