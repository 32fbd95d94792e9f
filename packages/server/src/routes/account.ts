import {
  accountResponseSchema,
  emailConfirmationRequestSchema,
  passwordChangeRequestSchema,
} from '@shoreline/shared';
import { defineEndpoint, type Endpoint } from '../http/endpoint';
import type { Services } from '../services/createServices';

export function createAccountEndpoints({
  accounts,
  authLimiter,
}: Services): Endpoint[] {
  return [
    defineEndpoint(
      {
        method: 'get',
        path: '/account',
        summary: 'Get the signed-in user',
        response: accountResponseSchema,
      },
      async ({ session }) => ({ user: await accounts.getUser(session.userId) })
    ),
    defineEndpoint(
      {
        method: 'put',
        path: '/account/password',
        summary: 'Set the password and revoke all other sessions',
        body: passwordChangeRequestSchema,
        response: accountResponseSchema,
      },
      async ({ session, body }) => ({
        user: await accounts.setPassword(session, body),
      })
    ),
    defineEndpoint(
      {
        method: 'post',
        path: '/account/confirmation-codes',
        summary: 'Mail a new code to confirm the address',
      },
      async ({ session, ipAddress }) => {
        await authLimiter.enforceIpLimit(ipAddress);
        await accounts.sendConfirmationCode(session.userId);
      }
    ),
    defineEndpoint(
      {
        method: 'post',
        path: '/account/email-confirmation',
        summary: 'Confirm the address with a mailed code',
        body: emailConfirmationRequestSchema,
        response: accountResponseSchema,
      },
      async ({ session, body, ipAddress }) => {
        await authLimiter.enforceIpLimit(ipAddress);
        return { user: await accounts.confirmEmail(session.userId, body.code) };
      }
    ),
    defineEndpoint(
      {
        method: 'delete',
        path: '/account',
        summary: 'Delete the account and all of its records',
      },
      ({ session }) => accounts.deleteAccount(session.userId)
    ),
    defineEndpoint(
      {
        method: 'delete',
        path: '/account/unused',
        summary:
          'Delete the account unless it has a confirmed address, places or a subscription',
      },
      ({ session }) => accounts.deleteUnusedAccount(session.userId)
    ),
  ];
}
