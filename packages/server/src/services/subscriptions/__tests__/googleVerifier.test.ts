import { afterAll, beforeAll, expect, it } from 'vitest';
import { ApiError } from '../../../ApiError';
import {
  startGooglePlayMock,
  type GooglePlayMock,
  type MockPurchase,
} from './googlePlayMock';

const NOW_MS = Date.UTC(2030, 0, 1);

let googlePlay: GooglePlayMock;
beforeAll(async () => {
  googlePlay = await startGooglePlayMock({ getNowMs: () => NOW_MS });
});
afterAll(() => googlePlay.close());

function verifyPurchase(overrides: Partial<MockPurchase>) {
  const { token } = googlePlay.addPurchase(overrides);
  return googlePlay.verifier.verifyReceipt(token);
}

it.each([
  [{ state: 'ACTIVE' }, 'active'],
  [{ state: 'ACTIVE', isTrial: true }, 'trial'],
  [{ state: 'CANCELED' }, 'active'],
  [{ state: 'CANCELED', isTrial: true }, 'trial'],
  [{ state: 'CANCELED', expiresAtMs: NOW_MS }, 'expired'],
  [{ state: 'IN_GRACE_PERIOD' }, 'grace'],
  [{ state: 'ON_HOLD' }, 'expired'],
  [{ state: 'PAUSED' }, 'expired'],
  [{ state: 'EXPIRED' }, 'expired'],
  [{ state: 'PENDING' }, 'none'],
  [{ httpStatus: 410 }, 'expired'],
])('reports %j as %s', async (overrides, expectedStatus) => {
  const { status } = await verifyPurchase(overrides);

  expect(status).toBe(expectedStatus);
});

it.each([{ httpStatus: 400 }, { httpStatus: 404 }, { productId: 'other' }])(
  'rejects %j as an invalid receipt',
  async overrides => {
    await expect(verifyPurchase(overrides)).rejects.toMatchObject({
      code: 'invalid_receipt',
    });
  }
);

it.each([
  { httpStatus: 401 },
  { httpStatus: 429 },
  { httpStatus: 500 },
  { httpStatus: 200, body: '<html>Maintenance</html>' },
  { httpStatus: 404, body: '<html>Not found</html>' },
])('does not treat %j as an invalid receipt', async overrides => {
  await expect(verifyPurchase(overrides)).rejects.not.toBeInstanceOf(ApiError);
});
