import { existsSync } from 'node:fs';
import path from 'node:path';

import { computeMean, computePercentile } from '../../../src/core/math/statistics';
import type { Figure } from '../../report/figures';
import { estimateWalk } from '../motion/estimateWalk';
import { evaluateCapturedWalks } from '../motion/evaluateCapturedWalks';
import { formatNumberCsv } from '../motion/formatNumberCsv';
import { listRecordings, readSensorLog, type Recording } from '../motion/recordings';
import { createMotionBatches } from '../motion/replayMotion';
import { getWaypoints, scoreWalk, type WalkTruth, type WaypointError } from '../motion/scoreWalk';
import type { SuiteContext } from '../SuiteContext';

const METRICS = [
  { title: 'error', key: 'errorPercent', unit: '%', percent: 50, maximum: 8 },
  { title: 'error', key: 'errorPercent', unit: '%', percent: 95, maximum: 21 },
  { title: 'aligned error', key: 'alignedErrorPercent', unit: '%', percent: 50, maximum: 5 },
  {
    title: 'aligned error',
    key: 'alignedErrorPercent',
    unit: '%',
    percent: 95,
    maximum: undefined,
  },
  { title: 'error', key: 'errorM', unit: 'm', percent: 50, maximum: undefined },
  { title: 'error', key: 'errorM', unit: 'm', percent: 95, maximum: undefined },
] as const;

function evaluateWalk(
  { name, logPath, truth }: Recording<WalkTruth>,
  context: SuiteContext,
): WaypointError[] {
  const estimates = estimateWalk(
    createMotionBatches(readSensorLog(logPath).motionSamples, truth),
    truth,
  );
  const rows = estimates.map(({ timestampS, eastM, northM }) => [timestampS, eastM, northM]);
  context.writeOutput(`walks/${name}.csv`, formatNumberCsv('timestamp_s,east_m,north_m', rows));
  return scoreWalk(estimates, getWaypoints(truth));
}

function createFigures(
  group: string,
  walks: readonly WaypointError[][],
  hasTargets: boolean,
): Figure[] {
  return METRICS.map(({ title, key, unit, percent, maximum }) => ({
    label: `${group} (${walks.length} walks, ${walks.flat().length} waypoints): ${title} p${percent}`,
    value: computePercentile(
      walks.flat().map((error) => error[key]),
      percent,
    ),
    unit,
    maximum: hasTargets ? maximum : undefined,
  }));
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  const { dataDirectory } = context;
  const walks = listRecordings<WalkTruth>(path.join(dataDirectory, 'walks')).map((recording) =>
    evaluateWalk(recording, context),
  );
  const coveragePercent =
    100 * computeMean(walks.flat().map((error) => Number(error.isWithinAccuracy)));
  return [
    ...createFigures('all', walks, true),
    {
      label: 'all: ± value covers the error',
      value: coveragePercent,
      unit: '%',
      isHigherBetter: true,
    },
    ...createFigures(
      'every second walk',
      walks.filter((_, index) => index % 2 === 1),
      false,
    ),
    ...(existsSync(path.join(dataDirectory, 'orientation'))
      ? evaluateCapturedWalks(dataDirectory)
      : []),
  ];
}
