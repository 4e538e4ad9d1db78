import { computeSphericalDistanceM } from '../../src/core/geodesy/distance';
import { convertToEllipsoidHeightM } from '../../src/core/geodesy/geoid';
import type { LatLon } from '../../src/core/geodesy/LatLon';
import { computeMagneticField } from '../../src/core/geodesy/magneticField';
import { toRadians } from '../../src/core/math/angles';
import { createAxisRotation, invertQuaternion, rotateVector } from '../../src/core/math/quaternion';
import { addVectors, scaleVector, type Vector3, ZERO_VECTOR } from '../../src/core/math/vector3';
import { convertFieldToEnu } from '../../src/core/orientation/ExpectedField';
import type { MotionSample, MotionSensorType } from '../../src/core/orientation/MotionSample';
import { MS_PER_DAY, MS_PER_SECOND } from '../../src/core/units/time';
import { CorrelatedNoise, type Correlation } from './CorrelatedNoise';
import { createNoiseStream, NoiseGenerator } from './NoiseGenerator';
import { TICK_INTERVAL_S } from './SimulatedClock';
import type { Simulator } from './Simulator';

const GRAVITY_REACTION_MPS2: Vector3 = { x: 0, y: 0, z: 9.80665 };

const ACCELEROMETER_NOISE_MPS2 = 0.015;
const ROAD_VIBRATION_MPS2 = 0.2;
const GYROSCOPE_NOISE_RAD_PER_S = 0.001;
const IDEAL_MAGNETOMETER_NOISE_UT = 0.1;

// The errors of realistic sensors, as standard deviations per axis.
const GYROSCOPE_BIAS_RAD_PER_S = 0.003;
const MAGNETOMETER_NOISE_UT = 0.37;
const INDOOR_ANOMALY_UT = 2.7;
const OUTDOOR_ANOMALY_UT = 0.3;
/** The anomaly belongs to the place, so this time passes only while the phone travels. */
const ANOMALY_CORRELATION: Correlation = { correlationTimeS: 3, smoothingTimeS: 0.3 };
/** The time of travel in which the anomaly changes between its indoor and outdoor sizes. */
const ANOMALY_TRANSITION_TIME_S = 3;

const FIELD_UPDATE_DISTANCE_M = 1000;

interface CachedField {
  readonly position: LatLon;
  readonly unixTimeMs: number;
  readonly enuUt: Vector3;
}

function computeDisturbanceUt(timestampMs: number): Vector3 {
  const timeS = timestampMs / MS_PER_SECOND;
  return {
    x: 28 + 9 * Math.sin(2.3 * timeS),
    y: -8 + 9 * Math.sin(3.1 * timeS),
    z: -28 + 9 * Math.sin(1.7 * timeS),
  };
}

/** Converts the simulated motion and the World Magnetic Model into raw sensor samples. */
export class MotionSensorModel {
  private readonly simulator: Simulator;
  private readonly noise: NoiseGenerator;
  private readonly gyroscopeBiasRadPerS: Vector3;
  private readonly anomaly: CorrelatedNoise;
  private anomalySizeUt = OUTDOOR_ANOMALY_UT;
  private cachedField: CachedField | null = null;

  constructor(simulator: Simulator) {
    this.simulator = simulator;
    this.noise = new NoiseGenerator(simulator.seed);
    const errorNoise = createNoiseStream(simulator.seed, 'motionSensors');
    this.gyroscopeBiasRadPerS = errorNoise.generateVector(GYROSCOPE_BIAS_RAD_PER_S);
    this.anomaly = new CorrelatedNoise(errorNoise);
  }

