import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  expectApiError,
  getWrongCode,
  receiveCode,
  requestCode,
  signIn,
  signInWithCode,
} from '../../../../test/authFlows';
import {
  createTestApi,
  createUniqueEmail,
  type TestApi,
} from '../../../../test/testApi';
import { hashLookupKey } from '../hashing';

const NEW_PASSWORD = 'replacement password';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

async function requestCodeForNewAddress() {
  const email = createUniqueEmail();
  return { email, code: await requestCode(api, email) };
}

function resetPassword(email: string, code: string) {
  return api.anonymousClient
    .post('/auth/password-reset')
    .send({ email, code, password: NEW_PASSWORD });
}

describe('a sign-in code', () => {
  it('creates a confirmed account for a new address', async () => {
    const { email, code } = await requestCodeForNewAddress();

    const { body } = await signInWithCode(api, email, code);

    expect(body).toMatchObject({
      user: { email, isEmailConfirmed: true, hasPassword: false },
      needsNewPassword: false,
      isNewAccount: true,
    });
  });

  it('does not report an existing account as new', async () => {
    const { email } = (await api.signUp()).user;

    const { body } = await signInWithCode(
      api,
      email,
      await requestCode(api, email)
    );

    expect(body.isNewAccount).toBe(false);
  });

  it('is accepted with spaces, as pasted', async () => {
    const { email, code } = await requestCodeForNewAddress();
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

    await signInWithCode(api, email, pastedCode).expect(200);
  });

  it('is stored as an Argon2id hash', async () => {
    const { email } = await requestCodeForNewAddress();

    const [row] = await api.database.db
      .selectFrom('one_time_codes')
      .select('code_hash')
      .where('email_hash', '=', hashLookupKey(email))
      .execute();

    expect(row.code_hash).toContain('$argon2id$');
  });

  it('succeeds once among concurrent requests', async () => {
    const { email, code } = await requestCodeForNewAddress();

    const responses = await Promise.all([
      signInWithCode(api, email, code),
      signInWithCode(api, email, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it.each([
    [599, 200],
    [600, 401],
  ])('after %i s gives status %i', async (ageSec, expectedStatus) => {
    const { email, code } = await requestCodeForNewAddress();

    api.clock.advanceMs(ageSec * 1000);

    await signInWithCode(api, email, code).expect(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts gives status %i',
    async (attemptCount, expectedStatus) => {
      const { email, code } = await requestCodeForNewAddress();

      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          signInWithCode(api, email, getWrongCode(code))
        )
      );

      await signInWithCode(api, email, code).expect(expectedStatus);
    }
  );

  it('is replaced by a newer code', async () => {
    const { email, code } = await requestCodeForNewAddress();

    await requestCode(api, email);

    expectApiError(await signInWithCode(api, email, code), 'invalid_code');
  });

  it('is rejected for another address', async () => {
    const { code } = await requestCodeForNewAddress();
    const { email } = await requestCodeForNewAddress();

    expectApiError(await signInWithCode(api, email, code), 'invalid_code');
  });

  it('is rejected for a password reset', async () => {
    const { user } = await api.signUp();
    const code = await requestCode(api, user.email);

    expectApiError(await resetPassword(user.email, code), 'invalid_code');
  });

  it('revokes the sessions and password of an unconfirmed account', async () => {
    const { client, user } = await api.signUp();
    const code = await requestCode(api, user.email);

    const { body } = await signInWithCode(api, user.email, code);

    expect(body).toMatchObject({
      user: { id: user.id },
      needsNewPassword: true,
    });
    expectApiError(await client.get('/account'), 'unauthorized');
    expectApiError(await signIn(api, user.email), 'invalid_credentials');
  });

  it('keeps the sessions and password of a confirmed account', async () => {
    const { client, user } = await api.signUp();
    await client
      .post('/account/email-confirmation')
      .send({ code: await receiveCode(api, user.email, 'confirmation') });
    const code = await requestCode(api, user.email);

    const { body } = await signInWithCode(api, user.email, code);

    expect(body.needsNewPassword).toBe(false);
    await client.get('/account').expect(200);
    await signIn(api, user.email).expect(200);
  });
});

describe('a password reset', () => {
  async function completeReset(email: string) {
    const code = await requestCode(api, email, 'password_reset');
    await resetPassword(email, code).expect(200);
  }

  it('replaces the password', async () => {
    const { user } = await api.signUp();

    await completeReset(user.email);

    await signIn(api, user.email, NEW_PASSWORD).expect(200);
    expectApiError(await signIn(api, user.email), 'invalid_credentials');
  });

  it('revokes existing sessions', async () => {
    const { client, user } = await api.signUp();

    await completeReset(user.email);

    expectApiError(await client.get('/account'), 'unauthorized');
  });

  it('resets the failed password counter', async () => {
    const { user } = await api.signUp();
    await Promise.all(
      Array.from({ length: 10 }, () => signIn(api, user.email, 'wrong'))
    );
    expectApiError(await signIn(api, user.email), 'rate_limited');

    await completeReset(user.email);

    await signIn(api, user.email, NEW_PASSWORD).expect(200);
  });

  it('responds with 204 but sends no mail for an unknown address', async () => {
    const email = createUniqueEmail();
    const sendMail = vi.spyOn(api.dependencies.mailer, 'sendMail');

    await api.anonymousClient
      .post('/auth/codes')
      .send({ email, purpose: 'password_reset' })
      .expect(204);

    expect(sendMail).not.toHaveBeenCalled();
  });
});
