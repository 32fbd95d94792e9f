// The ways to obtain a session. Each thunk rejects with a RequestError.

import type {
  CodeRequest,
  CodeSignInRequest,
  CodeSignInResponse,
  PasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '@shoreline/shared';
import {
  sendCodeRequest,
  sendCodeSignIn,
  sendPasswordReset,
  sendSignIn,
  sendSignUp,
} from '../../../services/auth';
import type { SessionPrompt } from '../../core/session/slice';
import type { AppThunk } from '../../types';
import { startSession } from './thunks';

export function createAccount(
  request: Omit<SignUpRequest, 'locale'>
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, platform }) => {
    const { locale } = platform.deviceInfo;
    const session = await sendSignUp(http, { ...request, locale });
    await dispatch(startSession(session, 'emailConfirmation'));
  };
}

export function signInWithPassword(
  request: SignInRequest
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await dispatch(startSession(await sendSignIn(http, request)));
  };
}

export function requestCode(request: CodeRequest): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => sendCodeRequest(http, request);
}

function getCodeSignInPrompt(
  response: CodeSignInResponse
): SessionPrompt | null {
  if (response.isNewAccount) return 'accountCreated';
  return response.needsNewPassword ? 'newPassword' : null;
}

export function signInWithCode(
  request: Omit<CodeSignInRequest, 'locale'>
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, platform }) => {
    const { locale } = platform.deviceInfo;
    const session = await sendCodeSignIn(http, { ...request, locale });
    await dispatch(startSession(session, getCodeSignInPrompt(session)));
  };
}

export function resetPassword(
  request: PasswordResetRequest
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await dispatch(startSession(await sendPasswordReset(http, request)));
  };
}
