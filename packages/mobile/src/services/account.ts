import {
  accountStatusResponseSchema,
  type AccountResponse,
  type PasswordChangeRequest,
  type User,
} from '@shoreline/shared';
import { postWithoutRetry } from './auth';
import type { HttpClient } from './httpClient';

export async function fetchUser(http: HttpClient): Promise<User> {
  const { data } = await http.get<AccountResponse>('/account');
  return data.user;
}

export async function sendPasswordChange(
  http: HttpClient,
  request: PasswordChangeRequest
): Promise<User> {
  // After the first request, `currentPassword` is no longer valid.
  const { data } = await http.put<AccountResponse>(
    '/account/password',
    request,
    { retryDelaysMs: [] }
  );
  return data.user;
}

export function sendConfirmationCodeRequest(http: HttpClient): Promise<void> {
  return postWithoutRetry(http, '/account/confirmation-codes');
}

export async function sendEmailConfirmation(
  http: HttpClient,
  code: string
): Promise<User> {
  const { user } = await postWithoutRetry<AccountResponse>(
    http,
    '/account/email-confirmation',
    { code }
  );
  return user;
}

export async function sendAccountDeletion(
  http: HttpClient,
  onlyIfUnused: boolean
): Promise<void> {
  await http.delete(onlyIfUnused ? '/account/unused' : '/account', {
    retryDelaysMs: [],
  });
}

export async function fetchIsAccountDeleted(
  http: HttpClient,
  userId: string
): Promise<boolean> {
  const response = await postWithoutRetry<unknown>(
    http,
    '/auth/account-status',
    { userId }
  );
  return accountStatusResponseSchema.parse(response).isDeleted;
}
