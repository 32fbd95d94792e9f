import type { Clock } from '@shoreline/server/src/clock';
import { ApiError } from '@shoreline/server/src/ApiError';
import type { Database } from '@shoreline/server/src/db/database';
import type {
  ReceiptVerifier,
  ReceiptVerifiers,
  StorePurchase,
} from '@shoreline/server/src/services/subscriptions/receiptVerifier';
import { savePurchase } from '@shoreline/server/src/services/subscriptions/savePurchase';
import {
  subscriptionStatusSchema,
  type SubscriptionStatus,
} from '@shoreline/shared';
import { z } from 'zod';
import { FAKE_RECEIPT_PREFIX } from './fakeReceipt';

const DAY_MS = 24 * 60 * 60_000;
const REMAINING_DAYS_BY_STATUS: Record<SubscriptionStatus, number> = {
  none: 0,
  trial: 14,
  active: 30,
  grace: 6,
  expired: -1,
};

const tokenPartsSchema = z.tuple([
  z.literal(FAKE_RECEIPT_PREFIX),
  z.uuid(),
  subscriptionStatusSchema,
]);

function createFakePurchase(
  userId: string,
  status: SubscriptionStatus,
  nowMs: number
): StorePurchase {
  return {
    purchaseId: userId,
    purchaserId: userId,
    status,
    expiresAt: new Date(nowMs + REMAINING_DAYS_BY_STATUS[status] * DAY_MS),
  };
}

/** Returns verifiers that accept `createFakeReceipt` tokens. A fake subscription never renews. */
export function createFakeReceiptVerifiers(clock: Clock): ReceiptVerifiers {
  const verifier: ReceiptVerifier = {
    async verifyReceipt(token) {
      const { data: tokenParts } = tokenPartsSchema.safeParse(token.split(':'));
      if (!tokenParts) {
        throw new ApiError('invalid_receipt', 'token is not a fake receipt');
      }
      const [, userId, status] = tokenParts;
      return createFakePurchase(userId, status, clock.getNowMs());
    },
    fetchPurchase: async purchaseId =>
      createFakePurchase(purchaseId, 'expired', clock.getNowMs()),
  };
  return { ios: verifier, android: verifier };
}

/** Replaces the purchases of `userId` with one that has `status`. */
export async function setFakeSubscription(
  db: Database,
  userId: string,
  status: SubscriptionStatus,
  nowMs: number
): Promise<void> {
  const purchase = createFakePurchase(userId, status, nowMs);
  await db.transaction().execute(async transaction => {
    const previousRow = await transaction
      .deleteFrom('subscriptions')
      .where('user_id', '=', userId)
      .returning('platform')
      .executeTakeFirst();
    const platform = previousRow?.platform ?? 'ios';
    await savePurchase(transaction, { userId, platform, purchase }, nowMs);
  });
}
