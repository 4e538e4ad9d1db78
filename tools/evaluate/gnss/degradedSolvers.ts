import type { Observation } from '../../../src/core/gnss/model/ObservationEpoch';
import { getSatelliteSystem, type SatelliteSystem } from '../../../src/core/gnss/model/SatelliteId';
import { getCarrierFrequencyHz } from '../../../src/core/gnss/model/signals';
import type { SolutionResult } from '../../../src/core/gnss/model/Solution';
import type { Recording } from '../../gnss/readRecording';
import { solveRecording } from '../../gnss/solveRecording';

/** Returns one result for each rover epoch. */
type RecordingSolver = (recording: Recording) => SolutionResult[];

const MINIMUM_L1_FREQUENCY_HZ = 1.5e9;

function solveWithRoverObservations(
  recording: Recording,
  convertObservations: (
    observations: readonly Observation[],
    epochIndex: number,
  ) => readonly Observation[],
): SolutionResult[] {
  const roverRecords = recording.roverRecords.map(({ epoch, navigationData }, epochIndex) => ({
    epoch: { time: epoch.time, observations: convertObservations(epoch.observations, epochIndex) },
    navigationData,
  }));
  return solveRecording({ ...recording, roverRecords });
}

function solveWithOverrides(
  recording: Recording,
  overrides: Partial<Observation>,
): SolutionResult[] {
  return solveWithRoverObservations(recording, (observations) =>
    observations.map((observation) => ({ ...observation, ...overrides })),
  );
}

/** Keeps the navigation messages of the skipped epochs, like an ephemeris cache. */
function solveWithLateStart(recording: Recording, skippedFraction: number): SolutionResult[] {
  const firstEpochIndex = skippedFraction * recording.roverRecords.length;
  return solveWithRoverObservations(recording, (observations, epochIndex) =>
    epochIndex < firstEpochIndex ? [] : observations,
  );
}

function solveWithSignals(
  recording: Recording,
  isKept: (observation: Observation) => boolean,
): SolutionResult[] {
  return solveWithRoverObservations(recording, (observations) => observations.filter(isKept));
}

function solveWithSystems(
  recording: Recording,
  systems: readonly SatelliteSystem[],
): SolutionResult[] {
  return solveWithSignals(recording, ({ satelliteId }) =>
    systems.includes(getSatelliteSystem(satelliteId)),
  );
}

function isInL1Band({ satelliteId, signalCode }: Observation): boolean {
  const frequencyHz = getCarrierFrequencyHz(getSatelliteSystem(satelliteId), signalCode, 0);
  return frequencyHz !== null && frequencyHz >= MINIMUM_L1_FREQUENCY_HZ;
}

function solveWithRestarts(recording: Recording, epochCount: number): SolutionResult[] {
  const results: SolutionResult[] = [];
  for (let index = 0; index < recording.roverRecords.length; index += epochCount) {
    const roverRecords = recording.roverRecords.slice(index, index + epochCount);
    results.push(...solveRecording({ ...recording, roverRecords }));
  }
  return results;
}

function solveWithBaseInterval({ base, ...rover }: Recording, intervalS: number): SolutionResult[] {
  return solveRecording({
    ...rover,
    base: base && {
      ...base,
      epochs: base.epochs.filter(({ time }) => Math.round(time.timeOfWeekS) % intervalS === 0),
    },
  });
}

/** Conditions of live use that the recordings lack, by label. */
export const DEGRADED_RTK_SOLVERS: Readonly<Record<string, RecordingSolver>> = {
  'restart every 30 epochs': (recording) => solveWithRestarts(recording, 30),
  'restart every epoch': (recording) => solveWithRestarts(recording, 1),
  'corrections 2 s late': (recording) => solveRecording(recording, 2),
  'corrections 5 s late': (recording) => solveRecording(recording, 5),
  'corrections every 15 s': (recording) => solveWithBaseInterval(recording, 15),
  'no GPS': (recording) => solveWithSystems(recording, ['galileo', 'beidou', 'glonass', 'qzss']),
  'GPS and Galileo only': (recording) => solveWithSystems(recording, ['gps', 'galileo']),
  'GPS only': (recording) => solveWithSystems(recording, ['gps']),
  'no Doppler or slip flags': (recording) =>
    solveWithOverrides(recording, { dopplerHz: null, hasCycleSlip: false }),
  'L1 band only': (recording) => solveWithSignals(recording, isInL1Band),
};

/** Shorter sessions and less capable phones than those of the recordings, by label. */
export const DEGRADED_SINGLE_POINT_SOLVERS: Readonly<Record<string, RecordingSolver>> = {
  'without the first quarter': (recording) => solveWithLateStart(recording, 0.25),
  'without the first half': (recording) => solveWithLateStart(recording, 0.5),
  'without the first 70%': (recording) => solveWithLateStart(recording, 0.7),
  'GPS only': (recording) => solveWithSystems(recording, ['gps']),
  'no carrier phase': (recording) => solveWithOverrides(recording, { carrierPhaseCycles: null }),
  'no Doppler': (recording) => solveWithOverrides(recording, { dopplerHz: null }),
};
