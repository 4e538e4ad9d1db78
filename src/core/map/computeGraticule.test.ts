import fc from 'fast-check';

import { computeGraticule } from './computeGraticule';
import { computeVisibleBounds } from './viewport';

const SIZE = { width: 390, height: 500 };
const cameraArbitrary = fc.record({
  center: fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
  }),
  zoom: fc.nat(200).map((tenths) => tenths / 10),
});

function assertForEveryCamera(assertion) {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => assertion(computeGraticule(camera, SIZE), camera)),
    { seed: 1 },
  );
}

test('every view contains a major meridian', () => {
  assertForEveryCamera(({ meridians }, camera) => {
    const { west, east } = computeVisibleBounds(camera, SIZE);
    expect(
      meridians.some(({ angleDeg, isMajor }) => isMajor && angleDeg >= west && angleDeg <= east),
    ).toBe(true);
  });
});

test('fractionDigitCount states each major parallel exactly', () => {
  assertForEveryCamera(({ parallels }) => {
    for (const { angleDeg, fractionDigitCount } of parallels.filter((line) => line.isMajor)) {
      expect(Number(angleDeg.toFixed(fractionDigitCount))).toBeCloseTo(angleDeg, 10);
    }
  });
});

test('the step between meridians divides 360°', () => {
  assertForEveryCamera(({ meridians: [first, second] }) => {
    const stepCount = 360 / Number((second.angleDeg - first.angleDeg).toPrecision(3));
    expect(stepCount).toBeCloseTo(Math.round(stepCount), 3);
  });
});
