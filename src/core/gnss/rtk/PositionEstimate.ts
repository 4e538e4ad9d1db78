import type { Vector3 } from '../../math/vector3';

/** A position relative to the site that the epoch's single differences refer to. */
export interface PositionEstimate {
  readonly offsetEnuM: Vector3;
  /** 3 by 3, in the order east, north, up. */
  readonly covarianceM2: readonly (readonly number[])[];
}
