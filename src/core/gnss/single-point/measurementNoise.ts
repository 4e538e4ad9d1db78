import type { SignalResidual } from './signalResiduals';

// Errors are modelled from C/N0 (Hartinger and Brunner, 1999), which on a phone reveals obstruction
// far better than elevation does.

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.
const REFERENCE_CN0_DB_HZ = 40;

// The loss of C/N0 that multiplies an error by 10. Reflections make it grow faster than noise alone.
const THERMAL_NOISE_DECADE_DB = 20;
const MULTIPATH_DECADE_DB = 15;

// Standard deviations at the reference C/N0.
const PSEUDORANGE_NOISE_M = 2;
const RANGE_RATE_NOISE_MPS = 0.05;
const PHASE_CHANGE_NOISE_M = 0.005;

// Standard deviations of the errors that do not depend on C/N0.
const ZENITH_ATMOSPHERE_ERROR_M = 0.5;
const RANGE_RATE_FLOOR_MPS = 0.02;
const PHASE_CHANGE_FLOOR_M = 0.005;

/** A pseudorange residual of 10 m suggests a reflection, and doubles the Doppler variance. */
const REFLECTION_RESIDUAL_M = 10;

function computeNoiseScale({ observation }: SignalResidual, decadeDb: number): number {
  const lossDb = REFERENCE_CN0_DB_HZ - (observation.cn0DbHz ?? REFERENCE_CN0_DB_HZ);
  return 10 ** (lossDb / decadeDb);
}

export function computePseudorangeDeviationM(signal: SignalResidual): number {
  const { noiseFactor, broadcastErrorM } = signal.signalBand;
  const trackingErrorM =
    PSEUDORANGE_NOISE_M * noiseFactor * computeNoiseScale(signal, MULTIPATH_DECADE_DB);
  const sinElevation = signal.geometry.directionEnu.z;
  const atmosphereErrorM = ZENITH_ATMOSPHERE_ERROR_M / sinElevation;
  return Math.sqrt(trackingErrorM ** 2 + atmosphereErrorM ** 2 + broadcastErrorM ** 2);
}

/** A reflected signal arrives from another direction, so its Doppler misstates the velocity. */
export function computeRangeRateDeviationMps(
  signal: SignalResidual,
  pseudorangeResidualM: number,
): number {
  const trackingErrorMps =
    RANGE_RATE_FLOOR_MPS + RANGE_RATE_NOISE_MPS * computeNoiseScale(signal, MULTIPATH_DECADE_DB);
  return trackingErrorMps * Math.sqrt(1 + (pseudorangeResidualM / REFLECTION_RESIDUAL_M) ** 2);
}

export function computePhaseChangeDeviationM(signal: SignalResidual): number {
  return (
    PHASE_CHANGE_FLOOR_M + PHASE_CHANGE_NOISE_M * computeNoiseScale(signal, THERMAL_NOISE_DECADE_DB)
  );
}
