import type { Vector3 } from '../math/vector3';
import type { ArAnchor, ArFrame, SurfaceHit } from './ArFrame';
import { MINIMUM_POLYGON_POINT_COUNT } from './computePolygonArea';
import { computeSegmentLengthM } from './polyline';

export const MAXIMUM_POINT_COUNT = 50;
/** Design decision: a point within 5 mm of an existing one is a repeated press, and is ignored. */
const MINIMUM_SEGMENT_LENGTH_M = 0.005;
/** The reticle snaps to the first point within this angle, as seen from the camera. */
const SNAP_ANGLE_RAD = 0.03;

/** The points that the user has placed. A closed outline measures an area. */
export interface Outline {
  readonly anchors: readonly ArAnchor[];
  readonly isClosed: boolean;
  /** IDs are never reused, because a frame in transit can still report a removed anchor. */
  readonly nextAnchorId: number;
}

export const EMPTY_OUTLINE: Outline = { anchors: [], isClosed: false, nextAnchorId: 0 };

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

/** Returns null while no surface is at the centre of the view. */
export function locateReticle(outline: Outline, frame: ArFrame | null): Reticle | null {
  if (!frame?.camera || !frame.hit) {
    return null;
  }
  const { camera, hit } = frame;
  if (!outline.isClosed && canCloseOutline(outline)) {
    const [firstPointM] = resolvePointsM(outline, frame);
    const rangeM = computeSegmentLengthM({ start: camera.positionM, end: hit.positionM });
    const offsetM = computeSegmentLengthM({ start: firstPointM, end: hit.positionM });
    if (offsetM <= rangeM * SNAP_ANGLE_RAD) {
      return { positionM: firstPointM, normal: hit.normal, isOnFirstPoint: true };
    }
  }
  return { ...hit, isOnFirstPoint: false };
}

/** Adds the reticle's point or closes the outline. Returns `outline` itself when it does neither. */
export function addReticlePoint(outline: Outline, frame: ArFrame | null): Outline {
  const reticle = locateReticle(outline, frame);
  if (reticle === null) {
    return outline;
  }
  if (reticle.isOnFirstPoint) {
    return { ...outline, isClosed: true };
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

export function removeLastPoint(outline: Outline): Outline {
  const shorterOutline = { ...outline, anchors: outline.anchors.slice(0, -1) };
  return { ...shorterOutline, isClosed: outline.isClosed && canCloseOutline(shorterOutline) };
}

export function clearOutline({ nextAnchorId }: Outline): Outline {
  return { ...EMPTY_OUTLINE, nextAnchorId };
}
