import { computeDestination } from '../../../core/geodesy/bearing';
import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  computeMetresPerDp,
  fitCamera,
  type MapCamera,
  MINIMUM_ZOOM,
} from '../../../core/map/viewport';
import { clampToRange } from '../../../core/math/numbers';
import type { ScreenSize } from '../../../core/projection/screenGeometry';

const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: 10 }, zoom: 0.5 };
/** Room for the buttons and half a marker, on each side of the fitted points. */
const HORIZONTAL_PADDING_DP = 88;
const MINIMUM_WIDTH_FRACTION = 0.45;
const HEIGHT_FRACTIONS = { minimum: 0.4, maximum: 0.6 };
/** Room for a marker and its name, above and below the fitted points. */
const VERTICAL_PADDING_DP = 52;
/** How far below the centre a heading-up view puts the user, as a fraction of the free height. */
const USER_OFFSET_FRACTION = 0.18;
/** On a wider view, Web Mercator distorts too much to offset the centre by a distance. */
const MINIMUM_OFFSET_ZOOM = 8;

export interface MapFrame extends ScreenSize {
  /** The height in dp that the screen's own controls cover at the top. */
  readonly topInset: number;
  readonly maximumZoom: number;
}

/** A fit is centred, so `topInset` is kept free at the bottom too. */
function computeFreeHeight({ height, topInset }: MapFrame): number {
  return Math.max(height / 2, height - 2 * topInset);
}

/** Shows all of `points`, or the world if there are none. */
export function fitNorthUp(points: readonly LatLon[], frame: MapFrame): MapCamera {
  const freeHeight = computeFreeHeight(frame);
  const height = clampToRange(
    freeHeight - 2 * VERTICAL_PADDING_DP,
    HEIGHT_FRACTIONS.minimum * freeHeight,
    HEIGHT_FRACTIONS.maximum * freeHeight,
  );
  const width = Math.max(
    frame.width - 2 * HORIZONTAL_PADDING_DP,
    MINIMUM_WIDTH_FRACTION * frame.width,
  );
  return points.length > 0 ? fitCamera(points, { width, height }, frame.maximumZoom) : WORLD_CAMERA;
}

/** The zoom at which `points` are in view while the user faces them. It is the same for every heading. */
export function fitHeadingUpZoom(
  userPosition: LatLon,
  points: readonly LatLon[],
  frame: MapFrame,
): number {
  const radiusM = Math.max(
    0,
    ...points.map((point) => computeSphericalDistanceM(userPosition, point)),
  );
  const radiusDp = Math.min(frame.width, computeFreeHeight(frame)) / 2;
  const metresPerDpAtZoom0 = computeMetresPerDp({ center: userPosition, zoom: 0 });
  return clampToRange(
    Math.log2((metresPerDpAtZoom0 * radiusDp) / radiusM),
    MINIMUM_ZOOM,
    frame.maximumZoom,
  );
}

/** Moves the centre of `camera`, which is on the user, so that more of the way ahead is in view. */
export function shiftCameraAhead(camera: Required<MapCamera>, frame: MapFrame): MapCamera {
  if (camera.zoom < MINIMUM_OFFSET_ZOOM) {
    return camera;
  }
  const offsetM = USER_OFFSET_FRACTION * computeFreeHeight(frame) * computeMetresPerDp(camera);
  return { ...camera, center: computeDestination(camera.center, camera.bearingDeg, offsetM) };
}
