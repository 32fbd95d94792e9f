// Turns device events into actions.

import type { ListenerContext } from '../../types';
import { checkPermissions } from '../permissions/thunks';
import { STORAGE_FLUSH_INTERVAL_MS } from '../persistence';
import {
  activityVisibilityChanged,
  connectivityChanged,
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
    dispatch(
      tickReceived({ nowMs, wallTimeMs: platform.clock.getWallTimeMs() })
    );
    scheduler.runDueTimers();
    // redux-persist writes on a JavaScript timer, which stalls on a locked phone.
    if (nowMs - lastFlushAtMs >= STORAGE_FLUSH_INTERVAL_MS) {
      lastFlushAtMs = nowMs;
      void flushStorage();
    }
  }

  function handleLateTick(): void {
    if (
      platform.clock.getNowMs() - selectNowMs(getState()) >=
      LATE_TICK_THRESHOLD_MS
    )
      handleTick();
  }

  handleTick();
  dispatch(visibilityChanged(platform.lifecycle.isVisible()));
  platform.ticker.start(handleTick);
  platform.lifecycle.onVisibilityChange(isVisible => {
    handleTick();
    dispatch(visibilityChanged(isVisible));
    // A permission can change in the system settings.
    if (isVisible) void dispatch(checkPermissions());
    void flushStorage();
  });
  platform.lifecycle.onActivityVisibilityChange(isActivityVisible =>
    dispatch(activityVisibilityChanged(isActivityVisible))
  );
  platform.location.onFix(handleLateTick);
  // A press wakes a suspended iPhone, whose last fix would otherwise count as current.
  platform.caneLink.onButton(handleLateTick);
  platform.connectivity.onChange(isOnline =>
    dispatch(connectivityChanged(isOnline))
  );
  platform.screenReader.onEnabledChange(isEnabled =>
    dispatch(screenReaderChanged(isEnabled))
  );
}
