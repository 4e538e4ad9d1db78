import { normalizeSignedDegrees, toDegrees } from '../math/angles';
import { MovingStatistics } from '../math/MovingStatistics';
import { clampToRange } from '../math/numbers';
import type { Quaternion } from '../math/quaternion';
import { computeCauchyWeight } from '../math/statistics';
import { computeNorm, type Vector3, ZERO_VECTOR } from '../math/vector3';
import { computeDeflectionDeg, computeFieldMismatchUt } from './ExpectedField';
import type { FieldObservation } from './FieldMonitor';
import { HeadingModel } from './HeadingModel';

export interface HeadingCorrection {
  /** Holds the mean field of the interval. */
  readonly observation: FieldObservation;
  readonly intervalS: number;
  /** The device's anticlockwise rotation about the vertical during the interval. */
  readonly turnRad: number;
  /** Standard deviation of the recent field in the level frame. */
  readonly variationUt: number;
}

// Parameters were chosen on the evaluation recordings (docs/accuracy/orientation.md).
// The prior deviation of the hard-iron offset grows with the field's mismatch, from 0.7 µT.
const MINIMUM_OFFSET_DEVIATION_UT = 0.7;
const OFFSET_MISMATCH_FACTOR = 0.2;
const MAXIMUM_MISMATCH_OFFSET_UT = 4;

// The measurement noise grows with each sign of a disturbance, so that the gyroscope takes over.
const MINIMUM_NOISE_UT = 2;
const VARIATION_NOISE_FACTOR = 4;
const INNOVATION_NOISE_FACTOR = 2;
const MISMATCH_NOISE_FACTOR = 0.5;
/** Above this yaw deviation, an east innovation indicates a yaw error rather than a disturbance. */
const SETTLED_YAW_DEVIATION_RAD = 0.1;

/** Once established, the model skips residuals above 15 µT: a steady one biases it at any weight. */
const OUTLIER_RESIDUAL_UT = 15;

// A residual or mismatch of 8 µT reduces an interval's evidence to a quarter of its duration.
const EVIDENCE_RESIDUAL_SCALE_UT = 8;
const EVIDENCE_MISMATCH_SCALE_UT = 8;
const EVIDENCE_TIME_CONSTANT_S = 15;
const ESTABLISHED_EVIDENCE_S = 0.5;
/** After 3 s of evidence, outliers stay rejected however long a disturbance lasts. */
const LASTING_EVIDENCE_S = 3;

// A rival needs a margin of 0.2 s against an unsupported hypothesis, and otherwise 0.5 s.
const MINIMUM_MARGIN_S = 0.2;
const MAXIMUM_MARGIN_S = 0.5;
// The evidence against a jump of north grows with its square, in standard deviations.
const JUMP_EVIDENCE_S = 0.15;
const MAXIMUM_JUMP_EVIDENCE_S = 4;
const MINIMUM_JUMP_DEVIATION_DEG = 5;

// Terms of the displayed error, which are added in quadrature.
const MINIMUM_ERROR_DEG = 2.5;
const YAW_DEVIATION_ERROR_FACTOR = 1.5;
/** Disturbances along a path are correlated, so they bias the heading more than noise would. */
const RESIDUAL_ERROR_FACTOR = 0.6;
/** A larger residual is rejected almost completely and adds no further bias. */
const MAXIMUM_BIASING_RESIDUAL_DEG = 45;
const RESIDUAL_TIME_CONSTANT_MS = 20_000;

/** The assumption that one observed field is the geomagnetic field, and the evidence for it. */
export class HeadingHypothesis {
  private readonly model: HeadingModel;
  private readonly recentResidualDeg = new MovingStatistics(RESIDUAL_TIME_CONSTANT_MS);
  private innovationUt = ZERO_VECTOR;
  private evidenceS = 0;
  private peakEvidenceS = 0;

  constructor(observation: FieldObservation) {
    const { levelFieldUt, expectedEnuUt } = observation;
    const mismatchUt = computeFieldMismatchUt(levelFieldUt, expectedEnuUt);
    this.model = new HeadingModel(
      expectedEnuUt ?? levelFieldUt,
      Math.hypot(
        MINIMUM_OFFSET_DEVIATION_UT,
        Math.min(OFFSET_MISMATCH_FACTOR * mismatchUt, MAXIMUM_MISMATCH_OFFSET_UT),
      ),
    );
    this.alignToField(observation, 1);
  }

  /** Rotates north towards the observed field by `gain` in [0, 1] and discards the evidence. */
  alignToField({ deviceFieldUt, deviceToLevel }: FieldObservation, gain: number): void {
    this.model.alignYaw(deviceFieldUt, deviceToLevel, gain);
    this.innovationUt = ZERO_VECTOR;
    this.evidenceS = 0;
    this.peakEvidenceS = 0;
  }

