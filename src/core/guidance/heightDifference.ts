/** Design value: the vertical error of a fix is 1.5 times its horizontal one. */
const VERTICAL_ERROR_FACTOR = 1.5;
/** Converts the standard deviation of one axis to a 90% bound. */
const BOUND_PER_STANDARD_DEVIATION = 1.64;
const RESOLUTIONS_M = [50, 10, 5];

interface MeasuredHeight {
  readonly altitudeM: number | null;
  /** Horizontal, at 68% confidence. */
  readonly accuracyM: number;
  readonly verticalAccuracyM: number | null;
}

interface DestinationHeight {
  readonly altitudeM?: number | null;
  /** Horizontal, at 90% confidence. Absent or null if the destination was not measured. */
  readonly accuracyM?: number | null;
}

/**
 * Positive when `destination` is higher, and rounded as coarsely as its error requires. Null when
 * either altitude is unknown, or when the error leaves even the sign in doubt.
 */
export function computeHeightDifferenceM(
  position: MeasuredHeight,
  { altitudeM = null, accuracyM }: DestinationHeight,
): number | null {
  if (position.altitudeM === null || altitudeM === null) {
    return null;
  }
  const deviationM = position.verticalAccuracyM ?? VERTICAL_ERROR_FACTOR * position.accuracyM;
  const errorM = Math.hypot(
    BOUND_PER_STANDARD_DEVIATION * deviationM,
    VERTICAL_ERROR_FACTOR * (accuracyM ?? 0),
  );
  const differenceM = altitudeM - position.altitudeM;
  if (Math.abs(differenceM) <= errorM) {
    return null;
  }
  const resolutionM = RESOLUTIONS_M.find((candidateM) => candidateM <= errorM);
  return resolutionM === undefined
    ? differenceM
    : Math.round(differenceM / resolutionM) * resolutionM;
}
