// A receipt token is a StoreKit transaction JWS on iOS and a Play purchase token on Android.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreOffer = {
  displayPrice: string;
  /** An ISO 8601 duration, for example "P1M". */
  billingPeriod: string;
  /** An ISO 8601 duration. Null when the store account is not eligible for a free trial. */
  trialPeriod: string | null;
  offerToken: string | null;
};

export type StorePurchase = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Set when `status` is `purchased`. */
  receiptToken?: string;
};

export interface Spec extends TurboModule {
  /** Starts `onReceiptToken`. */
  observePurchases(): void;
  getOffers(productId: string): Promise<StoreOffer[]>;
  /** `accountId` must be a UUID. */
  purchase(
    productId: string,
    offerToken: string | null,
    accountId: string
  ): Promise<StorePurchase>;
  restoreReceiptTokens(): Promise<string[]>;
  getUnfinishedReceiptTokens(): Promise<string[]>;
  /** Has no effect on Android, where the server acknowledges the purchase. */
  finishPurchase(receiptToken: string): Promise<void>;
  /** Emits purchases that complete outside a `purchase` call. */
  readonly onReceiptToken: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
