import type { Vector3 } from '../../math/vector3';

/** A position relative to the site that the epoch's single differences refer to. */
export interface PositionEstimate {
  readonly offsetEnuM: Vector3;
  /** 3 by 3, in the order east, north, up. */
  readonly covarianceM2: readonly (readonly number[])[];
}

/** The root sum of squares of the three standard deviations. */
export function computeDeviationM({ covarianceM2 }: PositionEstimate): number {
  return Math.sqrt(covarianceM2[0][0] + covarianceM2[1][1] + covarianceM2[2][2]);
}
