import { rotateVector } from '../math/quaternion';
import { computeNorm, subtractVectors } from '../math/vector3';
import { computeFieldMismatchUt } from './ExpectedField';
import type { FieldObservation } from './HeadingFilter';
import { VectorStatistics } from './VectorStatistics';

const COMPARISON_INTERVAL_MS = 100;
const COMPARISON_TIME_CONSTANT_MS = 2000;
/** Two valid calibrations of one sensor differ by less than this. */
const MINIMUM_DIFFERENCE_UT = 8;
/** A changed hard-iron offset is constant in the device frame; a disturbance is not. */
const MAXIMUM_RELATIVE_DIFFERENCE_DEVIATION = 0.4;
const MINIMUM_EXCESS_ERROR_UT = 3;
const CONFIRMATION_COUNT = 20;

/** Adds `observation` to `levelField` and returns its distance from a constant geomagnetic field. */
function updateFieldErrorUt(levelField: VectorStatistics, observation: FieldObservation): number {
  const levelFieldUt = rotateVector(observation.deviceToLevel, observation.fieldUt);
  levelField.addVector(levelFieldUt, observation.timestampMs);
  return Math.hypot(
    computeFieldMismatchUt(levelFieldUt, observation.expectedEnuUt),
    levelField.getStandardDeviation(),
  );
}

/**
 * Detects that the app's calibration is outdated: for 2 s it differs from the system's by a constant
 * offset, and the system's field is the more plausible of the two. The result is final.
 */
export class CalibrationMonitor {
  private readonly difference = new VectorStatistics(COMPARISON_TIME_CONSTANT_MS);
  private readonly appLevelField = new VectorStatistics(COMPARISON_TIME_CONSTANT_MS);
  private readonly systemLevelField = new VectorStatistics(COMPARISON_TIME_CONSTANT_MS);
  private comparisonTimestampMs = -Infinity;
  private failureCount = 0;

  /** `app` and `system` are the latest observations with each of the two calibrations. */
  compareObservations(app: FieldObservation, system: FieldObservation): void {
    const { timestampMs } = system;
    const isDue = Math.abs(timestampMs - this.comparisonTimestampMs) >= COMPARISON_INTERVAL_MS;
    if (!isDue || this.isOutdated()) {
      return;
    }
    this.comparisonTimestampMs = timestampMs;
    this.difference.addVector(subtractVectors(app.fieldUt, system.fieldUt), timestampMs);
    const excessErrorUt =
      updateFieldErrorUt(this.appLevelField, app) -
      updateFieldErrorUt(this.systemLevelField, system);
    const hasFailed = this.hasConstantDifference() && excessErrorUt > MINIMUM_EXCESS_ERROR_UT;
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
  }

  isOutdated(): boolean {
    return this.failureCount >= CONFIRMATION_COUNT;
  }

  private hasConstantDifference(): boolean {
    const differenceUt = computeNorm(this.difference.getMean());
    return (
      differenceUt > MINIMUM_DIFFERENCE_UT &&
      this.difference.getStandardDeviation() < MAXIMUM_RELATIVE_DIFFERENCE_DEVIATION * differenceUt
    );
  }
}
