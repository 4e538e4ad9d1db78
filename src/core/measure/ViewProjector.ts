import { invertQuaternion, type Quaternion, rotateVector } from '../math/quaternion';
import { interpolateVectors, subtractVectors, type Vector3 } from '../math/vector3';
import type { ScreenPoint, ScreenSize } from '../projection/screenGeometry';
import type { ArCamera } from './ArFrame';
import { listSegments, type Segment } from './polyline';

const NEAR_PLANE_DEPTH_M = 0.02;
/** The view spans ±1 in normalized coordinates. The 5% margin hides the ends of clipped lines. */
const CLIP_EXTENT = 1.05;

// A clip point holds the homogeneous coordinates x, y and w; `z` is w, the depth in metres.
type ClipPlane = (clipPoint: Vector3) => number;

/** Each function is non-negative on the visible side of its plane. */
const CLIP_PLANES: readonly ClipPlane[] = [
  ({ z }) => z - NEAR_PLANE_DEPTH_M,
  ({ x, z }) => CLIP_EXTENT * z - x,
  ({ x, z }) => CLIP_EXTENT * z + x,
  ({ y, z }) => CLIP_EXTENT * z - y,
  ({ y, z }) => CLIP_EXTENT * z + y,
];

function clipSegment(segment: Segment<Vector3> | null, plane: ClipPlane): Segment<Vector3> | null {
  if (segment === null) {
    return null;
  }
  const { start, end } = segment;
  const isStartVisible = plane(start) >= 0;
  const isEndVisible = plane(end) >= 0;
  if (isStartVisible === isEndVisible) {
    return isStartVisible ? segment : null;
  }
  const crossing = interpolateVectors(start, end, plane(start) / (plane(start) - plane(end)));
  return isStartVisible ? { start, end: crossing } : { start: crossing, end };
}

/** One step of the Sutherland-Hodgman algorithm. */
function clipPolygon(vertices: Vector3[], plane: ClipPlane): Vector3[] {
  if (vertices.every((vertex) => plane(vertex) >= 0)) {
    return vertices;
  }
  return listSegments(vertices, true).flatMap((edge) => {
    const visiblePart = clipSegment(edge, plane);
    if (visiblePart === null) {
      return [];
    }
    return visiblePart.end === edge.end
      ? [visiblePart.start]
      : [visiblePart.start, visiblePart.end];
  });
}

/** Projects world coordinates into a view, whose origin is its top left corner. */
export class ViewProjector {
  private readonly worldToCamera: Quaternion;

  constructor(
    private readonly camera: ArCamera,
    private readonly viewSize: ScreenSize,
  ) {
    this.worldToCamera = invertQuaternion(camera.cameraToWorld);
  }

  /** Returns null for a point outside the view. */
  projectPoint(pointM: Vector3): ScreenPoint | null {
    const clipPoint = this.convertToClipPoint(pointM);
    const isVisible = CLIP_PLANES.every((plane) => plane(clipPoint) >= 0);
    return isVisible ? this.convertToViewPoint(clipPoint) : null;
  }

  /** Returns the visible part of the segment, or null. */
  projectSegment({ start, end }: Segment<Vector3>): Segment<ScreenPoint> | null {
    const visiblePart = CLIP_PLANES.reduce(clipSegment, {
      start: this.convertToClipPoint(start),
      end: this.convertToClipPoint(end),
    });
    return (
      visiblePart && {
        start: this.convertToViewPoint(visiblePart.start),
        end: this.convertToViewPoint(visiblePart.end),
      }
    );
  }

  /** Returns the vertices of the visible part of the polygon. */
  projectPolygon(pointsM: readonly Vector3[]): ScreenPoint[] {
    const clipPoints = pointsM.map((point) => this.convertToClipPoint(point));
    const visiblePoints = CLIP_PLANES.reduce(clipPolygon, clipPoints);
    return visiblePoints.map((point) => this.convertToViewPoint(point));
  }

  private convertToClipPoint(pointM: Vector3): Vector3 {
    const { positionM, projectionMatrix: matrix } = this.camera;
    const { x, y, z } = rotateVector(this.worldToCamera, subtractVectors(pointM, positionM));
    return {
      x: matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12],
      y: matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13],
      z: matrix[3] * x + matrix[7] * y + matrix[11] * z + matrix[15],
    };
  }

  private convertToViewPoint({ x, y, z }: Vector3): ScreenPoint {
    const { width, height } = this.viewSize;
    return { x: ((1 + x / z) * width) / 2, y: ((1 - y / z) * height) / 2 };
  }
}

/** Width over height of the view for which `camera` was reported, assuming square pixels. */
export function computeAspectRatio({ projectionMatrix: matrix }: ArCamera): number {
  return Math.hypot(matrix[1], matrix[5]) / Math.hypot(matrix[0], matrix[4]);
}
