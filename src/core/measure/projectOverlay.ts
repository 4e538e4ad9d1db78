import { addVectors, scaleVector, type Vector3 } from '../math/vector3';
import {
  createBoundingSquare,
  createCenteredRectangle,
  createCirclePath,
  isClearOf,
  type ScreenPoint,
  type ScreenSize,
} from '../projection/screenGeometry';
import type { ArCamera, SurfaceHit } from './ArFrame';
import { computePlaneAxes } from './planes';
import { computeSegmentLengthM, listSegments, type Segment } from './polyline';
import { ViewProjector } from './ViewProjector';

/** The ring lies on the surface and keeps this apparent radius at any range. */
const RETICLE_RADIUS_RAD = 0.07;
const RETICLE_VERTEX_COUNT = 32;
const POINT_RADIUS_DP = 6;
const RETICLE_DOT_RADIUS_DP = 3;
export const LABEL_SIZE_DP: ScreenSize = { width: 64, height: 28 };

export interface OverlayScene {
  readonly camera: ArCamera;
  readonly pointsM: readonly Vector3[];
  readonly isClosed: boolean;
  readonly reticle: SurfaceHit | null;
}

/** SVG paths and label centres, in dp. */
export interface OverlayShapes {
  readonly fillPath: string;
  readonly segmentPath: string;
  readonly pointPath: string;
  /** From the last point to the reticle. */
  readonly pendingSegmentPath: string;
  readonly reticleRingPath: string;
  readonly reticleDotPath: string;
  /** One per segment of `listLabelledSegments`; null hides the label. */
  readonly labelCenters: readonly (ScreenPoint | null)[];
}

export const NO_OVERLAY_SHAPES: OverlayShapes = {
  fillPath: '',
  segmentPath: '',
  pointPath: '',
  pendingSegmentPath: '',
  reticleRingPath: '',
  reticleDotPath: '',
  labelCenters: [],
};

/** The placed segments, followed by the pending one if there is one. */
export function listLabelledSegments(scene: Omit<OverlayScene, 'camera'>): Segment<Vector3>[] {
  const { pointsM, isClosed, reticle } = scene;
  return listSegments(isClosed || !reticle ? pointsM : [...pointsM, reticle.positionM], isClosed);
}

function formatPoint({ x, y }: ScreenPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createPolygonPath(vertices: readonly ScreenPoint[]): string {
  return vertices.length === 0 ? '' : `M${vertices.map(formatPoint).join('L')}Z`;
}

function createSegmentPath(segment: Segment<ScreenPoint> | null): string {
  return segment ? `M${formatPoint(segment.start)}L${formatPoint(segment.end)}` : '';
}

function listReticleVerticesM({ positionM, normal }: SurfaceHit, camera: ArCamera): Vector3[] {
  const rangeM = computeSegmentLengthM({ start: camera.positionM, end: positionM });
  const radiusM = rangeM * RETICLE_RADIUS_RAD;
  const [xAxis, yAxis] = computePlaneAxes(normal);
  return Array.from({ length: RETICLE_VERTEX_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / RETICLE_VERTEX_COUNT;
    const offsetM = addVectors(
      scaleVector(xAxis, radiusM * Math.cos(angleRad)),
      scaleVector(yAxis, radiusM * Math.sin(angleRad)),
    );
    return addVectors(positionM, offsetM);
  });
}

/** Hides a label that would cover the reticle, the ends of its segment or an earlier label. */
function layoutSegmentLabels(
  segments: readonly (Segment<ScreenPoint> | null)[],
  reticleCenter: ScreenPoint | null,
): (ScreenPoint | null)[] {
  const obstacles = reticleCenter === null ? [] : [createBoundingSquare(reticleCenter, 0)];
  return segments.map((segment) => {
    if (segment === null) {
      return null;
    }
    const { start, end } = segment;
    const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const label = createCenteredRectangle(center, LABEL_SIZE_DP);
    if (!isClearOf(label, [...obstacles, createBoundingSquare(start, 0)])) {
      return null;
    }
    obstacles.push(label);
    return center;
  });
}

export function projectOverlay(scene: OverlayScene, viewSize: ScreenSize): OverlayShapes {
  const { camera, pointsM, isClosed, reticle } = scene;
  const projector = new ViewProjector(camera, viewSize);
  const segments = listLabelledSegments(scene).map((segment) => projector.projectSegment(segment));
  const placedSegmentCount = listSegments(pointsM, isClosed).length;
  const reticleCenter = reticle && projector.projectPoint(reticle.positionM);
  const reticleVerticesM = reticle ? listReticleVerticesM(reticle, camera) : [];
  return {
    fillPath: isClosed ? createPolygonPath(projector.projectPolygon(pointsM)) : '',
    segmentPath: segments.slice(0, placedSegmentCount).map(createSegmentPath).join(''),
    pointPath: pointsM
      .map((point) => createCirclePath(projector.projectPoint(point), POINT_RADIUS_DP))
      .join(''),
    pendingSegmentPath: segments.slice(placedSegmentCount).map(createSegmentPath).join(''),
    reticleRingPath: createPolygonPath(projector.projectPolygon(reticleVerticesM)),
    reticleDotPath: createCirclePath(reticleCenter, RETICLE_DOT_RADIUS_DP),
    labelCenters: layoutSegmentLabels(segments, reticleCenter),
  };
}
