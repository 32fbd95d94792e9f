import type { PasswordChangeRequest, User } from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import type { AppDependencies } from '../../dependencies';
import type { Session } from '../../http/endpoint';
import { createInvalidCodeError } from '../auth/codeService';
import { hashLookupKey, hashSecret, verifySecret } from '../auth/hashing';
import { createUnauthorizedError } from '../auth/sessionService';
import type { CredentialServices } from '../auth/types';
import { selectUserByEmail, serializeUser, type UserRow } from '../auth/users';

async function isAccountInUse(db: Database, user: UserRow): Promise<boolean> {
  const selectRows = (
    tableName: 'recent_destinations' | 'saved_places' | 'subscriptions'
  ) =>
    db.selectFrom(tableName).select('user_id').where('user_id', '=', user.id);
  const row = await selectRows('saved_places')
    .union(selectRows('recent_destinations'))
    .union(selectRows('subscriptions'))
    .executeTakeFirst();
  return user.is_email_confirmed || row !== undefined;
}

function selectUserById(db: Database, userId: string) {
  return db.selectFrom('users').selectAll().where('id', '=', userId);
}

export function createAccountService(
  { db }: AppDependencies,
  { authLimiter, codes }: CredentialServices
) {
  function requireUserRow(userId: string): Promise<UserRow> {
    return selectUserById(db, userId).executeTakeFirstOrThrow(
      createUnauthorizedError
    );
  }

  async function getUser(userId: string): Promise<User> {
    return serializeUser(await requireUserRow(userId));
  }

  async function sendConfirmationCode(userId: string): Promise<void> {
    const { email, isEmailConfirmed } = await getUser(userId);
    if (!isEmailConfirmed) await codes.sendCode(email, 'email_confirmation');
  }

  async function confirmEmail(userId: string, code: string): Promise<User> {
    const user = await getUser(userId);
    if (user.isEmailConfirmed) return user;
    await codes.redeemCode(user.email, 'email_confirmation', code);
    await db
      .updateTable('users')
      .set({ is_email_confirmed: true })
      .where('id', '=', userId)
      .execute();
    return { ...user, isEmailConfirmed: true };
  }

  async function verifyCurrentPassword(user: UserRow, currentPassword = '') {
    await authLimiter.enforceLimit('passwordAttemptsPerEmail', user.email);
    if (!(await verifySecret(user.password_hash, currentPassword))) {
      throw new ApiError(
        'invalid_credentials',
        'currentPassword is missing or incorrect'
      );
    }
    await authLimiter.resetLimit('passwordAttemptsPerEmail', user.email);
  }

  /** Sets the password and revokes every session except `session`. */
  async function setPassword(session: Session, request: PasswordChangeRequest) {
    const user = await requireUserRow(session.userId);
    if (user.password_hash) {
      await verifyCurrentPassword(user, request.currentPassword);
    }
    const passwordHash = await hashSecret(request.password);
    await db.transaction().execute(async transaction => {
      await transaction
        .updateTable('users')
        .set({ password_hash: passwordHash })
        .where('id', '=', user.id)
        .execute();
      // Rolls back when the address owner revoked `session` during this request.
      await transaction
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', session.id)
        .executeTakeFirstOrThrow(createUnauthorizedError);
      await transaction
        .deleteFrom('sessions')
        .where('user_id', '=', user.id)
        .where('id', '!=', session.id)
        .execute();
    });
    return serializeUser({ ...user, password_hash: passwordHash });
  }

  /** Foreign keys cascade to the user's rows. Codes and counters are keyed by address instead. */
  async function deleteUserRows(
    transaction: Database,
    userId: string
  ): Promise<void> {
    const { email } = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirstOrThrow(createUnauthorizedError);
    await transaction
      .deleteFrom('one_time_codes')
      .where('email_hash', '=', hashLookupKey(email))
      .execute();
    await authLimiter.deleteCounters(transaction, email);
  }

  function deleteAccount(userId: string): Promise<void> {
    return db
      .transaction()
      .execute(transaction => deleteUserRows(transaction, userId));
  }

  function deleteUnusedAccount(userId: string): Promise<void> {
    return db.transaction().execute(async transaction => {
      const user = await selectUserById(transaction, userId)
        .forUpdate()
        .executeTakeFirstOrThrow(createUnauthorizedError);
      if (await isAccountInUse(transaction, user)) {
        throw new ApiError(
          'account_in_use',
          'The account has a confirmed email, places or a subscription'
        );
      }
      await deleteUserRows(transaction, userId);
    });
  }

  function sendDeletionCode(email: string): Promise<void> {
    return codes.sendCodeToAccount(email, 'account_deletion');
  }

  async function deleteAccountByCode(
    email: string,
    code: string
  ): Promise<void> {
    await codes.redeemCode(email, 'account_deletion', code);
    const user = await selectUserByEmail(db, email).executeTakeFirstOrThrow(
      createInvalidCodeError
    );
    await deleteAccount(user.id);
  }

  async function isAccountDeleted(userId: string): Promise<boolean> {
    return !(await selectUserById(db, userId).executeTakeFirst());
  }

  return {
    getUser,
    sendConfirmationCode,
    confirmEmail,
    setPassword,
    deleteAccount,
    deleteUnusedAccount,
    sendDeletionCode,
    deleteAccountByCode,
    isAccountDeleted,
  };
}
