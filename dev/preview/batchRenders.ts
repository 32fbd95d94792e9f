// A test replays minutes at once, and rendering every second would dominate its duration.

import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import type { FakeClock } from '../fakes/clock';
import { createEmitter } from '../fakes/emitter';

const MAX_BATCH_TICK_COUNT = 20;

/** Returns `runtime` with a store that notifies React after MAX_BATCH_TICK_COUNT ticks, or after a frame with no tick. */
export function batchRenders(
  runtime: AppRuntime,
  clock: FakeClock
): AppRuntime {
  const changes = createEmitter();
  let tickCount = 0;

  function scheduleFlush(): void {
    const previousTickCount = tickCount;
    requestAnimationFrame(() => {
      if (tickCount > previousTickCount && tickCount < MAX_BATCH_TICK_COUNT) {
        scheduleFlush();
        return;
      }
      tickCount = 0;
      changes.emit();
    });
  }

  clock.onTick(() => {
    tickCount += 1;
    if (tickCount === 1) scheduleFlush();
  });
  runtime.store.subscribe(() => {
    if (tickCount === 0) changes.emit();
  });

  return {
    ...runtime,
    store: { ...runtime.store, subscribe: changes.subscribe },
  };
}
