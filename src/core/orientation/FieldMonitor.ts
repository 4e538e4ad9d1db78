import { VectorStatistics } from '../math/MovingStatistics';
import type { Quaternion } from '../math/quaternion';
import type { Vector3 } from '../math/vector3';
import { computeDeflectionDeg, computeFieldMismatchUt } from './ExpectedField';

/** A calibrated magnetometer sample with the filter's context at its timestamp. */
export interface FieldObservation {
  readonly timestampMs: number;
  readonly deviceFieldUt: Vector3;
  /** The same field in the level frame: z is up, and the heading is arbitrary. */
  readonly levelFieldUt: Vector3;
  readonly deviceToLevel: Quaternion;
  /** For how long the gyroscope has held the level frame's heading. 0 without gyroscope data. */
  readonly integrationDurationMs: number;
  /** The geomagnetic field, or null while the position is unknown. */
  readonly expectedEnuUt: Vector3 | null;
}

// Parameters were chosen on the evaluation recordings (docs/accuracy/orientation.md).
const VARIATION_TIME_CONSTANT_MS = 400;
const DISTURBANCE_TIME_CONSTANT_MS = 1000;
/** Error of a magnetic heading in an undisturbed field, from calibration, tilt and declination. */
const MINIMUM_COMPASS_ERROR_DEG = 3;
/** Ratio of the unobservable east disturbance, at its 90th percentile, to the observable one. */
const EAST_DISTURBANCE_RATIO = 1.2;

/** Measures how far the recent field is from a steady geomagnetic field. Needs no heading. */
export class FieldMonitor {
  private readonly levelField = new VectorStatistics(VARIATION_TIME_CONSTANT_MS);
  /** The field with its horizontal component turned to the north. */
  private readonly alignedField = new VectorStatistics(DISTURBANCE_TIME_CONSTANT_MS);
  private disturbanceUt = 0;
  private horizontalIntensityUt = 0;

  addObservation({ timestampMs, levelFieldUt, expectedEnuUt }: FieldObservation): void {
    const { x, y, z } = levelFieldUt;
    this.levelField.addVector(levelFieldUt, timestampMs);
    this.alignedField.addVector({ x: 0, y: Math.hypot(x, y), z }, timestampMs);
    const meanFieldUt = this.alignedField.getMean();
    this.horizontalIntensityUt = (expectedEnuUt ?? meanFieldUt).y;
    this.disturbanceUt = Math.hypot(
      computeFieldMismatchUt(meanFieldUt, expectedEnuUt),
      this.alignedField.getStandardDeviation(),
    );
  }

  /** Returns the field's standard deviation in the level frame. Meaningful with a gyroscope only. */
  getVariationUt(): number {
    return this.levelField.getStandardDeviation();
  }

  /** Returns the root mean square error of the horizontal and vertical intensity together. */
  getDisturbanceUt(): number {
    return this.disturbanceUt;
  }

  /** Returns the error of a heading that is taken directly from the current field. */
  getCompassErrorDeg(): number {
    const eastDisturbanceUt = EAST_DISTURBANCE_RATIO * this.disturbanceUt;
    return Math.hypot(
      MINIMUM_COMPASS_ERROR_DEG,
      computeDeflectionDeg(eastDisturbanceUt, this.horizontalIntensityUt),
    );
  }
}
