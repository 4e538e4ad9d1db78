import { normalizeSignedDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import type { Quaternion } from '../math/quaternion';
import { type LabelRequest, layoutLabels, type PlacedLabel } from './layoutLabels';
import { projectDirection, type Projection } from './Projection';
import {
  containsPoint,
  createBoundingSquare,
  type ScreenPoint,
  type ScreenRectangle,
  type ScreenSize,
} from './screenGeometry';
import {
  computeViewAngles,
  computeViewAxes,
  convertAnglesToDirection,
  type ViewAngles,
} from './viewRotation';

const MAXIMUM_EDGE_MARKER_COUNT = 3;
export const ANCHOR_RADII = { place: 4, sky: 20 };

const STEM_LENGTHS_DP = { place: 24, sky: 26 };
const ROW_GAP_DP = 6;
/** Keeps a clamped label inside the bounds despite rounding errors. */
const CLAMP_INSET_DP = 1;
/** Negative rows are above the anchor. */
const ANCHORED_ROWS = { place: [-1, -2, -3, -4, 1, 2], sky: [1, -1, 2, -2, 3, -3] };
/** Edge markers start below the horizon, because labels of places are above it. */
const SIDE_ROWS = [1, 2, 3, 0, -1, -2, -3];
const TOP_AND_BOTTOM_ROWS = [0, 1, -1, 2, -2, 3, -3];
const MAXIMUM_TILT_ONLY_TURN_DEG = 20;

export type ScreenEdge = keyof ScreenRectangle;

export interface Marker extends ViewAngles {
  readonly id: string;
  readonly kind: keyof typeof ANCHOR_RADII;
  readonly labelSize: ScreenSize;
  /** Null for a marker that disappears when it leaves the view. */
  readonly edgeLabelSize: ScreenSize | null;
}

export interface MarkerRequest extends LabelRequest {
  readonly kind: Marker['kind'];
  /** Exactly one of `anchor` and `edge` is null. */
  readonly anchor: ScreenPoint | null;
  readonly edge: ScreenEdge | null;
}

export type PlacedMarker = PlacedLabel<MarkerRequest>;

export interface MarkerView extends Pick<Projection, 'center' | 'focalLength'> {
  readonly rotation: Quaternion;
  /** The part of the image that no control covers. */
  readonly bounds: ScreenRectangle;
}

function clampCenter(center: ScreenPoint, size: ScreenSize, bounds: ScreenRectangle): ScreenPoint {
  const insetX = size.width / 2 + CLAMP_INSET_DP;
  const insetY = size.height / 2 + CLAMP_INSET_DP;
  return {
    x: clampToRange(center.x, bounds.left + insetX, bounds.right - insetX),
    y: clampToRange(center.y, bounds.top + insetY, bounds.bottom - insetY),
  };
}

function createAnchoredRequest(
  { id, kind, labelSize: size }: Marker,
  anchor: ScreenPoint,
  bounds: ScreenRectangle,
): MarkerRequest {
  const { x } = clampCenter(anchor, size, bounds);
  const candidates = ANCHORED_ROWS[kind].map((row) => {
    const stemLength = STEM_LENGTHS_DP[kind] + (Math.abs(row) - 1) * (size.height + ROW_GAP_DP);
    return { x, y: anchor.y + Math.sign(row) * (stemLength + size.height / 2) };
  });
  return { id, kind, size, candidates, anchor, edge: null };
}

/** `top` or `bottom` when the azimuth error exceeds neither 20° nor the altitude error. */
function selectEdge(marker: Marker, view: MarkerView): ScreenEdge {
  const viewAngles = computeViewAngles(view.rotation);
  const turnDeg = normalizeSignedDegrees(marker.azimuthDeg - viewAngles.azimuthDeg);
  const tiltDeg = marker.altitudeDeg - viewAngles.altitudeDeg;
  if (Math.abs(turnDeg) > Math.min(Math.abs(tiltDeg), MAXIMUM_TILT_ONLY_TURN_DEG)) {
    return turnDeg > 0 ? 'right' : 'left';
  }
  return tiltDeg > 0 ? 'top' : 'bottom';
}

function createEdgeRequest(marker: Marker, size: ScreenSize, view: MarkerView): MarkerRequest {
  const { center, bounds } = view;
  const edge = selectEdge(marker, view);
  const isSide = edge === 'left' || edge === 'right';
  const edgePoint = isSide ? { x: bounds[edge], y: center.y } : { x: center.x, y: bounds[edge] };
  const { x, y } = clampCenter(edgePoint, size, bounds);
  const rows = isSide ? SIDE_ROWS : TOP_AND_BOTTOM_ROWS;
  const candidates = rows.map((row) => ({ x, y: y + row * (size.height + ROW_GAP_DP) }));
  return { id: marker.id, kind: marker.kind, size, candidates, anchor: null, edge };
}

/**
 * Places the labels of a camera view. `markers` are in order of priority. A label in view is above
 * or below its anchor; the first few of the others dock at the edge that leads to them.
 */
export function layoutMarkers(markers: readonly Marker[], view: MarkerView): PlacedMarker[] {
  const { center, focalLength, bounds } = view;
  const axes = computeViewAxes(view.rotation);
  const projection: Projection = { kind: 'perspective', axes, center, focalLength };
  const requests: MarkerRequest[] = [];
  const obstacles: ScreenRectangle[] = [];
  let edgeMarkerCount = 0;
  for (const marker of markers) {
    const anchor = projectDirection(projection, convertAnglesToDirection(marker));
    if (anchor !== null && containsPoint(bounds, anchor)) {
      requests.push(createAnchoredRequest(marker, anchor, bounds));
      obstacles.push(createBoundingSquare(anchor, ANCHOR_RADII[marker.kind]));
    } else if (marker.edgeLabelSize !== null && edgeMarkerCount < MAXIMUM_EDGE_MARKER_COUNT) {
      requests.push(createEdgeRequest(marker, marker.edgeLabelSize, view));
      edgeMarkerCount++;
    }
  }
  return layoutLabels(requests, { bounds, obstacles, previousLabels: [] });
}
