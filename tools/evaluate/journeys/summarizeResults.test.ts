import { isLimitMissed } from '../../report/figures';
import { applyBaseline, createBaseline } from '../baseline';
import { createFigures, describeFailures } from './summarizeResults';

const TRUE_ARRIVAL = { kind: 'arrival', statedRadiusM: 10, errorM: 5, isOnWrongFloor: false };
const FALSE_ARRIVAL = { ...TRUE_ARRIVAL, errorM: 25 };

function createResult(confirmations, isArrivalExpected = true) {
  const id = { seed: 7, familyName: 'target', scenarioIndex: 3 };
  return {
    id,
    tags: ['multipath'],
    isArrivalExpected,
    confirmations,
    distanceRatio: 1,
    questionCount: 0,
  };
}

function summarizeResults(results) {
  return createFigures('target', { minimumSuccessPercent: 99 }, results);
}

function getValue(results, labelPart) {
  return summarizeResults(results).find(({ label }) => label.includes(labelPart)).value;
}

test('does not count a false arrival as a success', () => {
  expect(
    getValue([createResult([TRUE_ARRIVAL]), createResult([FALSE_ARRIVAL])], 'is told so'),
  ).toBe(50);
});

test('leaves a scenario without an expected arrival out of the success rate', () => {
  expect(getValue([createResult([TRUE_ARRIVAL]), createResult([], false)], 'is told so')).toBe(100);
});

test('counts a false confirmation where no arrival is expected', () => {
  expect(getValue([createResult([FALSE_ARRIVAL], false)], 'false confirmation')).toBe(100);
});

test('prints a failure with the arguments that reproduce it', () => {
  expect(describeFailures([createResult([]), createResult([TRUE_ARRIVAL])])).toEqual([
    '--seed 7 --family target --scenario 3: NO ARRIVAL [multipath]',
    'Failures by condition: multipath 1/2',
  ]);
});

test.each([
  {
    change: 'one more failure',
    results: [createResult([TRUE_ARRIVAL]), createResult([])],
    expected: true,
  },
  {
    change: 'a radius 20% larger',
    results: [createResult([{ ...TRUE_ARRIVAL, statedRadiusM: 12 }])],
    expected: true,
  },
  {
    change: 'a radius 10% larger',
    results: [createResult([{ ...TRUE_ARRIVAL, statedRadiusM: 11 }])],
    expected: false,
  },
])('misses the baseline with $change: $expected', ({ results, expected }) => {
  const baseline = createBaseline(summarizeResults([createResult([TRUE_ARRIVAL])]));

  expect(applyBaseline(summarizeResults(results), baseline).some(isLimitMissed)).toBe(expected);
});
