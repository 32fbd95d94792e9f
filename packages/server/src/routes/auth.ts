import {
  accountStatusRequestSchema,
  accountStatusResponseSchema,
  codeRequestSchema,
  codeSignInRequestSchema,
  codeSignInResponseSchema,
  passwordResetRequestSchema,
  sessionResponseSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@shoreline/shared';
import {
  defineEndpoint,
  definePublicEndpoint,
  type Endpoint,
} from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createAuthEndpoints(services: Services): Endpoint[] {
  const { accounts, authLimiter, codeAuth, passwordAuth, sessions } = services;

  function limitByIp<Body, Result>(
    handleBody: (body: Body) => Promise<Result>
  ) {
    return async (input: { body: Body; ipAddress: string }) => {
      await authLimiter.enforceIpLimit(input.ipAddress);
      return handleBody(input.body);
    };
  }

  return [
    definePublicEndpoint(
      {
        method: 'post',
        path: '/auth/sign-up',
        summary: 'Create an account, sign in and mail a confirmation code',
        body: signUpRequestSchema,
        response: sessionResponseSchema,
      },
      limitByIp(passwordAuth.signUp)
    ),
    definePublicEndpoint(
      {
        method: 'post',
        path: '/auth/sign-in',
        summary: 'Sign in with a password',
        body: signInRequestSchema,
        response: sessionResponseSchema,
      },
      limitByIp(passwordAuth.signIn)
    ),
    definePublicEndpoint(
      {
        method: 'post',
        path: '/auth/codes',
        summary: 'Mail a one-time code for sign-in or password reset',
        body: codeRequestSchema,
      },
      limitByIp(codeAuth.requestCode)
    ),
    definePublicEndpoint(
      {
        method: 'post',
        path: '/auth/code-sign-in',
        summary: 'Sign in with a one-time code, creating the account if needed',
        body: codeSignInRequestSchema,
        response: codeSignInResponseSchema,
      },
      limitByIp(codeAuth.signIn)
    ),
    definePublicEndpoint(
      {
        method: 'post',
        path: '/auth/password-reset',
        summary:
          'Replace a forgotten password, revoke all sessions and sign in',
        body: passwordResetRequestSchema,
        response: sessionResponseSchema,
      },
      limitByIp(codeAuth.resetPassword)
    ),
    defineEndpoint(
      {
        method: 'post',
        path: '/auth/sign-out',
        summary: 'Revoke this session',
      },
      ({ session }) => sessions.revokeSession(session.id)
    ),
    // Public, because the caller's token is no longer valid. A user id cannot be guessed.
    definePublicEndpoint(
      {
        method: 'post',
        path: '/auth/account-status',
        summary: 'Report whether the account of an ended session is deleted',
        body: accountStatusRequestSchema,
        response: accountStatusResponseSchema,
      },
      async ({ body }) => ({
        isDeleted: await accounts.isAccountDeleted(body.userId),
      })
    ),
  ];
}
