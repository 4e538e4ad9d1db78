import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeVoice = {
  id: string;
  languageTag: string;
  /** The voice that the system uses for its language. */
  isDefault: boolean;
  isInstalled: boolean;
  needsNetwork: boolean;
};

/** Other apps' audio is ducked from the first sound until 2.5 s after the last one. */
export interface Spec extends TurboModule {
  /** Empty if the phone has no speech engine. */
  listVoices(): Promise<NativeVoice[]>;
  /** Resolves when the utterance has ended, failed or been interrupted. */
  speakText(text: string, voiceId: string): Promise<void>;
  /** `wavBase64` is a whole WAV file. */
  playWav(wavBase64: string): void;
  stopAudio(): void;
}

export const nativeAudio = TurboModuleRegistry.getEnforcing<Spec>('ToolkitAudio');
