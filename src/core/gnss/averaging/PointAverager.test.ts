import { convertEcefToGeodetic, convertGeodeticToEcef } from '../../geodesy/ecef';
import { PointAverager } from './PointAverager';

/** At latitude 0 and longitude 0, the ECEF y axis points east. */
function averageSamples(...samples) {
  const averager = new PointAverager();
  for (const { eastM, accuracyM = 1, fixType = 'single' } of samples) {
    const positionEcefM = { x: 6_378_137, y: eastM, z: 0 };
    averager.addSample({
      positionEcefM,
      position: convertEcefToGeodetic(positionEcefM),
      accuracyM,
      fixType,
    });
  }
  const point = averager.computePoint();
  return point && { ...point, eastM: convertGeodeticToEcef(point.position).y };
}

test('has no point before the first sample', () => {
  expect(averageSamples()).toBeNull();
});

test('weights by inverse variance', () => {
  expect(averageSamples({ eastM: 0 }, { eastM: 5, accuracyM: 2 }).eastM).toBeCloseTo(1, 4);
});

test('claims no better accuracy than that of its samples', () => {
  expect(averageSamples(...Array(100).fill({ eastM: 0 })).accuracyM).toBe(1);
});

test('reports the scatter of samples that disagree', () => {
  expect(averageSamples({ eastM: -3 }, { eastM: 3 }).accuracyM).toBeCloseTo(3, 4);
});

test('uses only the samples of the best fix type', () => {
  const point = averageSamples(
    { eastM: 9 },
    { eastM: 2, fixType: 'fixed' },
    { eastM: 7, fixType: 'float' },
  );
  expect(point).toMatchObject({ fixType: 'fixed', sampleCount: 1, eastM: expect.closeTo(2, 4) });
});
