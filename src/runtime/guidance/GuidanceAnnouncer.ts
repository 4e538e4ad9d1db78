import type { Feedback } from '../Feedback';
import { type ChangeThresholds, isSignificantChange, type SpokenGuidance } from './GuidanceCue';

/** Design values, chosen so that sensor noise causes no announcement while the user stands still. */
const THRESHOLDS: ChangeThresholds = { turnDeg: 5, distanceM: 3, distanceRatio: 0.1 };

/** Decides when one changing instruction is announced to a screen reader. */
export class GuidanceAnnouncer {
  private announced: SpokenGuidance | null = null;

  constructor(private readonly feedback: Feedback) {}

  /** Call it for each update: a later call announces a change that the rate limit has dropped. */
  announceChange(guidance: SpokenGuidance): void {
    const isDue =
      this.announced === null || isSignificantChange(this.announced, guidance, THRESHOLDS);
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
