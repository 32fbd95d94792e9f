import { createClock } from '../clock';

/** Returns `getNowMs()` at each of `wallTimesMs`, for a clock created at wall time 5000. */
function readClock(wallTimesMs: number[]): number[] {
  let currentWallTimeMs = 5000;
  const clock = createClock(() => currentWallTimeMs);
  return wallTimesMs.map(wallTimeMs => {
    currentWallTimeMs = wallTimeMs;
    return clock.getNowMs();
  });
}

it('equals the wall time while the wall time increases', () => {
  expect(readClock([5000, 6000, 90_000])).toEqual([5000, 6000, 90_000]);
});

it('continues from its last value after the wall time decreases', () => {
  expect(readClock([6000, 1000, 2000])).toEqual([6000, 6000, 7000]);
});
