import path from 'node:path';

import { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import type { CameraPose } from '../../../src/core/dead-reckoning/CameraOdometer';
import { normalizeSignedDegrees } from '../../../src/core/math/angles';
import {
  computeLengthM,
  computePlaneBearingDeg,
  subtractPlaneVectors,
} from '../../../src/core/math/planeVector';
import {
  createAxisRotation,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../../../src/core/math/quaternion';
import { computeMedian, computePercentile } from '../../../src/core/math/statistics';
import { addVectors, scaleVector, ZERO_VECTOR } from '../../../src/core/math/vector3';
import type { MotionBatch } from '../../../src/core/orientation/OrientationFilter';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { Figure } from '../../report/figures';
import { getNumber, readCsv } from '../readCsv';
import { detectSteps, estimateWalk } from './estimateWalk';
import { parseOrientationRow } from './parseSensorLog';
import { listRecordings, readSensorLog, type Recording } from './recordings';
import { createMotionBatches, type Site } from './replayMotion';
import { runCalibrationSession } from './runCalibrationSession';
import { interpolatePosition, scoreWalk, type TimedPosition } from './scoreWalk';

interface CaptureTruth extends Site {
  readonly group: string;
  readonly carry_position?: string;
  readonly calibration_log?: string;
}

interface CapturedPose extends TimedPosition {
  readonly deviceToEnu: Quaternion;
}

interface CapturedWalk {
  readonly truth: CaptureTruth;
  readonly batches: readonly MotionBatch[];
  readonly poses: readonly CapturedPose[];
}

const HALF_STRIDE_S = 0.6;
/** A shorter stride has no defined direction. */
const MINIMUM_STRIDE_LENGTH_M = 0.4;
/** One waypoint a second, at the 10 Hz of the truth. */
const POSES_PER_WAYPOINT = 10;

// The degradation that turns motion capture into simulated camera poses.
const ENU_TO_Y_UP = createAxisRotation({ x: 1, y: 0, z: 0 }, -Math.PI / 2);
const SCALE_FACTOR = 1.03;
const POSITION_NOISE_M = 0.01;
const RELOCALISATION_INTERVAL_S = 15;
const RELOCALISATION_JUMP_M = 2;
const RELOCALISATION_YAW_RAD = 0.5;
const TRACKING_LOSS_INTERVAL_S = 40;
const TRACKING_LOSS_DURATION_S = 3;

function readCapturedWalk(
  { logPath, truth }: Recording<CaptureTruth>,
  dataDirectory: string,
): CapturedWalk {
  const calibrationSamples =
    truth.calibration_log === undefined
      ? []
      : readSensorLog(path.join(dataDirectory, truth.calibration_log)).motionSamples;
  const calibration = runCalibrationSession(calibrationSamples)?.calibration;
  const poses = readCsv(logPath.replace(/\.csv\.gz$/, '.truth.csv.gz'))
    .map((row) => ({
      timestampS: getNumber(row, 'timestamp_s'),
      eastM: getNumber(row, 'east_m'),
      northM: getNumber(row, 'north_m'),
      deviceToEnu: parseOrientationRow(row).deviceToEnu,
    }))
    .filter((pose) => Number.isFinite(pose.eastM + pose.northM));
  return {
    truth,
    poses,
    batches: createMotionBatches(readSensorLog(logPath).motionSamples, truth, calibration),
  };
}

function computeCourseErrorsDeg({ truth, batches, poses }: CapturedWalk): number[] {
  return detectSteps(batches).flatMap(({ timestampMs, magneticCourseDeg }) => {
    const stride = subtractPlaneVectors(
      interpolatePosition(poses, timestampMs / MS_PER_SECOND + HALF_STRIDE_S),
      interpolatePosition(poses, timestampMs / MS_PER_SECOND - HALF_STRIDE_S),
    );
    const errorDeg =
      magneticCourseDeg + (truth.declination_deg ?? 0) - computePlaneBearingDeg(stride);
    return computeLengthM(stride) < MINIMUM_STRIDE_LENGTH_M
      ? []
      : Math.abs(normalizeSignedDegrees(errorDeg));
  });
}

function simulateCameraPoses(poses: readonly CapturedPose[]): CameraPose[] {
  const noise = new NoiseGenerator(1);
  let enuToWorld = ENU_TO_Y_UP;
  let worldOffsetM = ZERO_VECTOR;
  let nextRelocalisationS = 0;
  return poses
    .filter(
      ({ timestampS }) =>
        timestampS % TRACKING_LOSS_INTERVAL_S < TRACKING_LOSS_INTERVAL_S - TRACKING_LOSS_DURATION_S,
    )
    .map(({ timestampS, eastM, northM, deviceToEnu }) => {
      if (timestampS >= nextRelocalisationS) {
        const yaw = createAxisRotation(
          { x: 0, y: 1, z: 0 },
          noise.generateScalar(RELOCALISATION_YAW_RAD),
        );
        enuToWorld = multiplyQuaternions(yaw, enuToWorld);
        worldOffsetM = addVectors(worldOffsetM, noise.generateVector(RELOCALISATION_JUMP_M));
        nextRelocalisationS += RELOCALISATION_INTERVAL_S;
      }
      const worldM = scaleVector(
        rotateVector(enuToWorld, { x: eastM, y: northM, z: 0 }),
        SCALE_FACTOR,
      );
      return {
        timestampMs: timestampS * MS_PER_SECOND,
        positionM: [worldM, worldOffsetM, noise.generateVector(POSITION_NOISE_M)].reduce(
          addVectors,
        ),
        cameraToWorld: multiplyQuaternions(enuToWorld, deviceToEnu),
      };
    });
}

function computePositionErrorsM(
  { truth, batches, poses }: CapturedWalk,
  usesCamera: boolean,
): number[] {
  const estimates = estimateWalk(batches, truth, usesCamera ? simulateCameraPoses(poses) : []);
  const waypoints = poses.filter((_, index) => index % POSES_PER_WAYPOINT === 0);
  return scoreWalk(estimates, waypoints).map((error) => error.errorM);
}

function createPercentileFigures(label: string, values: readonly number[], unit: string): Figure[] {
  return values.length === 0
    ? []
    : [
        { label: `${label} p50`, value: computeMedian(values), unit },
        { label: `${label} p95`, value: computePercentile(values, 95), unit },
      ];
}

/** Returns figures without targets from the motion-capture logs: course and camera aid. */
export function evaluateCapturedWalks(dataDirectory: string): Figure[] {
  const recordings = listRecordings<CaptureTruth>(path.join(dataDirectory, 'orientation')).filter(
    ({ truth }) => /^(viewed|carried)_/.test(truth.group),
  );
  const carryModes = [...new Set(recordings.map(({ truth }) => truth.carry_position))].sort();
  return carryModes.flatMap((carryMode) => {
    const walks = recordings
      .filter(({ truth }) => truth.carry_position === carryMode)
      .map((recording) => readCapturedWalk(recording, dataDirectory));
    const viewedWalks = walks.filter(({ truth }) => truth.group.startsWith('viewed_'));
    const label = `motion capture, ${carryMode} (${walks.length}):`;
    return [
      ...createPercentileFigures(
        `${label} course error`,
        walks.flatMap(computeCourseErrorsDeg),
        'deg',
      ),
      ...[false, true].flatMap((usesCamera) =>
        createPercentileFigures(
          `${label} error with ${usesCamera ? 'simulated camera' : 'steps alone'}`,
          viewedWalks.flatMap((walk) => computePositionErrorsM(walk, usesCamera)),
          'm',
        ),
      ),
    ];
  });
}
