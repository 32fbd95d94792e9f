import { expect, it } from 'vitest';
import { getDefaultBudgetMb, getDefaultThreadCount } from '../defaultLimits';

const SMALL_MACHINE = { coreCount: 2, memoryMb: 2100, heapLimitMb: 1100 };

it.each([
  { coreCount: 2, memoryMb: 1000, expected: 1 },
  { coreCount: 16, memoryMb: 2100, expected: 1 },
  { coreCount: 2, memoryMb: 16_000, expected: 2 },
  { coreCount: 16, memoryMb: 64_000, expected: 6 },
])(
  'gives $coreCount cores with $memoryMb MB $expected threads',
  ({ expected, ...limits }) => {
    expect(getDefaultThreadCount({ ...SMALL_MACHINE, ...limits })).toBe(
      expected
    );
  }
);

it.each([
  [1, 550],
  [2, 400],
  [9, 0],
])(
  'subtracts the memory of %i threads, for a budget of %i MB',
  (threadCount, expected) => {
    expect(getDefaultBudgetMb(threadCount, SMALL_MACHINE)).toBe(expected);
  }
);

it('limits the budget to half of the heap of one thread', () => {
  const machine = { coreCount: 8, memoryMb: 64_000, heapLimitMb: 4000 };

  expect(getDefaultBudgetMb(7, machine)).toBe(2000);
});
