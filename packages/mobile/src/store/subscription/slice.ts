import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEntitled, type Subscription } from '@shoreline/shared';
import type { Persistence } from '../persistence';
import type { RootState } from '../types';

interface SubscriptionState {
  /** The last known record. It stays when the server or the store does not answer. */
  record: Subscription | null;
  /** Identifies the gated start that waits while the Subscription page is open. */
  pendingStartId: string | null;
}

const initialState: SubscriptionState = { record: null, pendingStartId: null };

export const subscriptionPersistence: Persistence<SubscriptionState> = {
  version: 1,
  fields: ['record'],
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    subscriptionReceived(state, { payload }: PayloadAction<Subscription>) {
      state.record = payload;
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

export const { pendingStartCleared, startDeferred, subscriptionReceived } =
  subscriptionSlice.actions;

export const selectSubscription = (state: RootState) =>
  state.subscription.record;
export const selectPendingStartId = (state: RootState) =>
  state.subscription.pendingStartId;
export const selectIsEntitled = (state: RootState) =>
  isEntitled(state.subscription.record?.status ?? 'none');
