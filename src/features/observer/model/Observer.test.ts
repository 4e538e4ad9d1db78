import { LUXOR, PARIS } from '../../../../test/support/data/skySites';
import { selectObserver } from './Observer';

const INPUTS = {
  priority: 'chosenPlace',
  chosenPlace: null,
  knownPosition: { ...PARIS, ellipsoidHeightM: null, unixTimeMs: 1000 },
  hasCurrentFix: false,
  deviceTimeZone: 'Asia/Tokyo',
};

test('has no observer without a position or a chosen place', () => {
  expect(selectObserver({ ...INPUTS, knownPosition: null })).toBeNull();
});

test('a current fix has the time zone of the device', () => {
  expect(selectObserver({ ...INPUTS, hasCurrentFix: true })).toMatchObject({
    source: 'current',
    timeZone: 'Asia/Tokyo',
  });
});

test('a last known position has the time zone of its place', () => {
  expect(selectObserver(INPUTS)).toMatchObject({ source: 'lastKnown', timeZone: 'Europe/Paris' });
});

test.each([
  { priority: 'chosenPlace', hasCurrentFix: true, unixTimeMs: 0, expected: 'chosen' },
  { priority: 'currentFix', hasCurrentFix: true, unixTimeMs: 2000, expected: 'current' },
  { priority: 'currentFix', hasCurrentFix: false, unixTimeMs: 2000, expected: 'chosen' },
  { priority: 'currentFix', hasCurrentFix: false, unixTimeMs: 0, expected: 'lastKnown' },
])(
  'priority $priority, fix $hasCurrentFix and a choice at $unixTimeMs ms select $expected',
  ({ priority, hasCurrentFix, unixTimeMs, expected }) => {
    const chosenPlace = { ...LUXOR, name: 'Luxor', unixTimeMs };

    expect(selectObserver({ ...INPUTS, priority, hasCurrentFix, chosenPlace }).source).toBe(
      expected,
    );
  },
);

test.each([
  { purpose: 'position', priority: 'chosenPlace', unixTimeMs: 0, expected: 'lastKnown' },
  { purpose: 'position', priority: 'chosenPlace', unixTimeMs: 2000, expected: 'chosen' },
  { purpose: 'position', priority: 'currentFix', unixTimeMs: 2000, expected: 'chosen' },
  { purpose: 'planning', priority: 'chosenPlace', unixTimeMs: 0, expected: 'chosen' },
  { purpose: 'planning', priority: 'currentFix', unixTimeMs: 2000, expected: 'lastKnown' },
])(
  'a $purpose place of $unixTimeMs ms, a fix of 1000 ms and priority $priority select $expected',
  ({ purpose, priority, unixTimeMs, expected }) => {
    const chosenPlace = { ...LUXOR, name: 'Luxor', purpose, unixTimeMs };

    expect(selectObserver({ ...INPUTS, priority, chosenPlace }).source).toBe(expected);
  },
);
