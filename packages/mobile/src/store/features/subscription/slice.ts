import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEntitled, type Subscription } from '@shoreline/shared';
import type { RequestErrorCode } from '../../../services/RequestError';
import type { Persistence } from '../../core/persistence';
import type { RootState } from '../../types';

/** `unconfirmed` is temporary: the receipt stays unfinished and is submitted again. */
export type ReceiptFailure = 'receiptInUse' | 'invalidReceipt' | 'unconfirmed';

interface SubscriptionState {
  /** The last known record. It stays when the server or the store does not answer. */
  record: Subscription | null;
  /** Identifies the refresh in progress. */
  refreshId: string | null;
  /** Of the last refresh that failed. */
  lastErrorCode: RequestErrorCode | null;
  /** True when a refresh or a receipt has had a temporary failure since the last refresh began. */
  isRetryNeeded: boolean;
  /** Identifies the gated start that waits for an entitlement. */
  pendingStartId: string | null;
  /** A purchase that awaits approval in the store, or that the server has not accepted. */
  pendingPurchaseStatus: 'pending' | ReceiptFailure | null;
}

const initialState: SubscriptionState = {
  record: null,
  refreshId: null,
  lastErrorCode: null,
  isRetryNeeded: false,
  pendingStartId: null,
  pendingPurchaseStatus: null,
};

export const subscriptionPersistence: Persistence<SubscriptionState> = {
  version: 1,
  fields: ['record'],
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    refreshStarted(state, { payload: refreshId }: PayloadAction<string>) {
      state.refreshId = refreshId;
      state.isRetryNeeded = false;
    },
    refreshEnded(
      state,
      {
        payload,
      }: PayloadAction<{
        refreshId: string;
        result: Subscription | RequestErrorCode;
      }>
    ) {
      if (payload.refreshId !== state.refreshId) return;
      state.refreshId = null;
      if (typeof payload.result === 'string') {
        state.lastErrorCode = payload.result;
        state.isRetryNeeded = true;
      } else {
        state.record = payload.result;
      }
    },
    /** Supersedes a refresh in progress, whose response can predate a purchase. */
    subscriptionReceived(state, { payload }: PayloadAction<Subscription>) {
      state.record = payload;
      state.refreshId = null;
      state.pendingPurchaseStatus = null;
    },
    purchaseDeferred(
      state,
      { payload }: PayloadAction<'pending' | 'unconfirmed'>
    ) {
      state.pendingPurchaseStatus = payload;
    },
    receiptSubmissionFailed(state, { payload }: PayloadAction<ReceiptFailure>) {
      state.isRetryNeeded ||= payload === 'unconfirmed';
      if (state.pendingPurchaseStatus) state.pendingPurchaseStatus = payload;
    },
    startDeferred(state, { payload }: PayloadAction<string>) {
      state.pendingStartId = payload;
    },
    /** The Subscription page dispatches this when it closes. */
    pendingStartCleared(state) {
      state.pendingStartId = null;
    },
  },
});

export const {
  pendingStartCleared,
  purchaseDeferred,
  receiptSubmissionFailed,
  refreshEnded,
  refreshStarted,
  startDeferred,
  subscriptionReceived,
} = subscriptionSlice.actions;

export const selectSubscription = (state: RootState) =>
  state.subscription.record;
export const selectIsRefreshing = (state: RootState) =>
  state.subscription.refreshId !== null;
export const selectRefreshErrorCode = (state: RootState) =>
  state.subscription.lastErrorCode;
export const selectIsRetryNeeded = (state: RootState) =>
  state.subscription.isRetryNeeded;
export const selectPendingStartId = (state: RootState) =>
  state.subscription.pendingStartId;
export const selectIsEntitled = (state: RootState) =>
  isEntitled(state.subscription.record?.status ?? 'none');
export const selectPendingPurchaseStatus = (state: RootState) =>
  selectIsEntitled(state) ? null : state.subscription.pendingPurchaseStatus;
