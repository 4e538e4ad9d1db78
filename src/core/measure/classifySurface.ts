import { toRadians } from '../math/angles';
import type { Vector3 } from '../math/vector3';

export type SurfaceType = 'floor' | 'wall' | 'other';

const ALIGNMENT_TOLERANCE_RAD = toRadians(10);
/** A horizontal surface that is closer below the camera is more likely a table. */
const MINIMUM_FLOOR_DEPTH_M = 1;

export function classifySurface(normal: Vector3, depthBelowCameraM: number): SurfaceType {
  if (Math.abs(normal.y) <= Math.sin(ALIGNMENT_TOLERANCE_RAD)) {
    return 'wall';
  }
  const isFacingUp = normal.y >= Math.cos(ALIGNMENT_TOLERANCE_RAD);
  return isFacingUp && depthBelowCameraM >= MINIMUM_FLOOR_DEPTH_M ? 'floor' : 'other';
}
