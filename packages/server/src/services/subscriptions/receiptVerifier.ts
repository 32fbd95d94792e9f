import {
  SUBSCRIPTION_PRODUCT_ID,
  type StorePlatform,
  type SubscriptionStatus,
} from '@shoreline/shared';
import { ApiError } from '../../ApiError';

export const STORE_TIMEOUT_MS = 30_000;
/** With these, a store states that it has no such purchase. */
export const REFUSAL_HTTP_STATUSES = [400, 404];

/** A store's current record of one subscription. */
export interface StorePurchase {
  /** Identifies the subscription across its renewals. */
  purchaseId: string;
  status: SubscriptionStatus;
  /** The end of the trial, the paid period or the grace period. */
  expiresAt: Date | null;
  /** The user id that the app passed to the store. Absent for a purchase made outside the app. */
  purchaserId?: string;
  /** The earlier purchase that this one supersedes. */
  replacedPurchaseId?: string;
  /** Present while the store waits for an acknowledgement. */
  acknowledgePurchase?(): Promise<unknown>;
}

/**
 * Both methods throw the ApiError `invalid_receipt` when the store rejects the
 * purchase. Any other error means that the store is unavailable.
 */
export interface ReceiptVerifier {
  verifyReceipt(token: string): Promise<StorePurchase>;
  fetchPurchase(purchaseId: string): Promise<StorePurchase>;
}

/** A platform is absent when its store is not configured. */
export type ReceiptVerifiers = Partial<Record<StorePlatform, ReceiptVerifier>>;

export function createWrongProductError(): ApiError {
  return new ApiError(
    'invalid_receipt',
    `token is not a purchase of "${SUBSCRIPTION_PRODUCT_ID}"`
  );
}

/** `time` is Unix milliseconds from Apple, or an RFC 3339 string from Google. */
export function parseStoreTime(
  time: number | string | null | undefined
): Date | null {
  return time ? new Date(time) : null;
}
