import { createPoint, createTrail, expectWithin } from '../../../test/support/data/trailFixtures';
import {
  addPlaneVectors,
  computePlaneBearingDeg,
  computePlaneDistanceM,
  createPlaneVector,
  subtractPlaneVectors,
} from '../math/planeVector';
import { CourseSmoother } from './CourseSmoother';
import { isSamePosition } from './elevators';

const LEVEL_COURSE_DEG = 90;

/** A straight walk in the level frame, with one segment of 1 m each second. */
function startWalk() {
  const trail = createTrail([createPoint()]);
  const smoother = new CourseSmoother(trail);
  let timestampMs = 0;

  function addSegments(segmentCount, { anchorIndex = 0, lengthM = 1, ...frameValues } = {}) {
    const levelFrame = {
      startTimestampMs: 0,
      estimatedBearingDeg: 0,
      measuredBearingDeg: 0,
      ...frameValues,
    };
    const segment = createPlaneVector(LEVEL_COURSE_DEG + levelFrame.estimatedBearingDeg, lengthM);
    for (let count = 0; count < segmentCount; count++) {
      timestampMs += 1000;
      trail.appendPoint(createPoint(addPlaneVectors(trail.getLastPoint(), segment)));
      smoother.addLastSegment({ timestampMs, levelFrame }, anchorIndex);
    }
  }

  /** Returns the level frame's bearing according to the segment that ends at `index`. */
  function getFrameBearingDeg(index) {
    const segment = subtractPlaneVectors(trail.getPoint(index), trail.getPoint(index - 1));
    return computePlaneBearingDeg(segment) - LEVEL_COURSE_DEG;
  }

  return { trail, addSegments, getFrameBearingDeg };
}

test('straightens a walk through two opposite disturbances', () => {
  const walk = startWalk();
  walk.addSegments(10, { estimatedBearingDeg: 8, measuredBearingDeg: 12 });
  walk.addSegments(10, { estimatedBearingDeg: -5, measuredBearingDeg: -12 });
  const deviationsM = walk.trail.getPoints().map((point) => Math.abs(point.northM));
  expect(Math.max(...deviationsM)).toBeCloseTo(0);
});

test('keeps the length of the trail', () => {
  const { trail, addSegments } = startWalk();
  addSegments(10, { measuredBearingDeg: 15 });
  expect(computePlaneDistanceM(trail.getPoint(0), trail.getLastPoint())).toBeCloseTo(10);
});

test('weights each field by the length of its segment', () => {
  const walk = startWalk();
  walk.addSegments(1, { lengthM: 0.25, measuredBearingDeg: 8 });
  walk.addSegments(1, { lengthM: 0.75, measuredBearingDeg: 0 });
  expect(walk.getFrameBearingDeg(1)).toBeCloseTo(2);
});

test('cancels a constant gyroscope drift in the middle of a window', () => {
  const walk = startWalk();
  for (let timeS = 1; timeS <= 120; timeS++) {
    walk.addSegments(1, { measuredBearingDeg: 0.2 * timeS });
  }
  expectWithin(walk.getFrameBearingDeg(50), 0.2 * 50, 0.05);
});

test.each([
  ['more than 30 s old', { segmentCount: 40, anchorIndex: 0 }],
  ['anchored', { segmentCount: 10, anchorIndex: 10 }],
])('does not move a point that is %s', (_, { segmentCount, anchorIndex }) => {
  const { trail, addSegments } = startWalk();
  addSegments(segmentCount);
  const expectedPoint = trail.getPoint(10);
  addSegments(5, { anchorIndex, measuredBearingDeg: 15 });
  expect(trail.getPoint(10)).toEqual(expectedPoint);
});

test('does not average across a restart of the level frame', () => {
  const walk = startWalk();
  walk.addSegments(5);
  walk.addSegments(5, { startTimestampMs: 5500, estimatedBearingDeg: 70, measuredBearingDeg: 70 });
  expect(walk.getFrameBearingDeg(10)).toBeCloseTo(70);
});

test('keeps an elevator ride vertical', () => {
  const { trail, addSegments } = startWalk();
  addSegments(5);
  trail.appendPoint({ ...trail.getLastPoint(), heightM: 3 });
  addSegments(5, { measuredBearingDeg: 15 });
  expect(isSamePosition(trail.getPoint(5), trail.getPoint(6))).toBe(true);
});
