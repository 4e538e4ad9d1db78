import { MovingStatistics, VectorStatistics } from '../math/MovingStatistics';
import { computeNorm, subtractVectors } from '../math/vector3';
import { FieldMonitor, type FieldObservation } from './FieldMonitor';

// The thresholds are design choices.
const COMPARISON_INTERVAL_MS = 100;
const MINIMUM_COMPARISON_COUNT = 20;
const COMPARISON_TIME_CONSTANT_MS = 10_000;
/** The heading filter itself estimates and removes an offset below 15 µT. */
const MINIMUM_DIFFERENCE_UT = 15;
/** A changed hard-iron offset is constant in the device frame; a disturbance is not. */
const MAXIMUM_RELATIVE_DIFFERENCE_DEVIATION = 0.25;
/** A comparison fails when the app's field error exceeds the system's by this factor. */
const FAILURE_ERROR_RATIO = 1.5;
const MAXIMUM_FAILURE_RATE = 0.6;

/**
 * Detects that the app's calibration is outdated: it differs from the system's by a constant
 * offset, and the system's field is usually the more plausible of the two. The result is final.
 */
export class CalibrationMonitor {
  private readonly difference = new VectorStatistics(COMPARISON_TIME_CONSTANT_MS);
  private readonly failureRate = new MovingStatistics(COMPARISON_TIME_CONSTANT_MS);
  private readonly appField = new FieldMonitor();
  private readonly systemField = new FieldMonitor();
  private comparisonTimestampMs = -Infinity;
  private comparisonCount = 0;
  private isCalibrationOutdated = false;

  /** `app` and `system` are the latest observations with each of the two calibrations. */
  compareObservations(app: FieldObservation, system: FieldObservation): void {
    const { timestampMs } = system;
    const isDue = Math.abs(timestampMs - this.comparisonTimestampMs) >= COMPARISON_INTERVAL_MS;
    if (!isDue || this.isCalibrationOutdated) {
      return;
    }
    this.comparisonTimestampMs = timestampMs;
    this.comparisonCount++;
    this.difference.addVector(
      subtractVectors(app.deviceFieldUt, system.deviceFieldUt),
      timestampMs,
    );

    this.appField.addObservation(app);
    this.systemField.addObservation(system);
    const failureThresholdUt = FAILURE_ERROR_RATIO * this.systemField.getDisturbanceUt();
    const failure = this.appField.getDisturbanceUt() > failureThresholdUt ? 1 : 0;
    this.failureRate.addValue(failure, timestampMs);

    this.isCalibrationOutdated =
      this.comparisonCount >= MINIMUM_COMPARISON_COUNT &&
      this.failureRate.getMean() > MAXIMUM_FAILURE_RATE &&
      this.hasConstantDifference();
  }

  isOutdated(): boolean {
    return this.isCalibrationOutdated;
  }

  private hasConstantDifference(): boolean {
    const differenceUt = computeNorm(this.difference.getMean());
    return (
      differenceUt > MINIMUM_DIFFERENCE_UT &&
      this.difference.getStandardDeviation() < MAXIMUM_RELATIVE_DIFFERENCE_DEVIATION * differenceUt
    );
  }
}
