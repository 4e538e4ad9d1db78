/**
 * The value at `fraction` of the sorted `values`, rounded down to an element, or NaN for no `values`.
 * Quickselect (Hoare, 1961) takes linear time, and an epoch needs dozens of medians.
 */
export function selectQuantile(values: readonly number[], fraction: number): number {
  const elements = values.slice();
  const targetIndex = Math.floor(fraction * (elements.length - 1));
  let startIndex = 0;
  let endIndex = elements.length - 1;
  while (startIndex < endIndex) {
    // Moves the smaller elements to the left of the pivot and the larger ones to its right.
    const pivot = elements[targetIndex];
    let leftIndex = startIndex;
    let rightIndex = endIndex;
    while (leftIndex <= rightIndex) {
      while (elements[leftIndex] < pivot) {
        leftIndex++;
      }
      while (elements[rightIndex] > pivot) {
        rightIndex--;
      }
      if (leftIndex <= rightIndex) {
        const leftElement = elements[leftIndex];
        elements[leftIndex++] = elements[rightIndex];
        elements[rightIndex--] = leftElement;
      }
    }
    if (rightIndex < targetIndex) {
      startIndex = leftIndex;
    }
    if (leftIndex > targetIndex) {
      endIndex = rightIndex;
    }
  }
  return elements[targetIndex] ?? NaN;
}

/**
 * The lower median, or NaN for no `values`. Unlike the mean of the two middle values, it lies in one
 * of two distant clusters, never between them.
 */
export function selectMedian(values: readonly number[]): number {
  return selectQuantile(values, 0.5);
}
