import type { Vector3 } from '../math/vector3';

/** Plain JSON. The corrected field is `softIronMatrix` × (uncalibrated field − `offsetUt`). */
export interface MagnetometerCalibration {
  /** Hard-iron offset along the device's x, y and z axes. */
  readonly offsetUt: [number, number, number];
  /** 3 × 3, row-major. */
  readonly softIronMatrix: number[];
}

export function applyCalibration(
  { offsetUt, softIronMatrix: matrix }: MagnetometerCalibration,
  uncalibratedFieldUt: Vector3,
): Vector3 {
  const x = uncalibratedFieldUt.x - offsetUt[0];
  const y = uncalibratedFieldUt.y - offsetUt[1];
  const z = uncalibratedFieldUt.z - offsetUt[2];
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2] * z,
    y: matrix[3] * x + matrix[4] * y + matrix[5] * z,
    z: matrix[6] * x + matrix[7] * y + matrix[8] * z,
  };
}
