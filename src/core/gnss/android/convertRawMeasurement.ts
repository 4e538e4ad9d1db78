import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import type { Observation } from '../model/ObservationEpoch';
import { getSatelliteSystem } from '../model/SatelliteId';
import { computeTravelTimeS, NANOS_PER_SECOND, type ReceiveTime } from './computeTravelTime';
import type { RawMeasurement } from './RawMeasurement';
import { identifySignal } from './signalIdentity';

// Flags of GnssMeasurement.getAccumulatedDeltaRangeState().
const PHASE_VALID = 0x1;
const PHASE_RESET_OR_SLIP = 0x2 | 0x4;
const PHASE_HALF_CYCLE_RESOLVED = 0x8;
const PHASE_HALF_CYCLE_REPORTED = 0x10;

const MAXIMUM_RATE_UNCERTAINTY_MPS = 10;

/** Returns null for an unsupported signal and for one whose range is still ambiguous. */
export function convertRawMeasurement(
  measurement: RawMeasurement,
  receiveTime: ReceiveTime,
): Observation | null {
  const identity = identifySignal(measurement);
  if (identity === null) {
    return null;
  }
  const { satelliteId, signalCode, frequencyHz } = identity;
  const system = getSatelliteSystem(satelliteId);
  const travelTimeS = computeTravelTimeS(measurement, system, receiveTime);
  if (travelTimeS === null || !Number.isFinite(travelTimeS)) {
    return null;
  }
  const {
    accumulatedDeltaRangeState: phaseState,
    accumulatedDeltaRangeMeters: phaseM,
    pseudorangeRateMetersPerSecond: rateMps,
    pseudorangeRateUncertaintyMetersPerSecond: rateUncertaintyMps,
  } = measurement;
  const hasRate = Number.isFinite(rateMps) && rateUncertaintyMps <= MAXIMUM_RATE_UNCERTAINTY_MPS;
  const hasPhase = Number.isFinite(phaseM) && (phaseState & PHASE_VALID) !== 0;
  const wavelengthM = SPEED_OF_LIGHT_MPS / frequencyHz;
  // The signal was sampled `timeOffsetNanos` after the epoch.
  const rangeChangeM = hasRate ? (rateMps * measurement.timeOffsetNanos) / NANOS_PER_SECOND : 0;
  return {
    satelliteId,
    signalCode,
    frequencyHz,
    pseudorangeM: travelTimeS * SPEED_OF_LIGHT_MPS - rangeChangeM,
    carrierPhaseCycles: hasPhase ? (phaseM - rangeChangeM) / wavelengthM : null,
    dopplerHz: hasRate ? -rateMps / wavelengthM : null,
    cn0DbHz: Number.isFinite(measurement.cn0DbHz) ? measurement.cn0DbHz : null,
    hasCycleSlip: (phaseState & PHASE_RESET_OR_SLIP) !== 0,
    hasHalfCycleAmbiguity:
      (phaseState & PHASE_HALF_CYCLE_REPORTED) !== 0 &&
      (phaseState & PHASE_HALF_CYCLE_RESOLVED) === 0,
  };
}
