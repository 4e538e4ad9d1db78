import { normalizeSignedDegrees } from '../core/math/angles';
import type { Feedback } from './Feedback';

// Design values, chosen so that sensor noise causes no announcement while the user stands still.
const MINIMUM_TURN_CHANGE_DEG = 5;
const MINIMUM_DISTANCE_CHANGE_M = 3;
const MINIMUM_DISTANCE_CHANGE_RATIO = 0.1;

export interface SpokenGuidance {
  /** Equal for two values that differ at most in `turnDeg` and `distanceM`. */
  readonly stateKey: string;
  readonly turnDeg: number;
  readonly distanceM?: number;
  /** Called only for an announcement. */
  readonly formatText: () => string;
}

function isSignificantChange(announced: SpokenGuidance, current: SpokenGuidance): boolean {
  const announcedDistanceM = announced.distanceM ?? 0;
  const distanceThresholdM = Math.max(
    MINIMUM_DISTANCE_CHANGE_M,
    announcedDistanceM * MINIMUM_DISTANCE_CHANGE_RATIO,
  );
  return (
    current.stateKey !== announced.stateKey ||
    Math.abs(normalizeSignedDegrees(current.turnDeg - announced.turnDeg)) >=
      MINIMUM_TURN_CHANGE_DEG ||
    Math.abs((current.distanceM ?? 0) - announcedDistanceM) >= distanceThresholdM
  );
}

/** Decides when one changing instruction is announced. */
export class GuidanceAnnouncer {
  private announced: SpokenGuidance | null = null;

  constructor(private readonly feedback: Feedback) {}

  /** Call it for each update: a later call announces a change that the rate limit has dropped. */
  announceChange(guidance: SpokenGuidance): void {
    const isDue = this.announced === null || isSignificantChange(this.announced, guidance);
    if (
      isDue &&
      !this.feedback.isGuidanceRateLimited() &&
      this.feedback.announceGuidance(guidance.formatText())
    ) {
      this.announced = guidance;
    }
  }

  /** Bypasses the rate limit, for an event that the user would otherwise turn or walk past. */
  announceEvent(guidance: SpokenGuidance): void {
    this.feedback.announceEvent(guidance.formatText());
    this.announced = guidance;
  }
}
