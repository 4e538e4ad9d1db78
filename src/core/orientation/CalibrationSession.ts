import { computeMedian, computePercentile, computeRootMeanSquare } from '../math/statistics';
import {
  addVectors,
  computeCentroid,
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../math/vector3';
import {
  applyCalibration,
  fitEllipsoid,
  type MagnetometerCalibration,
} from './MagnetometerCalibration';
import type { MotionSample } from './MotionSample';

/**
 * Returns how evenly `points` extend in three dimensions, whatever their centre and scale: 1 for a
 * sphere, 2/3 for a hemisphere and 0 for a plane. It is the harmonic mean of the eigenvalues of
 * their scatter matrix, divided by the arithmetic mean.
 */
function computeSphericity(points: readonly Vector3[]): number {
  const centroid = computeCentroid(points);
  let rowX = ZERO_VECTOR;
  let rowY = ZERO_VECTOR;
  let rowZ = ZERO_VECTOR;
  for (const point of points) {
    const deviation = subtractVectors(point, centroid);
    rowX = addVectors(rowX, scaleVector(deviation, deviation.x));
    rowY = addVectors(rowY, scaleVector(deviation, deviation.y));
    rowZ = addVectors(rowZ, scaleVector(deviation, deviation.z));
  }
  const trace = rowX.x + rowY.y + rowZ.z;
  const determinant = computeDotProduct(rowX, computeCrossProduct(rowY, rowZ));
  const principalMinorSum =
    computeCrossProduct(rowY, rowZ).x +
    computeCrossProduct(rowZ, rowX).y +
    computeCrossProduct(rowX, rowY).z;
  return principalMinorSum > 0 ? (9 * determinant) / (principalMinorSum * trace) : 0;
}

export type CalibrationStatus =
  /** `progress` is the measured coverage in [0, 1]. It never decreases. */
  | { readonly state: 'collecting'; readonly progress: number }
  | { readonly state: 'succeeded'; readonly calibration: MagnetometerCalibration }
  | { readonly state: 'rejected' };

// Thresholds without a stated source are design choices.
// A sample is kept only if it differs from the previous one, so a still phone makes no progress.
const MINIMUM_SAMPLE_DISTANCE_UT = 4;
const MINIMUM_SAMPLE_INTERVAL_MS = 30;

const SAMPLES_PER_EVALUATION = 5;
const MINIMUM_SAMPLE_COUNT = 300;
/** Coverage is sample count × sphericity. 200 equals 300 samples over a hemisphere. */
const REQUIRED_COVERAGE = 200;
/** With at most 400 samples, a sphericity below 0.5 never reaches `REQUIRED_COVERAGE`. */
const MAXIMUM_SAMPLE_COUNT = 400;

// The geomagnetic intensity is 22-67 µT; buildings attenuate it.
const MINIMUM_RADIUS_UT = 18;
const MAXIMUM_RADIUS_UT = 75;
/** Limit of the inliers' root mean square distance from the fitted sphere. */
const MAXIMUM_RESIDUAL_UT = 2;
/** Discarding the worst 10% of the samples tolerates a brief magnetic disturbance. */
const INLIER_PERCENT = 90;

function computeProgress(samples: readonly Vector3[]): number {
  const coverage = samples.length * computeSphericity(samples);
  return Math.min(samples.length / MINIMUM_SAMPLE_COUNT, coverage / REQUIRED_COVERAGE);
}

/** Returns the median corrected intensity, and each sample's absolute deviation from it. */
function measureSphere(
  calibration: MagnetometerCalibration,
  samples: readonly Vector3[],
): { radiusUt: number; residualsUt: number[] } {
  const intensitiesUt = samples.map((sample) => computeNorm(applyCalibration(calibration, sample)));
  const radiusUt = computeMedian(intensitiesUt);
  return {
    radiusUt,
    residualsUt: intensitiesUt.map((intensityUt) => Math.abs(intensityUt - radiusUt)),
  };
}

/** Fits all `samples`, fits again without the outliers, and accepts or rejects the result. */
function finishCalibration(samples: readonly Vector3[]): CalibrationStatus {
  const initialFit = fitEllipsoid(samples);
  if (initialFit === null) {
    return { state: 'rejected' };
  }
  const initialResidualsUt = measureSphere(initialFit, samples).residualsUt;
  const outlierThresholdUt = computePercentile(initialResidualsUt, INLIER_PERCENT);
  const inliers = samples.filter((_, index) => initialResidualsUt[index] <= outlierThresholdUt);
  const calibration = fitEllipsoid(inliers);
  if (calibration === null) {
    return { state: 'rejected' };
  }
  const { radiusUt, residualsUt } = measureSphere(calibration, inliers);
  const isAccepted =
    radiusUt >= MINIMUM_RADIUS_UT &&
    radiusUt <= MAXIMUM_RADIUS_UT &&
    computeRootMeanSquare(residualsUt) <= MAXIMUM_RESIDUAL_UT;
  return isAccepted ? { state: 'succeeded', calibration } : { state: 'rejected' };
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
    if (this.samples.length > MAXIMUM_SAMPLE_COUNT) {
      this.samples.splice(0, SAMPLES_PER_EVALUATION);
    }
    if (this.samples.length % SAMPLES_PER_EVALUATION === 0) {
      const progress = Math.max(this.status.progress, computeProgress(this.samples));
      this.status =
        progress < 1 ? { state: 'collecting', progress } : finishCalibration(this.samples);
    }
  }

  getStatus(): CalibrationStatus {
    return this.status;
  }

  private isNewField(sample: MotionSample): boolean {
    if (sample.sensor !== 'magnetometer_uncalibrated' || !Number.isFinite(computeNorm(sample))) {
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
}
