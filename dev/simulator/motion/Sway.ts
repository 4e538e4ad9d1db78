import { toRadians } from '../../../src/core/math/angles';
import { convertRotationVector, type Quaternion } from '../../../src/core/math/quaternion';
import {
  addVectors,
  interpolateVectors,
  scaleVector,
  ZERO_VECTOR,
} from '../../../src/core/math/vector3';
import { CorrelatedNoise, type Correlation } from '../CorrelatedNoise';
import { createNoiseStream } from '../NoiseGenerator';
import { TICK_INTERVAL_S } from '../SimulatedClock';
import type { SimulatorState } from '../SimulatorState';
import { evaluateSeries, getGaitProfile } from './GaitProfile';
import { convertBodyToEnu } from './Translation';

const STANDING_SWAY_DEG = 0.3;
const SWAY_CORRELATION: Correlation = { correlationTimeS: 2, smoothingTimeS: 0.2 };
/** The time constant with which the sway changes at the start and the end of a walk. */
const FADE_TIME_S = 0.3;

/** The rotation that the limb or the bag adds to the phone's mean attitude. */
export class Sway {
  private readonly noise: CorrelatedNoise;
  private rotationDeg = ZERO_VECTOR;
  /** How closely `rotationDeg` follows its set point: 1 during a steady walk. */
  private gain = 0;

  constructor(seed: number) {
    this.noise = new CorrelatedNoise(createNoiseStream(seed, 'sway'));
  }

  /** Returns a rotation in east, north and up. `stridePhaseRad` is null for a standing user. */
  advanceTick(state: SimulatorState, stridePhaseRad: number | null, courseDeg: number): Quaternion {
    const profile = getGaitProfile(state);
    const unitSway = this.noise.advanceTime(TICK_INTERVAL_S, SWAY_CORRELATION);
    const setPointDeg =
      stridePhaseRad === null
        ? scaleVector(unitSway, state.hasRealisticSensors ? STANDING_SWAY_DEG : 0)
        : addVectors(
            evaluateSeries(profile.rotationDeg, stridePhaseRad),
            scaleVector(unitSway, profile.swayDeg),
          );
    const fadeGain = TICK_INTERVAL_S / FADE_TIME_S;
    this.gain = stridePhaseRad === null ? fadeGain : Math.min(1, this.gain + fadeGain);
    this.rotationDeg = interpolateVectors(this.rotationDeg, setPointDeg, this.gain);
    return convertRotationVector(
      convertBodyToEnu(scaleVector(this.rotationDeg, toRadians(1)), courseDeg),
    );
  }
}
