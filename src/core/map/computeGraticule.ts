import { toRadians } from '../math/angles';
import type { ScreenSize } from '../projection/screenGeometry';
import { floorToPreferredNumber } from './scaleBar';
import {
  computeDpPerDegree,
  computeVisibleBounds,
  type MapBounds,
  type MapCamera,
} from './viewport';

const MAXIMUM_MAJOR_SPACING_DP = 190;
/** Steps of 50° and 100° do not divide 360°, so their lines would differ between world copies. */
const MAXIMUM_PREFERRED_STEP_DEG = 20;
const WORLD_STEP_DEG = 60;
/** The lines cover this many view widths and heights, so that a pan does not reach their end. */
const EXTENT_FACTOR = 5;

export interface GraticuleLine {
  readonly angleDeg: number;
  /** Major and minor lines alternate. */
  readonly isMajor: boolean;
  /** The precision that distinguishes adjacent major lines. */
  readonly fractionDigitCount: number;
}

export interface Graticule {
  readonly bounds: MapBounds;
  readonly parallels: readonly GraticuleLine[];
  readonly meridians: readonly GraticuleLine[];
}

function listLines(minimumDeg: number, maximumDeg: number, dpPerDegree: number): GraticuleLine[] {
  const preferredStepDeg = floorToPreferredNumber(MAXIMUM_MAJOR_SPACING_DP / dpPerDegree);
  const majorStepDeg =
    preferredStepDeg > MAXIMUM_PREFERRED_STEP_DEG ? WORLD_STEP_DEG : preferredStepDeg;
  const fractionDigitCount = Math.max(0, -Math.floor(Math.log10(majorStepDeg)));
  const stepDeg = majorStepDeg / 2;
  const lines: GraticuleLine[] = [];
  for (let index = Math.ceil(minimumDeg / stepDeg); index * stepDeg <= maximumDeg; index++) {
    lines.push({ angleDeg: index * stepDeg, isMajor: index % 2 === 0, fractionDigitCount });
  }
  return lines;
}

/** Parallels and meridians at round decimal degrees, in and around the view. */
export function computeGraticule(camera: MapCamera, size: ScreenSize): Graticule {
  const dpPerLongitudeDegree = computeDpPerDegree(camera.zoom);
  const bounds = computeVisibleBounds(camera, {
    width: Math.min(size.width * EXTENT_FACTOR, 360 * dpPerLongitudeDegree),
    height: size.height * EXTENT_FACTOR,
  });
  const dpPerLatitudeDegree = dpPerLongitudeDegree / Math.cos(toRadians(camera.center.lat));
  return {
    bounds,
    parallels: listLines(bounds.south, bounds.north, dpPerLatitudeDegree),
    meridians: listLines(bounds.west, bounds.east, dpPerLongitudeDegree),
  };
}
