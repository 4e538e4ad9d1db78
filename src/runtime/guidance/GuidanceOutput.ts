import { synthesizeDirectionTone } from '../../core/guidance/directionTone';
import type { Steering } from '../../core/guidance/onCourse';
import { createEventEmitter, type EventStream } from '../../core/state/EventStream';
import { type Observable, subscribeWhile } from '../../core/state/Observable';
import type { Voice } from '../../services/media/AudioOutput';
import type { Services } from '../../services/Services';
import type { HapticPattern } from '../../services/system/Haptics';
import type { Settings } from '../../store/settings';
import type { Feedback } from '../Feedback';
import { GuidanceAnnouncer } from './GuidanceAnnouncer';
import type { GuidanceCue } from './GuidanceCue';
import { GuidanceSpeaker, SpeechOutput } from './GuidanceSpeaker';
import type { VoiceState } from './observeVoice';

// Design values. Each interval is 100 ms short of whole seconds, to absorb the jitter of `Ticker`.
const TURN_TONE_INTERVAL_MS = 900;
const ON_COURSE_TONE_INTERVAL_MS = 1900;
/** The longest pattern lasts 2.2 s on a locked iPhone. */
const MINIMUM_TURN_VIBRATION_INTERVAL_MS = 2900;
const TURN_VIBRATION_REPEAT_INTERVAL_MS = 5900;
/** A vibration gives no angle, so the user would overshoot a smaller turn. */
const MINIMUM_VIBRATED_TURN_DEG = 20;

interface Dependencies {
  readonly services: Pick<Services, 'audioOutput' | 'clock' | 'screenReader'>;
  readonly feedback: Feedback;
  readonly settings: Observable<Settings>;
  readonly isForeground: Observable<boolean>;
  readonly voice: Observable<VoiceState>;
}

function selectTurnPattern(steering: Steering | null): HapticPattern | null {
  if (steering?.alignment !== 'turn' || Math.abs(steering.turnDeg) < MINIMUM_VIBRATED_TURN_DEG) {
    return null;
  }
  return steering.turnDeg < 0 ? 'turnLeft' : 'turnRight';
}

function selectSteeringPattern(steering: Steering | null): HapticPattern | null {
  return steering?.alignment === 'onCourse' ? 'doublePulse' : selectTurnPattern(steering);
}

