import { existsSync } from 'node:fs';
import path from 'node:path';

import { computeMean, computePercentile } from '../../../src/core/math/statistics';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import type { Figure } from '../../report/figures';
import { estimateWalk } from '../motion/estimateWalk';
import { evaluateCapturedWalks } from '../motion/evaluateCapturedWalks';
import { formatNumberCsv } from '../motion/formatNumberCsv';
import {
  groupResults,
  listRecordings,
  parsePersonId,
  readSensorLog,
  type Recording,
} from '../motion/recordings';
import { createMotionBatches } from '../motion/replayMotion';
import {
  computeSegmentErrorsPercent,
  getWaypoints,
  type PositionEstimate,
  scoreWalk,
  type WalkTruth,
  type WaypointError,
} from '../motion/scoreWalk';
import { rotateToFlatGrip, scaleSpeed } from '../motion/variations';
import type { SuiteContext } from '../SuiteContext';

interface GroupedWalkTruth extends WalkTruth {
  /** The building and the carry mode. The mall's walks have none. */
  readonly group?: string;
}

type Variation = 'recorded' | 'brisk' | 'flatGrip';

interface WalkResult {
  readonly name: string;
  readonly group: string;
  readonly errors: readonly WaypointError[];
  /** Null unless the walk consists of loops in a room. */
  readonly segmentErrorsPercent: Record<Variation, number[]> | null;
}

const DEFAULT_GROUP = 'mall_texting';
const ROOM_GROUP_PREFIX = 'room_';
const BRISK_SPEED_FACTOR = 1.25;

const MINIMUM_COVERAGE_PERCENT = 85;
const MAXIMUM_VARIED_SEGMENT_ERROR_PERCENT = 35;
/** By group and title. */
const MAXIMUM_ERRORS_PERCENT: Partial<Record<string, Partial<Record<string, number>>>> = {
  mall_texting: { 'error p50': 8, 'error p95': 21, 'aligned error p50': 5 },
  museum_texting: { 'error p50': 6 },
  room_front_pocket: { 'segment error p50': 22 },
  room_back_pocket: { 'segment error p50': 22 },
  room_at_ear: { 'segment error p50': 28 },
  room_swinging: { 'segment error p50': 30 },
};

function evaluateWalk(
  { name, logPath, truth }: Recording<GroupedWalkTruth>,
  context: SuiteContext,
): WalkResult {
  const estimatePositions = (samples: readonly MotionSample[]): PositionEstimate[] =>
    estimateWalk(createMotionBatches(samples, truth), truth);
  const { motionSamples } = readSensorLog(logPath);
  const estimates = estimatePositions(motionSamples);
  const rows = estimates.map(({ timestampS, eastM, northM }) => [timestampS, eastM, northM]);
  context.writeOutput(`walks/${name}.csv`, formatNumberCsv('timestamp_s,east_m,north_m', rows));

  const { group = DEFAULT_GROUP } = truth;
  const waypoints = getWaypoints(truth);
  const briskWaypoints = waypoints.map((waypoint) => ({
    ...waypoint,
    timestampS: waypoint.timestampS / BRISK_SPEED_FACTOR,
  }));
  const segmentErrorsPercent = group.startsWith(ROOM_GROUP_PREFIX)
    ? {
        recorded: computeSegmentErrorsPercent(estimates, waypoints),
        brisk: computeSegmentErrorsPercent(
          estimatePositions(scaleSpeed(motionSamples, BRISK_SPEED_FACTOR)),
          briskWaypoints,
        ),
        flatGrip: computeSegmentErrorsPercent(
          estimatePositions(rotateToFlatGrip(motionSamples)),
          waypoints,
        ),
      }
    : null;
  return { name, group, errors: scoreWalk(estimates, waypoints), segmentErrorsPercent };
}

function createGroupFigures(group: string, walks: readonly WalkResult[]): Figure[] {
  const prefix = `${group} (${walks.length}):`;
  const errors = walks.flatMap((walk) => walk.errors);
  function createFigure(metric: string, values: readonly number[], percent: number): Figure {
    const title = `${metric} p${percent}`;
    return {
      label: `${prefix} ${title}`,
      value: computePercentile(values, percent),
      unit: '%',
      maximum: MAXIMUM_ERRORS_PERCENT[group]?.[title],
    };
  }
  function createPositionFigures(): Figure[] {
    return [50, 95].flatMap((percent) => [
      createFigure(
        'error',
        errors.map((error) => error.errorPercent),
        percent,
      ),
      createFigure(
        'aligned error',
        errors.map((error) => error.alignedErrorPercent),
        percent,
      ),
      {
        ...createFigure(
          'absolute error',
          errors.map((error) => error.errorM),
          percent,
        ),
        unit: 'm',
      },
    ]);
  }
  function createSegmentFigures(): Figure[] {
    const variedFigures = [
      createFigure('brisk, segment error', listSegmentErrors(walks, 'brisk'), 50),
      createFigure('flat grip, segment error', listSegmentErrors(walks, 'flatGrip'), 50),
    ];
    return [
      ...[50, 95].map((percent) =>
        createFigure('segment error', listSegmentErrors(walks, 'recorded'), percent),
      ),
      ...groupResults(walks, ({ name }) => parsePersonId(name)).map(([personId, personWalks]) =>
        createFigure(
          `person ${personId}, segment error`,
          listSegmentErrors(personWalks, 'recorded'),
          50,
        ),
      ),
      ...variedFigures.map((figure) => ({
        ...figure,
        maximum: MAXIMUM_VARIED_SEGMENT_ERROR_PERCENT,
      })),
    ];
  }
  return [
    ...(group.startsWith(ROOM_GROUP_PREFIX) ? createSegmentFigures() : createPositionFigures()),
    {
      label: `${prefix} ± value covers the error`,
      value: 100 * computeMean(errors.map((error) => Number(error.isWithinAccuracy))),
      unit: '%',
      minimum: MINIMUM_COVERAGE_PERCENT,
    },
  ];
}

function listSegmentErrors(walks: readonly WalkResult[], variation: Variation): number[] {
  return walks.flatMap((walk) => walk.segmentErrorsPercent?.[variation] ?? []);
}

export function evaluateSuite(context: SuiteContext): Figure[] {
  const { dataDirectory } = context;
  const walks = listRecordings<GroupedWalkTruth>(path.join(dataDirectory, 'walks')).map(
    (recording) => evaluateWalk(recording, context),
  );
  return [
    ...groupResults(walks, (walk) => walk.group).flatMap(([group, groupWalks]) =>
      createGroupFigures(group, groupWalks),
    ),
    ...(existsSync(path.join(dataDirectory, 'orientation'))
      ? evaluateCapturedWalks(dataDirectory)
      : []),
  ];
}
