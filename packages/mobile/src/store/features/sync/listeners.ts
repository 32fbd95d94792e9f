import { isAnyOf } from '@reduxjs/toolkit';
import { createSettingsPatch } from '@shoreline/shared';
import { getRetryDelayMs } from '../../../domain/sync/backoff';
import {
  selectIsOnline,
  selectIsVisible,
  tickReceived,
} from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectIsSignedIn } from '../../core/session/slice';
import {
  accountSettingsChanged,
  selectAccountSettings,
} from '../../core/settings/slice';
import type { ListenerContext, RootState } from '../../types';
import {
  changeQueued,
  selectHasUnsyncedChanges,
  selectSyncFailureCount,
  syncRequested,
} from './slice';
import { queueChange, syncNextBatch } from './thunks';

const POLL_INTERVAL_MS = 5 * 60_000;

/** In the background, the app sends changes but does not poll. */
function selectCanSync(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    selectIsOnline(state) &&
    (selectIsVisible(state) || selectHasUnsyncedChanges(state))
  );
}

function selectNextRequestDelayMs(state: RootState): number {
  const failureCount = selectSyncFailureCount(state);
  if (failureCount > 0) return getRetryDelayMs(failureCount);
  return selectHasUnsyncedChanges(state) ? 0 : POLL_INTERVAL_MS;
}

/** Keeps at most one request in flight, so that snapshots arrive in order. */
function scheduleRequests(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  let isRequestInFlight = false;
  let isImmediateRequestDue = false;
  let lastResponseAtMs = 0;

  function isRequestDue(): boolean {
    return (
      isImmediateRequestDue ||
      platform.clock.getNowMs() - lastResponseAtMs >=
        selectNextRequestDelayMs(getState())
    );
  }

  async function sendDueRequests(): Promise<void> {
    while (!isRequestInFlight && selectCanSync(getState()) && isRequestDue()) {
      isImmediateRequestDue = false;
      isRequestInFlight = true;
      await dispatch(syncNextBatch());
      isRequestInFlight = false;
      lastResponseAtMs = platform.clock.getNowMs();
    }
  }

  function sendImmediateRequest(): void {
    isImmediateRequestDue = true;
    sendDueRequests().catch(platform.crashReporter.reportError);
  }

  startListening({ actionCreator: tickReceived, effect: sendDueRequests });
  startListening({
    matcher: isAnyOf(changeQueued, syncRequested),
    effect: sendImmediateRequest,
  });
  watchState(context, selectCanSync, canSync => {
    if (canSync) sendImmediateRequest();
  });
}

export function startSyncListeners(context: ListenerContext): void {
  context.startListening({
    actionCreator: accountSettingsChanged,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const patch = createSettingsPatch(
        selectAccountSettings(getOriginalState()),
        selectAccountSettings(getState())
      );
      if (patch) dispatch(queueChange({ type: 'changeSettings', patch }));
    },
  });
  scheduleRequests(context);
}
