import { toRadians } from '../../math/angles';
import { computeTroposphereDelayM } from './troposphere';

test.each([
  [0, 90, 2.4],
  [0, 30, 4.8],
  [0, 10, 13.5],
  [5500, 90, 1.2],
])(
  'at a height of %d m and an elevation of %d°, the delay is about %d m',
  (ellipsoidHeightM, elevationDeg, expectedM) => {
    const delayM = computeTroposphereDelayM(
      { lat: 45, lon: 0, ellipsoidHeightM },
      toRadians(elevationDeg),
    );
    expect(Math.abs(delayM - expectedM)).toBeLessThan(0.1);
  },
);

test.each([-6e6, 1e6])('the delay is finite at a height of %d m', (ellipsoidHeightM) => {
  expect(Number.isFinite(computeTroposphereDelayM({ lat: 45, lon: 0, ellipsoidHeightM }, 1))).toBe(
    true,
  );
});
