import type { Vector3 } from '../../math/vector3';

/** Position and velocity in the ECEF frame of the same instant. */
export interface OrbitState {
  readonly positionM: Vector3;
  readonly velocityMps: Vector3;
}

export interface SatelliteState extends OrbitState {
  /** Satellite clock minus system time, with the relativistic term and without the group delay. */
  readonly clockBiasS: number;
  readonly clockDriftSPerS: number;
}
