import path from 'node:path';

import { DEFAULT_FLOOR_HEIGHT_M } from '../../../src/core/dead-reckoning/Altimeter';
import { computeMean } from '../../../src/core/math/statistics';
import { Trail } from '../../../src/core/track/Trail';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { Figure } from '../../report/figures';
import { formatNumberCsv } from '../motion/formatNumberCsv';
import { listRecordings, readSensorLog, type Recording } from '../motion/recordings';
import { createLogEstimator } from '../motion/replayMotion';
import type { SuiteContext } from '../SuiteContext';

interface FloorTruth {
  readonly building: string;
  readonly floor_change: number;
  readonly entry_timestamp_s: number;
}

interface FloorReading {
  readonly timestampS: number;
  readonly floorChange: number;
  readonly heightM: number;
}

const MINIMUM_EXACT_PERCENT = 90;

/** The track starts where the user enters the building. */
function estimateFloors(
  { logPath, truth }: Recording<FloorTruth>,
  floorHeightM: number,
): FloorReading[] {
  const estimator = createLogEstimator(new Trail(), {});
  estimator.updateSettings({ floorHeightM });
  return readSensorLog(logPath)
    .pressureSamples.filter(
      (sample) => sample.timestampMs >= truth.entry_timestamp_s * MS_PER_SECOND,
    )
    .map((sample) => {
      estimator.addPressureSample(sample);
      const { floorChange, position } = estimator.getStatus();
      return {
        timestampS: sample.timestampMs / MS_PER_SECOND,
        floorChange: floorChange ?? 0,
        heightM: position.heightM ?? 0,
      };
    });
}

function createFigures(title: string, floorErrors: readonly number[], minimum?: number): Figure[] {
  const computeSharePercent = (maximumError: number): number =>
    100 * computeMean(floorErrors.map((error) => Number(Math.abs(error) <= maximumError)));
  const prefix = `${title} (${floorErrors.length}):`;
  return [
    {
      label: `${prefix} exact`,
      value: computeSharePercent(0),
      unit: '%',
      isHigherBetter: true,
      minimum,
    },
    {
      label: `${prefix} within one floor`,
      value: computeSharePercent(1),
      unit: '%',
      isHigherBetter: true,
    },
  ];
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  const recordings = listRecordings<FloorTruth>(path.join(context.dataDirectory, 'floors'));
  const defaultResults = recordings.map((recording) => {
    const reading = estimateFloors(recording, DEFAULT_FLOOR_HEIGHT_M).at(-1);
    return {
      recording,
      floorError: (reading?.floorChange ?? NaN) - recording.truth.floor_change,
      measuredFloorHeightM: (reading?.heightM ?? NaN) / recording.truth.floor_change,
    };
  });
  const floorErrors = recordings.map((recording) => {
    const otherHeightsM = defaultResults
      .filter(
        (other) =>
          other.recording !== recording &&
          other.recording.truth.building === recording.truth.building,
      )
      .map((other) => other.measuredFloorHeightM)
      .filter(Number.isFinite);
    const readings = estimateFloors(
      recording,
      otherHeightsM.length > 0 ? computeMean(otherHeightsM) : DEFAULT_FLOOR_HEIGHT_M,
    );
    const rows = readings.map((reading) => [reading.timestampS, reading.floorChange]);
    context.writeOutput(
      `floors/${recording.name}.csv`,
      formatNumberCsv('timestamp_s,floor_change', rows),
    );
    return (readings.at(-1)?.floorChange ?? NaN) - recording.truth.floor_change;
  });
  return [
    ...createFigures(
      "floor height from the building's other logs",
      floorErrors,
      MINIMUM_EXACT_PERCENT,
    ),
    ...createFigures(
      `default floor height of ${DEFAULT_FLOOR_HEIGHT_M} m`,
      defaultResults.map((result) => result.floorError),
    ),
  ];
}
