import type { Quaternion } from '../math/quaternion';
import type { Vector3 } from '../math/vector3';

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
