import { IDENTITY_QUATERNION } from '../math/quaternion';
import { ZERO_VECTOR } from '../math/vector3';
import { projectOverlay } from './projectOverlay';
import { computeAspectRatio, ViewProjector } from './ViewProjector';

/** Looks along -z with a horizontal field of view of 90°, so 1 m at a depth of 2 m is 100 dp. */
const CAMERA = {
  positionM: ZERO_VECTOR,
  cameraToWorld: IDENTITY_QUATERNION,
  projectionMatrix: [1, 0, 0, 0, 0, 0.5, 0, 0, 0, 0, -1, -1, 0, 0, -0.02, 0],
};
const VIEW_SIZE = { width: 400, height: 800 };
const projector = new ViewProjector(CAMERA, VIEW_SIZE);

const createPoint = (x: number, y: number, z = -2) => ({ x, y, z });
const projectPoints = (pointsM, reticle = null) =>
  projectOverlay({ camera: CAMERA, pointsM, isClosed: false, reticle }, VIEW_SIZE);

test('projects a point that is up and to the right into the top right quadrant', () => {
  expect(projector.projectPoint(createPoint(1, 1))).toEqual({ x: 300, y: 300 });
});

test('does not project a point behind the camera', () => {
  expect(projector.projectPoint(createPoint(0, 0, 2))).toBeNull();
});

test('clips a segment that passes below the camera at the bottom edge', () => {
  const segment = projector.projectSegment({
    start: createPoint(0, -1),
    end: createPoint(0, -1, 2),
  });

  expect(segment).toEqual({ start: { x: 200, y: 500 }, end: { x: 200, y: expect.closeTo(820) } });
});

test('recovers the aspect ratio of the view', () => {
  expect(computeAspectRatio(CAMERA)).toBe(0.5);
});

test('centres a label on the visible part of its segment', () => {
  const { labelCenters } = projectPoints([createPoint(0, 0), createPoint(50, 0)]);

  expect(labelCenters).toEqual([{ x: expect.closeTo(305), y: 400 }]);
});

test('hides the label of a segment that it would cover', () => {
  expect(projectPoints([createPoint(0, 0), createPoint(0.3, 0)]).labelCenters).toEqual([null]);
});

test('hides the later of two overlapping labels', () => {
  const { labelCenters } = projectPoints([
    createPoint(-1, 0),
    createPoint(1, 0),
    createPoint(-1, 0.1),
  ]);

  expect(labelCenters).toEqual([{ x: 200, y: 400 }, null]);
});

test('hides a label that would cover the reticle', () => {
  const reticle = { positionM: createPoint(0, 0), normal: { x: 0, y: 0, z: 1 } };

  expect(
    projectPoints([createPoint(-1, 0), createPoint(1, 0)], reticle).labelCenters[0],
  ).toBeNull();
});

test('draws a pending segment from the last point to the reticle', () => {
  const reticle = { positionM: createPoint(0, 0), normal: { x: 0, y: 0, z: 1 } };

  expect(projectPoints([createPoint(1, 0)], reticle).pendingSegmentPath).toBe(
    'M300.0 400.0L200.0 400.0',
  );
});
