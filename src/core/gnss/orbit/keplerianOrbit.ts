import { toRadians } from '../../math/angles';
import { addVectors, type Vector3 } from '../../math/vector3';
import type { KeplerianEphemeris } from '../ephemeris/Ephemeris';
import { EARTH_ROTATION_RATE_RAD_PER_S, SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds, BEIDOU_TIME_OFFSET_S, type GpsTime, subtractTimes } from '../model/GpsTime';
import { getSatelliteSystem, isBeidouGeostationary, type SatelliteId } from '../model/SatelliteId';
import type { OrbitState, SatelliteState } from './SatelliteState';

// The user algorithm of IS-GPS-200, table 20-IV. Galileo, BeiDou and QZSS use the same one.

interface SystemConstants {
  readonly gravitationalParameterM3PerS2: number;
  readonly earthRotationRateRadPerS: number;
  /** GPS time minus this system's time. */
  readonly timeOffsetS: number;
}

const GPS_CONSTANTS: SystemConstants = {
  gravitationalParameterM3PerS2: 3.986005e14,
  earthRotationRateRadPerS: EARTH_ROTATION_RATE_RAD_PER_S,
  timeOffsetS: 0,
};
const GALILEO_CONSTANTS: SystemConstants = {
  ...GPS_CONSTANTS,
  gravitationalParameterM3PerS2: 3.986004418e14,
};
const BEIDOU_CONSTANTS: SystemConstants = {
  ...GALILEO_CONSTANTS,
  earthRotationRateRadPerS: 7.292115e-5,
  timeOffsetS: BEIDOU_TIME_OFFSET_S,
};

/** The elements of a geostationary BeiDou satellite refer to a tilted plane. B1I ICD, 5.2.4.12. */
const GEOSTATIONARY_PLANE_TILT_RAD = toRadians(5);

/** Newton's method reaches double precision in four iterations for eccentricities up to 0.2. */
const KEPLER_ITERATION_COUNT = 4;

function getSystemConstants(satelliteId: SatelliteId): SystemConstants {
  switch (getSatelliteSystem(satelliteId)) {
    case 'galileo':
      return GALILEO_CONSTANTS;
    case 'beidou':
      return BEIDOU_CONSTANTS;
    default:
      return GPS_CONSTANTS;
  }
}

/** Solves M = E - e sin E for the eccentric anomaly E. */
function solveKeplerEquation(meanAnomalyRad: number, eccentricity: number): number {
  let anomalyRad = meanAnomalyRad;
  for (let iteration = 0; iteration < KEPLER_ITERATION_COUNT; iteration++) {
    anomalyRad -=
      (anomalyRad - eccentricity * Math.sin(anomalyRad) - meanAnomalyRad) /
      (1 - eccentricity * Math.cos(anomalyRad));
  }
  return anomalyRad;
}

/** The state in the orbital plane, with x toward the ascending node. */
function computeInPlaneState(
  ephemeris: KeplerianEphemeris,
  eccentricAnomalyRad: number,
  eccentricAnomalyRateRadPerS: number,
): OrbitState {
  const { eccentricity, latitudeSineRad, latitudeCosineRad, radiusSineM, radiusCosineM } =
    ephemeris;
  const semiMajorAxisM = ephemeris.sqrtSemiMajorAxis ** 2;
  const axisRatio = Math.sqrt(1 - eccentricity * eccentricity);
  const sinAnomaly = Math.sin(eccentricAnomalyRad);
  const cosAnomaly = Math.cos(eccentricAnomalyRad);
  const relativeRadius = 1 - eccentricity * cosAnomaly;

  // Φ, the angle from the ascending node on the unperturbed ellipse.
  const ellipseAngleRad =
    Math.atan2(axisRatio * sinAnomaly, cosAnomaly - eccentricity) + ephemeris.argumentOfPerigeeRad;
  const ellipseRateRadPerS = (eccentricAnomalyRateRadPerS * axisRatio) / relativeRadius;
  const sinHarmonic = Math.sin(2 * ellipseAngleRad);
  const cosHarmonic = Math.cos(2 * ellipseAngleRad);

  const angleRad =
    ellipseAngleRad + latitudeSineRad * sinHarmonic + latitudeCosineRad * cosHarmonic;
  const angleRateRadPerS =
    ellipseRateRadPerS *
    (1 + 2 * (latitudeSineRad * cosHarmonic - latitudeCosineRad * sinHarmonic));
  const radiusM =
    semiMajorAxisM * relativeRadius + radiusSineM * sinHarmonic + radiusCosineM * cosHarmonic;
  const radiusRateMps =
    semiMajorAxisM * eccentricity * sinAnomaly * eccentricAnomalyRateRadPerS +
    2 * ellipseRateRadPerS * (radiusSineM * cosHarmonic - radiusCosineM * sinHarmonic);

  const radialState = {
    positionM: { x: radiusM, y: 0, z: 0 },
    velocityMps: { x: radiusRateMps, y: 0, z: 0 },
  };
  return rotateStateAboutZ(radialState, angleRad, angleRateRadPerS);
}

