import {
  SUBSCRIPTION_PRODUCT_ID,
  type Receipt,
  type StorePlatform,
  type Subscription,
  type SubscriptionStatus,
} from '@shoreline/shared';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { ApiError } from '../../ApiError';
import type { Database } from '../../db/database';
import type { AppDependencies } from '../../dependencies';
import type { ReceiptVerifier, StorePurchase } from './receiptVerifier';
import { RECHECK_INTERVAL_MS, savePurchase } from './savePurchase';

// Request timeouts. A store response that arrives later is still saved.
const RECEIPT_TIMEOUT_MS = 6000;
const REFRESH_TIMEOUT_MS = 2000;

/** A user with several purchases has the first of these statuses that occurs. */
const STATUS_PRECEDENCE: SubscriptionStatus[] = [
  'active',
  'trial',
  'grace',
  'expired',
];

async function readSubscription(
  db: Database,
  userId: string
): Promise<Subscription> {
  const row = await db
    .selectFrom('subscriptions')
    .select(['platform', 'status', 'expires_at'])
    .where('user_id', '=', userId)
    .where('status', 'in', STATUS_PRECEDENCE)
    .orderBy(sql`array_position(${STATUS_PRECEDENCE}, status)`)
    .orderBy('expires_at', order => order.desc().nullsLast())
    .executeTakeFirst();
  const expiresAt = row?.expires_at?.toISOString() ?? null;
  return {
    userId,
    status: row?.status ?? 'none',
    productId: row ? SUBSCRIPTION_PRODUCT_ID : null,
    trialEndsAt: row?.status === 'trial' ? expiresAt : null,
    expiresAt,
    platform: row?.platform ?? null,
  };
}

export function createSubscriptionService(dependencies: AppDependencies) {
  const { db, clock, logger, receiptVerifiers } = dependencies;

  async function syncPurchase(
    userId: string,
    platform: StorePlatform,
    queryStore: (verifier: ReceiptVerifier) => Promise<StorePurchase>
  ): Promise<void> {
    const verifier = receiptVerifiers[platform];
    if (!verifier) {
      throw new ApiError(
        'store_unavailable',
        `No store is configured for platform "${platform}"`
      );
    }
    const purchase = await queryStore(verifier);
    await savePurchase(db, { userId, platform, purchase }, clock.getNowMs());
    await purchase.acknowledgePurchase?.();
  }

  /** Postpones each due check as it selects it, so only one process queries the store. */
  function claimDuePurchases(userId: string) {
    const nowMs = clock.getNowMs();
    return db
      .updateTable('subscriptions')
      .set({ next_check_at: new Date(nowMs + RECHECK_INTERVAL_MS) })
      .where('user_id', '=', userId)
      .where('next_check_at', '<=', new Date(nowMs))
      .returning(['platform', 'purchase_id as purchaseId'])
      .execute();
  }

  /** Refreshes purchases that are due. After a timeout or an error, the last known status is retained. */
  async function getSubscription(userId: string): Promise<Subscription> {
    const duePurchases = await claimDuePurchases(userId);
    const refreshes = duePurchases.map(({ platform, purchaseId }) =>
      pTimeout(
        syncPurchase(userId, platform, store =>
          store.fetchPurchase(purchaseId)
        ),
        { milliseconds: REFRESH_TIMEOUT_MS }
      ).catch(error => {
        logger.warn({ err: error, platform }, 'Subscription refresh failed');
      })
    );
    await Promise.all(refreshes);
    return readSubscription(db, userId);
  }

  async function submitReceipt(
    userId: string,
    { platform, token }: Receipt
  ): Promise<Subscription> {
    try {
      await pTimeout(
        syncPurchase(userId, platform, store => store.verifyReceipt(token)),
        { milliseconds: RECEIPT_TIMEOUT_MS }
      );
    } catch (error) {
      if (error instanceof ApiError) throw error;
      logger.error({ err: error, platform }, 'Receipt validation failed');
      throw new ApiError(
        'store_unavailable',
        `The store for platform "${platform}" failed or timed out`
      );
    }
    return readSubscription(db, userId);
  }

  return { getSubscription, submitReceipt };
}
