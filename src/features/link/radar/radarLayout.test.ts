import { computePolarPoint } from '../../../ui/instruments/polarGeometry';
import { selectRangeM, spreadPins } from './radarLayout';

const LIMITS = { spacing: 36, minimumRadius: 36, maximumRadius: 108 };

test.each([
  [0, 'metric', 30],
  [30, 'metric', 30],
  [31, 'metric', 60],
  [120, 'metric', 150],
  [420, 'metric', 600],
  [80, 'imperial', 91.44],
])('contains %i m in the %s range of %f m', (distanceM, units, expected) => {
  expect(selectRangeM(distanceM, units)).toBeCloseTo(expected);
});

test('leaves a pin without neighbours at its position', () => {
  expect(spreadPins([{ trueBearingDeg: 40, radius: 70 }], LIMITS)).toEqual([
    { trueBearingDeg: expect.closeTo(40, 0), radius: expect.closeTo(70, 0) },
  ]);
});

test.each([0, 70, 128])('separates 21 pins that share one point at radius %i', (radius) => {
  const pins = spreadPins(Array(21).fill({ trueBearingDeg: 0, radius }), LIMITS).map((pin) =>
    computePolarPoint(pin.trueBearingDeg, pin.radius),
  );
  const distances = pins.flatMap((pin, index) =>
    pins.slice(index + 1).map((other) => Math.hypot(pin.x - other.x, pin.y - other.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(30);
});
