// Delays that are driven by the native tick, since `setTimeout` stalls on a locked Android phone.

import { hasElapsed } from '../domain/time';
import type { Clock } from '../platform/system';

interface Timer {
  startedAtMs: number;
  delayMs: number;
  resolve: () => void;
}

export function createScheduler(clock: Clock) {
  const timers = new Set<Timer>();
  return {
    /** Resolves on the first tick at or after `delayMs`. */
    waitForDelay(delayMs: number): Promise<void> {
      return new Promise(resolve =>
        timers.add({ startedAtMs: clock.getNowMs(), delayMs, resolve })
      );
    },
    runDueTimers(): void {
      for (const timer of timers) {
        if (!hasElapsed(timer.startedAtMs, clock.getNowMs(), timer.delayMs))
          continue;
        timers.delete(timer);
        timer.resolve();
      }
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
