import { selectQuantile } from './selectQuantile';

/**
 * The lower median, or NaN for no `values`. Unlike the mean of the two middle values, it lies in one
 * of two distant clusters, never between them.
 */
export function selectMedian(values: readonly number[]): number {
  return selectQuantile(values, 0.5);
}
