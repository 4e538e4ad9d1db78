import { computeNorm, subtractVectors, type Vector3 } from '../math/vector3';
import { CalibrationMonitor } from './CalibrationMonitor';
import type { FieldObservation } from './FieldMonitor';
import { applyCalibration, type MagnetometerCalibration } from './MagnetometerCalibration';
import type { MotionSample } from './MotionSample';
import { OffsetLearner } from './OffsetLearner';

// The thresholds are design choices.
/** After 25 samples (0.5 s at 50 Hz) with no uncalibrated one, the system's calibration is used. */
const MAXIMUM_UNPAIRED_SAMPLE_COUNT = 25;
/** The heading filter follows a change of the offset below 8 µT without a restart. */
const MAXIMUM_CONTINUOUS_CHANGE_UT = 8;
const IDENTITY_MATRIX = [1, 0, 0, 0, 1, 0, 0, 0, 1];

function getOffsetUt({ offsetUt: [x, y, z] }: MagnetometerCalibration): Vector3 {
  return { x, y, z };
}

/**
 * Chooses the magnetometer's calibration: the stored one until it is outdated, then one learned from
 * ordinary motion. The system's is the last choice, because a disturbance can corrupt it.
 */
export class CalibrationSelector {
  private readonly offsetLearner = new OffsetLearner();
  private storedCalibration: MagnetometerCalibration | null = null;
  /** Null denotes the system's calibration. */
  private activeCalibration: MagnetometerCalibration | null = null;
  private monitor = new CalibrationMonitor();
  /** The latest field with `activeCalibration`. Null while the system's calibration is in use. */
  private appObservation: FieldObservation | null = null;
  private systemFieldUt: Vector3 | null = null;
  private unpairedSampleCount = 0;

  /** `onDiscontinuity` is called when the next fields are not comparable with the earlier ones. */
  constructor(
    private readonly createObservation: (deviceFieldUt: Vector3) => FieldObservation,
    private readonly onDiscontinuity: () => void,
  ) {}

  setStoredCalibration(calibration: MagnetometerCalibration | null): void {
    if (JSON.stringify(calibration) !== JSON.stringify(this.storedCalibration)) {
      this.storedCalibration = calibration;
      this.activateCalibration(calibration);
      this.onDiscontinuity();
    }
  }

  /** Whether the stored calibration no longer fits the sensor, and no learned one replaces it. */
  isOutdated(): boolean {
    return this.storedCalibration !== null && this.activeCalibration === null;
  }

  /** Returns the calibrated field, or null while the system's calibration is in use. */
  addUncalibratedSample(sample: MotionSample): FieldObservation | null {
    if (this.activeCalibration !== null && this.appObservation === null) {
      this.onDiscontinuity();
    }
    if (this.activeCalibration === null || this.activeCalibration !== this.storedCalibration) {
      this.learnOffset(sample);
    }
    if (this.activeCalibration !== null) {
      this.appObservation = this.createObservation(
        applyCalibration(this.activeCalibration, sample),
      );
      this.unpairedSampleCount = 0;
    }
    return this.appObservation;
  }

  /** Returns the field, or null while another calibration is in use. */
  addSystemCalibratedSample(sample: MotionSample): FieldObservation | null {
    const observation = this.createObservation(sample);
    this.systemFieldUt = sample;
    this.unpairedSampleCount++;
    if (this.appObservation === null) {
      return observation;
    }
    this.monitor.compareObservations(this.appObservation, observation);
    if (this.monitor.isOutdated()) {
      this.activateCalibration(null);
    } else if (this.unpairedSampleCount <= MAXIMUM_UNPAIRED_SAMPLE_COUNT) {
      return null;
    }
    this.appObservation = null;
    this.onDiscontinuity();
    return observation;
  }

  private activateCalibration(calibration: MagnetometerCalibration | null): void {
    this.activeCalibration = calibration;
    this.monitor = new CalibrationMonitor();
    this.appObservation = null;
  }

  private learnOffset(sample: MotionSample): void {
    const { activeCalibration, systemFieldUt } = this;
    if (systemFieldUt === null || !this.offsetLearner.isObservationDue(sample.timestampMs)) {
      return;
    }
    const priorOffsetUt =
      activeCalibration === null
        ? subtractVectors(sample, systemFieldUt)
        : getOffsetUt(activeCalibration);
    const offsetUt = this.offsetLearner.addObservation(
      this.createObservation(sample),
      priorOffsetUt,
    );
    if (offsetUt === null) {
      return;
    }
    const isDiscontinuous =
      computeNorm(subtractVectors(offsetUt, priorOffsetUt)) > MAXIMUM_CONTINUOUS_CHANGE_UT;
    if (isDiscontinuous || activeCalibration === null) {
      this.activateCalibration({
        offsetUt: [offsetUt.x, offsetUt.y, offsetUt.z],
        softIronMatrix: this.storedCalibration?.softIronMatrix ?? IDENTITY_MATRIX,
      });
    }
    if (isDiscontinuous) {
      this.onDiscontinuity();
    }
  }
}
