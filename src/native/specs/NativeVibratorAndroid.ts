import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `durationsMs` alternates between off and on, starting with off. */
  playWaveform(durationsMs: ReadonlyArray<number>): void;
}

export const nativeVibrator = TurboModuleRegistry.get<Spec>('ToolkitVibrator');
