import type {
  Offer,
  PurchaseResult,
} from '@shoreline/mobile/src/platform/billing';
import {
  SUBSCRIPTION_PRODUCT_ID,
  type Receipt,
  type StorePlatform,
} from '@shoreline/shared';
import { createFakeReceipt } from '../api/fakeReceipt';
import { createEmitter } from './emitter';

const TRIAL_DAY_COUNT = 14;

export function createFakeBilling({ os }: { os: StorePlatform }) {
  const receipts = createEmitter<Receipt>();
  let purchaseStatus: PurchaseResult['status'] = 'purchased';
  let isTrialEligible = true;
  let isStoreAvailable = true;
  let pendingUserId: string | null = null;
  let ownedReceipts: Receipt[] = [];
  let unfinishedReceipts: Receipt[] = [];

  function assertStoreAvailable(): void {
    if (!isStoreAvailable) throw new Error('The store is unavailable');
  }

  function recordPurchase(userId: string): Receipt {
    const receipt = createFakeReceipt({
      platform: os,
      userId,
      status: isTrialEligible ? 'trial' : 'active',
    });
    isTrialEligible = false;
    ownedReceipts = [receipt];
    unfinishedReceipts = [receipt];
    return receipt;
  }

  return {
    async getOffers(): Promise<Offer[]> {
      assertStoreAvailable();
      return [
        {
          productId: SUBSCRIPTION_PRODUCT_ID,
          displayPrice: '$4.99',
          period: 'month',
          trialDayCount: isTrialEligible ? TRIAL_DAY_COUNT : null,
          offerToken: os === 'android' ? 'fake-offer' : null,
        },
      ];
    },
    async purchase(_offer: Offer, userId: string): Promise<PurchaseResult> {
      if (purchaseStatus === 'purchased')
        return { status: 'purchased', receipt: recordPurchase(userId) };
      if (purchaseStatus === 'pending') pendingUserId = userId;
      return { status: purchaseStatus };
    },
    async restore(): Promise<Receipt[]> {
      assertStoreAvailable();
      return ownedReceipts;
    },
    getUnfinishedReceipts: async () => unfinishedReceipts,
    async finishPurchase({ token }: Receipt): Promise<void> {
      unfinishedReceipts = unfinishedReceipts.filter(
        receipt => receipt.token !== token
      );
    },
    onReceipt: receipts.subscribe,

    /** Records a purchase without notifying the app, as for a purchase on another device. */
    recordPurchase,
    completePendingPurchase(): void {
      if (pendingUserId) receipts.emit(recordPurchase(pendingUserId));
      pendingUserId = null;
    },
    setPurchaseStatus(status: PurchaseResult['status']): void {
      purchaseStatus = status;
    },
    setTrialEligible(isEligible: boolean): void {
      isTrialEligible = isEligible;
    },
    setStoreAvailable(isAvailable: boolean): void {
      isStoreAvailable = isAvailable;
    },
  };
}
