import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether the phone has host card emulation. */
  isSupported(): boolean;
  /** `ndefMessage` has at most 1,022 bytes. */
  startEmulation(ndefMessage: number[]): void;
  stopEmulation(): void;
}

export const nativeTagEmulation = TurboModuleRegistry.get<Spec>('ToolkitTagEmulation');
