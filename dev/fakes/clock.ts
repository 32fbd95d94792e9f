import { createEmitter } from './emitter';

const TICK_INTERVAL_MS = 1000;

/** Lets promise callbacks run. Unlike `setTimeout`, it works while timers are frozen. */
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
  let nowMs = startMs;
  return {
    getNowMs: () => nowMs,
    onTick: ticks.subscribe,
    async advanceTime(durationMs: number): Promise<void> {
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += TICK_INTERVAL_MS
      ) {
        nowMs += TICK_INTERVAL_MS;
        ticks.emit();
        await yieldToEventLoop();
      }
    },
    /** Moves the time with no ticks, as when the OS suspends the app. */
    skipTime(durationMs: number): void {
      nowMs += durationMs;
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
