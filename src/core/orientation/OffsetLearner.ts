import { toRadians } from '../math/angles';
import { type LinearEquation, solveLeastSquares } from '../math/leastSquares';
import { computeRotationAngleRad, invertQuaternion, rotateVector } from '../math/quaternion';
import { computeRootMeanSquare } from '../math/statistics';
import {
  addVectors,
  computeCentroid,
  computeDotProduct,
  computeNorm,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import { computeFieldMismatchUt } from './ExpectedField';
import type { FieldObservation } from './FieldMonitor';

const AXES: readonly Vector3[] = [
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 1, z: 0 },
  { x: 0, y: 0, z: 1 },
];

// Parameters were chosen on the evaluation recordings (docs/accuracy/orientation.md).
// An observation is kept only after a rotation, so a phone at rest causes no fit.
const MINIMUM_OBSERVATION_INTERVAL_MS = 200;
const MINIMUM_OBSERVATION_ROTATION_DEG = 8;
const WINDOW_OBSERVATION_COUNT = 16;
const OBSERVATIONS_PER_FIT = 4;
/** Within 30 s the level frame drifts by a few degrees at most. */
const MAXIMUM_WINDOW_DURATION_MS = 30_000;
/** A steady turn through 105° has a spread of 0.7. */
const MINIMUM_ROTATION_SPREAD = 0.7;
/** Relative to one field component. The prior fixes the offset along the axis of a plain turn. */
const OFFSET_PRIOR_WEIGHT = 0.5;
const MAXIMUM_FIT_RESIDUAL_UT = 3;
const MAXIMUM_FIT_MISMATCH_UT = 15;

/**
 * In the level frame, the true field is constant and the offset rotates with the device. Returns
 * equations for the error of `priorOffsetUt`. Subtracting the means eliminates the true field.
 */
function createOffsetEquations(
  observations: readonly FieldObservation[],
  priorOffsetUt: Vector3,
): LinearEquation[] {
  return AXES.flatMap((levelAxis) => {
    const deviceAxes = observations.map(({ deviceToLevel }) =>
      rotateVector(invertQuaternion(deviceToLevel), levelAxis),
    );
    const meanDeviceAxis = computeCentroid(deviceAxes);
    return observations.map(({ deviceFieldUt }, index) => {
      const { x, y, z } = subtractVectors(deviceAxes[index], meanDeviceAxis);
      const fieldUt = subtractVectors(deviceFieldUt, priorOffsetUt);
      return { coefficients: [x, y, z], value: computeDotProduct(deviceAxes[index], fieldUt) };
    });
  });
}

/** Returns the root mean square distance of `vectors` from their mean. */
function computeSpread(vectors: readonly Vector3[]): number {
  const mean = computeCentroid(vectors);
  return computeRootMeanSquare(vectors.map((vector) => computeNorm(subtractVectors(vector, mean))));
}

function computeRotationSpread(observations: readonly FieldObservation[]): number {
  return Math.hypot(
    ...AXES.map((axis) =>
      computeSpread(observations.map(({ deviceToLevel }) => rotateVector(deviceToLevel, axis))),
    ),
  );
}

function fitOffsetUt(
  observations: readonly FieldObservation[],
  priorOffsetUt: Vector3,
): Vector3 | null {
  const priorEquations = AXES.map(({ x, y, z }) => ({
    coefficients: [x, y, z].map((component) => OFFSET_PRIOR_WEIGHT * component),
    value: 0,
  }));
  const errorUt = solveLeastSquares([
    ...createOffsetEquations(observations, priorOffsetUt),
    ...priorEquations,
  ]);
  return errorUt && addVectors(priorOffsetUt, { x: errorUt[0], y: errorUt[1], z: errorUt[2] });
}

/** Whether removing `offsetUt` leaves a steady field that resembles the geomagnetic one. */
function isOffsetPlausible(observations: readonly FieldObservation[], offsetUt: Vector3): boolean {
  const levelFieldsUt = observations.map(({ deviceToLevel, deviceFieldUt }) =>
    rotateVector(deviceToLevel, subtractVectors(deviceFieldUt, offsetUt)),
  );
  const mismatchUt = computeFieldMismatchUt(
    computeCentroid(levelFieldsUt),
    observations[0].expectedEnuUt,
  );
  return (
    computeSpread(levelFieldsUt) <= MAXIMUM_FIT_RESIDUAL_UT && mismatchUt <= MAXIMUM_FIT_MISMATCH_UT
  );
}

/**
 * Learns the magnetometer's hard-iron offset from ordinary motion. The gyroscope supplies the
 * rotation, so one turn in a steady field is enough, where an ellipsoid fit needs a figure eight.
 */
export class OffsetLearner {
  /** Oldest first. All have the same level frame. */
  private observations: FieldObservation[] = [];
  private timestampMs = -Infinity;

  isObservationDue(timestampMs: number): boolean {
    return Math.abs(timestampMs - this.timestampMs) >= MINIMUM_OBSERVATION_INTERVAL_MS;
  }

  /** `observation` holds an uncalibrated field. Returns an offset if the latest rotation gives one. */
  addObservation(observation: FieldObservation, priorOffsetUt: Vector3): Vector3 | null {
    const { timestampMs, integrationDurationMs, deviceToLevel } = observation;
    this.timestampMs = timestampMs;
    const previous = this.observations.at(-1);
    if (
      previous !== undefined &&
      computeRotationAngleRad(previous.deviceToLevel, deviceToLevel) <
        toRadians(MINIMUM_OBSERVATION_ROTATION_DEG)
    ) {
      return null;
    }
    const startMs = timestampMs - Math.min(integrationDurationMs, MAXIMUM_WINDOW_DURATION_MS);
    const observations = [...this.observations, observation].filter(
      (entry) => entry.timestampMs >= startMs,
    );
    const isComplete = observations.length >= WINDOW_OBSERVATION_COUNT;
    this.observations = isComplete ? observations.slice(OBSERVATIONS_PER_FIT) : observations;
    if (!isComplete || computeRotationSpread(observations) < MINIMUM_ROTATION_SPREAD) {
      return null;
    }
    const offsetUt = fitOffsetUt(observations, priorOffsetUt);
    return offsetUt !== null && isOffsetPlausible(observations, offsetUt) ? offsetUt : null;
  }
}
