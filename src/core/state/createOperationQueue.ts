export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in call order. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    // The caller receives the rejection through `result`; later operations still run.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
