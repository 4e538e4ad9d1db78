import { createCameraOptics } from './createCameraOptics';

const RESOLUTION = { width: 1920, height: 1440 };

test('describes a landscape stream in portrait orientation', () => {
  expect(createCameraOptics(68, RESOLUTION)).toEqual({
    verticalFieldOfViewDeg: 68,
    frameAspectRatio: 0.75,
  });
});

test.each([0, 180, NaN])('treats a field of view of %d° as unknown', (fieldOfViewDeg) => {
  expect(createCameraOptics(fieldOfViewDeg, RESOLUTION)).toBeNull();
});
