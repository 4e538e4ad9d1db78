import { normalizeSignedDegrees, toDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { rotateVector } from '../math/quaternion';
import { computeCauchyWeight } from '../math/statistics';
import { computeNorm, scaleVector, subtractVectors } from '../math/vector3';
import type { FieldObservation } from './FieldMonitor';
import type { HeadingHypothesis } from './HeadingHypothesis';

/** The frame that the gyroscope holds: z is up, and the heading is arbitrary but steady. */
export interface LevelFrame {
  /** The gyroscope has held the frame's heading without a gap since this time. */
  readonly startTimestampMs: number;
  /** The magnetic bearing of the frame's y axis that the orientation estimate uses. */
  readonly estimatedBearingDeg: number;
  /** The same bearing according to the latest field, for an average along a path. */
  readonly measuredBearingDeg: number;
}

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** A field more than 25 µT from its prediction is dominated by a magnet or by nearby steel. */
const OUTLIER_RESIDUAL_UT = 25;
/** Limits one field's effect on a mean to 1.5 standard deviations of indoor deflections (10°). */
const MAXIMUM_DEFLECTION_DEG = 15;
/** An estimated offset of 6 µT has a weight of 0.5. Indoor disturbances alone cause about 3 µT. */
const HALF_WEIGHT_OFFSET_UT = 6;

/** Returns the bearing of the level frame according to one field. An outlier gives the estimate. */
export function measureLevelBearingDeg(
  { deviceFieldUt, deviceToLevel }: FieldObservation,
  hypothesis: HeadingHypothesis,
): number {
  const estimatedBearingDeg = hypothesis.getLevelBearingDeg();
  if (hypothesis.getResidualUt() > OUTLIER_RESIDUAL_UT) {
    return estimatedBearingDeg;
  }
  const offsetUt = hypothesis.getOffsetUt();
  const offsetWeight = 1 - computeCauchyWeight(computeNorm(offsetUt), HALF_WEIGHT_OFFSET_UT);
  const correctedFieldUt = subtractVectors(deviceFieldUt, scaleVector(offsetUt, offsetWeight));
  const { x, y } = rotateVector(deviceToLevel, correctedFieldUt);
  const deflectionDeg = normalizeSignedDegrees(estimatedBearingDeg + toDegrees(Math.atan2(x, y)));
  return (
    estimatedBearingDeg -
    clampToRange(deflectionDeg, -MAXIMUM_DEFLECTION_DEG, MAXIMUM_DEFLECTION_DEG)
  );
}
