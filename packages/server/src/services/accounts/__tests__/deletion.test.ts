import { createFakeReceipt } from '@shoreline/dev/api/fakeReceipt';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  DAY_MS,
  expectApiError,
  getWrongCode,
  receiveCode,
  requestCode,
  signIn,
  signInWithCode,
} from '../../../../test/authFlows';
import { createTestApi, type TestApi } from '../../../../test/testApi';
import { hashLookupKey } from '../../auth/hashing';
import { createSave, sendOperations } from '../../sync/__tests__/syncFixtures';
import { deleteExpiredRows } from '../deleteExpiredRows';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

/** Creates a user who has a row in every account table. */
async function createUserWithRecords() {
  const account = await api.signUp();
  const { id, email } = account.user;
  await account.client
    .post('/subscription/receipts')
    .send(createFakeReceipt({ platform: 'ios', userId: id }));
  await signIn(api, email, 'wrong');
  await signInWithCode(api, email, getWrongCode(await requestCode(api, email)));
  return account;
}

/** Returns the tables in which any column contains the id, address or address hash of `user`. */
async function findTablesWithUser(user: { id: string; email: string }) {
  const { db } = api.database;
  const patterns = [user.id, user.email, hashLookupKey(user.email)].map(
    value => `%${value}%`
  );
  const tableNames = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      SELECT FROM ${sql.table(name)} AS record WHERE record::text LIKE ANY (${patterns})
    `.execute(db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames.sort();
}

describe('DELETE /account', () => {
  it('has a cascading foreign key for every column that refers to user data', async () => {
    const { rows: unprotectedTables } = await sql`
      WITH RECURSIVE user_tables (table_id) AS (
        SELECT 'users'::regclass::oid
        UNION
        SELECT conrelid FROM pg_constraint JOIN user_tables ON confrelid = table_id
        WHERE confdeltype = 'c'
      )
      SELECT conrelid::regclass::text AS table_name
      FROM pg_constraint JOIN user_tables ON confrelid = table_id
      WHERE confdeltype <> 'c'
      UNION
      SELECT table_name::text FROM information_schema.columns
      WHERE table_schema = 'public' AND column_name ~ 'user_id|email$'
        AND table_name NOT IN (SELECT table_id::regclass::text FROM user_tables)
    `.execute(api.database.db);

    expect(unprotectedTables).toEqual([]);
  });

  it('leaves no id, address or address hash in any table', async () => {
    const { client, user } = await createUserWithRecords();

    await client.delete('/account').expect(204);

    expect(await findTablesWithUser(user)).toEqual([]);
  });

  it("keeps another user's records", async () => {
    const { user } = await createUserWithRecords();
    const otherUser = await api.signUp();

    await otherUser.client.delete('/account').expect(204);

    expect(await findTablesWithUser(user)).toEqual([
      'one_time_codes',
      'rate_limits',
      'sessions',
      'subscriptions',
      'users',
    ]);
  });

  it('allows a new account with the same address', async () => {
    const { client, user } = await api.signUp();
    await client.delete('/account');

    const newAccount = await api.signUp(user.email);

    expect(newAccount.user.id).not.toBe(user.id);
    expectApiError(await client.get('/account'), 'unauthorized');
  });
});

describe('DELETE /account/unused', () => {
  type Account = Awaited<ReturnType<TestApi['signUp']>>;

  it('deletes a new account', async () => {
    const { client, user } = await api.signUp();

    await client.delete('/account/unused').expect(204);

    expect(await findTablesWithUser(user)).toEqual([]);
  });

  it.each<[string, (account: Account) => Promise<unknown>]>([
    [
      'a confirmed address',
      async ({ client, user }) =>
        client
          .post('/account/email-confirmation')
          .send({ code: await receiveCode(api, user.email, 'confirmation') }),
    ],
    [
      'a saved place',
      ({ client }) => sendOperations(client, createSave('Cafe')),
    ],
    [
      'a trial',
      ({ client, user }) =>
        client
          .post('/subscription/receipts')
          .send(createFakeReceipt({ platform: 'ios', userId: user.id })),
    ],
  ])('refuses an account with %s', async (_name, prepareAccount) => {
    const account = await api.signUp();
    await prepareAccount(account);

    expectApiError(
      await account.client.delete('/account/unused'),
      'account_in_use'
    );
  });
});

describe('POST /auth/account-status', () => {
  it.each([
    ['post', '/auth/sign-out', false],
    ['delete', '/account', true],
  ] as const)(
    'after %s %s has isDeleted %s',
    async (method, path, isDeleted) => {
      const { client, user } = await api.signUp();
      await client[method](path);

      const { body } = await api.anonymousClient
        .post('/auth/account-status')
        .send({ userId: user.id });

      expect(body).toEqual({ isDeleted });
    }
  );
});

describe('the page /delete-account', () => {
  function submitForm(fields: { email: string; code?: string }) {
    return api.anonymousClient
      .post('/delete-account')
      .type('form')
      .send(fields);
  }

  it('deletes every record with a mailed code', async () => {
    const { user } = await createUserWithRecords();
    const email = ` ${user.email.toUpperCase()} `;
    await submitForm({ email });

    const { text } = await submitForm({
      email,
      code: await receiveCode(api, user.email, 'deletion'),
    });

    expect(text).toContain('Your account is deleted');
    expect(await findTablesWithUser(user)).toEqual([]);
  });

  it('keeps the account for a code with another purpose', async () => {
    const { client, user } = await api.signUp();

    const { text } = await submitForm({
      email: user.email,
      code: await requestCode(api, user.email),
    });

    expect(text).toContain('That code is not right');
    await client.get('/account').expect(200);
  });

  it('does not reveal whether an address has an account', async () => {
    const { client, user } = await api.signUp();
    const { text: expectedText } = await submitForm({ email: user.email });
    await client.delete('/account');

    expect((await submitForm({ email: user.email })).text).toBe(expectedText);
  });

  it('returns an invalid address as text, with the error', async () => {
    const { text } = await submitForm({ email: '"><b>' }).expect(400);

    expect(text).toContain('Enter an e-mail address');
    expect(text).toContain('value="&#34;&#62;&#60;b&#62;"');
  });
});

describe('deleteExpiredRows', () => {
  it.each([
    [
      0,
      ['one_time_codes', 'rate_limits', 'sessions', 'subscriptions', 'users'],
    ],
    [2, ['sessions', 'subscriptions', 'users']],
    [90, ['subscriptions', 'users']],
  ])('after %i days keeps %j', async (dayCount, expectedTableNames) => {
    const { user } = await createUserWithRecords();

    await deleteExpiredRows(
      api.database.db,
      api.clock.getNowMs() + dayCount * DAY_MS
    );

    expect(await findTablesWithUser(user)).toEqual(expectedTableNames);
  });
});
