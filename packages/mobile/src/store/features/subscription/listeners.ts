import {
  selectIsOnline,
  selectWallTimeMs,
  tickReceived,
  visibilityChanged,
} from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectIsSignedIn } from '../../core/session/slice';
import type { ListenerContext, RootState } from '../../types';
import {
  selectIsEntitled,
  selectIsRetryNeeded,
  selectSubscription,
} from './slice';
import { refreshSubscription, submitReceipt } from './thunks';

const STALE_REFRESH_INTERVAL_MS = 60_000;

function selectCanRefresh(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsOnline(state);
}

/** A passed expiry does not end the entitlement, since the store may have renewed it. */
function selectIsRecordStale(state: RootState): boolean {
  if (selectIsRetryNeeded(state)) return true;
  const expiresAt = selectSubscription(state)?.expiresAt;
  if (!expiresAt || !selectIsEntitled(state)) return false;
  return Date.parse(expiresAt) <= selectWallTimeMs(state);
}

export function startSubscriptionListeners(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  let lastRefreshAtMs = 0;

  function startRefresh(): void {
    if (!selectCanRefresh(getState())) return;
    lastRefreshAtMs = platform.clock.getNowMs();
    void dispatch(refreshSubscription());
  }

  // Covers launch, sign-in and reconnection.
  watchState(context, selectCanRefresh, startRefresh);
  startListening({
    actionCreator: visibilityChanged,
    effect: ({ payload: isVisible }) => {
      if (isVisible) startRefresh();
    },
  });
  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { nowMs } }) => {
      if (
        nowMs - lastRefreshAtMs >= STALE_REFRESH_INTERVAL_MS &&
        selectIsRecordStale(getState())
      )
        startRefresh();
    },
  });
  // A receipt that is skipped here stays unfinished until the next refresh.
  platform.billing.onReceipt(receipt => {
    if (selectCanRefresh(getState())) void dispatch(submitReceipt(receipt));
  });
}
