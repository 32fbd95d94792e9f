import type { Clock } from '@shoreline/server/src/clock';

export interface DevClock extends Clock {
  /** The clock advances from `nowMs`. */
  setNowMs(nowMs: number): void;
}

/** Returns a running clock that starts at DEV_NOW, or at the system time. */
export function createDevClock(): DevClock {
  const startTime = process.env.DEV_NOW;
  let offsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  if (Number.isNaN(offsetMs)) {
    throw new Error(
      `DEV_NOW must be an ISO 8601 time such as 2025-05-01T08:00:00Z, not "${startTime}".`
    );
  }
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNowMs(nowMs) {
      offsetMs = nowMs - Date.now();
    },
  };
}
