import {
  computeIonosphereSlantFactor,
  getIonosphereFrequencyFactor,
} from '../atmosphere/ionosphere';
import type { SignalResidual } from '../single-point/signalResiduals';

/** The standard deviations of the errors of a single difference. */
export interface DifferenceNoise {
  /** The pseudorange noise of a survey receiver. The filter scales it up for a noisier receiver. */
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

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

// Tracking noise doubles for each 6 dB that C/N0 falls (Hartinger and Brunner, 1999).
const REFERENCE_CN0_DB_HZ = 45;
const UNKNOWN_CN0_DB_HZ = 40;
/** GPS L2 P(Y) is tracked without its code, which lowers C/N0 more than it adds noise. */
const SEMICODELESS_SIGNAL_CODE = '2W';
const SEMICODELESS_GAIN_DB = 4;

// Tracking noise at `REFERENCE_CN0_DB_HZ`. The model adds constant multipath of the same size.
const PSEUDORANGE_NOISE_M = 0.3;
const PHASE_NOISE_M = 0.003;
/** The delay of each GLONASS channel differs between receiver models. */
const GLONASS_PSEUDORANGE_FACTOR = 2;
/** A signal without phase lock is often a reflection. */
const UNLOCKED_PSEUDORANGE_FACTOR = 2;

// The growth of the zenith errors with distance from the base, in m per m of baseline.
const IONOSPHERE_GRADIENT = 0.8e-6;
const RANGE_GRADIENT = 0.3e-6;

// The growth of errors with the age of the base epoch.
const IONOSPHERE_DRIFT_MPS = 0.0005;
const RANGE_DRIFT_MPS = 0.001;

/** Returns √(a² + b²), several times faster than `Math.hypot`, which guards against overflow. */
function addInQuadrature(a: number, b: number): number {
  return Math.sqrt(a * a + b * b);
}

function getEffectiveCn0DbHz({ observation: { cn0DbHz, signalCode } }: SignalResidual): number {
  const gainDb = signalCode === SEMICODELESS_SIGNAL_CODE ? SEMICODELESS_GAIN_DB : 0;
  return (cn0DbHz ?? UNKNOWN_CN0_DB_HZ) + gainDb;
}

export function computeDifferenceNoise(
  rover: SignalResidual,
  base: SignalResidual,
  { baselineM, correctionAgeS }: ReceiverSeparation,
): DifferenceNoise {
  const lossDb =
    REFERENCE_CN0_DB_HZ - Math.min(getEffectiveCn0DbHz(rover), getEffectiveCn0DbHz(base));
  const noiseScale = addInQuadrature(1, Math.exp((Math.LN10 * lossDb) / 20));
  const pseudorangeFactor =
    (rover.ephemeris.kind === 'glonass' ? GLONASS_PSEUDORANGE_FACTOR : 1) *
    (rover.carrierPhaseM === null ? UNLOCKED_PSEUDORANGE_FACTOR : 1);
  const { elevationRad, directionEnu } = rover.geometry;
  const sinElevation = directionEnu.z;
  return {
    pseudorangeM: PSEUDORANGE_NOISE_M * noiseScale * pseudorangeFactor,
    carrierPhaseM: PHASE_NOISE_M * noiseScale,
    ionosphereM:
      addInQuadrature(IONOSPHERE_GRADIENT * baselineM, IONOSPHERE_DRIFT_MPS * correctionAgeS) *
      computeIonosphereSlantFactor(elevationRad) *
      getIonosphereFrequencyFactor(rover.frequencyHz),
    rangeM: addInQuadrature(
      (RANGE_GRADIENT * baselineM) / sinElevation,
      RANGE_DRIFT_MPS * correctionAgeS,
    ),
  };
}
