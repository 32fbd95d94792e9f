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
import { RECHECK_INTERVAL_MS, savePurchase, saveRefusal } from './savePurchase';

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

interface PurchaseKey {
  userId: string;
  platform: StorePlatform;
  purchaseId: string;
}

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
    // The purchase is valid without this. refreshUnsettledPurchases repeats it after a failure.
    await purchase.acknowledgePurchase?.().catch(error => {
      logger.error({ err: error, platform }, 'Purchase acknowledgement failed');
    });
  }

  /** Postpones each due check as it selects it, so only one process queries the store. */
  function buildDuePurchaseClaim() {
    const nowMs = clock.getNowMs();
    return db
      .updateTable('subscriptions')
      .set({ next_check_at: new Date(nowMs + RECHECK_INTERVAL_MS) })
      .where('next_check_at', '<=', new Date(nowMs))
      .returning([
        'user_id as userId',
        'platform',
        'purchase_id as purchaseId',
      ]);
  }

  /** After an outage, the last known status is retained. */
  async function refreshPurchase(key: PurchaseKey): Promise<void> {
    const { userId, platform, purchaseId } = key;
    try {
      await syncPurchase(userId, platform, store =>
        store.fetchPurchase(purchaseId)
      );
    } catch (error) {
      logger.warn({ err: error, platform }, 'Subscription refresh failed');
      if (error instanceof ApiError && error.code === 'invalid_receipt') {
        await saveRefusal(db, key, clock.getNowMs());
      }
    }
  }

  /** Refreshes the user's purchases that are due, for at most REFRESH_TIMEOUT_MS. */
  async function getSubscription(userId: string): Promise<Subscription> {
    const refresh = buildDuePurchaseClaim()
      .where('user_id', '=', userId)
      .execute()
      .then(keys => Promise.all(keys.map(refreshPurchase)));
    await pTimeout(refresh, { milliseconds: REFRESH_TIMEOUT_MS }).catch(error =>
      logger.warn({ err: error }, 'Subscription refresh failed')
    );
    return readSubscription(db, userId);
  }

  /**
   * Google Play refunds a purchase that is not acknowledged within 3 days of its payment.
   * This refreshes those that await either step, without a request from their user.
   */
  async function refreshUnsettledPurchases(): Promise<void> {
    const keys = await buildDuePurchaseClaim()
      .where('platform', '=', 'android')
      .where('status', '!=', 'expired')
      // A settled purchase is not due before its expiry.
      .where(builder =>
        builder('status', '=', 'none').or(
          'expires_at',
          '>',
          new Date(clock.getNowMs())
        )
      )
      .execute();
    for (const key of keys) await refreshPurchase(key);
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

  return { getSubscription, submitReceipt, refreshUnsettledPurchases };
}
