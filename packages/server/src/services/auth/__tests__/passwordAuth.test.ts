import { hash, verify } from '@node-rs/argon2';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { expectApiError, signIn } from '../../../../test/authFlows';
import {
  createTestApi,
  createUniqueEmail,
  type TestApi,
} from '../../../../test/testApi';
import { selectUserByEmail } from '../users';

// Test files share a module cache, and the mock applies only to modules that load after it.
vi.hoisted(() => vi.resetModules());
vi.mock('@node-rs/argon2', { spy: true });

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

function postSignUp(fields: object) {
  return api.anonymousClient.post('/auth/sign-up').send({
    email: createUniqueEmail(),
    password: 'valid password',
    ...fields,
  });
}

describe('POST /auth/sign-up', () => {
  it('signs the new user in with an unconfirmed address', async () => {
    const { client, user } = await api.signUp();

    const { body } = await client.get('/account').expect(200);

    expect(body.user).toEqual({
      ...user,
      isEmailConfirmed: false,
      hasPassword: true,
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { user } = await api.signUp();

    const [row] = await selectUserByEmail(
      api.database.db,
      user.email
    ).execute();

    expect(row.password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  it.each([
    ['en-US', 'imperial'],
    ['en-GB', 'metric'],
    [undefined, 'metric'],
  ])('derives the units from locale %s', async (locale, expectedUnits) => {
    const { body } = await postSignUp({ locale });

    expect(body.user.units).toBe(expectedUnits);
  });

  it('rejects an existing address in different case', async () => {
    const { user } = await api.signUp();

    const response = await postSignUp({ email: user.email.toUpperCase() });

    expectApiError(response, 'email_taken');
  });

  it('creates one account from concurrent requests', async () => {
    const email = createUniqueEmail();

    const responses = await Promise.all([
      postSignUp({ email }),
      postSignUp({ email }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['password', '1234567'],
    ['password', 'x'.repeat(129)],
    ['email', 'no-domain'],
    ['email', 'first@shoreline.test\r\nBcc: second@shoreline.test'],
    ['email', 'first@shoreline.test, second@shoreline.test'],
  ])('names the field when %s is %j', async (fieldName, value) => {
    const { body } = await postSignUp({ [fieldName]: value }).expect(400);

    expect(body.error.message).toContain(`body.${fieldName}`);
  });
});

describe('POST /auth/sign-in', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    const { user } = await api.signUp();

    const { body } = await signIn(api, ` ${user.email.toUpperCase()} `);

    expect(body.user).toEqual(user);
  });

  it('accepts the password in another Unicode normalization form', async () => {
    const { body } = await postSignUp({ password: 'caf\u00e9 au lait' });

    await signIn(api, body.user.email, 'cafe\u0301 au lait').expect(200);
  });

  it('responds identically to a wrong password and an unknown address', async () => {
    const { user } = await api.signUp();

    const wrongPassword = await signIn(api, user.email, 'wrong');
    const unknownAddress = await signIn(api, createUniqueEmail(), 'wrong');

    expectApiError(wrongPassword, 'invalid_credentials');
    expect(unknownAddress.text).toBe(wrongPassword.text);
  });

  it('computes one Argon2 hash for an unknown address, as for a known one', async () => {
    vi.mocked(hash).mockClear();

    await signIn(api, createUniqueEmail());

    expect(hash).toHaveBeenCalledOnce();
  });

  it('rejects a password that is revoked during its verification', async () => {
    const { user } = await api.signUp();
    vi.mocked(verify).mockImplementationOnce(async () => {
      await api.database.db
        .updateTable('users')
        .set({ password_hash: null })
        .where('id', '=', user.id)
        .execute();
      return true;
    });

    expectApiError(await signIn(api, user.email), 'invalid_credentials');
  });
});
