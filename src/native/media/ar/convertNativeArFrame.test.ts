import { convertNativeArFrame, encodeAnchors } from './convertNativeArFrame';

const NATIVE_FRAME = {
  timestampMs: 5000,
  trackingState: 'TRACKING',
  ambientIntensityLm: -1,
  cameraPose: [1, 2, 3, 0, 0.6, 0, 0.8],
  projectionMatrix: Array(16).fill(1),
  hitValues: [4, 5, 6, 0, 1, 0],
  anchorValues: [],
};

const convertFrame = (changes = {}) => convertNativeArFrame({ ...NATIVE_FRAME, ...changes });

test('reads the scalar part of the quaternion last', () => {
  expect(convertFrame().camera).toMatchObject({
    positionM: { x: 1, y: 2, z: 3 },
    cameraToWorld: { x: 0, y: 0.6, z: 0, w: 0.8 },
  });
});

test('reads the position and normal of a hit', () => {
  expect(convertFrame().hit).toEqual({
    positionM: { x: 4, y: 5, z: 6 },
    normal: { x: 0, y: 1, z: 0 },
  });
});

test('has no hit when hitValues is empty', () => {
  expect(convertFrame({ hitValues: [] }).hit).toBeNull();
});

test('discards the pose and the hit while tracking is limited', () => {
  expect(convertFrame({ trackingState: 'EXCESSIVE_MOTION' })).toMatchObject({
    camera: null,
    hit: null,
  });
});

test.each([
  ['NONE', -1, 'initializing'],
  ['INSUFFICIENT_LIGHT', -1, 'insufficient_light'],
  ['INSUFFICIENT_FEATURES', 900, 'insufficient_features'],
  ['INSUFFICIENT_FEATURES', 30, 'insufficient_light'],
  ['TRACKING', 30, 'tracking'],
  ['RELOCALIZING', 900, 'lost'],
  ['BAD_STATE', -1, 'lost'],
])('converts %s at %d lm to %s', (trackingState, ambientIntensityLm, expected) => {
  expect(convertFrame({ trackingState, ambientIntensityLm }).trackingState).toBe(expected);
});

test('decodes the anchors that it encoded', () => {
  const anchors = [
    { id: 7, positionM: { x: 1, y: 2, z: 3 } },
    { id: 9, positionM: { x: 4, y: 5, z: 6 } },
  ];

  expect(convertFrame({ anchorValues: encodeAnchors(anchors) }).anchors).toEqual(anchors);
});
