/** Also true when `nowMs` is `durationMs` before `sinceMs`, so that a clock that is set back suspends nothing. */
export function hasElapsed(
  sinceMs: number,
  nowMs: number,
  durationMs: number
): boolean {
  return Math.abs(nowMs - sinceMs) >= durationMs;
}

/** Returns how far the clock was set back between the consecutive readings `previousMs` and `nowMs`, or 0. */
export function getClockSetbackMs(previousMs: number, nowMs: number): number {
  return Math.max(0, previousMs - nowMs);
}
