// One-time codes are keyed by address, not by user, so that issuing and checking
// one is the same work whether or not an account exists.

import { randomInt } from 'node:crypto';
import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MIN,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';
import type { CodePurpose } from '../../db/tables/accounts';
import type { AppDependencies } from '../../dependencies';
import { createCodeMessage } from '../mail/codeMessage';
import { createMailDelivery } from '../mail/mailDelivery';
import type { AuthLimiter } from './authLimiter';
import { hashLookupKey, hashSecret, verifySecret } from './hashing';
import { selectUserByEmail } from './users';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_LIFETIME_MS = ONE_TIME_CODE_LIFETIME_MIN * 60_000;

function generateCode(): string {
  return randomInt(10 ** ONE_TIME_CODE_LENGTH)
    .toString()
    .padStart(ONE_TIME_CODE_LENGTH, '0');
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is incorrect, expired or used');
}

export function createCodeService(
  { db, clock, mailer, logger }: AppDependencies,
  authLimiter: AuthLimiter
) {
  const deliverMail = createMailDelivery(mailer, logger);

  /** Stores and returns a code, which replaces any earlier one for `email` and `purpose`. */
  async function issueCode(email: string, purpose: CodePurpose) {
    await authLimiter.enforceLimit('codeRequestsPerEmail', email);
    const code = generateCode();
    const values = {
      code_hash: await hashSecret(code),
      attempt_count: 0,
      expires_at: new Date(clock.getNowMs() + CODE_LIFETIME_MS),
    };
    await db
      .insertInto('one_time_codes')
      .values({ email_hash: hashLookupKey(email), purpose, ...values })
      .onConflict(conflict =>
        conflict.columns(['email_hash', 'purpose']).doUpdateSet(values)
      )
      .execute();
    return code;
  }

  /** Sends after the response, so that SMTP affects neither its content nor its timing. */
  function mailCode(email: string, purpose: CodePurpose, code: string): void {
    void deliverMail(
      `${purpose}:${email}`,
      createCodeMessage(email, purpose, code)
    );
  }

  async function sendCode(email: string, purpose: CodePurpose): Promise<void> {
    mailCode(email, purpose, await issueCode(email, purpose));
  }

  /** Mails nothing when `email` has no account. The response does not reveal which is the case. */
  async function sendCodeToAccount(
    email: string,
    purpose: CodePurpose
  ): Promise<void> {
    const code = await issueCode(email, purpose);
    const user = await selectUserByEmail(db, email).executeTakeFirst();
    if (user) mailCode(email, purpose, code);
  }

  /** Deletes the stored code when `code` matches it, and throws `invalid_code` otherwise. */
  async function redeemCode(email: string, purpose: CodePurpose, code: string) {
    const emailHash = hashLookupKey(email);
    // Counting the attempt first limits concurrent guesses too.
    const { code_hash: codeHash } = await db
      .updateTable('one_time_codes')
      .set(builder => ({ attempt_count: builder('attempt_count', '+', 1) }))
      .where('email_hash', '=', emailHash)
      .where('purpose', '=', purpose)
      .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
      .where('expires_at', '>', new Date(clock.getNowMs()))
      .returning('code_hash')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await authLimiter.enforceLimit('codeAttemptsPerEmail', email);
    if (!(await verifySecret(codeHash, code))) throw createInvalidCodeError();
    await db
      .deleteFrom('one_time_codes')
      .where('email_hash', '=', emailHash)
      .where('code_hash', '=', codeHash)
      .returning('purpose')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await authLimiter.resetLimit('codeAttemptsPerEmail', email);
  }

  return { sendCode, sendCodeToAccount, redeemCode };
}

export type CodeService = ReturnType<typeof createCodeService>;
