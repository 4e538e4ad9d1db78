import { computeCrossProduct, computeNorm, subtractVectors, type Vector3 } from '../math/vector3';
import type { ArAnchor, ArFrame, SurfaceHit } from './ArFrame';
import { computePolygonArea, MINIMUM_POLYGON_POINT_COUNT } from './computePolygonArea';
import { computeSegmentLengthM } from './polyline';

export const MAXIMUM_POINT_COUNT = 50;
/** Design decision: a point within 5 mm of an existing one is a repeated press, and is ignored. */
const MINIMUM_SEGMENT_LENGTH_M = 0.005;
/** The reticle snaps to the first point within this angle, as seen from the camera. */
const SNAP_ANGLE_RAD = 0.03;
/** Design decision: a point that would change the area by more than 3% is a corner of its own. */
const MAXIMUM_SNAP_AREA_RATIO = 0.03;

/** The points that the user has placed. A closed outline measures an area. */
export interface Outline {
  readonly anchors: readonly ArAnchor[];
  readonly isClosed: boolean;
  /** The point count when the outline was last closed, which tells what an undo reverts. */
  readonly closingPointCount: number;
  /** IDs are never reused, because a frame in transit can still report a removed anchor. */
  readonly nextAnchorId: number;
}

export const EMPTY_OUTLINE: Outline = {
  anchors: [],
  isClosed: false,
  closingPointCount: 0,
  nextAnchorId: 0,
};

export interface Reticle extends SurfaceHit {
  readonly isOnFirstPoint: boolean;
}

export function canCloseOutline({ anchors }: Outline): boolean {
  return anchors.length >= MINIMUM_POLYGON_POINT_COUNT;
}

/** Prefers each anchor's position in `frame` to the position at which it was placed. */
export function resolvePointsM({ anchors }: Outline, frame: ArFrame | null): Vector3[] {
  return anchors.map(
    (anchor) => (frame?.anchors.find(({ id }) => id === anchor.id) ?? anchor).positionM,
  );
}

/** Whether closing `pointsM` gives nearly the area that a further corner at `cornerM` would. */
function isCornerNegligible(pointsM: readonly Vector3[], cornerM: Vector3): boolean {
  const area = computePolygonArea(pointsM);
  const closingEdgeM = subtractVectors(pointsM[pointsM.length - 1], pointsM[0]);
  const cornerAreaM2 =
    computeNorm(computeCrossProduct(closingEdgeM, subtractVectors(cornerM, pointsM[0]))) / 2;
  return 'areaM2' in area && cornerAreaM2 <= MAXIMUM_SNAP_AREA_RATIO * area.areaM2;
}

/** Returns null while no surface is at the centre of the view. */
export function locateReticle(outline: Outline, frame: ArFrame | null): Reticle | null {
  if (!frame?.camera || !frame.hit) {
    return null;
  }
  const { camera, hit } = frame;
  if (!outline.isClosed && canCloseOutline(outline)) {
    const pointsM = resolvePointsM(outline, frame);
    const [firstPointM] = pointsM;
    const rangeM = computeSegmentLengthM({ start: camera.positionM, end: hit.positionM });
    const offsetM = computeSegmentLengthM({ start: firstPointM, end: hit.positionM });
    if (offsetM <= rangeM * SNAP_ANGLE_RAD && isCornerNegligible(pointsM, hit.positionM)) {
      return { positionM: firstPointM, normal: hit.normal, isOnFirstPoint: true };
    }
  }
  return { ...hit, isOnFirstPoint: false };
}

export function setOutlineClosed(outline: Outline, isClosed: boolean): Outline {
  return { ...outline, isClosed, closingPointCount: outline.anchors.length };
}

/** Adds the reticle's point or closes the outline. Returns `outline` itself when it does neither. */
export function addReticlePoint(outline: Outline, frame: ArFrame | null): Outline {
  const reticle = locateReticle(outline, frame);
  if (reticle === null) {
    return outline;
  }
  if (reticle.isOnFirstPoint) {
    return setOutlineClosed(outline, true);
  }
  const { positionM } = reticle;
  const isDuplicate = resolvePointsM(outline, frame).some(
    (start) => computeSegmentLengthM({ start, end: positionM }) < MINIMUM_SEGMENT_LENGTH_M,
  );
  if (isDuplicate || outline.anchors.length >= MAXIMUM_POINT_COUNT) {
    return outline;
  }
  return {
    ...outline,
    anchors: [...outline.anchors, { id: outline.nextAnchorId, positionM }],
    nextAnchorId: outline.nextAnchorId + 1,
  };
}

/** Reverts the closing of the outline or the last point, whichever came later. */
export function undoLastChange(outline: Outline): Outline {
  const { anchors, isClosed, closingPointCount } = outline;
  return isClosed && anchors.length === closingPointCount
    ? setOutlineClosed(outline, false)
    : { ...outline, anchors: anchors.slice(0, -1) };
}

export function clearOutline({ nextAnchorId }: Outline): Outline {
  return { ...EMPTY_OUTLINE, nextAnchorId };
}
