import path from 'node:path';

import { computeMean } from '../../../src/core/math/statistics';
import type { MagnetometerCalibration } from '../../../src/core/orientation/MagnetometerCalibration';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { Figure } from '../../report/figures';
import { calibrateSamples, runAhrs, runOrientationFilter } from '../motion/orientationEstimators';
import type { SensorLog, TimedOrientation } from '../motion/parseSensorLog';
import {
  groupResults,
  listRecordings,
  parsePersonId,
  readSensorLog,
  readTruthOrientations,
  type Recording,
} from '../motion/recordings';
import { type CompletedCalibration, runCalibrationSession } from '../motion/runCalibrationSession';
import { type OrientationScore, scoreOrientations } from '../motion/scoreOrientations';
import { injectDisturbance } from '../motion/variations';
import type { SuiteContext } from '../SuiteContext';

interface OrientationTruth {
  readonly group: string;
  readonly north: 'true' | 'magnetic';
  readonly declination_deg?: number;
  readonly field_inclination_deg: number;
  readonly field_intensity_ut: number;
  /** Relative to the data directory. */
  readonly calibration_log?: string;
}

interface VariedRun {
  readonly title: string;
  readonly samples: readonly MotionSample[];
  readonly calibration: MagnetometerCalibration | null;
  readonly startMs?: number;
}

interface RecordingResult {
  readonly name: string;
  readonly variedScores: readonly (OrientationScore & { readonly title: string })[];
  readonly group: string;
  readonly appScore: OrientationScore;
  readonly peerScores: ReadonlyMap<string, OrientationScore>;
}

/** By `calibration_log`. Null for a session that did not succeed. */
type Calibrations = ReadonlyMap<string, CompletedCalibration | null>;

const MAXIMUM_HEADING_RMSE_DEG: Partial<Record<string, number>> = {
  viewed_undisturbed: 3,
  carried_undisturbed: 3,
  imu_undisturbed: 3,
  viewed_disturbed: 7,
  carried_disturbed: 5,
};
const LATE_STARTS_MS = [10_000, 20_000, 30_000, 40_000, 50_000, 60_000, 70_000];
/** By group and title. The coverage target applies to the same variations. */
const MAXIMUM_VARIED_RMSE_DEG: Partial<Record<string, Partial<Record<string, number>>>> = {
  viewed_disturbed: { 'no figure eight': 12, 'late start': 9 },
  carried_disturbed: { 'no figure eight': 12, 'late start': 9 },
};
const MINIMUM_COVERAGE_PERCENT = 85;
const MAXIMUM_INCLINATION_RMSE_DEG = 2;
const PHONE_GROUP_PATTERN = /^(viewed|carried)_/;

const OS_PEER_NAME = 'phone OS';
const PEERS: Record<string, (log: SensorLog) => TimedOrientation[]> = {
  [OS_PEER_NAME]: (log) => log.osOrientations,
  'ahrs Madgwick': (log) => runAhrs(log.motionSamples, { algorithm: 'Madgwick' }),
  'ahrs Madgwick, beta 0.1': (log) =>
    runAhrs(log.motionSamples, { algorithm: 'Madgwick', beta: 0.1 }),
  'ahrs Mahony': (log) => runAhrs(log.motionSamples, { algorithm: 'Mahony' }),
};

function runCalibrations(
  recordings: Recording<OrientationTruth>[],
  dataDirectory: string,
): Calibrations {
  const logPaths = new Set(recordings.flatMap(({ truth }) => truth.calibration_log ?? []));
  return new Map(
    [...logPaths].sort().map((logPath) => {
      const log = readSensorLog(path.join(dataDirectory, logPath));
      return [logPath, runCalibrationSession(log.motionSamples)];
    }),
  );
}

function formatOrientationCsv(orientations: readonly TimedOrientation[]): string {
  const rows = orientations.map(({ timestampMs, deviceToEnu: { x, y, z, w } }) =>
    [timestampMs / MS_PER_SECOND, x, y, z, w].map((value) => value.toFixed(7)).join(','),
  );
  return ['timestamp_s,x,y,z,w', ...rows, ''].join('\n');
}

function listVariedRuns(
  group: string,
  samples: readonly MotionSample[],
  calibration: MagnetometerCalibration | null,
  createDisturbedSamples: () => MotionSample[],
): VariedRun[] {
  if (!PHONE_GROUP_PATTERN.test(group)) {
    return [];
  }
  const disturbanceRuns = group.endsWith('_disturbed')
    ? LATE_STARTS_MS.map((startMs) => ({
        title: 'late start',
        samples: samples.filter((sample) => sample.timestampMs >= startMs),
        calibration,
        startMs,
      }))
    : [{ title: 'injected disturbance', samples: createDisturbedSamples(), calibration }];
  return [{ title: 'no figure eight', samples, calibration: null }, ...disturbanceRuns];
}

