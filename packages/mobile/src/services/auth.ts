import type {
  CodeRequest,
  CodeSignInRequest,
  CodeSignInResponse,
  PasswordResetRequest,
  SessionResponse,
  SignInRequest,
  SignUpRequest,
} from '@shoreline/shared';
import type { HttpClient } from './httpClient';

/** A repeated request would send a second mail, or fail on the code or address that the first one consumed. */
export async function postWithoutRetry<Response = void>(
  http: HttpClient,
  path: string,
  body?: object
): Promise<Response> {
  const { data } = await http.post<Response>(path, body, { retryDelaysMs: [] });
  return data;
}

export function sendSignUp(
  http: HttpClient,
  request: SignUpRequest
): Promise<SessionResponse> {
  return postWithoutRetry(http, '/auth/sign-up', request);
}

export function sendSignIn(
  http: HttpClient,
  request: SignInRequest
): Promise<SessionResponse> {
  return postWithoutRetry(http, '/auth/sign-in', request);
}

export function sendCodeRequest(
  http: HttpClient,
  request: CodeRequest
): Promise<void> {
  return postWithoutRetry(http, '/auth/codes', request);
}

export function sendCodeSignIn(
  http: HttpClient,
  request: CodeSignInRequest
): Promise<CodeSignInResponse> {
  return postWithoutRetry(http, '/auth/code-sign-in', request);
}

export function sendPasswordReset(
  http: HttpClient,
  request: PasswordResetRequest
): Promise<SessionResponse> {
  return postWithoutRetry(http, '/auth/password-reset', request);
}

export async function sendSignOut(
  http: HttpClient,
  token: string
): Promise<void> {
  await http.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    retryDelaysMs: [],
  });
}