  applyCorrection(correction: HeadingCorrection): void {
    const { observation, intervalS, turnRad, variationUt } = correction;
    const { deviceFieldUt, deviceToLevel, levelFieldUt, expectedEnuUt } = observation;
    const mismatchUt = computeFieldMismatchUt(levelFieldUt, expectedEnuUt);
    this.model.predictState(intervalS, turnRad);
    this.innovationUt = this.model.computeInnovationUt(deviceFieldUt, deviceToLevel);
    const rejectsOutliers = this.isEstablished() || this.peakEvidenceS > LASTING_EVIDENCE_S;
    const isOutlier = rejectsOutliers && this.getResidualUt() > OUTLIER_RESIDUAL_UT;
    if (!isOutlier) {
      const noiseUt = this.computeNoiseUt(variationUt, mismatchUt);
      this.model.measureField(deviceFieldUt, deviceToLevel, noiseUt);
    }
    this.addEvidence(correction, mismatchUt);
    this.recentResidualDeg.addValue(
      Math.min(Math.abs(this.getResidualDeg()), MAXIMUM_BIASING_RESIDUAL_DEG),
      observation.timestampMs,
    );
  }

  getDeviceToEnu(deviceToLevel: Quaternion): Quaternion {
    return this.model.getDeviceToEnu(deviceToLevel);
  }

  /** Returns the magnetic bearing of the level frame's y axis. */
  getLevelBearingDeg(): number {
    return -toDegrees(this.model.getYawRad());
  }

  /** Returns the hard-iron offset that the calibration leaves, in device axes. */
  getOffsetUt(): Vector3 {
    return this.model.getOffsetUt();
  }

  /** Returns the recent duration for which a steady, plausible field agreed with this hypothesis. */
  getEvidenceS(): number {
    return this.evidenceS;
  }

  /**
   * Returns the evidence that `rival` needs to replace this hypothesis. Evidence decays in a long
   * disturbance, but the gyroscope still rules out a large jump from a north that was supported.
   */
  computeReplacementEvidenceS(rival: HeadingHypothesis): number {
    const jumpDeg = normalizeSignedDegrees(rival.getLevelBearingDeg() - this.getLevelBearingDeg());
    const deviationDeg = Math.hypot(
      MINIMUM_JUMP_DEVIATION_DEG,
      toDegrees(this.model.getYawDeviationRad()),
    );
    const jumpEvidenceS = Math.min(
      JUMP_EVIDENCE_S * (jumpDeg / deviationDeg) ** 2,
      MAXIMUM_JUMP_EVIDENCE_S,
      this.peakEvidenceS,
    );
    const marginS = clampToRange(this.peakEvidenceS, MINIMUM_MARGIN_S, MAXIMUM_MARGIN_S);
    return Math.max(this.evidenceS, jumpEvidenceS) + marginS;
  }

  /** Returns the distance between the latest field and its prediction. */
  getResidualUt(): number {
    return computeNorm(this.innovationUt);
  }

  /** Returns the clockwise angle from the estimated north to the latest field's north. */
  getResidualDeg(): number {
    return computeDeflectionDeg(this.innovationUt.x, this.model.getLocalFieldEnuUt().y);
  }

  /** Returns Infinity without evidence: the covariance cannot reveal a steady disturbance. */
  getErrorDeg(): number {
    if (!this.isEstablished()) {
      return Infinity;
    }
    return Math.hypot(
      MINIMUM_ERROR_DEG,
      YAW_DEVIATION_ERROR_FACTOR * toDegrees(this.model.getYawDeviationRad()),
      RESIDUAL_ERROR_FACTOR * this.recentResidualDeg.getMean(),
    );
  }

  private isEstablished(): boolean {
    return this.evidenceS > ESTABLISHED_EVIDENCE_S;
  }

  private computeNoiseUt(variationUt: number, mismatchUt: number): number {
    const { x, y, z } = this.innovationUt;
    const yawUncertainty = Math.hypot(
      1,
      this.model.getYawDeviationRad() / SETTLED_YAW_DEVIATION_RAD,
    );
    return Math.hypot(
      MINIMUM_NOISE_UT,
      VARIATION_NOISE_FACTOR * variationUt,
      INNOVATION_NOISE_FACTOR * Math.hypot(x / yawUncertainty, y, z),
      MISMATCH_NOISE_FACTOR * mismatchUt,
    );
  }

  private addEvidence({ intervalS, variationUt }: HeadingCorrection, mismatchUt: number): void {
    const residualUt = Math.hypot(this.getResidualUt(), variationUt);
    const weight =
      computeCauchyWeight(residualUt, EVIDENCE_RESIDUAL_SCALE_UT) *
      computeCauchyWeight(mismatchUt, EVIDENCE_MISMATCH_SCALE_UT);
    const addedEvidenceS = weight * weight * intervalS;
    this.evidenceS =
      this.evidenceS * Math.exp(-intervalS / EVIDENCE_TIME_CONSTANT_S) + addedEvidenceS;
    this.peakEvidenceS = Math.max(this.peakEvidenceS, this.evidenceS);
  }
}
