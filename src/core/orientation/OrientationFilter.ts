import { type Quaternion, rotateVector } from '../math/quaternion';
import { computeNorm, subtractVectors, type Vector3 } from '../math/vector3';
import { CalibrationSelector } from './CalibrationSelector';
import { convertFieldToEnu, type ExpectedField } from './ExpectedField';
import type { FieldObservation } from './FieldMonitor';
import { HeadingFilter } from './HeadingFilter';
import type { LevelFrame } from './LevelFrame';
import type { MagnetometerCalibration } from './MagnetometerCalibration';
import type { MotionSample } from './MotionSample';
import { TiltFilter } from './TiltFilter';

export interface OrientationEstimate {
  /** Time of the latest sample, on the monotonic clock. */
  readonly timestampMs: number;
  /** Rotates device coordinates to east-north-up coordinates with magnetic north. */
  readonly deviceToMagneticEnu: Quaternion;
  /**
   * The displayed ± value, at most 180. Null until a magnetometer sample has set the heading; the
   * tilt is valid in either case.
   */
  readonly headingErrorDeg: number | null;
  /** Null whenever `headingErrorDeg` is null. */
  readonly levelFrame: LevelFrame | null;
  /** The measured field differs from the geomagnetic field, as it does near steel or a magnet. */
  readonly isFieldDisturbed: boolean;
  /** The calibration no longer fits the sensor, so the system's calibration is in use. */
  readonly isCalibrationOutdated: boolean;
}

/** The samples of one sensor event, with the orientation after the last of them. */
export interface MotionBatch {
  readonly samples: readonly MotionSample[];
  readonly orientation: OrientationEstimate;
}

// The thresholds are design choices.
/** The heading is unknown when no magnetometer sample has arrived for this long. */
const MAGNETOMETER_TIMEOUT_MS = 2000;
/** A change above 3 µT, as after a flight, invalidates the learned local field. */
const MAXIMUM_EXPECTED_FIELD_CHANGE_UT = 3;

/** A zero vector has no direction. iOS reports a zero field until it has calibrated the sensor. */
function isSampleUsable(sample: MotionSample): boolean {
  const norm = computeNorm(sample);
  return Number.isFinite(norm + sample.timestampMs) && (norm > 0 || sample.sensor === 'gyroscope');
}

/** Fuses the motion sensors into an orientation. docs/accuracy/orientation.md has the method. */
export class OrientationFilter {
  private readonly hasGyroscope: boolean;
  private readonly tiltFilter = new TiltFilter();
  private headingFilter: HeadingFilter | null = null;
  /** A change of calibration invalidates the offset and the field that `headingFilter` has learned. */
  private hasCalibrationChanged = false;
  private readonly calibrationSelector = new CalibrationSelector(
    (deviceFieldUt) => this.createObservation(deviceFieldUt),
    () => {
      this.hasCalibrationChanged = true;
    },
  );
  private expectedEnuUt: Vector3 | null = null;
  private timestampMs = 0;

  constructor(options: { hasGyroscope: boolean }) {
    this.hasGyroscope = options.hasGyroscope;
  }

  /** Samples must be in time order. Those before the first accelerometer sample are ignored. */
  addSample(sample: MotionSample): void {
    const isReady = sample.sensor === 'accelerometer' || this.tiltFilter.hasTilt();
    if (!isReady || !isSampleUsable(sample)) {
      return;
    }
    this.timestampMs = sample.timestampMs;
    switch (sample.sensor) {
      case 'accelerometer':
        this.tiltFilter.addAccelerometerSample(sample);
        break;
      case 'gyroscope':
        if (this.hasGyroscope) {
          this.tiltFilter.addGyroscopeSample(sample);
        }
        break;
      case 'magnetometer':
        this.updateHeading(this.calibrationSelector.addSystemCalibratedSample(sample));
        break;
      case 'magnetometer_uncalibrated':
        this.updateHeading(this.calibrationSelector.addUncalibratedSample(sample));
        break;
    }
  }

  /** `field` is null while the position is unknown. */
  setExpectedField(field: ExpectedField | null): void {
    const previousEnuUt = this.expectedEnuUt;
    this.expectedEnuUt = field === null ? null : convertFieldToEnu(field);
    if (
      previousEnuUt !== null &&
      this.expectedEnuUt !== null &&
      computeNorm(subtractVectors(this.expectedEnuUt, previousEnuUt)) >
        MAXIMUM_EXPECTED_FIELD_CHANGE_UT
    ) {
      this.headingFilter = null;
    }
  }

  /** With a null `calibration`, the filter uses the system's until it has learned its own. */
  setCalibration(calibration: MagnetometerCalibration | null): void {
    this.calibrationSelector.setStoredCalibration(calibration);
  }

  /** Adds each of `samples`. Returns null until the first accelerometer sample. */
  fuseSamples(samples: readonly MotionSample[]): MotionBatch | null {
    samples.forEach((sample) => this.addSample(sample));
    const orientation = this.getEstimate();
    return orientation && { samples, orientation };
  }

  /** Returns null until the first accelerometer sample. */
  getEstimate(): OrientationEstimate | null {
    if (!this.tiltFilter.hasTilt()) {
      return null;
    }
    const deviceToLevel = this.tiltFilter.getDeviceToLevel(this.timestampMs);
    const activeHeadingFilter = this.getActiveHeadingFilter();
    return {
      timestampMs: this.timestampMs,
      deviceToMagneticEnu: this.headingFilter?.getDeviceToEnu(deviceToLevel) ?? deviceToLevel,
      headingErrorDeg: activeHeadingFilter?.getErrorDeg() ?? null,
      levelFrame: activeHeadingFilter?.getLevelFrame() ?? null,
      isFieldDisturbed: this.headingFilter?.isFieldDisturbed() ?? false,
      isCalibrationOutdated: this.calibrationSelector.isOutdated(),
    };
  }

  /** Returns null before the first magnetometer sample and after `MAGNETOMETER_TIMEOUT_MS`. */
  private getActiveHeadingFilter(): HeadingFilter | null {
    if (this.headingFilter === null) {
      return null;
    }
    const ageMs = this.timestampMs - this.headingFilter.getTimestampMs();
    return ageMs > MAGNETOMETER_TIMEOUT_MS ? null : this.headingFilter;
  }

  private updateHeading(observation: FieldObservation | null): void {
    if (observation === null) {
      return;
    }
    if (this.headingFilter === null || this.hasCalibrationChanged) {
      this.headingFilter = new HeadingFilter(observation);
      this.hasCalibrationChanged = false;
    } else {
      this.headingFilter.addObservation(observation);
    }
  }

  private createObservation(deviceFieldUt: Vector3): FieldObservation {
    const { timestampMs, expectedEnuUt, tiltFilter } = this;
    const deviceToLevel = tiltFilter.getDeviceToLevel(timestampMs);
    return {
      timestampMs,
      deviceFieldUt,
      levelFieldUt: rotateVector(deviceToLevel, deviceFieldUt),
      deviceToLevel,
      expectedEnuUt,
      integrationDurationMs: tiltFilter.getIntegrationDurationMs(timestampMs),
    };
  }
}
