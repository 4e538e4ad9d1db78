import {
  MILKY_WAY_SAMPLE_SPACING_DEG,
  type MilkyWaySample,
} from '../../../src/core/astronomy/catalogs';
import {
  normalizeDegrees,
  normalizeSignedDegrees,
  toDegrees,
  toRadians,
} from '../../../src/core/math/angles';
import { roundToDecimals } from '../../../src/core/math/numbers';
import { computeMean } from '../../../src/core/math/statistics';
import { convertCoordinates, readFeatures, type SourceCoordinates } from './sourceData';

const SPHERE_AREA_SQUARE_DEG = 41_253;
const GOLDEN_ANGLE_DEG = 180 * (3 - Math.sqrt(5));
const COLUMN_WIDTH_DEG = 0.5;
/** Keeps each column's meridian off the contour vertices, which have three decimals. */
const MERIDIAN_OFFSET_DEG = 0.2501;
const KERNEL_OFFSETS_DEG = [-1, -0.5, 0, 0.5, 1];
const MINIMUM_BRIGHTNESS = 0.06;

type Ring = readonly SourceCoordinates[];

/** The declinations at which the closed `ring` crosses the meridian of `rightAscensionDeg`. */
function listCrossingsDeg(ring: Ring, rightAscensionDeg: number): number[] {
  const crossingsDeg: number[] = [];
  for (let index = 1; index < ring.length; index++) {
    const [start, end] = [ring[index - 1], ring[index]];
    const fraction =
      normalizeSignedDegrees(rightAscensionDeg - start[0]) /
      normalizeSignedDegrees(end[0] - start[0]);
    if (fraction > 0 && fraction < 1) {
      crossingsDeg.push(start[1] + fraction * (end[1] - start[1]));
    }
  }
  return crossingsDeg;
}

/** Averages the five brightness contours around each point of a Fibonacci lattice. */
export function sampleMilkyWay(): MilkyWaySample[] {
  const contours = readFeatures<unknown, Ring[][]>('mw').map(({ geometry }) =>
    geometry.coordinates.flat(),
  );
  const columns = Array.from({ length: 360 / COLUMN_WIDTH_DEG }, (_, columnIndex) => {
    const meridianDeg = columnIndex * COLUMN_WIDTH_DEG + MERIDIAN_OFFSET_DEG;
    return contours.map((rings) => rings.flatMap((ring) => listCrossingsDeg(ring, meridianDeg)));
  });

  // Even-odd rule along the meridian to the north pole, which is outside every contour.
  function computeBrightness(rightAscensionDeg: number, declinationDeg: number): number {
    const column = columns[Math.floor(normalizeDegrees(rightAscensionDeg) / COLUMN_WIDTH_DEG)];
    return computeMean(
      column.map((crossingsDeg) => crossingsDeg.filter((deg) => deg > declinationDeg).length % 2),
    );
  }

  const pointCount = Math.round(SPHERE_AREA_SQUARE_DEG / MILKY_WAY_SAMPLE_SPACING_DEG ** 2);
  return Array.from({ length: pointCount }, (_, index) => {
    const rightAscensionDeg = index * GOLDEN_ANGLE_DEG;
    const declinationDeg = toDegrees(Math.asin(1 - (2 * index + 1) / pointCount));
    const parallelScale = 1 / Math.cos(toRadians(declinationDeg));
    const values = KERNEL_OFFSETS_DEG.flatMap((eastDeg) =>
      KERNEL_OFFSETS_DEG.map((northDeg) =>
        computeBrightness(rightAscensionDeg + eastDeg * parallelScale, declinationDeg + northDeg),
      ),
    );
    return {
      ...convertCoordinates([rightAscensionDeg, declinationDeg]),
      brightness: roundToDecimals(computeMean(values), 2),
    };
  }).filter(({ brightness }) => brightness >= MINIMUM_BRIGHTNESS);
}
