import { normalizeSignedDegrees } from '../../core/math/angles';
import type { AudioOutput, Voice } from '../../services/media/AudioOutput';
import type { Clock } from '../../services/system/time';
import { type ChangeThresholds, type GuidanceCue, isSignificantChange } from './GuidanceCue';

// Design values, each measured from the end of the previous utterance.
const MINIMUM_SILENCE_MS = 500;
/** The time for the user to turn and for the direction of travel to show it. */
const SILENCE_AFTER_TURN_MS = 3000;
const TURN_REMINDER_INTERVAL_MS = 6000;
const ON_COURSE_REMINDER_INTERVAL_MS = 60_000;

const SPEECH_THRESHOLDS: ChangeThresholds = { turnDeg: 20, distanceM: 10, distanceRatio: 0.25 };

/** Within 15 m, a sentence about the distance would delay the turn or the arrival that follows. */
const MINIMUM_SPOKEN_DISTANCE_M = 15;
/** A turn within 90° of the one just spoken is the same turn, which the user has yet to make. */
const SAME_TURN_TOLERANCE_DEG = 90;

/** An utterance that a call has interrupted may never report its end. */
const UTTERANCE_TIMEOUT_MS = 15_000;

/** Removes the changes that are not worth a sentence. */
function simplifyCue(cue: GuidanceCue): GuidanceCue {
  return {
    ...cue,
    turnDeg: cue.steering === null ? 0 : cue.turnDeg,
    distanceM: Math.max(cue.distanceM ?? 0, MINIMUM_SPOKEN_DISTANCE_M),
  };
}

/** The app's own voice. All speakers share it, so that each waits for the others' utterances. */
export class SpeechOutput {
  private startTimestampMs = -Infinity;

  constructor(
    private readonly audioOutput: AudioOutput,
    private readonly clock: Clock,
  ) {}

  isSpeaking(): boolean {
    const elapsedMs = this.clock.getMonotonicTimeMs() - this.startTimestampMs;
    return this.audioOutput.isSpeaking() && elapsedMs < UTTERANCE_TIMEOUT_MS;
  }

  speakText(text: string, voice: Voice): void {
    this.startTimestampMs = this.clock.getMonotonicTimeMs();
    this.audioOutput.speakText(text, voice);
  }
}

/** Decides when the app's own voice speaks. Unlike a screen reader, it finishes each sentence. */
export class GuidanceSpeaker {
  private spokenCue: GuidanceCue | null = null;
  private endTimestampMs = -Infinity;
  private reminderCount = 0;

  constructor(
    private readonly speechOutput: SpeechOutput,
    private readonly clock: Clock,
  ) {}

  /** Call it at least once a second. */
  speakChange(cue: GuidanceCue, voice: Voice): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    const silenceMs = nowMs - this.endTimestampMs;
    if (this.speechOutput.isSpeaking()) {
      this.endTimestampMs = nowMs;
    } else if (this.isChangeDue(cue, silenceMs)) {
      this.speakEvent(cue, voice);
    } else if (silenceMs >= this.selectReminderIntervalMs(cue)) {
      this.reminderCount += 1;
      this.speakCue(cue, voice);
    }
  }

  /** Interrupts the current utterance, unless `cue` would make the user turn twice. */
  speakEvent(cue: GuidanceCue, voice: Voice): void {
    const turnChangeDeg = normalizeSignedDegrees(cue.turnDeg - (this.spokenCue?.turnDeg ?? 0));
    const isSameTurn =
      cue.steering?.alignment === 'turn' && Math.abs(turnChangeDeg) < SAME_TURN_TOLERANCE_DEG;
    if (!(isSameTurn && this.isTurnInProgress())) {
      this.reminderCount = 0;
      this.speakCue(cue, voice);
    }
  }

  private isTurnInProgress(): boolean {
    const silenceMs = this.clock.getMonotonicTimeMs() - this.endTimestampMs;
    return this.spokenCue?.steering?.alignment === 'turn' && silenceMs < SILENCE_AFTER_TURN_MS;
  }

  private speakCue(cue: GuidanceCue, voice: Voice): void {
    this.spokenCue = cue;
    this.endTimestampMs = this.clock.getMonotonicTimeMs();
    this.speechOutput.speakText((cue.formatSpeech ?? cue.formatText)(), voice);
  }

  private isChangeDue(cue: GuidanceCue, silenceMs: number): boolean {
    const { spokenCue } = this;
    if (spokenCue === null) {
      return true;
    }
    return (
      silenceMs >= MINIMUM_SILENCE_MS &&
      !this.isTurnInProgress() &&
      isSignificantChange(simplifyCue(spokenCue), simplifyCue(cue), SPEECH_THRESHOLDS)
    );
  }

  /** The interval doubles with each reminder, so a user who has stopped is soon left alone. */
  private selectReminderIntervalMs({ steering }: GuidanceCue): number {
    if (steering === null) {
      return Infinity;
    }
    const intervalMs =
      steering.alignment === 'turn' ? TURN_REMINDER_INTERVAL_MS : ON_COURSE_REMINDER_INTERVAL_MS;
    return intervalMs * 2 ** this.reminderCount;
  }
}
