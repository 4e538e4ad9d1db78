import { computeScaleBar } from './scaleBar';

test.each([
  [3, 'metric', 200, 'metre'],
  [10, 'metric', 1, 'kilometre'],
  [3, 'imperial', 500, 'foot'],
  [40, 'imperial', 2, 'mile'],
  [0.001, 'metric', 1, 'metre'],
] as const)(
  'at %d m per dp, a %s bar of up to 100 dp shows %d %s',
  (metresPerDp, units, value, unitName) => {
    expect(computeScaleBar(metresPerDp, 100, units)).toMatchObject({ value, unitName });
  },
);

test('the bar is as wide as its distance', () => {
  expect(computeScaleBar(4, 100, 'metric')).toMatchObject({ value: 200, widthDp: 50 });
});
