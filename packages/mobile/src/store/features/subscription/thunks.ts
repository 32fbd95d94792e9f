import { nanoid } from '@reduxjs/toolkit';
import type { Receipt } from '@shoreline/shared';
import type { Offer } from '../../../platform/billing';
import { getErrorCode } from '../../../services/RequestError';
import { fetchSubscription, sendReceipt } from '../../../services/subscription';
import { selectIsOnline } from '../../core/device/slice';
import { selectUser } from '../../core/session/slice';
import type { AppThunk } from '../../types';
import {
  purchaseDeferred,
  receiptSubmissionFailed,
  refreshEnded,
  refreshStarted,
  selectIsEntitled,
  selectSubscription,
  subscriptionReceived,
  type ReceiptFailure,
} from './slice';

export type BillingOutcome =
  | ReceiptFailure
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'restoreUnconfirmed'
  | 'paymentNeeded'
  | 'offline';

function getReceiptFailure(error: unknown): ReceiptFailure {
  const errorCode = getErrorCode(error);
  if (errorCode === 'receipt_in_use') return 'receiptInUse';
  return errorCode === 'invalid_receipt' ? 'invalidReceipt' : 'unconfirmed';
}

/** Finishes the purchase only after the server has stored `receipt`. Resolves to null on success. */
export function submitReceipt(
  receipt: Receipt
): AppThunk<Promise<ReceiptFailure | null>> {
  return async (dispatch, getState, { http, platform }) => {
    try {
      const record = await sendReceipt(http, receipt);
      if (record.userId === selectUser(getState())?.id)
        dispatch(subscriptionReceived(record));
      await platform.billing.finishPurchase(receipt);
      return null;
    } catch (error) {
      const failure = getReceiptFailure(error);
      dispatch(receiptSubmissionFailed(failure));
      return failure;
    }
  };
}

/** Submits in sequence, so that the last response covers every receipt. Resolves to the last failure. */
function submitReceipts(
  receipts: Receipt[]
): AppThunk<Promise<ReceiptFailure | null>> {
  return async dispatch => {
    let failure: ReceiptFailure | null = null;
    for (const receipt of receipts)
      failure = (await dispatch(submitReceipt(receipt))) ?? failure;
    return failure;
  };
}

/** Fetches the status, then submits the store's unfinished receipts. It never rejects. */
export function refreshSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, platform }) => {
    const refreshId = nanoid();
    dispatch(refreshStarted(refreshId));
    const result = await fetchSubscription(http).catch(getErrorCode);
    dispatch(refreshEnded({ refreshId, result }));
    if (typeof result === 'string') return;

    // It rejects on a phone without Google Play.
    const receipts = await platform.billing
      .getUnfinishedReceipts()
      .catch(() => []);
    await dispatch(submitReceipts(receipts));
  };
}

function runPurchase(offer: Offer): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { platform }) => {
    const user = selectUser(getState());
    if (!user) return 'failed';
    if (!selectIsOnline(getState())) return 'offline';

    const result = await platform.billing.purchase(offer, user.id);
    if (result.status !== 'purchased') return result.status;
    const failure = await dispatch(submitReceipt(result.receipt));
    return selectIsEntitled(getState()) ? 'purchased' : (failure ?? 'pending');
  };
}

export function purchaseOffer(offer: Offer): AppThunk<Promise<BillingOutcome>> {
  return async dispatch => {
    const outcome = await dispatch(runPurchase(offer));
    if (outcome === 'pending' || outcome === 'unconfirmed')
      dispatch(purchaseDeferred(outcome));
    return outcome;
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { platform }) => {
    if (!selectIsOnline(getState())) return 'offline';

    const receipts = await platform.billing.restore().catch(() => null);
    if (!receipts) return 'restoreFailed';
    if (receipts.length === 0) return 'nothingToRestore';
    const failure = await dispatch(submitReceipts(receipts));
    // A restored receipt is already finished, so no refresh submits it again.
    if (failure)
      return failure === 'unconfirmed' ? 'restoreUnconfirmed' : failure;
    if (selectSubscription(getState())?.status === 'grace')
      return 'paymentNeeded';
    return selectIsEntitled(getState()) ? 'restored' : 'nothingToRestore';
  };
}
