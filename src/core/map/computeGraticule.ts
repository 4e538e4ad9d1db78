import { toRadians } from '../math/angles';
import { floorToPreferredNumber } from './scaleBar';
import {
  computeDpPerDegree,
  computeVisibleBounds,
  type MapBounds,
  type MapCamera,
  type MapSize,
} from './viewport';

const MAXIMUM_MAJOR_SPACING_DP = 190;
/** Replaces 50° and more, which do not divide 180°. */
const MAXIMUM_MAJOR_STEP_DEG = 60;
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
  const majorStepDeg = Math.min(
    MAXIMUM_MAJOR_STEP_DEG,
    floorToPreferredNumber(MAXIMUM_MAJOR_SPACING_DP / dpPerDegree),
  );
  const fractionDigitCount = Math.max(0, -Math.floor(Math.log10(majorStepDeg)));
  const stepDeg = majorStepDeg / 2;
  const lines: GraticuleLine[] = [];
  for (let index = Math.ceil(minimumDeg / stepDeg); index * stepDeg <= maximumDeg; index++) {
    lines.push({ angleDeg: index * stepDeg, isMajor: index % 2 === 0, fractionDigitCount });
  }
  return lines;
}

/** Parallels and meridians at round decimal degrees, in and around the view. */
export function computeGraticule(camera: MapCamera, size: MapSize): Graticule {
  const bounds = computeVisibleBounds(camera, {
    width: size.width * EXTENT_FACTOR,
    height: size.height * EXTENT_FACTOR,
  });
  const dpPerLongitudeDegree = computeDpPerDegree(camera.zoom);
  const dpPerLatitudeDegree = dpPerLongitudeDegree / Math.cos(toRadians(camera.center.lat));
  return {
    bounds,
    parallels: listLines(bounds.south, bounds.north, dpPerLatitudeDegree),
    meridians: listLines(bounds.west, bounds.east, dpPerLongitudeDegree),
  };
}
