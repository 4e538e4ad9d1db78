import {
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { addVectors, scaleVector, ZERO_VECTOR } from '../math/vector3';
import { MS_PER_SECOND } from '../units/time';
import { FieldMonitor, type FieldObservation } from './FieldMonitor';
import { type HeadingCorrection, HeadingHypothesis } from './HeadingHypothesis';
import { type LevelFrame, measureLevelBearingDeg } from './LevelFrame';

// Parameters were chosen on the evaluation recordings (docs/accuracy/orientation.md).
/** At 50 Hz, an interval of at least 90 ms averages five magnetometer samples. */
const CORRECTION_INTERVAL_MS = 90;
/** Time constant of the heading's low-pass filter while there is no gyroscope data. */
const COMPASS_TIME_CONSTANT_MS = 150;
/** A field farther than this from its prediction contradicts a hypothesis. */
const MAXIMUM_RESIDUAL_UT = 10;
/** 15 µT exceeds the field's attenuation in a building plus a typical calibration error. */
const DISTURBANCE_THRESHOLD_UT = 15;
/** Keeps the ratio of the two hypotheses' evidence finite. */
const EVIDENCE_OFFSET_S = 0.2;
const MAXIMUM_ERROR_DEG = 180;

// The variation is unknown just after an alignment, so a decaying prior is added to it.
const INITIAL_VARIATION_UT = 10;
const INITIAL_VARIATION_TIME_CONSTANT_MS = 700;

/**
 * Finds magnetic north in the level frame and estimates the error.
 *
 * The primary hypothesis gives the heading and rejects fields that contradict it. It may itself
 * rest on a disturbed field, so an alternative follows the rejected field and competes for
 * evidence.
 */
export class HeadingFilter {
  private readonly fieldMonitor = new FieldMonitor();
  private primary: HeadingHypothesis;
  private alternative: HeadingHypothesis | null = null;
  private timestampMs: number;
  private alignmentTimestampMs: number;
  private intervalStart: FieldObservation;
  private intervalFieldSumUt = ZERO_VECTOR;
  private intervalSampleCount = 0;

  constructor(observation: FieldObservation) {
    this.fieldMonitor.addObservation(observation);
    this.primary = new HeadingHypothesis(observation);
    this.timestampMs = observation.timestampMs;
    this.alignmentTimestampMs = observation.timestampMs;
    this.intervalStart = observation;
  }

  addObservation(observation: FieldObservation): void {
    const sampleIntervalMs = Math.abs(observation.timestampMs - this.timestampMs);
    this.timestampMs = observation.timestampMs;
    if (observation.integrationDurationMs <= sampleIntervalMs) {
      this.alignToField(observation, sampleIntervalMs);
      return;
    }
    this.intervalFieldSumUt = addVectors(this.intervalFieldSumUt, observation.levelFieldUt);
    this.intervalSampleCount++;
    if (observation.timestampMs - this.intervalStart.timestampMs >= CORRECTION_INTERVAL_MS) {
      const meanObservation = this.computeMeanObservation(observation);
      this.fieldMonitor.addObservation(meanObservation);
      this.updateHypotheses(this.createCorrection(meanObservation));
      this.startInterval(observation);
    }
  }

  /** Returns the time of the latest observation. */
  getTimestampMs(): number {
    return this.timestampMs;
  }

  getDeviceToEnu(deviceToLevel: Quaternion): Quaternion {
    return this.primary.getDeviceToEnu(deviceToLevel);
  }

  getLevelFrame(): LevelFrame {
    return {
      startTimestampMs: this.alignmentTimestampMs,
      estimatedBearingDeg: this.primary.getLevelBearingDeg(),
      measuredBearingDeg: measureLevelBearingDeg(this.intervalStart, this.primary),
    };
  }

  /** Returns the smaller of two bounds: the filter's own, and that from the current field alone. */
  getErrorDeg(): number {
    const { primary, alternative } = this;
    const evidenceRatio =
      alternative === null
        ? 0
        : alternative.getEvidenceS() / (primary.getEvidenceS() + EVIDENCE_OFFSET_S);
    const filterErrorDeg = Math.hypot(
      primary.getErrorDeg(),
      evidenceRatio * primary.getResidualDeg(),
    );
    const compassErrorDeg = Math.hypot(
      this.fieldMonitor.getCompassErrorDeg(),
      primary.getResidualDeg(),
    );
    return Math.min(filterErrorDeg, compassErrorDeg, MAXIMUM_ERROR_DEG);
  }

  isFieldDisturbed(): boolean {
    return (
      this.fieldMonitor.getDisturbanceUt() > DISTURBANCE_THRESHOLD_UT ||
      this.primary.getResidualUt() > MAXIMUM_RESIDUAL_UT
    );
  }

  /** Without a gyroscope since the previous sample, the field is the only source of the heading. */
  private alignToField(observation: FieldObservation, sampleIntervalMs: number): void {
    this.fieldMonitor.addObservation(observation);
    this.primary.alignToField(
      observation,
      1 - Math.exp(-sampleIntervalMs / COMPASS_TIME_CONSTANT_MS),
    );
    this.alternative = null;
    this.alignmentTimestampMs = observation.timestampMs;
    this.startInterval(observation);
  }

  private startInterval(observation: FieldObservation): void {
    this.intervalStart = observation;
    this.intervalFieldSumUt = ZERO_VECTOR;
    this.intervalSampleCount = 0;
  }

  private computeMeanObservation(latest: FieldObservation): FieldObservation {
    const levelFieldUt = scaleVector(this.intervalFieldSumUt, 1 / this.intervalSampleCount);
    const deviceFieldUt = rotateVector(invertQuaternion(latest.deviceToLevel), levelFieldUt);
    return { ...latest, levelFieldUt, deviceFieldUt };
  }

  private createCorrection(observation: FieldObservation): HeadingCorrection {
    const { timestampMs, deviceToLevel } = observation;
    const rotation = multiplyQuaternions(
      deviceToLevel,
      invertQuaternion(this.intervalStart.deviceToLevel),
    );
    const priorVariationUt =
      INITIAL_VARIATION_UT *
      Math.exp((this.alignmentTimestampMs - timestampMs) / INITIAL_VARIATION_TIME_CONSTANT_MS);
    return {
      observation,
      intervalS: (timestampMs - this.intervalStart.timestampMs) / MS_PER_SECOND,
      // For a small angle, the rotation vector is twice the quaternion's vector part.
      turnRad: 2 * rotation.z,
      variationUt: Math.hypot(this.fieldMonitor.getVariationUt(), priorVariationUt),
    };
  }

  private updateHypotheses(correction: HeadingCorrection): void {
    const { primary, alternative } = this;
    primary.applyCorrection(correction);
    alternative?.applyCorrection(correction);
    const smallestResidualUt = Math.min(
      primary.getResidualUt(),
      alternative?.getResidualUt() ?? Infinity,
    );
    if (
      alternative !== null &&
      alternative.getEvidenceS() > primary.computeReplacementEvidenceS(alternative)
    ) {
      this.primary = alternative;
      this.alternative = primary;
    } else if (smallestResidualUt > MAXIMUM_RESIDUAL_UT) {
      this.alternative = new HeadingHypothesis(correction.observation);
    }
  }
}
