/** Also true when `nowMs` is `durationMs` before `sinceMs`, so that a clock that is set back suspends nothing. */
export function hasElapsed(
  sinceMs: number,
  nowMs: number,
  durationMs: number
): boolean {
  return Math.abs(nowMs - sinceMs) >= durationMs;
}
