import { computeDestination } from '../geodesy/bearing';
import { computeSphericalDistanceM } from '../geodesy/distance';
import { FixSmoother } from './FixSmoother';

const START = { lat: 48.853, lon: 2.3055 };

/** The truth of a walk to the north at 1 m/s. */
function locateWalker(timeS) {
  return computeDestination(START, 0, timeS);
}

function createFix(timeS, { errorM = 0, ...changes } = {}) {
  return {
    ...computeDestination(locateWalker(timeS), 90, errorM),
    timestampMs: timeS * 1000,
    accuracyM: 8,
    speedMps: 1,
    courseDeg: 0,
    ...changes,
  };
}

function smoothWalk(durationS, getChanges = () => ({})) {
  const smoother = new FixSmoother(createFix(0, getChanges(0)));
  for (let timeS = 1; timeS <= durationS; timeS += 1) {
    smoother.addFix(createFix(timeS, getChanges(timeS)), true);
  }
  return smoother;
}

function computeCorrectionM(smoother, fix) {
  smoother.addFix(fix, true);
  return computeSphericalDistanceM(smoother.correctPosition(fix), fix);
}

test('removes a jump from the last fix', () => {
  const smoother = smoothWalk(60);
  const fix = createFix(61, { errorM: 30 });

  smoother.addFix(fix, true);

  expect(computeSphericalDistanceM(smoother.correctPosition(fix), locateWalker(61))).toBeCloseTo(0);
});

test('removes a jump from the start', () => {
  const smoother = smoothWalk(60, (timeS) => ({ errorM: timeS < 10 ? 30 : 0 }));

  expect(computeSphericalDistanceM(smoother.locateStart(), START)).toBeCloseTo(0);
});

test('has no start after 180 s', () => {
  expect(smoothWalk(181).locateStart()).toBeNull();
});

test('adopts a displacement that lasts', () => {
  const smoother = smoothWalk(300, (timeS) => ({ errorM: timeS < 200 ? 0 : 20 }));

  expect(computeCorrectionM(smoother, createFix(301, { errorM: 20 }))).toBeCloseTo(0);
});

test.each([
  { kind: 'after a gap of 10 s', timeS: 70, changes: { errorM: 20 } },
  { kind: 'that is 60 m off', timeS: 61, changes: { errorM: 60 } },
  { kind: 'of a vehicle', timeS: 61, changes: { errorM: 20, speedMps: 6 } },
  { kind: 'of RTK', timeS: 61, changes: { errorM: 3, accuracyM: 0.02 } },
  { kind: 'of the network', timeS: 61, changes: { errorM: 20, speedMps: null, courseDeg: null } },
])('does not correct a fix $kind', ({ timeS, changes }) => {
  expect(computeCorrectionM(smoothWalk(60), createFix(timeS, changes))).toBeCloseTo(0);
});

test('follows a walk for which the receiver reports no course', () => {
  const changes = { speedMps: 0, courseDeg: null };
  const smoother = smoothWalk(40, () => changes);

  expect(computeCorrectionM(smoother, createFix(41, changes))).toBeLessThan(6);
});
