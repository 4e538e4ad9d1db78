import { createAxisRotation, multiplyQuaternions } from '../math/quaternion';
import {
  computeCameraFocalLength,
  computeStereographicFocalLength,
  projectDirection,
  type Projection,
} from './Projection';
import { computeViewAxes, convertAnglesToDirection, createViewRotation } from './viewRotation';

const FACING_NORTH = createViewRotation({ azimuthDeg: 0, altitudeDeg: 0 });
const CAMERA: Projection = {
  kind: 'perspective',
  axes: computeViewAxes(FACING_NORTH),
  center: { x: 200, y: 400 },
  focalLength: 100,
};
const OPTICS = { verticalFieldOfViewDeg: 90, frameAspectRatio: 3 / 4 };

function projectAngles(projection: Projection, azimuthDeg: number, altitudeDeg: number) {
  return projectDirection(projection, convertAnglesToDirection({ azimuthDeg, altitudeDeg }));
}

test.each([
  { azimuthDeg: 0, altitudeDeg: 0, x: 200, y: 400 },
  { azimuthDeg: 45, altitudeDeg: 0, x: 300, y: 400 },
  { azimuthDeg: 315, altitudeDeg: 0, x: 100, y: 400 },
  { azimuthDeg: 0, altitudeDeg: 45, x: 200, y: 300 },
])(
  'a camera shows azimuth $azimuthDeg, altitude $altitudeDeg at $x, $y',
  ({ azimuthDeg, altitudeDeg, x, y }) => {
    expect(projectAngles(CAMERA, azimuthDeg, altitudeDeg)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  },
);

test.each(['perspective', 'stereographic'] as const)(
  'the %s projection omits the opposite direction',
  (kind) => {
    expect(projectAngles({ ...CAMERA, kind }, 180, 0)).toBeNull();
  },
);

test('a phone rolled clockwise by 90° shows the sky on its left', () => {
  const roll = createAxisRotation({ x: 0, y: 0, z: -1 }, Math.PI / 2);
  const axes = computeViewAxes(multiplyQuaternions(FACING_NORTH, roll));

  expect(projectAngles({ ...CAMERA, axes }, 0, 45)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(400),
  });
});

test('half of the stereographic field of view reaches the edge', () => {
  const focalLength = computeStereographicFocalLength(100, 400);

  expect(projectAngles({ ...CAMERA, kind: 'stereographic', focalLength }, 50, 0)?.x).toBeCloseTo(
    400,
  );
});

test('a view that is narrower than the frame shows its whole height', () => {
  expect(computeCameraFocalLength(OPTICS, { width: 390, height: 844 })).toBeCloseTo(422);
});

test('a view that is wider than the frame crops its height', () => {
  expect(computeCameraFocalLength(OPTICS, { width: 600, height: 600 })).toBeCloseTo(400);
});
