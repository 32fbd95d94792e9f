// A test replays minutes at once, and rendering every second would dominate its duration.

import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import type { FakeClock } from './clock';
import { createEmitter } from './emitter';
import type { Simulation } from './simulation';

const BATCH_TICK_COUNT = 30;

/** While the returned `simulation` advances time, the returned `runtime` notifies React only every BATCH_TICK_COUNT ticks and at the end. */
export function batchRenders(
  runtime: AppRuntime,
  simulation: Simulation,
  clock: FakeClock
): { runtime: AppRuntime; simulation: Simulation } {
  const changes = createEmitter();
  let isBatching = false;
  let tickCount = 0;

  runtime.store.subscribe(() => {
    if (!isBatching) changes.emit();
  });
  clock.onTick(() => {
    tickCount += 1;
    if (tickCount % BATCH_TICK_COUNT === 0) changes.emit();
  });

  function wrapInBatch<Args extends unknown[]>(
    operation: (...args: Args) => Promise<void>
  ) {
    return async (...args: Args): Promise<void> => {
      isBatching = true;
      tickCount = 0;
      await operation(...args).finally(() => {
        isBatching = false;
        changes.emit();
      });
    };
  }

  return {
    runtime: {
      ...runtime,
      store: { ...runtime.store, subscribe: changes.subscribe },
    },
    simulation: {
      ...simulation,
      advanceSeconds: wrapInBatch(simulation.advanceSeconds),
      advanceUntil: wrapInBatch(simulation.advanceUntil),
      finishSpeech: wrapInBatch(simulation.finishSpeech),
      walkPath: wrapInBatch(simulation.walkPath),
    },
  };
}