function evaluateRecording(
  { name, logPath, truth }: Recording<OrientationTruth>,
  calibrations: Calibrations,
  context: SuiteContext,
): RecordingResult {
  const log = readSensorLog(logPath);
  const { motionSamples: samples } = log;
  const field = {
    intensityUt: truth.field_intensity_ut,
    inclinationDeg: truth.field_inclination_deg,
  };
  const calibration = calibrations.get(truth.calibration_log ?? '')?.calibration ?? null;
  const estimates = runOrientationFilter(samples, field, calibration);
  if (estimates.length === 0) {
    throw new Error(`${logPath} has no accelerometer sample`);
  }
  context.writeOutput(`orientation/${name}.csv`, formatOrientationCsv(estimates));

  const truthRows = readTruthOrientations(logPath);
  const declinationDeg = truth.north === 'true' ? (truth.declination_deg ?? NaN) : 0;
  const peerLog =
    calibration === null ? log : { ...log, motionSamples: calibrateSamples(samples, calibration) };
  const peerScores = new Map<string, OrientationScore>();
  for (const [peerName, runPeer] of Object.entries(PEERS)) {
    const peerEstimates = runPeer(peerLog);
    if (peerEstimates.length > 0) {
      peerScores.set(peerName, scoreOrientations(peerEstimates, truthRows, declinationDeg));
    }
  }
  const appScore = scoreOrientations(estimates, truthRows, declinationDeg);
  const variedRuns = listVariedRuns(truth.group, samples, calibration, () =>
    injectDisturbance(samples, truthRows, field),
  );
  const variedScores = variedRuns.map((run) => {
    const runEstimates = runOrientationFilter(run.samples, field, run.calibration);
    return {
      title: run.title,
      ...scoreOrientations(runEstimates, truthRows, declinationDeg, run.startMs),
    };
  });
  return { name, group: truth.group, appScore, peerScores, variedScores };
}

function averageMetric(
  scores: readonly OrientationScore[],
  metric: keyof OrientationScore,
): number {
  return computeMean(scores.map((score) => score[metric]));
}

function getPeerScores(results: readonly RecordingResult[], peerName: string): OrientationScore[] {
  return results.flatMap((result) => result.peerScores.get(peerName) ?? []);
}

function createPeerFigures(
  results: readonly RecordingResult[],
  metric: keyof OrientationScore,
): Figure[] {
  return Object.keys(PEERS).flatMap((peerName) => {
    const scores = getPeerScores(results, peerName);
    return scores.length === 0
      ? []
      : { label: `  ${peerName}`, value: averageMetric(scores, metric), unit: 'deg', isPeer: true };
  });
}

/** The app's tilt must also be no worse than the operating system's. */
function computeInclinationLimitDeg(results: readonly RecordingResult[]): number {
  const osScores = getPeerScores(results, OS_PEER_NAME);
  const osRmseDeg = osScores.length > 0 ? averageMetric(osScores, 'inclinationRmseDeg') : Infinity;
  return Math.min(MAXIMUM_INCLINATION_RMSE_DEG, osRmseDeg);
}

function createGroupFigures(group: string, results: readonly RecordingResult[]): Figure[] {
  const appScores = results.map((result) => result.appScore);
  function createAppFigure(title: string, metric: keyof OrientationScore): Figure {
    const label = `${group} (${results.length}): ${title}`;
    return { label, value: averageMetric(appScores, metric), unit: 'deg' };
  }
  return [
    {
      ...createAppFigure('heading RMSE', 'headingRmseDeg'),
      maximum: MAXIMUM_HEADING_RMSE_DEG[group],
    },
    ...createPeerFigures(results, 'headingRmseDeg'),
    createAppFigure('heading MAE', 'headingMaeDeg'),
    createAppFigure('median ± value', 'medianDisplayedErrorDeg'),
    {
      ...createAppFigure('± value covers the error', 'coveragePercent'),
      unit: '%',
      minimum: MINIMUM_COVERAGE_PERCENT,
    },
    {
      ...createAppFigure('inclination RMSE', 'inclinationRmseDeg'),
      maximum: PHONE_GROUP_PATTERN.test(group) ? computeInclinationLimitDeg(results) : undefined,
    },
    ...createPeerFigures(results, 'inclinationRmseDeg'),
  ];
}

function createGeneralizationFigures(group: string, results: readonly RecordingResult[]): Figure[] {
  const prefix = `${group} (${results.length}):`;
  function createRmseFigure(title: string, scores: readonly OrientationScore[]): Figure {
    const value = averageMetric(scores, 'headingRmseDeg');
    return { label: `${prefix} ${title}, heading RMSE`, value, unit: 'deg' };
  }
  const variedScores = results.flatMap((result) => result.variedScores);
  return [
    ...groupResults(results, ({ name }) => parsePersonId(name)).map(([personId, personResults]) =>
      createRmseFigure(
        `person ${personId}`,
        personResults.map((result) => result.appScore),
      ),
    ),
    ...groupResults(variedScores, (score) => score.title).flatMap(([title, scores]) => {
      const maximum = MAXIMUM_VARIED_RMSE_DEG[group]?.[title];
      return [
        { ...createRmseFigure(title, scores), maximum },
        {
          label: `${prefix} ${title}, ± value covers the error`,
          value: averageMetric(scores, 'coveragePercent'),
          unit: '%',
          isHigherBetter: true,
          minimum: maximum === undefined ? undefined : MINIMUM_COVERAGE_PERCENT,
        },
      ];
    }),
  ];
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  const recordings = listRecordings<OrientationTruth>(
    path.join(context.dataDirectory, 'orientation'),
  );
  const calibrations = runCalibrations(recordings, context.dataDirectory);
  const results = recordings.map((recording) =>
    evaluateRecording(recording, calibrations, context),
  );
  const groupFigures = groupResults(results, (result) => result.group).flatMap(
    ([group, members]) => [
      ...createGroupFigures(group, members),
      ...createGeneralizationFigures(group, members),
    ],
  );
  const calibrationFigures = [...calibrations].map(([logPath, completedCalibration]) => ({
    label: `${logPath}: time to success`,
    value: completedCalibration?.durationS ?? Infinity,
    unit: 's',
  }));
  return [...groupFigures, ...calibrationFigures];
}
