// Delays that are driven by the native tick, since `setTimeout` stalls on a locked Android phone.

import type { Clock } from '../platform/clock';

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
        if (clock.getNowMs() - timer.startedAtMs < timer.delayMs) continue;
        timers.delete(timer);
        timer.resolve();
      }
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
