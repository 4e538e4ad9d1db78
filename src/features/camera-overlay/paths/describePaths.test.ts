import { Body, Observer, SearchAltitude } from 'astronomy-engine';

import { startRuntime } from '../../../../test/support/startRuntime';
import { computeDailyPath } from '../../../core/terrain/DailyPath';
import { HORIZON_RAY_COUNT } from '../../../core/terrain/Horizon';
import { describePaths } from './describePaths';
import { listPathLabels } from './pathLabels';

const INNSBRUCK = { lat: 47.27, lon: 11.39 };
const DAY = {
  startTimeMs: Date.parse('2027-01-15T00:00+01:00'),
  endTimeMs: Date.parse('2027-01-16T00:00+01:00'),
};

function createHorizon(altitudeDeg, upperBoundDeg = altitudeDeg) {
  return {
    altitudesDeg: new Float32Array(HORIZON_RAY_COUNT).fill(altitudeDeg),
    upperBoundsDeg: new Float32Array(HORIZON_RAY_COUNT).fill(upperBoundDeg),
  };
}

let format;
beforeEach(async () => {
  const { runtime } = await startRuntime();
  format = {
    localization: runtime.localization.getValue(),
    timeZone: 'Europe/Vienna',
    isPositionExact: true,
  };
});

function describeSun(horizon, viewAzimuthDeg, changes = {}) {
  return describePaths([computeDailyPath('sun', INNSBRUCK, DAY, horizon)], viewAzimuthDeg, {
    ...format,
    ...changes,
  });
}

test('the upper limb meets a ridge within 5 s of an independent search', () => {
  // At 10°, refraction is 0.09°. The Sun's radius is 0.27°.
  const observer = new Observer(INNSBRUCK.lat, INNSBRUCK.lon, 0);
  const expected = SearchAltitude(Body.Sun, observer, -1, new Date(DAY.startTimeMs), 1, 9.64);

  const { crossings } = computeDailyPath('sun', INNSBRUCK, DAY, createHorizon(10));

  expect(Math.abs(crossings[1].timeMs - expected.date.getTime())).toBeLessThan(5000);
});

test.each([
  { viewAzimuthDeg: 100, expected: 'Sun clears the ridge' },
  { viewAzimuthDeg: 250, expected: 'Sun behind the ridge' },
])('describes the crossing nearest to azimuth $viewAzimuthDeg', ({ viewAzimuthDeg, expected }) => {
  expect(describeSun(createHorizon(10), viewAzimuthDeg).title).toBe(expected);
});

test('lists both intervals of a day on which a peak hides the Sun at noon', () => {
  const horizon = createHorizon(10);
  horizon.altitudesDeg.fill(40, 700, 740);

  expect(describeSun(horizon, 250).captions[1]).toMatch(
    /^Direct sun 09:\d\d–12:\d\d, 12:\d\d–15:\d\d$/,
  );
});

test('gives no end time for a Moon that stays in view past midnight', () => {
  const path = computeDailyPath('moon', INNSBRUCK, DAY, createHorizon(1));

  expect(describePaths([path], 70, format).captions[1]).toMatch(/^In view .*from 1\d:\d\d$/);
});

test('reports a day on which the Sun stays behind the ridge', () => {
  expect(describeSun(createHorizon(30), 180).title).toBe('The Sun stays hidden all day');
});

test.each([
  { name: 'no terrain', horizon: null },
  { name: 'an unknown skyline', horizon: createHorizon(2, 8) },
])('gives only the level sunset with $name', ({ horizon }) => {
  expect(describeSun(horizon, 250)).toMatchObject({
    title: 'Sunset',
    time: { text: '16:51' },
    captions: [expect.stringContaining('level horizon')],
  });
});

test('marks a ridge time from an inexact position', () => {
  expect(describeSun(createHorizon(10), 250, { isPositionExact: false }).time.text).toMatch(
    /^~15:/,
  );
});

test('labels only the hours at which the Sun is above the ridge', () => {
  const labels = listPathLabels(computeDailyPath('sun', INNSBRUCK, DAY, createHorizon(20)), format);

  expect(labels.filter(({ direction }) => direction === null).map(({ text }) => text)).toEqual([
    '12:00',
    '13:00',
  ]);
});
