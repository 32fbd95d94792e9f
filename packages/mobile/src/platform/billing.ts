import type { Receipt } from '@shoreline/shared';
import type { Unsubscribe } from './system';

export interface Offer {
  productId: string;
  /** Formatted by the store, for example "$4.99". */
  displayPrice: string;
  period: 'month' | 'year';
  /** Null when this store account is not eligible for a trial. */
  trialDayCount: number | null;
  /** Identifies the offer in Play Billing. Null on iOS. */
  offerToken: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'pending' | 'cancelled' | 'failed' };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** The store binds the purchase to `userId`. */
  purchase(offer: Offer, userId: string): Promise<PurchaseResult>;
  /** May ask for the store password, so call it only at the user's request. */
  restore(): Promise<Receipt[]>;
  /** Returns purchases that the server has not yet confirmed. It never prompts. */
  getUnfinishedReceipts(): Promise<Receipt[]>;
  /** Call after the server has stored `receipt`. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Fires for renewals and for pending purchases that complete later. */
  onReceipt(listener: (receipt: Receipt) => void): Unsubscribe;
}
