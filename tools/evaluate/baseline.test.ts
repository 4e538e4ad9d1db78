import { isLimitMissed } from '../report/figures';
import { applyBaseline, createBaseline } from './baseline';

function listMissedLabels(figures, baseline) {
  return applyBaseline(figures, baseline)
    .filter(isLimitMissed)
    .map(({ label }) => label);
}

test.each([
  ['a higher value without a target', { value: 5.006 }],
  ['a higher value that meets its maximum', { value: 6, maximum: 7 }],
  ['a lower value that meets its minimum', { value: 4, minimum: 3 }],
  ['a lower value where higher is better', { value: 4.994, isHigherBetter: true }],
  ['NaN', { value: NaN }],
])('the comparison fails for %s', (_name, fields) => {
  expect(listMissedLabels([{ label: 'score', ...fields }], { score: 5 })).toEqual(['score']);
});

test.each([
  ['a lower value without a target', { value: 4 }],
  ['a higher value that has a minimum', { value: 6, minimum: 3 }],
  ['an unchanged value that misses its target', { value: 5, maximum: 4 }],
  ['a value 0.08% higher', { value: 5.004 }],
  ['a value 0.08% lower where higher is better', { value: 4.996, isHigherBetter: true }],
])('the comparison passes for %s', (_name, fields) => {
  expect(listMissedLabels([{ label: 'score', ...fields }], { score: 5 })).toEqual([]);
});

test('the comparison fails for a recorded figure that the suite omits', () => {
  expect(listMissedLabels([], { score: 5 })).toEqual(['score (missing)']);
});

test('the comparison fails for a figure that is not recorded', () => {
  expect(listMissedLabels([{ label: 'score', value: 5 }], {})).toEqual(['score']);
});

test('a baseline distinguishes one label in two units', () => {
  const figures = ['m', '%'].map((unit, value) => ({ label: 'error', value, unit }));

  expect(createBaseline(figures)).toEqual({ 'error [m]': 0, 'error [%]': 1 });
});

test("a baseline omits the peers' figures", () => {
  const figures = [
    { label: 'app', value: 2 },
    { label: 'peer', value: 3, isPeer: true },
  ];

  expect(createBaseline(figures)).toEqual({ app: 2 });
});

test.each([
  ['NaN', [{ label: 'score', value: NaN }], 'must be finite'],
  ['no figure', [], 'no figure'],
  ['a repeated label', [1, 2].map((value) => ({ label: 'score', value })), 'Two figures'],
])('refuses to record %s', (_name, figures, expected) => {
  expect(() => createBaseline(figures)).toThrow(expected);
});
