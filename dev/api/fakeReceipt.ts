// The receipt format of the fake store. It has no runtime imports, because the
// app's fake billing bundles it.

import type {
  Receipt,
  StorePlatform,
  SubscriptionStatus,
} from '@shoreline/shared';

export const FAKE_RECEIPT_PREFIX = 'fake-receipt';

interface FakeReceiptOptions {
  platform: StorePlatform;
  /** The purchaser. The fake store keeps one subscription for each. */
  userId: string;
  status?: SubscriptionStatus;
}

export function createFakeReceipt({
  platform,
  userId,
  status = 'trial',
}: FakeReceiptOptions): Receipt {
  return { platform, token: `${FAKE_RECEIPT_PREFIX}:${userId}:${status}` };
}
