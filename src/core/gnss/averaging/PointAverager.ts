import { computePlaneOffset } from '../../geodesy/computePlaneOffset';
import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees } from '../../math/angles';
import { interpolateNumbers } from '../../math/numbers';
import { computeLengthM, type PlaneVector, subtractPlaneVectors } from '../../math/planeVector';
import type { SurveyFix } from '../../survey/SurveyFix';
import { getFixRank } from '../model/Solution';

/** A lower bound of 1 mm keeps the weight 1 / `accuracyM`² finite. */
const MINIMUM_ACCURACY_M = 0.001;
const RECENT_SAMPLE_COUNT = 120;
/** Design value: above the Doppler noise of a phone at rest, and below a slow walk. */
const MAXIMUM_REST_SPEED_MPS = 0.6;
/** Three radii of 68% confidence contain 99.99% of normally distributed errors. */
const DEPARTURE_ACCURACY_RATIO = 3;
/** Design value: the sway of a hand-held pole. */
const MINIMUM_DEPARTURE_M = 0.1;
/** Design value: a shorter excursion is treated as outliers. */
const DEPARTURE_DURATION_MS = 2000;
/** Design value: in a longer gap between samples at the point, the antenna can have been moved. */
const MAXIMUM_GAP_MS = 2500;

export interface AveragedPoint
  extends LatLon, Pick<SurveyFix, 'ellipsoidHeightM' | 'fixType' | 'isAccuracyAssumed'> {
  readonly sampleCount: number;
  /**
   * The samples' typical accuracy, or their root mean square distance from the mean if that is
   * larger. It is not divided by the root of `sampleCount`, because multipath and atmospheric
   * errors persist for many minutes.
   */
  readonly accuracyM: number;
  /** The latest samples relative to the mean, oldest first. */
  readonly recentOffsets: readonly PlaneVector[];
}

/**
 * - `moving`: the sample is ignored, because the antenna moves or is away from the mean.
 * - `degraded`: the sample is ignored, because its fix type is worse than that of the mean.
 * - `departed`: the antenna has left the point. No further sample is used.
 */
export type SampleOutcome = 'averaging' | 'moving' | 'degraded' | 'departed';

/** An inverse-variance mean and scatter, updated as in West (1979). */
class WeightedMean {
  private position: LatLon;
  private ellipsoidHeightM: number | null = null;
  private sampleCount = 0;
  private weightSum = 0;
  private heightWeightSum = 0;
  private assumedWeightSum = 0;
  private squaredDistanceSum = 0;
  /** Relative to `firstSample`. */
  private recentOffsets: PlaneVector[] = [];

  constructor(private readonly firstSample: SurveyFix) {
    this.position = firstSample;
    this.addSample(firstSample);
  }

  addSample(sample: SurveyFix): void {
    const weight = Math.max(sample.accuracyM, MINIMUM_ACCURACY_M) ** -2;
    this.sampleCount += 1;
    this.weightSum += weight;
    this.assumedWeightSum += sample.isAccuracyAssumed ? weight : 0;

    const fraction = weight / this.weightSum;
    const { lat, lon } = this.position;
    const distanceM = computeLengthM(computePlaneOffset(this.position, sample));
    this.squaredDistanceSum += weight * (1 - fraction) * distanceM ** 2;
    this.position = {
      lat: interpolateNumbers(lat, sample.lat, fraction),
      lon: normalizeSignedDegrees(lon + fraction * normalizeSignedDegrees(sample.lon - lon)),
    };

    const heightM = sample.ellipsoidHeightM;
    if (heightM !== null) {
      this.heightWeightSum += weight;
      this.ellipsoidHeightM = interpolateNumbers(
        this.ellipsoidHeightM ?? heightM,
        heightM,
        weight / this.heightWeightSum,
      );
    }
    const offset = computePlaneOffset(this.firstSample, sample);
    this.recentOffsets = [...this.recentOffsets, offset].slice(-RECENT_SAMPLE_COUNT);
  }

  computePoint(): AveragedPoint {
    const { position, ellipsoidHeightM, sampleCount, weightSum } = this;
    const meanOffset = computePlaneOffset(this.firstSample, position);
    const scatterM = Math.sqrt(this.squaredDistanceSum / weightSum);
    return {
      ...position,
      ellipsoidHeightM,
      fixType: this.firstSample.fixType,
      sampleCount,
      accuracyM: Math.max(Math.sqrt(sampleCount / weightSum), scatterM),
      isAccuracyAssumed: this.assumedWeightSum > weightSum / 2,
      recentOffsets: this.recentOffsets.map((offset) => subtractPlaneVectors(offset, meanOffset)),
    };
  }
}

function isAwayFromPoint(sample: SurveyFix, point: AveragedPoint): boolean {
  const toleranceM = DEPARTURE_ACCURACY_RATIO * Math.max(sample.accuracyM, point.accuracyM);
  return (
    computeLengthM(computePlaneOffset(point, sample)) > Math.max(toleranceM, MINIMUM_DEPARTURE_M)
  );
}

/** Averages the samples that have the best fix type seen so far, while the antenna is at rest. */
export class PointAverager {
  private mean: WeightedMean | null = null;
  private point: AveragedPoint | null = null;
  private movementStartTimestampMs: number | null = null;
  private latestRestTimestampMs = -Infinity;
  private hasDeparted = false;

  /** A better fix type restarts the mean, unless it is away from the point after a gap. */
  addSample(sample: SurveyFix): SampleOutcome {
    const { mean, point } = this;
    if (this.hasDeparted) {
      return 'departed';
    }
    if ((sample.speedMps ?? 0) > MAXIMUM_REST_SPEED_MPS) {
      return this.recordMovement(sample.timestampMs);
    }
    if (mean === null || point === null) {
      return this.acceptMean(new WeightedMean(sample), sample);
    }
    const rankChange = getFixRank(sample.fixType) - getFixRank(point.fixType);
    const isContinuous = sample.timestampMs - this.latestRestTimestampMs <= MAXIMUM_GAP_MS;
    const correctsPoint = rankChange > 0 && isContinuous;
    if (!correctsPoint && isAwayFromPoint(sample, point)) {
      return this.recordMovement(sample.timestampMs);
    }
    if (rankChange > 0) {
      return this.acceptMean(new WeightedMean(sample), sample);
    }
    if (rankChange < 0) {
      this.recordRest(sample);
      return 'degraded';
    }
    mean.addSample(sample);
    return this.acceptMean(mean, sample);
  }

  /** Null before the first sample at rest. */
  getPoint(): AveragedPoint | null {
    return this.point;
  }

  private acceptMean(mean: WeightedMean, latestSample: SurveyFix): SampleOutcome {
    this.mean = mean;
    this.point = mean.computePoint();
    this.recordRest(latestSample);
    return 'averaging';
  }

  private recordRest({ timestampMs }: SurveyFix): void {
    this.latestRestTimestampMs = timestampMs;
    this.movementStartTimestampMs = null;
  }

  private recordMovement(timestampMs: number): SampleOutcome {
    this.movementStartTimestampMs ??= timestampMs;
    const durationMs = timestampMs - this.movementStartTimestampMs;
    this.hasDeparted = this.point !== null && durationMs >= DEPARTURE_DURATION_MS;
    return this.hasDeparted ? 'departed' : 'moving';
  }
}
