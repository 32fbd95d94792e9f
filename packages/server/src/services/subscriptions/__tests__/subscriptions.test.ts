import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { DAY_MS, expectApiError } from '../../../../test/authFlows';
import {
  createTestApi,
  type TestApi,
  type TestClient,
} from '../../../../test/testApi';
import { RECHECK_INTERVAL_MS } from '../savePurchase';
import { createSubscriptionService } from '../subscriptionService';
import {
  startGooglePlayMock,
  type GooglePlayMock,
  type MockPurchase,
} from './googlePlayMock';

let api: TestApi;
let googlePlay: GooglePlayMock;
beforeAll(async () => {
  googlePlay = await startGooglePlayMock({
    getNowMs: () => api.clock.getNowMs(),
  });
  api = await createTestApi({
    receiptVerifiers: { android: googlePlay.verifier },
  });
});
afterAll(async () => {
  await googlePlay.close();
  await api.close();
});

function submitReceipt(client: TestClient, { token }: MockPurchase) {
  return client
    .post('/subscription/receipts')
    .send({ platform: 'android', token });
}

async function getStatus(client: TestClient): Promise<string> {
  const { body } = await client.get('/subscription').expect(200);
  return body.status;
}

async function createSubscriber(overrides: Partial<MockPurchase> = {}) {
  const { client, user } = await api.signUp();
  const purchase = googlePlay.addPurchase({
    purchaserId: user.id,
    ...overrides,
  });
  const response = await submitReceipt(client, purchase);
  return { client, user, purchase, response };
}

describe('POST /subscription/receipts', () => {
  it('starts a trial that ends at the expiry in the store', async () => {
    const { user, purchase, response } = await createSubscriber({
      isTrial: true,
    });

    const expiresAt = new Date(purchase.expiresAtMs).toISOString();
    expect(response.body).toEqual({
      userId: user.id,
      status: 'trial',
      productId: purchase.productId,
      trialEndsAt: expiresAt,
      expiresAt,
      platform: 'android',
    });
  });

  it('acknowledges a paid purchase', async () => {
    const { purchase } = await createSubscriber();

    expect(purchase.isAcknowledged).toBe(true);
  });

  it('does not acknowledge a pending purchase', async () => {
    const { purchase } = await createSubscriber({ state: 'PENDING' });

    expect(purchase.isAcknowledged).toBeUndefined();
  });

  it('keeps an active subscription when an expired one is restored', async () => {
    const { client } = await createSubscriber();

    const { body } = await submitReceipt(
      client,
      googlePlay.addPurchase({ state: 'EXPIRED' })
    );

    expect(body.status).toBe('active');
  });

  it('reports an unavailable store and keeps the last known status', async () => {
    const { client, purchase } = await createSubscriber();
    purchase.httpStatus = 500;

    expectApiError(await submitReceipt(client, purchase), 'store_unavailable');
    expect(await getStatus(client)).toBe('active');
  });

  it('serves other requests while more receipts than database connections wait for a hung store', async () => {
    const { client } = await api.signUp();
    const purchase = googlePlay.addPurchase({ isHung: true });
    const receiptCount = api.dependencies.pool.options.max + 1;
    const submissions = Promise.all(
      Array.from({ length: receiptCount }, () =>
        submitReceipt(client, purchase)
      )
    );
    await vi.waitUntil(() => purchase.queryCount === receiptCount, 20_000);

    const firstResult = await Promise.race([
      submissions,
      client.get('/account'),
    ]);

    expect(firstResult).toMatchObject({ status: 200 });
    expectApiError((await submissions)[0], 'store_unavailable');
  });
});

