import { completeWork } from '../../../src/core/state/SlicedWork';
import { Trail, type TrailPoint } from '../../../src/core/track/Trail';

const POINT_SPACING_M = 0.75;

export { convertToPressureHpa } from '../../../dev/simulator/Atmosphere';

export function createPoint(values = {}): TrailPoint {
  return {
    eastM: 0,
    northM: 0,
    heightM: 0,
    accuracyM: 20,
    unixTimeMs: 0,
    source: 'dr',
    isAfterGap: false,
    ...values,
  };
}

/** Returns one point per step along `corners`, each of which is [eastM, northM, heightM?]. */
export function createPathPoints(corners, values = {}): TrailPoint[] {
  const points = corners.map(([eastM, northM, heightM = 0]) =>
    createPoint({ eastM, northM, heightM, ...values }),
  );
  return points.flatMap((end, index) => {
    const start = points[Math.max(0, index - 1)];
    const lengthM = Math.hypot(
      end.eastM - start.eastM,
      end.northM - start.northM,
      end.heightM - start.heightM,
    );
    const stepCount = Math.max(1, Math.round(lengthM / POINT_SPACING_M));
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const interpolateValue = (key) =>
        start[key] + ((end[key] - start[key]) * (stepIndex + 1)) / stepCount;
      return {
        ...end,
        eastM: interpolateValue('eastM'),
        northM: interpolateValue('northM'),
        heightM: interpolateValue('heightM'),
      };
    });
  });
}

export function createTrail(points): Trail {
  const trail = new Trail();
  points.forEach((point) => trail.appendPoint(point));
  return trail;
}

/** Updates `guide`, and plans its route first if it requires one. */
export function getGuidance(guide, status) {
  if (guide.updateGuidance(status) === null) {
    completeWork(guide.planRoute(status));
  }
  return guide.updateGuidance(status);
}

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
