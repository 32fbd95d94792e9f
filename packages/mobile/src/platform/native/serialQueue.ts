/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue() {
  let lastResult: Promise<void> = Promise.resolve();

  return function enqueueOperation(
    operation: () => Promise<void>
  ): Promise<void> {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
}
