import { ORRERY_PLANET_IDS } from '../../../core/astronomy/ephemeris';
import { computeOrreryScene } from './orreryScene';

function computeScene(date, size = 366) {
  return computeOrreryScene(Date.parse(date), size, ORRERY_PLANET_IDS, []);
}

test.each(['2000-01-01', '2027-01-15', '2060-12-31'])('labels every planet on %s', (date) => {
  expect(computeScene(date).labels.map(({ request }) => request.id)).toEqual(ORRERY_PLANET_IDS);
});

test('labels every planet in each month of ten years on a phone of 320 × 568 dp', () => {
  const labelCounts = Array.from(
    { length: 120 },
    (_, monthIndex) =>
      computeScene(new Date(Date.UTC(2027, monthIndex, 15)).toISOString(), 222).labels.length,
  );

  expect(new Set(labelCounts)).toEqual(new Set([8]));
});

test('the Earth moves counterclockwise, from the right in September to the top in December', () => {
  const [september, december] = ['2000-09-22', '2000-12-21'].map(
    (date) => computeScene(date).positions[ORRERY_PLANET_IDS.indexOf('earth')],
  );

  expect(september.x).toBeGreaterThan(0);
  expect(december.y).toBeCloseTo(-september.x, 1);
});
