// Turns device events into actions.

import { hasElapsed } from '../../domain/time';
import { selectLocationMode } from '../background/selectors';
import { STORAGE_FLUSH_INTERVAL_MS } from '../persistence';
import type { ListenerContext } from '../types';
import {
  activityVisibilityChanged,
  connectivityChanged,
  fixReceived,
  screenReaderChanged,
  selectNowMs,
  tickReceived,
  visibilityChanged,
} from './slice';

const LATE_TICK_THRESHOLD_MS = 1500;

export function startDeviceListeners({
  dispatch,
  flushStorage,
  getState,
  platform,
  scheduler,
}: ListenerContext): void {
  let lastFlushAtMs = platform.clock.getNowMs();

  function handleTick(): void {
    const nowMs = platform.clock.getNowMs();
    dispatch(tickReceived(nowMs));
    scheduler.runDueTimers();
    // redux-persist writes on a JavaScript timer, which stalls on a locked phone.
    if (hasElapsed(lastFlushAtMs, nowMs, STORAGE_FLUSH_INTERVAL_MS)) {
      lastFlushAtMs = nowMs;
      void flushStorage();
    }
  }

  handleTick();
  dispatch(visibilityChanged(platform.lifecycle.isVisible()));
  platform.ticker.start(handleTick);
  platform.lifecycle.onVisibilityChange(isVisible => {
    handleTick();
    dispatch(visibilityChanged(isVisible));
    void flushStorage();
  });
  platform.lifecycle.onActivityVisibilityChange(isActivityVisible =>
    dispatch(activityVisibilityChanged(isActivityVisible))
  );
  platform.location.onFix(fix => {
    if (
      hasElapsed(
        selectNowMs(getState()),
        platform.clock.getNowMs(),
        LATE_TICK_THRESHOLD_MS
      )
    )
      handleTick();
    // A standby fix can be hundreds of meters out.
    if (selectLocationMode(getState()) === 'navigation')
      dispatch(fixReceived(fix));
  });
  platform.connectivity.onChange(isOnline =>
    dispatch(connectivityChanged(isOnline))
  );
  platform.screenReader.onEnabledChange(isEnabled =>
    dispatch(screenReaderChanged(isEnabled))
  );
}