  /** Returns one sample of each sensor for the current tick. */
  createSamples(): MotionSample[] {
    const state = this.simulator.getState();
    const kinematics = this.simulator.motion.getKinematics();
    const enuToDevice = invertQuaternion(kinematics.deviceToEnu);
    const specificForceMps2 = addVectors(kinematics.accelerationMps2, GRAVITY_REACTION_MPS2);
    const accelerometerNoiseMps2 =
      state.travelMode === 'driving' ? ROAD_VIBRATION_MPS2 : ACCELEROMETER_NOISE_MPS2;

    const accelerationMps2 = this.addNoise(
      rotateVector(enuToDevice, specificForceMps2),
      accelerometerNoiseMps2,
    );
    const biasRadPerS = state.hasRealisticSensors ? this.gyroscopeBiasRadPerS : ZERO_VECTOR;
    const rateRadPerS = this.addNoise(
      addVectors(kinematics.angularVelocityRadPerS, biasRadPerS),
      GYROSCOPE_NOISE_RAD_PER_S,
    );
    const anomalyUt = state.hasRealisticSensors ? this.advanceAnomalyUt() : ZERO_VECTOR;
    const fieldUt = this.addNoise(
      rotateVector(enuToDevice, addVectors(this.getAmbientFieldUt(), anomalyUt)),
      state.hasRealisticSensors ? MAGNETOMETER_NOISE_UT : IDEAL_MAGNETOMETER_NOISE_UT,
    );
    return [
      this.createSample('gyroscope', rateRadPerS),
      this.createSample('accelerometer', accelerationMps2),
      this.createSample('magnetometer_uncalibrated', addVectors(fieldUt, state.hardIronOffsetUt)),
      this.createSample('magnetometer', addVectors(fieldUt, state.systemCalibrationErrorUt)),
    ];
  }

  private createSample(sensor: MotionSensorType, { x, y, z }: Vector3): MotionSample {
    return { sensor, timestampMs: this.simulator.getMonotonicTimeMs(), x, y, z };
  }

  private addNoise(vector: Vector3, standardDeviation: number): Vector3 {
    return addVectors(vector, this.noise.generateVector(standardDeviation));
  }

  /** A place without a satellite signal counts as indoors. */
  private advanceAnomalyUt(): Vector3 {
    const travelTimeS = this.simulator.motion.getKinematics().speedMps > 0 ? TICK_INTERVAL_S : 0;
    const sizeUt = this.simulator.getState().hasSatelliteSignal
      ? OUTDOOR_ANOMALY_UT
      : INDOOR_ANOMALY_UT;
    this.anomalySizeUt += ((sizeUt - this.anomalySizeUt) * travelTimeS) / ANOMALY_TRANSITION_TIME_S;
    return scaleVector(
      this.anomaly.advanceTime(travelTimeS, ANOMALY_CORRELATION),
      this.anomalySizeUt,
    );
  }

  private getAmbientFieldUt(): Vector3 {
    const earthFieldUt = this.getEarthFieldUt();
    return this.simulator.getState().hasMagneticDisturbance
      ? addVectors(earthFieldUt, computeDisturbanceUt(this.simulator.getMonotonicTimeMs()))
      : earthFieldUt;
  }

  /** East, true north and up. The model is too slow to evaluate at every tick. */
  private getEarthFieldUt(): Vector3 {
    const { position, altitudeM } = this.simulator.getState();
    const unixTimeMs = this.simulator.getUnixTimeMs();
    if (
      this.cachedField === null ||
      Math.abs(unixTimeMs - this.cachedField.unixTimeMs) > MS_PER_DAY ||
      computeSphericalDistanceM(position, this.cachedField.position) > FIELD_UPDATE_DISTANCE_M
    ) {
      const heightM = convertToEllipsoidHeightM(position, altitudeM);
      const field = computeMagneticField(position, heightM, unixTimeMs);
      const magneticToTrue = createAxisRotation(
        { x: 0, y: 0, z: -1 },
        toRadians(field.declinationDeg),
      );
      const enuUt = rotateVector(magneticToTrue, convertFieldToEnu(field));
      this.cachedField = { position, unixTimeMs, enuUt };
    }
    return this.cachedField.enuUt;
  }
}
