export interface Clock {
  /**
   * The time for timeouts, ages and fix timestamps. It equals the wall time at
   * launch, advances while the phone sleeps, and never decreases.
   */
  getNowMs(): number;
  /** The system time, for timetables and other dates. It can be set back. */
  getWallTimeMs(): number;
}

/** An interval between two readings in which the wall time decreases counts as 0. */
export function createClock(getWallTimeMs: () => number): Clock {
  let lastWallTimeMs = getWallTimeMs();
  let nowMs = lastWallTimeMs;
  return {
    getWallTimeMs,
    getNowMs() {
      const wallTimeMs = getWallTimeMs();
      nowMs += Math.max(0, wallTimeMs - lastWallTimeMs);
      lastWallTimeMs = wallTimeMs;
      return nowMs;
    },
  };
}
