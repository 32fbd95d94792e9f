import { randomUUID } from 'node:crypto';
import type {
  CodeRequest,
  CodeSignInRequest,
  CodeSignInResponse,
  PasswordResetRequest,
  SessionResponse,
} from '@shoreline/shared';
import type { Database } from '../../db/database';
import type { AppDependencies } from '../../dependencies';
import { createInvalidCodeError } from './codeService';
import { hashSecret } from './hashing';
import type { CredentialServices } from './types';
import { createUserRow, serializeUser, type UserRow } from './users';

/** Confirms `email`, replaces its account's password and revokes all of its sessions. */
async function replaceCredentials(
  transaction: Database,
  email: string,
  passwordHash: string | null
): Promise<UserRow> {
  const user = await transaction
    .updateTable('users')
    .set({ is_email_confirmed: true, password_hash: passwordHash })
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirstOrThrow(createInvalidCodeError);
  await transaction
    .deleteFrom('sessions')
    .where('user_id', '=', user.id)
    .execute();
  return user;
}

export function createCodeAuthService(
  { db, clock }: AppDependencies,
  { authLimiter, codes, sessions }: CredentialServices
) {
  function requestCode({ email, purpose }: CodeRequest): Promise<void> {
    return purpose === 'sign_in'
      ? codes.sendCode(email, purpose)
      : codes.sendCodeToAccount(email, purpose);
  }

  /**
   * Creates the account when `email` has none. An unconfirmed account loses its
   * password and sessions, because anyone could have registered it.
   */
  async function signIn(
    request: CodeSignInRequest
  ): Promise<CodeSignInResponse> {
    const { email, code, locale } = request;
    await codes.redeemCode(email, 'sign_in', code);
    const newUser = {
      ...createUserRow(email, locale, clock.getNowMs()),
      id: randomUUID(),
    };
    return db.transaction().execute(async transaction => {
      // The no-op update locks and returns an existing row.
      const storedUser = await transaction
        .insertInto('users')
        .values(newUser)
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
      const user = storedUser.is_email_confirmed
        ? storedUser
        : await replaceCredentials(transaction, email, null);
      return {
        token: await sessions.issueToken(transaction, user.id),
        user: serializeUser(user),
        needsNewPassword: user.password_hash !== storedUser.password_hash,
        isNewAccount: user.id === newUser.id,
      };
    });
  }

  async function resetPassword(
    request: PasswordResetRequest
  ): Promise<SessionResponse> {
    const { email, code, password } = request;
    await codes.redeemCode(email, 'password_reset', code);
    await authLimiter.resetLimit('passwordAttemptsPerEmail', email);
    const passwordHash = await hashSecret(password);
    return db.transaction().execute(async transaction => {
      const user = await replaceCredentials(transaction, email, passwordHash);
      const token = await sessions.issueToken(transaction, user.id);
      return { token, user: serializeUser(user) };
    });
  }

  return { requestCode, signIn, resetPassword };
}
