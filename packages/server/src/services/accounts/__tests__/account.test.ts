import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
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
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';
import { createAccountServices } from '../createAccountServices';

const NEW_PASSWORD = 'replacement password';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

describe('POST /account/email-confirmation', () => {
  function confirmEmail(client: TestClient, code: string) {
    return client.post('/account/email-confirmation').send({ code });
  }

  it('confirms the address with a code that is requested later', async () => {
    const { client, user } = await api.signUp();
    await receiveCode(api, user.email, 'confirmation');
    api.clock.advanceMs(60 * 60_000);
    await client.post('/account/confirmation-codes').expect(204);
    const code = await receiveCode(api, user.email, 'confirmation');

    await confirmEmail(client, code).expect(200);

    const { body } = await client.get('/account');
    expect(body.user.isEmailConfirmed).toBe(true);
  });

  it('rejects a wrong code', async () => {
    const { client, user } = await api.signUp();
    const code = await receiveCode(api, user.email, 'confirmation');

    const response = await confirmEmail(client, getWrongCode(code));

    expectApiError(response, 'invalid_code');
  });

  it("rejects another user's code", async () => {
    const owner = await api.signUp();
    const otherUser = await api.signUp();
    const code = await receiveCode(api, owner.user.email, 'confirmation');

    expectApiError(await confirmEmail(otherUser.client, code), 'invalid_code');
  });
});

describe('PUT /account/password', () => {
  function setPassword(client: TestClient, currentPassword?: string) {
    return client
      .put('/account/password')
      .send({ password: NEW_PASSWORD, currentPassword });
  }

  it.each([undefined, 'wrong'])(
    'rejects currentPassword %s',
    async currentPassword => {
      const { client } = await api.signUp();

      const response = await setPassword(client, currentPassword);

      expectApiError(response, 'invalid_credentials');
    }
  );

  it('needs no currentPassword when the account has no password', async () => {
    const { user } = await api.signUp();
    const code = await requestCode(api, user.email);
    const { body } = await signInWithCode(api, user.email, code);

    await setPassword(api.createClient(body.token)).expect(200);

    await signIn(api, user.email, NEW_PASSWORD).expect(200);
  });

  it('revokes every session of the user except the current one', async () => {
    const { client, user } = await api.signUp();
    const { body } = await signIn(api, user.email);

    await setPassword(client, TEST_PASSWORD).expect(200);

    await client.get('/account').expect(200);
    await api.createClient(body.token).get('/account').expect(401);
  });

  it("does not affect another user's credentials", async () => {
    const owner = await api.signUp();
    const otherUser = await api.signUp();

    await setPassword(otherUser.client, TEST_PASSWORD).expect(200);

    await owner.client.get('/account').expect(200, { user: owner.user });
    await signIn(api, owner.user.email).expect(200);
  });

  it('rolls back when a code sign-in revokes the session during the request', async () => {
    const { token, user } = await api.signUp();
    const { accounts, sessions } = createAccountServices(api.dependencies);
    const session = await sessions.requireSession(token);
    await signInWithCode(api, user.email, await requestCode(api, user.email));

    const result = accounts.setPassword(session, { password: NEW_PASSWORD });

    await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
    await signIn(api, user.email, NEW_PASSWORD).expect(401);
  });
});
