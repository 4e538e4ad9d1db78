import { computeSeparationDeg } from '../astronomy/frames';
import { type CourseTolerance, isWithinCourseTolerance } from '../guidance/onCourse';
import { normalizeSignedDegrees, toRadians } from '../math/angles';
import { convertAnglesToDirection, type ViewAngles } from './viewRotation';

/** Hysteresis: an object is found within 3° and stays found up to 5°, despite hand tremor. */
const FOUND_TOLERANCE: CourseTolerance = { enterDeg: 3, exitDeg: 5 };

export type AimInstruction = 'left' | 'right' | 'higher' | 'lower' | 'found';

export interface Aim {
  readonly instruction: AimInstruction;
  readonly separationDeg: number;
}

/** The movement, a turn or a tilt, that brings `view` closest to `target`. */
export function computeAim(view: ViewAngles, target: ViewAngles, wasFound: boolean): Aim {
  const separationDeg = computeSeparationDeg(
    convertAnglesToDirection(view),
    convertAnglesToDirection(target),
  );
  if (isWithinCourseTolerance(separationDeg, wasFound, FOUND_TOLERANCE)) {
    return { instruction: 'found', separationDeg };
  }
  const turnDeg = normalizeSignedDegrees(target.azimuthDeg - view.azimuthDeg);
  const tiltDeg = target.altitudeDeg - view.altitudeDeg;
  const turnArcDeg = Math.abs(turnDeg) * Math.cos(toRadians(view.altitudeDeg));
  if (turnArcDeg > Math.abs(tiltDeg)) {
    return { instruction: turnDeg > 0 ? 'right' : 'left', separationDeg };
  }
  return { instruction: tiltDeg > 0 ? 'higher' : 'lower', separationDeg };
}