/** Converts the cues of one guidance to speech or announcements, tones and vibrations. */
export class GuidanceChannel {
  private readonly announcer: GuidanceAnnouncer;
  private readonly speaker: GuidanceSpeaker;
  private toneTimestampMs = -Infinity;
  private vibrationTimestampMs = -Infinity;
  /** The pattern that has been played for the current alignment. */
  private playedPattern: HapticPattern | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly openChannels: Set<GuidanceChannel>,
    speechOutput: SpeechOutput,
    private readonly onArrival: () => void,
  ) {
    const { feedback, services } = dependencies;
    this.announcer = new GuidanceAnnouncer(feedback);
    this.speaker = new GuidanceSpeaker(speechOutput, services.clock);
  }

  /** Call it at least once a second. The channel decides which outputs are due. */
  reportCue(cue: GuidanceCue): void {
    if (this.isMuted()) {
      return;
    }
    this.playVibration(cue.steering);
    this.playTone(cue.steering);
    const voice = this.selectVoice();
    if (voice === null) {
      this.announcer.announceChange(cue);
    } else {
      this.speaker.speakChange(cue, voice);
    }
  }

  /**
   * For a moment that the user must not miss, such as a turn. A newer channel mutes it only if
   * `cue` has a direction. `pattern` defaults to that of the turn, or else to a pulse.
   */
  reportEvent(cue: GuidanceCue, pattern = selectTurnPattern(cue.steering) ?? 'pulse'): void {
    if (this.isMuted() && cue.steering !== null) {
      return;
    }
    this.playPattern(pattern);
    // The pattern of the steering would otherwise follow at once.
    this.playedPattern = selectSteeringPattern(cue.steering);
    const voice = this.selectVoice();
    if (voice === null) {
      this.announcer.announceEvent(cue);
    } else {
      this.speaker.speakEvent(cue, voice);
    }
  }

  reportArrival(cue: GuidanceCue): void {
    this.reportEvent(cue, 'longPulse');
    if (!this.isMuted()) {
      this.onArrival();
    }
  }

  /**
   * Confirms at once, because a user who turns on the spot is past the course within a second. Has
   * no effect if no other cue has followed the last confirmation.
   */
  confirmCourse(cue: GuidanceCue): void {
    if (this.playedPattern !== 'doublePulse') {
      this.reportEvent(cue, 'doublePulse');
    }
  }

  closeChannel(): void {
    this.openChannels.delete(this);
  }

  private isMuted(): boolean {
    return Array.from(this.openChannels).at(-1) !== this;
  }

  private getTimeMs(): number {
    return this.dependencies.services.clock.getMonotonicTimeMs();
  }

  /** Null leaves the text to the screen reader, which speaks only for a visible app. */
  private selectVoice(): Voice | null {
    const { isForeground, services, settings } = this.dependencies;
    const voice = this.dependencies.voice.getValue();
    const isScreenReaderAudible = services.screenReader.isRunning() && isForeground.getValue();
    const isEnabled = settings.getValue().speaksDirections && !isScreenReaderAudible;
    return isEnabled && typeof voice === 'object' ? voice : null;
  }

  private playPattern(pattern: HapticPattern): void {
    this.playedPattern = pattern;
    this.vibrationTimestampMs = this.getTimeMs();
    this.dependencies.feedback.playHaptic(pattern);
  }

  private playVibration(steering: Steering | null): void {
    const pattern = selectSteeringPattern(steering);
    if (pattern !== null && this.isPatternDue(pattern)) {
      this.playPattern(pattern);
    } else if (pattern !== this.playedPattern && steering?.alignment !== 'roughlyOnCourse') {
      this.playedPattern = null;
    }
  }

  /** The course is confirmed once. A turn is repeated while the screen cannot show it. */
  private isPatternDue(pattern: HapticPattern): boolean {
    const elapsedMs = this.getTimeMs() - this.vibrationTimestampMs;
    const isNew = pattern !== this.playedPattern;
    if (pattern === 'doublePulse') {
      return isNew;
    }
    return isNew
      ? elapsedMs >= MINIMUM_TURN_VIBRATION_INTERVAL_MS
      : elapsedMs >= TURN_VIBRATION_REPEAT_INTERVAL_MS &&
          !this.dependencies.isForeground.getValue();
  }

  private playTone(steering: Steering | null): void {
    const { services, settings } = this.dependencies;
    if (steering === null || !settings.getValue().playsDirectionTone) {
      return;
    }
    const intervalMs =
      steering.alignment === 'turn' ? TURN_TONE_INTERVAL_MS : ON_COURSE_TONE_INTERVAL_MS;
    if (this.getTimeMs() - this.toneTimestampMs >= intervalMs) {
      this.toneTimestampMs = this.getTimeMs();
      services.audioOutput.playSamples(synthesizeDirectionTone(steering));
    }
  }
}

/** The non-visual output of Navigate, the bearing lock, Return and Follow. */
export class GuidanceOutput {
  readonly voice: Observable<VoiceState>;
  private readonly arrivalEmitter = createEventEmitter<void>();
  /** Emits when the guidance that mutes all others has reached its destination. */
  readonly arrivals: EventStream<void> = this.arrivalEmitter;
  private readonly openChannels = new Set<GuidanceChannel>();
  private readonly speechOutput: SpeechOutput;

  constructor(private readonly dependencies: Dependencies) {
    const { services, settings, voice } = dependencies;
    this.voice = voice;
    this.speechOutput = new SpeechOutput(services.audioOutput, services.clock);
    subscribeWhile(settings, ({ speaksDirections }) => speaksDirections, voice.retainSource);
  }

  /** Mutes the cues of earlier channels until it is closed, so that the user gets one direction. */
  openChannel(): GuidanceChannel {
    const channel = new GuidanceChannel(
      this.dependencies,
      this.openChannels,
      this.speechOutput,
      this.arrivalEmitter.emitEvent,
    );
    this.openChannels.add(channel);
    return channel;
  }
}
