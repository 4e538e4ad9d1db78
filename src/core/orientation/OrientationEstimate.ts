import type { Quaternion } from '../math/quaternion';
import type { LevelFrame } from './LevelFrame';

export interface OrientationEstimate {
  /** Time of the latest sample, on the monotonic clock. */
  readonly timestampMs: number;
  /** Rotates device coordinates to east-north-up coordinates with magnetic north. */
  readonly deviceToMagneticEnu: Quaternion;
  /**
   * The displayed ± value, at most 180. Null until a magnetometer sample has set the heading; the
   * tilt is valid in either case.
   */
  readonly headingErrorDeg: number | null;
  /** Null whenever `headingErrorDeg` is null. */
  readonly levelFrame: LevelFrame | null;
  /** The measured field differs from the geomagnetic field, as it does near steel or a magnet. */
  readonly isFieldDisturbed: boolean;
  /** The calibration no longer fits the sensor, so the system's calibration is in use. */
  readonly isCalibrationOutdated: boolean;
}
