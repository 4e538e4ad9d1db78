import type { SolutionResult } from '../../../src/core/gnss/model/Solution';
import type { Recording } from '../../gnss/readRecording';
import type { HorizontalError } from './horizontalErrors';
import type { PhoneReference } from './phoneReferences';

export interface SinglePointScore {
  /** Of the epochs that have a truth. */
  readonly solvedPercent: number;
  /** Of the solved epochs that have a truth. */
  readonly errors: readonly HorizontalError[];
}

export function scoreSinglePoint(
  { roverRecords }: Recording,
  results: readonly SolutionResult[],
  reference: PhoneReference,
): SinglePointScore {
  const scoredResults = results.filter(({ solution }, index) =>
    reference.isScored(solution?.time ?? roverRecords[index].epoch.time, index),
  );
  const errors = scoredResults
    .flatMap(({ solution }) => solution ?? [])
    .map(({ position, time, accuracyM }) => ({
      horizontalErrorM: reference.computeErrorM(position, time),
      accuracyM,
    }));
  return { solvedPercent: (100 * errors.length) / scoredResults.length, errors };
}
