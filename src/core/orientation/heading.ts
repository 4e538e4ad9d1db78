import { normalizeDegrees, toDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { type Quaternion, rotateVector } from '../math/quaternion';

export type HeadingAccuracy = 'good' | 'fair' | 'poor';

// The limits of the displayed accuracy classes and the blend angles are design choices.
const MAXIMUM_GOOD_ERROR_DEG = 5;
const MAXIMUM_FAIR_ERROR_DEG = 15;

// Tilt is 0° with the screen up, 90° upright and 180° with the screen down.
const CAMERA_BLEND_START_TILT_DEG = 45;
const CAMERA_BLEND_END_TILT_DEG = 170;
const CAMERA_BLEND_WIDTH_DEG = 25;

/**
 * Returns the direction that the user faces, in [0, 360) clockwise from the frame's north: that of
 * the top edge up to 45° of tilt, of the rear camera from 70° to 145°, and of the bottom edge from
 * 170° (held overhead), blended in between. Roll about the axis in use has no effect.
 */
export function computeHeadingDeg(deviceToEnu: Quaternion): number {
  'worklet';
  const topEdge = rotateVector(deviceToEnu, { x: 0, y: 1, z: 0 });
  const camera = rotateVector(deviceToEnu, { x: 0, y: 0, z: -1 });
  const tiltDeg = toDegrees(Math.acos(clampToRange(-camera.z, -1, 1)));
  const blendDeg = Math.min(
    tiltDeg - CAMERA_BLEND_START_TILT_DEG,
    CAMERA_BLEND_END_TILT_DEG - tiltDeg,
  );
  const cameraWeight = clampToRange(blendDeg / CAMERA_BLEND_WIDTH_DEG, 0, 1);
  const topEdgeWeight = tiltDeg < 90 ? 1 - cameraWeight : cameraWeight - 1;
  const east = topEdgeWeight * topEdge.x + cameraWeight * camera.x;
  const north = topEdgeWeight * topEdge.y + cameraWeight * camera.y;
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

/** Classifies `errorDeg` as it is displayed, in whole degrees, so "±5°" is always good. */
export function classifyHeadingAccuracy(errorDeg: number): HeadingAccuracy {
  const displayedErrorDeg = Math.round(errorDeg);
  if (displayedErrorDeg <= MAXIMUM_GOOD_ERROR_DEG) {
    return 'good';
  }
  return displayedErrorDeg <= MAXIMUM_FAIR_ERROR_DEG ? 'fair' : 'poor';
}
