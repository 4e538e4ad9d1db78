import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { computeMean } from '../../../src/core/math/statistics';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/core/units/time';
import type { Figure } from '../../report/figures';
import { detectSteps } from '../motion/estimateWalk';
import { formatNumberCsv } from '../motion/formatNumberCsv';
import { listRecordings, readSensorLog } from '../motion/recordings';
import { createMotionBatches } from '../motion/replayMotion';
import type { SuiteContext } from '../SuiteContext';

interface StepTruth {
  readonly group: string;
  readonly carry_position: string;
  readonly step_count: number;
}

const MAXIMUM_MEAN_ERROR_PERCENT = 1.2;
const MAXIMUM_FALSE_STEPS_PER_MINUTE = 3;
const LOG_SUFFIX = '.csv.gz';

function countSteps(
  logPath: string,
  outputDirectory: string,
  context: SuiteContext,
): { stepCount: number; durationMs: number } {
  const samples = readSensorLog(logPath).motionSamples;
  const rows = detectSteps(createMotionBatches(samples, {})).map((step) => [
    step.timestampMs / MS_PER_SECOND,
  ]);
  context.writeOutput(
    `${outputDirectory}/${path.basename(logPath, LOG_SUFFIX)}.csv`,
    formatNumberCsv('timestamp_s', rows),
  );
  return {
    stepCount: rows.length,
    durationMs: (samples.at(-1)?.timestampMs ?? 0) - (samples.at(0)?.timestampMs ?? 0),
  };
}

function listNonWalkingLogPaths(dataDirectory: string): string[] {
  const orientationDirectory = path.join(dataDirectory, 'orientation');
  const calibrationDirectory = path.join(dataDirectory, 'calibration');
  const recordings = existsSync(orientationDirectory)
    ? listRecordings<{ group: string }>(orientationDirectory)
    : [];
  const fileNames = existsSync(calibrationDirectory) ? readdirSync(calibrationDirectory) : [];
  return [
    ...recordings
      .filter(({ truth }) => truth.group === 'imu_undisturbed')
      .map(({ logPath }) => logPath),
    ...fileNames
      .filter((name) => name.endsWith(LOG_SUFFIX))
      .map((name) => path.join(calibrationDirectory, name)),
  ];
}

function evaluateFalseSteps(context: SuiteContext): Figure[] {
  const results = listNonWalkingLogPaths(context.dataDirectory).map((logPath) =>
    countSteps(logPath, 'non_walking', context),
  );
  if (results.length === 0) {
    return [];
  }
  const stepCount = results.reduce((sum, result) => sum + result.stepCount, 0);
  const minuteCount = results.reduce((sum, result) => sum + result.durationMs, 0) / MS_PER_MINUTE;
  return [
    {
      label: `non-walking (${results.length}, ${minuteCount.toFixed(1)} min): false steps a minute`,
      value: stepCount / minuteCount,
      maximum: MAXIMUM_FALSE_STEPS_PER_MINUTE,
    },
  ];
}

function createErrorFigures(
  group: string,
  errorsPercent: readonly number[],
  maximum?: number,
): Figure[] {
  const prefix = `${group} (${errorsPercent.length}):`;
  return [
    { label: `${prefix} mean count error`, value: computeMean(errorsPercent), unit: '%', maximum },
    { label: `${prefix} largest count error`, value: Math.max(...errorsPercent), unit: '%' },
  ];
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  const results = listRecordings<StepTruth>(path.join(context.dataDirectory, 'steps')).map(
    ({ logPath, truth }) => ({
      groups: [truth.group, `carried: ${truth.carry_position}`],
      errorPercent:
        100 * Math.abs(countSteps(logPath, 'steps', context).stepCount / truth.step_count - 1),
    }),
  );
  const groups = [...new Set(results.flatMap((result) => result.groups))].sort();
  return [
    ...createErrorFigures(
      'all',
      results.map((result) => result.errorPercent),
      MAXIMUM_MEAN_ERROR_PERCENT,
    ),
    ...evaluateFalseSteps(context),
    ...groups.flatMap((group) =>
      createErrorFigures(
        group,
        results
          .filter((result) => result.groups.includes(group))
          .map((result) => result.errorPercent),
      ),
    ),
  ];
}
