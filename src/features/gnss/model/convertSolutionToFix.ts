import type { Solution } from '../../../core/gnss/model/Solution';
import { normalizeDegrees, toDegrees } from '../../../core/math/angles';
import type { PreciseFix } from '../../../runtime/position/PositionState';

/** Below this speed, the direction of the velocity is mostly noise. */
const MINIMUM_COURSE_SPEED_MPS = 0.5;

export function convertSolutionToFix(solution: Solution, timestampMs: number): PreciseFix {
  const { position, fixType, accuracyM, verticalAccuracyM } = solution;
  const { x: eastMps, y: northMps } = solution.velocityEnuMps;
  const speedMps = Math.hypot(eastMps, northMps);
  const courseDeg = normalizeDegrees(toDegrees(Math.atan2(eastMps, northMps)));
  return {
    ...position,
    timestampMs,
    fixType,
    accuracyM,
    verticalAccuracyM,
    speedMps,
    courseDeg: speedMps >= MINIMUM_COURSE_SPEED_MPS ? courseDeg : null,
    courseAccuracyDeg: null,
  };
}
