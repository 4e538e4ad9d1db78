import { toRadians } from '../math/angles';
import type { Vector3 } from '../math/vector3';
import type { ScreenPoint, ScreenSize } from './screenGeometry';
import type { ViewAxes } from './viewRotation';

/** Limits the distance of a projected point from `center` to 20 focal lengths. */
const MINIMUM_DEPTH = 0.05;

/** Maps unit vectors of the frame of `axes` to the screen. */
export interface Projection {
  /** A camera is `perspective`. `stereographic` preserves shapes in a wide view. */
  readonly kind: 'perspective' | 'stereographic';
  readonly axes: ViewAxes;
  /** The image of `axes.forward`. */
  readonly center: ScreenPoint;
  /** The scale at `center`, in dp per radian. */
  readonly focalLength: number;
}

interface FrameOptics {
  readonly verticalFieldOfViewDeg: number;
  /** Width divided by height. */
  readonly frameAspectRatio: number;
}

/** Null beyond 87° (perspective) or 154° (stereographic) from the line of sight. */
export function projectDirection(projection: Projection, { x, y, z }: Vector3): ScreenPoint | null {
  const { kind, axes, center, focalLength } = projection;
  const { right, up, forward } = axes;
  // The dot products are inlined, because an interpreter runs this 1,000 times a frame.
  const cosine = x * forward.x + y * forward.y + z * forward.z;
  const depth = kind === 'perspective' ? cosine : (1 + cosine) / 2;
  if (depth < MINIMUM_DEPTH) {
    return null;
  }
  return {
    x: center.x + (focalLength * (x * right.x + y * right.y + z * right.z)) / depth,
    y: center.y - (focalLength * (x * up.x + y * up.y + z * up.z)) / depth,
  };
}

/** The focal length at which `width` spans `fieldOfViewDeg`. */
export function computeStereographicFocalLength(fieldOfViewDeg: number, width: number): number {
  return width / (4 * Math.tan(toRadians(fieldOfViewDeg) / 4));
}

/** The perspective focal length of a camera frame that is scaled and cropped to cover `viewSize`. */
export function computeCameraFocalLength(optics: FrameOptics, viewSize: ScreenSize): number {
  const frameHeight = Math.max(viewSize.height, viewSize.width / optics.frameAspectRatio);
  return frameHeight / (2 * Math.tan(toRadians(optics.verticalFieldOfViewDeg) / 2));
}
