import fc from 'fast-check';

import { completeWork } from '../state/SlicedWork';
import { traceContours } from './traceContours';

function traceHeights(heightsM) {
  const grid = { size: Math.sqrt(heightsM.length), heightsM: Float32Array.from(heightsM) };
  return completeWork(traceContours(grid, 100));
}

test('a slope gives a straight line at the interpolated column', () => {
  expect(traceHeights([90, 130, 90, 130])).toEqual([{ heightM: 100, lines: [[0.25, 0, 0.25, 1]] }]);
});

test('a cell with an unknown corner has no line', () => {
  expect(traceHeights([90, 130, 90, NaN])).toEqual([]);
});

test('every line is closed, or ends on the border at both ends', () => {
  const isOnBorder = (point) => point.some((coordinate) => coordinate === 0 || coordinate === 4);
  const isComplete = (line) =>
    String(line.slice(0, 2)) === String(line.slice(-2)) ||
    (isOnBorder(line.slice(0, 2)) && isOnBorder(line.slice(-2)));
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -200, max: 400 }), { minLength: 25, maxLength: 25 }),
      (heightsM) => traceHeights(heightsM).every(({ lines }) => lines.every(isComplete)),
    ),
    { seed: 1 },
  );
});
