import {
  selectIsOnline,
  selectIsVisible,
  tickReceived,
} from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import {
  lastSessionDiscarded,
  selectIsDeletionUnconfirmed,
  selectIsSignedIn,
  selectLastSession,
  selectUser,
  sessionEnded,
} from '../../core/session/slice';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk, ListenerContext } from '../../types';
import { checkAccountStatus } from './deletion';
import {
  clearSessionData,
  revokeQueuedTokens,
  selectHasOpenJourney,
} from './thunks';

const UNSENT_EDIT_LIFETIME_MS = 30 * 24 * 60 * 60_000;
const RECONCILE_INTERVAL_MS = 60_000;

/** Sends what an ended session or an unconfirmed deletion has left open. */
function reconcileWithServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { t }) => {
    await dispatch(revokeQueuedTokens());
    const wasUnconfirmed = selectIsDeletionUnconfirmed(getState());
    const isCheckNeeded =
      wasUnconfirmed ||
      (selectLastSession(getState()) && selectIsVisible(getState()));
    if (!isCheckNeeded) return;
    await dispatch(checkAccountStatus());
    const hasOutcome =
      wasUnconfirmed && !selectIsDeletionUnconfirmed(getState());
    // Welcome reports every other outcome.
    if (hasOutcome && selectIsSignedIn(getState()))
      dispatch(
        speakText({
          text: t('auth.sessionEnd.deletionFailed.title'),
          priority: 'status',
        })
      );
  };
}

export function startAccountListeners(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  let lastRunAtMs = 0;

  function reconcileAccount(): void {
    lastRunAtMs = platform.clock.getNowMs();
    const lastSession = selectLastSession(getState());
    if (
      lastSession &&
      platform.clock.getWallTimeMs() - lastSession.endedAtMs >=
        UNSENT_EDIT_LIFETIME_MS
    )
      dispatch(lastSessionDiscarded());
    if (selectIsOnline(getState())) void dispatch(reconcileWithServer());
  }

  watchState(
    context,
    state => !selectUser(state) && !selectHasOpenJourney(state),
    isSessionOver => isSessionOver && dispatch(clearSessionData())
  );
  // Covers launch and reconnection.
  watchState(context, selectIsOnline, reconcileAccount);
  startListening({ actionCreator: sessionEnded, effect: reconcileAccount });
  startListening({
    actionCreator: tickReceived,
    effect: ({ payload: { nowMs } }) => {
      if (nowMs - lastRunAtMs >= RECONCILE_INTERVAL_MS) reconcileAccount();
    },
  });
}
