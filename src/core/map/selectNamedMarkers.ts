import type { LatLon } from '../geodesy/LatLon';
import { toRadians } from '../math/angles';
import type { NamedPoint } from './annotationOverlays';
import { type MapCamera, projectPosition } from './viewport';

/** In dp. A name is centred `offset` above its marker. */
export const MARKER_NAME_LAYOUT = { offset: 32, height: 24, maximumWidth: 160 };
const MARKER_SIZE_DP = 36;
/** Estimates of a name's width, which is not measured. */
const CHARACTER_WIDTH_DP = 7;
const NAME_PADDING_DP = 18;

/** `x` and `y` are the centre, in dp from the centre of the view. */
interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

function computeMarkerBox(position: LatLon, camera: MapCamera): Box {
  const { x, y } = projectPosition(position, camera, { width: 0, height: 0 });
  const bearingRad = toRadians(camera.bearingDeg ?? 0);
  return {
    x: x * Math.cos(bearingRad) + y * Math.sin(bearingRad),
    y: y * Math.cos(bearingRad) - x * Math.sin(bearingRad),
    width: MARKER_SIZE_DP,
    height: MARKER_SIZE_DP,
  };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

/** The `markers` whose name covers no marker, none of `otherMarkers` and no earlier name. */
export function selectNamedMarkers<Marker extends NamedPoint>(
  markers: readonly Marker[],
  otherMarkers: readonly LatLon[],
  camera: MapCamera,
): Marker[] {
  const occupiedBoxes = [...markers, ...otherMarkers].map((position) =>
    computeMarkerBox(position, camera),
  );
  const namedMarkers: Marker[] = [];
  markers.forEach((marker, index) => {
    const nameBox = {
      x: occupiedBoxes[index].x,
      y: occupiedBoxes[index].y - MARKER_NAME_LAYOUT.offset,
      width: Math.min(
        MARKER_NAME_LAYOUT.maximumWidth,
        marker.name.length * CHARACTER_WIDTH_DP + NAME_PADDING_DP,
      ),
      height: MARKER_NAME_LAYOUT.height,
    };
    if (!occupiedBoxes.some((box) => isOverlapping(box, nameBox))) {
      occupiedBoxes.push(nameBox);
      namedMarkers.push(marker);
    }
  });
  return namedMarkers;
}
