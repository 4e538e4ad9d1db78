import type { Quaternion } from '../math/quaternion';
import type { Vector3 } from '../math/vector3';

// The AR world frame is right-handed with y up. Its origin and heading are arbitrary.

export type ArTrackingState =
  | 'tracking'
  | 'initializing'
  | 'insufficient_light'
  | 'insufficient_features'
  | 'excessive_motion'
  | 'lost';

/** Camera axes equal device axes: x to the right of the screen, y to its top, z out of it. */
export interface ArCamera {
  readonly positionM: Vector3;
  readonly cameraToWorld: Quaternion;
  /** Column-major 4 × 4 matrix from camera coordinates to the clip coordinates of the view. */
  readonly projectionMatrix: number[];
}

export interface SurfaceHit {
  readonly positionM: Vector3;
  /** Unit vector out of the surface. */
  readonly normal: Vector3;
}

/** A physical point. Its world coordinates change as the AR framework refines its map. */
export interface ArAnchor {
  readonly id: number;
  readonly positionM: Vector3;
}

export interface ArFrame {
  /** On the monotonic clock. */
  readonly timestampMs: number;
  readonly trackingState: ArTrackingState;
  /** Null unless `trackingState` is `tracking`. The position can jump on relocalisation. */
  readonly camera: ArCamera | null;
  /** The surface at the centre of the view; null when there is none or `camera` is null. */
  readonly hit: SurfaceHit | null;
  /** Current positions of the requested anchors that the framework tracks. */
  readonly anchors: readonly ArAnchor[];
}
