import type { Database } from '@shoreline/server/src/db/database';
import { hashSecret } from '@shoreline/server/src/services/auth/hashing';
import { createUserRow } from '@shoreline/server/src/services/auth/users';
import { setFakeSubscription } from './fakeStore';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

/** Creates the test logins, or resets their password and subscription as of `nowMs`. */
export async function seedTestLogins(
  db: Database,
  nowMs: number
): Promise<void> {
  const credentials = {
    is_email_confirmed: true,
    password_hash: await hashSecret(TEST_PASSWORD),
  };
  for (const { email, status } of TEST_LOGINS) {
    const user = await db
      .insertInto('users')
      .values({ ...createUserRow(email, 'en', nowMs), ...credentials })
      .onConflict(conflict => conflict.column('email').doUpdateSet(credentials))
      .returning('id')
      .executeTakeFirstOrThrow();
    await setFakeSubscription(db, user.id, status, nowMs);
  }
}
