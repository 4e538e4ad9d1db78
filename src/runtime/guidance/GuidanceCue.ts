import type { Steering } from '../../core/guidance/onCourse';
import { normalizeSignedDegrees } from '../../core/math/angles';

export interface SpokenGuidance {
  /** Equal for two values that differ at most in `turnDeg` and `distanceM`. */
  readonly stateKey: string;
  readonly turnDeg: number;
  readonly distanceM?: number;
  /** Called only for an announcement. */
  readonly formatText: () => string;
}

/** One moment of walking guidance, for a user who does not look at the screen. */
export interface GuidanceCue extends SpokenGuidance {
  /** Null while there is no direction to give, which silences the tone. */
  readonly steering: Steering | null;
  /** The text for the app's own voice, with the instruction first. Defaults to `formatText`. */
  readonly formatSpeech?: () => string;
}

/** The smallest changes that are spoken. A distance must exceed both of its thresholds. */
export interface ChangeThresholds {
  readonly turnDeg: number;
  readonly distanceM: number;
  readonly distanceRatio: number;
}

export function isSignificantChange(
  previous: SpokenGuidance,
  current: SpokenGuidance,
  { turnDeg, distanceM, distanceRatio }: ChangeThresholds,
): boolean {
  const previousDistanceM = previous.distanceM ?? 0;
  const distanceThresholdM = Math.max(distanceM, previousDistanceM * distanceRatio);
  return (
    current.stateKey !== previous.stateKey ||
    Math.abs(normalizeSignedDegrees(current.turnDeg - previous.turnDeg)) >= turnDeg ||
    Math.abs((current.distanceM ?? 0) - previousDistanceM) >= distanceThresholdM
  );
}
