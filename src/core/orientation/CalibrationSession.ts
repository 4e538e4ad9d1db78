import { computeMean, computeRootMeanSquare } from '../math/statistics';
import { computeNorm, subtractVectors, type Vector3 } from '../math/vector3';
import { fitEllipsoid } from './fitEllipsoid';
import { applyCalibration, type MagnetometerCalibration } from './MagnetometerCalibration';
import type { MotionSample } from './MotionSample';

export type CalibrationStatus =
  /** `progress` is the measured coverage in [0, 1]. It never decreases. */
  | { readonly state: 'collecting'; readonly progress: number }
  | { readonly state: 'succeeded'; readonly calibration: MagnetometerCalibration }
  | { readonly state: 'rejected' };

// A sample is kept only if it differs from the previous one, so a still phone makes no progress.
const MINIMUM_SAMPLE_DISTANCE_UT = 4;
const MINIMUM_SAMPLE_INTERVAL_MS = 30;

const SAMPLES_PER_FIT = 10;
const REQUIRED_SAMPLE_COUNT = 300;
const MAXIMUM_SAMPLE_COUNT = 1500;
/** Of the 24 sectors of `getSectorIndex`. A rotation about one axis reaches at most 16. */
const REQUIRED_SECTOR_COUNT = 18;

// The geomagnetic intensity is 22-67 µT; buildings attenuate it.
const MINIMUM_RADIUS_UT = 18;
const MAXIMUM_RADIUS_UT = 75;
const MAXIMUM_RESIDUAL_UT = 2.5;

/** Divides the sphere into 24 sectors of equal area: each octant, split by the dominant axis. */
function getSectorIndex({ x, y, z }: Vector3): number {
  const magnitudes = [Math.abs(x), Math.abs(y), Math.abs(z)];
  const dominantAxisIndex = magnitudes.indexOf(Math.max(...magnitudes));
  const octantIndex = (x > 0 ? 4 : 0) + (y > 0 ? 2 : 0) + (z > 0 ? 1 : 0);
  return octantIndex * 3 + dominantAxisIndex;
}

function computeCoverage(fieldsUt: readonly Vector3[]): number {
  const sectorCount = new Set(fieldsUt.map(getSectorIndex)).size;
  return (
    Math.min(1, sectorCount / REQUIRED_SECTOR_COUNT) *
    Math.min(1, fieldsUt.length / REQUIRED_SAMPLE_COUNT)
  );
}

function isGeomagneticSphere(fieldsUt: readonly Vector3[]): boolean {
  const intensitiesUt = fieldsUt.map(computeNorm);
  const radiusUt = computeMean(intensitiesUt);
  const residualUt = computeRootMeanSquare(
    intensitiesUt.map((intensityUt) => intensityUt - radiusUt),
  );
  return (
    radiusUt >= MINIMUM_RADIUS_UT &&
    radiusUt <= MAXIMUM_RADIUS_UT &&
    residualUt <= MAXIMUM_RESIDUAL_UT
  );
}

/** One figure-eight calibration. `succeeded` and `rejected` are final; a retry is a new session. */
export class CalibrationSession {
  private readonly samples: MotionSample[] = [];
  private status: CalibrationStatus = { state: 'collecting', progress: 0 };

  /** Uses only `magnetometer_uncalibrated` samples. */
  addSample(sample: MotionSample): void {
    if (this.status.state !== 'collecting' || !this.isNewField(sample)) {
      return;
    }
    this.samples.push(sample);
    if (this.samples.length % SAMPLES_PER_FIT === 0) {
      this.status = this.evaluateFit(this.status.progress);
    }
  }

  getStatus(): CalibrationStatus {
    return this.status;
  }

  private isNewField(sample: MotionSample): boolean {
    if (sample.sensor !== 'magnetometer_uncalibrated') {
      return false;
    }
    if (this.samples.length === 0) {
      return true;
    }
    const previousSample = this.samples[this.samples.length - 1];
    return (
      sample.timestampMs - previousSample.timestampMs >= MINIMUM_SAMPLE_INTERVAL_MS &&
      computeNorm(subtractVectors(sample, previousSample)) >= MINIMUM_SAMPLE_DISTANCE_UT
    );
  }

  private evaluateFit(previousProgress: number): CalibrationStatus {
    const calibration = fitEllipsoid(this.samples);
    let coverage = 0;
    if (calibration !== null) {
      const fieldsUt = this.samples.map((sample) => applyCalibration(calibration, sample));
      coverage = computeCoverage(fieldsUt);
      if (coverage === 1) {
        return isGeomagneticSphere(fieldsUt)
          ? { state: 'succeeded', calibration }
          : { state: 'rejected' };
      }
    }
    return this.samples.length < MAXIMUM_SAMPLE_COUNT
      ? { state: 'collecting', progress: Math.max(previousProgress, coverage) }
      : { state: 'rejected' };
  }
}
