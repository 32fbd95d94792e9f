import { expect, it, onTestFinished, vi } from 'vitest';
import { visitInSlices } from '../timeSlices';

it('runs a pending task between two items that each exceed a slice', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const events: string[] = [];
  setImmediate(() => events.push('task'));

  await visitInSlices(['first', 'second'], item => {
    events.push(item);
    vi.advanceTimersByTime(5);
  });

  expect(events).toEqual(['first', 'task', 'second']);
});
