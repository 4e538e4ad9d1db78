import {
  createOperationQueue,
  type EnqueueOperation,
} from '../../../src/core/state/createOperationQueue';
import type { Simulator } from '../../simulator/Simulator';

/** Runs operations in call order, and rejects those that start after the app was terminated. */
export function createStorageQueue(simulator: Simulator, resourceName: string): EnqueueOperation {
  const enqueueOperation = createOperationQueue();
  let isTerminated = false;
  simulator.resources.trackResource(resourceName, () => {
    isTerminated = true;
  });

  return (operation) =>
    enqueueOperation(() => {
      if (isTerminated) {
        throw new Error(`${resourceName} is closed: the app was terminated or restarted`);
      }
      return operation();
    });
}
