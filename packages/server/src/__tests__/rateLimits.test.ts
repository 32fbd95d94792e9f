import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  expectApiError,
  getWrongCode,
  requestCode,
  signIn,
  signInWithCode,
} from '../../test/authFlows';
import { startSiblingApi } from '../../test/siblingApi';
import {
  createTestApi,
  createUniqueEmail,
  type TestApi,
} from '../../test/testApi';
import type { RateLimits } from '../config/rateLimits';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

/** Starts an instance on the shared database whose `limitName` allows one event a minute. */
function startLimitedApi(limitName: keyof RateLimits, trustedProxyCount = 0) {
  return startSiblingApi(api, {
    trustedProxyCount,
    rateLimits: {
      ...api.dependencies.rateLimits,
      [limitName]: { maxCount: 1, windowSec: 60 },
    },
  });
}

function probeFrom({ anonymousClient }: TestApi, forwardedFor: string) {
  return anonymousClient
    .head('/reachability')
    .set('X-Forwarded-For', forwardedFor);
}

it('sends Retry-After to a rate-limited user', async () => {
  const limitedApi = await startLimitedApi('requestsPerUser');
  const { client } = await limitedApi.signUp();
  await client.get('/account');

  const response = await client.get('/account');

  expectApiError(response, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts the requests of each user separately', async () => {
  const limitedApi = await startLimitedApi('requestsPerUser');
  const firstUser = await limitedApi.signUp();
  const secondUser = await limitedApi.signUp();

  await firstUser.client.get('/account');

  await secondUser.client.get('/account').expect(200);
});

it.each([
  [0, '192.0.2.1', '192.0.2.2', 429],
  [1, '192.0.2.1', '192.0.2.2', 204],
  [1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  [1, '::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  [1, '2001:db8::1', '2001:db8::2', 429],
  [1, '2001:db8::1', '2001:db8:0:1::1', 204],
  [1, 'not-an-address', 'fe80::1%zone-1.2', 204],
])(
  'with %i trusted proxies, X-Forwarded-For %j then %j gives status %i',
  async (proxyCount, firstHeader, secondHeader, expectedStatus) => {
    const limitedApi = await startLimitedApi('requestsPerIp', proxyCount);

    await probeFrom(limitedApi, firstHeader).expect(204);

    await probeFrom(limitedApi, secondHeader).expect(expectedStatus);
  }
);

it.each(['authRequestsPerIp', 'passwordAttemptsPerEmail'] as const)(
  'counts a sign-in on another instance toward %s',
  async limitName => {
    const limitedApi = await startLimitedApi(limitName);
    const email = createUniqueEmail();

    await signIn(api, email);

    expectApiError(await signIn(limitedApi, email), 'rate_limited');
  }
);

it('does not count a correct password', async () => {
  const limitedApi = await startLimitedApi('passwordAttemptsPerEmail');
  const { user } = await api.signUp();

  await signIn(limitedApi, user.email);

  await signIn(limitedApi, user.email).expect(200);
});

it('counts code requests across instances', async () => {
  const { anonymousClient } = await startLimitedApi('codeRequestsPerEmail');
  const email = createUniqueEmail();
  await requestCode(api, email);

  const response = await anonymousClient.post('/auth/codes').send({ email });

  expectApiError(response, 'rate_limited');
});

it('counts wrong codes across instances and across codes', async () => {
  const limitedApi = await startLimitedApi('codeAttemptsPerEmail');
  const email = createUniqueEmail();
  await signInWithCode(api, email, getWrongCode(await requestCode(api, email)));
  const newCode = await requestCode(api, email);

  const response = await signInWithCode(limitedApi, email, newCode);

  expectApiError(response, 'rate_limited');
});

it('signs up an address that has reached its code limit', async () => {
  const limitedApi = await startLimitedApi('codeRequestsPerEmail');
  const email = createUniqueEmail();
  await requestCode(limitedApi, email);

  const { client } = await limitedApi.signUp(email);

  await client.get('/account').expect(200);
});

it.each(['/account/confirmation-codes', '/account/email-confirmation'])(
  'limits %s by IP address, since deleting an account resets its own counters',
  async path => {
    const limitedApi = await startLimitedApi('authRequestsPerIp');
    const { token } = await api.signUp();

    const response = await limitedApi
      .createClient(token)
      .post(path)
      .send({ code: '123456' });

    expectApiError(response, 'rate_limited');
  }
);
