import type { Vector3 } from '../../math/vector3';
import type { GlonassEphemeris } from '../ephemeris/Ephemeris';
import { type GpsTime, subtractTimes } from '../model/GpsTime';
import type { OrbitState, SatelliteState } from './SatelliteState';

// GLONASS ICD 5.1, appendix A.3.1.2. Its PZ-90.11 frame agrees with WGS 84 within centimetres.

const GRAVITATIONAL_PARAMETER_M3_PER_S2 = 3.986004418e14;
const EQUATORIAL_RADIUS_M = 6_378_136;
const SECOND_ZONAL_HARMONIC = 1.08262575e-3;
const ROTATION_RATE_RAD_PER_S = 7.292115e-5;

/** Steps of 120 s keep the integration error within centimetres while an ephemeris is valid. */
const MAXIMUM_STEP_S = 120;

/** Gravity of the oblate Earth, the centrifugal and Coriolis terms, and the Moon and Sun. */
function computeAcceleration(
  { positionM, velocityMps }: OrbitState,
  lunisolarMps2: Vector3,
): Vector3 {
  const { x, y, z } = positionM;
  const radiusSquaredM2 = x * x + y * y + z * z;
  const central =
    -GRAVITATIONAL_PARAMETER_M3_PER_S2 / (radiusSquaredM2 * Math.sqrt(radiusSquaredM2));
  const oblateness =
    (1.5 * SECOND_ZONAL_HARMONIC * central * EQUATORIAL_RADIUS_M * EQUATORIAL_RADIUS_M) /
    radiusSquaredM2;
  const gravity = central + oblateness * (1 - (5 * z * z) / radiusSquaredM2);
  const centrifugal = ROTATION_RATE_RAD_PER_S * ROTATION_RATE_RAD_PER_S;
  const coriolis = 2 * ROTATION_RATE_RAD_PER_S;
  return {
    x: (gravity + centrifugal) * x + coriolis * velocityMps.y + lunisolarMps2.x,
    y: (gravity + centrifugal) * y - coriolis * velocityMps.x + lunisolarMps2.y,
    z: (gravity + 2 * oblateness) * z + lunisolarMps2.z,
  };
}

function extrapolateVector(value: Vector3, rate: Vector3, durationS: number): Vector3 {
  return {
    x: value.x + rate.x * durationS,
    y: value.y + rate.y * durationS,
    z: value.z + rate.z * durationS,
  };
}

function extrapolateState(
  state: OrbitState,
  velocityMps: Vector3,
  accelerationMps2: Vector3,
  durationS: number,
): OrbitState {
  return {
    positionM: extrapolateVector(state.positionM, velocityMps, durationS),
    velocityMps: extrapolateVector(state.velocityMps, accelerationMps2, durationS),
  };
}

/** The classical fourth-order Runge-Kutta method. */
const RUNGE_KUTTA_STAGES = [
  { weight: 1 / 6, nextStepFraction: 0.5 },
  { weight: 1 / 3, nextStepFraction: 0.5 },
  { weight: 1 / 3, nextStepFraction: 1 },
  { weight: 1 / 6, nextStepFraction: 0 },
];

function integrateStep(start: OrbitState, lunisolarMps2: Vector3, stepS: number): OrbitState {
  let end = start;
  let stage = start;
  for (const { weight, nextStepFraction } of RUNGE_KUTTA_STAGES) {
    const accelerationMps2 = computeAcceleration(stage, lunisolarMps2);
    end = extrapolateState(end, stage.velocityMps, accelerationMps2, weight * stepS);
    stage = extrapolateState(start, stage.velocityMps, accelerationMps2, nextStepFraction * stepS);
  }
  return end;
}

export function computeGlonassState(ephemeris: GlonassEphemeris, time: GpsTime): SatelliteState {
  const ageS = subtractTimes(time, ephemeris.referenceTime);
  let state: OrbitState = { positionM: ephemeris.positionM, velocityMps: ephemeris.velocityMps };
  for (let remainingS = Math.abs(ageS); remainingS > 0; remainingS -= MAXIMUM_STEP_S) {
    const stepS = Math.sign(ageS) * Math.min(remainingS, MAXIMUM_STEP_S);
    state = integrateStep(state, ephemeris.lunisolarAccelerationMps2, stepS);
  }
  return {
    positionM: state.positionM,
    velocityMps: state.velocityMps,
    clockBiasS: ephemeris.clockBiasS + ephemeris.clockDriftSPerS * ageS,
    clockDriftSPerS: ephemeris.clockDriftSPerS,
  };
}