describe('the owner of a purchase', () => {
  it('is the purchaser, even when another account submits the receipt first', async () => {
    const purchaser = await api.signUp();

    const { client, response } = await createSubscriber({
      purchaserId: purchaser.user.id,
    });

    expectApiError(response, 'receipt_in_use');
    expect(await getStatus(client)).toBe('none');
  });

  it('is the first account to submit a purchase that has no purchaser', async () => {
    const { client, purchase } = await createSubscriber({
      purchaserId: undefined,
    });
    const otherUser = await api.signUp();

    const response = await submitReceipt(otherUser.client, purchase);

    expectApiError(response, 'receipt_in_use');
    expect(await getStatus(client)).toBe('active');
  });

  it('is exactly one new account after the purchaser is deleted', async () => {
    const { client, purchase } = await createSubscriber();
    await client.delete('/account');
    const newAccounts = [await api.signUp(), await api.signUp()];

    const responses = await Promise.all(
      newAccounts.map(account => submitReceipt(account.client, purchase))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('cannot restore it after a newer purchase replaces it', async () => {
    const { client, purchase } = await createSubscriber();
    await createSubscriber({ linkedPurchaseToken: purchase.token });

    const { body } = await submitReceipt(client, purchase);

    expect(body.status).toBe('expired');
  });

  it('keeps it while its replacement is unpaid', async () => {
    const { client, purchase } = await createSubscriber();

    await createSubscriber({
      linkedPurchaseToken: purchase.token,
      state: 'PENDING',
    });

    expect(await getStatus(client)).toBe('active');
  });
});

describe('GET /subscription', () => {
  it('reports none before any purchase', async () => {
    const { client, user } = await api.signUp();

    await client.get('/subscription').expect(200, {
      userId: user.id,
      status: 'none',
      productId: null,
      trialEndsAt: null,
      expiresAt: null,
      platform: null,
    });
  });

  it('does not query the store before the stored expiry', async () => {
    const { client, purchase } = await createSubscriber({
      isAcknowledged: true,
    });
    api.clock.advanceMs(13 * DAY_MS);

    await getStatus(client);

    expect(purchase.queryCount).toBe(1);
  });

  it.each([
    [{ isTrial: false }, 'active'],
    [{ state: 'IN_GRACE_PERIOD' }, 'grace'],
    [{ state: 'EXPIRED' }, 'expired'],
    [{ httpStatus: 400 }, 'expired'],
    [{ httpStatus: 404 }, 'expired'],
    [{ httpStatus: 403 }, 'trial'],
    [{ isHung: true }, 'trial'],
  ])(
    'after a trial ends with store state %j reports %s',
    async (change, expectedStatus) => {
      const { client, purchase } = await createSubscriber({
        isTrial: true,
        isAcknowledged: true,
      });
      Object.assign(purchase, change);

      api.clock.setNowMs(purchase.expiresAtMs);

      expect(await getStatus(client)).toBe(expectedStatus);
    }
  );

  it('queries a failing store once per recheck interval', async () => {
    const { client, purchase } = await createSubscriber();
    Object.assign(purchase, { httpStatus: 500, queryCount: 0 });
    api.clock.setNowMs(purchase.expiresAtMs);

    await Promise.all([getStatus(client), getStatus(client)]);
    api.clock.advanceMs(RECHECK_INTERVAL_MS);
    await getStatus(client);

    expect(purchase.queryCount).toBe(2);
  });

  it('detects that a pending purchase was paid', async () => {
    const { client, purchase } = await createSubscriber({ state: 'PENDING' });
    purchase.state = 'ACTIVE';

    api.clock.advanceMs(RECHECK_INTERVAL_MS);

    expect(await getStatus(client)).toBe('active');
  });

  it('keeps a paid period when the store refuses the purchase before its expiry', async () => {
    const { client, purchase } = await createSubscriber();
    purchase.httpStatus = 404;

    api.clock.advanceMs(RECHECK_INTERVAL_MS);

    expect(await getStatus(client)).toBe('active');
  });
});

it.each([
  ['a failed acknowledgement', { acknowledgementHttpStatus: 500 }],
  ['a late payment', { state: 'PENDING' }],
])(
  'acknowledges a purchase after %s without a request from its user',
  async (_title, overrides) => {
    const { purchase } = await createSubscriber(overrides);
    Object.assign(purchase, {
      acknowledgementHttpStatus: 204,
      state: 'ACTIVE',
    });
    api.clock.advanceMs(RECHECK_INTERVAL_MS);

    await createSubscriptionService(
      api.dependencies
    ).refreshUnsettledPurchases();

    expect(purchase.isAcknowledged).toBe(true);
  }
);
