import { computeDestination } from '../../../src/core/geodesy/bearing';
import { convertToEllipsoidHeightM } from '../../../src/core/geodesy/geoid';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { normalizeDegrees, toDegrees } from '../../../src/core/math/angles';
import { addVectors, scaleVector, type Vector3, ZERO_VECTOR } from '../../../src/core/math/vector3';
import type { LocationFix } from '../../../src/core/position/LocationFix';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import { CorrelatedNoise, type Correlation } from '../CorrelatedNoise';
import type { Kinematics } from '../motion/PhoneMotion';
import { createNoiseStream, NoiseGenerator } from '../NoiseGenerator';
import { type EpisodeModel, RandomEpisodes } from '../RandomEpisodes';
import type { SimulatorState } from '../SimulatorState';

const VERTICAL_ACCURACY_FACTOR = 1.5;
const IDEAL_COURSE_ACCURACY_DEG = 3;

/** The standard deviation per axis, over the reported accuracy. An honest receiver has 0.66. */
const ERROR_PER_ACCURACY = 0.82;
const ERROR_CORRELATION: Correlation = { correlationTimeS: 38, smoothingTimeS: 2 };
const FIRST_FIX_ACCURACY_FACTOR = 3;
const CONVERGENCE_TIME_MS = 4000;
const VELOCITY_NOISE_MPS = 0.09;
const REPORTED_VELOCITY_ACCURACY_MPS = 0.05;
const MINIMUM_COURSE_SPEED_MPS = 0.3;

const MULTIPATH_JUMPS_M: EpisodeModel<Vector3> = {
  meanGapMs: 120_000,
  durationRangeMs: [3000, 15_000],
  generateValue(noise) {
    const lengthM = noise.generateInRange([15, 35]);
    const angleRad = noise.generateInRange([0, 2 * Math.PI]);
    return { x: lengthM * Math.sin(angleRad), y: lengthM * Math.cos(angleRad), z: 0 };
  },
};

/** The truth that a fix measures. */
export interface FixTruth {
  readonly state: SimulatorState;
  readonly kinematics: Kinematics;
  readonly timestampMs: number;
}

/** `errorM.x` is east and `errorM.y` is north. */
export function displacePosition(position: LatLon, errorM: Vector3): LatLon {
  return errorM.x === 0 && errorM.y === 0
    ? position
    : computeDestination(computeDestination(position, 0, errorM.y), 90, errorM.x);
}

function createFix(truth: FixTruth, randomErrorM: Vector3, accuracyM: number): LocationFix {
  const { position, altitudeM, fixOffsetM } = truth.state;
  const { speedMps, courseDeg } = truth.kinematics;
  const errorM = addVectors(randomErrorM, fixOffsetM);
  return {
    ...displacePosition(position, errorM),
    timestampMs: truth.timestampMs,
    accuracyM,
    ellipsoidHeightM: convertToEllipsoidHeightM(position, altitudeM) + errorM.z,
    verticalAccuracyM: accuracyM * VERTICAL_ACCURACY_FACTOR,
    speedMps,
    courseDeg,
    courseAccuracyDeg: courseDeg === null ? null : IDEAL_COURSE_ACCURACY_DEG,
  };
}

/** The errors of the chipset's fixes. */
export class SatelliteFixModel {
  private readonly whiteNoise: NoiseGenerator;
  private readonly positionError: CorrelatedNoise;
  private readonly multipath: RandomEpisodes<Vector3>;
  private previousTimestampMs = -Infinity;

  constructor(seed: number) {
    this.whiteNoise = new NoiseGenerator(seed);
    this.positionError = new CorrelatedNoise(createNoiseStream(seed, 'fixError'));
    this.multipath = new RandomEpisodes(createNoiseStream(seed, 'multipath'), MULTIPATH_JUMPS_M);
  }

  createIdealFix(truth: FixTruth): LocationFix {
    const { fixNoiseM, fixAccuracyM } = truth.state;
    return createFix(truth, this.whiteNoise.generateVector(fixNoiseM), fixAccuracyM);
  }

  /** `trackingDurationMs` is the time since the receiver acquired the signal. */
  createRealisticFix(truth: FixTruth, trackingDurationMs: number): LocationFix {
    const { state, kinematics, timestampMs } = truth;
    const elapsedS = (timestampMs - this.previousTimestampMs) / MS_PER_SECOND;
    this.previousTimestampMs = timestampMs;

    const transient = Math.exp(-trackingDurationMs / CONVERGENCE_TIME_MS);
    const accuracyM = state.fixAccuracyM * (1 + (FIRST_FIX_ACCURACY_FACTOR - 1) * transient);
    const unitError = this.positionError.advanceTime(elapsedS, ERROR_CORRELATION);
    const errorM = scaleVector(
      { ...unitError, z: unitError.z * VERTICAL_ACCURACY_FACTOR },
      ERROR_PER_ACCURACY * accuracyM,
    );
    const jumpM = state.hasMultipath ? this.multipath.readValue(timestampMs) : null;
    return {
      ...createFix(truth, addVectors(errorM, jumpM ?? ZERO_VECTOR), accuracyM),
      ...this.measureVelocity(kinematics.velocityMps),
    };
  }

  private measureVelocity(
    velocityMps: Vector3,
  ): Pick<LocationFix, 'speedMps' | 'courseDeg' | 'courseAccuracyDeg'> {
    const { x, y } = addVectors(velocityMps, this.whiteNoise.generateVector(VELOCITY_NOISE_MPS));
    const speedMps = Math.hypot(x, y);
    if (speedMps < MINIMUM_COURSE_SPEED_MPS) {
      return { speedMps, courseDeg: null, courseAccuracyDeg: null };
    }
    return {
      speedMps,
      courseDeg: normalizeDegrees(toDegrees(Math.atan2(x, y))),
      courseAccuracyDeg: toDegrees(Math.atan(REPORTED_VELOCITY_ACCURACY_MPS / speedMps)),
    };
  }
}
