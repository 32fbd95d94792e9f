import {
  SUBSCRIPTION_PRODUCT_ID,
  type Receipt,
  type StorePlatform,
} from '@shoreline/shared';
import NativeBilling, { type StoreOffer } from '../../../specs/NativeBilling';
import type { Billing, Offer } from '../billing';

const PERIODS_BY_DURATION: Record<string, Offer['period']> = {
  P1M: 'month',
  P1Y: 'year',
};
const DAY_COUNTS_BY_DESIGNATOR: Record<string, number> = {
  D: 1,
  W: 7,
  M: 30,
  Y: 365,
};

function parseDayCount(isoDuration: string): number {
  return [...isoDuration.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, count, designator]) =>
      dayCount + Number(count) * DAY_COUNTS_BY_DESIGNATOR[designator],
    0
  );
}

/** Returns one offer for each billing period. Play lists a base plan beside its trial offer. */
function selectOffers(storeOffers: StoreOffer[]): Offer[] {
  return Object.entries(PERIODS_BY_DURATION).flatMap(([duration, period]) => {
    const candidates = storeOffers.filter(
      offer => offer.billingPeriod === duration
    );
    const offer =
      candidates.find(candidate => candidate.trialPeriod) ?? candidates.at(0);
    if (!offer) return [];
    return {
      productId: SUBSCRIPTION_PRODUCT_ID,
      displayPrice: offer.displayPrice,
      period,
      trialDayCount: offer.trialPeriod
        ? parseDayCount(offer.trialPeriod)
        : null,
      offerToken: offer.offerToken,
    };
  });
}

export function createBilling(platform: StorePlatform): Billing {
  const createReceipt = (token: string): Receipt => ({ platform, token });
  NativeBilling.observePurchases();

  return {
    async getOffers() {
      return selectOffers(
        await NativeBilling.getOffers(SUBSCRIPTION_PRODUCT_ID)
      );
    },
    async purchase({ productId, offerToken }, userId) {
      const result = await NativeBilling.purchase(
        productId,
        offerToken,
        userId
      ).catch(() => null);
      if (result && result.status !== 'purchased')
        return { status: result.status };
      return result?.receiptToken
        ? { status: 'purchased', receipt: createReceipt(result.receiptToken) }
        : { status: 'failed' };
    },
    async restore() {
      const tokens = await NativeBilling.restoreReceiptTokens();
      return tokens.map(createReceipt);
    },
    async getUnfinishedReceipts() {
      const tokens = await NativeBilling.getUnfinishedReceiptTokens();
      return tokens.map(createReceipt);
    },
    finishPurchase: receipt => NativeBilling.finishPurchase(receipt.token),
    onReceipt(listener) {
      const subscription = NativeBilling.onReceiptToken(token =>
        listener(createReceipt(token))
      );
      return () => subscription.remove();
    },
  };
}
