import type { SignalResidual } from './signalResiduals';

// Tracking noise is inversely proportional to the square root of C/N0 (the SIGMA-ε model of Hartinger
// and Brunner, 1999). On a phone, C/N0 also reveals obstruction far better than elevation does.

const REFERENCE_CN0_DB_HZ = 40;

// Standard deviations at the reference C/N0.
const PSEUDORANGE_NOISE_M = 3;
const RANGE_RATE_NOISE_MPS = 0.05;
const PHASE_CHANGE_NOISE_M = 0.005;

const RANGE_RATE_FLOOR_MPS = 0.02;
const PHASE_CHANGE_FLOOR_M = 0.005;
const ELEVATION_ERROR_M = 0.5;
const CODE_SLOPE = 20;
const RATE_SLOPE = 20;

function computeNoiseScale({ observation }: SignalResidual, slope = 20): number {
  return 10 ** ((REFERENCE_CN0_DB_HZ - (observation.cn0DbHz ?? REFERENCE_CN0_DB_HZ)) / slope);
}

export function computePseudorangeDeviationM(signal: SignalResidual): number {
  const { noiseFactor, broadcastErrorM } = signal.signalBand;
  const trackingErrorM = PSEUDORANGE_NOISE_M * noiseFactor * computeNoiseScale(signal, CODE_SLOPE);
  const pathErrorM = ELEVATION_ERROR_M / signal.geometry.directionEnu.z;
  return Math.sqrt(trackingErrorM ** 2 + pathErrorM ** 2 + broadcastErrorM ** 2);
}

export function computeRangeRateDeviationMps(signal: SignalResidual): number {
  return RANGE_RATE_FLOOR_MPS + RANGE_RATE_NOISE_MPS * computeNoiseScale(signal, RATE_SLOPE);
}

export function computePhaseChangeDeviationM(signal: SignalResidual): number {
  return PHASE_CHANGE_FLOOR_M + PHASE_CHANGE_NOISE_M * computeNoiseScale(signal);
}
