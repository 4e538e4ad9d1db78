import type { Ephemeris } from '../../../src/core/gnss/ephemeris/Ephemeris';
import { SECONDS_PER_DAY, toGpsSeconds } from '../../../src/core/gnss/model/GpsTime';
import type { Observation, ObservationEpoch } from '../../../src/core/gnss/model/ObservationEpoch';
import type { Figure } from '../../report/figures';

/** One unit of the last digit: RINEX has 3 decimals for an observation, 12 digits for an orbit. */
const OBSERVATION_TOLERANCE = 0.001;
const EPHEMERIS_RELATIVE_TOLERANCE = 1e-11;
const PRINTED_MISMATCH_COUNT = 5;

export interface Comparison {
  readonly expectedCount: number;
  /** One description for each expected record that is missing or different. */
  readonly mismatches: readonly string[];
  /** Decoded records that the expected file lacks. */
  readonly additionalCount: number;
}

type RecordsByKey = ReadonlyMap<string, object>;
type ToleranceGetter = (expected: number) => number;

function listDifferences(
  actual: unknown,
  expected: unknown,
  getTolerance: ToleranceGetter,
): string[] {
  if (actual instanceof Object && expected instanceof Object) {
    return Object.entries(expected).flatMap(([name, value]) =>
      listDifferences(Reflect.get(actual, name), value, getTolerance).map(
        (text) => `${name} ${text}`,
      ),
    );
  }
  const isEqual =
    typeof actual === 'number' && typeof expected === 'number'
      ? Math.abs(actual - expected) <= getTolerance(expected)
      : actual === expected;
  return isEqual ? [] : [`is ${actual}, expected ${JSON.stringify(expected)}`];
}

function compareRecords(
  actual: RecordsByKey,
  expected: RecordsByKey,
  getTolerance: ToleranceGetter,
): Comparison {
  const mismatches = Array.from(expected).flatMap(([key, record]) => {
    const differences = listDifferences(actual.get(key), record, getTolerance);
    return differences.length === 0 ? [] : `${key}: ${differences.join('; ')}`;
  });
  const additionalCount = Array.from(actual.keys()).filter((key) => !expected.has(key)).length;
  return { expectedCount: expected.size, mismatches, additionalCount };
}

function indexObservations(epochs: readonly ObservationEpoch[]): RecordsByKey {
  return new Map(
    epochs.flatMap(({ time, observations }) =>
      observations.map((observation) => [
        `${toGpsSeconds(time).toFixed(3)} ${observation.satelliteId} ${observation.signalCode}`,
        observation,
      ]),
    ),
  );
}

function indexEphemerides(ephemerides: readonly Ephemeris[]): RecordsByKey {
  return new Map(
    ephemerides.map(({ referenceTime, ...fields }) => {
      // A GLONASS record has a time of day. Its date comes from the converter's command line.
      const timeS =
        toGpsSeconds(referenceTime) % (fields.kind === 'glonass' ? SECONDS_PER_DAY : Infinity);
      const message = fields.kind === 'keplerian' ? fields.galileoMessage : undefined;
      return [`${timeS} ${fields.satelliteId} ${message ?? ''}`, fields];
    }),
  );
}

function findSignal(
  epoch: ObservationEpoch | undefined,
  signal: Observation,
): Observation | undefined {
  return epoch?.observations.find(
    ({ satelliteId, signalCode }) =>
      satelliteId === signal.satelliteId && signalCode === signal.signalCode,
  );
}

/**
 * Copies to `expected` the slips that `actual` reports for a signal that the previous epoch lacks.
 * `convbin` does not flag a lock time that is shorter than such a gap unless it has also decreased.
 */
export function addSlipsAfterGaps(
  actual: readonly ObservationEpoch[],
  expected: readonly ObservationEpoch[],
): { epochs: ObservationEpoch[]; addedSlipCount: number } {
  const actualByTime = new Map(actual.map((epoch) => [toGpsSeconds(epoch.time), epoch]));
  let addedSlipCount = 0;
  const epochs = expected.map(({ time, observations }, index) => ({
    time,
    observations: observations.map((signal) => {
      const followsGap =
        (findSignal(expected[index - 1], signal)?.carrierPhaseCycles ?? null) === null;
      const hasDecodedSlip = findSignal(actualByTime.get(toGpsSeconds(time)), signal)?.hasCycleSlip;
      if (signal.hasCycleSlip || !followsGap || !hasDecodedSlip) {
        return signal;
      }
      addedSlipCount += 1;
      return { ...signal, hasCycleSlip: true };
    }),
  }));
  return { epochs, addedSlipCount };
}

export function compareEpochs(
  actual: readonly ObservationEpoch[],
  expected: readonly ObservationEpoch[],
): Comparison {
  return compareRecords(
    indexObservations(actual),
    indexObservations(expected),
    () => OBSERVATION_TOLERANCE,
  );
}

export function compareEphemerides(
  actual: readonly Ephemeris[],
  expected: readonly Ephemeris[],
): Comparison {
  return compareRecords(
    indexEphemerides(actual),
    indexEphemerides(expected),
    (value) => Math.abs(value) * EPHEMERIS_RELATIVE_TOLERANCE,
  );
}

export function reportComparison(
  label: string,
  { expectedCount, mismatches, additionalCount }: Comparison,
): Figure[] {
  mismatches.slice(0, PRINTED_MISMATCH_COUNT).forEach((mismatch) => console.log(mismatch));
  return [
    { label: `${label} equal`, value: expectedCount - mismatches.length, minimum: expectedCount },
    { label: `${label} not in the expected file`, value: additionalCount },
  ];
}
