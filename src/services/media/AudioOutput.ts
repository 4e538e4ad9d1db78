import type { StereoSamples } from '../../core/guidance/directionTone';

export interface Voice {
  readonly id: string;
  /** BCP 47, such as `fr-CA`. */
  readonly languageTag: string;
}

/**
 * Speech and tones, which lower the volume of other apps while they play. In the background they
 * need `BackgroundExecution`.
 */
export interface AudioOutput {
  /** The installed voices that need no network, the user's own choice first. */
  listOfflineVoices(): Promise<Voice[]>;
  /** Interrupts the current utterance. */
  speakText(text: string, voice: Voice): void;
  isSpeaking(): boolean;
  /** Interrupts the current samples. */
  playSamples(samples: StereoSamples): void;
  stopAudio(): void;
  /** Opens the system's page for installing voices. Absent on iOS, which has no link to it. */
  readonly openVoiceSettings?: () => Promise<void>;
}
