import {
  computeIonosphereSlantFactor,
  getIonosphereFrequencyFactor,
} from '../atmosphere/ionosphere';
import type { SignalResidual } from '../single-point/signalResiduals';

/** The standard deviations of the errors of a single difference. */
export interface DifferenceNoise {
  /** Of a survey receiver. The filter scales it up for a noisier one. */
  readonly pseudorangeM: number;
  /** Tracking noise and multipath, independent between signals. */
  readonly carrierPhaseM: number;
  /** Fully correlated between the bands of a satellite, and larger at a lower frequency. */
  readonly ionosphereM: number;
  /** Troposphere, orbit and satellite clock: equal in all bands of a satellite. */
  readonly rangeM: number;
}

/** How far apart the measurements of the two receivers are, in space and in time. */
export interface ReceiverSeparation {
  readonly baselineM: number;
  readonly correctionAgeS: number;
}

const REFERENCE_CN0_DB_HZ = 45;
const CODE_FLOOR_M = 0.3;
const CODE_NOISE_M = 0.3;
const NO_PHASE_FACTOR = 2;
const PHASE_FLOOR_M = 0.003;
const PHASE_NOISE_M = 0.003;
const IONOSPHERE_PER_BASELINE = 1e-6;
const RANGE_PER_BASELINE = 0.3e-6;
const RANGE_DRIFT_MPS = 0.002;
const IONOSPHERE_DRIFT_MPS = 0.0005;
const SEMICODELESS_DB = 8;

function computeNoiseScale({ observation }: SignalResidual): number {
  const cn0DbHz =
    (observation.cn0DbHz ?? 40) + (observation.signalCode === '2W' ? SEMICODELESS_DB : 0);
  return Math.exp(((REFERENCE_CN0_DB_HZ - cn0DbHz) * Math.LN10) / 20);
}

export function computeDifferenceNoise(
  rover: SignalResidual,
  base: SignalResidual,
  { baselineM, correctionAgeS }: ReceiverSeparation,
): DifferenceNoise {
  const scale = Math.max(computeNoiseScale(rover), computeNoiseScale(base));
  const { elevationRad, directionEnu } = rover.geometry;
  return {
    pseudorangeM:
      Math.sqrt(CODE_FLOOR_M ** 2 + (CODE_NOISE_M * scale) ** 2) *
      (rover.carrierPhaseM === null ? NO_PHASE_FACTOR : 1) *
      (rover.ephemeris.kind === 'glonass' ? 2 : 1),
    carrierPhaseM: Math.sqrt(PHASE_FLOOR_M ** 2 + (PHASE_NOISE_M * scale) ** 2),
    ionosphereM:
      Math.sqrt(
        (IONOSPHERE_PER_BASELINE * baselineM) ** 2 + (IONOSPHERE_DRIFT_MPS * correctionAgeS) ** 2,
      ) *
      computeIonosphereSlantFactor(elevationRad) *
      getIonosphereFrequencyFactor(rover.frequencyHz),
    rangeM: Math.sqrt(
      ((RANGE_PER_BASELINE * baselineM) / directionEnu.z) ** 2 +
        (RANGE_DRIFT_MPS * correctionAgeS) ** 2,
    ),
  };
}
