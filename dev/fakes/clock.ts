import { createClock } from '@shoreline/mobile/src/platform/clock';
import { createEmitter } from './emitter';

const TICK_INTERVAL_MS = 1000;

/** Yields to pending promise callbacks. Unlike `setTimeout`, it resolves under fake timers. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** A clock that moves only through `advanceTime`, one second at a time. */
export function createFakeClock(startMs: number) {
  const ticks = createEmitter();
  let wallTimeMs = startMs;
  return {
    ...createClock(() => wallTimeMs),
    onTick: ticks.subscribe,
    async advanceTime(durationMs: number): Promise<void> {
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += TICK_INTERVAL_MS
      ) {
        wallTimeMs += TICK_INTERVAL_MS;
        ticks.emit();
        await yieldToEventLoop();
      }
    },
    /** Changes the wall time with no ticks, as when the OS suspends the app or the user sets the clock. */
    skipTime(durationMs: number): void {
      wallTimeMs += durationMs;
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
