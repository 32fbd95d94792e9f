import { nanoid } from '@reduxjs/toolkit';
import { selectIsVisible } from '../device/slice';
import { speakText } from '../speech/thunks';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForState';
import {
  pendingStartCleared,
  selectIsEntitled,
  selectPendingStartId,
  startDeferred,
} from './slice';

/**
 * The app's one subscription gate. Dispatches `startFeature` synchronously when the user is
 * entitled. Otherwise it opens the Subscription page, and dispatches it after a purchase there.
 */
export function runWhenEntitled(
  startFeature: AppThunk<unknown>
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { navigator, t }) => {
    if (!selectIsEntitled(getState())) {
      const startId = nanoid();
      dispatch(startDeferred(startId));
      navigator.openScreen('Subscription');
      if (!selectIsVisible(getState())) {
        dispatch(
          speakText({
            text: t('journey.subscriptionNeeded'),
            priority: 'answer',
          })
        );
      }
      await dispatch(
        waitForState(
          state =>
            selectIsEntitled(state) || selectPendingStartId(state) !== startId
        )
      );
      if (selectPendingStartId(getState()) !== startId) return;
      dispatch(pendingStartCleared());
      navigator.goBack();
    }
    await dispatch(startFeature);
  };
}
