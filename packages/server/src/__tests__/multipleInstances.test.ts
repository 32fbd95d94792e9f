import { createFakeReceipt } from '@shoreline/dev/api/fakeReceipt';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  expectApiError,
  requestCode,
  signInWithCode,
} from '../../test/authFlows';
import { startSiblingApi } from '../../test/siblingApi';
import {
  createTestApi,
  createUniqueEmail,
  type TestApi,
} from '../../test/testApi';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

/** Returns two clients of one session, each on its own instance. */
async function signUpOnTwoInstances() {
  const { client, token, user } = await api.signUp();
  const siblingClient = (await startSiblingApi(api)).createClient(token);
  await siblingClient.get('/subscription').expect(200);
  return { client, siblingClient, user };
}

it('applies an account deletion to another instance at once', async () => {
  const { client, siblingClient } = await signUpOnTwoInstances();

  await client.delete('/account').expect(204);

  expectApiError(await siblingClient.get('/subscription'), 'unauthorized');
});

it('shows a purchase on another instance', async () => {
  const { client, siblingClient, user } = await signUpOnTwoInstances();

  await client
    .post('/subscription/receipts')
    .send(createFakeReceipt({ platform: 'ios', userId: user.id }));

  const { body } = await siblingClient.get('/subscription');
  expect(body.status).toBe('trial');
});

it('redeems a code once across instances', async () => {
  const email = createUniqueEmail();
  const code = await requestCode(api, email);

  await signInWithCode(await startSiblingApi(api), email, code).expect(200);

  expectApiError(await signInWithCode(api, email, code), 'invalid_code');
});
