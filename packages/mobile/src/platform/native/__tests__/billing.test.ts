import { SUBSCRIPTION_PRODUCT_ID } from '@shoreline/shared';
import NativeBilling, {
  type StoreOffer,
} from '../../../../specs/NativeBilling';
import type { Offer } from '../../billing';
import { createBilling } from '../billing';
import { getLastArguments } from './mockHelpers';

jest.mock('../../../../specs/NativeBilling', () => ({
  observePurchases: jest.fn(),
  getOffers: jest.fn(),
  purchase: jest.fn(),
  finishPurchase: jest.fn(),
  restoreReceiptTokens: async () => ['restored'],
  getUnfinishedReceiptTokens: async () => ['unfinished'],
  onReceiptToken: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);
const billing = createBilling('android');

const BASE_PLAN: StoreOffer = {
  displayPrice: '€4.99',
  billingPeriod: 'P1M',
  trialPeriod: null,
  offerToken: 'base',
};
const OFFER: Offer = {
  productId: SUBSCRIPTION_PRODUCT_ID,
  displayPrice: '€4.99',
  period: 'month',
  trialDayCount: null,
  offerToken: 'base',
};

it('returns no trial for an ineligible store account', async () => {
  nativeBilling.getOffers.mockResolvedValue([BASE_PLAN]);

  expect(await billing.getOffers()).toEqual([OFFER]);
});

it.each(['P2W', 'P14D', 'P1W7D'])(
  'selects the offer with trial period %s over the base plan',
  async trialPeriod => {
    nativeBilling.getOffers.mockResolvedValue([
      BASE_PLAN,
      { ...BASE_PLAN, trialPeriod, offerToken: 'trial' },
    ]);

    expect(await billing.getOffers()).toEqual([
      { ...OFFER, trialDayCount: 14, offerToken: 'trial' },
    ]);
  }
);

it('omits an offer whose billing period is neither a month nor a year', async () => {
  nativeBilling.getOffers.mockResolvedValue([
    { ...BASE_PLAN, billingPeriod: 'P1W' },
  ]);

  expect(await billing.getOffers()).toEqual([]);
});

it('binds a purchase to the user id', async () => {
  nativeBilling.purchase.mockResolvedValue({ status: 'pending' });

  await billing.purchase(OFFER, 'user-id');

  expect(nativeBilling.purchase).toHaveBeenLastCalledWith(
    SUBSCRIPTION_PRODUCT_ID,
    'base',
    'user-id'
  );
});

it('returns the receipt of a completed purchase', async () => {
  nativeBilling.purchase.mockResolvedValue({
    status: 'purchased',
    receiptToken: 'paid',
  });

  expect(await billing.purchase(OFFER, 'user-id')).toEqual({
    status: 'purchased',
    receipt: { platform: 'android', token: 'paid' },
  });
});

it.each(['pending', 'cancelled'] as const)(
  'reports a %s purchase',
  async status => {
    nativeBilling.purchase.mockResolvedValue({ status });

    expect(await billing.purchase(OFFER, 'user-id')).toEqual({ status });
  }
);

it('reports a store error as a failed purchase', async () => {
  nativeBilling.purchase.mockRejectedValue(
    new Error('Play Billing responseCode 2')
  );

  expect(await billing.purchase(OFFER, 'user-id')).toEqual({
    status: 'failed',
  });
});

it.each([
  ['restore', 'restored'],
  ['getUnfinishedReceipts', 'unfinished'],
] as const)(
  'converts the tokens of %s to receipts',
  async (methodName, token) => {
    expect(await billing[methodName]()).toEqual([
      { platform: 'android', token },
    ]);
  }
);

it('finishes a purchase by its receipt token', async () => {
  await billing.finishPurchase({ platform: 'android', token: 'paid' });

  expect(nativeBilling.finishPurchase).toHaveBeenCalledWith('paid');
});

it('reports a purchase that completes later', () => {
  const listener = jest.fn();
  billing.onReceipt(listener);
  const [emitToken] = getLastArguments(NativeBilling.onReceiptToken);

  emitToken('renewed');

  expect(listener).toHaveBeenCalledWith({
    platform: 'android',
    token: 'renewed',
  });
});
