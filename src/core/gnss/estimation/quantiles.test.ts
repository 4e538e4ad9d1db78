import { selectQuantile } from './quantiles';

/** Of 1 to 60 values in no order, with repeats. */
const ARRAYS = Array.from({ length: 60 }, (_array, arrayIndex) =>
  Array.from(
    { length: arrayIndex + 1 },
    (_value, index) => Math.round(10 * Math.sin(index * index + arrayIndex)) + 10,
  ),
);

test.each([0, 0.5, 0.75, 1])(
  'equals the element at fraction %d of the sorted values',
  (fraction) => {
    const expectedValues = ARRAYS.map(
      (values) => [...values].sort((a, b) => a - b)[Math.floor(fraction * (values.length - 1))],
    );
    expect(ARRAYS.map((values) => selectQuantile(values, fraction))).toEqual(expectedValues);
  },
);

test('does not modify its input', () => {
  const values = [3, 1, 2];
  selectQuantile(values, 0.5);
  expect(values).toEqual([3, 1, 2]);
});

test.each([[[]], [[NaN, NaN, NaN]]])('is NaN for %p', (values) => {
  expect(selectQuantile(values, 0.5)).toBeNaN();
});
