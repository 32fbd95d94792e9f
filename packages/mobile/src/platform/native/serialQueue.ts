/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue() {
  let lastResult: Promise<unknown> = Promise.resolve();

  return function enqueueOperation<Result>(
    operation: () => Promise<Result>
  ): Promise<Result> {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
