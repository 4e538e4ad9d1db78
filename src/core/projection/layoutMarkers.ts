import { normalizeDegrees, normalizeSignedDegrees, toRadians } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { createAxisRotation, multiplyQuaternions, type Quaternion } from '../math/quaternion';
import { type LabelRequest, layoutLabels, type PlacedLabel } from './layoutLabels';
import { projectDirection, type Projection } from './Projection';
import {
  containsPoint,
  createBoundingSquare,
  rotateRectangle,
  type ScreenPoint,
  type ScreenRectangle,
  type ScreenSize,
} from './screenGeometry';
import {
  computeViewAngles,
  computeViewAxes,
  computeZenithScreenAngleDeg,
  convertAnglesToDirection,
  type ViewAngles,
} from './viewRotation';

const MAXIMUM_EDGE_MARKER_COUNT = 3;
export const ANCHOR_RADII = { place: 4, peak: 4, time: 4, sky: 20 };
/** The least distance of a vertical stem from the side of its label. */
export const STEM_INSET_DP = 16;

const STEM_LENGTHS_DP = { place: 24, peak: 24, time: 10, sky: 26 };
const ROW_GAP_DP = 6;
/** Keeps a clamped label inside the bounds despite rounding errors. */
const CLAMP_INSET_DP = 1;
/** Negative rows are above the anchor. */
const ANCHORED_ROWS = {
  place: [-1, -2, -3, -4, 1, 2],
  peak: [-1, -2, -3, -4, -5],
  time: [-1, 1],
  sky: [1, -1, 2, -2, 3, -3],
};
/** Edge markers start below the horizon, because labels of places are above it. */
const SIDE_ROWS = [1, 2, 3, 0, -1, -2, -3];
const TOP_AND_BOTTOM_ROWS = [0, 1, -1, 2, -2, 3, -3];
const MAXIMUM_TILT_ONLY_TURN_DEG = 20;
/** More than 45°, so that the labels do not alternate between two rotations. */
const MAXIMUM_LABEL_TILT_DEG = 52;
/** The peak nearest to the centre line, within this distance, is labelled before the others. */
const AIMING_RADIUS_DP = 20;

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

export interface MarkerLayout {
  /** In the upright frame, which `rotationDeg` turns into the screen's. */
  readonly placedMarkers: readonly PlacedMarker[];
  /** 0, 90, 180 or 270, clockwise about the view's centre. It keeps labels upright on a rolled phone. */
  readonly rotationDeg: number;
}

export const EMPTY_MARKER_LAYOUT: MarkerLayout = { placedMarkers: [], rotationDeg: 0 };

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
  const maximumShift = size.width / 2 - STEM_INSET_DP;
  const shifts = kind === 'peak' || kind === 'time' ? [0, maximumShift, -maximumShift] : [0];
  // A label below a peak covers the mountain, so that row is only for a peak at the top of the view.
  const hasRoomAbove = anchor.y - STEM_LENGTHS_DP[kind] - size.height >= bounds.top;
  const rows = kind === 'peak' && !hasRoomAbove ? [1, 2] : ANCHORED_ROWS[kind];
  const candidates = rows.flatMap((row) => {
    const stemLength = STEM_LENGTHS_DP[kind] + (Math.abs(row) - 1) * (size.height + ROW_GAP_DP);
    const y = anchor.y + Math.sign(row) * (stemLength + size.height / 2);
    return shifts.map((shift) => ({
      x: clampCenter({ x: anchor.x + shift, y }, size, bounds).x,
      y,
    }));
  });
  const stemAnchor = kind === 'peak' ? anchor : undefined;
  return { id, kind, size, candidates, anchor, stemAnchor, edge: null };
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

/** Moves the aimed peak ahead of the other unselected peaks, so that any peak can be named. */
function prioritizeAimedPeak(
  requests: readonly MarkerRequest[],
  markers: readonly Marker[],
  center: ScreenPoint,
): readonly MarkerRequest[] {
  const dockableIds = markers.filter(({ edgeLabelSize }) => edgeLabelSize).map(({ id }) => id);
  const peaks = requests.filter(({ id, kind }) => kind === 'peak' && !dockableIds.includes(id));
  const distancesDp = peaks.map(({ anchor }) => Math.abs((anchor?.x ?? Infinity) - center.x));
  const minimumDistanceDp = Math.min(...distancesDp);
  if (minimumDistanceDp > AIMING_RADIUS_DP) {
    return requests;
  }
  const aimedPeak = peaks[distancesDp.indexOf(minimumDistanceDp)];
  const orderedRequests = requests.filter((request) => request !== aimedPeak);
  orderedRequests.splice(requests.indexOf(peaks[0]), 0, aimedPeak);
  return orderedRequests;
}

function placeMarkers(
  markers: readonly Marker[],
  view: MarkerView,
  previousMarkers: readonly PlacedMarker[],
): PlacedMarker[] {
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
  // A peak's label keeps its position while the phone turns.
  const previousLabels = previousMarkers.filter(({ request }) => request.stemAnchor);
  return layoutLabels(prioritizeAimedPeak(requests, markers, center), {
    bounds,
    obstacles,
    previousLabels,
  });
}

function selectRotationDeg(rotation: Quaternion, previousRotationDeg: number): number {
  const zenithAngleDeg = computeZenithScreenAngleDeg(rotation);
  const tiltDeg = Math.abs(normalizeSignedDegrees(zenithAngleDeg - previousRotationDeg));
  return tiltDeg <= MAXIMUM_LABEL_TILT_DEG
    ? previousRotationDeg
    : normalizeDegrees(90 * Math.round(zenithAngleDeg / 90));
}

/**
 * Places the labels of a camera view. `markers` are in order of priority. A label in view is above
 * or below its anchor; the first few of the others dock at the edge that leads to them.
 */
export function layoutMarkers(
  markers: readonly Marker[],
  view: MarkerView,
  previousLayout = EMPTY_MARKER_LAYOUT,
): MarkerLayout {
  const rotationDeg = selectRotationDeg(view.rotation, previousLayout.rotationDeg);
  const roll = createAxisRotation({ x: 0, y: 0, z: -1 }, toRadians(rotationDeg));
  const uprightView = {
    ...view,
    rotation: multiplyQuaternions(view.rotation, roll),
    bounds: rotateRectangle(view.bounds, -rotationDeg, view.center),
  };
  return {
    placedMarkers: placeMarkers(markers, uprightView, previousLayout.placedMarkers),
    rotationDeg,
  };
}
