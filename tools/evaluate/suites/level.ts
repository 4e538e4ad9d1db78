import path from 'node:path';

import { normalizeQuaternion, type Quaternion } from '../../../src/core/math/quaternion';
import { computeMean } from '../../../src/core/math/statistics';
import { computeNorm, type Vector3 } from '../../../src/core/math/vector3';
import { GravityAverager } from '../../../src/core/measure/GravityAverager';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import type { Figure } from '../../report/figures';
import { runOrientationFilter } from '../motion/orientationEstimators';
import type { TimedOrientation } from '../motion/parseSensorLog';
import { listRecordings, readSensorLog, readTruthOrientations } from '../motion/recordings';
import { scoreOrientations } from '../motion/scoreOrientations';
import type { SuiteContext } from '../SuiteContext';

const MAXIMUM_RMSE_DEG = 2;
const PHONE_GROUPS = [
  'viewed_undisturbed',
  'viewed_disturbed',
  'carried_undisturbed',
  'carried_disturbed',
];

/** The shortest rotation that takes `up` to the z axis. */
function convertUpToRotation(up: Vector3): Quaternion {
  return normalizeQuaternion({ x: up.y, y: -up.x, z: 0, w: computeNorm(up) + up.z });
}

/** As in the app: the mean acceleration at rest, and otherwise the orientation filter. */
function runLevel(samples: readonly MotionSample[]): TimedOrientation[] {
  const averager = new GravityAverager();
  const gravityByTimestamp = new Map<number, Vector3 | null>();
  for (const sample of samples) {
    averager.addSample(sample);
    gravityByTimestamp.set(sample.timestampMs, averager.getRestingGravityMps2());
  }
  return runOrientationFilter(samples, null, null).map((estimate) => {
    const gravityMps2 = gravityByTimestamp.get(estimate.timestampMs);
    return gravityMps2 ? { ...estimate, deviceToEnu: convertUpToRotation(gravityMps2) } : estimate;
  });
}

function scoreRecording(logPath: string): { levelRmseDeg: number; osRmseDeg: number } {
  const { motionSamples, osOrientations } = readSensorLog(logPath);
  const truthRows = readTruthOrientations(logPath);
  return {
    levelRmseDeg: scoreOrientations(runLevel(motionSamples), truthRows, 0).inclinationRmseDeg,
    osRmseDeg: scoreOrientations(osOrientations, truthRows, 0).inclinationRmseDeg,
  };
}

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  const recordings = listRecordings<{ group: string }>(path.join(dataDirectory, 'orientation'));
  return PHONE_GROUPS.flatMap((group) => {
    const scores = recordings
      .filter(({ truth }) => truth.group === group)
      .map(({ logPath }) => scoreRecording(logPath));
    const osRmseDeg = computeMean(scores.map((score) => score.osRmseDeg));
    return [
      {
        label: `${group} (${scores.length}): inclination RMSE`,
        value: computeMean(scores.map((score) => score.levelRmseDeg)),
        unit: 'deg',
        maximum: Math.min(MAXIMUM_RMSE_DEG, osRmseDeg),
      },
      { label: '  phone OS', value: osRmseDeg, unit: 'deg' },
    ];
  });
}
