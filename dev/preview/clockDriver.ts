import type { FakeClock } from '../fakes/clock';
import { createObservableValue } from '../fakes/emitter';
import { devApi } from './devApi';

const POLL_INTERVAL_MS = 100;
/** A longer backlog, as after the computer sleeps, is skipped instead of replayed. */
const MAX_BACKLOG_MS = 60_000;

/** Advances `clock` in real time until `signal` aborts. Returns the speed, in simulated seconds per real second. */
export function startClockDriver(
  clock: FakeClock,
  initialSpeed: number,
  signal: AbortSignal
) {
  const speed = createObservableValue(initialSpeed);
  let lastPollAtMs = Date.now();
  let backlogMs = 0;

  async function advanceClock(): Promise<void> {
    const pollAtMs = Date.now();
    backlogMs += (pollAtMs - lastPollAtMs) * speed.getValue();
    lastPollAtMs = pollAtMs;
    const durationMs = backlogMs - (backlogMs % 1000);
    backlogMs -= durationMs;

    if (durationMs > MAX_BACKLOG_MS) clock.skipTime(durationMs);
    else await clock.advanceTime(durationMs);
    // At high speed, time spent rendering does not count, so that the backlog cannot grow.
    if (speed.getValue() > 1) lastPollAtMs = Date.now();
    if (!signal.aborted) setTimeout(advanceClock, POLL_INTERVAL_MS);
  }

  // The next page load starts from the API's clock.
  window.addEventListener(
    'pagehide',
    () => {
      void devApi.put(
        '/clock',
        { nowMs: clock.getWallTimeMs() },
        { adapter: 'fetch', fetchOptions: { keepalive: true } }
      );
    },
    { signal }
  );
  void advanceClock();
  return speed;
}
