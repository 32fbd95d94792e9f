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

/** The store's records, which outlive an installation of the app. */
export interface StoreAccount {
  isTrialEligible: boolean;
  pendingUserId: string | null;
  ownedReceipts: Receipt[];
  unfinishedReceipts: Receipt[];
}

export function createFakeBilling({
  os,
  storeAccount,
}: {
  os: StorePlatform;
  storeAccount?: StoreAccount;
}) {
  const account: StoreAccount = {
    isTrialEligible: true,
    pendingUserId: null,
    ownedReceipts: [],
    unfinishedReceipts: [],
    ...storeAccount,
  };
  const receipts = createEmitter<Receipt>();
  let purchaseStatus: PurchaseResult['status'] = 'purchased';
  let isStoreAvailable = true;

  function assertStoreAvailable(): void {
    if (!isStoreAvailable) throw new Error('The store is unavailable');
  }

  function recordPurchase(userId: string): Receipt {
    const receipt = createFakeReceipt({
      platform: os,
      userId,
      status: account.isTrialEligible ? 'trial' : 'active',
    });
    account.isTrialEligible = false;
    account.ownedReceipts = [receipt];
    account.unfinishedReceipts = [receipt];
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
          trialDayCount: account.isTrialEligible ? TRIAL_DAY_COUNT : null,
          offerToken: os === 'android' ? 'fake-offer' : null,
        },
      ];
    },
    async purchase(_offer: Offer, userId: string): Promise<PurchaseResult> {
      if (purchaseStatus === 'purchased')
        return { status: 'purchased', receipt: recordPurchase(userId) };
      if (purchaseStatus === 'pending') account.pendingUserId = userId;
      return { status: purchaseStatus };
    },
    async restore(): Promise<Receipt[]> {
      assertStoreAvailable();
      return account.ownedReceipts;
    },
    getUnfinishedReceipts: async () => account.unfinishedReceipts,
    async finishPurchase({ token }: Receipt): Promise<void> {
      account.unfinishedReceipts = account.unfinishedReceipts.filter(
        receipt => receipt.token !== token
      );
    },
    onReceipt: receipts.subscribe,

    getStoreAccount: () => account,
    /** Records a purchase without notifying the app, as for a purchase on another device. */
    recordPurchase,
    completePendingPurchase(): void {
      if (account.pendingUserId)
        receipts.emit(recordPurchase(account.pendingUserId));
      account.pendingUserId = null;
    },
    setPurchaseStatus(status: PurchaseResult['status']): void {
      purchaseStatus = status;
    },
    setTrialEligible(isEligible: boolean): void {
      account.isTrialEligible = isEligible;
    },
    setStoreAvailable(isAvailable: boolean): void {
      isStoreAvailable = isAvailable;
    },
  };
}
