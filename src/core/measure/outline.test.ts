import { IDENTITY_QUATERNION } from '../math/quaternion';
import { computePolygonArea } from './computePolygonArea';
import {
  addReticlePoint,
  clearOutline,
  EMPTY_OUTLINE,
  MAXIMUM_POINT_COUNT,
  resolvePointsM,
  undoLastChange,
} from './outline';

function createFrame([x, z]: number[]) {
  return {
    timestampMs: 0,
    trackingState: 'tracking',
    camera: {
      positionM: { x: 0, y: 1.5, z: 0 },
      cameraToWorld: IDENTITY_QUATERNION,
      projectionMatrix: [],
    },
    hit: { positionM: { x, y: 0, z }, normal: { x: 0, y: 1, z: 0 } },
    anchors: [],
  };
}

function createOutline(...pairs: number[][]) {
  return pairs.reduce(
    (outline, pair) => addReticlePoint(outline, createFrame(pair)),
    EMPTY_OUTLINE,
  );
}

test('adds no point without a surface', () => {
  expect(addReticlePoint(EMPTY_OUTLINE, { ...createFrame([0, 0]), hit: null })).toBe(EMPTY_OUTLINE);
});

test('adds no second point on the same spot', () => {
  expect(createOutline([1, 1], [1.001, 1]).anchors).toHaveLength(1);
});

test('closes a triangle when the reticle is near its first point', () => {
  const outline = createOutline([0, 0], [1, 0], [1, 1], [0.02, 0.02]);

  expect([outline.isClosed, outline.anchors.length]).toEqual([true, 3]);
});

test('does not close two points', () => {
  expect(createOutline([0, 0], [1, 0], [0.02, 0.02]).isClosed).toBe(false);
});

test('keeps the fourth corner of a 2 × 0.1 m strip that is 4 m away', () => {
  const outline = createOutline([0, -4], [2, -4], [2, -4.1], [0, -4.1]);

  expect(computePolygonArea(resolvePointsM(outline, null)).areaM2).toBeCloseTo(0.2, 6);
});

test('an undo after closing opens the outline and keeps its corners', () => {
  const outline = undoLastChange(createOutline([0, 0], [1, 0], [1, 1], [0, 1], [0, 0]));

  expect([outline.isClosed, outline.anchors.length]).toEqual([false, 4]);
});

test('an undo removes a corner that was added after closing', () => {
  const outline = undoLastChange(createOutline([0, 0], [1, 0], [1, 1], [0, 0], [0, 1]));

  expect([outline.isClosed, outline.anchors.length]).toEqual([true, 3]);
});

test('stops at the maximum point count', () => {
  const pairs = Array.from({ length: MAXIMUM_POINT_COUNT + 1 }, (_, index) => [index, 0]);

  expect(createOutline(...pairs).anchors).toHaveLength(MAXIMUM_POINT_COUNT);
});

test('uses the position that the frame reports for an anchor', () => {
  const positionM = { x: 9, y: 0, z: 9 };
  const frame = { ...createFrame([0, 0]), anchors: [{ id: 0, positionM }] };

  expect(resolvePointsM(createOutline([1, 1]), frame)).toEqual([positionM]);
});

test('ignores the anchor of a cleared point in a late frame', () => {
  const previousOutline = createOutline([1, 1]);
  const lateFrame = { ...createFrame([2, 2]), anchors: previousOutline.anchors };

  const outline = addReticlePoint(clearOutline(previousOutline), lateFrame);

  expect(resolvePointsM(outline, lateFrame)).toEqual([{ x: 2, y: 0, z: 2 }]);
});
