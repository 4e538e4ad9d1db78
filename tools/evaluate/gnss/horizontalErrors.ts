import { computePercentile } from '../../../src/core/math/statistics';

export interface HorizontalError {
  readonly horizontalErrorM: number;
  /** The displayed accuracy. */
  readonly accuracyM: number;
}

/** The confidence that the displayed accuracy states. */
export const MINIMUM_COVERAGE_PERCENT = 68;

/** The share of `errors` that are within their displayed accuracy. */
export function computeCoveragePercent(errors: readonly HorizontalError[]): number {
  const coveredErrors = errors.filter(
    ({ horizontalErrorM, accuracyM }) => horizontalErrorM <= accuracyM,
  );
  return (100 * coveredErrors.length) / errors.length;
}

export function computeErrorPercentileM(
  errors: readonly HorizontalError[],
  percent: number,
): number {
  return computePercentile(
    errors.map(({ horizontalErrorM }) => horizontalErrorM),
    percent,
  );
}
