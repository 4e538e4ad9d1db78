import path from 'node:path';

import { computeEnuAxes, convertEcefToEnu } from '../../../src/core/geodesy/ecef';
import { type GpsTime, subtractTimes } from '../../../src/core/gnss/model/GpsTime';
import type { FixType, SolutionResult } from '../../../src/core/gnss/model/Solution';
import { computeNorm, subtractVectors, type Vector3 } from '../../../src/core/math/vector3';
import type { Recording } from '../../gnss/readRecording';
import { getNumber, readCsv } from '../readCsv';
import { findDataFile } from './dataFiles';
import type { HorizontalError } from './horizontalErrors';
import type { RtkSet } from './rtkSets';

export interface RtkReference {
  /** A fix with a larger 3D error is false. */
  readonly maximumFixErrorM: number;
  findPositionEcefM(time: GpsTime): Vector3 | undefined;
}

export interface EpochError extends HorizontalError {
  readonly epochIndex: number;
  readonly fixType: FixType;
  readonly errorM: number;
}

export interface RtkScore {
  /** Of all rover epochs. A fix at an epoch without truth counts as correct. */
  readonly correctFixPercent: number;
  readonly falseFixCount: number;
  /** From the first rover epoch. NaN without a fix. */
  readonly firstFixS: number;
  /** Of the solved epochs that have a truth. */
  readonly errors: readonly EpochError[];
}

const MAXIMUM_STATIC_FIX_ERROR_M = 0.1;
const MAXIMUM_KINEMATIC_FIX_ERROR_M = 0.3;
const TIME_RESOLUTION_S = 0.1;

// The two publishers name the time of week and the coordinates differently.
const SNAKE_CASE_COLUMNS = ['gps_time_of_week_s', 'ecef_x_m', 'ecef_y_m', 'ecef_z_m'];
const TITLE_COLUMNS = ['GPS TOW (s)', 'ECEF X (m)', 'ECEF Y (m)', 'ECEF Z (m)'];

export function readRtkReference({
  roverPath,
  roverPositionEcefM,
  maximumFixErrorM = MAXIMUM_KINEMATIC_FIX_ERROR_M,
}: RtkSet): RtkReference {
  if (roverPositionEcefM !== undefined) {
    return {
      maximumFixErrorM: MAXIMUM_STATIC_FIX_ERROR_M,
      findPositionEcefM: () => roverPositionEcefM,
    };
  }
  const referencePath = findDataFile(path.dirname(roverPath), 'reference.csv');
  if (referencePath === undefined) {
    throw new Error(`reference.csv is missing beside ${roverPath}`);
  }
  const positions = new Map<number, Vector3>();
  for (const row of readCsv(referencePath)) {
    const columns = TITLE_COLUMNS[0] in row ? TITLE_COLUMNS : SNAKE_CASE_COLUMNS;
    const [timeOfWeekS, x, y, z] = columns.map((column) => getNumber(row, column));
    positions.set(Math.round(timeOfWeekS / TIME_RESOLUTION_S), { x, y, z });
  }
  return {
    maximumFixErrorM,
    findPositionEcefM: (time) => positions.get(Math.round(time.timeOfWeekS / TIME_RESOLUTION_S)),
  };
}

export function scoreRtk(
  { roverRecords }: Recording,
  results: readonly SolutionResult[],
  reference: RtkReference,
): RtkScore {
  const errors = results.flatMap(({ solution }, epochIndex): EpochError[] => {
    const expectedEcefM = solution && reference.findPositionEcefM(solution.time);
    if (!expectedEcefM) {
      return [];
    }
    const { fixType, accuracyM, position, positionEcefM } = solution;
    const errorEnuM = convertEcefToEnu(
      subtractVectors(positionEcefM, expectedEcefM),
      computeEnuAxes(position),
    );
    const horizontalErrorM = Math.hypot(errorEnuM.x, errorEnuM.y);
    return [{ epochIndex, fixType, accuracyM, horizontalErrorM, errorM: computeNorm(errorEnuM) }];
  });
  const fixedRecords = roverRecords.filter(
    (_record, index) => results[index].solution?.fixType === 'fixed',
  );
  const falseFixCount = errors.filter(
    ({ fixType, errorM }) => fixType === 'fixed' && errorM > reference.maximumFixErrorM,
  ).length;
  return {
    correctFixPercent: (100 * (fixedRecords.length - falseFixCount)) / roverRecords.length,
    falseFixCount,
    firstFixS:
      fixedRecords.length === 0
        ? NaN
        : subtractTimes(fixedRecords[0].epoch.time, roverRecords[0].epoch.time),
    errors,
  };
}