/** Tilts the orbital plane about the line of nodes. */
function applyInclination(
  state: OrbitState,
  ephemeris: KeplerianEphemeris,
  ageS: number,
): OrbitState {
  const { inclinationSineRad, inclinationCosineRad, inclinationRateRadPerS } = ephemeris;
  const { x, y } = state.positionM;
  const radiusSquaredM2 = x * x + y * y;
  const sinHarmonic = (2 * x * y) / radiusSquaredM2;
  const cosHarmonic = (x * x - y * y) / radiusSquaredM2;
  const angleRateRadPerS = (x * state.velocityMps.y - y * state.velocityMps.x) / radiusSquaredM2;
  const correctionRad = inclinationSineRad * sinHarmonic + inclinationCosineRad * cosHarmonic;
  const correctionRateRadPerS =
    2 * angleRateRadPerS * (inclinationSineRad * cosHarmonic - inclinationCosineRad * sinHarmonic);
  return rotateStateAboutX(
    state,
    ephemeris.inclinationRad + inclinationRateRadPerS * ageS + correctionRad,
    inclinationRateRadPerS + correctionRateRadPerS,
  );
}

/** `rateRadPerS` is the time derivative of `angleRad`. */
function rotateStateAboutX(state: OrbitState, angleRad: number, rateRadPerS: number): OrbitState {
  const sine = Math.sin(angleRad);
  const cosine = Math.cos(angleRad);
  function rotateVector({ x, y, z }: Vector3): Vector3 {
    return { x, y: y * cosine - z * sine, z: y * sine + z * cosine };
  }
  const positionM = rotateVector(state.positionM);
  const rotationVelocityMps = { x: 0, y: -rateRadPerS * positionM.z, z: rateRadPerS * positionM.y };
  return {
    positionM,
    velocityMps: addVectors(rotateVector(state.velocityMps), rotationVelocityMps),
  };
}

/** `rateRadPerS` is the time derivative of `angleRad`. */
function rotateStateAboutZ(state: OrbitState, angleRad: number, rateRadPerS: number): OrbitState {
  const sine = Math.sin(angleRad);
  const cosine = Math.cos(angleRad);
  function rotateVector({ x, y, z }: Vector3): Vector3 {
    return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
  }
  const positionM = rotateVector(state.positionM);
  const rotationVelocityMps = { x: -rateRadPerS * positionM.y, y: rateRadPerS * positionM.x, z: 0 };
  return {
    positionM,
    velocityMps: addVectors(rotateVector(state.velocityMps), rotationVelocityMps),
  };
}

function rotateIntoEcef(
  state: OrbitState,
  ephemeris: KeplerianEphemeris,
  ageS: number,
): OrbitState {
  const { earthRotationRateRadPerS, timeOffsetS } = getSystemConstants(ephemeris.satelliteId);
  const nodeRateRadPerS = ephemeris.ascendingNodeRateRadPerS;
  const referenceTimeOfWeekS = addSeconds(ephemeris.referenceTime, -timeOffsetS).timeOfWeekS;
  const nodeRad =
    ephemeris.ascendingNodeRad +
    nodeRateRadPerS * ageS -
    earthRotationRateRadPerS * referenceTimeOfWeekS;
  const earthRotationRad = earthRotationRateRadPerS * ageS;
  if (!isBeidouGeostationary(ephemeris.satelliteId)) {
    return rotateStateAboutZ(
      state,
      nodeRad - earthRotationRad,
      nodeRateRadPerS - earthRotationRateRadPerS,
    );
  }
  const tiltedState = rotateStateAboutZ(state, nodeRad, nodeRateRadPerS);
  const equatorialState = rotateStateAboutX(tiltedState, GEOSTATIONARY_PLANE_TILT_RAD, 0);
  return rotateStateAboutZ(equatorialState, -earthRotationRad, -earthRotationRateRadPerS);
}

export function computeKeplerianState(
  ephemeris: KeplerianEphemeris,
  time: GpsTime,
): SatelliteState {
  const { eccentricity, sqrtSemiMajorAxis, clockDriftSPerS, clockDriftRateSPerS2 } = ephemeris;
  const sqrtGravitationalParameter = Math.sqrt(
    getSystemConstants(ephemeris.satelliteId).gravitationalParameterM3PerS2,
  );
  const ageS = subtractTimes(time, ephemeris.referenceTime);
  const meanMotionRadPerS =
    sqrtGravitationalParameter / sqrtSemiMajorAxis ** 3 + ephemeris.meanMotionCorrectionRadPerS;
  const anomalyRad = solveKeplerEquation(
    ephemeris.meanAnomalyRad + meanMotionRadPerS * ageS,
    eccentricity,
  );
  const anomalyRateRadPerS = meanMotionRadPerS / (1 - eccentricity * Math.cos(anomalyRad));

  const inPlaneState = computeInPlaneState(ephemeris, anomalyRad, anomalyRateRadPerS);
  const inclinedState = applyInclination(inPlaneState, ephemeris, ageS);
  const { positionM, velocityMps } = rotateIntoEcef(inclinedState, ephemeris, ageS);

  // The clock polynomial and the relativistic term. IS-GPS-200, section 20.3.3.3.3.1.
  const clockAgeS = subtractTimes(time, ephemeris.clockReferenceTime);
  const relativisticAmplitudeS =
    (-2 * sqrtGravitationalParameter * eccentricity * sqrtSemiMajorAxis) / SPEED_OF_LIGHT_MPS ** 2;
  return {
    positionM,
    velocityMps,
    clockBiasS:
      ephemeris.clockBiasS +
      (clockDriftSPerS + clockDriftRateSPerS2 * clockAgeS) * clockAgeS +
      relativisticAmplitudeS * Math.sin(anomalyRad),
    clockDriftSPerS:
      clockDriftSPerS +
      2 * clockDriftRateSPerS2 * clockAgeS +
      relativisticAmplitudeS * Math.cos(anomalyRad) * anomalyRateRadPerS,
  };
}
