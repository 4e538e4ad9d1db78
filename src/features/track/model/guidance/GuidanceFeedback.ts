import { classifyAlignment, type Steering } from '../../../../core/guidance/onCourse';
import { MINIMUM_FLOOR_CHANGE_M } from '../../../../core/track/elevators';
import type { Localization } from '../../../../i18n/Localization';
import { formatSteeringSpeech } from '../../../../runtime/destinations/describeTurn';
import type { GuidanceCue } from '../../../../runtime/guidance/GuidanceCue';
import type { GuidanceChannel } from '../../../../runtime/guidance/GuidanceOutput';
import type { Runtime } from '../../../../runtime/Runtime';
import {
  describeManeuver,
  describeTrailGuidance,
  getCheckpointName,
} from './describeTrailGuidance';
import { isImmediate } from './selectManeuver';
import type { Maneuver, TrailGuidance } from './TrailGuidance';

/** Floors can be lower than the setting, so a climb of one can leave the count unchanged. */
function hasClimbedFloor(announced: TrailGuidance | null, guidance: TrailGuidance): boolean {
  const [announcedM, remainingM] = [announced, guidance].map(
    (value) => value?.nextFloorChange?.heightChangeM ?? NaN,
  );
  return (
    guidance.maneuver.kind === 'change_floor' &&
    Math.abs(remainingM - announcedM) >= MINIMUM_FLOOR_CHANGE_M
  );
}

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

/** Null where the user should search or change floors instead of walking in a direction. */
function selectSteering({
  maneuver,
  turnDeg,
  isOnCourse,
  turnCertainty,
}: TrailGuidance): Steering | null {
  const isAtFloorChange = maneuver.kind === 'change_floor' && isImmediate(maneuver);
  return turnDeg === null ||
    isAtFloorChange ||
    ['arrive', 'locate', 'find_floor'].includes(maneuver.kind)
    ? null
    : { turnDeg, alignment: classifyAlignment(isOnCourse, turnCertainty) };
}

function formatRejoinSpeech(guidance: TrailGuidance, localization: Localization): string {
  const instruction = formatSteeringSpeech(selectSteering(guidance), localization);
  return `${instruction}. ${describeManeuver(guidance, localization, 'spokenText')}`;
}

function createCue(guidance: TrailGuidance, localization: Localization): GuidanceCue {
  const { maneuver, legDistanceM, isOnCourse, status, turnDeg } = guidance;
  const distanceM = 'distanceM' in maneuver ? maneuver.distanceM : legDistanceM;
  return {
    steering: selectSteering(guidance),
    stateKey: `${createManeuverKey(maneuver)} ${status} ${turnDeg === null}`,
    turnDeg: isOnCourse ? 0 : (turnDeg ?? 0),
    distanceM: maneuver.kind === 'arrive' ? 0 : distanceM,
    formatText: () => describeTrailGuidance(guidance, localization),
    formatSpeech:
      maneuver.kind === 'rejoin' ? () => formatRejoinSpeech(guidance, localization) : undefined,
  };
}

/** Converts changes of the guidance to the cues and events of `channel`. */
export class GuidanceFeedback {
  private previous: TrailGuidance | null = null;
  /** The guidance at the start of the current maneuver, or at its last repetition. */
  private announced: TrailGuidance | null = null;

  constructor(
    private readonly runtime: Pick<Runtime, 'localization'>,
    private readonly channel: GuidanceChannel,
  ) {}

  handleGuidance(guidance: TrailGuidance): void {
    const { channel, previous } = this;
    const { maneuver, nextCheckpoint, status } = guidance;
    if (guidance.isAmbiguous && previous !== null) {
      // The last instruction stands until the hypotheses agree on a new one.
      return;
    }
    const localization = this.runtime.localization.getValue();
    const cue = createCue(guidance, localization);
    this.previous = guidance;
    const passedCheckpoint =
      previous?.nextCheckpoint?.id === nextCheckpoint?.id ? null : previous?.nextCheckpoint;
    const hasNewManeuver =
      previous === null ||
      createManeuverKey(previous.maneuver) !== createManeuverKey(maneuver) ||
      hasClimbedFloor(this.announced, guidance);
    this.announced = hasNewManeuver ? guidance : this.announced;

    if (status === 'arrived' && previous?.status !== 'arrived') {
      channel.reportArrival(cue);
    } else if (passedCheckpoint) {
      const name = getCheckpointName(passedCheckpoint, localization);
      const text = `${localization.t('track.checkpoint.passed', { name })}. ${cue.formatText()}`;
      channel.reportEvent({ ...cue, formatText: () => text }, 'pulse');
    } else if (hasNewManeuver && (status === 'off_trail' || isImmediate(maneuver))) {
      channel.reportEvent(cue);
    } else if (status !== 'arrived') {
      channel.reportCue(cue);
    }
  }
}
