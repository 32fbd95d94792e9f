import { createSerialQueue } from '../serialQueue';

/**
 * Limits `write` to one call in flight and one waiting value. A newer value is
 * merged into the waiting one, and both callers share the result of that write.
 */
export function createCoalescingWriter<Value>(
  write: (value: Value) => Promise<void>,
  mergeValues = (_waitingValue: Value, newValue: Value) => newValue
): (value: Value) => Promise<void> {
  const enqueue = createSerialQueue();
  let waitingValue: Value;
  let waitingWrite: Promise<void> | null = null;

  return value => {
    waitingValue = waitingWrite ? mergeValues(waitingValue, value) : value;
    waitingWrite ??= enqueue(() => {
      waitingWrite = null;
      return write(waitingValue);
    });
    return waitingWrite;
  };
}
