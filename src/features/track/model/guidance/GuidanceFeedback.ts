import type { Localization } from '../../../../i18n/Localization';
import { GuidanceAnnouncer, type SpokenGuidance } from '../../../../runtime/GuidanceAnnouncer';
import type { Runtime } from '../../../../runtime/Runtime';
import { describeTrailGuidance, getCheckpointName } from './describeTrailGuidance';
import { isImmediate } from './selectManeuver';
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

function createSpokenGuidance(guidance: TrailGuidance, localization: Localization): SpokenGuidance {
  const { maneuver, legDistanceM, isOnCourse, status, turnDeg } = guidance;
  return {
    stateKey: `${createManeuverKey(maneuver)} ${status} ${turnDeg === null}`,
    turnDeg: isOnCourse ? 0 : (turnDeg ?? 0),
    distanceM: 'distanceM' in maneuver ? maneuver.distanceM : legDistanceM,
    formatText: () => describeTrailGuidance(guidance, localization),
  };
}

/** Converts changes of the guidance to haptics and screen-reader announcements. */
export class GuidanceFeedback {
  private previous: TrailGuidance | null = null;
  private readonly announcer: GuidanceAnnouncer;

  constructor(private readonly runtime: Pick<Runtime, 'feedback' | 'localization'>) {
    this.announcer = new GuidanceAnnouncer(runtime.feedback);
  }

  handleGuidance(guidance: TrailGuidance): void {
    const { announcer, previous } = this;
    const { feedback } = this.runtime;
    const { maneuver, nextCheckpoint, status } = guidance;
    if (guidance.isAmbiguous && previous !== null) {
      // The last instruction stands until the hypotheses agree on a new one.
      return;
    }
    const localization = this.runtime.localization.getValue();
    const spokenGuidance = createSpokenGuidance(guidance, localization);
    this.previous = guidance;
    const passedCheckpoint =
      previous?.nextCheckpoint?.id === nextCheckpoint?.id ? null : previous?.nextCheckpoint;
    const hasNewManeuver =
      previous === null || createManeuverKey(previous.maneuver) !== createManeuverKey(maneuver);

    if (status === 'arrived' && previous?.status !== 'arrived') {
      feedback.playHaptic('longPulse');
      announcer.announceEvent(spokenGuidance);
    } else if (passedCheckpoint) {
      const name = getCheckpointName(passedCheckpoint, localization);
      const text = `${localization.t('track.checkpoint.passed', { name })}. ${spokenGuidance.formatText()}`;
      feedback.playHaptic('pulse');
      announcer.announceEvent({ ...spokenGuidance, formatText: () => text });
    } else if (hasNewManeuver && (status === 'off_trail' || isImmediate(maneuver))) {
      feedback.playHaptic('pulse');
      announcer.announceEvent(spokenGuidance);
    } else if (status !== 'arrived') {
      if (guidance.isOnCourse && guidance.turnCertainty === 'exact' && !previous?.isOnCourse) {
        feedback.playHaptic('doublePulse');
      }
      announcer.announceChange(spokenGuidance);
    }
  }
}
