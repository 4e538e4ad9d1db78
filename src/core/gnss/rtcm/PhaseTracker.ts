import { MS_PER_SECOND } from '../../units/time';
import { type GpsTime, subtractTimes } from '../model/GpsTime';
import type { Observation } from '../model/ObservationEpoch';
import type { LockTime } from './lockTime';
import type { SignalRecord } from './RtcmMessage';

/** DF012: a station shifts the phase by this amount before the field overflows. */
const ROLLOVER_CYCLES = 1500;

interface PhaseHistory {
  readonly time: GpsTime;
  readonly lockTime: LockTime;
  readonly isLegacy: boolean;
  readonly phaseMinusCodeCycles: number | undefined;
}

function isLockContinuous(previous: PhaseHistory, lockTime: LockTime, time: GpsTime): boolean {
  const elapsedMs = Math.round(subtractTimes(time, previous.time) * MS_PER_SECOND);
  return lockTime.maximumMs > Math.max(previous.lockTime.minimumMs, elapsedMs);
}

function computeRolloverCycles(previous: PhaseHistory, record: SignalRecord): number {
  if (previous.phaseMinusCodeCycles === undefined || record.phaseMinusCodeCycles === undefined) {
    return 0;
  }
  const jumpCycles = previous.phaseMinusCodeCycles - record.phaseMinusCodeCycles;
  return Math.round(jumpCycles / ROLLOVER_CYCLES) * ROLLOVER_CYCLES;
}

/** Derives cycle slips from lock times and removes rollovers. It holds one entry per signal. */
export class PhaseTracker {
  private readonly histories = new Map<string, PhaseHistory>();

  /** The first phase of a signal counts as a slip, because its earlier lock is unknown. */
  createObservation(record: SignalRecord, time: GpsTime): Observation {
    const { lockTime, isLegacy, phaseMinusCodeCycles, ...fields } = record;
    if (fields.carrierPhaseCycles === null) {
      return { ...fields, hasCycleSlip: false };
    }
    const key = record.satelliteId + record.signalCode;
    const previous = this.histories.get(key);
    // The two message formats can differ by whole cycles.
    const isContinuous =
      previous?.isLegacy === isLegacy && isLockContinuous(previous, lockTime, time);
    const rolloverCycles = isContinuous ? computeRolloverCycles(previous, record) : 0;
    this.histories.set(key, {
      time,
      lockTime,
      isLegacy,
      phaseMinusCodeCycles:
        phaseMinusCodeCycles === undefined ? undefined : phaseMinusCodeCycles + rolloverCycles,
    });
    return {
      ...fields,
      carrierPhaseCycles: fields.carrierPhaseCycles + rolloverCycles,
      hasCycleSlip: !isContinuous,
    };
  }
}
