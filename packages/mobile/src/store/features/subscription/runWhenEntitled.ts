import { nanoid } from '@reduxjs/toolkit';
import { joinSentences } from '../../../domain/speech/speechText';
import { selectIsVisible } from '../../core/device/slice';
import { waitForState } from '../../core/observeState';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk, RootState } from '../../types';
import {
  pendingStartCleared,
  selectIsEntitled,
  selectIsRefreshing,
  selectPendingStartId,
  selectSubscription,
  startDeferred,
} from './slice';

/** After this, the Subscription page opens. It shows no offer until the status is known. */
const REFRESH_TIMEOUT_MS = 3000;
/** A purchase that is approved hours later must not start a journey. */
const PURCHASE_TIMEOUT_MS = 10 * 60_000;

function openSubscriptionPage(): AppThunk {
  return (dispatch, getState, { navigator, t }) => {
    navigator.openScreen('Subscription');
    if (selectIsVisible(getState())) return;
    const text = selectSubscription(getState())
      ? t('journey.subscriptionNeeded')
      : t('subscription.unknown.spoken');
    dispatch(speakText({ text, priority: 'answer' }));
  };
}

/** Answers a request on the Subscription page itself, which must not replace the start that opened it. */
function explainSubscriptionPage(): AppThunk {
  return (dispatch, getState, { t }) => {
    const text = joinSentences([
      t(
        selectSubscription(getState())
          ? 'subscription.needed'
          : 'subscription.unknown.spoken'
      ),
      selectPendingStartId(getState()) && t('subscription.startStillPending'),
    ]);
    dispatch(speakText({ text, priority: 'answer', key: 'subscription' }));
  };
}

/** Resolves to false when the page closes, another start replaces this one, or the wait times out. */
function waitForEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { navigator }) => {
    if (navigator.getScreenName() === 'Subscription') {
      dispatch(explainSubscriptionPage());
      return false;
    }
    const startId = nanoid();
    const isCancelled = (state: RootState) =>
      selectPendingStartId(state) !== startId;
    const isSettled = (state: RootState) =>
      selectIsEntitled(state) || isCancelled(state);

    dispatch(startDeferred(startId));
    if (selectIsRefreshing(getState()))
      await dispatch(
        waitForState(state => !selectIsRefreshing(state), REFRESH_TIMEOUT_MS)
      );
    const isPageNeeded = !isSettled(getState());
    if (isPageNeeded) {
      dispatch(openSubscriptionPage());
      await dispatch(waitForState(isSettled, PURCHASE_TIMEOUT_MS));
    }
    if (isCancelled(getState())) return false;

    dispatch(pendingStartCleared());
    const isEntitled = selectIsEntitled(getState());
    if (isEntitled && isPageNeeded) navigator.goBack();
    return isEntitled;
  };
}

/**
 * The app's one subscription gate. Dispatches `startFeature` synchronously when the user is
 * entitled. Otherwise it opens the Subscription page, and dispatches it after a purchase there.
 */
export function runWhenEntitled(
  startFeature: AppThunk<unknown>
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsEntitled(getState()) || (await dispatch(waitForEntitlement())))
      await dispatch(startFeature);
  };
}
