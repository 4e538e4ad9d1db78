import { computeInitialBearingDeg } from '../geodesy/bearing';
import { computePlaneOffset } from '../geodesy/computePlaneOffset';
import { computeDistanceM, ELLIPSOID_THRESHOLD_M } from '../geodesy/distance';
import { convertToSeaLevelAltitudeM } from '../geodesy/geoid';
import type { LatLon } from '../geodesy/LatLon';
import { SURVEY_ACCURACY_M } from '../guidance/arrival';
import { computeLengthM, createPlaneVector, type PlaneVector } from '../math/planeVector';
import type { SurveyFix } from './SurveyFix';

/** Design value: the limit of both the distance and the accuracy for "On the point". */
export const ON_POINT_TOLERANCE_M = 0.03;
/** The radii of the bullseye, smallest first. */
const RANGES_M = [0.1, 0.5, 2.5];
/** A smaller range is entered at this fraction of its radius, and left at its edge. */
const RANGE_ENTRY_FRACTION = 0.8;

export interface StakeOutReading {
  /** From the pole to the point. */
  readonly offset: PlaneVector;
  readonly distanceM: number;
  /** Positive when the point is above the pole's tip. Null without a fixed height and an altitude. */
  readonly heightDifferenceM: number | null;
  /** The radius of the bullseye. Null while the pole is too far away, or the fix too coarse. */
  readonly rangeM: number | null;
  /** Whether the fix is good enough for `isOnPoint`. */
  readonly canConfirm: boolean;
  readonly isOnPoint: boolean;
  /** The distance is within the fix's accuracy, so `offset` gives no direction. */
  readonly isWithinError: boolean;
}

interface StakeOutInput {
  /** `alt` is above mean sea level. */
  readonly point: LatLon & { readonly alt: number | null };
  readonly fix: SurveyFix;
  readonly poleHeightM: number;
  readonly previousRangeM: number | null;
}

/** The altitude of the pole's tip above mean sea level. */
export function computeGroundAltitudeM(
  antenna: Pick<SurveyFix, 'lat' | 'lon' | 'ellipsoidHeightM'>,
  poleHeightM: number,
): number | null {
  return antenna.ellipsoidHeightM === null
    ? null
    : convertToSeaLevelAltitudeM(antenna, antenna.ellipsoidHeightM) - poleHeightM;
}

function computeOffset(from: LatLon, to: LatLon): PlaneVector {
  const distanceM = computeDistanceM(from, to);
  return distanceM < ELLIPSOID_THRESHOLD_M
    ? computePlaneOffset(from, to)
    : createPlaneVector(computeInitialBearingDeg(from, to), distanceM);
}

function selectRangeM(extentM: number, previousRangeM: number | null): number | null {
  const containsExtent = (rangeM: number): boolean =>
    extentM <= (rangeM < (previousRangeM ?? Infinity) ? RANGE_ENTRY_FRACTION : 1) * rangeM;
  return RANGES_M.find(containsExtent) ?? null;
}

export function computeStakeOut({
  point,
  fix,
  poleHeightM,
  previousRangeM,
}: StakeOutInput): StakeOutReading {
  const offset = computeOffset(fix, point);
  const distanceM = computeLengthM(offset);
  const isFixed = fix.fixType === 'fixed';
  const groundAltitudeM = isFixed ? computeGroundAltitudeM(fix, poleHeightM) : null;
  const canConfirm = isFixed && !fix.isAccuracyAssumed && fix.accuracyM <= ON_POINT_TOLERANCE_M;
  const extentM = Math.max(distanceM, fix.accuracyM);
  return {
    offset,
    distanceM,
    heightDifferenceM:
      point.alt === null || groundAltitudeM === null ? null : point.alt - groundAltitudeM,
    rangeM: fix.accuracyM <= SURVEY_ACCURACY_M ? selectRangeM(extentM, previousRangeM) : null,
    canConfirm,
    isWithinError: distanceM <= fix.accuracyM,
    isOnPoint: canConfirm && distanceM <= ON_POINT_TOLERANCE_M,
  };
}
