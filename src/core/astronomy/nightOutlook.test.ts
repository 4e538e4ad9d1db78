import { LONGYEARBYEN, PARIS } from '../../../test/support/data/skySites';
import { findNight } from './night';
import { classifyDarkness, listNightHighlights } from './nightOutlook';

test.each([
  ['2027-01-15T14:00+01:00', 'darkFrom', PARIS],
  ['2027-01-15T21:41+01:00', 'darkUntil', PARIS],
  ['2027-01-16T07:30+01:00', 'dawn', PARIS],
  ['2027-06-21T20:00+02:00', 'darkestFrom', PARIS],
  ['2027-06-21T20:00+02:00', 'bright', { lat: 64.15, lon: -21.94 }],
  ['2027-06-21T20:00+02:00', 'midnightSun', LONGYEARBYEN],
  ['2027-06-21T20:00+02:00', 'constant', { lat: -90, lon: 0 }],
])('the darkness at %s is %s at %j', (time, expectedState, location) => {
  const nowMs = Date.parse(time);

  expect(classifyDarkness(findNight(location, nowMs), nowMs).state).toBe(expectedState);
});

function listHighlights(time) {
  return listNightHighlights(PARIS, findNight(PARIS, Date.parse(time)), Date.parse(time));
}

test('omits Mercury, which is lost in twilight', () => {
  expect(listHighlights('2027-01-15T14:00+01:00').map(({ object }) => object.id)).toEqual([
    'moon',
    'venus',
    'jupiter',
    'saturn',
    'mars',
  ]);
});

test('gives no best time for a Moon that has set', () => {
  expect(listHighlights('2027-01-16T03:00+01:00')[0]).toMatchObject({
    object: { id: 'moon' },
    bestTimeMs: null,
  });
});
