import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
  type CodeRequest,
} from '@shoreline/shared';
import type { Response } from 'supertest';
import { expect, vi } from 'vitest';
import type { TestApi } from './testApi';

const MAIL_TIMEOUT_MS = 20_000;

export const DAY_MS = 24 * 60 * 60_000;

export function expectApiError(response: Response, code: ApiErrorCode): void {
  expect({ status: response.status, body: response.body }).toEqual({
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    body: { error: { code, message: expect.any(String) } },
  });
}

export function signIn(api: TestApi, email: string, password = TEST_PASSWORD) {
  return api.anonymousClient.post('/auth/sign-in').send({ email, password });
}

export function signInWithCode(api: TestApi, email: string, code: string) {
  return api.anonymousClient.post('/auth/code-sign-in').send({ email, code });
}

/** Waits for a message to `email` whose subject contains `subjectText`, removes it and returns its code. */
export async function receiveCode(
  api: TestApi,
  email: string,
  subjectText: string
): Promise<string> {
  const { mailMessages } = api;
  const message = await vi.waitUntil(
    () =>
      mailMessages.find(
        ({ to, subject }) => to === email && subject.includes(subjectText)
      ),
    MAIL_TIMEOUT_MS
  );
  mailMessages.splice(mailMessages.indexOf(message), 1);
  return message.code;
}

export async function requestCode(
  api: TestApi,
  email: string,
  purpose: CodeRequest['purpose'] = 'sign_in'
): Promise<string> {
  await api.anonymousClient
    .post('/auth/codes')
    .send({ email, purpose })
    .expect(204);
  return receiveCode(api, email, purpose === 'sign_in' ? 'sign-in' : 'reset');
}

/** Returns a well-formed code that differs from `code`. */
export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
