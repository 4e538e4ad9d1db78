import { PositionSourceSelector } from './PositionSourceSelector';

/** Returns the source after one solution a second with each of `accuraciesM`. */
function selectLastSource(accuraciesM, { fixType = 'single', systemFix = { accuracyM: 5 } } = {}) {
  const selector = new PositionSourceSelector();
  return accuraciesM
    .map((accuracyM, index) =>
      selector.selectSource(accuracyM && { accuracyM, fixType }, systemFix, index * 1000),
    )
    .at(-1);
}

test('keeps the system fix when the engine is only slightly more accurate', () => {
  expect(selectLastSource(Array(60).fill(4.8))).toBe('system');
});

test.each([
  [9, 'system'],
  [10, 'engine'],
])('after %d s of a clear advantage, selects the %s', (durationS, expected) => {
  expect(selectLastSource(Array(durationS + 1).fill(3))).toBe(expected);
});

test.each([
  ['a worse solution', 6],
  ['an epoch without a solution', null],
])('restarts the delay after %s', (_name, accuracyM) => {
  expect(selectLastSource([...Array(8).fill(3), accuracyM, ...Array(8).fill(3)])).toBe('system');
});

test('selects a corrected solution without a delay', () => {
  expect(selectLastSource([0.5], { fixType: 'float' })).toBe('engine');
});

test('selects any solution when there is no system fix', () => {
  expect(selectLastSource([30], { systemFix: null })).toBe('engine');
});
