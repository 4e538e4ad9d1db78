import type { Simulator } from '../simulator/Simulator';

export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations in call order, and rejects those that start after the app was terminated. */
export function createStorageQueue(simulator: Simulator, resourceName: string): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isTerminated = false;
  simulator.resources.trackResource(resourceName, () => {
    isTerminated = true;
  });

  return (operation) => {
    const result = lastOperation.then(() => {
      if (isTerminated) {
        throw new Error(`${resourceName} is closed: the app was terminated or restarted`);
      }
      return operation();
    });
    // The caller receives the rejection through `result`; it must not block later operations.
    lastOperation = result.catch(() => {});
    return result;
  };
}
