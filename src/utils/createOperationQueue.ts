/** Returns a function that runs each operation after the earlier ones have settled. */
export function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
