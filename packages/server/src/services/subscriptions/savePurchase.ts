import { isEntitled, type StorePlatform } from '@shoreline/shared';
import { z } from 'zod';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import type { StorePurchase } from './receiptVerifier';

/** A lapsed or pending purchase can become active in the store at any time. */
export const RECHECK_INTERVAL_MS = 5 * 60_000;

const userIdSchema = z.uuid();

interface PurchaseClaim {
  userId: string;
  platform: StorePlatform;
  purchase: StorePurchase;
}

function getNextCheckTime(purchase: StorePurchase, nowMs: number): Date {
  const { status, expiresAt, acknowledgePurchase } = purchase;
  const isSettled = isEntitled(status) && !acknowledgePurchase;
  return isSettled && expiresAt && expiresAt.getTime() > nowMs
    ? expiresAt
    : new Date(nowMs + RECHECK_INTERVAL_MS);
}

async function findExistingUserId(db: Database, userId: string | undefined) {
  const { data: validUserId } = userIdSchema.safeParse(userId);
  if (!validUserId) return undefined;
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', validUserId)
    .executeTakeFirst();
  return user?.id;
}

async function retirePurchase(
  db: Database,
  { userId, platform }: PurchaseClaim,
  purchaseId: string
): Promise<void> {
  const state = { status: 'expired', next_check_at: null } as const;
  await db
    .insertInto('subscriptions')
    .values({ platform, purchase_id: purchaseId, user_id: userId, ...state })
    .onConflict(conflict =>
      conflict.columns(['platform', 'purchase_id']).doUpdateSet(state)
    )
    .execute();
}

/**
 * Stores a purchase under its owner: the purchaser while that account exists,
 * and otherwise the first account to claim it. Throws `receipt_in_use` when the
 * owner is not `claim.userId`.
 */
export async function savePurchase(
  db: Database,
  claim: PurchaseClaim,
  nowMs: number
): Promise<void> {
  const { userId, platform, purchase } = claim;
  const purchaserId = await findExistingUserId(db, purchase.purchaserId);
  const state = {
    status: purchase.status,
    expires_at: purchase.expiresAt,
    next_check_at: getNextCheckTime(purchase, nowMs),
  };
  const savedRow = await db
    .insertInto('subscriptions')
    .values({
      ...state,
      platform,
      purchase_id: purchase.purchaseId,
      user_id: purchaserId ?? userId,
    })
    .onConflict(conflict =>
      conflict
        .columns(['platform', 'purchase_id'])
        // Kysely leaves `user_id` unchanged when `purchaserId` is undefined.
        .doUpdateSet({ ...state, user_id: purchaserId })
        .where('subscriptions.next_check_at', 'is not', null)
    )
    .returning('user_id')
    .executeTakeFirst();
  if (savedRow && savedRow.user_id !== userId) {
    throw new ApiError(
      'receipt_in_use',
      'The purchase belongs to another account'
    );
  }
  if (purchase.replacedPurchaseId) {
    await retirePurchase(db, claim, purchase.replacedPurchaseId);
  }
}

/** Applies a store's refusal: an unpaid purchase is deleted, and a paid one ends at its stored expiry. */
export async function saveRefusal(
  db: Database,
  { platform, purchaseId }: { platform: StorePlatform; purchaseId: string },
  nowMs: number
): Promise<void> {
  const key = { platform, purchase_id: purchaseId };
  await db
    .deleteFrom('subscriptions')
    .where(builder => builder.and({ ...key, status: 'none' }))
    .execute();
  await db
    .updateTable('subscriptions')
    .set({ status: 'expired' })
    .where(builder => builder.and(key))
    .where(builder =>
      builder('expires_at', '<=', new Date(nowMs)).or('expires_at', 'is', null)
    )
    .execute();
}
