import {
  type GuidanceReading,
  isSignificantChange,
} from '../../../../core/guidance/isSignificantChange';
import type { Runtime } from '../../../../runtime/Runtime';
import { describeTrailGuidance, getCheckpointName } from './describeTrailGuidance';
import type { Maneuver, TrailGuidance } from './TrailGuidance';

/** Equal for two maneuvers that differ only in their distance or angle. */
function createManeuverKey(maneuver: Maneuver): string {
  switch (maneuver.kind) {
    case 'turn':
      return `turn ${maneuver.side} ${isImmediate(maneuver)}`;
    case 'change_floor':
      return `change_floor ${maneuver.floorCount} ${isImmediate(maneuver)}`;
    default:
      return maneuver.kind;
  }
}

function isImmediate(maneuver: Maneuver): boolean {
  return 'distanceM' in maneuver && maneuver.distanceM === 0;
}

function getReading({
  maneuver,
  legDistanceM,
  isOnCourse,
  turnDeg,
}: TrailGuidance): GuidanceReading {
  return {
    distanceM: 'distanceM' in maneuver ? maneuver.distanceM : legDistanceM,
    turnDeg: isOnCourse ? 0 : (turnDeg ?? 0),
  };
}

/** Converts changes of the guidance to haptics and screen-reader announcements. */
export class GuidanceFeedback {
  private previous: TrailGuidance | null = null;
  private announced: TrailGuidance | null = null;

  constructor(private readonly runtime: Pick<Runtime, 'feedback' | 'localization'>) {}

  handleGuidance(guidance: TrailGuidance): void {
    const { previous } = this;
    const { feedback, localization } = this.runtime;
    this.previous = guidance;
    const passedCheckpoint =
      previous?.nextCheckpoint?.id === guidance.nextCheckpoint?.id
        ? null
        : previous?.nextCheckpoint;
    const hasNewManeuver =
      previous === null ||
      createManeuverKey(previous.maneuver) !== createManeuverKey(guidance.maneuver);

    if (hasNewManeuver && guidance.status === 'arrived') {
      feedback.playHaptic('longPulse');
      this.announceEvent(guidance);
    } else if (passedCheckpoint) {
      const name = getCheckpointName(passedCheckpoint, localization.getValue());
      feedback.playHaptic('pulse');
      this.announceEvent(guidance, localization.getValue().t('track.checkpoint.passed', { name }));
    } else if (
      hasNewManeuver &&
      (guidance.status === 'off_trail' || isImmediate(guidance.maneuver))
    ) {
      feedback.playHaptic('pulse');
      this.announceEvent(guidance);
    } else if (guidance.status !== 'arrived') {
      if (guidance.isOnCourse && !previous?.isOnCourse) {
        feedback.playHaptic('doublePulse');
      }
      this.announceChange(guidance);
    }
  }

  private announceEvent(guidance: TrailGuidance, prefix?: string): void {
    const text = describeTrailGuidance(guidance, this.runtime.localization.getValue());
    this.runtime.feedback.announceEvent(prefix === undefined ? text : `${prefix}. ${text}`);
    this.announced = guidance;
  }

  /** A change that the rate limit drops is announced by a later call. */
  private announceChange(guidance: TrailGuidance): void {
    const { announced } = this;
    const { feedback, localization } = this.runtime;
    const isDue =
      announced === null ||
      announced.isPositionUncertain !== guidance.isPositionUncertain ||
      createManeuverKey(announced.maneuver) !== createManeuverKey(guidance.maneuver) ||
      isSignificantChange(getReading(announced), getReading(guidance));
    if (
      isDue &&
      feedback.announceGuidance(describeTrailGuidance(guidance, localization.getValue()))
    ) {
      this.announced = guidance;
    }
  }
}
