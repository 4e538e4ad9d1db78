import { normalizeDegrees, toDegrees, toRadians } from './angles';

/** A position or displacement in a horizontal plane. */
export interface PlaneVector {
  readonly eastM: number;
  readonly northM: number;
}

export const ZERO_PLANE_VECTOR: PlaneVector = { eastM: 0, northM: 0 };

/** `bearingDeg` is clockwise from north. */
export function createPlaneVector(bearingDeg: number, lengthM: number): PlaneVector {
  const bearingRad = toRadians(bearingDeg);
  return { eastM: lengthM * Math.sin(bearingRad), northM: lengthM * Math.cos(bearingRad) };
}

/** Returns `a` + `factor` × `b`. */
export function addPlaneVectors(a: PlaneVector, b: PlaneVector, factor = 1): PlaneVector {
  return { eastM: a.eastM + factor * b.eastM, northM: a.northM + factor * b.northM };
}

export function subtractPlaneVectors(a: PlaneVector, b: PlaneVector): PlaneVector {
  return { eastM: a.eastM - b.eastM, northM: a.northM - b.northM };
}

export function computeLengthM({ eastM, northM }: PlaneVector): number {
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function computePlaneDistanceM(a: PlaneVector, b: PlaneVector): number {
  return computeLengthM(subtractPlaneVectors(a, b));
}

/** Returns a value in [0, 360), clockwise from north, and 0 for the zero vector. */
export function computePlaneBearingDeg({ eastM, northM }: PlaneVector): number {
  return normalizeDegrees(toDegrees(Math.atan2(eastM, northM)));
}

export function rotatePlaneVector(vector: PlaneVector, clockwiseDeg: number): PlaneVector {
  return createPlaneVector(computePlaneBearingDeg(vector) + clockwiseDeg, computeLengthM(vector));
}

/** Returns the signed length of `vector` along `direction`, and 0 for a zero `direction`. */
export function computeComponentM(vector: PlaneVector, direction: PlaneVector): number {
  const lengthM = computeLengthM(direction);
  return lengthM === 0
    ? 0
    : (vector.eastM * direction.eastM + vector.northM * direction.northM) / lengthM;
}
