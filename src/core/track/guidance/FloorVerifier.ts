import { getLevelHeightM, type RouteLayout } from './RouteLayout';
import type { Match } from './RouteMatcher';
import { getTransition } from './Transition';

/** An interval in which the user's height did not change. */
interface LevelInterval {
  readonly startUnixTimeMs: number;
  readonly heightM: number;
  errorSumM: number;
  sampleCount: number;
}

// The thresholds are design choices.
// A walk on a ramp of 10%, the slowest floor change, climbs more than 0.6 m in 7 s.
const MAXIMUM_LEVEL_CHANGE_M = 0.6;
const MINIMUM_LEVEL_DURATION_MS = 7000;
/** Noise and weather leave less than this between two measurements of one floor. */
const MAXIMUM_FLOOR_ERROR_M = 0.8;
/** The lowest floors are 2.5 m apart, so a smaller error is not another floor. */
const MINIMUM_OTHER_FLOOR_ERROR_M = 2.2;

/** Returns the user's height above the nearer of their level and the next one. */
function computeFloorErrorM(layout: RouteLayout, match: Match): number {
  const { level, progressM, heightErrorM, status, isOnWrongFloor } = match;
  const exit = getTransition(layout, level.index);
  const userHeightM = getLevelHeightM(layout, level, progressM) + heightErrorM;
  const nextErrorM = exit === null ? Infinity : userHeightM - exit.startHeightM - exit.riseM;
  if (Math.abs(nextErrorM) < Math.abs(heightErrorM)) {
    return nextErrorM;
  }
  const canBeTerrain = level.outdoorSection !== null && !(isOnWrongFloor && status === 'on_trail');
  return canBeTerrain ? 0 : heightErrorM;
}

/**
 * Detects a barometer that cannot count floors. Nobody stays between two floors, so such a height
 * shows a pressure step on the way out or on the way back, and either floor can be the right one.
 */
export class FloorVerifier {
  private interval: LevelInterval | null = null;
  private isUncertain = false;

  /** Returns whether the floor is uncertain. That lasts until a fix or `clearUncertainty`. */
  addMatch(layout: RouteLayout, match: Match, heightM: number, unixTimeMs: number): boolean {
    if (!layout.hasHeights || match.isAnchored || match.isLost) {
      this.clearUncertainty();
      return false;
    }
    if (
      this.interval === null ||
      Math.abs(heightM - this.interval.heightM) > MAXIMUM_LEVEL_CHANGE_M
    ) {
      this.interval = { startUnixTimeMs: unixTimeMs, heightM, errorSumM: 0, sampleCount: 0 };
    }
    const { interval } = this;
    interval.errorSumM += computeFloorErrorM(layout, match);
    interval.sampleCount++;
    const errorM = Math.abs(interval.errorSumM / interval.sampleCount);
    this.isUncertain ||=
      unixTimeMs - interval.startUnixTimeMs >= MINIMUM_LEVEL_DURATION_MS &&
      errorM > MAXIMUM_FLOOR_ERROR_M &&
      errorM < MINIMUM_OTHER_FLOOR_ERROR_M;
    return this.isUncertain;
  }

  clearUncertainty(): void {
    this.interval = null;
    this.isUncertain = false;
  }
}
